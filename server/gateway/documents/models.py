from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from gateway.citizens.models import Profile
from gateway.database import Base


class Document(Base):
    __tablename__ = "documents"
    __table_args__ = (Index(None, "profile_id", "revision"),)

    profile_id: Mapped[str] = mapped_column(ForeignKey(Profile.id), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int]
    type: Mapped[str]
    # The JSON exactly as it is served. NULL makes the row a tombstone.
    body: Mapped[str | None]


class DocumentLocation(Base):
    """Maps a document id to its latest profile. Its row lock serializes writes to that id."""

    __tablename__ = "document_locations"

    id: Mapped[str] = mapped_column(primary_key=True)
    profile_id: Mapped[str | None]
    # The record system's `updatedAt`, not the time of the write.
    updated_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
