from typing import Annotated

from fastapi import APIRouter, Path

from gateway.database import Connection
from gateway.devices.authorization import CurrentCaller
from gateway.errors import NotFoundError
from gateway.notifications import service
from gateway.notifications.schemas import NotificationIds, NotificationList
from gateway.schemas import Identifier

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(caller: CurrentCaller, connection: Connection) -> NotificationList:
    items = await service.list_notifications(
        connection, citizen_id=caller.citizen_id, profile_ids=caller.profile_revisions
    )
    return NotificationList(items=items)


@router.post("/notifications/{id}/read", status_code=204)
async def mark_notification_read(
    notification_id: Annotated[Identifier, Path(alias="id")],
    caller: CurrentCaller,
    connection: Connection,
) -> None:
    marked_count = await service.mark_notifications_read(
        connection,
        notification_ids=[notification_id],
        citizen_id=caller.citizen_id,
        profile_ids=caller.profile_revisions,
    )
    if marked_count == 0:
        raise NotFoundError


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(
    body: NotificationIds, caller: CurrentCaller, connection: Connection
) -> None:
    """Ignores an unknown id, because a notification can disappear while the phone is offline."""
    await service.mark_notifications_read(
        connection,
        notification_ids=body.ids,
        citizen_id=caller.citizen_id,
        profile_ids=caller.profile_revisions,
    )
