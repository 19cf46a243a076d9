"""Rejects a request body past its route's limit, before or while it is read."""

import re

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MEGABYTE = 1024 * 1024
DEFAULT_LIMIT_MEGABYTES = 4
LIMIT_MEGABYTES_BY_PATH = {
    re.compile(r"/record-system/(citizens|documents)$"): 16,
    re.compile(r"/record-system/documents/[^/]+/attachments$"): 20,
    re.compile(r"/record-system/citizens/[^/]+/fhir-bundles$"): 50,
}
# Room for multipart boundaries and headers, so that a file of exactly the limit is accepted.
MULTIPART_OVERHEAD_BYTES = 4096


def get_limit_megabytes(path: str) -> int:
    for pattern, limit in LIMIT_MEGABYTES_BY_PATH.items():
        if pattern.search(path):
            return limit
    return DEFAULT_LIMIT_MEGABYTES


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            return await self.app(scope, receive, send)

        headers = Headers(scope=scope)
        limit_megabytes = get_limit_megabytes(scope["path"])
        max_byte_count = limit_megabytes * MEGABYTE
        if headers.get("content-type", "").startswith("multipart/"):
            max_byte_count += MULTIPART_OVERHEAD_BYTES
        received_byte_count = 0

        def check_size(byte_count: int) -> None:
            if byte_count > max_byte_count:
                # FastAPI turns any other exception raised while it reads a body into a 400.
                raise HTTPException(413, f"The request body exceeds {limit_megabytes} MB.")

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            check_size(int(headers.get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            check_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)
