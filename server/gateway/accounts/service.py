"""Sets and resets passwords, through single-use e-mailed links."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.accounts import attempts, credentials
from gateway.accounts.errors import ExpiredLinkError, UnknownLinkError, UsedLinkError
from gateway.accounts.models import Account, PasswordLink, SignInChallenge, WebSession
from gateway.citizens.models import Citizen
from gateway.citizens.revisions import lock_citizens
from gateway.database import build_upsert
from gateway.devices.service import expire_pairing_codes
from gateway.outbox.service import enqueue_message
from gateway.tokens import hash_token

PASSWORD_LINK_MESSAGE = "password_link"
PASSWORD_LINK_LIFETIME = timedelta(minutes=60)


async def set_password(connection: AsyncConnection, *, citizen_id: str, password: str) -> None:
    """Create the citizen's account, or replace its password."""
    await connection.execute(
        build_upsert(Account, "password_hash"),
        {"citizen_id": citizen_id, "password_hash": await credentials.hash_password(password)},
    )


async def request_password_link(connection: AsyncConnection, *, email: str) -> None:
    """Queue a link. The worker looks `email` up, so this call is the same for any address."""
    await attempts.count_attempt(connection, limit=attempts.LINK_MAIL_LIMIT, email=email)
    await enqueue_message(connection, kind=PASSWORD_LINK_MESSAGE, payload={"email": email})


async def get_password_link(connection: AsyncConnection, *, token: str) -> PasswordLink:
    """Return the link for `token`, or raise the reason that it cannot be used."""
    result = await connection.execute(
        select(PasswordLink)
        .join(Citizen, PasswordLink.has_current_email())
        .where(PasswordLink.token_hash == hash_token(token))
    )
    link = result.first()
    if link is None:
        raise UnknownLinkError
    if link.used_at is not None:
        raise UsedLinkError
    if link.expires_at <= datetime.now(UTC):
        raise ExpiredLinkError
    return PasswordLink(**link._asdict())


async def reset_password(
    connection: AsyncConnection, *, link: PasswordLink, password: str, confirmation: str
) -> None:
    """Set the password, consume the citizen's links, and sign out every browser."""
    credentials.validate_new_password(password, confirmation=confirmation, email=link.email)
    citizen_id = link.citizen_id
    await lock_citizens(connection, citizen_ids=[citizen_id])
    used_hashes = await connection.scalars(
        update(PasswordLink)
        .where(PasswordLink.citizen_id == citizen_id, PasswordLink.used_at.is_(None))
        .values(used_at=datetime.now(UTC))
        .returning(PasswordLink.token_hash)
    )
    if link.token_hash not in used_hashes.all():
        raise UsedLinkError

    await set_password(connection, citizen_id=citizen_id, password=password)
    # Counters, then challenges, then sessions: the order in which a sign-in locks them.
    for limit in (attempts.PASSWORD_LIMIT, attempts.CODE_LIMIT, attempts.CODE_MAIL_LIMIT):
        await attempts.reset_attempts(connection, limit=limit, email=link.email)
    for model in (SignInChallenge, WebSession):
        await connection.execute(delete(model).where(model.citizen_id == citizen_id))
    await expire_pairing_codes(connection, citizen_id=citizen_id)
