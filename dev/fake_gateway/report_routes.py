"""The phone's routes for reports and the contact details that they carry."""

from datetime import UTC, datetime

from fastapi import APIRouter, Response

from dev.fake_gateway.scenario import CurrentScenario
from gateway.contacts.schemas import ContactDetails, ContactsInput
from gateway.errors import NotFoundError
from gateway.reports.errors import ContactsRequiredError, ReportAlreadyOpenError
from gateway.reports.models import OPEN_STATUSES
from gateway.reports.schemas import PublicControlReport, ReportList, ReportSubmission
from gateway.reports.submission import build_report

router = APIRouter()


@router.get("/contacts")
async def get_contacts(scenario: CurrentScenario) -> ContactDetails:
    if scenario.state.contacts is None:
        raise NotFoundError
    return scenario.state.contacts


@router.put("/contacts")
async def save_contacts(body: ContactsInput, scenario: CurrentScenario) -> ContactDetails:
    contacts = ContactDetails(
        citizen_id=scenario.citizen_id, updated_at=datetime.now(UTC), **body.model_dump()
    )
    scenario.update_state(contacts=contacts)
    return contacts


@router.delete("/contacts", status_code=204)
async def delete_contacts(scenario: CurrentScenario) -> None:
    scenario.update_state(contacts=None)


@router.get("/reports")
async def list_reports(scenario: CurrentScenario) -> ReportList:
    state = scenario.state
    open_ids = [item.document_id for item in state.reports if item.status in OPEN_STATUSES]
    confirmed_ids = [
        item.document_id for item in state.reports if item.status == "resolvedConfirmed"
    ]
    return ReportList(
        items=sorted(state.reports, key=lambda item: item.created_at, reverse=True),
        document_ids_with_open_report=sorted({*state.document_ids_with_open_report, *open_ids}),
        document_ids_with_confirmed_report=sorted(
            {*state.document_ids_with_confirmed_report, *confirmed_ids}
        ),
    )


@router.post("/reports")
async def submit_report(
    body: ReportSubmission, scenario: CurrentScenario, response: Response
) -> PublicControlReport:
    state = scenario.state
    if stored := next((item for item in state.reports if item.id == body.id), None):
        return stored
    document = scenario.get_document(body.document_id)
    if state.contacts is None:
        raise ContactsRequiredError
    if document.id in (await list_reports(scenario)).document_ids_with_open_report:
        raise ReportAlreadyOpenError
    report = build_report(body, document, state.contacts)
    scenario.update_state(reports=[*state.reports, report])
    response.status_code = 201
    return report
