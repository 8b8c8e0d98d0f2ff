from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from degchi.accounts.models import User
from degchi.auth.sessions import build_device_session
from degchi.entitlements.models import Entitlement, EntitlementStatus, Store


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    email: str
    access_token: str
    refresh_token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.access_token}"}


def create_signed_in_user(database, settings, *, has_plus=False):
    user = User(email=f"cook-{uuid4().hex}@example.com")
    database.add(user)
    database.flush()
    device_session, tokens = build_device_session(settings, user.id)
    database.add(device_session)
    if has_plus:
        database.add(
            Entitlement(
                store=Store.GOOGLE,
                purchase_id=uuid4().hex,
                user_id=user.id,
                status=EntitlementStatus.ACTIVE,
                valid_until=datetime.now(UTC) + timedelta(days=30),
            )
        )
    signed_in_user = SignedInUser(user.id, user.email, tokens.access_token, tokens.refresh_token)
    database.commit()
    return signed_in_user
