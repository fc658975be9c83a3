"""Storing a video so that its row never exists without its file."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.transaction import AccountTransaction, lock_account
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.recordings.models import ClipRow, RecordingRow, VideoRow
from sunpatch.stations.queries import select_station_ids

BYTES_PER_GB = 10**9


async def require_quota(
    context: Context, database: AsyncSession, user_id: UUID, added_bytes: int
) -> None:
    total_bytes = added_bytes
    for model in (RecordingRow, ClipRow):
        query = select(func.sum(model.size_bytes))
        query = query.where(model.station_id.in_(select_station_ids(user_id)))
        total_bytes += await database.scalar(query) or 0
    quota_gb = context.settings.storage_quota_gb
    if total_bytes > quota_gb * BYTES_PER_GB:
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, f"The account's videos would exceed {quota_gb} GB")


@dataclass
class VideoTransaction:
    account: AccountTransaction
    storage_path: str
    size_bytes: int
    is_row_added: bool = False

    def add_row(self, row: VideoRow) -> None:
        row.storage_path, row.size_bytes = self.storage_path, self.size_bytes
        self.account.database.add(row)
        self.is_row_added = True


@asynccontextmanager
async def store_video(
    context: Context, user_id: UUID, station_id: UUID, temporary_path: Path
) -> AsyncIterator[VideoTransaction]:
    """Commit the file, then lock the account for its row. The file is deleted if it gets none.

    After an unexpected error the row may have been committed, so the orphan sweep decides.
    """
    key = f"{station_id}/{uuid4()}.mp4"
    size_bytes = await context.blob_store.commit(temporary_path, key)
    try:
        async with lock_account(context, user_id) as account:
            account.get_station(station_id)
            await require_quota(context, account.database, user_id, size_bytes)
            transaction = VideoTransaction(account, key, size_bytes)
            yield transaction
    except ApiError:
        await context.blob_store.delete(key)
        raise
    if not transaction.is_row_added:
        await context.blob_store.delete(key)
