"""The phone's routes for listing notifications and marking them read."""

from fastapi import APIRouter

from dev.fake_gateway.scenario import CurrentScenario
from gateway.errors import NotFoundError
from gateway.notifications.schemas import NotificationIds, NotificationList

router = APIRouter()


@router.get("/notifications")
async def list_notifications(scenario: CurrentScenario) -> NotificationList:
    items = sorted(scenario.state.notifications, key=lambda item: item.created_at, reverse=True)
    return NotificationList(items=items)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(body: NotificationIds, scenario: CurrentScenario) -> None:
    scenario.update_state(
        notifications=[
            item.model_copy(update={"read": item.read or item.id in body.ids})
            for item in scenario.state.notifications
        ]
    )


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(notification_id: str, scenario: CurrentScenario) -> None:
    if notification_id not in {item.id for item in scenario.state.notifications}:
        raise NotFoundError
    await mark_notifications_read(NotificationIds(ids=[notification_id]), scenario)
