import pytest

from tests.fhir.bundles import NEWER, OLDER, build_quantity, build_resource

HEMOGLOBIN = build_resource("Observation")
SECOND_HEMOGLOBIN = build_resource("Observation", id="3", valueQuantity=build_quantity(98))
IRON = build_resource("Observation", id="2", code={"text": "Iron"}, note=[{"text": "Fasting"}])


def list_values(document):
    return [(analyte["name"], analyte["value"]) for analyte in document["payload"]["analytes"]]


@pytest.mark.parametrize("timestamp", [OLDER, NEWER])
async def test_values_of_one_sample_accumulate_over_bundles(
    import_bundle, get_documents, timestamp
):
    await import_bundle(HEMOGLOBIN, timestamp=NEWER)

    await import_bundle(IRON, timestamp=timestamp)

    [document] = await get_documents()
    assert list_values(document) == [("Hemoglobin", 112), ("Iron", 112)]
    assert document["title"] == "Laboratory results"


async def test_repeated_part_of_sample_changes_nothing(import_bundle):
    await import_bundle(IRON)
    await import_bundle(HEMOGLOBIN)

    assert (await import_bundle(IRON))["unchangedCount"] == 1


@pytest.mark.parametrize(("timestamp", "expected_value"), [(NEWER, 121), (OLDER, 112)])
async def test_only_newer_bundle_corrects_value_of_sample(
    import_bundle, get_documents, timestamp, expected_value
):
    await import_bundle(HEMOGLOBIN, IRON, timestamp=NEWER)

    corrected = build_resource("Observation", valueQuantity=build_quantity(121))
    await import_bundle(corrected, timestamp=timestamp)

    [document] = await get_documents()
    assert list_values(document) == [("Hemoglobin", expected_value), ("Iron", 112)]


async def test_retracted_components_leave_their_sample(import_bundle, get_documents):
    components = [{"code": {"text": "Protein"}, "valueString": "Trace"}]
    urine_test = build_resource("Observation", valueQuantity=None, component=components)
    await import_bundle(urine_test)

    await import_bundle({**urine_test, "status": "entered-in-error"})

    assert await get_documents() == []


async def test_retracted_value_leaves_its_sample(import_bundle, get_documents):
    await import_bundle(HEMOGLOBIN, IRON)

    await import_bundle({**IRON, "status": "entered-in-error"})

    [document] = await get_documents()
    assert (list_values(document), document["payload"]["extraFields"]) == (
        [("Hemoglobin", 112)],
        [],
    )


async def test_results_of_one_name_are_both_kept(import_bundle, get_documents):
    await import_bundle(HEMOGLOBIN)

    await import_bundle(SECOND_HEMOGLOBIN)

    [document] = await get_documents()
    assert list_values(document) == [("Hemoglobin", 112), ("Hemoglobin", 98)]


async def test_retraction_keeps_another_result_of_that_name(import_bundle, get_documents):
    await import_bundle(HEMOGLOBIN, SECOND_HEMOGLOBIN)

    await import_bundle({**HEMOGLOBIN, "status": "entered-in-error"})

    [document] = await get_documents()
    assert list_values(document) == [("Hemoglobin", 98)]


async def test_retraction_needs_only_the_id(import_bundle, get_documents):
    await import_bundle(HEMOGLOBIN)

    await import_bundle({"resourceType": "Observation", "id": "1", "status": "entered-in-error"})

    assert await get_documents() == []


async def test_same_value_under_a_new_id_changes_nothing(import_bundle):
    await import_bundle(IRON)

    assert (await import_bundle({**IRON, "id": "new"}))["unchangedCount"] == 1


async def test_corrected_time_moves_the_value(import_bundle, get_documents):
    await import_bundle(HEMOGLOBIN)

    await import_bundle({**HEMOGLOBIN, "effectiveDateTime": "2025-03-01"})

    assert [document["issuedAt"] for document in await get_documents()] == ["2025-03-01T00:00:00Z"]


async def test_later_report_takes_the_value_from_its_sample(import_bundle, get_documents):
    await import_bundle({**HEMOGLOBIN, "status": "preliminary"})

    await import_bundle(build_resource("DiagnosticReport"), HEMOGLOBIN)

    assert [document["title"] for document in await get_documents()] == ["Blood count"]


async def test_older_bundle_removes_no_value_from_its_sample(import_bundle, get_documents):
    await import_bundle(HEMOGLOBIN, timestamp=NEWER)

    await import_bundle(build_resource("DiagnosticReport"), HEMOGLOBIN, timestamp=OLDER)

    assert "Hemoglobin" in [document["title"] for document in await get_documents()]


@pytest.mark.parametrize(("timestamp", "expected_count"), [(NEWER, 1), (OLDER, 0)])
async def test_only_bundle_newer_than_retraction_restores_sample(
    import_bundle, timestamp, expected_count
):
    await import_bundle(HEMOGLOBIN, timestamp=OLDER)
    await import_bundle({**HEMOGLOBIN, "status": "entered-in-error"}, timestamp=OLDER)

    result = await import_bundle(HEMOGLOBIN, timestamp=timestamp)

    assert result["createdCount"] == expected_count
