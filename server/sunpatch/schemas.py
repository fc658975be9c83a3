"""The base model and the field types that several features share."""

import unicodedata
from enum import StrEnum
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

MAX_STATION_NAME_LENGTH = 30
MAX_DEVICE_NAME_LENGTH = 255

CONTROL_CATEGORIES = {"Cc", "Zl", "Zp"}
INVISIBLE_CATEGORIES = {"Cf", "Zs"}


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class Platform(StrEnum):
    PHONE = "phone"
    TABLET = "tablet"
    BROWSER = "browser"


def validate_display_name(name: str) -> str:
    """Refuse control characters. Format characters pass, because emoji sequences use ZWJ."""
    categories = {unicodedata.category(character) for character in name}
    if categories & CONTROL_CATEGORIES:
        raise ValueError("must not contain control characters")
    if categories <= INVISIBLE_CATEGORIES:
        raise ValueError("must contain a visible character")
    return name


StationName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_STATION_NAME_LENGTH),
    AfterValidator(validate_display_name),
]
DeviceName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_DEVICE_NAME_LENGTH),
    AfterValidator(validate_display_name),
]
