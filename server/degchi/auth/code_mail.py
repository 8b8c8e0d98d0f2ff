from dataclasses import dataclass
from datetime import timedelta

from degchi.auth.models import CodePurpose
from degchi.config import Settings
from degchi.mail import build_mail, send_mail


@dataclass(frozen=True)
class CodeMailWording:
    subject: str
    heading: str
    instruction: str
    reassurance: str


WORDING_BY_PURPOSE = {
    CodePurpose.SIGN_IN: CodeMailWording(
        subject="{code} is your Degchi sign-in code",
        heading="Your sign-in code",
        instruction="Enter this code in the Degchi app to sign in.",
        reassurance="You can ignore this email. Nobody can sign in without the code.",
    ),
    CodePurpose.DELETE_ACCOUNT: CodeMailWording(
        subject="{code} is the code to delete your Degchi account",
        heading="Delete your account?",
        instruction="Enter this code on the deletion page to erase your Degchi account and its "
        "backup. This cannot be undone.",
        reassurance="You can ignore this email. Nothing is deleted without the code.",
    ),
}


async def send_code_mail(
    settings: Settings, *, email: str, purpose: CodePurpose, code: str, lifetime: timedelta
) -> None:
    wording = WORDING_BY_PURPOSE[purpose]
    mail = build_mail(
        settings,
        recipient=email,
        subject=wording.subject.format(code=code),
        template="code",
        values={
            "wording": wording,
            "code": code,
            "lifetime_minutes": lifetime // timedelta(minutes=1),
            "support_email": settings.support_email,
        },
    )
    await send_mail(settings, mail, email)
