"""Verifies a transaction that a device supplied as a JWS."""

import base64
from datetime import UTC, datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey

from degchi.entitlements.errors import InvalidPurchaseError

# Apple's root also issues developers' certificates; only the App Store's carry these extensions.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.DuplicateExtension,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    TypeError,
    ValueError,
)


def verify_signed_transaction(token: str, root_certificate: x509.Certificate) -> str:
    """Return the `originalTransactionId` of `token` if its x5c chain leads to the root."""
    try:
        return str(_decode_with_chain(token, root_certificate)["originalTransactionId"])
    except VERIFICATION_ERRORS:
        raise InvalidPurchaseError("The transaction is not signed by the App Store.") from None


def _decode_with_chain(token: str, root_certificate: x509.Certificate) -> dict[str, Any]:
    leaf, intermediate = (
        x509.load_der_x509_certificate(base64.b64decode(encoded_certificate))
        for encoded_certificate in jwt.get_unverified_header(token)["x5c"][:2]
    )
    intermediate.verify_directly_issued_by(root_certificate)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.verify_directly_issued_by(intermediate)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)

    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise ValueError("The leaf certificate has no elliptic-curve key.")
    payload = jwt.decode(token, jwt.Key.load(public_key, "ES256"))

    # A device can hold a transaction for longer than its signing certificate is valid.
    signed_at = datetime.fromtimestamp(payload["signedDate"] / 1000, UTC)
    for certificate in (leaf, intermediate):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError("A certificate was not valid at signedDate.")
    return payload
