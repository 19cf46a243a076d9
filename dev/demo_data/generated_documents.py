"""Generates documents from the clinical cases in records/cases.yaml."""

import random
from collections.abc import Callable
from datetime import date, datetime, timedelta
from typing import Any, NamedTuple

from dev.demo_data.documents import Document, build_document
from dev.demo_data.yaml_files import generate_certificate, parse_relative_time, read_yaml_file

Case = dict[str, Any]
Fields = dict[str, Any]

LARGE_PROFILE_ID = "p-6"
LARGE_DOCUMENT_COUNT = 5000
LARGE_RECORD_DAYS = 30 * 365
OPEN_DOCUMENT_DAYS = 30
CANCELLED_FRACTION = 0.02

CASE_DATA = read_yaml_file("cases.yaml")


def build_examination(case: Case, _: date, generator: random.Random) -> Fields:
    return {
        "title": f"{case['specialty']} {generator.choice(['consultation', 'follow-up', 'review'])}",
        "specialty": case["specialty"],
        "reason": case["reason"],
        "findings": generator.choice(case["findings"]),
        "treatment": f"Continue {case['medicine']['medicineName']}.",
    }


def build_referral(case: Case, issue_date: date, _: random.Random) -> Fields:
    return {
        "title": f"Referral for {case['procedure'].lower()}",
        "specialty": case["specialty"],
        "reason": case["reason"],
        "requestedServices": [case["procedure"]],
        "validUntil": issue_date + timedelta(days=OPEN_DOCUMENT_DAYS),
    }


def build_prescription(case: Case, issue_date: date, generator: random.Random) -> Fields:
    return {
        "title": case["medicine"]["medicineName"],
        "items": [{**case["medicine"], "quantity": generator.choice([30, 60, 90])}],
        "validUntil": issue_date + timedelta(days=OPEN_DOCUMENT_DAYS),
    }


def build_vaccination(_: Case, issue_date: date, generator: random.Random) -> Fields:
    vaccine = generator.choice(CASE_DATA["vaccines"])
    return {
        **vaccine,
        "title": f"{vaccine['targetDisease']} vaccination",
        "diagnoses": {"Z23": "Immunisation"},
        "doseNumber": generator.randint(1, 3),
        "batchNumber": f"L{generator.randrange(10**6):06}",
        "certificateQr": generate_certificate(f"{vaccine['vaccine']} {issue_date}"),
    }


def build_lab_result(case: Case, _: date, generator: random.Random) -> Fields:
    analytes = []
    for analyte in case["analytes"]:
        low, high = analyte["refLow"], analyte["refHigh"]
        value = generator.triangular(low * 0.9, high * 1.15)
        analytes.append({**analyte, "value": round(value, 1 if high < 50 else None)})
    return {"title": case["labPanel"], "analytes": analytes}


def build_hospital_stay(case: Case, _: date, generator: random.Random) -> Fields:
    return {
        "title": f"{case['specialty']} day admission",
        "admissionType": "Planned",
        "department": case["specialty"],
        "procedures": [case["procedure"]],
        "outcome": "Discharged home",
        "dischargeSummary": generator.choice(case["findings"]),
    }


def build_protocol(case: Case, issue_date: date, _: random.Random) -> Fields:
    return {
        "title": f"Approval of {case['medicine']['medicineName']}",
        "committee": f"{case['specialty']} committee",
        "items": [case["medicine"]],
        "validFrom": issue_date,
        "validUntil": issue_date + timedelta(days=OPEN_DOCUMENT_DAYS),
    }


def build_expertise(_: Case, issue_date: date, generator: random.Random) -> Fields:
    day_count = generator.randint(3, 14)
    return {
        "title": "Temporary incapacity for work",
        "committee": "Medical advisory committee",
        "decision": f"Unfit for work for {day_count} days.",
        "validFrom": issue_date,
        "validUntil": issue_date + timedelta(days=day_count - 1),
    }


def build_care_plan(case: Case, issue_date: date, _: random.Random) -> Fields:
    return {
        "title": f"{case['specialty']} monitoring plan",
        "condition": ", ".join(case["diagnoses"].values()),
        "startDate": issue_date,
        "activities": [
            {"name": case["labPanel"], "frequency": "Every 3 months"},
            {"name": case["procedure"], "frequency": "Once a year"},
        ],
    }


class DocumentTemplate(NamedTuple):
    build_fields: Callable[[Case, date, random.Random], Fields]
    # The type's relative frequency in the large record.
    weight: int
    new_status: str
    old_status: str


TEMPLATES_BY_TYPE = {
    "examination": DocumentTemplate(build_examination, 260, "completed", "completed"),
    "referral": DocumentTemplate(build_referral, 120, "active", "completed"),
    "prescription": DocumentTemplate(build_prescription, 300, "active", "dispensed"),
    "vaccination": DocumentTemplate(build_vaccination, 10, "completed", "completed"),
    "labResult": DocumentTemplate(build_lab_result, 280, "final", "final"),
    "hospitalStay": DocumentTemplate(build_hospital_stay, 10, "completed", "completed"),
    "protocol": DocumentTemplate(build_protocol, 8, "approved", "expired"),
    "medicalExpertise": DocumentTemplate(build_expertise, 6, "effective", "effective"),
    "longTermCare": DocumentTemplate(build_care_plan, 6, "active", "completed"),
}


def generate_document(
    *,
    document_id: str,
    profile_id: str,
    document_type: str,
    issued_at: datetime,
    status: str | None = None,
) -> Document:
    """Generate a document whose content depends only on the arguments; it is new by default."""
    generator = random.Random(document_id)
    case = generator.choice(CASE_DATA["cases"])
    template = TEMPLATES_BY_TYPE[document_type]
    entry = {
        "id": document_id,
        "type": document_type,
        "issuedAt": issued_at,
        "status": status or template.new_status,
        "issuer": generator.choice(
            CASE_DATA["labs" if document_type == "labResult" else "doctors"]
        ),
        "diagnoses": case["diagnoses"],
        **template.build_fields(case, issued_at.date(), generator),
    }
    return build_document(profile_id=profile_id, entry=entry)


def generate_large_record() -> list[Document]:
    generator = random.Random(LARGE_PROFILE_ID)
    weights = [template.weight for template in TEMPLATES_BY_TYPE.values()]
    document_types = generator.choices(list(TEMPLATES_BY_TYPE), weights, k=LARGE_DOCUMENT_COUNT)
    yesterday_morning = parse_relative_time("-1d 06:00")
    documents = []
    for index, document_type in enumerate(document_types):
        template = TEMPLATES_BY_TYPE[document_type]
        age_days = generator.randrange(LARGE_RECORD_DAYS)
        status = template.new_status if age_days < OPEN_DOCUMENT_DAYS else template.old_status
        is_cancellable = template.old_status in {"completed", "dispensed"}
        if is_cancellable and generator.random() < CANCELLED_FRACTION:
            status = "cancelled"
        offset = timedelta(days=-age_days, minutes=generator.randrange(9 * 60))
        documents.append(
            generate_document(
                document_id=f"doc-large-{index}",
                profile_id=LARGE_PROFILE_ID,
                document_type=document_type,
                issued_at=yesterday_morning + offset,
                status=status,
            )
        )
    return documents
