from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncEngine

from gateway.accounts.mail_sender import MailSender
from gateway.settings import Settings


def add_account_jobs(
    scheduler: AsyncIOScheduler,
    *,
    engine: AsyncEngine,
    settings: Settings,
    mail_sender: MailSender | None,
) -> None:
    pass
