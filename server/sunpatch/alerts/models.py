from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunpatch.alerts.schemas import PushPlatform
from sunpatch.database import Base
from sunpatch.events.schemas import EventType


class DeviceTokenRow(Base):
    """A phone's push address. Sign-out deletes the device, and this row with it."""

    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), unique=True
    )
    platform: Mapped[PushPlatform]


class AlertToggleRow(Base):
    """A choice of the owner. A type without a row has its default."""

    __tablename__ = "alert_toggles"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[EventType] = mapped_column(primary_key=True)
    enabled: Mapped[bool]


class AlertEpisodeRow(Base):
    """A Station's latest run of Events of one type, which share one notification."""

    __tablename__ = "alert_episodes"

    station_id: Mapped[UUID] = mapped_column(
        ForeignKey("stations.id", ondelete="CASCADE"), primary_key=True
    )
    type: Mapped[EventType] = mapped_column(primary_key=True)
    # Both are null while the Station has reported only late Events of this type.
    first_event_at: Mapped[datetime | None]
    last_event_at: Mapped[datetime | None]
    # The time of the latest alert, including one for a late Event.
    alerted_at: Mapped[datetime | None]
