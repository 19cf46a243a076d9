"""The sessions of signed-in browsers."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.accounts.models import WebSession
from gateway.citizens.models import Citizen, Profile
from gateway.devices.service import expire_pairing_codes
from gateway.tokens import generate_token, hash_token

IDLE_TIMEOUT = timedelta(minutes=15)
MAX_SESSION_AGE = timedelta(hours=8)


@dataclass(frozen=True)
class Session:
    token_hash: bytes
    citizen_id: str
    display_name: str


async def create_session(connection: AsyncConnection, *, citizen_id: str, email: str) -> str:
    token = generate_token()
    now = datetime.now(UTC)
    await connection.execute(
        insert(WebSession).values(
            token_hash=hash_token(token),
            citizen_id=citizen_id,
            email=email,
            created_at=now,
            expires_at=now + IDLE_TIMEOUT,
        )
    )
    return token


async def find_session(connection: AsyncConnection, *, token: str) -> Session | None:
    now = datetime.now(UTC)
    result = await connection.execute(
        select(WebSession.token_hash, WebSession.citizen_id, Profile.display_name)
        .join(Citizen, WebSession.has_current_email())
        .join(Profile, Profile.citizen_id == Citizen.id)
        .where(
            WebSession.token_hash == hash_token(token),
            WebSession.expires_at > now,
            WebSession.created_at > now - MAX_SESSION_AGE,
        )
    )
    row = result.first()
    return None if row is None else Session(**row._asdict())


async def extend_session(connection: AsyncConnection, *, session: Session) -> None:
    await connection.execute(
        update(WebSession)
        .where(WebSession.token_hash == session.token_hash)
        .values(expires_at=datetime.now(UTC) + IDLE_TIMEOUT)
    )


async def end_session(connection: AsyncConnection, *, session: Session) -> None:
    """Delete `session`, and expire any pairing code that its browser may still be showing."""
    await connection.execute(delete(WebSession).where(WebSession.token_hash == session.token_hash))
    await expire_pairing_codes(connection, citizen_id=session.citizen_id)
