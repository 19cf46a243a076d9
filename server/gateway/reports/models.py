from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gateway.citizens.models import Citizen, Profile
from gateway.database import Base

OPEN_STATUSES = ("submitted", "underReview")


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "submitted_by_citizen_id", "created_at"),
        # With the profile, so that a misfiled document's report does not follow it to its owner.
        Index(
            "reports_one_open_per_document_idx",
            "profile_id",
            "document_id",
            unique=True,
            postgresql_where=text(f"status IN {OPEN_STATUSES}"),
        ),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    document_id: Mapped[str]
    profile_id: Mapped[str] = mapped_column(ForeignKey(Profile.id), index=True)
    submitted_by_citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id))
    contact_phone: Mapped[str]
    contact_email: Mapped[str]
    comment: Mapped[str]
    status: Mapped[str]
    status_history: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    document_snapshot: Mapped[dict[str, Any]]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
