"""Builds the responses of pages: HTML with its security headers, and redirects."""

import math
from pathlib import Path
from typing import Any

from fastapi import Request, Response
from fastapi.responses import HTMLResponse, RedirectResponse
from starlette.datastructures import URL

from gateway.accounts.errors import AccountError, TooManyAttemptsError
from gateway.accounts.sessions import IDLE_TIMEOUT
from gateway.accounts.templating import Templates
from gateway.tokens import generate_token
from gateway.web.cookies import get_cookie, set_cookie
from gateway.web.language import get_language

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; img-src 'self'; "
        "font-src 'self'; connect-src 'self'; form-action 'self'; base-uri 'none'; "
        "frame-ancestors 'none'"
    ),
    "Cross-Origin-Opener-Policy": "same-origin",
    # The URL of a password link holds its token.
    "Referrer-Policy": "no-referrer",
}

templates = Templates(Path(__file__).parent)
templates.environment.globals["idle_timeout_seconds"] = int(IDLE_TIMEOUT.total_seconds())


def render_page(
    request: Request, template_name: str, *, status_code: int = 200, **context: Any
) -> Response:
    """Render a page. `page_url`, where the language link leads, defaults to the request's."""
    csrf_token = get_cookie(request, "csrf") or generate_token()
    defaults = {
        "csrf_token": csrf_token,
        "page_url": URL(path=request.url.path, query=request.url.query),
        "time_zone": request.app.state.settings.time_zone,
        "session": None,
        "notice": None,
        "error_code": None,
    }
    html = templates.render(template_name, language=get_language(request), **defaults | context)
    response = HTMLResponse(html, status_code, PAGE_HEADERS)
    if csrf_token != get_cookie(request, "csrf"):
        set_cookie(request, response, "csrf", csrf_token)
    return response


def render_form_error(
    request: Request, template_name: str, error: AccountError, **context: Any
) -> Response:
    """Render a form again, with the text for `error`."""
    headers = {}
    if isinstance(error, TooManyAttemptsError):
        headers["Retry-After"] = str(error.retry_after_seconds)
        context["retry_after_minutes"] = math.ceil(error.retry_after_seconds / 60)
    response = render_page(
        request, template_name, status_code=error.status_code, error_code=error.code, **context
    )
    response.headers.update(headers)
    return response


def redirect_to(url: str) -> Response:
    return RedirectResponse(url, status_code=303)
