"""The messages of `WS /updates`."""

from typing import Literal

from gateway.schemas import Schema

# The close reason is the error code: `revoked` or `invalid_credential`.
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticationMessage(Schema):
    """The phone's first and only message."""

    device_credential: str


class ChangeMessage(Schema):
    """Sent once after authentication, and then whenever a value of `GET /revisions` changes."""

    type: Literal["changed"] = "changed"
