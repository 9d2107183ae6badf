import pytest

from tests.support.ai import build_image, build_pdf, post_recipe_file, post_recipe_text
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("premium_session")


def build_encrypted_pdf():
    """Add an encryption dictionary whose password hashes do not match the empty password."""
    password_hash = b"<" + b"ab" * 32 + b">"
    encryption = b"/Encrypt <</Filter/Standard /V 1 /R 2 /P -4 /O %s /U %s>>" % (
        password_hash,
        password_hash,
    )
    return build_pdf(page_count=1).replace(b"/Root", encryption + b"/Root")


async def test_pdf_with_11_pages_is_refused(client):
    response = await post_recipe_file(client, build_pdf(page_count=11))

    assert get_error(response) == (422, "too_many_pages")


async def test_encrypted_pdf_is_refused(client):
    assert get_error(await post_recipe_file(client, build_encrypted_pdf())) == (
        422,
        "encrypted_pdf",
    )


async def test_truncated_pdf_is_corrupt(client):
    response = await post_recipe_file(client, build_pdf(page_count=1)[:200])

    assert get_error(response) == (422, "corrupt_file")


async def test_truncated_image_is_corrupt(client):
    response = await post_recipe_file(client, build_image(size=(800, 800))[:2000])

    assert get_error(response) == (422, "corrupt_file")


async def test_image_over_64_megapixels_is_refused(client):
    response = await post_recipe_file(client, build_image("PNG", (8001, 8000), mode="1"))

    assert get_error(response) == (422, "image_too_large")


async def test_file_over_10_mb_is_refused(client):
    response = await post_recipe_file(client, bytes(10 * 1024 * 1024 + 1))

    assert get_error(response) == (413, "body_too_large")


async def test_other_image_format_is_refused(client):
    response = await post_recipe_file(client, build_image("GIF"))

    assert get_error(response) == (415, "unsupported_file_type")


@pytest.mark.parametrize("text", ["", " \n", "a" * 20_001], ids=["empty", "blank", "too long"])
async def test_invalid_text_is_refused(client, text):
    assert get_error(await post_recipe_text(client, text)) == (422, "invalid_request")
