"""Concurrent clients that write documents, reports and notes, and retry as real clients do."""

import asyncio
from collections import Counter
from contextlib import asynccontextmanager

import httpx
from sqlalchemy import text

from tests.support.factories import build_document
from tests.support.processes import wait_until
from tests.user_records.sync_requests import build_note_change

WRITE_COUNT = 12
BATCH_SIZE = 10
CLIENT_COUNT = 2
RETRY_DELAY_SECONDS = 0.05
TIMEOUT_SECONDS = 120
TOTAL_WRITE_COUNT = WRITE_COUNT * CLIENT_COUNT
# Each write increments a revision, so a write that is applied twice shows in the last two.
STORED_COUNTS_QUERY = text("""
    SELECT
        (SELECT count(*) FROM documents WHERE profile_id = 'p-georgi') AS documents,
        (SELECT count(*) FROM notifications WHERE profile_id = 'p-georgi') AS notifications,
        (SELECT count(*) FROM reports) AS reports,
        (SELECT count(*) FROM outbox_messages WHERE kind = 'report_submitted') AS deliveries,
        (SELECT count(*) FROM user_records) AS notes,
        (SELECT revision FROM profiles WHERE id = 'p-georgi') AS document_revision,
        (SELECT max(revision) - min(revision) + 1 FROM user_records) AS note_revisions
""")
EXPECTED_COUNTS = {
    **dict.fromkeys(["reports", "deliveries"], TOTAL_WRITE_COUNT),
    **dict.fromkeys(
        ["documents", "notifications", "document_revision", "notes", "note_revisions"],
        TOTAL_WRITE_COUNT * BATCH_SIZE,
    ),
}
WRITE_IDS = [f"write-{index}" for index in range(TOTAL_WRITE_COUNT)]


def build_batch_ids(write_id):
    return [f"{write_id}-{index}" for index in range(BATCH_SIZE)]


def build_ingestion(write_id):
    ids = build_batch_ids(write_id)
    return {"documents": [build_document(item, profileId="p-georgi") for item in ids]}


def build_report(write_id):
    return {"id": write_id, "documentId": write_id}


def build_sync(write_id):
    changes = [build_note_change(id=item) for item in build_batch_ids(write_id)]
    return {"installationId": "a", "changes": changes}


BODY_BUILDERS = {
    "/record-system/documents": build_ingestion,
    "/reports": build_report,
    "/sync": build_sync,
}


class Workload:
    """A write is repeated until it is acknowledged and never after, so a lost one stays lost."""

    def __init__(self, *, headers_by_path, tls_context):
        self.headers_by_path = headers_by_path
        self.tls_context = tls_context
        self.acknowledged_counts = Counter()
        self.failure_counts = Counter()
        self.fault_injected = asyncio.Event()

    async def post_until_acknowledged(self, client, path, body):
        while True:
            try:
                response = await client.post(path, json=body, headers=self.headers_by_path[path])
            except httpx.TransportError:
                self.failure_counts["no response"] += 1
            else:
                if response.is_success:
                    return
                self.failure_counts[response.status_code] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def send_writes(self, client, path, write_ids):
        for write_id in write_ids:
            if write_id == write_ids[-1]:
                # However fast the machine is, some writes must meet the fault.
                await self.fault_injected.wait()
            await self.post_until_acknowledged(client, path, BODY_BUILDERS[path](write_id))
            self.acknowledged_counts[path] += 1

    @asynccontextmanager
    async def run(self, url):
        """Enter once each kind of write is under way, and exit once all are acknowledged."""
        async with (
            httpx.AsyncClient(base_url=url, verify=self.tls_context, timeout=None) as client,
            asyncio.timeout(TIMEOUT_SECONDS),
            asyncio.TaskGroup() as tasks,
        ):
            for path in BODY_BUILDERS:
                for index in range(CLIENT_COUNT):
                    tasks.create_task(
                        self.send_writes(client, path, WRITE_IDS[index::CLIENT_COUNT])
                    )
            await wait_until(lambda: len(self.acknowledged_counts) == len(BODY_BUILDERS))
            yield

    async def wait_for_failure(self):
        self.fault_injected.set()
        await wait_until(lambda: self.failure_counts)


async def count_stored_writes(engine):
    # The connections of the test's own pool may have ended with the server.
    await engine.dispose()
    async with engine.connect() as connection:
        return (await connection.execute(STORED_COUNTS_QUERY)).one()._asdict()
