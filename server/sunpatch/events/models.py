from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sunpatch.database import Base
from sunpatch.events.schemas import EventType


class EventRow(Base):
    __tablename__ = "events"
    __table_args__ = (Index("ix_events_timeline", "station_id", "type", "occurred_at", "id"),)

    # The Station generates `id`, so it is unique only together with `station_id`.
    station_id: Mapped[UUID] = mapped_column(
        ForeignKey("stations.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[EventType]
    confidence: Mapped[float | None]
    duration_sec: Mapped[int | None]
    occurred_at: Mapped[datetime]


class MonitoringIntervalRow(Base):
    """A period in which a Station classified sound. A Station's intervals never overlap."""

    __tablename__ = "monitoring_intervals"
    __table_args__ = (Index("ix_monitoring_intervals_timeline", "station_id", "ended_at"),)

    station_id: Mapped[UUID] = mapped_column(
        ForeignKey("stations.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]
