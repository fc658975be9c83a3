from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, ConfigDict, Field

from sunpatch.schemas import ApiModel

COORDINATE_DECIMALS = 2


def round_coordinate(degrees: float) -> float:
    # Adding 0.0 turns -0.0 into 0.0.
    return round(degrees, COORDINATE_DECIMALS) + 0.0


class Location(ApiModel):
    """Rounded to about a kilometre on validation, so no exact position is stored or sent on."""

    model_config = ConfigDict(frozen=True, allow_inf_nan=False)

    latitude: Annotated[float, Field(ge=-90, le=90), AfterValidator(round_coordinate)]
    longitude: Annotated[float, Field(ge=-180, le=180), AfterValidator(round_coordinate)]


class Verdict(StrEnum):
    SAFE = "safe"
    CAUTION = "caution"
    TOO_HOT = "too_hot"


class VerdictReason(StrEnum):
    AIR = "air"
    PAVEMENT = "pavement"


class SafetyHour(ApiModel):
    starts_at: datetime
    air_temperature_c: float
    pavement_temperature_c: float
    verdict: Verdict
    # Null for `safe`.
    reason: VerdictReason | None


class OutdoorSafety(ApiModel):
    # Consecutive hours. The first is the current one.
    hours: list[SafetyHour]
    # The time until the first hour ends, after which the response must not be shown.
    expires_in_sec: float
