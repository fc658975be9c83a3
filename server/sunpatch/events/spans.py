"""Arithmetic on sorted lists of time spans."""

from collections.abc import Iterable
from datetime import datetime, timedelta
from typing import NamedTuple


class Span(NamedTuple):
    start: datetime
    end: datetime


def merge_spans(spans: Iterable[Span], max_gap: timedelta = timedelta()) -> list[Span]:
    """Sort `spans`, and join those that overlap or are at most `max_gap` apart."""
    merged: list[Span] = []
    for span in sorted(spans):
        if merged and span.start - merged[-1].end <= max_gap:
            merged[-1] = Span(merged[-1].start, max(merged[-1].end, span.end))
        else:
            merged.append(span)
    return merged


def clip_spans(spans: Iterable[Span], bounds: Span) -> list[Span]:
    return [
        Span(max(span.start, bounds.start), min(span.end, bounds.end))
        for span in spans
        if span.end > bounds.start and span.start < bounds.end
    ]


def sum_seconds(spans: Iterable[Span]) -> float:
    return sum((span.end - span.start).total_seconds() for span in spans)
