"""The dev page. Each form gets an HTML fragment in response, which static/page.js displays."""

from pathlib import Path
from typing import Annotated, Any

import qrcode
from fastapi import APIRouter, Form, Request, Response, UploadFile
from fastapi.templating import Jinja2Templates
from qrcode.image.svg import SvgPathFillImage

from dev.fake_record_system.service import FakeRecordSystem, RecordSystem
from gateway.documents.schemas import DocumentType
from gateway.reports.schemas import ReportStatus

MAX_LISTED_MAIL = 20
DOCUMENT_TYPE_LABELS = {
    "labResult": "Lab result",
    "examination": "Examination",
    "referral": "Referral",
    "prescription": "Prescription",
    "vaccination": "Vaccination",
    "hospitalStay": "Hospital stay",
    "protocol": "Protocol",
    "medicalExpertise": "Medical expertise",
    "longTermCare": "Long-term care",
}
REPORT_STATUS_LABELS = {
    "submitted": "Submitted",
    "underReview": "Under review",
    "resolvedConfirmed": "Confirmed: it did not take place",
    "resolvedRejected": "Rejected: the document stands",
}

FormText = Annotated[str, Form()]

router = APIRouter()
templates = Jinja2Templates(Path(__file__).parent / "templates")
templates.env.globals.update(
    document_type_labels=DOCUMENT_TYPE_LABELS, report_status_labels=REPORT_STATUS_LABELS
)


def get_page_context(record_system: FakeRecordSystem) -> dict[str, Any]:
    return {
        "settings": record_system.settings,
        "citizens": record_system.list_citizens(),
        "linkable_citizens": record_system.list_linkable_citizens(),
        "reports": record_system.list_reports()[::-1],
        "mail_items": record_system.mailbox.list_mail()[::-1][:MAX_LISTED_MAIL],
    }


def render_success(request: Request, message: str) -> Response:
    return templates.TemplateResponse(request, "success.html", {"message": message})


@router.get("/")
async def show_page(request: Request, record_system: RecordSystem) -> Response:
    return templates.TemplateResponse(request, "page.html", get_page_context(record_system))


@router.post("/actions/create-pairing-code")
async def create_pairing_code(
    request: Request, citizen_id: FormText, record_system: RecordSystem
) -> Response:
    payload = await record_system.create_pairing_payload(citizen_id, "fresh")
    qr_svg = qrcode.make(payload, image_factory=SvgPathFillImage).to_string(encoding="unicode")
    context = {"payload": payload, "qr_svg": qr_svg, "settings": record_system.settings}
    return templates.TemplateResponse(request, "pairing_code.html", context)


@router.post("/actions/revoke-devices")
async def revoke_devices(
    request: Request, citizen_id: FormText, record_system: RecordSystem
) -> Response:
    await record_system.revoke_devices(citizen_id)
    return render_success(request, "Every phone of this citizen is disconnected.")


@router.post("/actions/issue-document")
async def issue_document(
    request: Request,
    record_system: RecordSystem,
    profile_id: FormText,
    document_type: Annotated[DocumentType, Form()],
    title: FormText = "",
) -> Response:
    document = await record_system.issue_document(
        profile_id=profile_id, document_type=document_type, title=title
    )
    return render_success(request, f"Issued “{document['title']}”.")


@router.post("/actions/change-report-status")
async def change_report_status(
    request: Request,
    record_system: RecordSystem,
    report_id: FormText,
    status: Annotated[ReportStatus, Form()],
    message: FormText = "",
) -> Response:
    new_status = await record_system.change_report_status(
        report_id=report_id, status=status, message=message
    )
    return render_success(request, f"The status is “{REPORT_STATUS_LABELS[new_status]}”.")


@router.post("/actions/import-bundle")
async def import_bundle(
    request: Request, file: UploadFile, record_system: RecordSystem
) -> Response:
    enrolment, result = await record_system.import_bundle(await file.read())
    context = {"enrolment": enrolment, "result": result}
    return templates.TemplateResponse(request, "import_result.html", context)
