import logging

from pythonjsonlogger.json import JsonFormatter

JSON_FORMATTER = JsonFormatter(
    "{levelname}{name}{message}",
    style="{",
    timestamp=True,
    rename_fields={"levelname": "level", "name": "logger"},
)

# uvicorn logs every socket at INFO, with the client's address, even with the access log off.
SOCKET_MESSAGE_PREFIXES = ('%s - "WebSocket ', "connection ")


def exclude_socket_records(record: logging.LogRecord) -> bool:
    return record.levelno > logging.INFO or not str(record.msg).startswith(SOCKET_MESSAGE_PREFIXES)


def configure_logging(formatter: logging.Formatter = JSON_FORMATTER) -> None:
    """Log to stderr at INFO. At DEBUG, uvicorn prints handshake headers, which contain tokens."""
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    logging.basicConfig(level=logging.INFO, handlers=[handler])
    logging.captureWarnings(True)
    logging.getLogger("uvicorn.error").addFilter(exclude_socket_records)
    logging.getLogger("apscheduler").setLevel(logging.WARNING)
    # At INFO, httpx prints each URL, which may contain a location or an API key.
    logging.getLogger("httpx").setLevel(logging.WARNING)
