"""Rejects plain HTTP and adds the security headers."""

from starlette.types import ASGIApp, Message, Receive, Scope, Send
from starlette.websockets import WebSocketClose

from gateway.error_handlers import build_error_response

HEALTH_PATHS = {"/health/live", "/health/ready"}
SECURITY_HEADERS = [
    (b"strict-transport-security", b"max-age=63072000; includeSubDomains"),
    (b"cache-control", b"no-store"),
    (b"x-content-type-options", b"nosniff"),
]


class TransportSecurityMiddleware:
    def __init__(self, app: ASGIApp, *, allows_http: bool) -> None:
        self.app = app
        self.allows_http = allows_http

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                present_names = {name for name, _ in message["headers"]}
                missing = [header for header in SECURITY_HEADERS if header[0] not in present_names]
                message["headers"] = [*message["headers"], *missing]
            await send(message)

        await self.select_app(scope)(scope, receive, send_with_headers)

    def select_app(self, scope: Scope) -> ASGIApp:
        if self.allows_http:
            return self.app
        if scope.get("scheme") == "ws":
            return WebSocketClose()
        if scope.get("scheme") == "http" and scope["path"] not in HEALTH_PATHS:
            return build_error_response(403, "https_required", "The request must use HTTPS.")
        return self.app
