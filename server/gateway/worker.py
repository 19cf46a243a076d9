"""The background worker: `python -m gateway.worker`. Any number of them can run."""

import asyncio
import logging
import signal

from apscheduler.events import EVENT_JOB_ERROR, JobExecutionEvent
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from gateway.accounts.jobs import add_account_jobs
from gateway.accounts.mail_sender import MailSender
from gateway.database import create_database_engine
from gateway.documents.jobs import add_document_jobs
from gateway.logs import configure_logging, log_exception, logger
from gateway.reports.jobs import add_report_jobs
from gateway.settings import Settings, load_settings

# Longer than one delivery's timeout. A job that is cancelled after it leaves its message due.
SHUTDOWN_TIMEOUT_SECONDS = 20


def log_job_error(event: JobExecutionEvent) -> None:
    log_exception("job_failed", event.exception, job_id=event.job_id)


async def stop_scheduler(scheduler: AsyncIOScheduler) -> None:
    """Let running jobs finish, which `scheduler.shutdown` would cancel."""
    scheduler.pause()
    logger.info("worker_stopping")
    if running_jobs := asyncio.all_tasks() - {asyncio.current_task()}:
        await asyncio.wait(running_jobs, timeout=SHUTDOWN_TIMEOUT_SECONDS)
    scheduler.shutdown()


async def run_worker(settings: Settings, mail_sender: MailSender | None = None) -> None:
    """Run the jobs until SIGINT or SIGTERM. `mail_sender` defaults to SMTP."""
    configure_logging()
    # APScheduler would log exception messages, which can quote record data.
    logging.getLogger("apscheduler").setLevel(logging.CRITICAL)

    engine = create_database_engine(settings)
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_listener(log_job_error, EVENT_JOB_ERROR)
    add_report_jobs(scheduler, engine=engine, settings=settings)
    add_document_jobs(scheduler, engine=engine, settings=settings)
    add_account_jobs(scheduler, engine=engine, settings=settings, mail_sender=mail_sender)

    stop_requested = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, stop_requested.set)
    scheduler.start()
    logger.info("worker_started")
    await stop_requested.wait()
    await stop_scheduler(scheduler)
    await engine.dispose()


if __name__ == "__main__":
    asyncio.run(run_worker(load_settings(Settings)))
