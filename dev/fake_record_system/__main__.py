"""The fake national record system: `python -m dev.fake_record_system`."""

from dev.backend.serving import serve_app
from dev.backend.settings import DevSettings
from dev.fake_record_system.app import create_app
from gateway.settings import load_settings

if __name__ == "__main__":
    settings = load_settings(DevSettings)
    serve_app(
        create_app(settings), url=settings.dev_fake_record_system_url, app_url=settings.dev_app_url
    )
