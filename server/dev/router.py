"""Development-only endpoints: caught mail, fake purchases and test logins."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

from fastapi import APIRouter, status
from fastapi.responses import HTMLResponse
from pydantic import Field
from sqlalchemy import update

from degchi.auth.schemas import Email, SignInResponse
from degchi.auth.service import sign_in
from degchi.dependencies import AppSettings, DatabaseSession
from degchi.entitlements.models import Entitlement, Store
from degchi.entitlements.schemas import VerifyPurchaseRequest
from degchi.entitlements.verification import verify_receipt
from degchi.errors import NotFoundError
from degchi.schemas import CamelModel
from dev.fake_stores.purchases import PurchaseState
from dev.fake_stores.stores import FakeStores
from dev.mail_catcher import CaughtMail, MailCatcher


class CreatePurchaseRequest(CamelModel):
    account_id: UUID
    store: Store = Store.GOOGLE
    state: PurchaseState = PurchaseState.ACTIVE


class UpdatePurchaseRequest(CamelModel):
    token: str
    state: PurchaseState


class CreateSessionRequest(CamelModel):
    email: Email = Field(default_factory=lambda: f"cook-{uuid4().hex}@example.com")
    has_plus: bool = True


class DevSessionResponse(SignInResponse):
    receipt: VerifyPurchaseRequest | None


def create_dev_router(stores: FakeStores, mail_catcher: MailCatcher) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    def list_mail(to: Email | None = None) -> list[CaughtMail]:
        return mail_catcher.list_mail(to)

    @router.get("/mail/latest")
    def show_latest_mail(to: Email | None = None) -> HTMLResponse:
        mails = mail_catcher.list_mail(to)
        return HTMLResponse(mails[0].html if mails else "No mail has been caught yet.")

    @router.post("/purchases", status_code=status.HTTP_201_CREATED)
    def create_purchase(body: CreatePurchaseRequest) -> VerifyPurchaseRequest:
        purchase = stores.purchases.create_purchase(body.store, body.account_id, body.state)
        return VerifyPurchaseRequest(store=body.store, token=stores.create_receipt_token(purchase))

    @router.put("/purchases", status_code=status.HTTP_204_NO_CONTENT)
    async def update_purchase(body: UpdatePurchaseRequest, session: DatabaseSession) -> None:
        purchase = stores.find_purchase_by_token(body.token)
        if purchase is None:
            raise NotFoundError("No fake purchase has this token.")
        stores.purchases.set_state(purchase, body.state)
        # Makes the recheck due, so the next GET /entitlement shows the new state.
        await session.execute(
            update(Entitlement)
            .filter_by(store=purchase.store, purchase_id=purchase.id)
            .values(next_check_at=datetime.now(UTC))
        )
        await session.commit()

    @router.post("/sessions", status_code=status.HTTP_201_CREATED)
    async def create_session(
        body: CreateSessionRequest, session: DatabaseSession, settings: AppSettings
    ) -> DevSessionResponse:
        sign_in_response = await sign_in(session, settings, body.email)
        receipt = None
        if body.has_plus:
            user_id = sign_in_response.user.id
            receipt = create_purchase(CreatePurchaseRequest(account_id=user_id))
            await verify_receipt(session, settings, stores.clients, user_id, receipt)
        return DevSessionResponse(**dict(sign_in_response), receipt=receipt)

    return router
