"""Derives a citizen from a FHIR bundle's Patient, in place of a population register."""

import hashlib
from datetime import date

from gateway.fhir.patient import read_patient_identity

DEFAULT_NAME = "Unnamed patient"
DEFAULT_BIRTH_DATE = date(1970, 1, 1)


def build_enrolment(content: bytes) -> dict[str, str]:
    """Give the same ids to the same name and birth date, so a second bundle joins the record."""
    name, birth_date = read_patient_identity(content)
    identity = f"{name} {birth_date}".encode() if name and birth_date else content
    digest = hashlib.sha256(identity).hexdigest()[:10]
    return {
        "citizenId": f"c-fhir-{digest}",
        "profileId": f"p-fhir-{digest}",
        "displayName": name or DEFAULT_NAME,
        "birthDate": (birth_date or DEFAULT_BIRTH_DATE).isoformat(),
    }
