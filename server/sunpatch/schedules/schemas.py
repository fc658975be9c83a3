from typing import Annotated, Self
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from sunpatch.schemas import ApiModel

MAX_SCHEDULES_PER_STATION = 10


def normalize_days(days: list[int]) -> list[int]:
    return sorted(set(days))


Weekday = Annotated[int, Field(ge=0, le=6, strict=True)]
Weekdays = Annotated[
    list[Weekday], Field(min_length=1, max_length=7), AfterValidator(normalize_days)
]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class ScheduleRequest(ApiModel):
    """A weekly window in the Station's time zone. An `end` before `start` is on the next day."""

    station_id: UUID
    # The days on which the window starts; 0 is Sunday.
    days: Weekdays
    start: TimeOfDay
    end: TimeOfDay
    enabled: bool

    @model_validator(mode="after")
    def validate_window(self) -> Self:
        if self.start == self.end:
            raise ValueError("start and end must differ")
        return self


class ScheduleCreation(ScheduleRequest):
    # A request that repeats an id replaces that schedule, so a retry adds no second one.
    id: UUID = Field(default_factory=uuid4)


class Schedule(ScheduleRequest):
    id: UUID
