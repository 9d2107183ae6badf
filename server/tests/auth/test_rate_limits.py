import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import update

from canoplan.auth.address_limit import get_client_network
from canoplan.rate_limits.models import RateLimitCounter
from tests.support.accounts import request_code, verify_code
from tests.support.responses import count_statuses, get_error


async def test_sixth_code_in_an_hour_is_refused(client):
    responses = await asyncio.gather(*(request_code(client) for _ in range(6)))

    assert count_statuses(responses) == {202: 5, 429: 1}


async def test_address_limit_spans_emails_and_routes(client, settings):
    settings.sign_in_requests_per_address_per_hour = 2
    await request_code(client, "ben@example.com")
    await verify_code(client, "000000", "cleo@example.com")

    assert get_error(await request_code(client)) == (429, "rate_limit_exceeded")


async def test_refusal_says_when_to_retry(client, settings):
    settings.sign_in_codes_per_email_per_hour = 1
    await request_code(client)

    response = await request_code(client)

    assert 0 < int(response.headers["Retry-After"]) <= 3600


async def test_limit_resets_after_its_window(client, settings, database):
    settings.sign_in_codes_per_email_per_hour = 1
    await request_code(client)
    expires_at = RateLimitCounter.expires_at - timedelta(hours=1)
    database.execute(update(RateLimitCounter).values(expires_at=expires_at))

    assert (await request_code(client)).status_code == 202


@pytest.mark.parametrize(
    ("host", "expected_network"),
    [
        ("192.0.2.1", "192.0.2.1"),
        ("::ffff:192.0.2.1", "192.0.2.1"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_hosts_share_the_limit_of_their_network(host, expected_network):
    assert get_client_network(host) == expected_network
