import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gateway.citizens.models import Citizen
from gateway.database import Base


class Device(Base):
    __tablename__ = "devices"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id), index=True)
    name: Mapped[str]
    secret_hash: Mapped[bytes]
    linked_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]


class PairingCode(Base):
    __tablename__ = "pairing_codes"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    device_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey(Device.id))
