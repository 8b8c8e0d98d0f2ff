from fastapi import APIRouter, status

from degchi.auth.codes import CODE_LIFETIME, CodeContext, consume_code, issue_code
from degchi.auth.errors import AUTH_ERRORS, CODE_ERRORS, InvalidTokenError
from degchi.auth.models import CodePurpose
from degchi.auth.schemas import (
    CodeRequest,
    CodeResponse,
    RefreshTokenRequest,
    SignInResponse,
    TokensResponse,
    VerifyCodeRequest,
)
from degchi.auth.service import sign_in
from degchi.auth.sessions import revoke_session, rotate_tokens
from degchi.client_address import ClientAddress
from degchi.dependencies import AppSettings, DatabaseSession
from degchi.errors import describe_errors
from degchi.mail import EmailUndeliverableError, MailUnavailableError
from degchi.rate_limits import RateLimitedError

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/code",
    responses=describe_errors(EmailUndeliverableError, MailUnavailableError, RateLimitedError),
)
async def request_code(
    body: CodeRequest, session: DatabaseSession, settings: AppSettings, address: ClientAddress
) -> CodeResponse:
    """Mails a six-digit sign-in code. The reply is the same whether or not an account exists."""
    await issue_code(session, settings, CodeContext(body.email, CodePurpose.SIGN_IN, address))
    return CodeResponse(expires_in_seconds=int(CODE_LIFETIME.total_seconds()))


@router.post("/verify", responses=describe_errors(*CODE_ERRORS, RateLimitedError))
async def verify_code(
    body: VerifyCodeRequest, session: DatabaseSession, settings: AppSettings, address: ClientAddress
) -> SignInResponse:
    """Exchanges a code for a new session. The first sign-in creates the account."""
    context = CodeContext(body.email, CodePurpose.SIGN_IN, address)
    await consume_code(session, settings, context, body.code)
    return await sign_in(session, settings, body.email)


@router.post("/refresh", responses=describe_errors(*AUTH_ERRORS))
async def refresh_tokens(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> TokensResponse:
    """Rotates the refresh token. The old one works until its successor is used."""
    return TokensResponse.model_validate(await rotate_tokens(session, settings, body.refresh_token))


@router.post(
    "/sign-out",
    status_code=status.HTTP_204_NO_CONTENT,
    responses=describe_errors(InvalidTokenError),
)
async def sign_out(
    body: RefreshTokenRequest, session: DatabaseSession, settings: AppSettings
) -> None:
    """Revokes this device's access and refresh tokens. Safe to repeat."""
    await revoke_session(session, settings, body.refresh_token)
