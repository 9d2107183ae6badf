"""The summary of a grow that goes to the model. It has no field for a location or an email."""

import datetime
from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field

from canoplan.schemas import ApiSchema

Name = Annotated[str, Field(max_length=200)]
Ph = Annotated[float, Field(ge=0, le=14)]
EcMsPerCm = Annotated[float, Field(ge=0, le=20)]
Quantity = Annotated[float, Field(ge=0, le=100_000)]
Percentage = Annotated[float, Field(ge=0, le=100)]
DayCount = Annotated[int, Field(ge=-100_000, le=100_000)]


class GrowStage(StrEnum):
    GERMINATION = "germination"
    SEEDLING = "seedling"
    VEGETATIVE = "vegetative"
    FLOWERING = "flowering"
    DRYING = "drying"
    CURING = "curing"
    FINISHED = "finished"


class GrowMedium(StrEnum):
    SOIL = "soil"
    COCO = "coco"
    HYDRO = "hydro"
    MIX = "mix"


class PotContext(ApiSchema):
    label: Name
    volume_l: Quantity


class LampContext(ApiSchema):
    watts: Quantity
    ppf: Quantity
    height_cm: Quantity
    dimmer_pct: Percentage


class DoseContext(ApiSchema):
    product: Name
    ml_per_l: Quantity


class RecipeWeekContext(ApiSchema):
    recipe_name: Name
    doses: list[DoseContext] = Field(max_length=50)
    ph_min: Ph | None = None
    ph_max: Ph | None = None
    ec_min: EcMsPerCm | None = None
    ec_max: EcMsPerCm | None = None


class ReadingContext(ApiSchema):
    date: datetime.date
    pot_label: Name | None = None
    volume_l: Quantity | None = None
    ph: Ph | None = None
    ec_in: EcMsPerCm | None = None
    runoff_ph: Ph | None = None
    runoff_ec: EcMsPerCm | None = None
    temp_c: Annotated[float, Field(ge=-10, le=50)] | None = None
    rh: Percentage | None = None
    height_cm: Quantity | None = None


class GrowContext(ApiSchema):
    stage: GrowStage
    day: DayCount = Field(description="The day of the grow; day 1 is the start date.")
    week: int = Field(ge=0, le=10_000, description="The week within the stage.")
    days_to_harvest: DayCount | None = Field(description="Negative when the harvest is overdue.")
    setting: Literal["indoor", "outdoor"]
    medium: GrowMedium
    photoperiod: Literal["auto", "photo"] | None = None
    pots: list[PotContext] = Field(max_length=200)
    lamps: list[LampContext] = Field(max_length=50)
    recipe_week: RecipeWeekContext | None
    recent_readings: list[ReadingContext] = Field(max_length=20)
