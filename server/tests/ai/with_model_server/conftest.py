"""These tests call the AI routes over the real client and a fake server on loopback."""

import pytest

from canoplan.ai.chat_completions.client import ChatCompletionsClient
from tests.support.http_server import serve_on_loopback
from tests.support.model_server import FakeModelServer


@pytest.fixture
def model_server():
    return FakeModelServer()


@pytest.fixture
async def model_client(model_server):
    async with serve_on_loopback(model_server) as address:
        yield ChatCompletionsClient(f"http://{address}/v1", "model-key", "test-model")
