"""Turns outbox messages into mail.

A link or code is generated here and only its hash is stored, so the outbox holds neither. The
hash is written after the send, so that a slow SMTP server keeps no row locked.
"""

import uuid
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Any

from sqlalchemy import insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.accounts.credentials import generate_code, hash_code
from gateway.accounts.mail_messages import compose_message
from gateway.accounts.mail_sender import MailSender
from gateway.accounts.models import PasswordLink, SignInChallenge
from gateway.accounts.service import PASSWORD_LINK_LIFETIME, PASSWORD_LINK_MESSAGE
from gateway.accounts.sign_in import CODE_LIFETIME, SIGN_IN_CODE_MESSAGE, find_challenge
from gateway.citizens.models import Citizen
from gateway.devices.models import Device
from gateway.devices.service import DEVICE_LINKED_MESSAGE
from gateway.outbox.service import Deliver
from gateway.settings import Settings
from gateway.tokens import generate_token, hash_token

MINUTE = timedelta(minutes=1)


@dataclass(frozen=True)
class MailDelivery:
    settings: Settings
    mail_sender: MailSender

    def get_handlers(self) -> dict[str, Deliver]:
        """Return the handler for each kind of outbox message."""
        return {
            PASSWORD_LINK_MESSAGE: self.send_password_link,
            SIGN_IN_CODE_MESSAGE: self.send_sign_in_code,
            DEVICE_LINKED_MESSAGE: self.send_device_notice,
        }

    async def send_mail(self, kind: str, *, email: str, language: str, **context: Any) -> None:
        await self.mail_sender(
            compose_message(kind, email=email, language=language, settings=self.settings, **context)
        )

    async def send_password_link(
        self, connection: AsyncConnection, payload: dict[str, Any]
    ) -> None:
        result = await connection.execute(select(Citizen).where(Citizen.email == payload["email"]))
        citizen = result.first()
        if citizen is None:
            return
        token = generate_token()
        await self.send_mail(
            PASSWORD_LINK_MESSAGE,
            email=citizen.email,
            language=citizen.language,
            url=f"{self.settings.public_url}/set-password?token={token}&language={citizen.language}",
            lifetime_minutes=PASSWORD_LINK_LIFETIME // MINUTE,
        )
        await connection.execute(
            insert(PasswordLink).values(
                token_hash=hash_token(token),
                citizen_id=citizen.id,
                email=citizen.email,
                expires_at=datetime.now(UTC) + PASSWORD_LINK_LIFETIME,
            )
        )

    async def send_sign_in_code(self, connection: AsyncConnection, payload: dict[str, Any]) -> None:
        is_requested = SignInChallenge.id == uuid.UUID(payload["challengeId"])
        challenge = await find_challenge(connection, condition=is_requested)
        if challenge is None:
            return
        result = await connection.execute(
            select(Citizen.language).where(Citizen.id == challenge.citizen_id)
        )
        code = generate_code()
        await self.send_mail(
            SIGN_IN_CODE_MESSAGE,
            email=challenge.email,
            language=result.scalar_one(),
            code=code,
            lifetime_minutes=CODE_LIFETIME // MINUTE,
        )
        code_expires_at = datetime.now(UTC) + CODE_LIFETIME
        await connection.execute(
            update(SignInChallenge)
            .where(is_requested)
            .values(
                code_hash=hash_code(code, challenge_id=challenge.id, settings=self.settings),
                code_expires_at=code_expires_at,
                expires_at=max(challenge.expires_at, code_expires_at),
            )
        )

    async def send_device_notice(
        self, connection: AsyncConnection, payload: dict[str, Any]
    ) -> None:
        result = await connection.execute(
            select(Device.name, Device.linked_at, Citizen.email, Citizen.language)
            .join(Citizen)
            .where(Device.id == uuid.UUID(payload["deviceId"]), Citizen.email.is_not(None))
        )
        device = result.first()
        if device is None:
            return
        await self.send_mail(
            DEVICE_LINKED_MESSAGE,
            email=device.email,
            language=device.language,
            url=f"{self.settings.public_url}/phones?language={device.language}",
            device=device,
        )
