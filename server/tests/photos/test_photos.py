import asyncio

import pytest

from tests.support.accounts import sign_in
from tests.support.photos import build_jpeg_bytes, list_files
from tests.support.responses import count_statuses, get_error

pytestmark = pytest.mark.usefixtures("session")

TEN_MEGABYTES = 10 * 1024 * 1024


async def stream_chunks(*chunks):
    for chunk in chunks:
        yield chunk


@pytest.mark.parametrize("size_bytes", [100, 1024 * 1024, 1024 * 1024 + 1, TEN_MEGABYTES])
async def test_download_returns_the_uploaded_bytes(client, size_bytes):
    await client.put("/photos/leaf", content=build_jpeg_bytes(size_bytes))

    response = await client.get("/photos/leaf")

    assert response.content == build_jpeg_bytes(size_bytes)


async def test_download_is_an_uncacheable_jpeg(client):
    await client.put("/photos/leaf", content=build_jpeg_bytes())

    response = await client.get("/photos/leaf")

    assert response.headers["Content-Type"] == "image/jpeg"
    assert response.headers["Cache-Control"] == "private, no-store"


async def test_signature_may_span_chunks(client):
    response = await client.put("/photos/leaf", content=stream_chunks(b"\xff", b"\xd8", b"\xff0"))

    assert response.status_code == 204


async def test_second_upload_replaces_the_photo(client):
    await client.put("/photos/leaf", content=build_jpeg_bytes(fill=b"a"))
    await client.put("/photos/leaf", content=build_jpeg_bytes(fill=b"b"))

    assert (await client.get("/photos/leaf")).content == build_jpeg_bytes(fill=b"b")


async def test_another_accounts_key_is_not_found(client, inbox):
    await client.put("/photos/leaf", content=build_jpeg_bytes())
    await sign_in(client, inbox, "ben@example.com")

    assert get_error(await client.get("/photos/leaf")) == (404, "photo_not_found")


async def test_another_account_cannot_replace_or_delete_a_photo(client, inbox):
    await client.put("/photos/leaf", content=build_jpeg_bytes(fill=b"a"))
    await sign_in(client, inbox, "ben@example.com")

    await client.put("/photos/leaf", content=build_jpeg_bytes(fill=b"b"))
    await client.delete("/photos/leaf")

    await sign_in(client, inbox)
    assert (await client.get("/photos/leaf")).content == build_jpeg_bytes(fill=b"a")


async def test_delete_removes_the_file(client, settings):
    await client.put("/photos/leaf", content=build_jpeg_bytes())

    await client.delete("/photos/leaf")

    assert list_files(settings.photo_directory) == []


async def test_delete_of_an_unknown_key_succeeds(client):
    assert (await client.delete("/photos/unknown")).status_code == 204


@pytest.mark.parametrize("content", [b"", b"\xff", b"\x89PNG\r\n\x1a\n"])
async def test_body_other_than_jpeg_is_refused(client, settings, content):
    response = await client.put("/photos/leaf", content=content)

    assert get_error(response) == (415, "unsupported_file_type")
    assert list_files(settings.photo_directory) == []


@pytest.mark.parametrize("key", ["%2E%2E", ".hidden", "a%5Cb", "a%00b", "a%0A", "a" * 101])
async def test_unsafe_key_is_refused(client, key):
    response = await client.put(f"/photos/{key}", content=build_jpeg_bytes())

    assert get_error(response) == (422, "invalid_request")


async def test_declared_size_over_10_mb_is_refused(client):
    response = await client.put("/photos/leaf", content=build_jpeg_bytes(TEN_MEGABYTES + 1))

    assert get_error(response) == (413, "body_too_large")


async def test_chunked_body_over_10_mb_is_refused(client, settings):
    chunks = stream_chunks(build_jpeg_bytes(TEN_MEGABYTES), b"a")

    response = await client.put("/photos/leaf", content=chunks)

    assert get_error(response) == (413, "body_too_large")
    assert list_files(settings.photo_directory) == []


async def test_upload_over_the_quota_is_refused(client, settings):
    settings.photo_quota_bytes = 150
    await client.put("/photos/first", content=build_jpeg_bytes(100))

    response = await client.put("/photos/second", content=build_jpeg_bytes(51))

    assert get_error(response) == (403, "photo_quota_exceeded")
    assert [path.name for path in list_files(settings.photo_directory)] == ["first.jpg"]


async def test_upload_over_the_photo_count_is_refused(client, monkeypatch):
    monkeypatch.setattr("canoplan.photos.service.MAX_PHOTO_COUNT", 1)
    await client.put("/photos/first", content=build_jpeg_bytes())

    response = await client.put("/photos/second", content=build_jpeg_bytes())

    assert get_error(response) == (403, "photo_quota_exceeded")


async def test_repeated_upload_counts_once_toward_the_quota(client, settings):
    settings.photo_quota_bytes = 100
    await client.put("/photos/leaf", content=build_jpeg_bytes(100))

    assert (await client.put("/photos/leaf", content=build_jpeg_bytes(100))).status_code == 204


async def test_delete_frees_quota(client, settings):
    settings.photo_quota_bytes = 100
    await client.put("/photos/first", content=build_jpeg_bytes(100))

    await client.delete("/photos/first")

    assert (await client.put("/photos/second", content=build_jpeg_bytes(100))).status_code == 204


async def test_quota_holds_for_parallel_uploads(client, settings):
    settings.photo_quota_bytes = 300

    responses = await asyncio.gather(
        *(client.put(f"/photos/{index}", content=build_jpeg_bytes(100)) for index in range(8))
    )

    assert count_statuses(responses) == {204: 3, 403: 5}
