import pytest

from tests.support.responses import get_error


async def test_unknown_path_is_an_error_response(client):
    assert get_error(await client.get("/dev/inbox/latest-code")) == (404, "not_found")


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [
        pytest.param(b'{"refreshToken": ', (422, "invalid_request"), id="truncated JSON"),
        pytest.param(b'{"refreshToken": "\\ud800"}', (422, "invalid_request"), id="lone surrogate"),
        pytest.param(b" " * (64 * 1024 + 1), (413, "body_too_large"), id="over 64 KB"),
    ],
)
async def test_unusable_body_is_an_error_response(client, content, expected_error):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/auth/refresh", content=content, headers=headers)

    assert get_error(response) == expected_error
