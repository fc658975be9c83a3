import logging

from pythonjsonlogger.json import JsonFormatter

JSON_FORMATTER = JsonFormatter(
    "{levelname}{name}{message}",
    style="{",
    timestamp=True,
    rename_fields={"levelname": "level", "name": "logger"},
)


def configure_logging(formatter: logging.Formatter = JSON_FORMATTER) -> None:
    """Log to stderr at INFO. At DEBUG, uvicorn prints handshake headers, which contain tokens."""
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    logging.captureWarnings(True)
    logging.getLogger("apscheduler").setLevel(logging.WARNING)
    # At INFO, httpx prints each URL, which may contain a location or an API key.
    logging.getLogger("httpx").setLevel(logging.WARNING)
