"""A `ModelClient` for any server that implements the Chat Completions protocol."""

import logging
from collections.abc import AsyncGenerator, Iterator
from contextlib import contextmanager

import openai
from pydantic import SecretStr
from pydantic_settings import SettingsConfigDict

from canoplan.ai.chat_completions.reply import check_reply_is_complete, parse_choices
from canoplan.ai.chat_completions.request import build_inlined_schema, build_messages
from canoplan.ai.errors import InvalidModelOutputError, ModelUnavailableError
from canoplan.ai.model import ModelClient, OutputT, Prompt
from canoplan.config import BaseUrl, EnvironmentSettings
from canoplan.redaction import summarize_failure

logger = logging.getLogger(__name__)


class ModelSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="MODEL_")

    base_url: BaseUrl | None = None
    api_key: SecretStr | None = None
    name: str | None = None


@contextmanager
def translate_failures() -> Iterator[None]:
    try:
        yield
    except ValueError as error:
        logger.warning("The model's reply is malformed: %s", summarize_failure(error))
        raise InvalidModelOutputError("the model's reply does not match its schema") from error
    except openai.APIError as error:
        logger.warning("The model request failed: %s", summarize_failure(error))
        raise ModelUnavailableError("the model server is unavailable") from error


class ChatCompletionsClient:
    def __init__(self, base_url: str, api_key: str, model_name: str) -> None:
        # The caller sets one deadline for the whole call, which leaves no time for a retry.
        self._client = openai.AsyncOpenAI(base_url=base_url, api_key=api_key, max_retries=0)
        self._model_name = model_name

    async def generate_output(self, prompt: Prompt, output_type: type[OutputT]) -> OutputT:
        schema = build_inlined_schema(output_type)
        with translate_failures():
            completion = await self._client.chat.completions.create(
                model=self._model_name,
                messages=build_messages(prompt),
                response_format={
                    "type": "json_schema",
                    "json_schema": {"name": output_type.__name__, "strict": True, "schema": schema},
                },
            )
            choice, *_ = parse_choices(completion)
            text = choice.extract_text()
            check_reply_is_complete(text, choice.finish_reason)
            return output_type.model_validate_json(text)

    async def stream_text(self, prompt: Prompt) -> AsyncGenerator[str, None]:
        text = ""
        finish_reason = None
        with translate_failures():
            async with await self._client.chat.completions.create(
                model=self._model_name, messages=build_messages(prompt), stream=True
            ) as stream:
                async for chunk in stream:
                    for choice in parse_choices(chunk):
                        finish_reason = choice.finish_reason or finish_reason
                        if delta := choice.extract_text():
                            text += delta
                            yield delta
        check_reply_is_complete(text, finish_reason)


def build_model_client(settings: ModelSettings) -> ModelClient | None:
    """Return None when `MODEL_BASE_URL` is not set."""
    if settings.base_url is None:
        return None
    if settings.api_key is None or settings.name is None:
        raise ValueError("MODEL_BASE_URL requires MODEL_API_KEY and MODEL_NAME")
    api_key = settings.api_key.get_secret_value()
    return ChatCompletionsClient(settings.base_url, api_key, settings.name)
