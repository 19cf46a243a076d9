"""`WS /updates`. A mode applies to it unless `modeRoute` limits the mode to a route."""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status

from dev.fake_gateway.faults import CAPTIVE_PORTAL_STATUS_CODES, CREDENTIAL_ERRORS
from dev.fake_gateway.scenario import CurrentScenario, Scenario
from gateway.updates.schemas import UNAUTHORIZED_CLOSE_CODE, AuthenticationMessage, ChangeMessage

UNREACHABLE_MODES = {"offline", "unavailable", *CAPTIVE_PORTAL_STATUS_CODES}

router = APIRouter()


async def send_changes(websocket: WebSocket, scenario: Scenario) -> None:
    sent_revisions = None
    while True:
        mode = "online" if scenario.state.mode_route else scenario.state.mode
        if mode in CREDENTIAL_ERRORS:
            return await websocket.close(UNAUTHORIZED_CLOSE_CODE, CREDENTIAL_ERRORS[mode].code)
        if mode in UNREACHABLE_MODES:
            return await websocket.close(status.WS_1011_INTERNAL_ERROR)
        if scenario.get_revisions() == sent_revisions:
            await scenario.wait_for_update()
        else:
            sent_revisions = scenario.get_revisions()
            await websocket.send_text(ChangeMessage().model_dump_json())


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket, scenario: CurrentScenario) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        AuthenticationMessage.model_validate_json(await websocket.receive_text())
        sender = asyncio.create_task(send_changes(websocket, scenario))
        # The phone sends nothing more, so the next message is its disconnection.
        await websocket.receive()
        sender.cancel()
