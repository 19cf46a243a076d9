from gateway.errors import GatewayError


class NotificationIdConflictError(GatewayError):
    status_code = 409
    code = "id_conflict"
    message = "The id belongs to a notification with another citizenId."
