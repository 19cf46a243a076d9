from gateway.errors import GatewayError


class AccountError(GatewayError):
    """A refusal that a page explains with the text for `code`."""

    status_code = 422


class InvalidEmailError(AccountError):
    code = "invalid_email"
    message = "The value is not an e-mail address."


class MissingPasswordError(AccountError):
    code = "missing_password"
    message = "The password is empty."


class WrongPasswordError(AccountError):
    code = "wrong_password"
    message = "No account has this e-mail address and password."


class PasswordLengthError(AccountError):
    code = "password_length"
    message = "The password's length is outside the limits."


class WeakPasswordError(AccountError):
    code = "weak_password"
    message = "The password is trivially guessable."


class PasswordMismatchError(AccountError):
    code = "password_mismatch"
    message = "The password and its confirmation differ."


class MalformedCodeError(AccountError):
    code = "malformed_code"
    message = "The sign-in code is not six digits."


class WrongCodeError(AccountError):
    code = "wrong_code"
    message = "The sign-in code is not the one last sent for this challenge."


class ExpiredSignInCodeError(AccountError):
    code = "expired_code"
    message = "The sign-in code has expired."


class TooManyAttemptsError(AccountError):
    status_code = 429
    code = "too_many_attempts"
    message = "The attempt limit for this e-mail address is reached."

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__()
        self.retry_after_seconds = retry_after_seconds


class UnknownLinkError(GatewayError):
    status_code = 404
    code = "unknown_link"
    message = "The token is not a password link of this gateway."


class ExpiredLinkError(GatewayError):
    status_code = 410
    code = "expired_link"
    message = "The password link has expired."


class UsedLinkError(GatewayError):
    status_code = 410
    code = "used_link"
    message = "The password link has already been used."


class EndedChallengeError(GatewayError):
    status_code = 410
    code = "ended_challenge"
    message = "The sign-in challenge is unknown, expired or already completed."
