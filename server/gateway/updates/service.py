"""Turns a device's credential into a stream of change signals."""

import asyncio
from collections.abc import AsyncGenerator

from sqlalchemy.ext.asyncio import AsyncEngine

from gateway.citizens.revisions import BROADCAST_TOPIC, get_citizen_topic, get_profile_topic
from gateway.database import connect
from gateway.devices.authorization import authenticate_device
from gateway.errors import UnavailableError
from gateway.settings import Settings
from gateway.updates.subscriptions import Subscription, SubscriptionRegistry

# However many sockets connect at once, the rest of the pool stays free for requests.
MAX_CONCURRENT_AUTHORIZATIONS = 2
RETRY_DELAY_SECONDS = 1


class ChangeWatcher:
    def __init__(self, *, engine: AsyncEngine, settings: Settings) -> None:
        self.engine = engine
        self.settings = settings
        self.registry = SubscriptionRegistry()
        self.authorization_semaphore = asyncio.Semaphore(MAX_CONCURRENT_AUTHORIZATIONS)

    async def watch_changes(self, credential: str) -> AsyncGenerator[None, None]:
        """Yield once subscribed and after each change; raise when `credential` is not valid."""
        with self.registry.subscribe() as subscription:
            while True:
                subscription.has_change.clear()
                await self.authorize_device(subscription, credential)
                yield
                await subscription.has_change.wait()

    async def authorize_device(self, subscription: Subscription, credential: str) -> None:
        while subscription.needs_authorization:
            subscription.needs_authorization = False
            topics = await self.load_topics(credential)
            if topics != subscription.topics:
                self.registry.set_topics(subscription, topics)
                # A revocation between the query and this subscription was not received.
                subscription.needs_authorization = True

    async def load_topics(self, credential: str) -> frozenset[str]:
        """Return the topics that concern the device, waiting out a database outage."""
        async with self.authorization_semaphore:
            while True:
                try:
                    async with connect(self.engine) as connection:
                        caller = await authenticate_device(
                            connection, credential=credential, settings=self.settings
                        )
                    break
                except UnavailableError:
                    await asyncio.sleep(RETRY_DELAY_SECONDS)
        profile_topics = map(get_profile_topic, caller.profile_revisions)
        return frozenset([BROADCAST_TOPIC, get_citizen_topic(caller.citizen_id), *profile_topics])
