"""A certificate chain shaped like the App Store's."""

import base64
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding

from degchi.entitlements.stores.apple_signatures import INTERMEDIATE_OID, RECEIPT_SIGNER_OID

ASN1_NULL = b"\x05\x00"


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    # The signer's own certificate first, the root last.
    chain: list[x509.Certificate]

    def sign_payload(self, payload: dict[str, Any]) -> str:
        x5c = [base64.b64encode(item.public_bytes(Encoding.DER)).decode() for item in self.chain]
        return jwt.encode(payload, jwt.Key.load(self.key, "ES256"), headers={"x5c": x5c})


def create_signer(
    seed: int, issuer: Signer | None = None, oid: x509.ObjectIdentifier | None = None
) -> Signer:
    """Derive the key from `seed`, so that every process trusts the same chain."""
    key = ec.derive_private_key(seed, ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN=Fake App Store {seed}")
    builder = x509.CertificateBuilder(
        issuer_name=issuer.chain[0].subject if issuer else name,
        subject_name=name,
        public_key=key.public_key(),
        serial_number=seed,
        not_valid_before=datetime(2000, 1, 1, tzinfo=UTC),
        not_valid_after=datetime(2200, 1, 1, tzinfo=UTC),
    )
    if oid:
        builder = builder.add_extension(x509.UnrecognizedExtension(oid, ASN1_NULL), critical=False)
    certificate = builder.sign(issuer.key if issuer else key, SHA256())
    return Signer(key, [certificate, *(issuer.chain if issuer else [])])


ROOT = create_signer(1)
INTERMEDIATE = create_signer(2, ROOT, INTERMEDIATE_OID)
RECEIPT_SIGNER = create_signer(3, INTERMEDIATE, RECEIPT_SIGNER_OID)
