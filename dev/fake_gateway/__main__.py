"""The fake gateway for the app's tests: `python -m dev.fake_gateway --port N`."""

from typing import Annotated

import typer
import uvicorn

from dev.fake_gateway.app import create_app
from dev.fake_gateway.connections import DroppableProtocol

# Longer than a test run, so that the server never closes a connection that a test is reusing.
KEEP_ALIVE_TIMEOUT_SECONDS = 3600


def serve_fake_gateway(port: Annotated[int, typer.Option()]) -> None:
    uvicorn.run(
        create_app(),
        host="127.0.0.1",
        port=port,
        http=DroppableProtocol,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=1,
    )


if __name__ == "__main__":
    typer.run(serve_fake_gateway)
