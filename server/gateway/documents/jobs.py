from functools import partial

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncEngine

from gateway.documents.attachments import delete_attachment_files
from gateway.documents.ingestion import ATTACHMENT_DELETION_KIND
from gateway.outbox.service import add_delivery_job
from gateway.settings import Settings


def add_document_jobs(
    scheduler: AsyncIOScheduler, *, engine: AsyncEngine, settings: Settings
) -> None:
    deliver = partial(delete_attachment_files, directory=settings.attachment_directory)
    add_delivery_job(scheduler, engine=engine, kind=ATTACHMENT_DELETION_KIND, deliver=deliver)
