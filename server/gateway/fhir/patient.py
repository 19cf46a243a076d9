"""Finds the one patient that a bundle is about."""

from datetime import date
from typing import NamedTuple

from gateway.fhir.bundle import (
    VERSION_SUFFIX,
    Bundle,
    Entry,
    get_identifier_token,
    get_subject,
)
from gateway.fhir.datatypes import HumanName, select_current_name
from gateway.fhir.dates import PartialDate, parse_date
from gateway.fhir.errors import PatientMismatchError, SeveralPatientsError
from gateway.fhir.parsing import get_object, get_objects, get_string
from gateway.fhir.resources import Resource

# The other types that R4 allows as the subject of a resource that is imported.
OTHER_SUBJECT_TYPES = {"Group", "Device", "Location"}


class PatientNames(Resource):
    name: tuple[HumanName, ...] = ()


class PatientIdentity(NamedTuple):
    """`name` is "" if the bundle has none. A missing month or day of `birth_date` is 1."""

    name: str
    birth_date: date | None


def read_name(patient: Entry) -> str:
    return select_current_name(PatientNames.parse_or_empty(patient).name).display


def read_birth_date(patient: Entry) -> PartialDate | None:
    try:
        return parse_date(patient.data["birthDate"]) if "birthDate" in patient.data else None
    except ValueError as error:
        raise PatientMismatchError(
            f"The birthDate of {patient.path} is invalid: {error}."
        ) from None


def has_other_subject(entry: Entry) -> bool:
    """Return whether the subject is not a patient, such as a ward, or is a URN of no entry."""
    subject = get_subject(entry)
    if target := entry.resolve(subject):
        return target.type != "Patient"
    url = get_string(subject, "reference")
    if url.startswith("urn:") and entry.bundle.entries_by_type["Patient"]:
        return True
    types = {get_string(subject, "type"), *url.split("/")}
    return not types.isdisjoint(OTHER_SUBJECT_TYPES)


def find_patients(bundle: Bundle) -> list[Entry]:
    """Return the patient's entry and any contained copies, or raise `SeveralPatientsError`."""
    patients = dict.fromkeys(bundle.entries_by_type["Patient"])
    identifier_systems = {
        get_string(identifier, "system")
        for patient in patients
        for identifier in get_objects(patient.data, "identifier")
    }
    # Each distinct patient, and the path of an entry that mentions them.
    paths: dict[object, str] = {patient: patient.path for patient in patients}
    for entry in bundle.entries:
        subject = get_subject(entry)
        if not subject or has_other_subject(entry):
            continue
        url, identifier = get_string(subject, "reference"), get_object(subject, "identifier")
        if target := entry.resolve(subject):
            patients[target] = None
        elif url.startswith("urn:") or "Patient" in url:
            paths.setdefault(VERSION_SUFFIX.sub("", url).rpartition("Patient/")[2], entry.path)
        # An identifier in a system that the Patient does not list contradicts nothing.
        elif identifier and (
            not patients or get_string(identifier, "system") in identifier_systems
        ):
            paths.setdefault(get_identifier_token(identifier), entry.path)

    paths_by_name = {read_name(patient).casefold(): patient.path for patient in patients}
    paths_by_name.pop("", None)
    for distinct_paths in (list(paths.values()), list(paths_by_name.values())):
        if len(distinct_paths) > 1:
            raise SeveralPatientsError(
                "The bundle is about more than one patient: "
                f"{distinct_paths[0]} and {distinct_paths[1]} name different ones."
            )
    return list(patients)


def require_patient(bundle: Bundle, *, birth_date: date) -> None:
    """Raise unless the bundle can be about one person, born on `birth_date`."""
    for patient in find_patients(bundle):
        stated_date = read_birth_date(patient)
        if stated_date and not stated_date.includes(birth_date):
            raise PatientMismatchError(
                f"The birthDate of {patient.path} is not the citizen's birth date."
            )


def read_patient_identity(content: bytes) -> PatientIdentity:
    """Return the name and birth date in a bundle file. A bad file raises a `GatewayError`."""
    patients = find_patients(Bundle(content))
    if not patients:
        return PatientIdentity("", None)
    birth_date = read_birth_date(patients[0])
    return PatientIdentity(read_name(patients[0]), birth_date.day if birth_date else None)
