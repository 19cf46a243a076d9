"""The routes of the web version."""

from httpx import URL

from gateway.devices.service import hash_pairing_payload
from tests.support.browser import PASSWORD, Browser, get_pairing_payload
from tests.support.route_calls.call import RouteCall, register_call_factory


async def build_form(browser, **fields):
    return {"csrf_token": await browser.get_csrf_token(), **fields}


@register_call_factory("GET /")
@register_call_factory("GET /sign-in")
@register_call_factory("GET /password-link")
async def prepare_public_page(household):
    return RouteCall(Browser(household.app), query={"language": "bg", "notice": "signed_out"})


@register_call_factory("GET /static/{file_name}")
async def prepare_static_file(household):
    return RouteCall(household.client, {"file_name": "layout.css"})


@register_call_factory("POST /sign-in")
async def prepare_password(household):
    account = await household.add_account()
    form = await build_form(account.browser, email=account.email, password=PASSWORD)
    return RouteCall(account.browser, form=form)


@register_call_factory("GET /sign-in/code")
async def prepare_code_page(household):
    account = await household.add_account()
    await account.browser.submit_password(account.email)
    return RouteCall(account.browser, query={"notice": "code_sent"})


@register_call_factory("POST /sign-in/code")
@register_call_factory("POST /sign-in/new-code")
async def prepare_code(household):
    account = await household.add_account()
    code = await account.browser.request_code(account.email)
    return RouteCall(account.browser, form=await build_form(account.browser, code=code))


@register_call_factory("POST /sign-out")
async def prepare_sign_out(household):
    account = await household.add_account()
    await account.browser.sign_in(account.email)
    return RouteCall(account.browser, form=await build_form(account.browser))


@register_call_factory("POST /password-link")
async def prepare_link_request(household):
    browser = Browser(household.app)
    email = f"{household.generate_id()}@example.org"
    return RouteCall(browser, form=await build_form(browser, email=email))


@register_call_factory("GET /set-password")
async def prepare_password_page(household):
    account = await household.add_account()
    link = URL(await account.browser.request_link(account.email))
    return RouteCall(account.browser, query=dict(link.params))


@register_call_factory("POST /set-password")
async def prepare_new_password(household):
    page = await prepare_password_page(household)
    form = await build_form(page.client, password=PASSWORD, confirmation=PASSWORD)
    return RouteCall(page.client, query=page.query, form=form)


@register_call_factory("GET /phones")
@register_call_factory("GET /link-phone")
async def prepare_private_page(household):
    return RouteCall(household.browser, query={"notice": "disconnected"})


@register_call_factory("POST /link-phone")
async def prepare_new_pairing_code(household):
    return RouteCall(household.browser, form=await build_form(household.browser))


@register_call_factory("GET /link-phone/{token_hash}")
async def prepare_pairing_state(household):
    payload = get_pairing_payload(await household.browser.get("/link-phone"))
    return RouteCall(household.browser, {"token_hash": hash_pairing_payload(payload).hex()})


@register_call_factory("GET /phones/{device_id}/disconnect")
async def prepare_disconnect_page(household):
    return RouteCall(household.browser, {"device_id": household.device_id})


@register_call_factory("POST /phones/{device_id}/disconnect")
async def prepare_disconnect(household):
    _, device_id = await household.link_phone()
    form = await build_form(household.browser)
    return RouteCall(household.browser, {"device_id": device_id}, form=form)
