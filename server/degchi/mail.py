"""Builds and sends mail with a text and an HTML part."""

import logging
from collections.abc import Mapping
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from degchi.config import Settings
from degchi.errors import ErrorCode, ServiceError
from degchi.templating import template_environment

logger = logging.getLogger(__name__)

# Below the app's 10-second request timeout.
SMTP_TIMEOUT_SECONDS = 8
# RFC 5321 replies that blame the mailbox. Other refusals are transient or concern our sender.
UNDELIVERABLE_REPLY_CODES = {501, 550, 551, 553}


class EmailUndeliverableError(ServiceError):
    status_code = 400
    code = ErrorCode.EMAIL_UNDELIVERABLE
    message = "The SMTP server refused the recipient."


class MailUnavailableError(ServiceError):
    status_code = 503
    code = ErrorCode.MAIL_UNAVAILABLE
    message = "The SMTP server is unreachable or did not accept the mail."


def build_mail(
    settings: Settings, *, recipient: str, subject: str, template: str, values: Mapping[str, object]
) -> EmailMessage:
    """Render templates/mail/`template`.txt and .html with `values`."""

    def render_part(extension: str) -> str:
        return template_environment.get_template(f"mail/{template}.{extension}").render(values)

    sender = Address(settings.mail_from.name, addr_spec=settings.mail_from.email)
    username, _, domain = recipient.rpartition("@")
    mail = EmailMessage()
    mail["From"] = sender
    mail["To"] = Address(username=username, domain=domain)
    mail["Subject"] = subject
    mail["Date"] = formatdate(usegmt=True)
    mail["Message-ID"] = make_msgid(domain=sender.domain)
    mail["Auto-Submitted"] = "auto-generated"
    mail.set_content(render_part("txt"))
    mail.add_alternative(render_part("html"), subtype="html")
    return mail


async def send_mail(settings: Settings, mail: EmailMessage, recipient: str) -> None:
    password = settings.smtp_password
    try:
        await aiosmtplib.send(
            mail,
            # Explicit, so the envelope never depends on how the To header is decoded.
            recipients=[recipient],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The exception's text can quote the recipient, so only its type and code are logged.
        reply_code = _get_reply_code(error)
        logger.error("SMTP delivery failed: %s, reply code %s", type(error).__name__, reply_code)
        if _is_recipient_at_fault(error, recipient):
            raise EmailUndeliverableError from None
        raise MailUnavailableError from None


def _get_reply_code(error: Exception) -> int | None:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return error.recipients[0].code
    return error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None


def _is_recipient_at_fault(error: Exception, recipient: str) -> bool:
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        return _get_reply_code(error) in UNDELIVERABLE_REPLY_CODES
    # A non-ASCII address needs the SMTPUTF8 extension.
    return isinstance(error, aiosmtplib.SMTPNotSupported) and not recipient.isascii()
