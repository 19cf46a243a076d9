"""Pages for signing in and out."""

from typing import Annotated

from fastapi import Depends, Request, Response
from starlette.datastructures import URL

from gateway.accounts import sessions, sign_in
from gateway.accounts.credentials import parse_email
from gateway.accounts.errors import AccountError
from gateway.accounts.models import SignInChallenge
from gateway.settings import CurrentSettings
from gateway.web.cookies import delete_cookie, get_cookie, set_cookie
from gateway.web.page_route import FormText, PageConnection, PassiveSession, create_page_router
from gateway.web.rendering import redirect_to, render_form_error, render_page

router = create_page_router()


async def get_challenge(request: Request, connection: PageConnection) -> SignInChallenge:
    return await sign_in.get_challenge(connection, token=get_cookie(request, "challenge"))


CurrentChallenge = Annotated[SignInChallenge, Depends(get_challenge)]


@router.get("/")
async def redirect_to_start() -> Response:
    return redirect_to("/sign-in")


@router.get("/sign-in")
async def show_sign_in(request: Request, connection: PageConnection, notice: str = "") -> Response:
    # An idle tab arrives with a notice, and a redirect would extend another tab's session.
    if not notice and await sessions.find_session(connection, token=get_cookie(request, "session")):
        return redirect_to("/phones")
    return render_page(request, "sign_in.html", email="", notice=notice)


@router.post("/sign-in")
async def submit_password(
    request: Request, connection: PageConnection, email: FormText = "", password: FormText = ""
) -> Response:
    try:
        token = await sign_in.start_sign_in(connection, email=parse_email(email), password=password)
    except AccountError as error:
        return render_form_error(request, "sign_in.html", error, email=email)
    response = redirect_to("/sign-in/code")
    set_cookie(request, response, "challenge", token)
    return response


@router.get("/sign-in/code")
async def show_code_form(
    request: Request, challenge: CurrentChallenge, notice: str = ""
) -> Response:
    return render_page(request, "sign_in_code.html", email=challenge.email, notice=notice)


@router.post("/sign-in/code")
async def submit_code(
    request: Request,
    challenge: CurrentChallenge,
    connection: PageConnection,
    settings: CurrentSettings,
    code: FormText = "",
) -> Response:
    try:
        token = await sign_in.complete_sign_in(
            connection, challenge=challenge, code=code, settings=settings
        )
    except AccountError as error:
        return render_form_error(request, "sign_in_code.html", error, email=challenge.email)
    response = redirect_to("/phones")
    set_cookie(request, response, "session", token)
    delete_cookie(request, response, "challenge")
    return response


@router.post("/sign-in/new-code")
async def resend_code(
    request: Request, challenge: CurrentChallenge, connection: PageConnection
) -> Response:
    try:
        await sign_in.request_code(connection, challenge_id=challenge.id, email=challenge.email)
    except AccountError as error:
        page_url = URL("/sign-in/code")
        return render_form_error(
            request, "sign_in_code.html", error, email=challenge.email, page_url=page_url
        )
    return redirect_to("/sign-in/code?notice=code_sent")


@router.post("/sign-out")
async def sign_out(
    request: Request, session: PassiveSession, connection: PageConnection
) -> Response:
    await sessions.end_session(connection, session=session)
    response = redirect_to("/sign-in?notice=signed_out")
    delete_cookie(request, response, "session")
    return response
