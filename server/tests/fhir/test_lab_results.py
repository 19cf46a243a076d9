import pytest

from tests.fhir.bundles import (
    UTC_TIME,
    build_concept,
    build_quantity,
    build_reference,
    build_resource,
    convert_document,
    convert_documents,
    list_skips,
)

LOW, HIGH = build_quantity(120), build_quantity(160)
REPORT = build_resource("DiagnosticReport")
HEMOGLOBIN = build_resource("Observation")
IRON = build_resource("Observation", id="2", code={"text": "Iron"})


def build_panel(panel_id, *member_ids, **overrides):
    members = [build_reference(f"Observation/{member_id}") for member_id in member_ids]
    values = {"code": {"text": panel_id}, "valueQuantity": None, "hasMember": members}
    return build_resource("Observation", id=panel_id, **{**values, **overrides})


def convert_analyte(**overrides):
    [analyte] = convert_document(build_resource("Observation", **overrides))["payload"]["analytes"]
    del analyte["sourceId"]
    return analyte


def list_names(document):
    return [analyte["name"] for analyte in document["payload"]["analytes"]]


def test_report_becomes_lab_result():
    observation = {
        **HEMOGLOBIN,
        "code": build_concept("718-7", "Hemoglobin [Mass/volume]", "http://loinc.org"),
        "referenceRange": [{"low": LOW, "high": HIGH}],
    }

    document = convert_document({**REPORT, "conclusion": "Anemia"}, observation)

    assert (document["title"], document["status"]) == ("Blood count", "final")
    assert document["payload"] == {
        "analytes": [
            {
                "name": "Hemoglobin",
                "value": 112,
                "unit": "g/L",
                "refLow": 120,
                "refHigh": 160,
                "loincCode": "718-7",
            }
        ],
        "sampledAt": UTC_TIME,
        "conclusion": "Anemia",
    }


@pytest.mark.parametrize(
    ("value", "expected_value"),
    [
        ({"valueQuantity": build_quantity(0.5, comparator="<")}, "<0.5"),
        ({"valueQuantity": build_quantity(0)}, 0),
        ({"valueInteger": 3}, 3),
        ({"valueString": "12.5"}, "12.5"),
        ({"valueBoolean": False}, "No"),
        ({"valueCodeableConcept": build_concept("1", "Negative (qualifier value)")}, "Negative"),
        ({"valueRange": {"low": LOW, "high": HIGH}}, "120–160 g/L"),
        ({"valueRatio": {"numerator": {"value": 1}, "denominator": {"value": 160}}}, "1:160"),
        (
            {
                "valueQuantity": {"value": 4, "comparator": ">"},
                "interpretation": [build_concept("R")],
            },
            ">4 (Resistant)",
        ),
    ],
)
def test_value_is_a_number_only_if_it_is_exact(value, expected_value):
    assert convert_analyte(**{"valueQuantity": None, **value})["value"] == expected_value


@pytest.mark.parametrize(
    ("ranges", "expected"),
    [
        ([{"high": HIGH}], {"refHigh": 160}),
        ([{"low": {"value": 0}}], {"refLow": 0}),
        ([{"text": "120-160"}], {"refText": "120-160"}),
        ([{"low": HIGH, "high": LOW}], {"refText": "160–120 g/L"}),
        ([{"low": build_quantity(12, "g/dL")}], {"refText": "≥12 g/dL"}),
        ([{"low": LOW}, {"low": HIGH}], {"refText": "≥120 g/L; ≥160 g/L"}),
        ([{"low": LOW, "appliesTo": [{"text": "Male"}]}], {"refText": "Male: ≥120 g/L"}),
        (
            [{"low": LOW, "age": {"high": build_quantity(5, "years")}}],
            {"refText": "age ≤5 years: ≥120 g/L"},
        ),
        (
            [
                {"high": LOW, "type": build_concept("normal", "Normal")},
                {"low": HIGH, "type": {"text": "Toxic"}},
            ],
            {"refHigh": 120, "refText": "Normal: ≤120 g/L; Toxic: ≥160 g/L"},
        ),
    ],
)
def test_range_has_limits_only_if_they_are_comparable(ranges, expected):
    analyte = convert_analyte(referenceRange=ranges)

    assert analyte == {"name": "Hemoglobin", "value": 112, "unit": "g/L", **expected}


@pytest.mark.parametrize(
    ("interpretation", "expected_flag"),
    [
        (build_concept("HH"), "high"),
        (build_concept("L"), "low"),
        (build_concept("A"), "abnormal"),
        (build_concept("N"), None),
        (build_concept("H", system="urn:local:hemolysed"), None),
    ],
)
def test_interpretation_becomes_lab_flag(interpretation, expected_flag):
    assert convert_analyte(interpretation=[interpretation]).get("labFlag") == expected_flag


@pytest.mark.parametrize(
    ("code", "expected_unit"),
    [("10*9/L", "10⁹/L"), ("m[IU]/L", "mIU/L"), ("mL/min/{1.73m2}", "mL/min/1.73m2"), ("1", None)],
)
def test_unit_loses_ucum_markup(code, expected_unit):
    assert convert_analyte(valueQuantity={"value": 1, "code": code}).get("unit") == expected_unit


def test_components_become_analytes():
    components = [{"code": {"text": name}, "valueString": "Trace"} for name in ("Protein", "Blood")]

    document = convert_document({**HEMOGLOBIN, "valueQuantity": None, "component": components})

    assert list_names(document) == ["Protein", "Blood"]


def test_nested_panels_become_one_result():
    document = convert_document(
        build_panel("inner", 1), build_panel("outer", "inner", 2), HEMOGLOBIN, IRON
    )

    assert (document["title"], list_names(document)) == ("outer", ["Hemoglobin", "Iron"])


def test_members_of_finding_are_named_after_it():
    culture = build_panel("Culture", 2, valueCodeableConcept={"text": "E. coli"})

    assert list_names(convert_document(culture, IRON)) == ["Culture", "E. coli: Iron"]


def test_cyclic_panels_lose_no_value():
    document = convert_document(build_panel("a", "b", 1), build_panel("b", "a"), HEMOGLOBIN)

    assert list_names(document) == ["Hemoglobin"]


def test_observations_without_report_are_grouped_by_sampling_time():
    same_instant = {**IRON, "effectiveDateTime": UTC_TIME}
    later = {**IRON, "id": "3", "effectiveDateTime": "2025-04-01"}

    documents = convert_documents(HEMOGLOBIN, same_instant, later)

    assert list(map(list_names, documents)) == [["Hemoglobin", "Iron"], ["Iron"]]


def test_one_preliminary_value_makes_sample_preliminary():
    document = convert_document(HEMOGLOBIN, {**IRON, "status": "preliminary"})

    assert document["status"] == "preliminary"


def test_report_without_category_is_recognized_by_its_results():
    assert convert_document({**REPORT, "category": None}, HEMOGLOBIN)["title"] == "Blood count"


@pytest.mark.parametrize("categories", [[], ["34117-2"], ["LAB", "CT"]])
def test_other_report_is_skipped(categories):
    report = {**REPORT, "category": list(map(build_concept, categories)), "conclusion": "Normal"}

    assert list_skips(report) == [("DiagnosticReport", "notLaboratory", 1)]


def test_vital_sign_is_skipped():
    pulse = {**HEMOGLOBIN, "category": [build_concept("vital-signs")]}

    assert list_skips(pulse) == [("Observation", "notLaboratory", 1)]


def test_report_without_any_result_is_skipped():
    assert list_skips(REPORT) == [("DiagnosticReport", "noResult", 1)]


@pytest.mark.parametrize(
    "others",
    [
        [],
        [{**IRON, "valueQuantity": {"value": "1,5"}}],
        [{**IRON, "valueQuantity": None, "dataAbsentReason": {"text": "Hemolysed"}}],
    ],
)
def test_report_says_how_many_results_are_missing(others):
    report = {**REPORT, "result": [*REPORT["result"], build_reference("Observation/2")]}

    document = convert_document(report, HEMOGLOBIN, *others)

    assert document["payload"]["extraFields"] == [{"label": "Results not included", "value": 1}]


@pytest.mark.parametrize("status", ["entered-in-error", "cancelled"])
def test_retracted_value_is_left_out(status):
    assert list_names(convert_document(HEMOGLOBIN, {**IRON, "status": status})) == ["Hemoglobin"]


def test_values_of_report_entered_in_error_are_left_out():
    assert convert_documents({**REPORT, "status": "entered-in-error"}, HEMOGLOBIN) == []


def test_cancelled_report_has_no_values():
    document = convert_document({**REPORT, "status": "cancelled"}, HEMOGLOBIN)

    assert (document["status"], list_names(document)) == ("cancelled", [])


def test_note_is_labelled_with_its_analyte():
    document = convert_document(HEMOGLOBIN, {**IRON, "note": [{"text": "Hemolysed<br>Repeat"}]})

    assert document["payload"]["extraFields"] == [{"label": "Iron", "value": "Hemolysed\nRepeat"}]
