"""What every page shares: the CSRF check, the transaction, the session and error pages."""

import asyncio
import secrets
from collections.abc import Callable, Coroutine
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Form, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from sqlalchemy.ext.asyncio import AsyncConnection
from starlette.exceptions import HTTPException

from gateway.accounts import sessions
from gateway.accounts.sessions import Session
from gateway.database import connect
from gateway.errors import GatewayError
from gateway.schemas import Text
from gateway.web.cookies import delete_cookie, get_cookie
from gateway.web.error_pages import render_error_page
from gateway.web.errors import InvalidFormError, SignInRequiredError
from gateway.web.language import remember_language
from gateway.web.rendering import redirect_to

MAX_FORM_FIELDS = 10
MAX_FIELD_BYTES = 16 * 1024
# These forms hold a connection while Argon2 runs, so a flood of them could starve the phones.
PASSWORD_FORM_PATHS = {"/sign-in", "/set-password"}
MAX_CONCURRENT_PASSWORD_FORMS = 2

RouteHandler = Callable[[Request], Coroutine[Any, Any, Response]]


async def verify_csrf_token(request: Request) -> None:
    form = await request.form(
        max_files=0, max_fields=MAX_FORM_FIELDS, max_part_size=MAX_FIELD_BYTES
    )
    expected_token = get_cookie(request, "csrf").encode()
    submitted_token = str(form.get("csrf_token")).encode(errors="replace")
    if not (expected_token and secrets.compare_digest(submitted_token, expected_token)):
        raise InvalidFormError


def redirect_to_sign_in(request: Request) -> Response:
    has_ended_session = bool(get_cookie(request, "session"))
    response = redirect_to("/sign-in?notice=session_ended" if has_ended_session else "/sign-in")
    delete_cookie(request, response, "session")
    return response


def get_connection_quota(request: Request) -> asyncio.Semaphore | None:
    is_password_form = (
        request.method == "POST" and request.scope["route"].path in PASSWORD_FORM_PATHS
    )
    return request.app.state.password_form_quota if is_password_form else None


async def run_page_handler(request: Request, handle_request: RouteHandler) -> Response:
    try:
        if request.method == "POST":
            await verify_csrf_token(request)
        async with connect(
            request.app.state.engine, quota=get_connection_quota(request)
        ) as connection:
            request.state.connection = connection
            return await handle_request(request)
    except SignInRequiredError:
        return redirect_to_sign_in(request)
    except GatewayError as error:
        return render_error_page(request, status_code=error.status_code, code=error.code)
    except RequestValidationError:
        return render_error_page(request, status_code=422, code="invalid_request")
    except HTTPException as error:
        # Starlette raises a 400 for a form that is malformed or past its limits.
        status_code = 422 if error.status_code == 400 else error.status_code
        return render_error_page(request, status_code=status_code, code="invalid_request")


class PageRoute(APIRoute):
    """Opens the transaction itself, because a dependency's failed commit would answer in JSON."""

    def get_route_handler(self) -> RouteHandler:
        handle_request = super().get_route_handler()

        async def handle_page_request(request: Request) -> Response:
            response = await run_page_handler(request, handle_request)
            remember_language(request, response)
            return response

        return handle_page_request


def create_page_router() -> APIRouter:
    return APIRouter(route_class=PageRoute)


async def get_page_connection(request: Request) -> AsyncConnection:
    connection: AsyncConnection = request.state.connection
    return connection


PageConnection = Annotated[AsyncConnection, Depends(get_page_connection)]
FormText = Annotated[Text, Form()]


async def get_session(request: Request, connection: PageConnection) -> Session:
    session = await sessions.find_session(connection, token=get_cookie(request, "session"))
    if session is None:
        raise SignInRequiredError
    return session


# For a request that a script sends, which must not postpone the idle timeout.
PassiveSession = Annotated[Session, Depends(get_session)]


async def get_extended_session(session: PassiveSession, connection: PageConnection) -> Session:
    await sessions.extend_session(connection, session=session)
    return session


CurrentSession = Annotated[Session, Depends(get_extended_session)]
