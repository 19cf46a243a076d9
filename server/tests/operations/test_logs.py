import asyncio

from websockets.asyncio.client import connect

from tests.support.logs import parse_log


async def test_request_is_logged_under_the_id_in_its_response(client, capsys):
    responses = await asyncio.gather(client.get("/health/ready"), client.get("/revisions"))

    lines = parse_log(capsys.readouterr().out, "request")
    assert {line["request_id"]: line["route"] for line in lines} == {
        response.headers["x-request-id"]: response.url.path for response in responses
    }


async def test_unhandled_exception_is_logged_under_the_request_id(app, client, capsys):
    app.get("/failure")(lambda: 1 / 0)

    response = await client.get("/failure")

    [line] = parse_log(capsys.readouterr().out, "request_failed")
    assert line["request_id"] == response.headers["x-request-id"]


async def test_socket_handshake_is_not_logged(capfd, start_gateway, tls_certificate):
    gateway = await start_gateway()
    url = gateway.url.replace("https", "wss") + "/updates?name=maria"

    async with connect(url, ssl=tls_certificate.client_context):
        pass

    assert "maria" not in "".join(capfd.readouterr())
