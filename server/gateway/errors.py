"""Exceptions that map to an HTTP status and an error code."""

from collections.abc import Sequence

from gateway.schemas import FieldError


class GatewayError(Exception):
    status_code: int
    code: str
    message: str
    field_errors: Sequence[FieldError] = ()

    def __init__(self, message: str | None = None) -> None:
        self.message = message or self.message
        super().__init__(self.message)


class InvalidRequestError(GatewayError):
    status_code = 422
    code = "invalid_request"

    def __init__(self, *field_errors: FieldError) -> None:
        super().__init__(f"{field_errors[0].path}: {field_errors[0].message}")
        self.field_errors = field_errors


class InvalidCredentialError(GatewayError):
    status_code = 401
    code = "invalid_credential"
    message = "The bearer token is missing or invalid."


class NotFoundError(GatewayError):
    status_code = 404
    code = "not_found"
    message = "The resource does not exist."


class UnavailableError(GatewayError):
    status_code = 503
    code = "unavailable"
    message = "The service is temporarily unavailable. Retry the request."
