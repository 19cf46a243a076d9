"""A PostgreSQL server of a test's own, which the test may stop."""

import asyncio
import os
import shutil
import subprocess
import tempfile
from pathlib import Path

from tests.support.processes import find_free_port

# PostgreSQL refuses to run as root.
SERVER_USER = "nobody" if os.geteuid() == 0 else None


class Cluster:
    def __init__(self):
        binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        self.pg_ctl_path = Path(binary_directory) / "pg_ctl"
        self.directory = Path(tempfile.mkdtemp(prefix="anamna-cluster-"))
        self.port = find_free_port()
        self.url = f"postgresql://anamna@127.0.0.1:{self.port}/postgres"

    async def run_pg_ctl(self, *arguments):
        await asyncio.to_thread(
            subprocess.run,
            [self.pg_ctl_path, *arguments, "--pgdata=data", "--log=server.log", "--silent"],
            cwd=self.directory,
            user=SERVER_USER,
            check=True,
        )

    async def create(self):
        if SERVER_USER:
            shutil.chown(self.directory, SERVER_USER)
        options = "--username=anamna --auth=trust --encoding=UTF8 --locale=C --no-sync"
        await self.run_pg_ctl("init", "-o", options)

    async def start(self):
        await self.run_pg_ctl("start", "-o", f"-h 127.0.0.1 -p {self.port} -k ''")

    async def stop(self, mode):
        """In the mode `immediate`, the server exits as in a crash."""
        await self.run_pg_ctl("stop", f"--mode={mode}")

    async def remove(self):
        await self.stop("immediate")
        shutil.rmtree(self.directory)
