"""Pairing codes, linking and revocation."""

import re
import uuid
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Literal

from sqlalchemy import ColumnElement, delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.revisions import get_citizen_topic, publish_changes
from gateway.devices import schemas
from gateway.devices.credentials import CredentialClaims, encode_credential
from gateway.devices.errors import ExpiredCodeError, UnreadableCodeError, UsedCodeError
from gateway.devices.models import Device, PairingCode
from gateway.errors import NotFoundError
from gateway.logs import logger
from gateway.outbox.service import enqueue_message
from gateway.settings import Settings
from gateway.tokens import generate_token, hash_token

PAYLOAD_PREFIX = "ANAMNA1:"
PAYLOAD_PATTERN = re.compile(PAYLOAD_PREFIX + "([A-Z2-7]{52})")
DEVICE_LINKED_MESSAGE = "device_linked"


@dataclass(frozen=True)
class LinkedDevice:
    id: uuid.UUID
    name: str
    linked_at: datetime


@dataclass(frozen=True)
class PairingState:
    status: Literal["waiting", "expired", "linked"]
    device_name: str | None = None


async def create_pairing_code(
    connection: AsyncConnection, *, citizen_id: str, settings: Settings
) -> schemas.PairingCode:
    token = generate_token()
    expires_at = datetime.now(UTC) + timedelta(seconds=settings.pairing_code_ttl_seconds)
    await connection.execute(
        insert(PairingCode).values(
            token_hash=hash_token(token), citizen_id=citizen_id, expires_at=expires_at
        )
    )
    return schemas.PairingCode(payload=PAYLOAD_PREFIX + token, expires_at=expires_at)


def hash_pairing_payload(payload: str) -> bytes:
    """Hash the token in `payload`, ignoring the case and whitespace of a typed or pasted code."""
    match = PAYLOAD_PATTERN.fullmatch("".join(payload.split()).upper())
    if match is None:
        raise UnreadableCodeError
    return hash_token(match[1])


async def get_pairing_state(
    connection: AsyncConnection, *, citizen_id: str, token_hash: bytes
) -> PairingState:
    result = await connection.execute(
        select(PairingCode.expires_at, Device.name)
        .outerjoin(Device, Device.id == PairingCode.device_id)
        .where(PairingCode.token_hash == token_hash, PairingCode.citizen_id == citizen_id)
    )
    code = result.first()
    if code is not None and code.name is not None:
        return PairingState("linked", device_name=code.name)
    if code is not None and code.expires_at > datetime.now(UTC):
        return PairingState("waiting")
    return PairingState("expired")


async def expire_pairing_codes(connection: AsyncConnection, *, citizen_id: str) -> None:
    now = datetime.now(UTC)
    await connection.execute(
        update(PairingCode)
        .where(PairingCode.citizen_id == citizen_id, PairingCode.expires_at > now)
        .values(expires_at=now)
    )


async def link_device(
    connection: AsyncConnection, *, payload: str, device_name: str, settings: Settings
) -> schemas.DeviceLink:
    is_scanned_code = PairingCode.token_hash == hash_pairing_payload(payload)
    result = await connection.execute(select(PairingCode).where(is_scanned_code).with_for_update())
    code = result.first()
    now = datetime.now(UTC)
    if code is None:
        raise UnreadableCodeError
    if code.device_id is not None:
        raise UsedCodeError
    if code.expires_at <= now:
        raise ExpiredCodeError

    claims = CredentialClaims(device_id=uuid.uuid4(), secret=generate_token())
    await connection.execute(
        insert(Device).values(
            id=claims.device_id,
            citizen_id=code.citizen_id,
            name=device_name.strip(),
            secret_hash=hash_token(claims.secret),
            linked_at=now,
        )
    )
    await connection.execute(
        update(PairingCode).where(is_scanned_code).values(device_id=claims.device_id)
    )
    await enqueue_message(
        connection, kind=DEVICE_LINKED_MESSAGE, payload={"deviceId": str(claims.device_id)}
    )
    return schemas.DeviceLink(
        device_credential=encode_credential(claims, settings),
        device_id=claims.device_id,
        citizen_id=code.citizen_id,
        linked_at=now,
    )


async def list_devices(connection: AsyncConnection, *, citizen_id: str) -> list[LinkedDevice]:
    """Return the citizen's devices that are not revoked, newest first."""
    result = await connection.execute(
        select(Device.id, Device.name, Device.linked_at)
        .where(Device.citizen_id == citizen_id, Device.revoked_at.is_(None))
        .order_by(Device.linked_at.desc())
    )
    return [LinkedDevice(**row._asdict()) for row in result]


async def get_device(
    connection: AsyncConnection, *, citizen_id: str, device_id: uuid.UUID
) -> LinkedDevice:
    """Return the citizen's device `device_id`, even if it is revoked."""
    result = await connection.execute(
        select(Device.id, Device.name, Device.linked_at).where(
            Device.citizen_id == citizen_id, Device.id == device_id
        )
    )
    row = result.first()
    if row is None:
        raise NotFoundError
    return LinkedDevice(**row._asdict())


async def revoke_matching_devices(
    connection: AsyncConnection, *, condition: ColumnElement[bool]
) -> int:
    """Revoke the active devices that meet `condition`, and return their count."""
    result = await connection.execute(
        update(Device)
        .where(condition, Device.revoked_at.is_(None))
        .values(revoked_at=func.now())
        .returning(Device.id, Device.citizen_id)
    )
    devices = result.all()
    for device in devices:
        # A database restore undoes the revocation, and the operator repeats it from this line.
        logger.info("device_revoked", device_id=str(device.id))
    await publish_changes(
        connection, topics={get_citizen_topic(device.citizen_id) for device in devices}
    )
    return len(devices)


async def revoke_devices(
    connection: AsyncConnection, *, citizen_id: str, device_id: uuid.UUID | None = None
) -> None:
    """Revoke the citizen's device `device_id`, or all their devices and unused pairing codes."""
    condition = Device.citizen_id == citizen_id
    if device_id is None:
        await connection.execute(
            delete(PairingCode).where(
                PairingCode.citizen_id == citizen_id, PairingCode.device_id.is_(None)
            )
        )
    else:
        condition &= Device.id == device_id
    await revoke_matching_devices(connection, condition=condition)
