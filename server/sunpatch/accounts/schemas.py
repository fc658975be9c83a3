from enum import StrEnum
from uuid import UUID

from sunpatch.i18n import Locale
from sunpatch.schemas import ApiModel


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"
    FOUNDERS = "founders"


class Account(ApiModel):
    id: UUID
    email: str
    plan: Plan
    locale: Locale
    station_limit: int


class AccountUpdate(ApiModel):
    locale: Locale
