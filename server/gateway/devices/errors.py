from gateway.errors import GatewayError


class UnreadableCodeError(GatewayError):
    status_code = 422
    code = "unreadable"
    message = "The payload is not a pairing code of this gateway."


class ExpiredCodeError(GatewayError):
    status_code = 410
    code = "expired"
    message = "The pairing code has expired."


class UsedCodeError(GatewayError):
    status_code = 409
    code = "used"
    message = "The pairing code has already been used."


class RevokedDeviceError(GatewayError):
    status_code = 401
    code = "revoked"
    message = "The device has been revoked."
