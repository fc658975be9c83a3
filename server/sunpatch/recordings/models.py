from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sunpatch.database import Base


class VideoRow(Base):
    """An MP4 file in the BlobStore that shows a Station from `start_at` to `end_at`."""

    __abstract__ = True

    # A device generates `id`, so it is unique only within a Station.
    station_id: Mapped[UUID] = mapped_column(
        ForeignKey("stations.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    start_at: Mapped[datetime]
    end_at: Mapped[datetime]
    storage_path: Mapped[str]
    size_bytes: Mapped[int]


class RecordingRow(VideoRow):
    __tablename__ = "recordings"
    __table_args__ = (Index("ix_recordings_timeline", "station_id", "end_at"),)

    # The server's clock minus the Station's.
    clock_offset: Mapped[timedelta]


class ClipRow(VideoRow):
    __tablename__ = "clips"

    created_at: Mapped[datetime]
    # JPEG.
    thumbnail: Mapped[bytes]
