import jwt
import pytest

from degchi.entitlements.errors import InvalidPurchaseError
from degchi.entitlements.stores.apple_signatures import (
    INTERMEDIATE_OID,
    RECEIPT_SIGNER_OID,
    verify_signed_transaction,
)
from dev.fake_stores.apple_certificates import (
    INTERMEDIATE,
    RECEIPT_SIGNER,
    ROOT,
    Signer,
    create_signer,
)

TRANSACTION = {"originalTransactionId": "2000000001", "signedDate": 1799575200000}
FOREIGN_INTERMEDIATE = create_signer(12, create_signer(11), INTERMEDIATE_OID)
FOREIGN_LEAF = create_signer(13, FOREIGN_INTERMEDIATE, RECEIPT_SIGNER_OID)

UNTRUSTED_SIGNERS = {
    "another root": FOREIGN_LEAF,
    "leaf not issued by the intermediate": Signer(
        FOREIGN_LEAF.key, [FOREIGN_LEAF.chain[0], *INTERMEDIATE.chain]
    ),
    "key that is not the leaf's": Signer(FOREIGN_LEAF.key, RECEIPT_SIGNER.chain),
    "leaf without its extension": create_signer(14, INTERMEDIATE),
    "intermediate without its extension": create_signer(
        16, create_signer(15, ROOT), RECEIPT_SIGNER_OID
    ),
    "incomplete chain": Signer(RECEIPT_SIGNER.key, RECEIPT_SIGNER.chain[:1]),
}


def test_a_transaction_with_a_trusted_chain_gives_its_original_id():
    token = RECEIPT_SIGNER.sign_payload(TRANSACTION)

    assert verify_signed_transaction(token, ROOT.chain[0]) == "2000000001"


@pytest.mark.parametrize("description", UNTRUSTED_SIGNERS)
def test_an_untrusted_signer_is_refused(description):
    token = UNTRUSTED_SIGNERS[description].sign_payload(TRANSACTION)

    with pytest.raises(InvalidPurchaseError):
        verify_signed_transaction(token, ROOT.chain[0])


def test_a_signature_from_outside_the_certificates_validity_is_refused():
    token = RECEIPT_SIGNER.sign_payload(TRANSACTION | {"signedDate": 0})

    with pytest.raises(InvalidPurchaseError):
        verify_signed_transaction(token, ROOT.chain[0])


@pytest.mark.parametrize("x5c", [None, 7, "text", [1, 2], ["AAAA", "AAAA"]])
def test_a_malformed_chain_is_refused(x5c):
    token = jwt.encode(TRANSACTION, jwt.Key.load(RECEIPT_SIGNER.key, "ES256"), headers={"x5c": x5c})

    with pytest.raises(InvalidPurchaseError):
        verify_signed_transaction(token, ROOT.chain[0])
