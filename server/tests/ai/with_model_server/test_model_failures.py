import asyncio
import json

import pytest

from tests.support.ai import post_chat, post_diagnosis
from tests.support.logs import list_server_messages
from tests.support.model_server import build_chunk
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("premium_session")

REFUSED = (422, "model_refused")
INVALID_OUTPUT = (502, "invalid_model_output")
UNAVAILABLE = (503, "model_unavailable")
TIMEOUT = (504, "model_timeout")
HEALTHY_JSON = json.dumps({"outcome": "healthy", "summary": "Fine.", "problems": []})
TEXT_CHUNK = build_chunk({"content": "Water"})
STOP_CHUNK = build_chunk(finish_reason="stop")


@pytest.mark.parametrize(
    ("completion", "expected_error"),
    [
        pytest.param({"content": None, "refusal": "No."}, REFUSED, id="refusal"),
        pytest.param({"content": "", "finish_reason": "content_filter"}, REFUSED, id="filtered"),
        pytest.param({"content": ""}, INVALID_OUTPUT, id="empty"),
        pytest.param({"content": HEALTHY_JSON[:-5]}, INVALID_OUTPUT, id="truncated JSON"),
        pytest.param({"content": '{"outcome": "healthy"}'}, INVALID_OUTPUT, id="missing fields"),
        pytest.param(
            {"content": HEALTHY_JSON, "finish_reason": "length"}, INVALID_OUTPUT, id="token limit"
        ),
    ],
)
async def test_unusable_completion_has_its_code(client, model_server, completion, expected_error):
    model_server.set_completion(**completion)

    assert get_error(await post_diagnosis(client)) == expected_error


@pytest.mark.parametrize("body", ['{"choices": []}', '{"choices": [{"mess', "{}"])
async def test_malformed_envelope_is_invalid_output(client, model_server, body):
    model_server.set_reply(body)

    assert get_error(await post_diagnosis(client)) == INVALID_OUTPUT


@pytest.mark.parametrize(
    ("chunks", "expected_error"),
    [
        pytest.param([build_chunk({"refusal": "No."}), STOP_CHUNK], REFUSED, id="refusal"),
        pytest.param([STOP_CHUNK], INVALID_OUTPUT, id="empty"),
        pytest.param([TEXT_CHUNK], INVALID_OUTPUT, id="no finish reason"),
        pytest.param(
            [build_chunk({"content": "a" * 8001}), STOP_CHUNK], INVALID_OUTPUT, id="too long"
        ),
        pytest.param([TEXT_CHUNK, {"error": {"message": "Busy"}}], UNAVAILABLE, id="error event"),
    ],
)
async def test_unusable_stream_has_its_code(client, model_server, chunks, expected_error):
    model_server.set_stream(*chunks)

    assert get_error(await post_chat(client)) == expected_error


async def test_stream_cut_midway_is_an_outage(client, model_server):
    model_server.set_stream(TEXT_CHUNK, ending="cut")

    assert get_error(await post_chat(client)) == UNAVAILABLE


async def test_slow_body_times_out(client, model_server, settings):
    settings.ai_timeout_seconds = 0.2
    model_server.set_reply('{"choices": [', ending="stall")

    assert get_error(await post_diagnosis(client)) == TIMEOUT


async def test_stalled_stream_times_out(client, model_server, settings):
    settings.ai_timeout_seconds = 0.2
    model_server.set_stream(TEXT_CHUNK, ending="stall")

    assert get_error(await post_chat(client)) == TIMEOUT


async def test_status_429_is_an_outage_without_a_retry(client, model_server):
    model_server.set_reply("{}", status_code=429)

    assert get_error(await post_chat(client)) == UNAVAILABLE
    assert len(model_server.requests) == 1


async def test_chat_recovers_after_an_outage(client, model_server):
    model_server.set_reply("{}", status_code=500)
    assert get_error(await post_chat(client)) == UNAVAILABLE

    model_server.set_stream(TEXT_CHUNK, STOP_CHUNK)

    assert (await post_chat(client)).json() == {"text": "Water"}


async def test_failure_log_holds_no_prompt(client, model_server, caplog):
    model_server.set_reply('{"error": {"message": "Bad prompt: private"}}', status_code=400)

    await post_chat(client, message="private")

    assert list_server_messages(caplog) == [
        "The model request failed: BadRequestError (status 400)"
    ]


async def test_waiting_call_holds_no_database_connection(app, client, model_server):
    model_server.set_stream(TEXT_CHUNK, ending="stall")

    async with asyncio.TaskGroup() as tasks:
        call = tasks.create_task(post_chat(client))
        await model_server.stall_event.wait()
        connection_count = app.state.engine.pool.checkedout()
        call.cancel()

    assert connection_count == 0
