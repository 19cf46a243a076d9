"""Structured logs that hold ids only."""

import logging
import traceback

import structlog

logger = structlog.get_logger()


def configure_logging() -> None:
    # uvicorn's access log prints query strings, which hold library search terms.
    logging.getLogger("uvicorn.access").disabled = True
    # Its INFO lines for each WebSocket handshake print the client's address and the query string.
    logging.getLogger("uvicorn.error").setLevel(logging.WARNING)
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.JSONRenderer(),
        ],
        cache_logger_on_first_use=True,
    )


def log_exception(event: str, error: BaseException, **ids: object) -> None:
    """Log the type and stack of `error`, but not its message, which can quote record data."""
    stack = [
        f"{frame.filename}:{frame.lineno}" for frame in traceback.extract_tb(error.__traceback__)
    ]
    logger.error(event, error_type=type(error).__name__, stack=stack, **ids)
