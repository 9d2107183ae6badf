import json

import pytest

from dev.request_samples import CHAT_REQUEST
from tests.support.ai import open_chat_stream, post_chat
from tests.support.billing import subscribe


@pytest.fixture
def client_frame(premium_session):
    return CHAT_REQUEST | {"accessToken": premium_session["accessToken"]}


async def exchange_frames(app, client_frame):
    async with open_chat_stream(app, client_frame) as connection:
        return [json.loads(message) async for message in connection]


def list_error_codes(frames):
    return [frame.get("code") for frame in frames]


async def test_deltas_add_up_to_the_done_frame(app, client_frame):
    *deltas, last_frame = await exchange_frames(app, client_frame)

    assert {frame["type"] for frame in deltas} == {"delta"}
    assert last_frame == {"type": "done", "text": "".join(frame["text"] for frame in deltas)}


async def test_stream_and_post_give_the_same_reply(client, app, client_frame):
    frames = await exchange_frames(app, client_frame)

    assert frames[-1]["text"] == (await post_chat(client)).json()["text"]


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"accessToken": "invalid"}, "invalid_access_token"),
        ({"accessToken": None}, "invalid_request"),
        ({"consent": False}, "consent_required"),
        ({"message": "a" * 1024 * 1024}, "body_too_large"),
        ({"message": "#refuse"}, "model_refused"),
    ],
)
async def test_failure_is_one_error_frame(app, client_frame, overrides, expected_code):
    frames = await exchange_frames(app, client_frame | overrides)

    assert list_error_codes(frames) == [expected_code]


async def test_stream_needs_premium(client, app, client_frame):
    await subscribe(client, "plus")

    assert list_error_codes(await exchange_frames(app, client_frame)) == ["premium_required"]


async def test_stream_refuses_a_deleted_account(client, app, client_frame):
    await client.delete("/account")

    assert list_error_codes(await exchange_frames(app, client_frame)) == ["account_deleted"]


async def test_stream_counts_toward_the_quota(client, app, client_frame, settings):
    settings.ai_requests_per_day = 1

    await exchange_frames(app, client_frame)

    assert (await post_chat(client)).status_code == 429
