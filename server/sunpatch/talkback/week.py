"""The weekly talkback allowance, as pure functions of the time and the time zone."""

from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from sunpatch.time_zones import get_midnight

WEEKLY_ALLOWANCE_SEC = 300
WEEK = timedelta(weeks=1)


@dataclass(frozen=True)
class TalkbackWeek:
    """One calendar week's usage. `monday` only increases, so no week is granted twice."""

    monday: date
    started_at: datetime
    resets_at: datetime
    used_sec: int
    # The usage of the week before, for presses that began before `started_at`.
    previous_used_sec: int


def advance_week(week: TalkbackWeek, now: datetime, time_zone: str) -> TalkbackWeek:
    """Return the week that contains `now`, which is `week` itself until it resets."""
    if now < week.resets_at:
        return week
    today = now.astimezone(ZoneInfo(time_zone)).date()
    monday = max(today - timedelta(days=today.weekday()), week.monday + WEEK)
    is_consecutive = monday == week.monday + WEEK
    return TalkbackWeek(
        monday=monday,
        started_at=week.resets_at if is_consecutive else get_midnight(monday, time_zone),
        resets_at=get_midnight(monday + WEEK, time_zone),
        used_sec=0,
        previous_used_sec=week.used_sec if is_consecutive else 0,
    )


def apply_time_zone(week: TalkbackWeek, time_zone: str) -> TalkbackWeek:
    """Move the reset of the current `week` to midnight in `time_zone`, unless that is earlier."""
    return replace(week, resets_at=max(week.resets_at, get_midnight(week.monday + WEEK, time_zone)))


def charge_week(
    week: TalkbackWeek, press_started_at: datetime, duration_sec: int
) -> tuple[TalkbackWeek, int]:
    """Charge the week in which a press began. Return the updated `week` and the seconds granted.

    A press older than the previous week is granted uncharged, because no other press can
    still depend on that week's remainder.
    """
    if press_started_at >= week.started_at:
        granted_sec = min(duration_sec, WEEKLY_ALLOWANCE_SEC - week.used_sec)
        return replace(week, used_sec=week.used_sec + granted_sec), granted_sec
    if press_started_at >= week.started_at - WEEK:
        granted_sec = min(duration_sec, WEEKLY_ALLOWANCE_SEC - week.previous_used_sec)
        return replace(week, previous_used_sec=week.previous_used_sec + granted_sec), granted_sec
    return week, duration_sec
