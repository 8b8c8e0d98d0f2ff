"""The public web pages: privacy, terms, and account deletion without the app."""

from typing import Annotated

from fastapi import APIRouter, Form, status
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from degchi.accounts.service import delete_user_with_code
from degchi.auth.codes import CodeContext, issue_code
from degchi.auth.models import CodePurpose
from degchi.auth.schemas import CodeRequest, VerifyCodeRequest
from degchi.client_address import ClientAddress
from degchi.dependencies import AppSettings, DatabaseSession
from degchi.error_handlers import DATABASE_ERRORS, convert_database_error
from degchi.errors import ServiceError
from degchi.pages.error_wording import INVALID_CODE_TEXT, INVALID_EMAIL_TEXT, get_error_text
from degchi.pages.rendering import Renderer

router = APIRouter(include_in_schema=False)

# Validated in the handlers, so that a mistake shows the form again instead of a JSON error.
FormText = Annotated[str, Form()]
FORM_ERRORS = (ServiceError, *DATABASE_ERRORS)
INVALID_FORM = status.HTTP_422_UNPROCESSABLE_CONTENT


@router.get("/privacy")
async def show_privacy(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page("privacy")


@router.get("/terms")
async def show_terms(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page("terms")


@router.get("/delete-account")
async def show_deletion_form(renderer: Renderer) -> HTMLResponse:
    return renderer.render_page("deletion_email", email="", error=None)


@router.post("/delete-account")
async def request_deletion_code(
    renderer: Renderer,
    session: DatabaseSession,
    settings: AppSettings,
    address: ClientAddress,
    email: FormText = "",
) -> HTMLResponse:
    try:
        form = CodeRequest(email=email)
    except ValidationError:
        return renderer.render_page(
            "deletion_email", INVALID_FORM, email=email, error=INVALID_EMAIL_TEXT
        )

    context = CodeContext(form.email, CodePurpose.DELETE_ACCOUNT, address)
    try:
        await issue_code(session, settings, context)
    except FORM_ERRORS as error:
        return _render_error(renderer, "deletion_email", email, error)
    return renderer.render_page("deletion_code", email=form.email, error=None)


@router.post("/delete-account/confirm")
async def confirm_deletion(
    renderer: Renderer,
    session: DatabaseSession,
    settings: AppSettings,
    address: ClientAddress,
    email: FormText = "",
    code: FormText = "",
) -> HTMLResponse:
    try:
        form = VerifyCodeRequest(email=email, code=code)
    except ValidationError:
        return renderer.render_page(
            "deletion_code", INVALID_FORM, email=email, error=INVALID_CODE_TEXT
        )

    context = CodeContext(form.email, CodePurpose.DELETE_ACCOUNT, address)
    try:
        was_deleted = await delete_user_with_code(session, settings, context, form.code)
    except FORM_ERRORS as error:
        return _render_error(renderer, "deletion_code", email, error)
    return renderer.render_page("deletion_result", email=form.email, was_deleted=was_deleted)


def _render_error(renderer: Renderer, template: str, email: str, cause: Exception) -> HTMLResponse:
    error = cause if isinstance(cause, ServiceError) else convert_database_error(cause)
    page = renderer.render_page(
        template, error.status_code, email=email, error=get_error_text(error)
    )
    page.headers.update(error.headers or {})
    return page
