"""Records each request of the phone, and applies the scenario's mode and rejection to it."""

import json

from fastapi import Request, Response
from fastapi.responses import HTMLResponse
from starlette.routing import compile_path
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dev.fake_gateway.connections import drop_connection
from dev.fake_gateway.scenario import Scenario
from dev.fake_gateway.schemas import Mode, RecordedRequest, Rejection
from gateway.devices.errors import ExpiredCodeError, RevokedDeviceError, UsedCodeError
from gateway.error_handlers import build_error_response
from gateway.errors import GatewayError, InvalidCredentialError, UnavailableError

LINK_ROUTE = "POST /link"
LIBRARY_ROUTE = "GET /library"
CAPTIVE_PORTAL_HTML = "<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to continue</h1>"
CAPTIVE_PORTAL_STATUS_CODES = {"captivePortal": 200, "captivePortalUnauthorized": 401}
LINK_ERRORS = {"usedCode": UsedCodeError, "expiredCode": ExpiredCodeError}
CREDENTIAL_ERRORS = {"revoked": RevokedDeviceError, "invalidCredential": InvalidCredentialError}


def matches_route(request: RecordedRequest, route: str) -> bool:
    method, path = route.split(" ", 1)
    path_pattern, _, _ = compile_path(path)
    return request.method == method and path_pattern.match(request.path) is not None


def select_mode(scenario: Scenario, request: RecordedRequest) -> Mode:
    """Return the mode for `request`; a matching request counts against `mode_after`."""
    state = scenario.state
    if state.mode_route and not matches_route(request, state.mode_route):
        return "online"
    if state.mode_after > 0:
        state.mode_after -= 1
        return "online"
    return state.mode


def select_error_class(mode: Mode, request: RecordedRequest) -> type[GatewayError] | None:
    if mode == "unavailable":
        return UnavailableError
    if matches_route(request, LINK_ROUTE):
        return LINK_ERRORS.get(mode)
    if matches_route(request, LIBRARY_ROUTE):
        return None
    return CREDENTIAL_ERRORS.get(mode) if request.authorization else InvalidCredentialError


def build_fault_response(
    mode: Mode, rejection: Rejection | None, request: RecordedRequest
) -> Response | None:
    if mode in CAPTIVE_PORTAL_STATUS_CODES:
        return HTMLResponse(CAPTIVE_PORTAL_HTML, CAPTIVE_PORTAL_STATUS_CODES[mode])
    if error_class := select_error_class(mode, request):
        return build_error_response(error_class.status_code, error_class.code, error_class.message)
    if rejection and matches_route(request, rejection.route):
        return build_error_response(rejection.status, rejection.code, "Rejected by the scenario.")
    return None


def describe_request(request: Request, body: bytes) -> RecordedRequest:
    return RecordedRequest(
        method=request.method,
        path=request.scope["path"].removeprefix(request.scope["root_path"]),
        query=dict(request.query_params),
        body=json.loads(body) if body else None,
        authorization=request.headers.get("authorization"),
    )


async def discard_message(_: Message) -> None:
    pass


class FaultMiddleware:
    def __init__(self, app: ASGIApp, *, scenarios: dict[str, Scenario]) -> None:
        self.app = app
        self.scenarios = scenarios

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        scenario = self.scenarios[scope["path_params"]["scenario_id"]]
        scope["state"]["scenario"] = scenario
        if scope["type"] == "http":
            await self.handle_request(scenario, scope, receive, send)
        else:
            await self.app(scope, receive, send)

    async def handle_request(
        self, scenario: Scenario, scope: Scope, receive: Receive, send: Send
    ) -> None:
        body = await Request(scope, receive).body()
        request = describe_request(Request(scope), body)
        scenario.requests.append(request)

        async def replay_body() -> Message:
            return {"type": "http.request", "body": body}

        mode = select_mode(scenario, request)
        while mode == "slow" and scenario.state.mode == "slow":
            await scenario.wait_for_update()
        app = build_fault_response(mode, scenario.state.rejection, request) or self.app
        if mode == "offline":
            await drop_connection(scope, receive)
        elif mode == "responseLost":
            await app(scope, replay_body, discard_message)
            await drop_connection(scope, receive)
        else:
            await app(scope, replay_body, send)
