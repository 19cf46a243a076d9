import asyncio
from functools import partial
from types import SimpleNamespace

import httpx
import pytest
import uvicorn
from fastapi import FastAPI, Request
from sqlalchemy import select

from gateway.outbox.models import OutboxMessage
from gateway.outbox.service import deliver_due_messages
from gateway.reports.jobs import deliver_report
from gateway.reports.submission import REPORT_SUBMITTED_MESSAGE
from tests.support.processes import find_free_port, wait_until
from tests.support.reports import submit_report


async def get_deliveries(engine):
    async with engine.connect() as connection:
        result = await connection.execute(
            select(OutboxMessage).where(OutboxMessage.kind == REPORT_SUBMITTED_MESSAGE)
        )
        return result.all()


async def attempt_delivery(engine, status_code):
    """Return the requests that the record system received."""
    requests = []

    def handle_request(request):
        requests.append(request)
        return httpx.Response(status_code)

    transport = httpx.MockTransport(handle_request)
    client = httpx.AsyncClient(base_url="https://record-system.test", transport=transport)
    deliver = partial(deliver_report, client=client)
    await deliver_due_messages(engine, kind=REPORT_SUBMITTED_MESSAGE, deliver=deliver)
    return requests


async def test_report_id_is_escaped_in_the_url(phone, engine):
    await submit_report(phone, "urn:report.1?#")

    [request] = await attempt_delivery(engine, 204)

    assert request.url == "https://record-system.test/urn%3Areport.1%3F%23"


@pytest.mark.parametrize("status_code", [200, 201, 204])
async def test_success_ends_the_delivery(phone, engine, status_code):
    await submit_report(phone)

    await attempt_delivery(engine, status_code)

    assert await get_deliveries(engine) == []


@pytest.mark.parametrize(
    ("status_code", "is_failed"),
    [(302, False), (401, False), (404, False), (429, False), (503, False), (422, True)],
)
async def test_only_a_rejection_of_the_report_is_permanent(phone, engine, status_code, is_failed):
    await submit_report(phone)

    await attempt_delivery(engine, status_code)

    [delivery] = await get_deliveries(engine)
    assert (delivery.failed_at is not None) == is_failed


@pytest.fixture
async def receiver(tls_certificate):
    """A record system that is down until `start()`, and answers only while `can_respond`."""
    app = FastAPI()
    requests, can_respond, tasks = [], asyncio.Event(), []

    @app.put("/reports/{report_id}")
    async def receive_report(report_id: str, request: Request):
        authorization, body = request.headers["authorization"], await request.json()
        requests.append(SimpleNamespace(id=report_id, authorization=authorization, body=body))
        await can_respond.wait()

    port = find_free_port()
    server = uvicorn.Server(
        uvicorn.Config(
            app,
            port=port,
            ssl_certfile=tls_certificate.certificate_path,
            ssl_keyfile=tls_certificate.key_path,
            log_config=None,
        )
    )
    yield SimpleNamespace(
        url=f"https://127.0.0.1:{port}/reports",
        requests=requests,
        can_respond=can_respond,
        start=lambda: tasks.append(asyncio.create_task(server.serve())),
    )
    can_respond.set()
    server.should_exit = server.force_exit = True
    await asyncio.gather(*tasks)


@pytest.fixture
def start_worker(start_process, receiver, tls_certificate):
    return partial(
        start_process,
        "gateway.worker",
        REPORT_DELIVERY_URL=receiver.url,
        SSL_CERT_FILE=str(tls_certificate.certificate_path),
    )


async def wait_for_deliveries(engine, condition):
    async with asyncio.timeout(60):
        while not condition(await get_deliveries(engine)):  # noqa: ASYNC110 (another process)
            await asyncio.sleep(0.05)


async def test_worker_sends_the_report_with_the_api_key(phone, receiver, start_worker):
    report = (await submit_report(phone, comment="Не съм бил там.")).json()
    receiver.start()

    start_worker()

    await wait_until(lambda: receiver.requests)
    assert receiver.requests[0].body == report
    assert receiver.requests[0].authorization == "Bearer test-report-delivery-api-key"


async def test_reports_survive_an_outage_and_a_killed_worker(phone, engine, receiver, start_worker):
    await submit_report(phone, "r-1", "doc-1")
    await submit_report(phone, "r-2", "doc-child")
    worker = start_worker()
    await wait_for_deliveries(engine, lambda rows: all(row.attempt_count for row in rows))
    receiver.start()
    await wait_until(lambda: receiver.requests)
    worker.kill()
    interrupted_id = receiver.requests[0].id

    receiver.can_respond.set()
    start_worker()

    await wait_for_deliveries(engine, lambda rows: not rows)
    received_ids = [request.id for request in receiver.requests]
    assert sorted(received_ids) == sorted(["r-1", "r-2", interrupted_id])
