from datetime import datetime, timedelta

from sunpatch.clock import Clock


class AdjustableClock(Clock):
    """The system time plus an offset."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return super().now() + self._offset

    def advance(self, duration_sec: float) -> None:
        self._offset += timedelta(seconds=duration_sec)
