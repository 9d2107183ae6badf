"""Keeps photo files and their quota rows consistent."""

from collections.abc import AsyncIterable
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncEngine

from canoplan.accounts.service import lock_account
from canoplan.config import Settings
from canoplan.photos import storage
from canoplan.photos.errors import PhotoQuotaExceededError
from canoplan.photos.models import Photo

MAX_PHOTO_COUNT = 20_000

# The usage leaves out `key`, since an upload replaces that photo.
USAGE_QUERY = select(func.count(), func.coalesce(func.sum(Photo.size_bytes), 0)).where(
    Photo.account_id == bindparam("account_id"), Photo.key != bindparam("key")
)
UPSERT_STATEMENT = insert(Photo).on_conflict_do_update(
    index_elements=[Photo.account_id, Photo.key],
    set_={"size_bytes": insert(Photo).excluded.size_bytes},
)


async def save_photo(
    engine: AsyncEngine,
    settings: Settings,
    account_id: UUID,
    key: str,
    chunks: AsyncIterable[bytes],
) -> None:
    """Store or replace a photo. No database connection is held while `chunks` arrive."""
    path = storage.get_photo_path(settings.photo_directory, account_id, key)
    async with (
        storage.stage_jpeg(settings.photo_directory, chunks) as staged_file,
        engine.begin() as connection,
    ):
        size_bytes = staged_file.size_bytes
        parameters = {"account_id": account_id, "key": key, "size_bytes": size_bytes}
        await lock_account(connection, account_id)
        other_count, other_bytes = (await connection.execute(USAGE_QUERY, parameters)).one()
        if other_count >= MAX_PHOTO_COUNT or other_bytes + size_bytes > settings.photo_quota_bytes:
            raise PhotoQuotaExceededError(
                f"an account holds <= {settings.photo_quota_bytes} bytes "
                f"in <= {MAX_PHOTO_COUNT} photos"
            )
        await connection.execute(UPSERT_STATEMENT, parameters)
        await storage.publish_file(staged_file, path)


async def remove_photo(engine: AsyncEngine, settings: Settings, account_id: UUID, key: str) -> None:
    await storage.verify_storage_mounted(settings.photo_directory)
    async with engine.begin() as connection:
        await lock_account(connection, account_id)
        await connection.execute(
            delete(Photo).where(Photo.account_id == account_id, Photo.key == key)
        )
        await storage.remove_file(storage.get_photo_path(settings.photo_directory, account_id, key))
