from typing import Annotated

from fastapi import Path

from gateway.database import Connection
from gateway.notifications.creation import notify_report_status
from gateway.record_system.authentication import create_record_system_router
from gateway.reports import service
from gateway.reports.schemas import PublicControlReport, StatusUpdate
from gateway.schemas import Identifier

router = create_record_system_router()


@router.post("/reports/{id}/status")
async def change_report_status(
    report_id: Annotated[Identifier, Path(alias="id")], body: StatusUpdate, connection: Connection
) -> PublicControlReport:
    report, is_changed = await service.change_status(
        connection, report_id=report_id, status=body.status, message=body.message
    )
    if is_changed:
        await notify_report_status(connection, report=report)
    return report
