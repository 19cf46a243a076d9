from collections import Counter
from datetime import UTC, datetime
from typing import get_args

import pytest
from pydantic_core import to_jsonable_python

from dev.demo_data.citizens import list_enrolments
from dev.demo_data.documents import list_written_documents
from dev.demo_data.generated_documents import generate_large_record
from gateway.citizens.schemas import CitizenBatch
from gateway.documents.schemas import DocumentType, document_adapter
from gateway.library.topic_files import BUNDLED_TOPICS_DIRECTORY, read_topics


@pytest.fixture(scope="module")
def documents():
    """Every demo document, validated by the gateway's schema."""
    items = to_jsonable_python(list_written_documents() + generate_large_record())
    return [document_adapter.validate_python(item) for item in items]


@pytest.fixture(scope="module")
def citizens():
    return CitizenBatch(citizens=to_jsonable_python(list_enrolments())).citizens


def test_every_document_belongs_to_an_enrolled_citizen(documents, citizens):
    assert {item.profile_id for item in documents} <= {item.profile_id for item in citizens}


def test_document_ids_are_unique(documents):
    id_counts = Counter(document.id for document in documents)

    assert [document_id for document_id, count in id_counts.items() if count > 1] == []


def test_no_document_is_issued_in_the_future(documents):
    assert max(document.issued_at for document in documents) < datetime.now(UTC)


@pytest.mark.parametrize("profile_id", ["p-1", "p-4", "p-6"])
def test_record_has_every_document_type(documents, profile_id):
    document_types = {item.type for item in documents if item.profile_id == profile_id}

    assert document_types == set(get_args(DocumentType))


def test_related_documents_are_in_the_same_record(documents):
    references = {
        (document.profile_id, related_id)
        for document in documents
        for related_id in document.payload.related_document_ids or []
    }

    assert references - {(document.profile_id, document.id) for document in documents} == set()


def test_every_diagnosis_has_a_library_topic(documents, citizens):
    topic_codes = tuple(
        code for topic in read_topics(BUNDLED_TOPICS_DIRECTORY) for code in topic.codes
    )
    summaries = [citizen.clinical_summary for citizen in citizens if citizen.clinical_summary]
    codes = {code for document in documents for code in document.diagnosis_codes}
    codes |= {condition.code for summary in summaries for condition in summary.conditions}

    assert {code for code in codes if not code.startswith(topic_codes)} == set()


def test_large_record_is_the_same_on_every_load():
    assert generate_large_record() == generate_large_record()
