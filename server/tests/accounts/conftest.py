import asyncio
import base64
import email
import ssl
from email import policy

import pytest


class LoopbackSmtpServer:
    """Speaks as much SMTP as smtplib needs to send one message."""

    def __init__(self, tls_context):
        self.tls_context = tls_context
        self.offers_starttls = True
        self.recipient_reply = "250 OK"
        self.logins = []
        self.messages = []

    async def handle_connection(self, reader, writer):
        def reply(text):
            writer.write(f"{text}\r\n".encode())

        reply("220 Ready")
        while line := await reader.readline():
            match line.decode().split():
                case ["ehlo", *_]:
                    extension = "STARTTLS" if self.offers_starttls else "HELP"
                    reply(f"250-Hello\r\n250-{extension}\r\n250 AUTH PLAIN")
                case ["STARTTLS"]:
                    reply("220 Ready")
                    await writer.start_tls(self.tls_context)
                case ["AUTH", "PLAIN", response]:
                    self.logins.append(base64.b64decode(response).decode().split("\0")[1:])
                    reply("235 OK")
                case ["rcpt", *_]:
                    reply(self.recipient_reply)
                case ["data"]:
                    reply("354 Continue")
                    data = (await reader.readuntil(b"\r\n.\r\n")).removesuffix(b".\r\n")
                    self.messages.append(email.message_from_bytes(data, policy=policy.default))
                    reply("250 OK")
                case ["QUIT"]:
                    reply("221 Bye")
                case _:
                    reply("250 OK")
        writer.close()


@pytest.fixture
async def start_smtp_server(tls_certificate):
    """Start a server for `scheme`, "smtps" or "smtp", and return it with its `url`."""
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(tls_certificate.certificate_path, tls_certificate.key_path)
    listeners = []

    async def start(scheme):
        server = LoopbackSmtpServer(tls_context)
        listener = await asyncio.start_server(
            server.handle_connection, "127.0.0.1", 0, ssl=tls_context if scheme == "smtps" else None
        )
        listeners.append(listener)
        port = listener.sockets[0].getsockname()[1]
        server.url = f"{scheme}://anamna:p%40ss@127.0.0.1:{port}"
        return server

    yield start
    for listener in listeners:
        listener.close()
