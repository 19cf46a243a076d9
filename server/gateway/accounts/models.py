import uuid
from datetime import datetime

from sqlalchemy import ColumnElement, ForeignKey, and_
from sqlalchemy.orm import Mapped, mapped_column

from gateway.citizens.models import Citizen
from gateway.database import Base


class Account(Base):
    __tablename__ = "accounts"

    citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id), primary_key=True)
    password_hash: Mapped[str]


class AccountToken(Base):
    """A bearer token that was issued through one e-mail address."""

    __abstract__ = True

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    citizen_id: Mapped[str] = mapped_column(ForeignKey(Citizen.id), index=True)
    email: Mapped[str]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    @classmethod
    def has_current_email(cls) -> ColumnElement[bool]:
        """The join condition with `Citizen`, which fails once the enrolled address changes."""
        return and_(cls.citizen_id == Citizen.id, cls.email == Citizen.email)


class PasswordLink(AccountToken):
    __tablename__ = "password_links"

    used_at: Mapped[datetime | None]


class SignInChallenge(AccountToken):
    """A browser that gave the right password. The code is null until the worker has mailed it."""

    __tablename__ = "sign_in_challenges"

    id: Mapped[uuid.UUID] = mapped_column(unique=True)
    code_hash: Mapped[bytes | None]
    code_expires_at: Mapped[datetime | None]


class WebSession(AccountToken):
    __tablename__ = "web_sessions"

    created_at: Mapped[datetime]


class AttemptCounter(Base):
    """The attempts at one action for one e-mail address, enrolled or not, in a fixed window."""

    __tablename__ = "attempt_counters"

    key_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
