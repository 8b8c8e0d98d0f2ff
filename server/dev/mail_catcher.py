"""An SMTP server that keeps mail in a Maildir, where every API worker can read it."""

import email.policy
import re
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from email.message import EmailMessage
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Mailbox

from degchi.schemas import CamelModel

START_TIMEOUT_SECONDS = 60


class CaughtMail(CamelModel):
    to: str
    subject: str
    code: str | None
    text: str
    html: str
    received_at: datetime


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        port: int = server.getsockname()[1]
        return port


@contextmanager
def run_smtp_server(handler: object, port: int) -> Iterator[None]:
    controller = Controller(
        handler, "127.0.0.1", port, server_hostname="localhost", ready_timeout=START_TIMEOUT_SECONDS
    )
    controller.start()
    try:
        yield
    finally:
        controller.stop()


class MailCatcher(Mailbox):
    """The aiosmtpd handler. `mail_dir` must not exist yet, or must be a Maildir."""

    def list_mail(self, recipient: str | None = None) -> list[CaughtMail]:
        """Return the caught mail, newest first."""
        mails = map(_read_mail, Path(self.mail_dir, "new").iterdir())
        matching_mails = (mail for mail in mails if recipient in (None, mail.to))
        return sorted(matching_mails, key=lambda mail: mail.received_at, reverse=True)


def _read_mail(path: Path) -> CaughtMail:
    message = email.message_from_bytes(path.read_bytes(), policy=email.policy.default)
    code_match = re.search(r"\b[0-9]{6}\b", message["Subject"])
    return CaughtMail(
        to=str(message["X-RcptTo"]),
        subject=str(message["Subject"]),
        code=code_match.group() if code_match else None,
        text=_get_body(message, "plain"),
        html=_get_body(message, "html"),
        received_at=datetime.fromtimestamp(path.stat().st_mtime, UTC),
    )


def _get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body([subtype])
    return str(part.get_content()) if part else ""
