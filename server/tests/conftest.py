import ssl
import subprocess
import sys
from types import SimpleNamespace

import pytest
from httpx import ASGITransport

from gateway.citizens.models import SyncState
from gateway.database import Base
from gateway.main import create_app
from gateway.settings import Settings
from tests.support.clients import RecordSystemClient, create_client
from tests.support.databases import (
    build_environment,
    build_setting_values,
    create_temporary_database,
)
from tests.support.factories import build_citizen
from tests.support.processes import (
    SERVER_DIRECTORY,
    find_free_port,
    is_port_open,
    wait_until,
)


@pytest.fixture(scope="session")
async def database_url():
    """A database for this run alone."""
    async with create_temporary_database("anamna_test") as url:
        yield url


@pytest.fixture
def setting_values(database_url, tmp_path):
    return build_setting_values(database_url, tmp_path)


@pytest.fixture
def environment(setting_values):
    return build_environment(setting_values)


@pytest.fixture
async def build_app(setting_values):
    """Create an app on the test database, with settings overridden by keyword."""
    apps = []

    def build(**overrides):
        apps.append(create_app(Settings(**{**setting_values, **overrides})))
        return apps[-1]

    yield build
    for app in apps:
        await app.state.engine.dispose()


async def delete_rows(engine):
    async with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table is not SyncState.__table__:
                await connection.execute(table.delete())


@pytest.fixture
async def app(build_app):
    """The app, on an empty database."""
    app = build_app()
    await delete_rows(app.state.engine)
    return app


@pytest.fixture(scope="module")
async def shared_app(database_url, tmp_path_factory):
    """One app for a module of many short tests, which keep each other's rows."""
    app = create_app(Settings(**build_setting_values(database_url, tmp_path_factory.mktemp("app"))))
    await delete_rows(app.state.engine)
    yield app
    await app.state.engine.dispose()


@pytest.fixture
def engine(app):
    return app.state.engine


@pytest.fixture
def client(app):
    """A client with no credential."""
    return create_client(app)


@pytest.fixture
def record_system(app):
    return RecordSystemClient(transport=ASGITransport(app))


@pytest.fixture
async def family(record_system):
    """Maria and Ivan are the parents of Nikola. Georgi is unrelated."""
    await record_system.enrol_citizens(
        build_citizen("maria", childCitizenIds=["c-nikola"]),
        build_citizen("ivan", childCitizenIds=["c-nikola"]),
        build_citizen("nikola", birthDate="2019-09-12"),
        build_citizen("georgi"),
    )


@pytest.fixture
def link_phone(app, client, record_system):
    """Link a device for `citizen_id`, and return a client with its credential."""

    async def link(citizen_id):
        payload = await record_system.create_pairing_payload(citizen_id)
        response = await client.post("/link", json={"payload": payload, "deviceName": "Pixel"})
        return create_client(app, response.raise_for_status().json()["deviceCredential"])

    return link


@pytest.fixture
async def phone(family, link_phone):
    """Maria's phone."""
    return await link_phone("c-maria")


@pytest.fixture(scope="session")
def tls_certificate(tmp_path_factory):
    """A self-signed certificate for 127.0.0.1, and a client context that trusts it."""
    directory = tmp_path_factory.mktemp("tls")
    certificate_path, key_path = directory / "certificate.pem", directory / "key.pem"
    command = "openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=127.0.0.1"
    subprocess.run(
        [
            *command.split(),
            "-addext",
            "subjectAltName=IP:127.0.0.1",
            "-out",
            certificate_path,
            "-keyout",
            key_path,
        ],
        check=True,
        capture_output=True,
    )
    return SimpleNamespace(
        certificate_path=certificate_path,
        key_path=key_path,
        client_context=ssl.create_default_context(cafile=certificate_path),
    )


@pytest.fixture
def start_process(environment):
    """Start `python -m` with the test settings; keywords override environment variables."""
    processes = []

    def start(*arguments, **overrides):
        command = [sys.executable, "-m", *arguments]
        processes.append(
            subprocess.Popen(command, cwd=SERVER_DIRECTORY, env={**environment, **overrides})
        )
        return processes[-1]

    yield start
    for process in processes:
        process.kill()
        process.wait()


@pytest.fixture
def start_gateway(start_process, tls_certificate):
    """Start a gateway process that serves TLS, and return its `process` and `url`."""

    async def start(port=None, **overrides):
        port = port or find_free_port()
        process = start_process(
            "uvicorn",
            "--factory",
            "gateway.main:create_app",
            f"--port={port}",
            f"--ssl-certfile={tls_certificate.certificate_path}",
            f"--ssl-keyfile={tls_certificate.key_path}",
            **overrides,
        )
        await wait_until(lambda: is_port_open(port))
        return SimpleNamespace(process=process, port=port, url=f"https://127.0.0.1:{port}")

    return start
