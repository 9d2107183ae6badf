import pytest
from hypothesis import given
from hypothesis import strategies as st

from canoplan.ai.recipe_import.conversion import convert_chart, convert_dose, convert_week
from canoplan.ai.recipe_import.prompt import ChartOutput, PrintedDose, PrintedWeek
from canoplan.ai.recipe_import.schemas import DoseUnit

amounts = st.none() | st.floats(allow_nan=False, allow_infinity=False)


def build_dose(low, unit, high=None):
    return PrintedDose(product="Grow", low=low, high=high, unit=unit)


def build_week(stage="vegetative", ph=None, ec=None):
    return PrintedWeek(stage=stage, is_flush=False, doses=[], ph=ph, ec=ec)


@pytest.mark.parametrize(
    ("amount", "unit", "expected_ml_per_l"),
    [
        (2, "ml_per_l", 2),
        (25, "ml_per_10_l", 2.5),
        (150, "ml_per_100_l", 1.5),
        (10, "ml_per_gal", 2.6417),
        (1, "tsp_per_gal", 1.3021),
        (1, "tbsp_per_gal", 3.9062),
    ],
)
def test_dose_is_converted_to_ml_per_l(amount, unit, expected_ml_per_l):
    assert convert_dose(build_dose(amount, unit)).ml_per_l == pytest.approx(
        expected_ml_per_l, abs=2e-4
    )


@pytest.mark.parametrize(
    ("dose", "expected_ml_per_l", "expected_flag"),
    [
        (build_dose(None, "ml_per_l"), None, "unreadable"),
        (build_dose(2, "other"), None, "unknown_unit"),
        (build_dose(25, "ml_per_l"), 25, "implausible"),
        (build_dose(4, "ml_per_l", high=2), 4, "implausible"),
    ],
)
def test_doubtful_dose_is_flagged(dose, expected_ml_per_l, expected_flag):
    converted = convert_dose(dose)

    assert (converted.ml_per_l, converted.flag) == (expected_ml_per_l, expected_flag)


@given(low=amounts, high=amounts, unit=st.sampled_from(DoseUnit))
def test_every_dose_is_flagged_or_plausible(low, high, unit):
    dose = convert_dose(build_dose(low, unit, high))

    assert dose.flag or 0 < dose.ml_per_l <= (dose.ml_per_l_max or dose.ml_per_l) <= 10


@pytest.mark.parametrize(
    ("amount", "unit"),
    [(1.4, "ms_per_cm"), (1400, "us_per_cm"), (700, "ppm_500"), (980, "ppm_700")],
)
def test_ec_is_converted_to_ms_per_cm(amount, unit):
    week = convert_week(build_week(ec={"low": amount, "high": None, "unit": unit}), 1)

    assert week.ec.model_dump() == {"min": 1.4, "max": 1.4, "flag": None}


def test_ph_without_its_decimal_point_is_implausible():
    assert convert_week(build_week(ph={"low": 62, "high": None}), 1).ph.flag == "implausible"


def test_weeks_are_numbered_within_their_stage():
    weeks = [build_week(stage) for stage in ("vegetative", "vegetative", "flowering")]
    chart = ChartOutput(outcome="chart", brand=None, program=None, medium=None, weeks=weeks)

    assert [week.week for week in convert_chart(chart).weeks] == [1, 2, 1]
