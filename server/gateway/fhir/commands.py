import asyncio
import json
import sys
from pathlib import Path
from typing import Annotated

import aiofiles
import typer
from tqdm import tqdm  # type: ignore[import-untyped]

from gateway.database import connect, create_database_engine
from gateway.errors import GatewayError
from gateway.fhir.parsing import MAX_BUNDLE_BYTES
from gateway.fhir.service import import_bundle
from gateway.settings import DatabaseSettings, load_settings

commands = typer.Typer()


async def import_files(citizen_id: str, paths: list[Path]) -> int:
    """Import each file in a transaction of its own, and return how many were rejected."""
    engine = create_database_engine(load_settings(DatabaseSettings))
    rejected_count = 0
    try:
        for path in tqdm(paths, unit="file"):
            async with aiofiles.open(path, "rb") as file:
                # One byte past the limit is enough for the file to be rejected.
                content = await file.read(MAX_BUNDLE_BYTES + 1)
            try:
                async with connect(engine) as connection:
                    result = await import_bundle(connection, citizen_id=citizen_id, content=content)
            except GatewayError as error:
                rejected_count += 1
                tqdm.write(f"{path}: {error.message}", file=sys.stderr)
            else:
                tqdm.write(json.dumps({"file": str(path), **result.model_dump()}))
    finally:
        await engine.dispose()
    return rejected_count


@commands.command()
def import_fhir(
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
    citizen_id: Annotated[str, typer.Option(help="An enrolled citizen.")],
) -> None:
    """Import FHIR R4 bundles into a citizen's record, and print a line of JSON for each."""
    if asyncio.run(import_files(citizen_id, files)):
        raise typer.Exit(1)
