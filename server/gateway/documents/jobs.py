from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncEngine

from gateway.settings import Settings


def add_document_jobs(
    scheduler: AsyncIOScheduler, *, engine: AsyncEngine, settings: Settings
) -> None:
    pass
