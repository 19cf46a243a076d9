"""A fake gateway process, and one scenario of it for each test."""

import socket
import subprocess
import sys

import httpx
import pytest
from websockets.sync.client import connect

from dev.tests.factories import PROFILE, build_document
from dev.tests.polling import wait_until


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@pytest.fixture(scope="module")
def server_url():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    with subprocess.Popen([sys.executable, "-m", "dev.fake_gateway", f"--port={port}"]) as process:
        wait_until(lambda: is_port_open(port))
        yield f"http://127.0.0.1:{port}"
        process.terminate()


@pytest.fixture
def scenario_url(server_url):
    fixtures = {"profiles": [PROFILE], "documents": [build_document("a"), build_document("b")]}
    scenario = httpx.post(f"{server_url}/scenarios", json=fixtures).json()
    return f"{server_url}/scenarios/{scenario['id']}"


@pytest.fixture
def update_scenario(scenario_url):
    return lambda **fields: httpx.patch(scenario_url, json=fields).raise_for_status()


@pytest.fixture
def phone(scenario_url):
    headers = {"Authorization": "Bearer test"}
    with httpx.Client(base_url=f"{scenario_url}/gateway", headers=headers) as client:
        yield client


@pytest.fixture
def websocket(scenario_url):
    with connect(f"{scenario_url.replace('http', 'ws')}/gateway/updates", proxy=None) as connection:
        connection.send('{"deviceCredential": "test"}')
        connection.recv(timeout=60)
        yield connection
