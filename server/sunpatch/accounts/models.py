from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from sunpatch.accounts.schemas import Plan
from sunpatch.database import Base
from sunpatch.i18n import Locale

STATION_LIMIT_BY_PLAN = {Plan.FREE: 2, Plan.PREMIUM: 3, Plan.FOUNDERS: 3}


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    locale: Mapped[Locale]
    created_at: Mapped[datetime]

    @property
    def station_limit(self) -> int:
        return STATION_LIMIT_BY_PLAN[self.plan]
