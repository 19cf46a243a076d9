import json
from dataclasses import dataclass

from httpx import AsyncClient

# By "METHOD /path", a function that takes a `Household`, adds the rows that one successful
# request needs, and returns that request as a `RouteCall`.
CALL_FACTORIES = {}


def register_call_factory(route):
    def register(prepare):
        CALL_FACTORIES[route] = prepare
        return prepare

    return register


@dataclass(frozen=True)
class RouteCall:
    """`client` supplies the credential or cookies. A `file` that is not bytes is sent as JSON."""

    client: AsyncClient
    path: dict | None = None
    query: dict | None = None
    body: dict | None = None
    form: dict | None = None
    file: bytes | dict | None = None
    file_name: str | None = None

    def build_request(self, route):
        method, path_template = route.split()
        content = self.file if isinstance(self.file, bytes) else json.dumps(self.file).encode()
        return self.client.build_request(
            method,
            self.client.base_url.join(path_template.format_map(self.path or {})),
            params=self.query,
            json=self.body,
            data=self.form,
            files=self.file and {"file": (self.file_name, content)},
        )

    async def send(self, request):
        return await self.client.send(request, follow_redirects=False)
