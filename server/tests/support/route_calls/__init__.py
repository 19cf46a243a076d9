"""A valid request for every HTTP route, which the tests and benchmarks of all routes share."""

from tests.support.route_calls import pages, phone, record_system, service
from tests.support.route_calls.call import CALL_FACTORIES, RouteCall

__all__ = ["CALL_FACTORIES", "RouteCall", "pages", "phone", "record_system", "service"]
