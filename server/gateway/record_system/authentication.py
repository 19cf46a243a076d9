"""Checks the record system's API key before the request body is read."""

import secrets
from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from gateway.errors import InvalidCredentialError
from gateway.settings import get_settings

api_key_bearer = HTTPBearer(scheme_name="recordSystemApiKey", auto_error=False)


class RecordSystemRoute(APIRoute):
    """A route class, because FastAPI reads the whole body before it runs a dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            bearer = await api_key_bearer(request)
            expected_key = (await get_settings(request)).record_system_api_key.get_secret_value()
            if bearer is None or not secrets.compare_digest(
                bearer.credentials.encode(), expected_key.encode()
            ):
                raise InvalidCredentialError
            return await handle_request(request)

        return handle_authenticated_request


def create_record_system_router() -> APIRouter:
    return APIRouter(
        prefix="/record-system",
        tags=["record system"],
        route_class=RecordSystemRoute,
        # Declares the security scheme in the OpenAPI file.
        dependencies=[Depends(api_key_bearer)],
    )
