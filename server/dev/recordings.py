"""Seeding a Station's timeline with copies of its newest segment."""

import os
from datetime import timedelta
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select

from dev.history import AgeSec
from sunpatch.context import Context
from sunpatch.dependencies import AppContext
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.recordings.models import RecordingRow
from sunpatch.schemas import ApiModel

router = APIRouter()


class RecordingSeed(ApiModel):
    station_id: UUID
    # The age of the first copy's start. The others follow back to back.
    age_sec: AgeSec
    segment_count: int = Field(ge=1, le=2000)


async def seed_recordings(context: Context, seed: RecordingSeed) -> None:
    """The copies are hard links, so a full day takes no disk space."""
    async with context.database.begin() as database:
        source = await database.scalar(
            select(RecordingRow)
            .where(RecordingRow.station_id == seed.station_id)
            .order_by(RecordingRow.end_at.desc())
        )
        if source is None:
            raise ApiError(ErrorCode.NOT_FOUND, f"Station {seed.station_id} has no segment to copy")
        root = context.settings.storage_directory
        duration = source.end_at - source.start_at
        first_start_at = context.clock.now() - timedelta(seconds=seed.age_sec)
        for index in range(seed.segment_count):
            segment_id = uuid4()
            row = RecordingRow(
                station_id=seed.station_id,
                id=segment_id,
                start_at=first_start_at + index * duration,
                end_at=first_start_at + (index + 1) * duration,
                storage_path=f"{seed.station_id}/{segment_id}.mp4",
                size_bytes=source.size_bytes,
                clock_offset=source.clock_offset,
            )
            os.link(root / source.storage_path, root / row.storage_path)
            database.add(row)


@router.post("/recordings", status_code=204)
async def add_recordings(context: AppContext, body: RecordingSeed) -> None:
    await seed_recordings(context, body)
