"""IANA time zones."""

from datetime import UTC, date, datetime, time
from importlib.resources import files
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator

DEFAULT_TIME_ZONE = "UTC"
# tzdata's list has legacy names such as Asia/Calcutta, which some system databases omit.
TIME_ZONES = frozenset(files("tzdata").joinpath("zones").read_text(encoding="utf-8").split())


def validate_time_zone(name: str) -> str:
    if name not in TIME_ZONES:
        raise ValueError("must be an IANA time zone name")
    return name


def resolve_time_zone(name: str | None) -> str:
    """Return `name` if it is a known time zone, and DEFAULT_TIME_ZONE otherwise."""
    return name if name in TIME_ZONES else DEFAULT_TIME_ZONE


def get_midnight(day: date, time_zone: str) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(time_zone)).astimezone(UTC)


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone)]
