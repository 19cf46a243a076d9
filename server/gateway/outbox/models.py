from datetime import datetime
from typing import Any

from sqlalchemy import Identity, Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from gateway.database import Base


class OutboxMessage(Base):
    """A side effect to perform after its transaction commits. Delivery deletes the row."""

    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(None, "kind", "next_attempt_at", postgresql_where=text("failed_at IS NULL")),
    )

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    kind: Mapped[str]
    payload: Mapped[dict[str, Any]]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    failed_at: Mapped[datetime | None]
