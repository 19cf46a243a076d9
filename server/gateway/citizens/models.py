from datetime import date
from typing import Any

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from gateway.database import Base


class Citizen(Base):
    __tablename__ = "citizens"
    # Deferred, so that one batch can move an address from one citizen to another.
    __table_args__ = (UniqueConstraint("email", deferrable=True, initially="DEFERRED"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str | None]
    language: Mapped[str]
    revision: Mapped[int] = mapped_column(server_default="0")


class Profile(Base):
    __tablename__ = "profiles"

    id: Mapped[str] = mapped_column(primary_key=True)
    citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id), unique=True)
    display_name: Mapped[str]
    birth_date: Mapped[date]
    clinical_summary: Mapped[dict[str, Any]]
    revision: Mapped[int] = mapped_column(server_default="0")


class ProfileAccess(Base):
    """One row for each profile that a citizen may read: their own, and each listed child's."""

    __tablename__ = "profile_access"

    citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id), primary_key=True)
    profile_id: Mapped[str] = mapped_column(ForeignKey(Profile.id), primary_key=True, index=True)


class SyncState(Base):
    """A single row, with the values that all phones share."""

    __tablename__ = "sync_state"

    sync_epoch: Mapped[str] = mapped_column(primary_key=True)
    broadcast_revision: Mapped[int] = mapped_column(server_default="0")
