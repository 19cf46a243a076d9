"""`WS /updates`: tells a phone that something changed, and nothing about the change."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from gateway.errors import GatewayError, InvalidCredentialError
from gateway.updates.listener import listen_for_changes
from gateway.updates.schemas import UNAUTHORIZED_CLOSE_CODE, AuthenticationMessage, ChangeMessage
from gateway.updates.service import ChangeWatcher

AUTHENTICATION_TIMEOUT_SECONDS = 10
CHANGE_MESSAGE = ChangeMessage().model_dump_json()


@asynccontextmanager
async def run_change_listener(app: FastAPI) -> AsyncIterator[None]:
    settings = app.state.settings
    watcher = ChangeWatcher(engine=app.state.autocommit_engine, settings=settings)
    app.state.change_watcher = watcher
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(listen_for_changes(settings.database_url, watcher.registry))
        yield
        listener.cancel()


router = APIRouter(lifespan=run_change_listener)


async def receive_message(websocket: WebSocket) -> str | bytes:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    return message.get("text") or message.get("bytes") or ""


async def receive_credential(websocket: WebSocket) -> str:
    try:
        message = await asyncio.wait_for(receive_message(websocket), AUTHENTICATION_TIMEOUT_SECONDS)
        return AuthenticationMessage.model_validate_json(message).device_credential
    except (TimeoutError, ValidationError):
        raise InvalidCredentialError from None


async def send_changes(websocket: WebSocket, credential: str) -> None:
    watcher: ChangeWatcher = websocket.app.state.change_watcher
    async with aclosing(watcher.watch_changes(credential)) as changes:
        async for _ in changes:
            await websocket.send_text(CHANGE_MESSAGE)


async def discard_messages(websocket: WebSocket) -> None:
    """Read until the phone disconnects, which an idle socket notices in no other way."""
    while True:
        await receive_message(websocket)


async def serve_socket(websocket: WebSocket) -> None:
    credential = await receive_credential(websocket)
    sender = asyncio.create_task(send_changes(websocket, credential))
    reader = asyncio.create_task(discard_messages(websocket))
    try:
        await asyncio.gather(sender, reader)
    finally:
        sender.cancel()
        reader.cancel()


@router.websocket("/updates")
async def stream_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await serve_socket(websocket)
        except GatewayError as error:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE, error.code)
