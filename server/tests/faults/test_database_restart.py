"""Every fixture here uses a cluster of this module's own."""

import asyncio
import os
import signal

import pytest
from sqlalchemy import func, select

from gateway import database
from tests.faults.cluster import Cluster
from tests.faults.workload import EXPECTED_COUNTS, TIMEOUT_SECONDS, count_stored_writes
from tests.support.clients import create_client
from tests.support.databases import migrate_database
from tests.support.factories import build_document
from tests.support.processes import wait_until


@pytest.fixture(scope="module")
async def cluster():
    cluster = Cluster()
    await cluster.create()
    await cluster.start()
    yield cluster
    await cluster.remove()


@pytest.fixture(scope="module")
def database_url(cluster):
    migrate_database(cluster.url)
    return cluster.url


@pytest.mark.parametrize("mode", ["fast", "immediate"])
async def test_restart_keeps_each_acknowledged_write_once(
    cluster, workload, start_gateway, engine, mode
):
    gateway = await start_gateway()

    async with workload.run(gateway.url):
        await cluster.stop(mode)
        await workload.wait_for_failure()
        await cluster.start()

    assert await count_stored_writes(engine) == EXPECTED_COUNTS
    assert workload.failure_counts.keys() == {503}


async def test_worker_delivers_again_after_a_restart(
    cluster, record_system, family, engine, start_process, capfd, tmp_path
):
    await record_system.ingest_documents(build_document())
    await record_system.post("/documents/doc-1/attachments", files={"file": b"%PDF-1.7"})
    [attachment_path] = tmp_path.glob("attachments/*/*")
    start_process("gateway.worker")
    await wait_until(lambda: "worker_started" in capfd.readouterr().out)

    await cluster.stop("immediate")
    await wait_until(lambda: "job_failed" in capfd.readouterr().out)
    await cluster.start()
    await engine.dispose()
    await record_system.delete("/documents/doc-1")

    await wait_until(lambda: not attachment_path.exists())


async def test_connection_to_an_unresponsive_server_is_replaced(build_app, monkeypatch):
    monkeypatch.setattr(database, "STATEMENT_TIMEOUT_SECONDS", 2)
    app = build_app(database_pool_size=1)
    async with app.state.engine.connect() as connection:
        backend_pid = await connection.scalar(select(func.pg_backend_pid()))

    os.kill(backend_pid, signal.SIGSTOP)
    try:
        async with asyncio.timeout(TIMEOUT_SECONDS):
            responses = [await create_client(app).get("/health/ready") for _ in range(2)]
    finally:
        os.kill(backend_pid, signal.SIGCONT)

    assert [response.status_code for response in responses] == [503, 200]
