"""The fake model's answers."""

from canoplan.ai.diagnosis.prompt import DiagnosisOutput, ProblemOutput
from canoplan.ai.grow_context import GrowMedium
from canoplan.ai.recipe_import.prompt import (
    ChartOutput,
    PrintedDose,
    PrintedEc,
    PrintedRange,
    PrintedWeek,
)
from canoplan.ai.recipe_import.schemas import DoseUnit, FeedingStage

CHAT_REPLY = (
    "This is a sample answer. Your grow is on day {grow.day}, in the {grow.stage} stage.\n\n"
    "Lift each pot before you water: if it still feels heavy, wait a day. Check the pH after you "
    "have mixed the nutrients, and change one thing at a time, so that you can tell what helped."
)

HEALTHY_DIAGNOSIS = DiagnosisOutput(
    outcome="healthy",
    summary="This is a sample result. The leaf is evenly green, with no spots or curling.",
    problems=[],
)
UNCLEAR_DIAGNOSIS = DiagnosisOutput(
    outcome="cannot_tell",
    summary="This is a sample result. Take one leaf up close, in white light or daylight.",
    problems=[],
)
PROBLEM_DIAGNOSIS = DiagnosisOutput(
    outcome="problems",
    summary="This is a sample result. Fine pale speckles most often point to spider mites.",
    problems=[
        ProblemOutput(
            name="Spider mites",
            confidence=0.72,
            how_to_confirm="Look under the leaves with a loupe for moving dots and fine webs.",
            first_action="Move the plant away from the others and remove the worst leaves.",
            treatment_ids=["predatory-mites", "potassium-soap", "neem-oil", "isopropyl-alcohol"],
        ),
        ProblemOutput(
            name="Thrips",
            confidence=0.34,
            how_to_confirm="Look for silvery streaks with tiny black specks.",
            first_action="Hang blue sticky traps at the height of the canopy.",
            treatment_ids=["beneficial-nematodes", "beauveria-bassiana"],
        ),
        ProblemOutput(
            name="Magnesium deficiency",
            confidence=0.18,
            how_to_confirm="Older leaves turn yellow between veins that stay green.",
            first_action="Check the pH going in and in the runoff before you add anything.",
            treatment_ids=[],
        ),
    ],
)


def build_week(stage: FeedingStage, ppm: int, ml_per_gal: dict[str, float | None]) -> PrintedWeek:
    return PrintedWeek(
        stage=stage,
        is_flush=False,
        doses=[
            PrintedDose(product=product, low=amount, high=None, unit=DoseUnit.ML_PER_GAL)
            for product, amount in ml_per_gal.items()
        ],
        ph=PrintedRange(low=6.2, high=6.5),
        ec=PrintedEc(low=ppm, high=ppm + 100, unit="ppm_500"),
    )


# One cell is unreadable and one is implausible, so that the review screen shows both marks.
CHART = ChartOutput(
    outcome="chart",
    brand="Sample brand",
    program="Sample chart",
    medium=GrowMedium.SOIL,
    weeks=[
        build_week("vegetative", 500, {"Grow": 5, "Micro": 2.5}),
        build_week("vegetative", 600, {"Grow": 7.5, "Micro": 5}),
        build_week("flowering", 700, {"Grow": 5, "Micro": None, "Bloom": 7.5}),
        build_week("flowering", 800, {"Grow": 2.5, "Micro": 5, "Bloom": 100}),
        build_week("flowering", 800, {"Micro": 5, "Bloom": 12.5}),
        PrintedWeek(stage="flowering", is_flush=True, doses=[], ph=None, ec=None),
    ],
)
