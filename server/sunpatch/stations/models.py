from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ForeignKey, false, true
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunpatch.auth.models import DeviceRow
from sunpatch.database import Base
from sunpatch.events.schemas import EVENT_WINDOW, EventType
from sunpatch.outdoor.schemas import Location
from sunpatch.schedules.models import ScheduleRow
from sunpatch.stations.schemas import CameraFacing, MotionSensitivity, RecordingFault, StationStatus

HEARTBEAT_TIMEOUT = timedelta(seconds=90)
CONNECTED_STATUSES = (StationStatus.ONLINE, StationStatus.CAMERA_UNAVAILABLE)


class StationRow(Base):
    __tablename__ = "stations"

    id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    name: Mapped[str]
    status: Mapped[StationStatus] = mapped_column(default=StationStatus.OFFLINE)
    battery_pct: Mapped[int | None]
    charging: Mapped[bool] = mapped_column(default=False)
    monitoring: Mapped[bool] = mapped_column(default=True)
    # When a request last set `monitoring`. Editing the Station's schedules clears it.
    monitoring_toggled_at: Mapped[datetime | None]
    recording: Mapped[bool] = mapped_column(server_default=false(), default=False)
    recording_fault: Mapped[RecordingFault | None]
    camera_facing: Mapped[CameraFacing] = mapped_column(default=CameraFacing.BACK)
    microphone_available: Mapped[bool] = mapped_column(server_default=true(), default=True)
    motion_sensitivity: Mapped[MotionSensitivity] = mapped_column(
        server_default=MotionSensitivity.MEDIUM, default=MotionSensitivity.MEDIUM
    )
    # Null until the Station reports it; the account's time zone applies meanwhile.
    time_zone: Mapped[str | None]
    latitude: Mapped[float | None]
    longitude: Mapped[float | None]
    last_heartbeat: Mapped[datetime | None]
    last_event_type: Mapped[EventType | None]
    last_event_at: Mapped[datetime | None]
    last_sound_at: Mapped[datetime | None]
    # The start of the open monitoring interval.
    listening_since: Mapped[datetime | None]
    # From this time on, silence causes an offline alert. Null after that alert and after a stop.
    offline_alert_armed_at: Mapped[datetime | None]
    # True from the battery-low Event until the next discharge cycle.
    battery_alert_sent: Mapped[bool] = mapped_column(server_default=false(), default=False)

    device: Mapped[DeviceRow] = relationship(lazy="raise")
    schedules: Mapped[list[ScheduleRow]] = relationship(lazy="raise", cascade="all, delete-orphan")

    @property
    def location(self) -> Location | None:
        if self.latitude is None or self.longitude is None:
            return None
        return Location(latitude=self.latitude, longitude=self.longitude)

    @property
    def quiet_since(self) -> datetime | None:
        if self.listening_since is None or self.status not in CONNECTED_STATUSES:
            return None
        if self.last_sound_at is None:
            return self.listening_since
        return max(self.listening_since, self.last_sound_at + EVENT_WINDOW)
