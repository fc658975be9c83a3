from datetime import date

from sunpatch.schemas import ApiModel


class EventCounts(ApiModel):
    bark: int
    meow: int
    crash: int
    motion: int


class InsightsDay(ApiModel):
    date: date
    # Null for a day with too little monitoring.
    calm_score: int | None
    monitored_sec: int
    counts: EventCounts


class Insights(ApiModel):
    days: list[InsightsDay]
    # Over the days that have a score, weighted by their monitored time.
    calm_score: int | None
    previous_calm_score: int | None
    monitored_sec: int
    counts: EventCounts
    # Indexed by the local hour, 0 to 23.
    bark_counts_by_hour: list[int]
