from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, composite, mapped_column

from sunpatch.accounts.schemas import Plan
from sunpatch.database import Base
from sunpatch.i18n import Locale
from sunpatch.talkback.week import TalkbackWeek
from sunpatch.time_zones import DEFAULT_TIME_ZONE

STATION_LIMIT_BY_PLAN = {Plan.FREE: 2, Plan.PREMIUM: 3, Plan.FOUNDERS: 3}


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    # `apply_entitlements` derives these three.
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    premium_until: Mapped[datetime | None]
    subscription_renews: Mapped[bool] = mapped_column(server_default="false")
    locale: Mapped[Locale]
    time_zone: Mapped[str] = mapped_column(server_default=DEFAULT_TIME_ZONE)
    created_at: Mapped[datetime]
    # The week of the last write; read it through `get_current_week`. The default is a past week.
    talkback_week: Mapped[TalkbackWeek] = composite(
        mapped_column("talkback_week_start", server_default="1970-01-05"),
        mapped_column("talkback_started_at", server_default="1970-01-05 00:00:00+00"),
        mapped_column("talkback_resets_at", server_default="1970-01-12 00:00:00+00"),
        mapped_column("talkback_used_sec", server_default="0"),
        mapped_column("talkback_previous_used_sec", server_default="0"),
    )

    @property
    def station_limit(self) -> int:
        return STATION_LIMIT_BY_PLAN[self.plan]

    @property
    def is_premium(self) -> bool:
        """True on Premium and Founders."""
        return self.plan is not Plan.FREE
