from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from gateway.citizens.models import Citizen
from gateway.database import Base


class ContactDetails(Base):
    __tablename__ = "contact_details"

    citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id), primary_key=True)
    phone: Mapped[str]
    email: Mapped[str]
    updated_at: Mapped[datetime]
