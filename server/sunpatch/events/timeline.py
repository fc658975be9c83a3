"""An account's Events, newest first, paged by cursor."""

from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime, TypeAdapter, ValidationError
from sqlalchemy import func, literal, select, true, tuple_
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import aliased

from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.events.models import EventRow
from sunpatch.events.schemas import EventPage, EventType
from sunpatch.events.service import serialize_event
from sunpatch.stations.queries import select_station_ids

PAGE_SIZE = 50
CURSOR_ADAPTER = TypeAdapter[tuple[datetime, UUID]](tuple[AwareDatetime, UUID])


def encode_cursor(event: EventRow) -> str:
    """Use "Z", because the "+" of an offset becomes a space in an unescaped query string."""
    return f"{event.occurred_at.astimezone(UTC):%Y-%m-%dT%H:%M:%S.%fZ}_{event.id}"


def decode_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_python(cursor.split("_"))
    except ValidationError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "cursor: not a nextCursor value") from error


async def list_events(
    context: Context,
    user_id: UUID,
    station_id: UUID | None,
    event_types: list[EventType],
    cursor: str | None,
) -> EventPage:
    """Merge one index range per Station and type, so that the cost is independent of history."""
    stations = select_station_ids(user_id, station_id).subquery()
    type_values = sorted({event_type.value for event_type in event_types or EventType})
    types = func.unnest(array(type_values)).table_valued("value").render_derived()
    event_range = (
        select(EventRow)
        .where(EventRow.station_id == stations.c.id, EventRow.type == types.c.value)
        .order_by(EventRow.occurred_at.desc(), EventRow.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor:
        position = tuple_(*map(literal, decode_cursor(cursor)))
        event_range = event_range.where(tuple_(EventRow.occurred_at, EventRow.id) < position)
    event = aliased(EventRow, event_range.lateral())
    query = (
        select(event)
        .select_from(stations)
        .join(types, true())
        .join(event, true())
        .order_by(event.occurred_at.desc(), event.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    async with context.database() as database:
        rows = list(await database.scalars(query))
    return EventPage(
        events=[serialize_event(row) for row in rows[:PAGE_SIZE]],
        next_cursor=encode_cursor(rows[PAGE_SIZE - 1]) if len(rows) > PAGE_SIZE else None,
    )
