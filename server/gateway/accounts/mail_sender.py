"""The mail sender's interface, and its implementation over SMTP with TLS."""

import asyncio
import smtplib
import ssl
from collections.abc import Awaitable, Callable
from email.message import EmailMessage
from urllib.parse import unquote, urlsplit

from gateway.outbox.service import PermanentDeliveryError

SMTP_TIMEOUT_SECONDS = 15
SUBMISSION_PORT = 587
MIN_PERMANENT_REPLY_CODE = 500

MailSender = Callable[[EmailMessage], Awaitable[None]]


class SmtpSender:
    """`smtps://` connects over TLS; `smtp://` requires STARTTLS. Both verify the certificate."""

    def __init__(self, smtp_url: str) -> None:
        self.url = urlsplit(smtp_url)
        self.tls_context = ssl.create_default_context()

    async def __call__(self, message: EmailMessage) -> None:
        await asyncio.to_thread(self.send_message, message)

    def open_connection(self) -> smtplib.SMTP:
        host = self.url.hostname or ""
        if self.url.scheme == "smtps":
            port = self.url.port or smtplib.SMTP_SSL_PORT
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self.tls_context
            )
        return smtplib.SMTP(host, self.url.port or SUBMISSION_PORT, timeout=SMTP_TIMEOUT_SECONDS)

    def send_message(self, message: EmailMessage) -> None:
        with self.open_connection() as smtp:
            if self.url.scheme == "smtp":
                smtp.starttls(context=self.tls_context)
            if self.url.username:
                smtp.login(unquote(self.url.username), unquote(self.url.password or ""))
            try:
                smtp.send_message(message)
            except smtplib.SMTPRecipientsRefused as error:
                if all(code >= MIN_PERMANENT_REPLY_CODE for code, _ in error.recipients.values()):
                    raise PermanentDeliveryError from error
                raise
            except smtplib.SMTPNotSupportedError as error:
                # The address is not ASCII, and the server lacks SMTPUTF8.
                raise PermanentDeliveryError from error
