from gateway.documents.schemas import RecordDocument
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.datatypes import (
    CodeableConcept,
    Identifier,
    Period,
    String,
    join_displays,
    join_notes,
)
from gateway.fhir.dates import FhirDate
from gateway.fhir.mappers.condition import map_diagnoses
from gateway.fhir.mappers.documents import build_document, build_extra_fields, omit_empty
from gateway.fhir.mappers.names import get_name
from gateway.fhir.mappers.statuses import Request, map_request_status
from gateway.fhir.resources import Reference


class ServiceRequest(Request):
    requisition: Identifier = Identifier()
    category: tuple[CodeableConcept, ...] = ()
    code: CodeableConcept = CodeableConcept()
    order_detail: tuple[CodeableConcept, ...] = ()
    authored_on: FhirDate | None = None
    occurrence_date_time: FhirDate | None = None
    occurrence_period: Period = Period()
    requester: Reference = Reference()
    performer_type: CodeableConcept = CodeableConcept()
    patient_instruction: String = ""


def map_service_request(entry: Entry, context: MappingContext) -> RecordDocument:
    request = ServiceRequest.parse(entry)
    translator = context.translator
    status = map_request_status(request, translator)
    services = (get_name(item, translator) for item in (request.code, *request.order_detail))
    diagnoses = map_diagnoses(
        (reason.target for reason in request.reason_reference), context, request.reason_code
    )
    issued_at = (
        request.authored_on or request.occurrence_date_time or request.occurrence_period.start
    )
    # The occurrence says when the service is due, not how long the referral is valid.
    occurrence = translator.format_date(request.occurrence_date_time) or translator.format_period(
        request.occurrence_period
    )
    return build_document(
        entry,
        context,
        document_type="referral",
        title=request.code.display or join_displays(request.category),
        status=status,
        issued_at=issued_at,
        encounter=request.encounter,
        actors=[request.requester],
        diagnosis_codes=diagnoses.confirmed_codes,
        payload=omit_empty(
            document_number=request.requisition.value,
            category=join_displays(request.category),
            specialty=request.performer_type.display,
            reason=request.reason,
            requested_services=list(filter(None, services)),
            diagnoses=diagnoses.items,
            extra_fields=build_extra_fields(
                translator,
                due="" if occurrence == translator.format_date(issued_at) else occurrence,
                instructions=request.patient_instruction,
                note=join_notes(request.note),
            ),
        ),
    )
