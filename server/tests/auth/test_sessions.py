import asyncio

import jwt
import pytest
from sqlalchemy import func, select, update

from canoplan.auth.models import DeviceSession
from canoplan.auth.tokens import load_signing_key
from tests.support.accounts import refresh_session, sign_in
from tests.support.responses import get_error

INVALID_ACCESS_TOKEN = (401, "invalid_access_token")
INVALID_REFRESH_TOKEN = (401, "invalid_refresh_token")


async def call_protected_route(client, access_token):
    return await client.get(
        "/billing/entitlement", headers={"Authorization": f"Bearer {access_token}"}
    )


async def sign_out(client, session):
    return await client.post("/auth/sign-out", json={"refreshToken": session["refreshToken"]})


def read_claims(session):
    return jwt.decode(session["accessToken"], options={"verify_signature": False})


async def test_refreshed_access_token_is_accepted(client, session):
    refreshed = (await refresh_session(client, session)).json()

    assert (await call_protected_route(client, refreshed["accessToken"])).status_code == 200


async def test_refresh_rotates_the_refresh_token(client, session):
    refreshed = (await refresh_session(client, session)).json()

    assert refreshed["refreshToken"] != session["refreshToken"]


async def test_refresh_with_a_lost_reply_can_be_repeated(client, session):
    await refresh_session(client, session)

    repeated = (await refresh_session(client, session)).json()

    assert (await refresh_session(client, repeated)).status_code == 200


async def test_parallel_refreshes_get_the_same_token(client, session):
    responses = await asyncio.gather(*(refresh_session(client, session) for _ in range(4)))

    assert len({response.json()["refreshToken"] for response in responses}) == 1


async def test_reuse_of_an_outdated_token_ends_the_session(client, session):
    second_session = (await refresh_session(client, session)).json()
    third_session = (await refresh_session(client, second_session)).json()

    assert get_error(await refresh_session(client, session)) == INVALID_REFRESH_TOKEN
    assert get_error(await refresh_session(client, third_session)) == INVALID_REFRESH_TOKEN


async def test_expired_refresh_token_is_refused(client, session, database):
    database.execute(update(DeviceSession).values(expires_at=func.now()))

    assert get_error(await refresh_session(client, session)) == INVALID_REFRESH_TOKEN


async def test_malformed_refresh_token_is_refused(client):
    assert get_error(await refresh_session(client, {"refreshToken": "a"})) == INVALID_REFRESH_TOKEN


async def test_refresh_token_is_not_stored(session, database):
    assert database.scalar(select(DeviceSession.refresh_token_hash)) not in session["refreshToken"]


async def test_expired_access_token_is_refused(client, session, settings):
    token = jwt.encode(read_claims(session) | {"exp": 1}, load_signing_key(settings.secret_key))

    assert get_error(await call_protected_route(client, token)) == INVALID_ACCESS_TOKEN


async def test_access_token_of_another_key_is_refused(client, session):
    token = jwt.encode(read_claims(session), jwt.Key.load("k" * 32, "HS256"))

    assert get_error(await call_protected_route(client, token)) == INVALID_ACCESS_TOKEN


async def test_sign_out_ends_both_tokens(client, session):
    await sign_out(client, session)

    assert get_error(await refresh_session(client, session)) == INVALID_REFRESH_TOKEN
    assert get_error(await client.get("/billing/entitlement")) == INVALID_ACCESS_TOKEN


async def test_sign_out_can_be_repeated(client, session):
    await sign_out(client, session)

    assert (await sign_out(client, session)).status_code == 204


async def test_sign_out_keeps_other_devices_signed_in(client, inbox, session):
    other_session = await sign_in(client, inbox)

    await sign_out(client, session)

    assert (await refresh_session(client, other_session)).status_code == 200


@pytest.mark.parametrize("send_token", [refresh_session, sign_out])
async def test_session_id_alone_does_not_end_the_session(client, session, send_token):
    await send_token(client, {"refreshToken": f"{read_claims(session)['sid']}.a.b"})

    assert (await refresh_session(client, session)).status_code == 200
