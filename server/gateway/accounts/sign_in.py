"""The two steps of signing in: the password, then an e-mailed code."""

import hmac
import uuid
from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement, delete, insert, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.accounts import attempts, credentials, errors
from gateway.accounts.models import Account, SignInChallenge
from gateway.accounts.sessions import create_session
from gateway.citizens.models import Citizen
from gateway.outbox.service import enqueue_message
from gateway.settings import Settings
from gateway.tokens import generate_token, hash_token

SIGN_IN_CODE_MESSAGE = "sign_in_code"
CODE_LIFETIME = timedelta(minutes=10)
CHALLENGE_LIFETIME = timedelta(minutes=30)


async def start_sign_in(connection: AsyncConnection, *, email: str, password: str) -> str:
    """Check `password`, queue a code, and return the token of the browser's challenge."""
    if not password:
        raise errors.MissingPasswordError
    await attempts.count_attempt(connection, limit=attempts.PASSWORD_LIMIT, email=email)
    result = await connection.execute(select(Account).join(Citizen).where(Citizen.email == email))
    account = result.first()
    is_correct = await credentials.verify_password(password, account and account.password_hash)
    if account is None or not is_correct:
        raise errors.WrongPasswordError
    await attempts.reset_attempts(connection, limit=attempts.PASSWORD_LIMIT, email=email)

    challenge_id = uuid.uuid4()
    await request_code(connection, challenge_id=challenge_id, email=email)
    token = generate_token()
    await connection.execute(
        insert(SignInChallenge).values(
            id=challenge_id,
            token_hash=hash_token(token),
            citizen_id=account.citizen_id,
            email=email,
            expires_at=datetime.now(UTC) + CHALLENGE_LIFETIME,
        )
    )
    return token


async def request_code(connection: AsyncConnection, *, challenge_id: uuid.UUID, email: str) -> None:
    await attempts.count_attempt(connection, limit=attempts.CODE_MAIL_LIMIT, email=email)
    await enqueue_message(
        connection, kind=SIGN_IN_CODE_MESSAGE, payload={"challengeId": str(challenge_id)}
    )


async def find_challenge(
    connection: AsyncConnection, *, condition: ColumnElement[bool]
) -> SignInChallenge | None:
    """Return the challenge that meets `condition`, if it can still be completed."""
    result = await connection.execute(
        select(SignInChallenge)
        .join(Citizen, SignInChallenge.has_current_email())
        .where(condition, SignInChallenge.expires_at > datetime.now(UTC))
    )
    row = result.first()
    return None if row is None else SignInChallenge(**row._asdict())


async def get_challenge(connection: AsyncConnection, *, token: str) -> SignInChallenge:
    challenge = await find_challenge(
        connection, condition=SignInChallenge.token_hash == hash_token(token)
    )
    if challenge is None:
        raise errors.EndedChallengeError
    return challenge


async def complete_sign_in(
    connection: AsyncConnection, *, challenge: SignInChallenge, code: str, settings: Settings
) -> str:
    """Check `code`, consume `challenge`, and return the token of a new session."""
    code = credentials.parse_code(code)
    await attempts.count_attempt(connection, limit=attempts.CODE_LIMIT, email=challenge.email)
    code_hash = credentials.hash_code(code, challenge_id=challenge.id, settings=settings)
    if challenge.code_expires_at is not None and challenge.code_expires_at <= datetime.now(UTC):
        raise errors.ExpiredSignInCodeError
    if not hmac.compare_digest(code_hash, challenge.code_hash or b""):
        raise errors.WrongCodeError

    for limit in (attempts.CODE_LIMIT, attempts.CODE_MAIL_LIMIT):
        await attempts.reset_attempts(connection, limit=limit, email=challenge.email)
    result = await connection.execute(
        delete(SignInChallenge).where(SignInChallenge.id == challenge.id)
    )
    if result.rowcount == 0:
        raise errors.EndedChallengeError
    return await create_session(connection, citizen_id=challenge.citizen_id, email=challenge.email)
