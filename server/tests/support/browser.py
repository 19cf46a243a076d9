"""A browser without scripts, and the mailbox that its user reads."""

import html
import re

from httpx import ASGITransport, AsyncClient

from gateway.accounts.mail_delivery import MailDelivery
from gateway.outbox.service import deliver_due_messages

EMAIL = "maria@example.org"
PASSWORD = "linden harbour violet"


def get_body(message, subtype="plain"):
    return message.get_body((subtype,)).get_content()


def get_alert(response):
    """Return the text of the page's error message."""
    content = re.search(r'role="alert">(.*?)</p>', response.text, re.DOTALL)[1]
    return html.unescape(re.sub(r"<[^>]+>", "", content)).strip()


def get_heading(response):
    return re.search(r"<h1>(.*?)</h1>", response.text)[1]


def get_pairing_payload(response):
    return re.search(r"ANAMNA1:\w+", response.text)[0]


class Mailbox:
    """Runs the worker's mail handlers on demand, and keeps what they send."""

    def __init__(self, app):
        self.app = app
        self.messages = []

    async def store_message(self, message):
        self.messages.append(message)

    async def deliver_messages(self, mail_sender=None):
        delivery = MailDelivery(self.app.state.settings, mail_sender or self.store_message)
        for kind, deliver in delivery.get_handlers().items():
            await deliver_due_messages(self.app.state.engine, kind=kind, deliver=deliver)
        return self.messages

    async def find_last_match(self, pattern):
        messages = await self.deliver_messages()
        return re.findall(pattern, "\n".join(map(get_body, messages)))[-1]

    async def read_code(self):
        return await self.find_last_match(r"\b\d{6}\b")

    async def read_link(self):
        return await self.find_last_match(r"https?://\S+token=\S+")


class Browser(AsyncClient):
    def __init__(self, app, base_url="https://gateway.test"):
        super().__init__(transport=ASGITransport(app), base_url=base_url, follow_redirects=True)
        self.mailbox = Mailbox(app)

    async def get_csrf_token(self):
        page = await self.get("/password-link")
        return re.search(r'name="csrf_token" value="(\w+)"', page.text)[1]

    async def submit_form(self, url, **fields):
        return await self.post(url, data={"csrf_token": await self.get_csrf_token(), **fields})

    async def submit_password(self, email=EMAIL, password=PASSWORD):
        return await self.submit_form("/sign-in", email=email, password=password)

    async def submit_code(self, code):
        return await self.submit_form("/sign-in/code", code=code)

    async def request_code(self, email=EMAIL, password=PASSWORD):
        await self.submit_password(email, password)
        return await self.mailbox.read_code()

    async def sign_in(self, email=EMAIL, password=PASSWORD):
        return await self.submit_code(await self.request_code(email, password))

    async def request_link(self, email=EMAIL):
        await self.submit_form("/password-link", email=email)
        return await self.mailbox.read_link()

    async def set_password(self, link, password):
        return await self.submit_form(link, password=password, confirmation=password)

    async def is_signed_in(self):
        return (await self.get("/phones")).url.path == "/phones"
