"""Production logging: one JSON object per line on standard error."""

import logging.config
import traceback
from contextvars import ContextVar
from typing import Any

from pythonjsonlogger.json import JsonFormatter

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class LogFormatter(JsonFormatter):
    def __init__(self) -> None:
        super().__init__(
            ["levelname", "name", "message"],
            rename_fields={"levelname": "level", "name": "logger", "exc_info": "traceback"},
            timestamp=True,
        )

    def process_log_record(self, log_data: dict[str, Any]) -> dict[str, Any]:
        return log_data | {"request_id": current_request_id.get()}

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        """Return types and stacks only: database and validation messages quote users' data."""
        _, error, _ = exc_info
        error_chain = []
        while error is not None and error not in error_chain:
            error_chain.append(error)
            error = error.__cause__ or error.__context__
        return "Caused by ".join(map(_format_type_and_stack, error_chain))


def _format_type_and_stack(error: BaseException) -> str:
    stack = "".join(traceback.format_tb(error.__traceback__))
    return f"{type(error).__module__}.{type(error).__qualname__}\n{stack}"


def configure_logging() -> None:
    logging.config.dictConfig(
        {
            "version": 1,
            "disable_existing_loggers": False,
            "formatters": {"json": {"()": LogFormatter}},
            "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
            # Below WARNING, Uvicorn and httpx log whole URLs, which hold coordinates and tokens.
            "root": {"level": "WARNING", "handlers": ["stderr"]},
            "loggers": {
                # It warns whenever a job outlasts its interval, which is normal for an outbox.
                "apscheduler.scheduler": {"level": "ERROR"},
                "pinpost": {"level": "INFO"},
                "uvicorn": {"level": "WARNING", "propagate": True},
                "uvicorn.access": {"level": "WARNING"},
                "uvicorn.error": {"level": "WARNING"},
            },
        }
    )
