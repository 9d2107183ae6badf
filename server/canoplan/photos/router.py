from typing import Annotated

from fastapi import APIRouter, Path, Request
from fastapi.responses import Response, StreamingResponse

from canoplan.auth.dependencies import CurrentAccountId
from canoplan.auth.errors import AUTHENTICATION_ERRORS
from canoplan.config import SettingsDependency
from canoplan.database import EngineDependency
from canoplan.errors import NotFoundError, UnsupportedFileTypeError, describe_errors
from canoplan.photos import service, storage
from canoplan.photos.errors import (
    PhotoNotFoundError,
    PhotoQuotaExceededError,
    StorageUnavailableError,
)

MAX_PHOTO_BYTES = 10 * 1024 * 1024
JPEG_CONTENT = {"image/jpeg": {"schema": {"type": "string", "format": "binary"}}}
PHOTO_ERRORS = (*AUTHENTICATION_ERRORS, NotFoundError, StorageUnavailableError)

PhotoKey = Annotated[str, Path(pattern=r"^[A-Za-z0-9][A-Za-z0-9._-]{0,99}$")]

router = APIRouter(prefix="/photos", tags=["photos"])


@router.put(
    "/{key}",
    status_code=204,
    openapi_extra={"requestBody": {"required": True, "content": JPEG_CONTENT}},
    responses=describe_errors(*PHOTO_ERRORS, UnsupportedFileTypeError, PhotoQuotaExceededError),
)
async def upload_photo(
    key: PhotoKey,
    request: Request,
    account_id: CurrentAccountId,
    engine: EngineDependency,
    settings: SettingsDependency,
) -> None:
    """Store the raw JPEG body under `key`. A repeated call replaces the photo."""
    await service.save_photo(engine, settings, account_id, key, request.stream())


@router.get(
    "/{key}",
    response_class=StreamingResponse,
    responses={
        200: {"content": JPEG_CONTENT},
        **describe_errors(*PHOTO_ERRORS, PhotoNotFoundError),
    },
)
async def download_photo(
    key: PhotoKey, account_id: CurrentAccountId, settings: SettingsDependency
) -> Response:
    """Return one of the account's own photos."""
    stream = await storage.open_photo_stream(settings.photo_directory, account_id, key)
    headers = {
        "Content-Length": str(stream.size_bytes),
        "Cache-Control": "private, no-store",
        "X-Content-Type-Options": "nosniff",
    }
    if stream.size_bytes <= storage.CHUNK_BYTES:
        # Most photos are one chunk, which needs none of the tasks that a stream starts.
        content = b"".join([chunk async for chunk in stream.chunks])
        return Response(content, media_type="image/jpeg", headers=headers)
    return StreamingResponse(stream.chunks, media_type="image/jpeg", headers=headers)


@router.delete("/{key}", status_code=204, responses=describe_errors(*PHOTO_ERRORS))
async def delete_photo(
    key: PhotoKey,
    account_id: CurrentAccountId,
    engine: EngineDependency,
    settings: SettingsDependency,
) -> None:
    """Remove a photo. An unknown key succeeds too."""
    await service.remove_photo(engine, settings, account_id, key)
