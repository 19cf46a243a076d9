"""Closes a TCP connection without a response, for which ASGI has no message."""

import asyncio

from starlette.types import Receive, Scope
from uvicorn.protocols.http.h11_impl import H11Protocol

transports_by_client: dict[tuple[str, int], asyncio.Transport] = {}


class DroppableProtocol(H11Protocol):
    def connection_made(self, transport: asyncio.Transport) -> None:
        super().connection_made(transport)
        transports_by_client[transport.get_extra_info("peername")] = transport


async def drop_connection(scope: Scope, receive: Receive) -> None:
    transports_by_client[scope["client"]].abort()
    # uvicorn logs an error if the application returns before it has seen the disconnection.
    while (await receive())["type"] != "http.disconnect":
        pass
