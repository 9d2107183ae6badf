"""PostgreSQL and SMTP outages. The weather, store and model clients have their own tests."""

import socket
from contextlib import contextmanager

import pytest
from sqlalchemy import select

from canoplan.auth.models import SignInCode
from tests.support.accounts import request_code
from tests.support.database import disable_database
from tests.support.logs import list_server_messages
from tests.support.responses import get_error


@contextmanager
def disable_smtp(inbox):
    """Make the inbox refuse mail for the duration of the block."""

    async def refuse_mail(*_):
        return "451 Try again later"

    with pytest.MonkeyPatch.context() as patch:
        patch.setattr(inbox, "handle_DATA", refuse_mail)
        yield


@pytest.mark.parametrize("path", ["/health", "/billing/entitlement"])
async def test_api_recovers_from_a_database_outage(client, session, database, database_url, path):
    database.close()
    with disable_database(database_url):
        assert get_error(await client.get(path)) == (503, "database_unavailable")

    assert (await client.get(path)).status_code == 200


async def test_database_outage_is_logged(client, database, database_url, caplog):
    database.close()
    with disable_database(database_url):
        await client.get("/health")

    assert list_server_messages(caplog) == ["The database request failed: OperationalError"]


async def test_sign_in_recovers_from_an_smtp_outage(client, inbox, settings):
    settings.sign_in_codes_per_email_per_hour = 1
    with disable_smtp(inbox):
        assert get_error(await request_code(client)) == (503, "mail_unavailable")

    assert (await request_code(client)).status_code == 202


async def test_stopped_smtp_server_is_an_outage(client, settings):
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        settings.smtp_port = reserved_socket.getsockname()[1]

        assert get_error(await request_code(client)) == (503, "mail_unavailable")


async def test_undelivered_code_is_not_stored(client, inbox, database):
    with disable_smtp(inbox):
        await request_code(client)

    assert database.execute(select(SignInCode)).all() == []


async def test_code_is_not_sent_when_starttls_is_missing(client, inbox, settings):
    settings.smtp_security = "starttls"

    assert get_error(await request_code(client)) == (503, "mail_unavailable")
    assert inbox.latest_mail_by_recipient == {}
