from gateway.errors import GatewayError


class SignInRequiredError(Exception):
    """The request has no live session."""


class InvalidFormError(GatewayError):
    status_code = 403
    code = "invalid_form"
    message = "The form's CSRF token does not match the cookie."
