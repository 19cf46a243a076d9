"""The site's cookies. All end with the browser; the server decides when a token expires."""

from typing import Literal

from fastapi import Request, Response

CookieName = Literal["session", "challenge", "csrf", "language"]


def is_secure(request: Request) -> bool:
    return not request.app.state.settings.allows_http


def get_full_name(request: Request, name: CookieName) -> str:
    # The prefix stops a sibling subdomain from planting the cookie, and requires `Secure`.
    return f"__Host-anamna_{name}" if is_secure(request) else f"anamna_{name}"


def get_cookie(request: Request, name: CookieName) -> str:
    return request.cookies.get(get_full_name(request, name), "")


def set_cookie(request: Request, response: Response, name: CookieName, value: str) -> None:
    response.set_cookie(
        get_full_name(request, name),
        value,
        secure=is_secure(request),
        httponly=True,
        samesite="lax",
    )


def delete_cookie(request: Request, response: Response, name: CookieName) -> None:
    response.delete_cookie(get_full_name(request, name), secure=is_secure(request), httponly=True)
