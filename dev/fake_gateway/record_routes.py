"""The phone's routes for linking, and for reading the record and the library."""

import uuid
from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Query, Response

from dev.fake_gateway.scenario import CurrentScenario
from gateway.citizens.schemas import ProfileList
from gateway.devices.errors import UnreadableCodeError
from gateway.devices.schemas import DeviceLink, LinkRequest, Revisions
from gateway.documents.router import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from gateway.documents.schemas import DocumentPage, DocumentType
from gateway.errors import NotFoundError
from gateway.library.schemas import LibraryTopicList

router = APIRouter()


@router.post("/link", status_code=201)
async def link_device(body: LinkRequest, scenario: CurrentScenario) -> DeviceLink:
    if not body.payload.startswith("ANAMNA1:"):
        raise UnreadableCodeError
    device_id = uuid.uuid4()
    return DeviceLink(
        device_credential=f"fake-credential-{device_id}",
        device_id=device_id,
        citizen_id=scenario.citizen_id,
        linked_at=datetime.now(UTC),
    )


@router.delete("/link", status_code=204)
async def unlink_device() -> None:
    """Do nothing: a test finds the call among the scenario's requests."""


@router.get("/revisions", response_model_exclude_none=True)
async def get_revisions(scenario: CurrentScenario) -> Revisions:
    return scenario.get_revisions()


@router.get("/profiles")
async def list_profiles(scenario: CurrentScenario) -> ProfileList:
    return ProfileList(items=scenario.state.profiles)


@router.get("/documents", response_model_exclude_unset=True)
async def list_documents(
    scenario: CurrentScenario,
    profile_id: Annotated[str, Query(alias="profileId")],
    document_type: Annotated[DocumentType | None, Query(alias="type")] = None,
    since: Annotated[int, Query(ge=0)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> DocumentPage:
    if profile_id not in {profile.id for profile in scenario.state.profiles}:
        raise NotFoundError
    versions = [
        version
        for (owner_id, _), version in scenario.document_versions.items()
        if owner_id == profile_id and version.revision > since
    ]
    versions.sort(key=lambda version: version.revision)
    page = versions[: min(limit, scenario.state.page_size)]
    has_more = len(page) < len(versions)
    profile_revision = scenario.profile_revisions.get(profile_id, 0)
    documents = [version.document for version in page if version.document]
    return DocumentPage(
        items=[
            # Like the gateway, serve both lists even if the fixture omits them.
            item.model_copy(
                update={"diagnosis_codes": item.diagnosis_codes, "attachments": item.attachments}
            )
            for item in documents
            if document_type in (None, item.type)
        ],
        deleted_ids=[version.id for version in page if not version.document],
        next_cursor=page[-1].revision if has_more else profile_revision,
        has_more=has_more,
    )


@router.get("/documents/{document_id}/attachments/{attachment_id}")
async def download_attachment(
    document_id: str, attachment_id: str, scenario: CurrentScenario
) -> Response:
    attachments = scenario.get_document(document_id).attachments
    attachment = next((item for item in attachments if item.id == attachment_id), None)
    content = scenario.state.attachment_contents.get(attachment_id)
    if attachment is None or content is None:
        raise NotFoundError
    return Response(content, media_type=attachment.content_type)


@router.get("/library")
async def list_topics(
    scenario: CurrentScenario, query: Annotated[str, Query(alias="q")] = ""
) -> LibraryTopicList:
    """Match by substring, in the order of the fixtures."""
    substring = query.strip().casefold()
    return LibraryTopicList(
        items=[
            topic
            for topic in scenario.state.topics
            if substring in " ".join([topic.title, topic.summary, *topic.codes]).casefold()
        ]
    )
