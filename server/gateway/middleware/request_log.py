"""Logs and times each request under a request id, and logs any exception that no handler took."""

import secrets
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.contextvars import bind_contextvars

from gateway.error_handlers import build_error_response
from gateway.logs import log_exception, logger
from gateway.metrics import REQUEST_DURATION


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = secrets.token_hex(8)
        bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception as error:
            # Not re-raised: uvicorn would log the message, which can quote record data.
            log_exception("request_failed", error)
            if status_code is None:
                response = build_error_response(500, "internal_error", "The request failed.")
                await response(scope, receive, send_with_request_id)
        seconds = time.perf_counter() - start_time
        # The route's template: a path can hold ids, and has unbounded values.
        route = getattr(scope.get("route"), "path", "")
        REQUEST_DURATION.labels(scope["method"], route, status_code).observe(seconds)
        logger.info(
            "request",
            method=scope["method"],
            route=route,
            status_code=status_code,
            duration_ms=round(seconds * 1000, 1),
        )
