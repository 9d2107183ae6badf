"""Verifies the signature and the certificate chain of data that the App Store signed."""

from base64 import b64decode
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from canoplan.billing.errors import InvalidPurchaseError

LEAF_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_MARKER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    TypeError,
    ValueError,
)


def decode_signed_data(signed_data: str, root: x509.Certificate) -> dict[str, Any]:
    """Return the payload if its chain leads to `root`. The root inside `x5c` is never trusted."""
    try:
        leaf, intermediate, _ = (
            x509.load_der_x509_certificate(b64decode(certificate))
            for certificate in jwt.get_unverified_header(signed_data)["x5c"]
        )
        intermediate.verify_directly_issued_by(root)
        leaf.verify_directly_issued_by(intermediate)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_MARKER_OID)
        leaf.extensions.get_extension_for_oid(LEAF_MARKER_OID)
        payload = jwt.decode(signed_data, load_verification_key(leaf))
        signed_at = datetime.fromtimestamp(payload["signedDate"] / 1000, UTC)
    except VERIFICATION_ERRORS as error:
        raise InvalidPurchaseError("the data is not signed by the App Store") from error

    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise InvalidPurchaseError("a certificate was not valid at signedDate")
    return payload


def load_verification_key(leaf: x509.Certificate) -> jwt.Key:
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidPurchaseError("the leaf certificate must hold an elliptic-curve key")
    return jwt.Key.load(public_key, "ES256")
