import pytest

from canoplan.ai.diagnosis.stage_warnings import (
    get_stage_warning,
)


@pytest.mark.parametrize(
    ("treatment_id", "stage", "days_to_harvest", "expected_warning"),
    [
        ("neem-oil", "seedling", 90, "seedling_sensitive"),
        ("neem-oil", "vegetative", 70, None),
        ("neem-oil", "flowering", 22, "no_oil_on_flowers"),
        ("neem-oil", "flowering", None, "no_oil_on_flowers"),
        ("neem-oil", "flowering", 21, "no_spray_near_harvest"),
        ("neem-oil", "flowering", -3, "no_spray_near_harvest"),
        ("sulphur", "flowering", 40, "no_sulphur_on_flowers"),
        ("potassium-soap", "flowering", 40, "no_soap_on_flowers"),
        ("garlic-tea", "flowering", 40, "keep_spray_off_flowers"),
        ("predatory-mites", "flowering", 5, None),
        ("predatory-mites", "drying", None, "no_treatment_after_harvest"),
    ],
)
def test_warning_follows_the_stage(treatment_id, stage, days_to_harvest, expected_warning):
    assert get_stage_warning(treatment_id, stage, days_to_harvest) == expected_warning
