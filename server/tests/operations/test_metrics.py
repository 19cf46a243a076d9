from datetime import UTC, datetime, timedelta

import pytest
from prometheus_client.parser import text_string_to_metric_families
from sqlalchemy import delete, insert

from gateway.outbox.models import OutboxMessage
from tests.support.clients import METRICS_API_KEY, create_client
from tests.support.processes import find_free_port

NEW_SECRET_KEY = "another-secret-key-of-at-least-32-characters"


async def get_metrics_text(app):
    return (await create_client(app, METRICS_API_KEY).get("/metrics")).raise_for_status().text


async def get_sample(app, name, **labels):
    """Return the value of a series, or 0 if it is absent."""
    families = text_string_to_metric_families(await get_metrics_text(app))
    samples = (sample for family in families for sample in family.samples)
    return next((item.value for item in samples if (item.name, item.labels) == (name, labels)), 0)


async def add_message(engine, **values):
    async with engine.begin() as connection:
        await connection.execute(insert(OutboxMessage).values(kind="mail", payload={}, **values))


async def test_metrics_are_closed_while_no_key_is_set(build_app):
    response = await create_client(build_app(metrics_api_key=None), "None").get("/metrics")

    assert response.status_code == 401


async def test_request_is_counted_under_its_route_template(app, phone):
    name = "anamna_request_duration_seconds_count"
    labels = {"method": "POST", "route": "/notifications/{id}/read", "status_code": "404"}
    initial_count = await get_sample(app, name, **labels)

    await phone.post("/notifications/n-1/read")

    assert await get_sample(app, name, **labels) == initial_count + 1


async def test_unknown_path_is_not_a_label(app, client):
    await client.get("/maria-petrova")

    assert "maria" not in await get_metrics_text(app)


async def test_pool_reports_checked_out_connections(app, engine):
    async with engine.connect(), engine.connect():
        assert await get_sample(app, "anamna_database_pool_in_use") == 2


@pytest.mark.parametrize(
    ("values", "state"),
    [({}, "new"), ({"attempt_count": 3}, "retrying"), ({"failed_at": datetime.now(UTC)}, "failed")],
)
async def test_outbox_message_is_counted_by_state(app, engine, values, state):
    await add_message(engine, **values)

    assert await get_sample(app, "anamna_outbox_messages", kind="mail", state=state) == 1


async def test_outbox_age_is_that_of_the_oldest_message(app, engine):
    await add_message(engine)
    await add_message(engine, created_at=datetime.now(UTC) - timedelta(days=2))

    seconds = await get_sample(app, "anamna_outbox_oldest_age_seconds", kind="mail", state="new")

    assert timedelta(seconds=seconds).days == 2


async def test_delivered_message_leaves_the_metrics(app, engine):
    await add_message(engine)
    await get_metrics_text(app)
    async with engine.begin() as connection:
        await connection.execute(delete(OutboxMessage))

    assert 'kind="mail"' not in await get_metrics_text(app)


async def test_metrics_answer_during_a_database_outage(build_app):
    app = build_app(database_url=f"postgresql://127.0.0.1:{find_free_port()}/anamna")

    assert "anamna_database_up 0.0" in await get_metrics_text(app)


async def test_credential_renewal_is_counted(build_app, setting_values, phone):
    app = build_app(secret_key=NEW_SECRET_KEY, previous_secret_key=setting_values["secret_key"])
    initial_count = await get_sample(app, "anamna_credential_renewals_total")

    await create_client(app).get("/revisions", headers=phone.headers)

    assert await get_sample(app, "anamna_credential_renewals_total") == initial_count + 1
