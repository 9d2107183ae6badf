from enum import StrEnum
from typing import Literal, Self

from fastapi import UploadFile
from pydantic import Field, model_validator

from canoplan.ai.grow_context import GrowMedium
from canoplan.schemas import ApiSchema

MAX_TEXT_LENGTH = 20_000

FeedingStage = Literal["seedling", "vegetative", "flowering"]


class DoseUnit(StrEnum):
    ML_PER_L = "ml_per_l"
    ML_PER_10_L = "ml_per_10_l"
    ML_PER_100_L = "ml_per_100_l"
    ML_PER_GAL = "ml_per_gal"
    TSP_PER_GAL = "tsp_per_gal"
    TBSP_PER_GAL = "tbsp_per_gal"
    OTHER = "other"


class CellFlag(StrEnum):
    """Why the grower must check a cell. Only an implausible cell has a value."""

    UNREADABLE = "unreadable"
    UNKNOWN_UNIT = "unknown_unit"
    IMPLAUSIBLE = "implausible"


class RecipeImportForm(ApiSchema):
    """Exactly one of `text` and `file` is required."""

    consent: bool
    text: str | None = Field(default=None, max_length=MAX_TEXT_LENGTH)
    file: UploadFile | None = None

    @model_validator(mode="after")
    def check_single_source(self) -> Self:
        has_text = bool(self.text and self.text.strip())
        if has_text == (self.file is not None):
            raise ValueError("either non-blank text or a file is required, but not both")
        return self


class ImportedRange(ApiSchema):
    """A single printed figure has the same `min` and `max`."""

    min: float | None
    max: float | None
    flag: CellFlag | None


class ImportedDose(ApiSchema):
    product: str
    ml_per_l: float | None = Field(description="The low end where the chart gives a range.")
    ml_per_l_max: float | None
    printed_amount: float | None
    printed_unit: DoseUnit
    flag: CellFlag | None


class ImportedWeek(ApiSchema):
    stage: FeedingStage
    week: int = Field(description="Counted from 1 within the stage.")
    is_flush: bool
    doses: list[ImportedDose]
    ph: ImportedRange | None
    ec: ImportedRange | None = Field(description="In mS/cm.")


class RecipeImportResponse(ApiSchema):
    brand: str | None
    program: str | None
    medium: GrowMedium | None
    weeks: list[ImportedWeek]
