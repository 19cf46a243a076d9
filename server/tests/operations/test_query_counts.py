import pytest

from tests.support.household import Household
from tests.support.queries import count_queries
from tests.support.route_calls import CALL_FACTORIES


@pytest.fixture(scope="module")
async def households(shared_app):
    return [await Household(shared_app, size).create_data() for size in (1, 12)]


@pytest.mark.parametrize("route", CALL_FACTORIES)
async def test_query_count_does_not_grow_with_the_data(households, route):
    small, large = households

    assert await count_queries(large, route) == await count_queries(small, route)


@pytest.mark.parametrize(
    ("route", "expected_count"),
    [("GET /revisions", 1), ("GET /documents", 2), ("PUT /contacts", 5)],
)
async def test_query_count(households, route, expected_count):
    assert await count_queries(households[0], route) == expected_count
