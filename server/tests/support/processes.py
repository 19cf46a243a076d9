"""Real processes on loopback, for what an in-process client cannot show."""

import asyncio
import socket
import subprocess
import sys
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


async def wait_until(condition, timeout_seconds=60):
    async with asyncio.timeout(timeout_seconds):
        while not condition():  # noqa: ASYNC110 (the condition is outside this process)
            await asyncio.sleep(0.05)


def run_module(*arguments, environment):
    """Run `python -m` with `arguments` to completion, and capture its output."""
    return subprocess.run(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        capture_output=True,
        text=True,
    )
