import hmac

from degchi.config import Settings


def compute_digest(settings: Settings, context: str, value: str) -> str:
    """Return the HMAC of `value` under SECRET_KEY. `context` separates unrelated uses."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{context}:{value}".encode(), "sha256").hex()
