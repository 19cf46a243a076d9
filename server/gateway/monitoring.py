"""`GET /metrics`: samples the pool and the outbox, and serves every metric."""

import asyncio
from collections.abc import Sequence
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Request, Response
from fastapi.responses import PlainTextResponse
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4, generate_latest
from sqlalchemy import Row, case, func, select
from sqlalchemy.ext.asyncio import AsyncEngine

from gateway import metrics
from gateway.api_keys import require_api_key
from gateway.database import connect
from gateway.errors import UnavailableError
from gateway.outbox.models import OutboxMessage
from gateway.settings import CurrentSettings

# Below a scraper's timeout, so that an exhausted pool does not hide the other metrics.
OUTBOX_TIMEOUT_SECONDS = 3
OUTBOX_QUERY = select(
    OutboxMessage.kind,
    case(
        (OutboxMessage.failed_at.is_not(None), "failed"),
        (OutboxMessage.attempt_count > 0, "retrying"),
        else_="new",
    ).label("state"),
    func.count(),
    func.now() - func.min(OutboxMessage.created_at),
).group_by(OutboxMessage.kind, "state")

metrics_bearer = HTTPBearer(scheme_name="metricsApiKey", auto_error=False)
router = APIRouter(tags=["metrics"])


async def read_outbox_summary(engine: AsyncEngine) -> Sequence[Row[str, str, int, Any]] | None:
    """Return the rows of `OUTBOX_QUERY`, or None if the database is unavailable."""
    try:
        async with asyncio.timeout(OUTBOX_TIMEOUT_SECONDS), connect(engine) as connection:
            return (await connection.execute(OUTBOX_QUERY)).all()
    except (UnavailableError, TimeoutError):
        return None


@router.get("/metrics", response_class=PlainTextResponse)
async def get_metrics(
    request: Request,
    bearer: Annotated[HTTPAuthorizationCredentials | None, Depends(metrics_bearer)],
    settings: CurrentSettings,
) -> Response:
    require_api_key(bearer, settings.metrics_api_key)
    engine = request.app.state.autocommit_engine
    metrics.POOL_SIZE.set(engine.pool.size())
    metrics.POOL_IN_USE.set(engine.pool.checkedout())

    rows = await read_outbox_summary(engine)
    metrics.DATABASE_UP.set(rows is not None)
    metrics.OUTBOX_MESSAGES.clear()
    metrics.OUTBOX_AGE.clear()
    for kind, state, message_count, oldest_age in rows or ():
        metrics.OUTBOX_MESSAGES.labels(kind, state).set(message_count)
        metrics.OUTBOX_AGE.labels(kind, state).set(oldest_age.total_seconds())
    return Response(generate_latest(), media_type=CONTENT_TYPE_PLAIN_0_0_4)
