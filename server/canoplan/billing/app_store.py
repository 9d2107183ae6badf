"""Verifies StoreKit 2 transactions, which come from the app or from the App Store Server API."""

from dataclasses import replace
from datetime import UTC, datetime
from typing import TypeVar

import httpx
from cryptography import x509
from pydantic import AwareDatetime, ConfigDict, ValidationError

from canoplan.billing.app_store_api import AppStoreApiClient, AppStoreSettings
from canoplan.billing.app_store_jws import decode_signed_data
from canoplan.billing.errors import InvalidPurchaseError
from canoplan.billing.schemas import EntitlementStatus, PurchaseRequest
from canoplan.billing.verifier import VerifiedPurchase, get_plan
from canoplan.schemas import ApiSchema

INTRODUCTORY_OFFER_TYPE = 1


class SignedPayload(ApiSchema):
    model_config = ConfigDict(val_temporal_unit="milliseconds")

    original_transaction_id: str
    environment: str
    signed_date: AwareDatetime


class Transaction(SignedPayload):
    bundle_id: str
    product_id: str
    purchase_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None
    offer_type: int | None = None


class RenewalInfo(SignedPayload):
    grace_period_expires_date: AwareDatetime | None = None


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def determine_status(
    transaction: Transaction, grace_expires_at: datetime | None
) -> tuple[EntitlementStatus, datetime]:
    """Return the status and the time at which access ends."""
    now = datetime.now(UTC)
    if transaction.revocation_date:
        return EntitlementStatus.EXPIRED, transaction.revocation_date
    if transaction.expires_date > now:
        if transaction.offer_type == INTRODUCTORY_OFFER_TYPE:
            return EntitlementStatus.TRIAL, transaction.expires_date
        return EntitlementStatus.ACTIVE, transaction.expires_date
    if grace_expires_at and grace_expires_at > now:
        return EntitlementStatus.GRACE, grace_expires_at
    return EntitlementStatus.EXPIRED, transaction.expires_date


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings, http_client: httpx.AsyncClient) -> None:
        self._api_client = AppStoreApiClient(settings, http_client)
        self._bundle_id = settings.bundle_id
        self._root = x509.load_der_x509_certificate(settings.root_certificate_path.read_bytes())
        self._environments = {"Production", "Sandbox"} if settings.allow_sandbox else {"Production"}

    async def verify_purchase(self, request: PurchaseRequest) -> VerifiedPurchase:
        return self._decode_purchase(request.proof, request.signed_renewal_info)

    async def fetch_purchase(self, purchase_id: str) -> VerifiedPurchase:
        reply = await self._api_client.fetch_last_transaction(purchase_id)
        purchase = self._decode_purchase(reply.signed_transaction_info, reply.signed_renewal_info)
        return replace(purchase, attested_at=datetime.now(UTC))

    def _decode_purchase(
        self, signed_transaction: str, signed_renewal_info: str | None
    ) -> VerifiedPurchase:
        transaction = self._decode_payload(signed_transaction, Transaction)
        if transaction.bundle_id != self._bundle_id:
            raise InvalidPurchaseError(f"bundleId {transaction.bundle_id!r} is another app's")
        tier, period = get_plan(transaction.product_id)
        grace_expires_at = self._read_grace_expiry(signed_renewal_info, transaction)
        status, expires_at = determine_status(transaction, grace_expires_at)
        return VerifiedPurchase(
            purchase_id=transaction.original_transaction_id,
            tier=tier,
            period=period,
            status=status,
            expires_at=expires_at,
            purchased_at=transaction.purchase_date,
            attested_at=transaction.signed_date,
        )

    def _read_grace_expiry(
        self, signed_renewal_info: str | None, transaction: Transaction
    ) -> datetime | None:
        if signed_renewal_info is None:
            return None
        renewal_info = self._decode_payload(signed_renewal_info, RenewalInfo)
        if renewal_info.original_transaction_id != transaction.original_transaction_id:
            raise InvalidPurchaseError("signedRenewalInfo belongs to another subscription")
        return renewal_info.grace_period_expires_date

    def _decode_payload(self, signed_data: str, payload_type: type[PayloadT]) -> PayloadT:
        try:
            payload = payload_type.model_validate(decode_signed_data(signed_data, self._root))
        except ValidationError as error:
            raise InvalidPurchaseError("the signed data describes no subscription") from error
        if payload.environment not in self._environments:
            raise InvalidPurchaseError(f"environment {payload.environment!r} is not accepted")
        return payload
