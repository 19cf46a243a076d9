"""The real worker with a fake mail sender: `python -m dev.backend.worker`."""

import asyncio

from dev.backend.fake_mailbox import FakeMailbox
from dev.backend.settings import DevSettings
from gateway.settings import load_settings
from gateway.worker import run_worker

if __name__ == "__main__":
    settings = load_settings(DevSettings)
    asyncio.run(run_worker(settings, FakeMailbox(settings.dev_data_directory).send_mail))
