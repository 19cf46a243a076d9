"""Renders every exception as `{code, message, fieldErrors}`."""

import json
from collections.abc import Mapping, Sequence
from http import HTTPStatus
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException

from gateway.errors import GatewayError, InvalidRequestError
from gateway.schemas import FieldError

MAX_FIELD_ERRORS = 50
MAX_ECHOED_CHARACTERS = 128


def build_error_response(
    status_code: int, code: str, message: str, field_errors: Sequence[FieldError] = ()
) -> Response:
    body: dict[str, Any] = {"code": code, "message": message}
    if field_errors:
        body["fieldErrors"] = [dict(error) for error in field_errors[:MAX_FIELD_ERRORS]]
    # json.dumps escapes a lone surrogate in an echoed field name; JSONResponse would raise.
    return Response(json.dumps(body), status_code, media_type="application/json")


def describe_validation_error(error: Mapping[str, Any], body: Any) -> FieldError:
    """Give the error's path in `body`, and the id of the item that contains it."""
    source, *location = error["loc"]
    if source != "body" or error["type"] == "json_invalid":
        return FieldError(path=source if source == "body" else location[0], message=error["msg"])

    path: list[str] = []
    message = error["msg"]
    value = body
    for index, key in enumerate(location, start=1):
        if isinstance(value, list) and isinstance(key, int):
            value = value[key]
            item_id = value.get("id", value.get("citizenId")) if isinstance(value, dict) else None
            if isinstance(item_id, str):
                message = f"{error['msg']} (id {item_id[:MAX_ECHOED_CHARACTERS]!r})"
        elif isinstance(value, dict) and key in value:
            value = value[key]
        elif not (error["type"] == "missing" and index == len(location)):
            continue  # The key is Pydantic's name for a union member, not a field.
        path.append(str(key)[:MAX_ECHOED_CHARACTERS])
    return FieldError(path=".".join(path) or "body", message=message)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(GatewayError)
    async def handle_gateway_error(_: Request, error: GatewayError) -> Response:
        return build_error_response(
            error.status_code, error.code, error.message, error.field_errors
        )

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        field_errors = [
            describe_validation_error(item, error.body)
            for item in error.errors()[:MAX_FIELD_ERRORS]
        ]
        return await handle_gateway_error(request, InvalidRequestError(*field_errors))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        is_too_large = error.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        code = "too_large" if is_too_large else HTTPStatus(error.status_code).name.lower()
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response
