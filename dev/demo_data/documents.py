"""Expands the documents in records/<profile id>/ to the shape that the gateway ingests."""

import hashlib
from collections.abc import Iterator
from datetime import timedelta
from typing import Any

from dev.demo_data.yaml_files import RECORDS_DIRECTORY, read_yaml_file

Document = dict[str, Any]

LAB_TURNAROUND = timedelta(hours=5)


def build_document(*, profile_id: str, entry: dict[str, Any]) -> Document:
    """Nest the payload of a flat `entry`, and derive its document number and diagnosis codes.

    `issuer` is `[issuerName, facilityName]`, and `diagnoses` maps a code to its name.
    """
    payload = dict(entry)
    document = {key: payload.pop(key) for key in ("id", "type", "issuedAt", "title", "status")}
    issuer_name, facility_name = payload.pop("issuer")
    diagnoses = payload.pop("diagnoses", {})
    if diagnoses:
        payload["diagnoses"] = [{"code": code, "name": name} for code, name in diagnoses.items()]
    id_hash = hashlib.sha256(document["id"].encode()).hexdigest().upper()
    payload["documentNumber"] = f"{document['issuedAt']:%y%j}{id_hash[:7]}"
    return {
        **document,
        "profileId": profile_id,
        "issuerName": issuer_name,
        "facilityName": facility_name,
        "diagnosisCodes": list(diagnoses),
        "payload": payload,
    }


def expand_lab_panel(panel: dict[str, Any]) -> Iterator[dict[str, Any]]:
    """Yield an entry for each of the panel's `results`, whose `values` follow its `analytes`."""
    shared_fields = {key: value for key, value in panel.items() if key != "results"}
    for result in panel["results"]:
        entry = {"type": "labResult", "status": "final", **shared_fields, **result}
        entry["issuedAt"] = entry["sampledAt"] + LAB_TURNAROUND
        entry["analytes"] = [
            {**analyte, "value": value}
            for analyte, value in zip(panel["analytes"], entry.pop("values"), strict=True)
        ]
        yield entry


def list_written_documents() -> list[Document]:
    """Return the documents of every citizen but the one whose record is generated."""
    documents = [read_yaml_file("minimal-document.yaml")]
    for path in sorted(RECORDS_DIRECTORY.glob("*/*.yaml")):
        content = read_yaml_file(path)
        entries = content.get("documents", [])
        for panel in content.get("labPanels", []):
            entries.extend(expand_lab_panel(panel))
        documents += [build_document(profile_id=path.parent.name, entry=item) for item in entries]
    return documents
