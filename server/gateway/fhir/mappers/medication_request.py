from gateway.documents.schemas import RecordDocument
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.datatypes import (
    Code,
    CodeableConcept,
    Element,
    Identifier,
    Period,
    Quantity,
    join_notes,
)
from gateway.fhir.dates import FhirDate
from gateway.fhir.dosage import Dosage, describe_dosages
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.mappers.condition import map_diagnoses
from gateway.fhir.mappers.documents import (
    build_document,
    build_extra_fields,
    format_imprecise_date,
    omit_empty,
)
from gateway.fhir.mappers.medication import MedicationUse
from gateway.fhir.mappers.statuses import Request, map_request_status
from gateway.fhir.resources import Reference, Resource
from gateway.fhir.schemas import SkipReason


class DispenseRequest(Element):
    validity_period: Period = Period()
    number_of_repeats_allowed: int | None = None
    quantity: Quantity = Quantity()


class MedicationRequest(MedicationUse, Request):
    group_identifier: Identifier = Identifier()
    status_reason: CodeableConcept = CodeableConcept()
    authored_on: FhirDate | None = None
    requester: Reference = Reference()
    dosage_instruction: tuple[Dosage, ...] = ()
    dispense_request: DispenseRequest = DispenseRequest()


class MedicationDispense(Resource):
    status: Code = ""
    quantity: Quantity = Quantity()


def list_dispensed_quantities(entry: Entry, context: MappingContext) -> list[Quantity]:
    quantities = []
    for referrer in context.list_referrers(entry, "MedicationDispense", "authorizingPrescription"):
        with context.track_outcome(referrer):
            dispense = MedicationDispense.parse(referrer)
            if dispense.status != "completed":
                raise SkippedResourceError(SkipReason.NOT_DONE)
            quantities.append(dispense.quantity)
    return quantities


def is_partial_supply(dispensed: list[Quantity], requested: Quantity) -> bool:
    values = [item.value for item in dispensed if item.value and item.is_in_unit_of(requested)]
    return 0 < len(values) == len(dispensed) and sum(values) < (requested.value or 0)


def map_medication_request(entry: Entry, context: MappingContext) -> RecordDocument:
    request = MedicationRequest.parse(entry)
    translator = context.translator
    status = map_request_status(request, translator)
    name = request.require_medicine_name(translator)
    supply, validity = request.dispense_request, request.dispense_request.validity_period
    dispensed_quantities = list_dispensed_quantities(entry, context)
    is_partial = is_partial_supply(dispensed_quantities, supply.quantity)
    diagnoses = map_diagnoses(
        (reason.target for reason in request.reason_reference), context, request.reason_code
    )
    item = omit_empty(
        medicine_name=name,
        dose=describe_dosages(request.dosage_instruction, translator),
        quantity=supply.quantity.value,
        quantity_unit=supply.quantity.unit_display,
        # Without a MedicationDispense nothing is known, which is not the same as false.
        dispensed=True if dispensed_quantities and not is_partial else None,
    )
    return build_document(
        entry,
        context,
        document_type="prescription",
        title=name,
        status="partiallyDispensed" if is_partial and status == "active" else status,
        issued_at=request.authored_on or validity.start,
        encounter=request.encounter,
        actors=[request.requester],
        diagnosis_codes=diagnoses.confirmed_codes,
        payload=omit_empty(
            items=[item],
            document_number=request.group_identifier.value,
            valid_until=validity.end and validity.end.exact_day,
            repeat_count=supply.number_of_repeats_allowed,
            diagnoses=diagnoses.items,
            extra_fields=build_extra_fields(
                translator,
                reason="" if diagnoses.items else request.reason,
                valid_until=format_imprecise_date(validity.end, translator),
                status_reason=request.status_reason.display,
                note=join_notes(request.note),
            ),
        ),
    )
