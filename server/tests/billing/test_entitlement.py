import pytest

from tests.support.accounts import sign_in
from tests.support.billing import fetch_tier_and_status, submit_proof, subscribe
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("session")


async def test_account_without_a_purchase_has_no_tier(client):
    response = await client.get("/billing/entitlement")

    assert response.json() == {
        "tier": "none",
        "period": None,
        "status": "expired",
        "expiresAt": None,
    }


async def test_premium_outranks_plus(client):
    await subscribe(client, "premium", "trial", purchase_id="1")
    await subscribe(client, "plus", "active", purchase_id="2")

    assert await fetch_tier_and_status(client) == ("premium", "trial")


async def test_active_plus_outranks_expired_premium(client):
    await subscribe(client, "plus", "active", purchase_id="1")
    await subscribe(client, "premium", "expired", purchase_id="2")

    assert await fetch_tier_and_status(client) == ("plus", "active")


async def test_invalid_proof_leaves_the_entitlement_unchanged(client):
    await subscribe(client)

    await submit_proof(client, "invalid")

    assert await fetch_tier_and_status(client) == ("premium", "active")


async def test_purchase_serves_one_account_at_a_time(client, inbox):
    await subscribe(client)
    await sign_in(client, inbox, "ben@example.com")

    assert get_error(await subscribe(client)) == (409, "purchase_in_use")


async def test_purchase_of_a_deleted_account_restores_into_a_new_one(client, inbox):
    await subscribe(client)
    await client.delete("/account")
    await sign_in(client, inbox, "ben@example.com")

    await subscribe(client)

    assert await fetch_tier_and_status(client) == ("premium", "active")


async def test_store_without_a_verifier_is_unavailable(client, purchase_verifiers):
    purchase_verifiers.clear()

    assert get_error(await subscribe(client)) == (503, "store_unavailable")


async def test_purchase_requests_are_rate_limited(client, settings):
    settings.purchase_requests_per_account_per_hour = 1
    await submit_proof(client, "invalid")

    assert get_error(await submit_proof(client, "invalid")) == (429, "rate_limit_exceeded")
