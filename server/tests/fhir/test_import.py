import asyncio
import json

import pytest

from tests.fhir.bundles import (
    NEWER,
    OLDER,
    build_concept,
    build_resource,
    encode_bundle,
)
from tests.support.processes import run_module

RECORD = [
    build_resource(resource_type)
    for resource_type in ("Encounter", "Immunization", "Observation", "AllergyIntolerance", "Claim")
]


async def test_response_counts_imported_and_skipped_resources(import_bundle):
    assert await import_bundle(*RECORD) == {
        "createdCount": 3,
        "updatedCount": 0,
        "unchangedCount": 0,
        "deletedCount": 0,
        "documentCounts": {"examination": 1, "vaccination": 1, "labResult": 1},
        "clinicalSummaryCounts": {"allergies": 1, "conditions": 0, "medications": 0},
        "skipped": [
            {
                "resourceType": "Claim",
                "reason": "unsupportedType",
                "count": 1,
                "examples": ["entry[4]"],
            }
        ],
    }


async def test_import_sends_no_notification(import_bundle, phone):
    await import_bundle(*RECORD)

    assert (await phone.get("/notifications")).json()["items"] == []


@pytest.mark.parametrize("resource_id", ["1", None])
async def test_repeated_import_changes_nothing(import_bundle, phone, resource_id):
    resources = [{**resource, "id": resource_id} for resource in RECORD]
    await import_bundle(*resources)
    revisions = (await phone.get("/revisions")).json()

    await import_bundle(*reversed(resources))

    assert (await phone.get("/revisions")).json() == revisions


async def test_concurrent_imports_create_each_document_once(import_bundle):
    results = await asyncio.gather(*(import_bundle(*RECORD) for _ in range(3)))

    assert sorted(result["createdCount"] for result in results) == [0, 0, 3]


async def test_two_citizens_with_same_resource_ids_do_not_collide(import_bundle, get_documents):
    await import_bundle(*RECORD)

    result = await import_bundle(*RECORD, citizen_id="c-georgi")

    assert (result["createdCount"], len(await get_documents())) == (3, 3)


async def test_two_servers_with_same_resource_ids_do_not_collide(import_bundle, get_documents):
    encounter = build_resource("Encounter")
    await import_bundle({"fullUrl": "https://a.test/Encounter/1", "resource": encounter})

    await import_bundle({"fullUrl": "https://b.test/Encounter/1", "resource": encounter})

    assert len(await get_documents()) == 2


async def test_record_larger_than_one_batch_is_imported(import_bundle):
    resources = [build_resource("Immunization", id=str(index)) for index in range(501)]

    assert (await import_bundle(*resources))["createdCount"] == 501


async def test_later_bundle_updates_document(import_bundle, get_documents):
    await import_bundle(build_resource("MedicationRequest"))

    await import_bundle(build_resource("MedicationRequest", status="cancelled"))

    assert [document["status"] for document in await get_documents()] == ["cancelled"]


async def test_older_bundle_does_not_replace_newer(import_bundle, get_documents):
    await import_bundle(build_resource("MedicationRequest", status="stopped"), timestamp=NEWER)

    await import_bundle(build_resource("MedicationRequest"), timestamp=OLDER)

    assert [document["status"] for document in await get_documents()] == ["stopped"]


@pytest.mark.parametrize("resource_type", ["Encounter", "Immunization", "Observation"])
async def test_resource_entered_in_error_deletes_its_document(
    import_bundle, get_documents, resource_type
):
    await import_bundle(build_resource(resource_type))

    result = await import_bundle(build_resource(resource_type, status="entered-in-error"))

    assert (result["deletedCount"], await get_documents()) == (1, [])


async def test_report_whose_values_were_all_retracted_is_deleted(import_bundle, get_documents):
    report = build_resource("DiagnosticReport")
    await import_bundle(report, build_resource("Observation"))

    await import_bundle(report, build_resource("Observation", status="entered-in-error"))

    assert await get_documents() == []


async def test_malformed_version_leaves_stored_document(import_bundle, get_documents):
    await import_bundle(build_resource("Encounter"))

    await import_bundle(build_resource("Encounter", period={"start": "yesterday"}))

    assert len(await get_documents()) == 1


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "not_json"),
        (b"<Bundle/>", "not_json"),
        (b"\x89PNG\r\n\x1a\n", "not_json"),
        (encode_bundle()[:-5], "not_json"),
        (b"[" * 100_000, "not_json"),
        (b"[]", "not_bundle"),
        (b'{"resourceType": "Patient"}', "not_bundle"),
        (b'{"resourceType": "Bundle", "entry": 1}', "not_bundle"),
    ],
    ids=["empty", "xml", "image", "truncated", "nested", "array", "patient", "entry"],
)
async def test_bad_file_is_rejected_with_its_cause(post_file, content, expected_code):
    response = await post_file(content)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_file_over_50_megabytes_is_rejected(post_file):
    response = await post_file(encode_bundle().ljust(50 * 1024 * 1024 + 1))

    assert (response.status_code, response.json()["message"]) == (413, "The file exceeds 50 MB.")


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
async def test_file_saved_on_windows_is_read(post_file, encoding):
    response = await post_file(encode_bundle(*RECORD).decode().encode(encoding))

    assert response.json()["createdCount"] == 3


async def test_unknown_citizen_gets_404(post_file):
    assert (await post_file(encode_bundle(), "c-unknown")).status_code == 404


async def test_bundle_of_another_person_stores_nothing(post_file, get_documents):
    patient = build_resource("Patient", birthDate="1989-06-03")

    response = await post_file(encode_bundle(*RECORD, patient=patient))

    assert (response.json()["code"], await get_documents()) == ("patient_mismatch", [])


async def test_unusable_resource_does_not_block_others(import_bundle):
    result = await import_bundle(build_resource("CarePlan", period=[]), *RECORD[:2])

    assert result["createdCount"] == 2
    assert result["skipped"][0]["examples"][0].startswith("entry[0] period: ")


async def test_control_characters_are_removed(import_bundle, get_documents):
    await import_bundle(build_resource("Encounter", type=[build_concept(display="Пре\0глед")]))

    assert (await get_documents())[0]["title"] == "Преглед"


async def test_command_imports_good_file_after_bad_one(
    family, environment, tmp_path, get_documents
):
    bad_path, good_path = tmp_path / "bad.json", tmp_path / "good.json"
    bad_path.write_text("{")
    good_path.write_bytes(encode_bundle(*RECORD))

    command = run_module(
        *("gateway.cli", "import-fhir", "--citizen-id", "c-maria", bad_path, good_path),
        environment=environment,
    )

    assert (command.returncode, json.loads(command.stdout)["createdCount"]) == (1, 3)
    assert "bad.json: The file is not valid JSON" in command.stderr
    assert len(await get_documents()) == 3
