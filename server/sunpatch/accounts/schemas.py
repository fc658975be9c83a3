from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sunpatch.i18n import Locale
from sunpatch.schemas import ApiModel, Platform
from sunpatch.talkback.schemas import TalkbackAllowance
from sunpatch.time_zones import TimeZoneName


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"
    FOUNDERS = "founders"


class Account(ApiModel):
    id: UUID
    email: str
    plan: Plan
    premium: bool
    # Null unless the plan is Premium with an expiry.
    premium_until: datetime | None
    # True while a store will charge again, also on Founders.
    subscription_renews: bool
    locale: Locale
    time_zone: str
    station_limit: int
    talkback: TalkbackAllowance


class AccountUpdate(ApiModel):
    """A field that is absent or null keeps its value."""

    locale: Locale | None = None
    time_zone: TimeZoneName | None = None


class SignedInDevice(ApiModel):
    id: UUID
    name: str
    platform: Platform
    current: bool
    # Null while the device has a socket.
    last_seen_at: datetime | None
