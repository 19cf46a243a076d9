from fastapi import APIRouter, Response

from gateway.database import Connection
from gateway.devices.authorization import CurrentCaller
from gateway.reports import service, submission
from gateway.reports.schemas import PublicControlReport, ReportList, ReportSubmission

router = APIRouter(tags=["reports"])


@router.get("/reports")
async def list_reports(caller: CurrentCaller, connection: Connection) -> ReportList:
    return await service.list_reports(
        connection, citizen_id=caller.citizen_id, profile_ids=caller.profile_revisions
    )


@router.post(
    "/reports",
    status_code=201,
    responses={200: {"model": PublicControlReport, "description": "A repeat of a stored report"}},
)
async def submit_report(
    body: ReportSubmission, caller: CurrentCaller, connection: Connection, response: Response
) -> PublicControlReport:
    report, is_created = await submission.submit_report(
        connection,
        submission=body,
        citizen_id=caller.citizen_id,
        profile_ids=caller.profile_revisions,
    )
    response.status_code = 201 if is_created else 200
    return report
