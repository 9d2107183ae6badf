import asyncio

import pytest

from tests.support.accounts import sign_in
from tests.support.ai import post_chat, post_diagnosis, post_recipe_file, post_recipe_text
from tests.support.billing import subscribe
from tests.support.responses import count_statuses, get_error

for_each_ai_route = pytest.mark.parametrize(
    "post_request", [post_chat, post_diagnosis, post_recipe_text]
)


@for_each_ai_route
async def test_premium_with_consent_is_served(client, premium_session, post_request):
    assert (await post_request(client)).status_code == 200


@for_each_ai_route
async def test_call_without_consent_is_refused(client, premium_session, post_request):
    assert get_error(await post_request(client, consent=False)) == (403, "consent_required")


@for_each_ai_route
async def test_call_without_a_subscription_is_refused(client, session, post_request):
    assert get_error(await post_request(client)) == (403, "premium_required")


@pytest.mark.parametrize(
    ("tier", "status", "expected_status_code"),
    [
        ("plus", "active", 403),
        ("premium", "expired", 403),
        ("premium", "trial", 200),
        ("premium", "grace", 200),
    ],
)
async def test_entitlement_decides_access(client, session, tier, status, expected_status_code):
    await subscribe(client, tier, status)

    assert (await post_chat(client)).status_code == expected_status_code


@pytest.mark.parametrize("model_client", [None])
async def test_missing_model_has_its_own_code(client, premium_session):
    assert get_error(await post_chat(client)) == (503, "model_not_configured")


async def test_routes_share_one_quota(client, premium_session, settings):
    settings.ai_requests_per_day = 2
    await post_diagnosis(client)
    await post_recipe_text(client)

    assert get_error(await post_chat(client)) == (429, "ai_quota_exceeded")


async def test_quota_holds_for_parallel_calls(client, premium_session, settings):
    settings.ai_requests_per_day = 3

    responses = await asyncio.gather(*(post_chat(client) for _ in range(8)))

    assert count_statuses(responses) == {200: 3, 429: 5}


async def test_new_account_does_not_reset_the_quota(client, premium_session, settings, inbox):
    settings.ai_requests_per_day = 1
    await post_chat(client)
    await client.delete("/account")
    await sign_in(client, inbox)
    await subscribe(client)

    assert get_error(await post_chat(client)) == (429, "ai_quota_exceeded")


async def test_model_outage_uses_no_quota(client, premium_session, settings):
    settings.ai_requests_per_day = 1
    await post_chat(client, message="#down")

    assert (await post_chat(client)).status_code == 200


@pytest.mark.parametrize("size_bytes", [10, 10 * 1024 * 1024 + 1], ids=["no image", "too large"])
async def test_refused_file_uses_no_quota(client, premium_session, settings, size_bytes):
    settings.ai_requests_per_day = 1
    await post_recipe_file(client, bytes(size_bytes))

    assert (await post_chat(client)).status_code == 200


@pytest.mark.parametrize("message", ["", " \n", "a" * 4001], ids=["empty", "blank", "too long"])
async def test_invalid_message_is_refused(client, premium_session, message):
    assert get_error(await post_chat(client, message=message)) == (422, "invalid_request")


async def test_chat_body_over_1_mb_is_refused(client, premium_session):
    assert get_error(await post_chat(client, message="a" * 1024 * 1024)) == (413, "body_too_large")
