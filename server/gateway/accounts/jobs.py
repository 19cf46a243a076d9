"""The worker's jobs: sending mail, and purging expired codes and sessions."""

from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncEngine

from gateway.accounts.mail_delivery import MailDelivery
from gateway.accounts.mail_sender import MailSender, SmtpSender
from gateway.accounts.models import AttemptCounter, PasswordLink, SignInChallenge, WebSession
from gateway.devices.models import PairingCode
from gateway.outbox.service import add_delivery_job
from gateway.settings import Settings

PURGE_INTERVAL_MINUTES = 10
# Links and pairing codes outlive their expiry, so that a late use is told "expired" or "used".
RETENTION_PERIODS = (
    (PasswordLink, timedelta(days=1)),
    (PairingCode, timedelta(days=1)),
    (SignInChallenge, timedelta()),
    (WebSession, timedelta()),
    (AttemptCounter, timedelta()),
)


async def purge_expired_rows(engine: AsyncEngine) -> None:
    for model, retention_period in RETENTION_PERIODS:
        async with engine.begin() as connection:
            await connection.execute(
                delete(model).where(model.expires_at <= datetime.now(UTC) - retention_period)
            )


def add_account_jobs(
    scheduler: AsyncIOScheduler,
    *,
    engine: AsyncEngine,
    settings: Settings,
    mail_sender: MailSender | None,
) -> None:
    mail_sender = mail_sender or SmtpSender(settings.smtp_url.get_secret_value())
    for kind, deliver in MailDelivery(settings, mail_sender).get_handlers().items():
        add_delivery_job(scheduler, engine=engine, kind=kind, deliver=deliver)
    scheduler.add_job(
        purge_expired_rows,
        "interval",
        id="purge_expired_rows",
        minutes=PURGE_INTERVAL_MINUTES,
        next_run_time=datetime.now(UTC),
        args=[engine],
    )
