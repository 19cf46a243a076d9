from typing import Any

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from gateway.citizens.models import Citizen
from gateway.database import Base


class UserRecord(Base):
    """A note or an entry. The key includes the author, so no id reaches another citizen's row."""

    __tablename__ = "user_records"
    __table_args__ = (Index(None, "citizen_id", "revision"),)

    citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id), primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[str]
    revision: Mapped[int]
    version_vector: Mapped[dict[str, Any]]
    # The installation that sent `attributes`.
    installation_id: Mapped[str]
    # NULL makes the row a tombstone.
    attributes: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class ChangeReceipt(Base):
    """The result of an installation's latest change to a record, which a replay gets again."""

    __tablename__ = "change_receipts"

    citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id), primary_key=True)
    installation_id: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True)
    sequence_number: Mapped[int]
    status: Mapped[str]
    revision: Mapped[int]
    conflict_copy_id: Mapped[str | None]
