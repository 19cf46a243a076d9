"""The routes that an operator's tools call."""

from tests.support.clients import METRICS_API_KEY, create_client
from tests.support.route_calls.call import RouteCall, register_call_factory


@register_call_factory("GET /health/live")
@register_call_factory("GET /health/ready")
async def prepare_probe(household):
    return RouteCall(household.client)


@register_call_factory("GET /metrics")
async def prepare_scrape(household):
    return RouteCall(create_client(household.app, METRICS_API_KEY))
