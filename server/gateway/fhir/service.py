"""Imports a FHIR bundle into one citizen's record."""

from collections import Counter
from functools import partial

from sqlalchemy.ext.asyncio import AsyncConnection
from starlette.concurrency import run_in_threadpool

from gateway.citizens.clinical_summary import merge_facts, update_clinical_summary
from gateway.citizens.schemas import ClinicalSummary
from gateway.citizens.service import get_record_holder
from gateway.documents import ingestion
from gateway.documents.locations import lock_documents
from gateway.fhir.conversion import Conversion, convert_bundle
from gateway.fhir.phrases import Translator
from gateway.fhir.sample_merging import find_stored_sample_ids, merge_sample
from gateway.fhir.schemas import ImportResult
from gateway.schemas import MAX_BATCH_ITEMS


def merge_summary(conversion: Conversion, stored: ClinicalSummary) -> ClinicalSummary:
    return ClinicalSummary(
        **{
            name: merge_facts(getattr(stored, name), facts, conversion.retracted_source_ids)
            for name, facts in conversion.facts.items()
        }
    )


async def import_bundle(
    connection: AsyncConnection, *, citizen_id: str, content: bytes
) -> ImportResult:
    holder = await get_record_holder(connection, citizen_id=citizen_id)
    conversion = await run_in_threadpool(convert_bundle, content, holder)
    documents, retracted_ids = dict(conversion.documents), set(conversion.retracted_document_ids)
    sample_ids = conversion.sample_ids.union(
        await find_stored_sample_ids(
            connection, profile_id=holder.profile_id, versions=conversion.observation_versions
        )
    )

    # Every id is locked in one call, before the first batch locks the profile.
    stored_versions = await lock_documents(
        connection, document_ids=[*documents, *retracted_ids, *sample_ids]
    )
    for document_id in sorted(sample_ids):
        merged = merge_sample(
            stored_versions[document_id],
            documents.get(document_id),
            versions=conversion.observation_versions,
            general_title=Translator(holder.language).translate("labResult"),
        )
        if merged:
            documents[document_id] = merged
        else:
            retracted_ids.add(document_id)

    changes = []
    pending = list(documents.values())
    # In batches, so that serializing a large record does not block the event loop.
    for start in range(0, len(pending), MAX_BATCH_ITEMS):
        batch = pending[start : start + MAX_BATCH_ITEMS]
        changes += await ingestion.ingest_documents(connection, documents=batch)
    deleted_ids = [item for item in sorted(retracted_ids) if stored_versions[item].body]
    for document_id in deleted_ids:
        await ingestion.delete_document(
            connection, document_id=document_id, deleted_at=conversion.updated_at
        )
    await update_clinical_summary(
        connection, profile_id=holder.profile_id, apply_change=partial(merge_summary, conversion)
    )

    return ImportResult(
        **dict(ingestion.count_changes(changes, document_count=len(pending))),
        deleted_count=len(deleted_ids),
        document_counts=Counter(document.type for document in pending),
        clinical_summary_counts={name: len(facts) for name, facts in conversion.facts.items()},
        skipped=conversion.skipped,
    )
