"""Delivers submitted reports to the record system."""

import asyncio
from functools import partial
from typing import Any
from urllib.parse import quote

import httpx
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from gateway.logs import logger
from gateway.outbox.service import PermanentDeliveryError, add_delivery_job
from gateway.reports.service import get_report
from gateway.reports.submission import REPORT_SUBMITTED_MESSAGE
from gateway.settings import Settings

DELIVERY_TIMEOUT_SECONDS = 15
# These reject the report itself. A 401, 403 or 404 can be a wrong key or URL, and is retried.
PERMANENT_STATUS_CODES = {400, 409, 410, 413, 422}


async def deliver_report(
    connection: AsyncConnection, payload: dict[str, Any], *, client: httpx.AsyncClient
) -> None:
    report = await get_report(connection, report_id=payload["reportId"])
    async with asyncio.timeout(DELIVERY_TIMEOUT_SECONDS):
        response = await client.put(quote(report.id, safe=""), json=report.model_dump(mode="json"))
    logger.info("report_delivery_response", report_id=report.id, status_code=response.status_code)
    if response.status_code in PERMANENT_STATUS_CODES:
        raise PermanentDeliveryError
    response.raise_for_status()


def add_report_jobs(
    scheduler: AsyncIOScheduler, *, engine: AsyncEngine, settings: Settings
) -> None:
    client = httpx.AsyncClient(
        base_url=settings.report_delivery_url,
        headers={"Authorization": f"Bearer {settings.report_delivery_api_key.get_secret_value()}"},
        # httpx times each read separately; deliver_report bounds the whole request.
        timeout=None,
    )
    add_delivery_job(
        scheduler,
        engine=engine,
        kind=REPORT_SUBMITTED_MESSAGE,
        deliver=partial(deliver_report, client=client),
    )
