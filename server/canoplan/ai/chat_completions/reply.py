"""Validates a Chat Completions reply."""

from pydantic import AliasChoices, BaseModel, Field

from canoplan.ai.errors import InvalidModelOutputError, ModelRefusedError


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


def check_reply_is_complete(text: str, finish_reason: str | None) -> None:
    if finish_reason != "stop":
        raise InvalidModelOutputError(f"finish_reason must be 'stop', got {finish_reason!r}")
    if not text.strip():
        raise InvalidModelOutputError("the model's reply is empty")
