"""Checks the static bearer tokens of the record system and the metrics scraper."""

import secrets

from fastapi.security import HTTPAuthorizationCredentials
from pydantic import SecretStr

from gateway.errors import InvalidCredentialError


def require_api_key(bearer: HTTPAuthorizationCredentials | None, *keys: SecretStr | None) -> None:
    """Raise unless `bearer` holds one of `keys`. A key that is not set matches nothing."""
    if bearer is None or not any(
        secrets.compare_digest(bearer.credentials.encode(), key.get_secret_value().encode())
        for key in filter(None, keys)
    ):
        raise InvalidCredentialError
