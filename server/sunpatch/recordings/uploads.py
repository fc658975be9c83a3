"""Receiving a Station's segments."""

import asyncio
from collections.abc import AsyncIterable, AsyncIterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.transaction import AccountTransaction, lock_account
from sunpatch.auth.identity import Identity, Role
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.realtime.messages.server import SegmentMessage
from sunpatch.recordings.files import require_quota, store_video
from sunpatch.recordings.models import RecordingRow
from sunpatch.recordings.schemas import (
    MAX_SEGMENT_BYTES,
    RETENTION,
    SegmentTiming,
    get_epoch_ms,
    parse_epoch_ms,
)
from sunpatch.recordings.timeline import serialize_segment
from sunpatch.recordings.video.normalize import normalize_segment
from sunpatch.stations.changes import publish_station_changes
from sunpatch.stations.models import StationRow
from sunpatch.stations.schemas import RecordingFault

UPLOAD_TIMEOUT_SEC = 600
# A smaller change of the measured clock offset is request latency, not a change of the clock.
CLOCK_OFFSET_TOLERANCE = timedelta(seconds=2)
FAULT_BY_ERROR_CODE = {
    ErrorCode.INVALID_VIDEO: RecordingFault.INVALID_VIDEO,
    ErrorCode.PAYLOAD_TOO_LARGE: RecordingFault.TOO_LARGE,
    ErrorCode.VIDEO_TOO_LONG: RecordingFault.TOO_LONG,
    ErrorCode.QUOTA_EXCEEDED: RecordingFault.QUOTA_EXCEEDED,
    ErrorCode.SERVER_STORAGE_FULL: RecordingFault.SERVER_STORAGE_FULL,
}

# Further uploads wait on disk, so memory does not grow with their number.
normalization_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="normalize")


@dataclass(frozen=True)
class Upload:
    station: Identity
    segment_id: UUID
    timing: SegmentTiming
    received_at: datetime
    # The Content-Length header, or 0.
    declared_bytes: int
    chunks: AsyncIterable[bytes]


async def receive_segment(context: Context, upload: Upload) -> None:
    """Store the segment once. A refusal is also published as the Station's `recordingFault`."""
    station = upload.station
    await context.rate_limiter.consume(
        context.rate_limits.segments_per_station, "segment", str(station.device_id)
    )
    try:
        await store_segment(context, upload)
    except ApiError as error:
        if fault := FAULT_BY_ERROR_CODE.get(error.code):
            async with lock_account(context, station.user_id) as transaction:
                await set_fault(transaction, station.device_id, fault)
        raise


async def store_segment(context: Context, upload: Upload) -> None:
    user_id, station_id = upload.station.user_id, upload.station.device_id
    age = timedelta(milliseconds=upload.timing.sent_at_ms - upload.timing.started_at_ms)
    require_size(upload.declared_bytes)
    async with context.database() as database:
        if age > RETENTION or await is_stored(database, upload):
            return
        # The check reads every video row of the account, and `store_video` makes it anyway. It
        # precedes the body only while a refusal is likely.
        fault = await database.scalar(select(StationRow.recording_fault).filter_by(id=station_id))
        if fault is RecordingFault.QUOTA_EXCEEDED:
            await require_quota(context, database, user_id, upload.declared_bytes)

    async with (
        context.blob_store.create_temporary_path() as input_path,
        context.blob_store.create_temporary_path() as output_path,
    ):
        await write_body(context, upload.chunks, input_path)
        duration_ms = await asyncio.get_running_loop().run_in_executor(
            normalization_executor, normalize_segment, input_path, output_path
        )
        async with store_video(context, user_id, station_id, output_path) as transaction:
            account = transaction.account
            # A retry can commit before the request that timed out on the Station.
            if await is_stored(account.database, upload):
                return
            row = await create_row(account.database, upload, timedelta(milliseconds=duration_ms))
            transaction.add_row(row)
            await set_fault(account, station_id, None)
            segment = serialize_segment(row.id, row.start_at, row.end_at)
            account.send_to_role(
                Role.VIEWER, SegmentMessage(station_id=station_id, segment=segment)
            )


async def is_stored(database: AsyncSession, upload: Upload) -> bool:
    key = {"station_id": upload.station.device_id, "id": upload.segment_id}
    return await database.get(RecordingRow, key) is not None


def require_size(size_bytes: int) -> None:
    if size_bytes > MAX_SEGMENT_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"Segment exceeds {MAX_SEGMENT_BYTES} bytes")


async def write_body(context: Context, chunks: AsyncIterable[bytes], path: Path) -> None:
    async def limit_chunks() -> AsyncIterator[bytes]:
        received_bytes = 0
        async for chunk in chunks:
            received_bytes += len(chunk)
            require_size(received_bytes)
            yield chunk

    try:
        async with asyncio.timeout(UPLOAD_TIMEOUT_SEC):
            await context.blob_store.write_stream(path, limit_chunks())
    except TimeoutError:
        message = f"The body did not arrive within {UPLOAD_TIMEOUT_SEC} s"
        raise ApiError(ErrorCode.UPLOAD_INTERRUPTED, message) from None


async def create_row(database: AsyncSession, upload: Upload, duration: timedelta) -> RecordingRow:
    """Derive `start_at` from the age. Reusing the last clock offset keeps segments contiguous."""
    station_id = upload.station.device_id
    # Whole milliseconds, so that the app sees exactly the stored times.
    received_at = parse_epoch_ms(get_epoch_ms(upload.received_at))
    clock_offset = received_at - parse_epoch_ms(upload.timing.sent_at_ms)
    previous_offset = await database.scalar(
        select(RecordingRow.clock_offset)
        .where(RecordingRow.station_id == station_id)
        .order_by(RecordingRow.end_at.desc())
        .limit(1)
    )
    if previous_offset is not None and abs(clock_offset - previous_offset) < CLOCK_OFFSET_TOLERANCE:
        clock_offset = previous_offset
    # A clock that was set back since the recording would yield a future `start_at`.
    latest_start_at = received_at + CLOCK_OFFSET_TOLERANCE - duration
    start_at = min(parse_epoch_ms(upload.timing.started_at_ms) + clock_offset, latest_start_at)
    return RecordingRow(
        station_id=station_id,
        id=upload.segment_id,
        start_at=start_at,
        end_at=start_at + duration,
        clock_offset=clock_offset,
    )


async def set_fault(
    transaction: AccountTransaction, station_id: UUID, fault: RecordingFault | None
) -> None:
    async with publish_station_changes(transaction):
        transaction.get_station(station_id).recording_fault = fault
