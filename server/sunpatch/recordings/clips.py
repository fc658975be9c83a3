"""Saved clips. Each is its own file, which outlives its segments and a downgrade."""

import asyncio
from base64 import b64encode
from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.recordings.files import store_video
from sunpatch.recordings.models import ClipRow, RecordingRow
from sunpatch.recordings.schemas import Clip, ClipRequest, get_epoch_ms, parse_epoch_ms
from sunpatch.recordings.timeline import match_overlapping_segments
from sunpatch.recordings.video.cut import ClipSource, cut_clip
from sunpatch.stations.queries import require_station, select_station_ids

# A clip holds the last frame over a shorter gap between segments. The app has the same value.
MAX_JOINED_GAP = timedelta(seconds=2)
# Less than this may contain no frame.
MIN_RECORDED_SEC = 0.5
# Per account. It bounds the response of `list_clips`, which has a thumbnail for each.
MAX_CLIP_COUNT = 500

# Separate from the uploads' executor, so that an owner never waits behind a backlog.
clip_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="clip")


def serialize_clip(row: ClipRow) -> Clip:
    return Clip(
        id=row.id,
        station_id=row.station_id,
        start_ms=get_epoch_ms(row.start_at),
        end_ms=get_epoch_ms(row.end_at),
        thumbnail_uri=f"data:image/jpeg;base64,{b64encode(row.thumbnail).decode()}",
    )


async def find_clip(database: AsyncSession, station_id: UUID, clip_id: UUID) -> ClipRow | None:
    return await database.get(ClipRow, {"station_id": station_id, "id": clip_id})


async def list_clips(context: Context, user_id: UUID) -> list[Clip]:
    async with context.database() as database:
        rows = await database.scalars(
            select(ClipRow)
            .where(ClipRow.station_id.in_(select_station_ids(user_id)))
            .order_by(ClipRow.created_at.desc())
        )
    return [serialize_clip(row) for row in rows]


async def save_clip(
    context: Context, user_id: UUID, station_id: UUID, clip_id: UUID, request: ClipRequest
) -> Clip:
    """Repeating a request returns the clip that it first created."""
    async with context.database() as database:
        await require_station(database, user_id, station_id)
        if row := await find_clip(database, station_id, clip_id):
            return serialize_clip(row)
        segments = await database.scalars(
            select(RecordingRow)
            .where(match_overlapping_segments(station_id, request, context.clock.now()))
            .order_by(RecordingRow.start_at)
        )
    await context.rate_limiter.consume(context.rate_limits.clips_per_account, "clip", str(user_id))
    start_at, end_at = parse_epoch_ms(request.start_ms), parse_epoch_ms(request.end_ms)
    sources = await find_sources(context, list(segments), start_at, end_at)

    async with context.blob_store.create_temporary_path() as path:
        thumbnail = await asyncio.get_running_loop().run_in_executor(
            clip_executor, cut_clip, sources, (end_at - start_at).total_seconds(), path
        )
        async with store_video(context, user_id, station_id, path) as transaction:
            row = await find_clip(transaction.account.database, station_id, clip_id)
            if row is None:
                await require_clip_capacity(transaction.account.database, user_id)
                row = ClipRow(
                    station_id=station_id,
                    id=clip_id,
                    start_at=start_at,
                    end_at=end_at,
                    created_at=transaction.account.now,
                    thumbnail=thumbnail,
                )
                transaction.add_row(row)
    return serialize_clip(row)


async def require_clip_capacity(database: AsyncSession, user_id: UUID) -> None:
    result = await database.execute(
        select(func.count()).where(ClipRow.station_id.in_(select_station_ids(user_id)))
    )
    if result.scalar_one() >= MAX_CLIP_COUNT:
        raise ApiError(ErrorCode.CLIP_LIMIT_REACHED, f"The account has {MAX_CLIP_COUNT} clips")


async def find_sources(
    context: Context, segments: list[RecordingRow], start_at: datetime, end_at: datetime
) -> list[ClipSource]:
    """Raise recording_unavailable unless `segments` cover the range."""
    unavailable = ApiError(ErrorCode.RECORDING_UNAVAILABLE, "Part of the range has no recording")
    sources: list[ClipSource] = []
    covered_until = start_at
    for segment in segments:
        if segment.end_at <= covered_until:
            continue
        path = await context.blob_store.find_path(segment.storage_path)
        if path is None or segment.start_at - covered_until > MAX_JOINED_GAP:
            raise unavailable
        if segment.start_at <= start_at:
            sources.clear()
        sources.append(ClipSource(path, (segment.start_at - start_at).total_seconds()))
        covered_until = segment.end_at
    recorded_duration = min(covered_until, end_at) - start_at
    if not sources or end_at - covered_until > MAX_JOINED_GAP:
        raise unavailable
    if recorded_duration.total_seconds() - max(0, sources[0].offset_sec) < MIN_RECORDED_SEC:
        raise unavailable
    return sources


async def delete_clip(context: Context, user_id: UUID, station_id: UUID, clip_id: UUID) -> None:
    async with context.database.begin() as database:
        await require_station(database, user_id, station_id)
        storage_path = await database.scalar(
            delete(ClipRow)
            .where(ClipRow.station_id == station_id, ClipRow.id == clip_id)
            .returning(ClipRow.storage_path)
        )
    if storage_path:
        await context.blob_store.delete(storage_path)
