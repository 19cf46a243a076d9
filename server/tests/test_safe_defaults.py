import pytest
from httpx import AsyncClient

from tests.support.clients import create_client
from tests.support.processes import find_free_port, run_module

MEGABYTE = 1024 * 1024


async def test_gateway_serves_over_tls(start_gateway, tls_certificate):
    gateway = await start_gateway()

    async with AsyncClient(verify=tls_certificate.client_context) as client:
        response = await client.get(f"{gateway.url}/revisions")

    assert response.json()["code"] == "invalid_credential"


async def test_plain_http_is_rejected(app):
    response = await create_client(app, base_url="http://gateway.test").get("/revisions")

    assert (response.status_code, response.json()["code"]) == (403, "https_required")


@pytest.mark.parametrize("path", ["/health/live", "/health/ready"])
async def test_health_routes_answer_over_plain_http(app, path):
    response = await create_client(app, base_url="http://gateway.test").get(path)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("header", "expected"),
    [("cache-control", "no-store"), ("strict-transport-security", "max-age=")],
)
async def test_record_response_has_security_header(phone, header, expected):
    assert expected in (await phone.get("/profiles")).headers[header]


async def test_database_outage_is_unavailable(build_app):
    app = build_app(database_url=f"postgresql://127.0.0.1:{find_free_port()}/anamna")

    response = await create_client(app).get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_unknown_route_has_error_shape(client):
    assert (await client.get("/missing")).json() == {"code": "not_found", "message": "Not Found"}


async def test_oversized_body_is_rejected_naming_the_limit(client):
    response = await client.post("/link", content=b" " * (4 * MEGABYTE + 1))

    assert response.status_code == 413
    assert response.json() == {"code": "too_large", "message": "The request body exceeds 4 MB."}


async def test_oversized_chunked_body_is_rejected(client):
    async def generate_chunks():
        for _ in range(5):
            yield b" " * MEGABYTE

    assert (await client.post("/link", content=generate_chunks())).status_code == 413


async def test_api_key_is_checked_before_the_body_is_read(client):
    read_chunks = []

    async def generate_chunks():
        read_chunks.append(b"{}")
        yield b"{}"

    response = await client.post("/record-system/documents", content=generate_chunks())

    assert (response.status_code, read_chunks) == (401, [])


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", ""), ("REPORT_DELIVERY_URL", "http://127.0.0.1/reports")]
)
def test_invalid_setting_stops_startup_with_its_name(environment, name, value):
    result = run_module("gateway.worker", environment={**environment, name: value})

    assert result.returncode == 1
    assert name in result.stderr


def test_migrations_match_the_models(environment):
    result = run_module("alembic", "check", environment=environment)

    assert result.returncode == 0, result.stdout + result.stderr
