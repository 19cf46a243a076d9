"""Pages for requesting a password link and setting a password through it."""

from typing import Annotated

from fastapi import Depends, Request, Response

from gateway.accounts import service
from gateway.accounts.credentials import parse_email
from gateway.accounts.errors import AccountError
from gateway.accounts.models import PasswordLink
from gateway.web.page_route import FormText, PageConnection, create_page_router
from gateway.web.rendering import redirect_to, render_form_error, render_page

router = create_page_router()


async def get_link(connection: PageConnection, token: str = "") -> PasswordLink:
    return await service.get_password_link(connection, token=token)


CurrentLink = Annotated[PasswordLink, Depends(get_link)]


@router.get("/password-link")
async def show_link_form(request: Request) -> Response:
    return render_page(request, "password_link.html", email="")


@router.post("/password-link")
async def request_link(
    request: Request, connection: PageConnection, email: FormText = ""
) -> Response:
    try:
        email = parse_email(email)
        await service.request_password_link(connection, email=email)
    except AccountError as error:
        return render_form_error(request, "password_link.html", error, email=email)
    return render_page(request, "password_link_sent.html", email=email)


@router.get("/set-password")
async def show_password_form(request: Request, link: CurrentLink) -> Response:
    """Leave the link unused, because mail scanners open links before their owner does."""
    return render_page(request, "set_password.html", email=link.email)


@router.post("/set-password")
async def submit_new_password(
    request: Request,
    link: CurrentLink,
    connection: PageConnection,
    password: FormText = "",
    confirmation: FormText = "",
) -> Response:
    try:
        await service.reset_password(
            connection, link=link, password=password, confirmation=confirmation
        )
    except AccountError as error:
        return render_form_error(request, "set_password.html", error, email=link.email)
    return redirect_to("/sign-in?notice=password_set")
