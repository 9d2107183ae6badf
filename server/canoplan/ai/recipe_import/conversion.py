"""Converts a transcribed chart to ml/L and mS/cm, and flags the cells that need a check."""

from collections import Counter

from canoplan.ai.recipe_import.prompt import (
    ChartOutput,
    EcUnit,
    PrintedDose,
    PrintedRange,
    PrintedWeek,
)
from canoplan.ai.recipe_import.schemas import (
    CellFlag,
    DoseUnit,
    ImportedDose,
    ImportedRange,
    ImportedWeek,
    RecipeImportResponse,
)

LITRES_PER_US_GALLON = 3.785411784
ML_PER_US_TEASPOON = 4.92892159375
ML_PER_L_BY_UNIT = {
    DoseUnit.ML_PER_L: 1,
    DoseUnit.ML_PER_10_L: 1 / 10,
    DoseUnit.ML_PER_100_L: 1 / 100,
    DoseUnit.ML_PER_GAL: 1 / LITRES_PER_US_GALLON,
    DoseUnit.TSP_PER_GAL: ML_PER_US_TEASPOON / LITRES_PER_US_GALLON,
    DoseUnit.TBSP_PER_GAL: 3 * ML_PER_US_TEASPOON / LITRES_PER_US_GALLON,
}
MS_PER_CM_BY_UNIT: dict[EcUnit, float] = {
    "ms_per_cm": 1,
    "us_per_cm": 1 / 1000,
    "ppm_500": 1 / 500,
    "ppm_700": 1 / 700,
}

# The strongest dose in the app's bundled programs is 7.8 ml/L, and their highest EC is 2.9 mS/cm.
PLAUSIBLE_ML_PER_L = (0.01, 10)
PLAUSIBLE_EC = (0, 4)
PLAUSIBLE_PH = (5, 7.5)

DECIMAL_PLACES = 4
MAX_NAME_LENGTH = 80


def convert_range(
    printed: PrintedRange, factor: float | None, plausible_range: tuple[float, float]
) -> ImportedRange:
    if printed.low is None:
        return ImportedRange(min=None, max=None, flag=CellFlag.UNREADABLE)
    if factor is None:
        return ImportedRange(min=None, max=None, flag=CellFlag.UNKNOWN_UNIT)
    low = round(printed.low * factor, DECIMAL_PLACES)
    high = low if printed.high is None else round(printed.high * factor, DECIMAL_PLACES)
    is_plausible = plausible_range[0] <= low <= high <= plausible_range[1]
    return ImportedRange(min=low, max=high, flag=None if is_plausible else CellFlag.IMPLAUSIBLE)


def convert_dose(dose: PrintedDose) -> ImportedDose:
    converted = convert_range(dose, ML_PER_L_BY_UNIT.get(dose.unit), PLAUSIBLE_ML_PER_L)
    return ImportedDose(
        product=dose.product[:MAX_NAME_LENGTH],
        ml_per_l=converted.min,
        ml_per_l_max=None if converted.max == converted.min else converted.max,
        printed_amount=dose.low,
        printed_unit=dose.unit,
        flag=converted.flag,
    )


def convert_week(week: PrintedWeek, week_number: int) -> ImportedWeek:
    ph, ec = week.ph, week.ec
    return ImportedWeek(
        stage=week.stage,
        week=week_number,
        is_flush=week.is_flush,
        doses=[convert_dose(dose) for dose in week.doses],
        ph=convert_range(ph, 1, PLAUSIBLE_PH) if ph else None,
        ec=convert_range(ec, MS_PER_CM_BY_UNIT.get(ec.unit), PLAUSIBLE_EC) if ec else None,
    )


def convert_chart(chart: ChartOutput) -> RecipeImportResponse:
    week_counts: Counter[str] = Counter()
    weeks = []
    for week in chart.weeks:
        week_counts[week.stage] += 1
        weeks.append(convert_week(week, week_counts[week.stage]))
    return RecipeImportResponse(
        brand=chart.brand[:MAX_NAME_LENGTH] if chart.brand else None,
        program=chart.program[:MAX_NAME_LENGTH] if chart.program else None,
        medium=chart.medium,
        weeks=weeks,
    )
