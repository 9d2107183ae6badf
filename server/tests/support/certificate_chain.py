"""Generates a certificate chain shaped like the App Store's, and signs payloads with it."""

from base64 import b64encode
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding


def generate_key():
    return ec.generate_private_key(ec.SECP256R1())


def issue_certificate(name, key, issuer_name, issuer_key, marker_oid=None, expiry_year=2200):
    builder = x509.CertificateBuilder(
        subject_name=x509.Name.from_rfc4514_string(f"CN={name}"),
        issuer_name=x509.Name.from_rfc4514_string(f"CN={issuer_name}"),
        public_key=key.public_key(),
        serial_number=x509.random_serial_number(),
        not_valid_before=datetime(2020, 1, 1, tzinfo=UTC),
        not_valid_after=datetime(expiry_year, 1, 1, tzinfo=UTC),
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, SHA256()).public_bytes(Encoding.DER)


class CertificateChain:
    def __init__(
        self,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        leaf_expiry_year=2200,
    ):
        root_key, intermediate_key, self.leaf_key = generate_key(), generate_key(), generate_key()
        self.root = issue_certificate("Root", root_key, "Root", root_key)
        self.intermediate = issue_certificate(
            "Intermediate", intermediate_key, "Root", root_key, intermediate_oid
        )
        self.leaf = issue_certificate(
            "Leaf", self.leaf_key, "Intermediate", intermediate_key, leaf_oid, leaf_expiry_year
        )

    def sign_payload(self, payload):
        x5c = [b64encode(der).decode() for der in (self.leaf, self.intermediate, self.root)]
        return jwt.encode(payload, jwt.Key.load(self.leaf_key, "ES256"), headers={"x5c": x5c})

    def write_root(self, directory):
        path = directory / "root.cer"
        path.write_bytes(self.root)
        return path
