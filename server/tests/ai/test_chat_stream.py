import json

import pytest
from websockets.asyncio.client import connect

from tests.support.ai import CHAT_REQUEST, post_chat
from tests.support.billing import subscribe
from tests.support.http_server import serve_on_loopback


@pytest.fixture
async def websocket(app):
    async with (
        serve_on_loopback(app) as address,
        connect(f"ws://{address}/ai/chat/stream", proxy=None) as websocket,
    ):
        yield websocket


@pytest.fixture
def client_frame(premium_session):
    return CHAT_REQUEST | {"accessToken": premium_session["accessToken"]}


async def exchange_frames(websocket, client_frame):
    await websocket.send(json.dumps(client_frame))
    return [json.loads(message) async for message in websocket]


def list_error_codes(frames):
    return [frame.get("code") for frame in frames]


async def test_deltas_add_up_to_the_done_frame(websocket, client_frame):
    *deltas, last_frame = await exchange_frames(websocket, client_frame)

    assert {frame["type"] for frame in deltas} == {"delta"}
    assert last_frame == {"type": "done", "text": "".join(frame["text"] for frame in deltas)}


async def test_stream_and_post_give_the_same_reply(client, websocket, client_frame):
    frames = await exchange_frames(websocket, client_frame)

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
async def test_failure_is_one_error_frame(websocket, client_frame, overrides, expected_code):
    frames = await exchange_frames(websocket, client_frame | overrides)

    assert list_error_codes(frames) == [expected_code]


async def test_stream_needs_premium(client, websocket, client_frame):
    await subscribe(client, "plus")

    assert list_error_codes(await exchange_frames(websocket, client_frame)) == ["premium_required"]


async def test_stream_refuses_a_deleted_account(client, websocket, client_frame):
    await client.delete("/account")

    assert list_error_codes(await exchange_frames(websocket, client_frame)) == ["account_deleted"]


async def test_stream_counts_toward_the_quota(client, websocket, client_frame, settings):
    settings.ai_requests_per_day = 1

    await exchange_frames(websocket, client_frame)

    assert (await post_chat(client)).status_code == 429
