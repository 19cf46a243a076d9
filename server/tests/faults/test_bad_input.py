"""Set BAD_INPUT_SAMPLE_SIZE to a large number to send every bad request, not a seeded sample."""

import os
import random
import reprlib

import pytest

from tests.faults.bad_requests import (
    MEGABYTE,
    copy_request,
    list_bad_envelopes,
    list_bad_values,
)
from tests.support.household import Household
from tests.support.route_calls import CALL_FACTORIES

SAMPLE_SIZE = int(os.environ.get("BAD_INPUT_SAMPLE_SIZE", 25))
READ_ROUTES = ["GET /profiles", "GET /notifications", "GET /reports", "POST /sync", "GET /phones"]
BODY_ROUTES = [
    route
    for route in CALL_FACTORIES
    if route.startswith(("POST", "PUT")) and not route.endswith(("{id}/read", "/pairing-codes"))
]


@pytest.fixture
async def household(shared_app):
    return await Household(shared_app, size=1).create_data()


async def find_server_errors(household, route, faults):
    """Send each fault twice, because the second request reads what the first one stored."""
    errors = []
    call = await CALL_FACTORIES[route](household)
    for fault in faults:
        request = fault.build_request(call, route)
        status_codes = [(await call.send(request)).status_code for _ in range(2)]
        if max(status_codes) >= 500:
            errors.append([reprlib.repr(value) for value in vars(fault).values()])
        # An accepted write consumes its code or id, and an attempt limit hides later faults.
        if request.method != "GET" and (status_codes[0] < 400 or 429 in status_codes):
            call = await CALL_FACTORIES[route](household)
    return errors


async def find_failing_reads(household):
    calls = {route: await CALL_FACTORIES[route](household) for route in READ_ROUTES}
    return [
        route
        for route, call in calls.items()
        if (await call.send(call.build_request(route))).is_server_error
    ]


@pytest.mark.parametrize("route", CALL_FACTORIES)
async def test_bad_request_causes_no_server_error(household, route):
    call = await CALL_FACTORIES[route](household)
    faults = [*list_bad_values(call), *list_bad_envelopes(call)]
    sample = random.Random(route).sample(faults, min(SAMPLE_SIZE, len(faults)))

    assert await find_server_errors(household, route, sample) == []
    assert await find_failing_reads(household) == []


async def generate_chunks(chunks):
    for chunk in chunks:
        yield chunk


@pytest.fixture(scope="module")
async def shared_household(shared_app):
    return await Household(shared_app, size=1).create_data()


@pytest.mark.parametrize("route", BODY_ROUTES)
async def test_chunked_body_is_accepted(shared_household, route):
    call = await CALL_FACTORIES[route](shared_household)
    request = call.build_request(route)
    content = generate_chunks([request.read()[:9], request.read()[9:]])

    response = await call.send(copy_request(request, url=request.url, content=content))

    assert not response.is_error


@pytest.mark.parametrize("route", BODY_ROUTES)
@pytest.mark.parametrize("encode_chunks", [b"".join, generate_chunks])
async def test_oversized_body_is_rejected(shared_household, route, encode_chunks):
    call = await CALL_FACTORIES[route](shared_household)
    request = call.build_request(route)
    # The cut leaves a multipart body inside its file. No route accepts more than 50 MB.
    content = encode_chunks([request.read()[:-40], *[b" " * MEGABYTE] * 51])

    response = await call.send(copy_request(request, url=request.url, content=content))

    # A chunked form exceeds the limit on one field before the limit on the body.
    assert response.status_code == (422 if call.form and encode_chunks is generate_chunks else 413)
