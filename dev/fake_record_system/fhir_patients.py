"""Derives a citizen from a FHIR bundle's Patient, in place of a population register."""

import hashlib
import json
from typing import Any

from gateway.errors import GatewayError

DEFAULT_BIRTH_DATE = "1970-01-01"


class UnusableBundleError(GatewayError):
    status_code = 422
    code = "unusable_bundle"


def find_patient(content: bytes) -> dict[str, Any]:
    try:
        bundle = json.loads(content)
    except (ValueError, RecursionError):
        raise UnusableBundleError("The file is not JSON.") from None
    if not isinstance(bundle, dict) or bundle.get("resourceType") != "Bundle":
        raise UnusableBundleError("The file is not a FHIR Bundle.")
    for entry in bundle.get("entry", []):
        if entry.get("resource", {}).get("resourceType") == "Patient":
            return entry["resource"]
    raise UnusableBundleError("The bundle has no Patient to enrol.")


def get_display_name(patient: dict[str, Any]) -> str:
    name = (patient.get("name") or [{}])[0]
    full_name = " ".join(filter(None, [*name.get("given", []), name.get("family")]))
    return full_name or name.get("text") or "Unnamed patient"


def get_birth_date(patient: dict[str, Any]) -> str:
    """Complete a partial or missing birth date, because enrolment requires a full one."""
    known_part = patient.get("birthDate", "")
    return known_part + DEFAULT_BIRTH_DATE[len(known_part) :]


def build_enrolment(content: bytes) -> dict[str, str]:
    """The ids depend on the patient alone, so a second bundle about them joins the same record."""
    try:
        patient = find_patient(content)
        display_name, birth_date = get_display_name(patient), get_birth_date(patient)
    except (AttributeError, KeyError, TypeError):
        raise UnusableBundleError("The bundle's entries or Patient are not FHIR R4.") from None
    digest = hashlib.sha256(json.dumps([display_name, birth_date]).encode()).hexdigest()[:10]
    return {
        "citizenId": f"c-fhir-{digest}",
        "profileId": f"p-fhir-{digest}",
        "displayName": display_name,
        "birthDate": birth_date,
    }
