"""The real gateway with dev settings: `python -m dev.backend.gateway`."""

from dev.backend.serving import serve_app
from dev.backend.settings import DevSettings
from gateway.main import create_app
from gateway.settings import load_settings

if __name__ == "__main__":
    settings = load_settings(DevSettings)
    serve_app(create_app(settings), url=settings.public_url, app_url=settings.dev_app_url)
