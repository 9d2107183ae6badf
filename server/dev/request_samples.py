"""Request bodies that the tests and the benchmarks send."""

GROW_CONTEXT = {
    "stage": "vegetative",
    "day": 25,
    "week": 2,
    "daysToHarvest": 77,
    "setting": "indoor",
    "medium": "soil",
    "pots": [{"label": "A", "volumeL": 11}],
    "lamps": [{"watts": 300, "ppf": 810, "heightCm": 50, "dimmerPct": 60}],
    "recipeWeek": {"recipeName": "Own mix", "doses": [{"product": "Grow", "mlPerL": 2}]},
    "recentReadings": [{"date": "2026-05-01", "ph": 6.2}],
}
CHAT_REQUEST = {
    "consent": True,
    "language": "en",
    "context": GROW_CONTEXT,
    "history": [],
    "message": "When do I water?",
}
