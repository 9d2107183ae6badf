import asyncio
import errno
import os
import shutil

import pytest

from tests.support.http_server import serve_on_loopback
from tests.support.photos import build_jpeg_bytes, list_files
from tests.support.responses import get_error


async def send_partial_upload(app, session):
    """Announce 3 MB, wait until the route reads the body, send 2 MB and disconnect."""
    async with serve_on_loopback(app) as address:
        reader, writer = await asyncio.open_connection(*address.split(":"))
        writer.write(
            f"PUT /photos/leaf HTTP/1.1\r\nHost: {address}\r\n"
            f"Authorization: Bearer {session['accessToken']}\r\n"
            "Content-Length: 3000000\r\nExpect: 100-continue\r\n\r\n".encode()
        )
        assert await reader.readuntil(b"\r\n\r\n") == b"HTTP/1.1 100 Continue\r\n\r\n"
        writer.write(build_jpeg_bytes(2_000_000))
        writer.write_eof()
        await reader.read()
        writer.close()


async def test_upload_cut_midway_leaves_no_file(app, session, settings):
    await send_partial_upload(app, session)

    assert list_files(settings.photo_directory) == []


async def test_upload_cut_midway_keeps_the_previous_photo(app, client, session):
    await client.put("/photos/leaf", content=build_jpeg_bytes())

    await send_partial_upload(app, session)

    assert (await client.get("/photos/leaf")).content == build_jpeg_bytes()


async def test_full_disk_is_an_outage_that_leaves_no_file(client, session, settings, monkeypatch):
    def raise_disk_full(_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(os, "fsync", raise_disk_full)

    response = await client.put("/photos/leaf", content=build_jpeg_bytes())

    assert get_error(response) == (503, "storage_unavailable")
    assert list_files(settings.photo_directory) == []


async def test_upload_to_unmounted_storage_is_an_outage(client, session, settings):
    shutil.rmtree(settings.photo_directory)
    settings.photo_directory.mkdir()

    response = await client.put("/photos/leaf", content=build_jpeg_bytes())

    assert get_error(response) == (503, "storage_unavailable")


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_photo_on_unmounted_storage_is_an_outage(client, session, settings, method):
    await client.put("/photos/leaf", content=build_jpeg_bytes())
    shutil.rmtree(settings.photo_directory)
    settings.photo_directory.mkdir()

    response = await client.request(method, "/photos/leaf")

    assert get_error(response) == (503, "storage_unavailable")


async def test_upload_syncs_the_file_and_its_directory(client, session, settings, monkeypatch):
    synced_inodes = []
    monkeypatch.setattr(
        os, "fsync", lambda descriptor: synced_inodes.append(os.fstat(descriptor).st_ino)
    )

    await client.put("/photos/leaf", content=build_jpeg_bytes())

    [path] = list_files(settings.photo_directory)
    assert synced_inodes == [path.stat().st_ino, path.parent.stat().st_ino]
