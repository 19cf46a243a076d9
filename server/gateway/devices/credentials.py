"""The device credential: a JWT that names the device and carries its random secret."""

import uuid
from dataclasses import dataclass

import jwt

from gateway.errors import InvalidCredentialError
from gateway.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class CredentialClaims:
    device_id: uuid.UUID
    secret: str
    uses_previous_key: bool = False


def encode_credential(claims: CredentialClaims, settings: Settings) -> str:
    payload = {"sub": str(claims.device_id), "secret": claims.secret}
    return jwt.encode(payload, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_credential(credential: str, settings: Settings) -> CredentialClaims:
    for key in filter(None, (settings.secret_key, settings.previous_secret_key)):
        try:
            payload = jwt.decode(credential, key.get_secret_value(), [ALGORITHM])
            return CredentialClaims(
                device_id=uuid.UUID(payload["sub"]),
                secret=payload["secret"],
                uses_previous_key=key != settings.secret_key,
            )
        except (jwt.InvalidTokenError, KeyError, ValueError):
            continue
    raise InvalidCredentialError
