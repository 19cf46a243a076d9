from gateway.database import Connection
from gateway.notifications import creation
from gateway.notifications.schemas import SystemNotification
from gateway.record_system.authentication import create_record_system_router

router = create_record_system_router()


@router.post("/system-notifications")
async def send_system_notification(
    body: SystemNotification, connection: Connection
) -> SystemNotification:
    await creation.send_system_notification(connection, notification=body)
    return body
