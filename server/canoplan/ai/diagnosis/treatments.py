"""The treatment catalog, which is the only source of a treatment's authorization status."""

import re
import unicodedata
from pathlib import Path

from pydantic import TypeAdapter

from canoplan.ai.diagnosis.schemas import Authorization, Region
from canoplan.schemas import ApiSchema, Language

CATALOG_PATH = Path(__file__).with_name("treatments.json")
NAMES_PATH = Path(__file__).with_name("treatment_names.json")
UNKNOWN_AUTHORIZATION = Authorization(status="unknown", scope=None, source_date=None)


class CatalogTreatment(ApiSchema):
    id: str
    name: str
    aliases: list[str]
    is_discouraged: bool
    regions: dict[Region, Authorization]


def normalize_text(text: str) -> str:
    """Return `text` in lower case, without accents, with hyphens and underscores as spaces."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return re.sub(r"[-_]", " ", ascii_text.lower())


CATALOG = TypeAdapter(list[CatalogTreatment]).validate_json(CATALOG_PATH.read_bytes())
TRANSLATED_NAMES = TypeAdapter(dict[str, dict[Language, str]]).validate_json(
    NAMES_PATH.read_bytes()
)
SUGGESTIBLE_TREATMENTS = {item.id: item for item in CATALOG if not item.is_discouraged}
DISCOURAGED_TREATMENTS = {item.id: item for item in CATALOG if item.is_discouraged}
DISCOURAGED_TERMS = [
    normalize_text(term)
    for item in DISCOURAGED_TREATMENTS.values()
    for term in (item.name, *item.aliases)
]
DISCOURAGED_INSTRUCTION = (
    "Never suggest these substances, or a product that contains one: "
    f"{', '.join(item.name for item in DISCOURAGED_TREATMENTS.values())}.\n"
)


def get_localized_name(treatment: CatalogTreatment, language: Language) -> str:
    """English names and the Latin names of microbes come from the catalog itself."""
    return TRANSLATED_NAMES.get(treatment.id, {}).get(language, treatment.name)


def mentions_discouraged_substance(text: str) -> bool:
    normalized_text = normalize_text(text)
    return any(term in normalized_text for term in DISCOURAGED_TERMS)


def is_discouraged_id(treatment_id: str) -> bool:
    """Also true for an invented id that contains a discouraged one, such as `copper-soap`."""
    contains_id = any(item in treatment_id for item in DISCOURAGED_TREATMENTS)
    return contains_id or mentions_discouraged_substance(treatment_id)


def remove_discouraged_sentences(text: str) -> str:
    sentences = re.split(r"(?<=[.!?])\s+", text)
    return " ".join(item for item in sentences if not mentions_discouraged_substance(item))
