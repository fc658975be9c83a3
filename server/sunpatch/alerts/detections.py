"""Alerts for sound and motion: one notification per episode, with few audible updates."""

from datetime import datetime, timedelta

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.alerts import text
from sunpatch.alerts.models import AlertEpisodeRow
from sunpatch.alerts.schemas import AlertMode
from sunpatch.alerts.service import is_alert_enabled, send_alert
from sunpatch.context import Context
from sunpatch.events.models import EventRow

# An older Event comes from the Station's offline queue.
MAX_CURRENT_EVENT_AGE = timedelta(minutes=2)
# One backlog causes one alert per type.
LATE_ALERT_INTERVAL = timedelta(minutes=5)
# The longest time between the starts of two Events of one episode.
MAX_EPISODE_GAP = timedelta(minutes=3)
REMINDER_MINUTES = (10, 30)
# From the first reminder on, the text changes in steps of this size instead of every minute.
LONG_EPISODE_STEP_MINUTES = 5


async def alert_on_detection(
    context: Context, transaction: AccountTransaction, event: EventRow
) -> None:
    if not await is_alert_enabled(transaction, event.type):
        return
    episode = await get_or_create_episode(transaction, event)
    locale = transaction.user.locale
    if transaction.now - event.occurred_at > MAX_CURRENT_EVENT_AGE:
        if episode.alerted_at and transaction.now - episode.alerted_at < LATE_ALERT_INTERVAL:
            return
        body, mode = text.describe_late_detection(locale, event.type), AlertMode.SILENT
    else:
        previous_minutes, minutes = extend_episode(episode, event.occurred_at)
        if previous_minutes is None:
            body, mode = text.describe_detection(locale, event.type), AlertMode.AUDIBLE
        elif minutes > previous_minutes:
            is_reminder = count_reminders(minutes) > count_reminders(previous_minutes)
            body = text.describe_episode(locale, event.type, minutes)
            mode = AlertMode.AUDIBLE if is_reminder else AlertMode.UPDATE
        else:
            return
    episode.alerted_at = transaction.now
    send_alert(context, transaction, event, body, mode)


async def get_or_create_episode(
    transaction: AccountTransaction, event: EventRow
) -> AlertEpisodeRow:
    episode = await transaction.database.get(AlertEpisodeRow, (event.station_id, event.type))
    if episode is None:
        episode = AlertEpisodeRow(station_id=event.station_id, type=event.type)
        transaction.database.add(episode)
    return episode


def extend_episode(episode: AlertEpisodeRow, occurred_at: datetime) -> tuple[int | None, int]:
    """Return the episode's displayed minutes before and after. The first is None for a new one."""
    first, last = episode.first_event_at, episode.last_event_at
    if first is None or last is None or occurred_at - last > MAX_EPISODE_GAP:
        episode.first_event_at = episode.last_event_at = occurred_at
        return None, 0
    episode.last_event_at = max(last, occurred_at)
    return round_minutes(last - first), round_minutes(episode.last_event_at - first)


def round_minutes(duration: timedelta) -> int:
    minutes = round(duration / timedelta(minutes=1))
    if minutes < REMINDER_MINUTES[0]:
        return minutes
    return minutes - minutes % LONG_EPISODE_STEP_MINUTES


def count_reminders(minutes: int) -> int:
    """An episode is audible again at each of REMINDER_MINUTES, and at every full hour."""
    return sum(minutes >= threshold for threshold in REMINDER_MINUTES) + minutes // 60
