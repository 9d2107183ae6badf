"""Streams one chat reply per connection. The access token arrives in the first frame."""

import asyncio
from collections.abc import Coroutine
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import BaseModel, ValidationError

from canoplan.ai.chat.schemas import ChatClientFrame, ChatDeltaFrame, ChatDoneFrame, ChatErrorFrame
from canoplan.ai.chat.service import generate_reply
from canoplan.ai.gateway import get_model_gateway
from canoplan.ai.uploads import MAX_TEXT_FIELDS_BYTES
from canoplan.auth.device_sessions import authenticate_access_token
from canoplan.billing.dependencies import VerifiersDependency, require_premium
from canoplan.config import SettingsDependency
from canoplan.database import DATABASE_OUTAGE_ERRORS, SessionDependency
from canoplan.error_handlers import format_validation_issues
from canoplan.errors import (
    ApiError,
    BodyTooLargeError,
    DatabaseUnavailableError,
    InvalidRequestError,
)

FIRST_FRAME_TIMEOUT_SECONDS = 10

router = APIRouter()


@router.websocket("/chat/stream")
async def stream_chat_reply(
    websocket: WebSocket,
    session: SessionDependency,
    settings: SettingsDependency,
    verifiers: VerifiersDependency,
) -> None:
    async def send_delta(text: str) -> None:
        await send_frame(websocket, ChatDeltaFrame(type="delta", text=text))

    async def answer_request() -> str:
        request = await receive_client_frame(websocket)
        account_id = await authenticate_access_token(
            websocket.app.state.engine, settings.secret_key, request.access_token
        )
        subscription = await require_premium(account_id, session, verifiers)
        gateway = await get_model_gateway(websocket, subscription, session, settings)
        async with gateway.acquire_model(has_consent=request.consent) as model:
            return await cancel_on_disconnect(websocket, generate_reply(model, request, send_delta))

    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await send_frame(websocket, ChatDoneFrame(type="done", text=await answer_request()))
        except ApiError as error:
            await send_error(websocket, error)
        except DATABASE_OUTAGE_ERRORS:
            await send_error(websocket, DatabaseUnavailableError())
        await websocket.close()


async def receive_client_frame(websocket: WebSocket) -> ChatClientFrame:
    try:
        message = await asyncio.wait_for(websocket.receive(), FIRST_FRAME_TIMEOUT_SECONDS)
    except TimeoutError as error:
        raise InvalidRequestError(f"no frame within {FIRST_FRAME_TIMEOUT_SECONDS} s") from error
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    content = message.get("bytes") or (message.get("text") or "").encode()
    if len(content) > MAX_TEXT_FIELDS_BYTES:
        raise BodyTooLargeError(f"the frame must be <= {MAX_TEXT_FIELDS_BYTES} bytes")
    try:
        return ChatClientFrame.model_validate_json(content)
    except ValidationError as error:
        raise InvalidRequestError(format_validation_issues(error.errors())) from error


async def cancel_on_disconnect(websocket: WebSocket, reply: Coroutine[None, None, str]) -> str:
    """Await `reply`. Any further message from the client, normally its close, cancels it."""
    reply_task = asyncio.create_task(reply)
    receive_task = asyncio.create_task(websocket.receive())
    try:
        await asyncio.wait([reply_task, receive_task], return_when=asyncio.FIRST_COMPLETED)
        if not reply_task.done():
            raise WebSocketDisconnect
        return reply_task.result()
    finally:
        reply_task.cancel()
        receive_task.cancel()


async def send_frame(websocket: WebSocket, frame: BaseModel) -> None:
    await websocket.send_text(frame.model_dump_json(by_alias=True))


async def send_error(websocket: WebSocket, error: ApiError) -> None:
    await send_frame(websocket, ChatErrorFrame(type="error", code=error.code, detail=str(error)))
