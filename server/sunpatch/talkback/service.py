from datetime import UTC, datetime, timedelta
from uuid import UUID

from sunpatch.accounts.models import UserRow
from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.realtime.messages.client import TalkbackUsageMessage
from sunpatch.realtime.messages.server import TalkbackAllowanceMessage
from sunpatch.talkback.models import TalkbackUsageRow
from sunpatch.talkback.schemas import TalkbackAllowance, TalkbackReceipt
from sunpatch.talkback.week import (
    WEEKLY_ALLOWANCE_SEC,
    TalkbackWeek,
    advance_week,
    apply_time_zone,
    charge_week,
)

# Longer than the two weeks that `charge_week` charges, so a pruned press is never charged again.
USAGE_RETENTION = timedelta(days=21)


def get_current_week(user: UserRow, now: datetime) -> TalkbackWeek:
    return advance_week(user.talkback_week, now, user.time_zone)


def serialize_allowance(user: UserRow, now: datetime) -> TalkbackAllowance:
    week = get_current_week(user, now)
    return TalkbackAllowance(
        remaining_sec=None if user.is_premium else WEEKLY_ALLOWANCE_SEC - week.used_sec,
        weekly_sec=WEEKLY_ALLOWANCE_SEC,
        resets_at=week.resets_at.astimezone(UTC),
        resets_in_sec=(week.resets_at - now).total_seconds(),
    )


def create_allowance_message(
    transaction: AccountTransaction, receipt: TalkbackReceipt | None = None
) -> TalkbackAllowanceMessage:
    allowance = serialize_allowance(transaction.user, transaction.now)
    return TalkbackAllowanceMessage(allowance=allowance, receipt=receipt)


def broadcast_allowance(
    transaction: AccountTransaction, excluded_device_id: UUID | None = None
) -> None:
    transaction.send_to_account(create_allowance_message(transaction), excluded_device_id)


def set_time_zone(transaction: AccountTransaction, time_zone: str) -> None:
    user = transaction.user
    if time_zone == user.time_zone:
        return
    user.talkback_week = apply_time_zone(get_current_week(user, transaction.now), time_zone)
    user.time_zone = time_zone
    broadcast_allowance(transaction)


async def record_usage(
    transaction: AccountTransaction, station_id: UUID, report: TalkbackUsageMessage
) -> None:
    """Charge the increase of `report` over the stored usage, and send the Station a receipt."""
    user = transaction.user
    week = get_current_week(user, transaction.now)
    usage = await get_or_create_usage(transaction, report)
    increase_sec = max(0, report.used_sec - usage.used_sec)
    usage.used_sec += increase_sec
    if user.is_premium:
        usage.granted_sec = usage.used_sec
    else:
        user.talkback_week, granted_sec = charge_week(week, usage.started_at, increase_sec)
        usage.granted_sec += granted_sec
        if user.talkback_week.used_sec != week.used_sec:
            broadcast_allowance(transaction, excluded_device_id=station_id)

    receipt = TalkbackReceipt(
        usage_id=usage.id,
        used_sec=report.used_sec,
        granted_sec=min(usage.granted_sec, report.used_sec),
    )
    transaction.send_to_device(station_id, create_allowance_message(transaction, receipt))


async def get_or_create_usage(
    transaction: AccountTransaction, report: TalkbackUsageMessage
) -> TalkbackUsageRow:
    """The first report of a press fixes `started_at`, and so the week that the press charges."""
    usage = await transaction.database.get(TalkbackUsageRow, (transaction.user.id, report.usage_id))
    if usage is None:
        # The clamp keeps any `age_sec` within the range of datetime.
        age = timedelta(seconds=min(report.age_sec, USAGE_RETENTION.total_seconds()))
        usage = TalkbackUsageRow(
            user_id=transaction.user.id,
            id=report.usage_id,
            started_at=transaction.now - age,
            used_sec=0,
            granted_sec=0,
        )
        transaction.database.add(usage)
    return usage
