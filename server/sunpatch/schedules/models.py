from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from sunpatch.database import Base


class ScheduleRow(Base):
    __tablename__ = "schedules"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    station_id: Mapped[UUID] = mapped_column(
        ForeignKey("stations.id", ondelete="CASCADE"), index=True
    )
    days: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    start: Mapped[str] = mapped_column("start_time")
    end: Mapped[str] = mapped_column("end_time")
    enabled: Mapped[bool]
