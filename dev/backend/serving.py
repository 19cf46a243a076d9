from urllib.parse import urlsplit

import uvicorn
from fastapi import FastAPI
from starlette.middleware.cors import CORSMiddleware


def serve_app(app: FastAPI, *, url: str, app_url: str) -> None:
    """Serve `app` at `url`; of all origins, only the dev app's `app_url` may read its responses."""
    app.add_middleware(
        CORSMiddleware,
        allow_origins=[app_url, app_url.replace("//localhost:", "//127.0.0.1:")],
        allow_methods=["*"],
        allow_headers=["*"],
    )
    address = urlsplit(url)
    uvicorn.run(
        app,
        host=address.hostname,
        port=address.port,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )
