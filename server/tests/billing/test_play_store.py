import httpx
import pytest

from canoplan.billing.play_store import PlayStoreSettings, PlayStoreVerifier
from canoplan.billing.schemas import Store
from tests.support.accounts import sign_in
from tests.support.billing import (
    expire_period,
    expire_verification,
    fetch_tier_and_status,
    submit_proof,
)
from tests.support.play_store import PACKAGE_NAME, FakePlayStore, write_service_account_key
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("session")


@pytest.fixture
def play_store():
    return FakePlayStore()


@pytest.fixture
def purchase_verifiers(play_store, tmp_path):
    settings = PlayStoreSettings(
        package_name=PACKAGE_NAME,
        service_account_path=write_service_account_key(tmp_path, "http://localhost/token"),
        base_url="http://localhost",
    )
    http_client = httpx.AsyncClient(transport=httpx.ASGITransport(play_store.app))
    return {Store.PLAY_STORE: PlayStoreVerifier(settings, http_client)}


@pytest.fixture
async def active_purchase(client, session, play_store):
    play_store.set_subscription("ACTIVE")
    (await submit_token(client)).raise_for_status()


async def submit_token(client, token="token-1"):
    return await submit_proof(client, token, "play_store")


@pytest.mark.parametrize(
    ("state", "line_item", "expected_status"),
    [
        ("ACTIVE", {}, "active"),
        ("ACTIVE", {"offerPhase": {"freeTrial": {}}}, "trial"),
        ("IN_GRACE_PERIOD", {}, "grace"),
        ("CANCELED", {}, "active"),
        ("CANCELED", {"expiryTime": "2025-01-01T00:00:00Z"}, "expired"),
        ("ON_HOLD", {}, "expired"),
        ("PAUSED", {}, "expired"),
        ("EXPIRED", {}, "expired"),
        ("PENDING", {}, "expired"),
        ("PENDING_PURCHASE_CANCELED", {}, "expired"),
        ("UNSPECIFIED", {}, "expired"),
    ],
)
async def test_state_sets_the_status(client, play_store, state, line_item, expected_status):
    play_store.set_subscription(state, **line_item)

    assert (await submit_token(client)).json()["status"] == expected_status


@pytest.mark.parametrize("token", ["fake:premium:monthly:active:1", "token-1?a=b", "token-1#a"])
async def test_unknown_token_is_refused(client, active_purchase, token):
    assert get_error(await submit_token(client, token)) == (400, "invalid_purchase")


async def test_access_token_is_requested_once(client, active_purchase, play_store):
    await submit_token(client)

    scopes = [claims["scope"] for claims in play_store.assertion_claims]
    assert scopes == ["https://www.googleapis.com/auth/androidpublisher"]


@pytest.mark.parametrize("status_code", [403, 503])
async def test_store_failure_is_an_outage(client, play_store, status_code):
    play_store.failure_status_code = status_code

    assert get_error(await submit_token(client)) == (503, "store_unavailable")


async def test_renewal_is_found_without_a_new_proof(client, active_purchase, database):
    expire_period(database)

    response = await client.get("/billing/entitlement")

    assert response.json()["expiresAt"] == "2100-01-01T00:00:00Z"


async def test_outage_at_renewal_keeps_access(client, active_purchase, play_store, database):
    expire_period(database)
    play_store.failure_status_code = 503

    assert await fetch_tier_and_status(client) == ("premium", "active")


async def test_refund_is_found_after_a_day(client, active_purchase, play_store, database):
    expire_verification(database)
    play_store.set_subscription("EXPIRED")

    assert await fetch_tier_and_status(client) == ("premium", "expired")


@pytest.mark.parametrize(("state", "expected_tier"), [("ACTIVE", "plus"), ("PENDING", "premium")])
async def test_plan_change_applies_once_paid(
    client, active_purchase, play_store, state, expected_tier
):
    play_store.set_subscription(state, "token-2", "token-1", productId="canoplan.plus.yearly")

    await submit_token(client, "token-2")

    assert await fetch_tier_and_status(client) == (expected_tier, "active")


async def test_replaced_token_does_not_serve_another_account(
    client, active_purchase, play_store, inbox
):
    play_store.set_subscription("ACTIVE", "token-2", "token-1")
    await submit_token(client, "token-2")
    await sign_in(client, inbox, "ben@example.com")

    assert get_error(await submit_token(client, "token-1")) == (409, "purchase_in_use")
