from typing import Annotated

from fastapi import Depends, Request
from fastapi.responses import HTMLResponse

from degchi.dependencies import AppSettings
from degchi.templating import template_environment

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; form-action 'self'; frame-ancestors 'none'",
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
}


class PageRenderer:
    def __init__(self, request: Request, settings: AppSettings) -> None:
        self._shared_values = {
            "current_path": request.url.path,
            "operator_name": settings.operator_name,
            "support_email": settings.support_email,
        }

    def render_page(self, template: str, status_code: int = 200, **values: object) -> HTMLResponse:
        page = template_environment.get_template(f"pages/{template}.html")
        return HTMLResponse(page.render(self._shared_values | values), status_code, PAGE_HEADERS)


Renderer = Annotated[PageRenderer, Depends()]
