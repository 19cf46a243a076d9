"""Pages for the errors that no form can explain in place."""

from http import HTTPStatus

from fastapi import Request, Response
from starlette.datastructures import URL

from gateway.error_handlers import build_error_response
from gateway.errors import NotFoundError
from gateway.web.rendering import render_page


def render_error_page(request: Request, *, status_code: int, code: str) -> Response:
    # The language link repeats a GET. A POST cannot be repeated, so it leads to the start.
    context = {} if request.method == "GET" else {"page_url": URL("/sign-in")}
    return render_page(request, "error.html", status_code=status_code, code=code, **context)


async def handle_not_found(request: Request, _: Exception) -> Response:
    """Answer an unknown path with a page for a browser, and with JSON for any other client."""
    status = HTTPStatus.NOT_FOUND
    if "text/html" in request.headers.get("accept", ""):
        return render_error_page(request, status_code=status, code=NotFoundError.code)
    return build_error_response(status, NotFoundError.code, status.phrase)
