import json

import pytest
from PIL import ExifTags, Image

from dev.request_samples import GROW_CONTEXT
from tests.support.ai import build_image, post_diagnosis
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("premium_session")

PROBLEM = {
    "name": "Spider mites",
    "confidence": 0.7,
    "how_to_confirm": "Look for webs.",
    "first_action": "Isolate the plant.",
    "treatment_ids": ["azadirachtin"],
}


@pytest.fixture
def diagnose_problems(client, model_server):
    """Makes the model report `problems`, and returns the problems in the API's reply."""

    async def diagnose_problems(*problems, **form):
        model_server.set_output(outcome="problems", summary="Speckles.", problems=problems)
        return (await post_diagnosis(client, **form)).json()["problems"]

    return diagnose_problems


async def test_badge_comes_from_the_catalog(diagnose_problems):
    [problem] = await diagnose_problems(PROBLEM, region="UK")

    assert problem["treatments"] == [
        {
            "id": "azadirachtin",
            "name": "Azadirachtin",
            "status": "authorized",
            "scope": "substance",
            "sourceDate": "2023-03",
            "stageWarning": None,
        }
    ]


async def test_invented_treatment_is_unknown(diagnose_problems):
    [problem] = await diagnose_problems(PROBLEM | {"treatment_ids": ["garlic-tea"]})

    assert problem["treatments"] == [
        {
            "id": None,
            "name": "Garlic tea",
            "status": "unknown",
            "scope": None,
            "sourceDate": None,
            "stageWarning": None,
        }
    ]


async def test_treatment_name_follows_the_language(diagnose_problems):
    [problem] = await diagnose_problems(PROBLEM | {"treatment_ids": ["sulphur"]}, language="de")

    assert problem["treatments"][0]["name"] == "Schwefel"


async def test_discouraged_and_repeated_treatments_are_dropped(diagnose_problems):
    treatment_ids = ["Abamectin", "copper-soap", "avermectin spray", "sulphur", "sulphur"]

    [problem] = await diagnose_problems(PROBLEM | {"treatment_ids": treatment_ids})

    assert [treatment["id"] for treatment in problem["treatments"]] == ["sulphur"]


async def test_sentence_with_a_discouraged_substance_is_dropped(diagnose_problems):
    [problem] = await diagnose_problems(PROBLEM | {"first_action": "Isolate it. Spray Spinosad."})

    assert problem["firstAction"] == "Isolate it."


async def test_five_problems_become_the_three_most_likely(diagnose_problems):
    reported = [PROBLEM | {"confidence": value} for value in (0.1, 0.5, 0.2, 0.9, 0.3)]

    problems = await diagnose_problems(*reported)

    assert [problem["confidence"] for problem in problems] == [0.9, 0.5, 0.3]


async def test_stage_warning_follows_the_context(diagnose_problems):
    context = GROW_CONTEXT | {"stage": "flowering", "daysToHarvest": 10}

    [problem] = await diagnose_problems(PROBLEM, context=context)

    assert problem["treatments"][0]["stageWarning"] == "no_spray_near_harvest"


@pytest.mark.parametrize("outcome", ["healthy", "cannot_tell"])
async def test_outcome_without_problems_is_a_result(client, model_server, outcome):
    model_server.set_output(outcome=outcome, summary="Summary.", problems=[PROBLEM])

    response = await post_diagnosis(client)

    assert response.json() == {"outcome": outcome, "summary": "Summary.", "problems": []}


async def test_refused_outcome_is_a_refusal(client, model_server):
    model_server.set_output(outcome="refused", summary="", problems=[])

    assert get_error(await post_diagnosis(client)) == (422, "model_refused")


@pytest.mark.parametrize("problems", [[], [PROBLEM | {"confidence": 70}]])
async def test_inconsistent_problems_are_invalid_output(client, model_server, problems):
    model_server.set_output(outcome="problems", summary="", problems=problems)

    assert get_error(await post_diagnosis(client)) == (502, "invalid_model_output")


async def test_photo_reaches_the_model_without_metadata(diagnose_problems, model_server):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    await diagnose_problems(PROBLEM, photo=build_image(exif=exif))

    assert [dict(image.getexif()) for image in model_server.list_images()] == [{}]


async def test_response_schema_is_portable(diagnose_problems, model_server):
    await diagnose_problems(PROBLEM)

    schema = model_server.requests[0]["response_format"]["json_schema"]["schema"]
    problem_schema = schema["properties"]["problems"]["items"]
    assert "$ref" not in json.dumps(schema)
    assert problem_schema["required"] == list(PROBLEM)
    assert problem_schema["additionalProperties"] is False
