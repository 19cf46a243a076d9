from datetime import datetime
from typing import Any

from sqlalchemy import ForeignKey, Identity, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from gateway.citizens.models import Citizen, Profile
from gateway.database import Base


class Notification(Base):
    """One row per event, however many citizens see it. It holds no text of its target.

    It is for `citizen_id` if that is set, otherwise for whoever may read `profile_id`, and for
    everyone if both are NULL.
    """

    __tablename__ = "notifications"
    __table_args__ = (
        Index(
            None, "citizen_id", "sequence_number", postgresql_where=text("citizen_id IS NOT NULL")
        ),
        Index(None, "profile_id", "sequence_number", postgresql_where=text("citizen_id IS NULL")),
    )

    id: Mapped[str] = mapped_column(primary_key=True)
    # Orders the rows of one transaction, which share `created_at`.
    sequence_number: Mapped[int] = mapped_column(Identity())
    citizen_id: Mapped[str | None] = mapped_column(ForeignKey(Citizen.id))
    profile_id: Mapped[str | None] = mapped_column(ForeignKey(Profile.id))
    kind: Mapped[str]
    document_id: Mapped[str | None]
    report_id: Mapped[str | None]
    status: Mapped[str | None]
    is_correction: Mapped[bool] = mapped_column(server_default="false")
    texts: Mapped[dict[str, Any] | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class NotificationRead(Base):
    __tablename__ = "notification_reads"

    citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id), primary_key=True)
    notification_id: Mapped[str] = mapped_column(ForeignKey(Notification.id), primary_key=True)
