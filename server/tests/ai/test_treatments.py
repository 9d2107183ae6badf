import pytest

from canoplan.ai.diagnosis.stage_warnings import (
    FLOWER_WARNINGS_BY_TREATMENT_ID,
    NON_SPRAY_TREATMENT_IDS,
)
from canoplan.ai.diagnosis.treatments import (
    SUGGESTIBLE_TREATMENTS,
    TRANSLATED_NAMES,
    remove_discouraged_sentences,
)


@pytest.mark.parametrize(
    "sentence",
    [
        "Use a copper-based spray.",
        "Aplica permetrina.",
        "Trata con miclobutanil.",
        "Sprühe ein Kupferpräparat.",
        "Gebruik bifenazaat.",
    ],
)
def test_discouraged_substance_is_removed_in_each_language(sentence):
    assert remove_discouraged_sentences(sentence) == ""


def test_copper_deficiency_is_not_a_discouraged_substance():
    sentence = "This looks like a copper deficiency."

    assert remove_discouraged_sentences(sentence) == sentence


def test_rules_and_translations_use_only_catalog_ids():
    used_ids = {*NON_SPRAY_TREATMENT_IDS, *FLOWER_WARNINGS_BY_TREATMENT_ID, *TRANSLATED_NAMES}

    assert used_ids - SUGGESTIBLE_TREATMENTS.keys() == set()
