from fastapi import APIRouter

from gateway.contacts import service
from gateway.contacts.schemas import ContactDetails, ContactsInput
from gateway.database import Connection
from gateway.devices.authorization import CurrentCaller
from gateway.errors import NotFoundError

router = APIRouter(tags=["contacts"])


@router.get("/contacts")
async def get_contacts(caller: CurrentCaller, connection: Connection) -> ContactDetails:
    contacts = await service.find_contacts(connection, citizen_id=caller.citizen_id)
    if contacts is None:
        raise NotFoundError("No contact details are saved.")
    return contacts


@router.put("/contacts")
async def save_contacts(
    body: ContactsInput, caller: CurrentCaller, connection: Connection
) -> ContactDetails:
    return await service.save_contacts(
        connection, citizen_id=caller.citizen_id, phone=body.phone, email=body.email
    )


@router.delete("/contacts", status_code=204)
async def delete_contacts(caller: CurrentCaller, connection: Connection) -> None:
    await service.delete_contacts(connection, citizen_id=caller.citizen_id)
