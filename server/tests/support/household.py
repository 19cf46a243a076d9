"""A citizen with every kind of data, in an amount that `size` sets."""

from dataclasses import dataclass
from itertools import count
from uuid import uuid4

from httpx import ASGITransport

from gateway.accounts.service import set_password
from gateway.schemas import MAX_BATCH_ITEMS
from gateway.user_records.schemas import MAX_CHANGE_COUNT
from tests.support.browser import PASSWORD, Browser
from tests.support.clients import RecordSystemClient, create_client
from tests.support.factories import build_citizen, build_document
from tests.support.reports import save_contacts, submit_report
from tests.user_records.sync_requests import build_note_change, post_sync

MAX_CHILD_COUNT = 5
MAX_DEVICE_COUNT = 10
# Half of the daily limit, which leaves room for the reports that a caller adds.
MAX_REPORT_COUNT = 50


@dataclass(frozen=True)
class Account:
    citizen_id: str
    email: str
    browser: Browser


class Household:
    """Every id is unique, so several households can share a database."""

    def __init__(self, app, size):
        self.app = app
        self.size = size
        self.name = uuid4().hex
        self.citizen_id = f"c-{self.name}"
        self.profile_id = f"p-{self.name}"
        self.email = f"{self.name}@example.org"
        self.counter = count()
        self.client = create_client(app)
        self.record_system = RecordSystemClient(transport=ASGITransport(app))
        self.browser = Browser(app)

    def generate_id(self):
        return f"{self.name}-{next(self.counter)}"

    def generate_ids(self, limit):
        return [self.generate_id() for _ in range(min(self.size, limit))]

    async def create_data(self):
        children = [build_citizen(name) for name in self.generate_ids(MAX_CHILD_COUNT)]
        child_ids = [child["citizenId"] for child in children]
        parent = build_citizen(self.name, email=self.email, childCitizenIds=child_ids)
        await self.record_system.enrol_citizens(parent, *children)
        await self.set_password(self.citizen_id)
        await self.browser.sign_in(self.email)
        for _ in range(min(self.size, MAX_DEVICE_COUNT)):
            self.phone, self.device_id = await self.link_phone()
        await save_contacts(self.phone)
        for _ in range(0, self.size, MAX_BATCH_ITEMS):
            await self.add_documents(self.generate_ids(MAX_BATCH_ITEMS))
        await post_sync(self.phone, *self.build_note_changes())
        for _ in range(min(self.size, MAX_REPORT_COUNT)):
            await self.add_report()
        return self

    async def set_password(self, citizen_id):
        async with self.app.state.engine.begin() as connection:
            await set_password(connection, citizen_id=citizen_id, password=PASSWORD)

    async def link_phone(self):
        payload = await self.record_system.create_pairing_payload(self.citizen_id)
        link = (await self.client.post("/link", json={"payload": payload})).json()
        return create_client(self.app, link["deviceCredential"]), link["deviceId"]

    async def add_documents(self, document_ids):
        await self.record_system.ingest_documents(
            *(build_document(item, profileId=self.profile_id) for item in document_ids)
        )

    async def add_document(self):
        document_id = self.generate_id()
        await self.add_documents([document_id])
        return document_id

    async def add_report(self):
        report_id = self.generate_id()
        (await submit_report(self.phone, report_id, await self.add_document())).raise_for_status()
        return report_id

    def build_note_changes(self, limit=MAX_CHANGE_COUNT):
        return [
            build_note_change(id=note_id, attributes={"profileId": self.profile_id})
            for note_id in self.generate_ids(limit)
        ]

    async def add_account(self):
        """Enrol another citizen with a password, whose attempt limits are unused."""
        name = self.generate_id()
        account = Account(f"c-{name}", f"{name}@example.org", Browser(self.app))
        await self.record_system.enrol_citizens(build_citizen(name, email=account.email))
        await self.set_password(account.citizen_id)
        return account
