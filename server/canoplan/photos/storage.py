"""Photo files: `<photo_directory>/<account id>/<key>.jpg`, staged in `incoming/`."""

import asyncio
import logging
import os
from collections.abc import AsyncIterable, AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from aiofiles.threadpool.binary import AsyncBufferedReader

from canoplan.errors import UnsupportedFileTypeError
from canoplan.photos.errors import PhotoNotFoundError, StorageUnavailableError

logger = logging.getLogger(__name__)

JPEG_SIGNATURE = b"\xff\xd8\xff"
CHUNK_BYTES = 1024 * 1024


@dataclass(frozen=True)
class StagedFile:
    path: Path
    size_bytes: int


@dataclass(frozen=True)
class FileStream:
    chunks: AsyncIterator[bytes]
    size_bytes: int


def get_staging_directory(photo_directory: Path) -> Path:
    return photo_directory / "incoming"


def get_account_directory(photo_directory: Path, account_id: UUID) -> Path:
    return photo_directory / str(account_id)


def get_photo_path(photo_directory: Path, account_id: UUID, key: str) -> Path:
    return get_account_directory(photo_directory, account_id) / f"{key}.jpg"


@contextmanager
def translate_storage_failures() -> Iterator[None]:
    try:
        yield
    except OSError as error:
        logger.error("Photo storage failed: %s", error.strerror)
        raise StorageUnavailableError("the photo storage is unavailable") from error


@asynccontextmanager
async def stage_jpeg(
    photo_directory: Path, chunks: AsyncIterable[bytes]
) -> AsyncIterator[StagedFile]:
    """Write `chunks` to a staging file, which is removed if the block fails."""
    path = get_staging_directory(photo_directory) / uuid4().hex
    with translate_storage_failures():
        try:
            yield StagedFile(path, await write_jpeg(path, chunks))
        except BaseException:
            await remove_file(path)
            raise


async def write_jpeg(path: Path, chunks: AsyncIterable[bytes]) -> int:
    """Write `chunks` through to the disk and return their size in bytes."""
    size_bytes = 0
    async with aiofiles.open(path, "wb") as file:
        async for chunk in merge_chunks(chunks):
            if size_bytes == 0 and not chunk.startswith(JPEG_SIGNATURE):
                raise UnsupportedFileTypeError("the request body must be a JPEG image")
            size_bytes += await file.write(chunk)
    await asyncio.to_thread(sync_path, path)
    return size_bytes


def sync_path(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def merge_chunks(chunks: AsyncIterable[bytes]) -> AsyncIterator[bytearray]:
    """Yield at least one chunk, each but the last of `CHUNK_BYTES` or more."""
    buffer = bytearray()
    async for chunk in chunks:
        buffer += chunk
        if len(buffer) >= CHUNK_BYTES:
            yield buffer
            buffer = bytearray()
    yield buffer


async def publish_file(staged_file: StagedFile, path: Path) -> None:
    def move_file() -> None:
        path.parent.mkdir(exist_ok=True)
        staged_file.path.replace(path)
        # A rename survives a power loss only once its directory is synced.
        sync_path(path.parent)

    await asyncio.to_thread(move_file)


async def verify_storage_mounted(photo_directory: Path) -> None:
    """On an unmounted volume every photo is missing, and so is the staging directory."""
    with translate_storage_failures():
        await aiofiles.os.stat(get_staging_directory(photo_directory))


async def open_photo_stream(photo_directory: Path, account_id: UUID, key: str) -> FileStream:
    path = get_photo_path(photo_directory, account_id, key)
    with translate_storage_failures():
        try:
            file = await aiofiles.open(path, "rb")
        except FileNotFoundError as error:
            await verify_storage_mounted(photo_directory)
            raise PhotoNotFoundError(f"no photo has the key {key!r}") from error
    size_bytes = os.fstat(file.fileno()).st_size
    return FileStream(read_chunks(file, size_bytes), size_bytes)


async def read_chunks(file: AsyncBufferedReader, size_bytes: int) -> AsyncIterator[bytes]:
    try:
        for offset in range(0, size_bytes, CHUNK_BYTES):
            yield await file.read(min(CHUNK_BYTES, size_bytes - offset))
    finally:
        await file.close()


async def remove_file(path: Path) -> None:
    with translate_storage_failures(), suppress(FileNotFoundError):
        await aiofiles.os.remove(path)
