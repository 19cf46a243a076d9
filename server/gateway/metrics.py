"""The Prometheus metrics of one gateway process. docs/deployment.md describes each."""

from prometheus_client import Counter, Gauge, Histogram, disable_created_metrics

disable_created_metrics()  # type: ignore[no-untyped-call]

REQUEST_DURATION = Histogram(
    "anamna_request_duration_seconds",
    "The time to answer an HTTP request.",
    ["method", "route", "status_code"],
    buckets=[0.005, 0.025, 0.1, 0.5, 2.5, 15],
)
CREDENTIAL_RENEWALS = Counter(
    "anamna_credential_renewals", "Device credentials that replaced one of PREVIOUS_SECRET_KEY."
)
POOL_SIZE = Gauge("anamna_database_pool_size", "The limit on pooled connections.")
POOL_IN_USE = Gauge("anamna_database_pool_in_use", "The connections that are checked out.")
DATABASE_UP = Gauge("anamna_database_up", "1 if this scrape read the outbox, otherwise 0.")
OUTBOX_MESSAGES = Gauge(
    "anamna_outbox_messages", "Messages that are new, retrying or failed.", ["kind", "state"]
)
OUTBOX_AGE = Gauge(
    "anamna_outbox_oldest_age_seconds", "The age of the oldest message.", ["kind", "state"]
)
