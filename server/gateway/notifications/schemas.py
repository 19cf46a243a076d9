from typing import Annotated, Literal

from pydantic import Field

from gateway.documents.schemas import DocumentType
from gateway.schemas import MAX_BATCH_ITEMS, Identifier, Language, Name, Schema, Text, UtcDatetime

NotificationKind = Literal["newDocument", "referralStatus", "reportStatus", "system"]


class NotificationText(Schema):
    title: Annotated[Name, Field(max_length=200)]
    body: Annotated[Text, Field(max_length=5000)]


class SystemNotification(Schema):
    id: Identifier
    citizen_id: Identifier | None = Field(description="Required; null makes it a broadcast.")
    texts: dict[Language, NotificationText] = Field(min_length=1)


class Notification(Schema):
    id: str
    citizen_id: str
    profile_id: str | None
    kind: NotificationKind
    title: str = Field(description="The document's title, or the system message's.")
    body: str = Field(
        description="The document's facility, the report status's message, or the system message."
    )
    target_id: str | None = Field(description="The document's id, or the report's.")
    read: bool
    created_at: UtcDatetime
    document_type: DocumentType | None = None
    status: str | None = Field(default=None, description="The referral's or report's new status.")
    is_correction: bool = Field(
        default=False, description="True if a newDocument is a new version of a known document."
    )
    texts: dict[Language, NotificationText] | None = Field(
        default=None, description="A system message in each language that it was sent in."
    )


class NotificationList(Schema):
    items: list[Notification] = Field(description="Newest first.")


class NotificationIds(Schema):
    ids: list[Identifier] = Field(max_length=MAX_BATCH_ITEMS)
