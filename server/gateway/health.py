"""Liveness and readiness probes."""

from fastapi import APIRouter
from sqlalchemy import select

from gateway.citizens.models import SyncState
from gateway.database import Connection

router = APIRouter(prefix="/health", tags=["health"])


@router.get("/live")
async def check_liveness() -> dict[str, str]:
    return {"status": "ok"}


@router.get("/ready")
async def check_readiness(connection: Connection) -> dict[str, str]:
    await connection.execute(select(SyncState.sync_epoch))
    return {"status": "ok"}
