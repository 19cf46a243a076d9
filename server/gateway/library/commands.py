import asyncio
from pathlib import Path
from typing import Annotated

import typer

from gateway.database import open_transaction
from gateway.library.ingestion import replace_topics
from gateway.library.topic_files import BUNDLED_TOPICS_DIRECTORY, InvalidTopicsError, read_topics
from gateway.settings import DatabaseSettings, load_settings

commands = typer.Typer()


@commands.command()
def import_topics(
    file: Annotated[
        Path,
        typer.Argument(
            help="A topic file, or a directory of them.", show_default="the bundled topics"
        ),
    ] = BUNDLED_TOPICS_DIRECTORY,
) -> None:
    """Replace the health library with the topics in FILE."""
    try:
        topics = read_topics(file)
    except InvalidTopicsError as error:
        raise SystemExit(f"{error}\nThe library is unchanged.") from None

    async def run_import() -> set[str]:
        async with open_transaction(load_settings(DatabaseSettings)) as connection:
            return await replace_topics(connection, topics=topics)

    removed_ids = asyncio.run(run_import())
    typer.echo(f"Topics imported: {len(topics)}. Topics removed: {len(removed_ids)}.")
