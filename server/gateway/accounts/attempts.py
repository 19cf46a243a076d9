"""Attempt limits per e-mail address, shared by all processes through the database."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.accounts.errors import TooManyAttemptsError
from gateway.accounts.models import AttemptCounter
from gateway.tokens import hash_token

ATTEMPT_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class AttemptLimit:
    action: str
    max_attempt_count: int


PASSWORD_LIMIT = AttemptLimit("check_password", 5)
CODE_LIMIT = AttemptLimit("check_code", 5)
CODE_MAIL_LIMIT = AttemptLimit("send_code", 5)
LINK_MAIL_LIMIT = AttemptLimit("send_link", 3)


def hash_counter_key(limit: AttemptLimit, email: str) -> bytes:
    return hash_token(f"{limit.action}:{email}")


async def count_attempt(connection: AsyncConnection, *, limit: AttemptLimit, email: str) -> None:
    """Count an attempt, and raise past `limit`. The caller commits even if the attempt fails."""
    now = datetime.now(UTC)
    is_expired = AttemptCounter.expires_at <= now
    expires_at = now + ATTEMPT_WINDOW
    result = await connection.execute(
        insert(AttemptCounter)
        .values(key_hash=hash_counter_key(limit, email), attempt_count=1, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[AttemptCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=AttemptCounter.attempt_count + 1),
                "expires_at": case((is_expired, expires_at), else_=AttemptCounter.expires_at),
            },
        )
        .returning(AttemptCounter.attempt_count, AttemptCounter.expires_at)
    )
    counter = result.one()
    if counter.attempt_count > limit.max_attempt_count:
        raise TooManyAttemptsError(math.ceil((counter.expires_at - now).total_seconds()))


async def reset_attempts(connection: AsyncConnection, *, limit: AttemptLimit, email: str) -> None:
    await connection.execute(
        delete(AttemptCounter).where(AttemptCounter.key_hash == hash_counter_key(limit, email))
    )
