from datetime import UTC, datetime


class Clock:
    """The source of every timestamp and expiry. It is injected so that tests can advance it."""

    def now(self) -> datetime:
        return datetime.now(UTC)
