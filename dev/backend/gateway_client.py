import httpx

from dev.backend.settings import DevSettings

REQUEST_TIMEOUT_SECONDS = 120


async def raise_for_error(response: httpx.Response) -> None:
    if response.is_error:
        await response.aread()
        message = f"{response.request.url.path} answered {response.status_code}: {response.text}"
        raise httpx.HTTPStatusError(message, request=response.request, response=response)


def create_gateway_client(settings: DevSettings) -> httpx.AsyncClient:
    """Create a client that has the record system's key, and raises on an error response."""
    api_key = settings.record_system_api_key.get_secret_value()
    return httpx.AsyncClient(
        base_url=settings.public_url,
        headers={"Authorization": f"Bearer {api_key}"},
        event_hooks={"response": [raise_for_error]},
        timeout=REQUEST_TIMEOUT_SECONDS,
        # The gateway is on this computer, which a proxy from the environment cannot reach.
        trust_env=False,
    )
