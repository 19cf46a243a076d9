"""Maps FHIR statuses to the app's, or to a reason to skip the resource."""

from collections.abc import Mapping

from gateway.fhir.datatypes import Code
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.phrases import PHRASES, Translator
from gateway.fhir.resources import ClinicalResource
from gateway.fhir.schemas import SkipReason

StatusTable = Mapping[str, str | SkipReason]
REQUEST_STATUSES: StatusTable = {
    "draft": SkipReason.DRAFT,
    "active": "active",
    "on-hold": "on_hold",
    "revoked": "cancelled",
    "cancelled": "cancelled",
    "stopped": "stopped",
    "completed": "completed",
}


class Request(ClinicalResource):
    intent: Code = ""
    do_not_perform: bool = False


def map_status(status: str, table: StatusTable, translator: Translator) -> str:
    """Return a status that the app knows, else one in words, or "" if the source has none."""
    if status in ("", "unknown"):
        return ""
    if status not in table:
        raise SkippedResourceError(SkipReason.INVALID, "status: not a code of FHIR R4")
    mapped = table[status]
    if isinstance(mapped, SkipReason):
        raise SkippedResourceError(mapped)
    return translator.translate(mapped) if mapped in PHRASES else mapped


def map_request_status(request: Request, translator: Translator) -> str:
    if request.do_not_perform:
        raise SkippedResourceError(SkipReason.DO_NOT_PERFORM)
    status = map_status(request.status, REQUEST_STATUSES, translator)
    is_order = request.intent not in ("proposal", "plan", "option")
    return status if is_order or status not in ("active", "") else translator.translate("proposed")
