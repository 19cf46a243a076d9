from unittest.mock import patch

from gateway.citizens.revisions import BROADCAST_TOPIC
from gateway.updates.subscriptions import (
    BROADCAST_SOCKETS_PER_SECOND,
    Subscription,
    SubscriptionRegistry,
)


def add_authorized_subscription(registry, topic):
    subscription = Subscription(needs_authorization=False)
    registry.set_topics(subscription, frozenset([topic]))
    return subscription


def test_ended_subscription_leaves_no_topic():
    registry = SubscriptionRegistry()

    with registry.subscribe() as subscription:
        registry.set_topics(subscription, frozenset(["profile:p-1"]))

    assert registry.subscriptions_by_topic == {}


def test_profile_change_needs_no_authorization_query():
    registry = SubscriptionRegistry()
    subscription = add_authorized_subscription(registry, "profile:p-1")

    registry.publish("profile:p-1")

    assert subscription.has_change.is_set()
    assert not subscription.needs_authorization


def test_broadcast_is_spread_over_time():
    registry = SubscriptionRegistry()
    for _ in range(2 * BROADCAST_SOCKETS_PER_SECOND):
        add_authorized_subscription(registry, BROADCAST_TOPIC)

    with patch("asyncio.get_running_loop") as get_loop:
        registry.publish(BROADCAST_TOPIC)

    delays = [call.args[0] for call in get_loop().call_later.call_args_list]
    assert sum(delay < 1 for delay in delays) == BROADCAST_SOCKETS_PER_SECOND
