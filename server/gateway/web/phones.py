"""Pages for listing linked phones and disconnecting one."""

import uuid
from typing import Annotated

from fastapi import Depends, Request, Response

from gateway.devices import service
from gateway.devices.service import LinkedDevice
from gateway.web.page_route import CurrentSession, PageConnection, create_page_router
from gateway.web.rendering import redirect_to, render_page

router = create_page_router()


async def get_device(
    device_id: uuid.UUID, session: CurrentSession, connection: PageConnection
) -> LinkedDevice:
    return await service.get_device(connection, citizen_id=session.citizen_id, device_id=device_id)


OwnDevice = Annotated[LinkedDevice, Depends(get_device)]


@router.get("/phones")
async def show_phones(
    request: Request, session: CurrentSession, connection: PageConnection, notice: str = ""
) -> Response:
    devices = await service.list_devices(connection, citizen_id=session.citizen_id)
    return render_page(request, "phones.html", session=session, devices=devices, notice=notice)


@router.get("/phones/{device_id}/disconnect")
async def show_disconnect_form(
    request: Request, session: CurrentSession, device: OwnDevice
) -> Response:
    return render_page(request, "disconnect.html", session=session, device=device)


@router.post("/phones/{device_id}/disconnect")
async def disconnect_phone(
    session: CurrentSession, device: OwnDevice, connection: PageConnection
) -> Response:
    await service.revoke_devices(connection, citizen_id=session.citizen_id, device_id=device.id)
    return redirect_to("/phones?notice=disconnected")
