import asyncio

from gateway.accounts import credentials
from tests.support.browser import Browser
from tests.support.processes import wait_until

SIGN_IN_COUNT = 30


async def test_phone_is_served_while_password_checks_are_queued(app, phone, monkeypatch):
    checked_passwords = []
    hashing_finished = asyncio.Event()

    async def verify_slowly(password, _):
        checked_passwords.append(password)
        await hashing_finished.wait()
        return False

    monkeypatch.setattr(credentials, "verify_password", verify_slowly)
    browser = Browser(app)
    form = {"csrf_token": await browser.get_csrf_token(), "password": "wrong"}

    async with asyncio.TaskGroup() as tasks:
        for index in range(SIGN_IN_COUNT):
            tasks.create_task(
                browser.post("/sign-in", data={**form, "email": f"{index}@example.org"})
            )
        await wait_until(lambda: checked_passwords)
        response = await phone.get("/revisions")
        hashing_finished.set()

    assert response.status_code == 200
