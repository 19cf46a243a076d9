"""The routes with which a test controls its scenario, and the phone's routes below them."""

import uuid
from typing import Any

from fastapi import FastAPI

from dev.fake_gateway import (
    notification_routes,
    record_routes,
    report_routes,
    sync_route,
    updates_route,
)
from dev.fake_gateway.faults import FaultMiddleware
from dev.fake_gateway.scenario import Scenario
from dev.fake_gateway.schemas import ScenarioState
from gateway.error_handlers import add_error_handlers


def create_phone_app() -> FastAPI:
    app = FastAPI(openapi_url=None)
    for module in (record_routes, notification_routes, report_routes, sync_route, updates_route):
        app.include_router(module.router)
    add_error_handlers(app)
    return app


def get_sent_fields(state: ScenarioState) -> dict[str, Any]:
    return {name: getattr(state, name) for name in state.model_fields_set}


def create_app() -> FastAPI:
    scenarios: dict[str, Scenario] = {}
    app = FastAPI(title="Fake Anamna gateway")
    add_error_handlers(app)

    @app.post("/scenarios", status_code=201)
    async def create_scenario(state: ScenarioState) -> dict[str, str]:
        scenario_id = uuid.uuid4().hex
        scenarios[scenario_id] = Scenario()
        scenarios[scenario_id].update_state(**get_sent_fields(state))
        return {"id": scenario_id}

    @app.patch("/scenarios/{scenario_id}", status_code=204)
    async def update_scenario(scenario_id: str, state: ScenarioState) -> None:
        scenarios[scenario_id].update_state(**get_sent_fields(state))

    @app.get("/scenarios/{scenario_id}")
    async def get_scenario(scenario_id: str) -> dict[str, Any]:
        scenario = scenarios[scenario_id]
        return {
            **scenario.state.model_dump(mode="json"),
            # A document sent back unchanged in a PATCH must keep omitting its optional fields.
            "documents": [
                document.model_dump(mode="json", exclude_unset=True)
                for document in scenario.state.documents
            ],
            "requests": scenario.requests,
        }

    app.mount(
        "/scenarios/{scenario_id}/gateway", FaultMiddleware(create_phone_app(), scenarios=scenarios)
    )
    return app
