from datetime import UTC, datetime, timedelta
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from sunpatch.events.schemas import EventType
from sunpatch.schemas import ApiModel

RETENTION = timedelta(days=14)
MAX_SEGMENT_BYTES = 32 * 1024 * 1024
MAX_SEGMENT_DURATION_SEC = 90
MIN_CLIP_DURATION_MS = 1000
MAX_CLIP_DURATION_MS = 60_000
# The longest local day, at a change of daylight saving time, is 26 hours.
MAX_TIMELINE_DURATION_MS = 26 * 3600 * 1000
# The year 2200.
MAX_EPOCH_MS = 7_258_118_400_000

EpochMs = Annotated[int, Field(ge=0, le=MAX_EPOCH_MS)]


def parse_epoch_ms(epoch_ms: int) -> datetime:
    return datetime.fromtimestamp(epoch_ms / 1000, UTC)


def get_epoch_ms(time: datetime) -> int:
    return round(time.timestamp() * 1000)


class SegmentTiming(ApiModel):
    """Both are on the Station's clock, which may be wrong. Their difference is the age."""

    started_at_ms: EpochMs
    sent_at_ms: EpochMs


class TimeRange(ApiModel):
    start_ms: EpochMs
    end_ms: EpochMs

    def require_duration(self, min_duration_ms: int, max_duration_ms: int) -> Self:
        if not min_duration_ms <= self.end_ms - self.start_ms <= max_duration_ms:
            raise ValueError(f"endMs - startMs must be {min_duration_ms} to {max_duration_ms}")
        return self


class TimelineRange(TimeRange):
    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        return self.require_duration(1, MAX_TIMELINE_DURATION_MS)


class ClipRequest(TimeRange):
    @model_validator(mode="after")
    def validate_duration(self) -> Self:
        return self.require_duration(MIN_CLIP_DURATION_MS, MAX_CLIP_DURATION_MS)


class Segment(ApiModel):
    id: UUID
    start_ms: int
    end_ms: int


class TimelineEvent(ApiModel):
    id: UUID
    type: EventType
    time_ms: int


class Timeline(ApiModel):
    """Both lists are oldest first."""

    segments: list[Segment]
    events: list[TimelineEvent]
    # The end of the Station's newest segment, also outside the range.
    latest_end_ms: int | None


class Clip(ApiModel):
    id: UUID
    station_id: UUID
    start_ms: int
    end_ms: int
    # A JPEG data URI.
    thumbnail_uri: str


class PlaybackToken(ApiModel):
    token: str
    expires_in_sec: int
