"""Routes the topics of PostgreSQL notifications to the sockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

from gateway.citizens.revisions import BROADCAST_TOPIC, get_citizen_topic

# Each phone that is told of a change makes a few requests, which share this process's pool.
BROADCAST_SOCKETS_PER_SECOND = 50
CITIZEN_TOPIC_PREFIX = get_citizen_topic("")


@dataclass(eq=False)
class Subscription:
    topics: frozenset[str] = frozenset()
    has_change: asyncio.Event = field(default_factory=asyncio.Event)
    # True when the device may have been revoked, or its list of profiles may have changed.
    needs_authorization: bool = True


class SubscriptionRegistry:
    def __init__(self) -> None:
        self.subscriptions_by_topic: dict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe(self) -> Iterator[Subscription]:
        subscription = Subscription()
        try:
            yield subscription
        finally:
            self.set_topics(subscription, frozenset())

    def set_topics(self, subscription: Subscription, topics: frozenset[str]) -> None:
        for topic in topics:
            self.subscriptions_by_topic[topic].add(subscription)
        for topic in subscription.topics - topics:
            self.subscriptions_by_topic[topic].remove(subscription)
            if not self.subscriptions_by_topic[topic]:
                del self.subscriptions_by_topic[topic]
        subscription.topics = topics

    def publish(self, topic: str) -> None:
        if topic == BROADCAST_TOPIC:
            self.broadcast()
            return
        for subscription in self.subscriptions_by_topic.get(topic, ()):
            subscription.needs_authorization |= topic.startswith(CITIZEN_TOPIC_PREFIX)
            subscription.has_change.set()

    def broadcast(self) -> None:
        """Signal every subscription, at `BROADCAST_SOCKETS_PER_SECOND`."""
        subscriptions = list(self.subscriptions_by_topic.get(BROADCAST_TOPIC, ()))
        loop = asyncio.get_running_loop()
        for index, subscription in enumerate(subscriptions):
            loop.call_later(index / BROADCAST_SOCKETS_PER_SECOND, subscription.has_change.set)

    def recover_missed_changes(self) -> None:
        """Treat every topic as changed, because PostgreSQL does not replay notifications."""
        for subscription in self.subscriptions_by_topic.get(BROADCAST_TOPIC, ()):
            subscription.needs_authorization = True
        self.broadcast()
