from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sunpatch.auth.models import DeviceRow
from sunpatch.database import Base
from sunpatch.stations.schemas import CameraFacing, StationStatus


class StationRow(Base):
    __tablename__ = "stations"

    id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    name: Mapped[str]
    status: Mapped[StationStatus] = mapped_column(default=StationStatus.OFFLINE)
    battery_pct: Mapped[int | None]
    charging: Mapped[bool] = mapped_column(default=False)
    monitoring: Mapped[bool] = mapped_column(default=True)
    camera_facing: Mapped[CameraFacing] = mapped_column(default=CameraFacing.BACK)
    last_heartbeat: Mapped[datetime | None]

    device: Mapped[DeviceRow] = relationship(lazy="raise")
