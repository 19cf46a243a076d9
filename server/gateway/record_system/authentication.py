"""Checks the record system's API key before the request body is read."""

from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPBearer

from gateway.api_keys import require_api_key
from gateway.settings import get_settings

api_key_bearer = HTTPBearer(scheme_name="recordSystemApiKey", auto_error=False)


class RecordSystemRoute(APIRoute):
    """A route class, because FastAPI reads the whole body before it runs a dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def handle_authenticated_request(request: Request) -> Response:
            settings = await get_settings(request)
            require_api_key(
                await api_key_bearer(request),
                settings.record_system_api_key,
                settings.previous_record_system_api_key,
            )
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
