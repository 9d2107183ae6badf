"""A `ModelClient` for any server that implements the Chat Completions protocol."""

import logging
from base64 import b64encode
from collections.abc import AsyncGenerator, Iterator
from contextlib import contextmanager

import openai
from openai.types.chat import ChatCompletionContentPartParam, ChatCompletionMessageParam
from pydantic import AliasChoices, BaseModel, Field, SecretStr
from pydantic_settings import SettingsConfigDict

from canoplan.ai.errors import InvalidModelOutputError, ModelRefusedError, ModelUnavailableError
from canoplan.ai.model import ModelClient, ModelOutput, OutputT, Prompt
from canoplan.config import EnvironmentSettings
from canoplan.redaction import summarize_failure

logger = logging.getLogger(__name__)


class ModelSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="MODEL_")

    base_url: str | None = None
    api_key: SecretStr | None = None
    name: str | None = None


class ReplyMessage(BaseModel):
    content: str | None = None
    refusal: str | None = None


class ReplyChoice(BaseModel):
    message: ReplyMessage | None = Field(None, validation_alias=AliasChoices("message", "delta"))
    finish_reason: str | None = None

    def extract_text(self) -> str:
        message = self.message or ReplyMessage()
        if message.refusal or self.finish_reason == "content_filter":
            raise ModelRefusedError("the model refused the request")
        return message.content or ""


class Reply(BaseModel):
    """The parts of a completion or chunk that are read. The `openai` package validates none."""

    choices: list[ReplyChoice]


def parse_choices(reply: object) -> list[ReplyChoice]:
    return Reply.model_validate(reply, from_attributes=True).choices


def build_messages(prompt: Prompt) -> list[ChatCompletionMessageParam]:
    messages: list[ChatCompletionMessageParam] = [
        {"role": "system", "content": prompt.instructions}
    ]
    for role, text in prompt.history:
        if role == "user":
            messages.append({"role": "user", "content": text})
        else:
            messages.append({"role": "assistant", "content": text})
    parts: list[ChatCompletionContentPartParam] = [
        {"type": "text", "text": prompt.serialize_data()}
    ]
    for image in prompt.jpeg_images:
        url = f"data:image/jpeg;base64,{b64encode(image).decode()}"
        parts.append({"type": "image_url", "image_url": {"url": url}})
    return [*messages, {"role": "user", "content": parts}]


def build_inlined_schema(output_type: type[ModelOutput]) -> dict[str, object]:
    """Return the JSON schema without `$ref`, which not every server resolves."""
    schema = output_type.model_json_schema()
    definitions = schema.pop("$defs", {})

    def inline_references(node: object) -> object:
        if isinstance(node, list):
            return [inline_references(item) for item in node]
        if not isinstance(node, dict):
            return node
        if "$ref" in node:
            return inline_references(definitions[node["$ref"].removeprefix("#/$defs/")])
        return {key: inline_references(value) for key, value in node.items()}

    return {key: inline_references(value) for key, value in schema.items()}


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


def check_reply_is_complete(text: str, finish_reason: str | None) -> None:
    if finish_reason != "stop":
        raise InvalidModelOutputError(f"finish_reason must be 'stop', got {finish_reason!r}")
    if not text.strip():
        raise InvalidModelOutputError("the model's reply is empty")


def build_model_client(settings: ModelSettings) -> ModelClient | None:
    """Return None when `MODEL_BASE_URL` is not set."""
    if settings.base_url is None:
        return None
    if settings.api_key is None or settings.name is None:
        raise ValueError("MODEL_BASE_URL requires MODEL_API_KEY and MODEL_NAME")
    api_key = settings.api_key.get_secret_value()
    return ChatCompletionsClient(settings.base_url, api_key, settings.name)
