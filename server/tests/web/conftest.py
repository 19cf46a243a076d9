from datetime import UTC, datetime

import pytest

from gateway.accounts.service import set_password
from tests.support.browser import EMAIL, PASSWORD, Browser
from tests.support.factories import build_citizen


@pytest.fixture(autouse=True)
async def account(engine, record_system):
    """Maria has a password. Georgi is enrolled with an address and has none yet."""
    await record_system.enrol_citizens(
        build_citizen("maria", email=EMAIL), build_citizen("georgi", email="georgi@example.org")
    )
    async with engine.begin() as connection:
        await set_password(connection, citizen_id="c-maria", password=PASSWORD)


@pytest.fixture
def browser(app):
    return Browser(app)


@pytest.fixture
async def signed_in_browser(browser):
    await browser.sign_in()
    return browser


@pytest.fixture
def advance_time(time_machine):
    """Move the gateway's clock forward by a `timedelta`."""
    time_machine.move_to(datetime.now(UTC))
    return time_machine.shift
