"""The phone number and e-mail address that go with a citizen's reports."""

from datetime import UTC, datetime

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.revisions import increment_citizen_revisions
from gateway.contacts import schemas
from gateway.contacts.models import ContactDetails
from gateway.database import build_upsert


async def find_contacts(
    connection: AsyncConnection, *, citizen_id: str
) -> schemas.ContactDetails | None:
    result = await connection.execute(
        select(ContactDetails).where(ContactDetails.citizen_id == citizen_id)
    )
    row = result.mappings().first()
    return schemas.ContactDetails.model_validate(row) if row else None


async def save_contacts(
    connection: AsyncConnection, *, citizen_id: str, phone: str, email: str
) -> schemas.ContactDetails:
    await increment_citizen_revisions(connection, citizen_ids=[citizen_id])
    contacts = schemas.ContactDetails(
        citizen_id=citizen_id, phone=phone, email=email, updated_at=datetime.now(UTC)
    )
    await connection.execute(
        build_upsert(ContactDetails, "phone", "email", "updated_at"), dict(contacts)
    )
    return contacts


async def delete_contacts(connection: AsyncConnection, *, citizen_id: str) -> None:
    await increment_citizen_revisions(connection, citizen_ids=[citizen_id])
    await connection.execute(delete(ContactDetails).where(ContactDetails.citizen_id == citizen_id))
