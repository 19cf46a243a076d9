"""HTTP clients for the gateway's two kinds of caller."""

from httpx import ASGITransport, AsyncClient

RECORD_SYSTEM_API_KEY = "test-record-system-api-key"
METRICS_API_KEY = "test-metrics-api-key"


def create_client(app, token=None, base_url="https://gateway.test"):
    headers = {"Authorization": f"Bearer {token}"} if token else {}
    return AsyncClient(transport=ASGITransport(app), base_url=base_url, headers=headers)


class RecordSystemClient(AsyncClient):
    """Paths are relative to /record-system. The named methods raise on an error response."""

    def __init__(self, base_url="https://gateway.test", **options):
        super().__init__(
            base_url=f"{base_url}/record-system",
            headers={"Authorization": f"Bearer {RECORD_SYSTEM_API_KEY}"},
            **options,
        )

    async def enrol_citizens(self, *citizens):
        response = await self.post("/citizens", json={"citizens": citizens})
        return response.raise_for_status().json()

    async def ingest_documents(self, *documents, **options):
        response = await self.post("/documents", json={"documents": documents, **options})
        return response.raise_for_status().json()

    async def create_pairing_payload(self, citizen_id):
        response = await self.post(f"/citizens/{citizen_id}/pairing-codes")
        return response.raise_for_status().json()["payload"]
