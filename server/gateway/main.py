"""The application factory: `uvicorn --factory gateway.main:create_app`."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from gateway import health, monitoring
from gateway.contacts.router import router as contacts_router
from gateway.database import create_database_engine
from gateway.devices.router import router as devices_router
from gateway.documents.router import router as documents_router
from gateway.error_handlers import add_error_handlers
from gateway.library.router import router as library_router
from gateway.logs import configure_logging, logger
from gateway.middleware.body_limit import BodyLimitMiddleware
from gateway.middleware.request_log import RequestLogMiddleware
from gateway.middleware.transport_security import TransportSecurityMiddleware
from gateway.notifications.router import router as notifications_router
from gateway.record_system.router import router as record_system_router
from gateway.reports.router import router as reports_router
from gateway.schemas import ErrorResponse
from gateway.settings import Settings, load_settings
from gateway.updates.router import router as updates_router
from gateway.user_records.router import router as user_records_router
from gateway.web.error_pages import handle_not_found
from gateway.web.page_route import MAX_CONCURRENT_PASSWORD_FORMS
from gateway.web.router import router as web_router

ROUTERS = [
    devices_router,
    documents_router,
    notifications_router,
    user_records_router,
    contacts_router,
    reports_router,
    library_router,
    updates_router,
    record_system_router,
    web_router,
    health.router,
    monitoring.router,
]


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    logger.info("gateway_started")
    yield
    # By now, uvicorn has waited for the requests in progress.
    await app.state.engine.dispose()
    logger.info("gateway_stopped")


def create_api() -> FastAPI:
    """Create the routes alone, which is all that the OpenAPI file needs."""
    app = FastAPI(
        title="Anamna gateway",
        openapi_url=None,
        # FastAPI's OpenTelemetry signals would export query strings and exception messages.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
        lifespan=run_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "Error"}},
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_exception_handler(404, handle_not_found)
    return app


def create_app(settings: Settings | None = None) -> FastAPI:
    settings = settings or load_settings(Settings)
    configure_logging()

    app = create_api()
    app.state.settings = settings
    # One pool, whose default suits the most frequent requests: changing the level has a cost.
    autocommit_engine = create_database_engine(settings, isolation_level="AUTOCOMMIT")
    app.state.autocommit_engine = autocommit_engine
    app.state.engine = autocommit_engine.execution_options(isolation_level="READ COMMITTED")
    app.state.password_form_quota = asyncio.Semaphore(MAX_CONCURRENT_PASSWORD_FORMS)

    # The middleware added last is the outermost.
    app.add_middleware(
        GZipMiddleware,
        minimum_size=1024,
        compresslevel=1,
        exclude_content_types=(*DEFAULT_EXCLUDED_CONTENT_TYPES, "application/pdf"),
    )
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(TransportSecurityMiddleware, allows_http=settings.allows_http)
    return app
