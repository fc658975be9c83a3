"""The periodic job that deletes expired segments, and files that have no row."""

from uuid import UUID

from sqlalchemy import delete, select, union_all

from sunpatch.context import Context
from sunpatch.recordings.models import ClipRow, RecordingRow
from sunpatch.recordings.schemas import RETENTION
from sunpatch.stations.models import StationRow

CLEANUP_INTERVAL_SEC = 600
# A younger file may belong to a request that has yet to commit its row.
ORPHAN_MIN_AGE_SEC = 900


async def run_cleanup(context: Context) -> None:
    await context.blob_store.delete_temporary_files(ORPHAN_MIN_AGE_SEC)
    for directory in await context.blob_store.list_directories():
        try:
            station_id = UUID(directory)
        except ValueError:
            # Not the server's, such as lost+found.
            continue
        await clean_station_directory(context, station_id)


async def clean_station_directory(context: Context, station_id: UUID) -> None:
    """Delete rows before their files, so that a crash leaves only orphans."""
    old_keys = await context.blob_store.list_keys(str(station_id), ORPHAN_MIN_AGE_SEC)
    async with context.database.begin() as database:
        station = await database.get(StationRow, station_id)
        expired_keys = await database.scalars(
            delete(RecordingRow)
            .where(
                RecordingRow.station_id == station_id,
                RecordingRow.end_at <= context.clock.now() - RETENTION,
            )
            .returning(RecordingRow.storage_path)
        )
        referenced_keys = await database.scalars(
            union_all(
                select(RecordingRow.storage_path).where(RecordingRow.station_id == station_id),
                select(ClipRow.storage_path).where(ClipRow.station_id == station_id),
            )
        )
    if station is None:
        await context.blob_store.delete_directory(str(station_id))
        return
    for key in {*old_keys, *expired_keys} - set(referenced_keys):
        await context.blob_store.delete(key)
