import httpx
import pytest

from canoplan.billing.app_store import AppStoreVerifier
from canoplan.billing.app_store_api import AppStoreSettings
from canoplan.billing.schemas import Store
from tests.support.accounts import sign_in
from tests.support.app_store import FakeAppStore, write_private_key
from tests.support.billing import (
    expire_period,
    expire_verification,
    fetch_tier_and_status,
    submit_proof,
)
from tests.support.certificate_chain import CertificateChain, generate_key
from tests.support.responses import get_error

pytestmark = pytest.mark.usefixtures("session")

YEAR_2024_MS = 1_704_067_200_000
YEAR_2025_MS = 1_735_689_600_000
YEAR_2100_MS = 4_102_444_800_000
COMMON_FIELDS = {
    "originalTransactionId": "1000",
    "environment": "Production",
    "signedDate": YEAR_2024_MS,
}
TRANSACTION = COMMON_FIELDS | {
    "bundleId": "com.example.canoplan",
    "productId": "canoplan.premium.yearly",
    "purchaseDate": YEAR_2024_MS,
    "expiresDate": YEAR_2100_MS,
}
GRACE_RENEWAL_INFO = COMMON_FIELDS | {"gracePeriodExpiresDate": YEAR_2100_MS}
INVALID_PURCHASE = (400, "invalid_purchase")


@pytest.fixture
def chain():
    return CertificateChain()


@pytest.fixture
def allow_sandbox():
    return False


@pytest.fixture
def app_store():
    return FakeAppStore()


@pytest.fixture
def purchase_verifiers(app_store, chain, allow_sandbox, tmp_path):
    settings = AppStoreSettings(
        bundle_id="com.example.canoplan",
        root_certificate_path=chain.write_root(tmp_path),
        issuer_id="issuer",
        key_id="key",
        private_key_path=write_private_key(tmp_path),
        allow_sandbox=allow_sandbox,
        base_url="http://localhost/production",
        sandbox_base_url="http://localhost/sandbox",
    )
    http_client = httpx.AsyncClient(transport=httpx.ASGITransport(app_store.app))
    return {Store.APP_STORE: AppStoreVerifier(settings, http_client)}


def sign_transaction(chain, **overrides):
    return chain.sign_payload(TRANSACTION | overrides)


async def submit_transaction(client, chain, signed_renewal_info=None, **overrides):
    proof = sign_transaction(chain, **overrides)
    return await submit_proof(client, proof, signedRenewalInfo=signed_renewal_info)


async def test_valid_transaction_grants_its_plan(client, chain):
    response = await submit_transaction(client, chain)

    assert response.json() == {
        "tier": "premium",
        "period": "yearly",
        "status": "active",
        "expiresAt": "2100-01-01T00:00:00Z",
    }


@pytest.mark.parametrize(
    ("overrides", "expected_status"),
    [
        ({"offerType": 1}, "trial"),
        ({"expiresDate": YEAR_2025_MS}, "expired"),
        ({"revocationDate": YEAR_2025_MS}, "expired"),
    ],
)
async def test_transaction_fields_set_the_status(client, chain, overrides, expected_status):
    response = await submit_transaction(client, chain, **overrides)

    assert response.json()["status"] == expected_status


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "com.example.other"},
        {"environment": "Sandbox"},
        {"productId": "canoplan.unknown"},
        {"expiresDate": None},
    ],
)
async def test_foreign_transaction_is_refused(client, chain, overrides):
    assert get_error(await submit_transaction(client, chain, **overrides)) == INVALID_PURCHASE


@pytest.mark.parametrize("allow_sandbox", [True])
@pytest.mark.parametrize(
    ("environment", "expected_status_code"),
    [("Sandbox", 200), ("Xcode", 400), ("LocalTesting", 400)],
)
async def test_allow_sandbox_adds_only_the_sandbox(
    client, chain, environment, expected_status_code
):
    response = await submit_transaction(client, chain, environment=environment)

    assert response.status_code == expected_status_code


async def test_chain_of_another_root_is_refused(client):
    assert get_error(await submit_transaction(client, CertificateChain())) == INVALID_PURCHASE


async def test_leaf_of_another_intermediate_is_refused(client, chain):
    other_chain = CertificateChain()
    chain.leaf, chain.leaf_key = other_chain.leaf, other_chain.leaf_key

    assert get_error(await submit_transaction(client, chain)) == INVALID_PURCHASE


async def test_signature_of_another_key_is_refused(client, chain):
    chain.leaf_key = generate_key()

    assert get_error(await submit_transaction(client, chain)) == INVALID_PURCHASE


@pytest.mark.parametrize(
    "chain",
    [
        pytest.param(CertificateChain(leaf_oid=None), id="leaf without marker"),
        pytest.param(CertificateChain(intermediate_oid=None), id="intermediate without marker"),
        pytest.param(CertificateChain(leaf_expiry_year=2021), id="expired leaf"),
    ],
)
async def test_defective_chain_of_the_trusted_root_is_refused(client, chain):
    assert get_error(await submit_transaction(client, chain)) == INVALID_PURCHASE


@pytest.mark.parametrize("proof", ["fake:premium:monthly:active:1", "eyJhbGciOiJub25lIn0.e30."])
async def test_unsigned_proof_is_refused(client, proof):
    assert get_error(await submit_proof(client, proof)) == INVALID_PURCHASE


async def test_renewal_info_proves_a_grace_period(client, chain):
    renewal_info = chain.sign_payload(GRACE_RENEWAL_INFO)

    response = await submit_transaction(client, chain, renewal_info, expiresDate=YEAR_2025_MS)

    assert response.json()["status"] == "grace"


async def test_renewal_info_of_another_subscription_is_refused(client, chain):
    renewal_info = chain.sign_payload(GRACE_RENEWAL_INFO | {"originalTransactionId": "2000"})

    assert get_error(await submit_transaction(client, chain, renewal_info)) == INVALID_PURCHASE


async def test_replayed_proof_does_not_undo_a_revocation(client, chain):
    await submit_transaction(client, chain, revocationDate=YEAR_2025_MS, signedDate=YEAR_2025_MS)

    await submit_transaction(client, chain)

    assert await fetch_tier_and_status(client) == ("premium", "expired")


async def test_newer_transaction_changes_the_plan(client, chain):
    await submit_transaction(client, chain)

    await submit_transaction(
        client, chain, productId="canoplan.plus.monthly", purchaseDate=YEAR_2025_MS
    )

    assert await fetch_tier_and_status(client) == ("plus", "active")


async def test_refund_is_found_after_a_day(client, chain, app_store, database):
    await submit_transaction(client, chain)
    app_store.set_last_transaction(sign_transaction(chain, revocationDate=YEAR_2025_MS))

    expire_verification(database)

    assert await fetch_tier_and_status(client) == ("premium", "expired")


async def test_refunded_purchase_does_not_restore_into_a_new_account(
    client, chain, app_store, inbox
):
    await submit_transaction(client, chain)
    app_store.set_last_transaction(sign_transaction(chain, revocationDate=YEAR_2025_MS))
    await client.delete("/account")
    await sign_in(client, inbox)

    assert (await submit_transaction(client, chain)).json()["status"] == "expired"


async def test_renewal_is_found_without_a_new_proof(client, chain, app_store, database):
    await submit_transaction(client, chain)
    app_store.set_last_transaction(sign_transaction(chain, purchaseDate=YEAR_2025_MS))

    expire_period(database)

    response = await client.get("/billing/entitlement")
    assert response.json()["expiresAt"] == "2100-01-01T00:00:00Z"


@pytest.mark.parametrize(
    ("renewal_info", "expected_status"), [(COMMON_FIELDS, "expired"), (GRACE_RENEWAL_INFO, "grace")]
)
async def test_period_without_a_renewal_ends_in_expiry_or_grace(
    client, chain, app_store, database, renewal_info, expected_status
):
    await submit_transaction(client, chain)
    app_store.set_last_transaction(
        sign_transaction(chain, expiresDate=YEAR_2025_MS), chain.sign_payload(renewal_info)
    )

    expire_period(database)

    assert await fetch_tier_and_status(client) == ("premium", expected_status)


async def test_outage_at_renewal_keeps_access(client, chain, database):
    await submit_transaction(client, chain)

    expire_period(database)

    assert await fetch_tier_and_status(client) == ("premium", "active")


@pytest.mark.parametrize("allow_sandbox", [True])
async def test_sandbox_purchase_is_reverified_in_the_sandbox(client, chain, app_store):
    proof = sign_transaction(chain, environment="Sandbox")
    app_store.set_last_transaction(proof, environment="sandbox")

    assert (await submit_proof(client, proof)).json()["status"] == "active"


async def test_reverification_is_not_repeated_within_a_day(client, chain, app_store):
    app_store.set_last_transaction(sign_transaction(chain))

    await submit_transaction(client, chain)
    await submit_transaction(client, chain)

    assert len(app_store.token_claims) == 1


async def test_api_token_names_the_issuer_and_the_app(client, chain, app_store):
    await submit_transaction(client, chain)

    [claims] = app_store.token_claims
    assert (claims["iss"], claims["bid"]) == ("issuer", "com.example.canoplan")
