import smtplib
import ssl

import pytest
from pydantic import ValidationError

from gateway.accounts.mail_messages import compose_message
from gateway.accounts.mail_sender import SmtpSender
from gateway.outbox.service import PermanentDeliveryError
from gateway.settings import Settings
from tests.support.browser import EMAIL, Browser, get_body
from tests.support.factories import build_citizen
from tests.support.processes import wait_until


@pytest.fixture(autouse=True)
def trusted_certificate(monkeypatch, tls_certificate):
    monkeypatch.setenv("SSL_CERT_FILE", str(tls_certificate.certificate_path))


@pytest.fixture
def send_code(setting_values):
    def send(server, email=EMAIL):
        message = compose_message(
            "sign_in_code",
            email=email,
            language="bg",
            settings=Settings(**setting_values),
            code="123456",
        )
        return SmtpSender(server.url)(message)

    return send


@pytest.mark.parametrize("scheme", ["smtps", "smtp"])
async def test_sender_logs_in_and_delivers(start_smtp_server, send_code, scheme):
    server = await start_smtp_server(scheme)

    await send_code(server)

    [message] = server.messages
    assert server.logins == [["anamna", "p@ss"]]
    assert message["Subject"] == "Вашият код за вход в Anamna"
    assert "123456" in get_body(message)


async def test_worker_delivers_a_link_over_smtp(
    app, record_system, start_smtp_server, start_process
):
    server = await start_smtp_server("smtps")
    await record_system.enrol_citizens(build_citizen("maria", email=EMAIL))
    await Browser(app).submit_form("/password-link", email=EMAIL)

    start_process("gateway.worker", SMTP_URL=server.url)
    await wait_until(lambda: server.messages)

    assert "https://gateway.test/set-password?token=" in get_body(server.messages[0])


async def test_cyrillic_domain_is_sent_in_punycode(start_smtp_server, send_code):
    server = await start_smtp_server("smtps")

    await send_code(server, "maria@пример.бг")

    assert server.messages[0]["To"] == "maria@xn--e1afmkfd.xn--90ae"


async def test_server_without_starttls_gets_nothing(start_smtp_server, send_code):
    server = await start_smtp_server("smtp")
    server.offers_starttls = False

    with pytest.raises(smtplib.SMTPNotSupportedError):
        await send_code(server)
    assert (server.logins, server.messages) == ([], [])


@pytest.mark.parametrize("scheme", ["smtps", "smtp"])
async def test_untrusted_certificate_is_refused(start_smtp_server, send_code, monkeypatch, scheme):
    server = await start_smtp_server(scheme)
    monkeypatch.delenv("SSL_CERT_FILE")

    with pytest.raises(ssl.SSLCertVerificationError):
        await send_code(server)


@pytest.mark.parametrize(
    ("reply", "expected"),
    [("550 No such user", PermanentDeliveryError), ("451 Later", smtplib.SMTPRecipientsRefused)],
)
async def test_only_a_5xx_refusal_is_permanent(start_smtp_server, send_code, reply, expected):
    server = await start_smtp_server("smtps")
    server.recipient_reply = reply

    with pytest.raises(expected):
        await send_code(server)


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("smtp_url", "mail.example.org"),
        ("smtp_url", "smtps://user:pass/word@mail.example.org"),
        ("mail_from", "Anamna"),
        ("time_zone", "Sofia"),
    ],
)
def test_invalid_mail_setting_is_rejected_by_name(setting_values, name, value):
    with pytest.raises(ValidationError, match=name):
        Settings(**{**setting_values, name: value})
