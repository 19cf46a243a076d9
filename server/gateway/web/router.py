"""The web version: its pages and static files."""

from pathlib import Path

from fastapi import APIRouter, Request, Response
from fastapi.staticfiles import StaticFiles

from gateway.web import pairing, passwords, phones, sign_in

static_files = StaticFiles(directory=Path(__file__).parent / "static")

router = APIRouter(include_in_schema=False)
for module in (sign_in, passwords, pairing, phones):
    router.include_router(module.router)


@router.get("/static/{file_name}")
async def get_static_file(file_name: str, request: Request) -> Response:
    response = await static_files.get_response(file_name, request.scope)
    response.headers["Cache-Control"] = "max-age=600"
    return response
