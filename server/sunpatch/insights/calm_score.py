from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple

MIN_SCORED_DURATION = timedelta(minutes=30)


class DayDurations(NamedTuple):
    monitored: timedelta
    # The part of `monitored` that the window of a bark, meow or crash Event covers.
    noisy: timedelta


def calculate_calm_score(days: Sequence[DayDurations]) -> int | None:
    """Return the quiet percentage of the `days` with enough monitoring, rounded half up."""
    scored_days = [day for day in days if day.monitored >= MIN_SCORED_DURATION]
    if not scored_days:
        return None
    monitored = sum((day.monitored for day in scored_days), timedelta())
    noisy = sum((day.noisy for day in scored_days), timedelta())
    return (100 * (monitored - noisy) + monitored / 2) // monitored
