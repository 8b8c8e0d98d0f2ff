"""Words the errors of the deletion form for its users."""

import math

from degchi.errors import ErrorCode, ServiceError
from degchi.rate_limits import RateLimitedError

INVALID_EMAIL_TEXT = "Enter an email address like asha@example.com."
INVALID_CODE_TEXT = "Enter the 6 digits from the email."
OUTAGE_TEXT = "Degchi is having trouble right now. Please try again in a few minutes."

TEXT_BY_CODE = {
    ErrorCode.WRONG_CODE: "That code is not right. Check the newest email and try again.",
    ErrorCode.CODE_EXPIRED: "That code has expired or was already used. Send a new code.",
    ErrorCode.CODE_ATTEMPTS_EXHAUSTED: "Too many wrong tries. Send a new code.",
    ErrorCode.EMAIL_UNDELIVERABLE: "That address does not accept our email. Check its spelling.",
    ErrorCode.MAIL_UNAVAILABLE: "We could not send the email. Please try again in a few minutes.",
}


def get_error_text(error: ServiceError) -> str:
    if isinstance(error, RateLimitedError):
        return f"Too many tries. Try again in {_format_duration(error.retry_after_seconds)}."
    return TEXT_BY_CODE.get(error.code, OUTAGE_TEXT)


def _format_duration(seconds: int) -> str:
    minutes = math.ceil(seconds / 60)
    if minutes > 60:
        return f"{math.ceil(minutes / 60)} hours"
    return "1 minute" if minutes == 1 else f"{minutes} minutes"
