import pytest

from canoplan.billing.app_store import AppStoreSettings, AppStoreVerifier
from canoplan.billing.schemas import Store
from tests.support.app_store import CertificateChain, generate_key
from tests.support.billing import fetch_tier_and_status, submit_proof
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
def purchase_verifiers(chain, allow_sandbox, tmp_path):
    settings = AppStoreSettings(
        bundle_id="com.example.canoplan",
        root_certificate_path=chain.write_root(tmp_path),
        allow_sandbox=allow_sandbox,
    )
    return {Store.APP_STORE: AppStoreVerifier(settings)}


async def submit_transaction(client, chain, signed_renewal_info=None, **overrides):
    proof = chain.sign_payload(TRANSACTION | overrides)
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
