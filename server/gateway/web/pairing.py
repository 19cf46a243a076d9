"""The page that shows a pairing code, and the status that its script polls."""

from typing import Annotated

import qrcode
from fastapi import Path, Request, Response
from markupsafe import Markup
from qrcode.image.svg import SvgPathFillImage

from gateway.devices import service
from gateway.settings import CurrentSettings
from gateway.web.page_route import (
    CurrentSession,
    PageConnection,
    PassiveSession,
    create_page_router,
)
from gateway.web.rendering import redirect_to, render_page

router = create_page_router()


def render_qr_code(payload: str) -> Markup:
    return Markup(qrcode.make(payload, image_factory=SvgPathFillImage).to_string().decode())


@router.get("/link-phone")
async def show_pairing_code(
    request: Request, session: CurrentSession, connection: PageConnection, settings: CurrentSettings
) -> Response:
    # Only a code's hash is stored, so each view needs a code of its own.
    code = await service.create_pairing_code(
        connection, citizen_id=session.citizen_id, settings=settings
    )
    return render_page(
        request,
        "link_phone.html",
        session=session,
        payload=code.payload,
        qr_code=render_qr_code(code.payload),
        token_hash=service.hash_pairing_payload(code.payload).hex(),
        ttl_seconds=settings.pairing_code_ttl_seconds,
    )


@router.post("/link-phone")
async def replace_pairing_code(session: CurrentSession, connection: PageConnection) -> Response:
    await service.expire_pairing_codes(connection, citizen_id=session.citizen_id)
    return redirect_to("/link-phone")


@router.get("/link-phone/{token_hash}")
async def get_pairing_state(
    token_hash: Annotated[str, Path(pattern="^[0-9a-f]{64}$")],
    session: PassiveSession,
    connection: PageConnection,
) -> dict[str, str | None]:
    state = await service.get_pairing_state(
        connection, citizen_id=session.citizen_id, token_hash=bytes.fromhex(token_hash)
    )
    return {"status": state.status, "deviceName": state.device_name}
