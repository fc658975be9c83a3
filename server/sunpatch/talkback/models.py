from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunpatch.database import Base


class TalkbackUsageRow(Base):
    """One press. It belongs to the account, so it outlives the Station that reported it."""

    __tablename__ = "talkback_usages"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    started_at: Mapped[datetime] = mapped_column(index=True)
    used_sec: Mapped[int]
    granted_sec: Mapped[int]
