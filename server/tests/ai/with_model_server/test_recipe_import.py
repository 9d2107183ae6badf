import pytest

from tests.support.ai import build_image, build_pdf, post_recipe_file, post_recipe_text
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("premium_session")

DOSE = {"product": "Grow", "low": 20, "high": 40, "unit": "ml_per_10_l"}
WEEK = {"stage": "vegetative", "is_flush": False, "doses": [DOSE], "ph": None, "ec": None}
CHART = {"outcome": "chart", "brand": "Acme", "program": None, "medium": "coco", "weeks": [WEEK]}


async def test_reply_holds_converted_and_printed_doses(client, model_server):
    model_server.set_output(**CHART)

    response = await post_recipe_text(client)

    assert response.json()["weeks"][0]["doses"] == [
        {
            "product": "Grow",
            "mlPerL": 2,
            "mlPerLMax": 4,
            "printedAmount": 20,
            "printedUnit": "ml_per_10_l",
            "flag": None,
        }
    ]


async def test_pasted_text_reaches_the_model_unchanged_as_data(client, model_server):
    model_server.set_output(**CHART)
    text = 'Woche;"Blüte"\r\n1;2,5 ml/L\t½ tsp'

    await post_recipe_text(client, text)

    assert model_server.get_data() == {"pastedText": text}


async def test_each_pdf_page_becomes_an_image(client, model_server):
    model_server.set_output(**CHART)

    await post_recipe_file(client, build_pdf(page_count=10))

    assert len(model_server.list_images()) == 10


async def test_large_photo_is_scaled_down(client, model_server):
    model_server.set_output(**CHART)

    await post_recipe_file(client, build_image(size=(4096, 100)))

    assert [image.size for image in model_server.list_images()] == [(2048, 50)]


async def test_transparent_background_becomes_white(client, model_server):
    model_server.set_output(**CHART)

    await post_recipe_file(client, build_image("PNG", mode="RGBA"))

    assert model_server.list_images()[0].getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"outcome": "no_chart"}, "no_chart_found"),
        ({"weeks": []}, "no_chart_found"),
        ({"outcome": "refused"}, "model_refused"),
    ],
)
async def test_reply_without_a_chart_names_the_cause(
    client, model_server, overrides, expected_code
):
    model_server.set_output(**CHART | overrides)

    assert get_error(await post_recipe_text(client)) == (422, expected_code)
