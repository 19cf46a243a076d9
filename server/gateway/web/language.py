"""Chooses a page's language: the `language` parameter, its cookie, then the browser's list."""

from fastapi import Request, Response

from gateway.accounts.templating import LANGUAGES
from gateway.citizens.enrolment import DEFAULT_LANGUAGE
from gateway.web.cookies import get_cookie, set_cookie


def get_language(request: Request) -> str:
    # Browsers list languages in order of preference, so the weights add nothing.
    browser_tags = request.headers.get("accept-language", "").lower().split(",")
    candidates = [
        request.query_params.get("language", ""),
        get_cookie(request, "language"),
        *(tag.strip().partition(";")[0].partition("-")[0] for tag in browser_tags),
    ]
    return next((language for language in candidates if language in LANGUAGES), DEFAULT_LANGUAGE)


def remember_language(request: Request, response: Response) -> None:
    language = request.query_params.get("language", "")
    if language in LANGUAGES:
        set_cookie(request, response, "language", language)
