from typing import Annotated, Literal

from pydantic import Field, RootModel, StrictBool

from canoplan.ai.grow_context import GrowContext
from canoplan.errors import ErrorResponse
from canoplan.schemas import ApiSchema, Language

MAX_MESSAGE_LENGTH = 4_000
MAX_REPLY_LENGTH = 8_000
MAX_HISTORY_LENGTH = 20


class ChatTurn(ApiSchema):
    role: Literal["user", "assistant"]
    text: str = Field(min_length=1, max_length=MAX_REPLY_LENGTH)


class ChatRequest(ApiSchema):
    consent: StrictBool
    language: Language
    units: Literal["metric", "imperial"] | None = Field(
        default=None, description="The units of the answer; metric if omitted."
    )
    context: GrowContext
    history: list[ChatTurn] = Field(max_length=MAX_HISTORY_LENGTH, description="Oldest first.")
    message: str = Field(pattern=r"\S", max_length=MAX_MESSAGE_LENGTH)


class ChatResponse(ApiSchema):
    text: str


class ChatClientFrame(ChatRequest):
    """The only frame that a client sends on the WebSocket `/ai/chat/stream`."""

    access_token: str = Field(max_length=2_000)


class ChatDeltaFrame(ApiSchema):
    """The next part of the reply."""

    type: Literal["delta"]
    text: str


class ChatDoneFrame(ApiSchema):
    """The whole reply. Without this frame, the parts received so far are incomplete."""

    type: Literal["done"]
    text: str


class ChatErrorFrame(ErrorResponse):
    type: Literal["error"]


class ChatServerFrame(
    RootModel[
        Annotated[ChatDeltaFrame | ChatDoneFrame | ChatErrorFrame, Field(discriminator="type")]
    ]
):
    """The server sends `delta` frames, then one `done` or `error` frame, and closes."""
