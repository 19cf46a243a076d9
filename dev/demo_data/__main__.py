"""Loads the demo data, and prints the URLs and test logins: `python -m dev.demo_data`."""

import asyncio

import httpx

from dev.backend.gateway_client import create_gateway_client
from dev.backend.settings import DevSettings
from dev.demo_data.citizens import list_account_holders
from dev.demo_data.loading import load_demo_data
from gateway.accounts.service import set_password
from gateway.database import open_transaction
from gateway.settings import load_settings

STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.2


async def wait_until_ready(url: str) -> None:
    async with httpx.AsyncClient(trust_env=False) as client:
        while True:
            try:
                (await client.get(url)).raise_for_status()
                return
            except httpx.HTTPError:
                await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def set_web_passwords(settings: DevSettings) -> None:
    async with open_transaction(settings) as connection:
        for citizen in list_account_holders():
            await set_password(
                connection, citizen_id=citizen["citizenId"], password=settings.dev_web_password
            )


def format_summary(settings: DevSettings) -> str:
    logins = "\n".join(
        f"  {citizen['email']:<20}{citizen['displayName']:<16}{citizen['description']}"
        for citizen in list_account_holders()
    )
    return f"""
Anamna is ready. Ctrl-C stops it.

  App                 {settings.dev_app_url}
  Web version         {settings.public_url}/sign-in
  Fake record system  {settings.dev_fake_record_system_url}

Test logins for the web version, all with the password "{settings.dev_web_password}".
The sign-in code appears here and on the fake record system's page.

{logins}
"""


async def prepare_demo(settings: DevSettings) -> None:
    async with asyncio.timeout(STARTUP_TIMEOUT_SECONDS):
        await wait_until_ready(f"{settings.public_url}/health/ready")
        await wait_until_ready(f"{settings.dev_fake_record_system_url}/api/citizens")
    async with create_gateway_client(settings) as gateway:
        await load_demo_data(gateway)
    await set_web_passwords(settings)
    print(format_summary(settings))


if __name__ == "__main__":
    asyncio.run(prepare_demo(load_settings(DevSettings)))
