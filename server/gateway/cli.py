"""Operator commands: `python -m gateway.cli`."""

import asyncio
import json
import uuid

import typer

from gateway.citizens import revisions
from gateway.database import open_transaction
from gateway.devices.models import Device
from gateway.devices.service import revoke_matching_devices
from gateway.fhir.commands import commands as fhir_commands
from gateway.library.commands import commands as library_commands
from gateway.logs import configure_logging
from gateway.main import create_api
from gateway.settings import DatabaseSettings, load_settings

app = typer.Typer(add_completion=False, no_args_is_help=True, pretty_exceptions_enable=False)
app.add_typer(library_commands)
app.add_typer(fhir_commands)


@app.command()
def export_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(create_api().openapi(), indent=2))


@app.command()
def reset_sync_epoch() -> None:
    """After a database restore, make every phone download again and push its own data again."""

    async def run_reset() -> str:
        async with open_transaction(load_settings(DatabaseSettings)) as connection:
            return await revisions.reset_sync_epoch(connection)

    typer.echo(f"The sync epoch is now {asyncio.run(run_reset())}.")


@app.command()
def revoke_devices(device_ids: list[uuid.UUID]) -> None:
    """After a database restore, repeat the revocations that were logged since the backup."""

    async def run_revocation() -> int:
        async with open_transaction(load_settings(DatabaseSettings)) as connection:
            return await revoke_matching_devices(connection, condition=Device.id.in_(device_ids))

    configure_logging()
    typer.echo(f"Devices revoked: {asyncio.run(run_revocation())}.")


if __name__ == "__main__":
    app()
