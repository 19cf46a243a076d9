from pathlib import Path

import httpx
from fastapi import FastAPI, Request, Response
from fastapi.staticfiles import StaticFiles

from dev.backend.settings import DevSettings
from dev.fake_record_system import api, page
from dev.fake_record_system.service import FakeRecordSystem
from gateway.error_handlers import add_error_handlers


async def forward_gateway_error(_: Request, error: httpx.HTTPStatusError) -> Response:
    response = error.response
    return Response(response.content, response.status_code, media_type="application/json")


def create_app(settings: DevSettings) -> FastAPI:
    app = FastAPI(openapi_url=None)
    app.state.record_system = FakeRecordSystem(settings)
    app.include_router(api.router)
    app.include_router(page.router)
    app.mount("/static", StaticFiles(directory=Path(__file__).parent / "static"))
    add_error_handlers(app)
    app.add_exception_handler(httpx.HTTPStatusError, forward_gateway_error)
    return app
