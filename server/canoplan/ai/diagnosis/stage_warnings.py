"""Rules for when a treatment would harm the plant or leave residue on the harvest."""

from canoplan.ai.diagnosis.schemas import StageWarning
from canoplan.ai.grow_context import GrowStage

NO_SPRAY_DAYS_BEFORE_HARVEST = 21

# Every other treatment counts as a spray, including one outside the catalog.
NON_SPRAY_TREATMENT_IDS = {
    "beneficial-nematodes",
    "bt-israelensis",
    "diatomaceous-earth",
    "ferric-phosphate",
    "predatory-mites",
    "trichoderma",
}
FLOWER_WARNINGS_BY_TREATMENT_ID = {
    "azadirachtin": StageWarning.NO_OIL_ON_FLOWERS,
    "neem-oil": StageWarning.NO_OIL_ON_FLOWERS,
    "orange-oil": StageWarning.NO_OIL_ON_FLOWERS,
    "paraffin-oil": StageWarning.NO_OIL_ON_FLOWERS,
    "rapeseed-oil": StageWarning.NO_OIL_ON_FLOWERS,
    "potassium-soap": StageWarning.NO_SOAP_ON_FLOWERS,
    "sulphur": StageWarning.NO_SULPHUR_ON_FLOWERS,
}


def get_stage_warning(
    treatment_id: str, stage: GrowStage, days_to_harvest: int | None
) -> StageWarning | None:
    """Return the strictest warning that applies."""
    if stage in (GrowStage.DRYING, GrowStage.CURING, GrowStage.FINISHED):
        return StageWarning.NO_TREATMENT_AFTER_HARVEST
    if treatment_id in NON_SPRAY_TREATMENT_IDS or stage == GrowStage.VEGETATIVE:
        return None
    if stage in (GrowStage.GERMINATION, GrowStage.SEEDLING):
        return StageWarning.SEEDLING_SENSITIVE
    if days_to_harvest is not None and days_to_harvest <= NO_SPRAY_DAYS_BEFORE_HARVEST:
        return StageWarning.NO_SPRAY_NEAR_HARVEST
    return FLOWER_WARNINGS_BY_TREATMENT_ID.get(treatment_id, StageWarning.KEEP_SPRAY_OFF_FLOWERS)
