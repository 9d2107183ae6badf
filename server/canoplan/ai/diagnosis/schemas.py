from enum import StrEnum
from typing import Literal

from fastapi import UploadFile
from pydantic import Field, Json

from canoplan.ai.grow_context import GrowContext, Name
from canoplan.schemas import ApiSchema, Language


class Region(StrEnum):
    ES = "ES"
    DE = "DE"
    NL = "NL"
    UK = "UK"
    US_CA = "US_CA"


class StageWarning(StrEnum):
    SEEDLING_SENSITIVE = "seedling_sensitive"
    NO_OIL_ON_FLOWERS = "no_oil_on_flowers"
    NO_SULPHUR_ON_FLOWERS = "no_sulphur_on_flowers"
    NO_SOAP_ON_FLOWERS = "no_soap_on_flowers"
    KEEP_SPRAY_OFF_FLOWERS = "keep_spray_off_flowers"
    NO_SPRAY_NEAR_HARVEST = "no_spray_near_harvest"
    NO_TREATMENT_AFTER_HARVEST = "no_treatment_after_harvest"


class DiagnosisForm(ApiSchema):
    consent: bool
    language: Language
    region: Region
    context: Json[GrowContext] = Field(description="A `GrowContext` as JSON.")
    pot_label: Name | None = None
    photo: UploadFile


class Authorization(ApiSchema):
    """The scope `substance` means authorized for some crop, not necessarily this one."""

    status: Literal["authorized", "not_authorized", "unknown"]
    scope: Literal["substance", "crop"] | None
    source_date: str | None = Field(description="`YYYY-MM` or `YYYY`.")


class Treatment(Authorization):
    id: str | None = Field(description="Null for a treatment outside the catalog.")
    name: str
    stage_warning: StageWarning | None


class Problem(ApiSchema):
    name: str
    confidence: float = Field(ge=0, le=1)
    how_to_confirm: str
    first_action: str
    treatments: list[Treatment]


class DiagnosisResponse(ApiSchema):
    outcome: Literal["problems", "healthy", "cannot_tell"]
    summary: str
    problems: list[Problem] = Field(description="At most 3, the most likely first.")
