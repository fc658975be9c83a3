from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.dependencies import AppContext
from sunpatch.events import summary, timeline
from sunpatch.events.schemas import EventPage, EventType, MonitoringSummary

router = APIRouter(tags=["events"])

StationFilter = Annotated[UUID | None, Query(alias="stationId")]


@router.get("/events")
async def list_events(
    context: AppContext,
    owner: OwnerIdentity,
    event_types: Annotated[list[EventType], Query(alias="type", default_factory=list)],
    station_id: StationFilter = None,
    cursor: str | None = None,
) -> EventPage:
    return await timeline.list_events(context, owner.user_id, station_id, event_types, cursor)


@router.get("/monitoring-summary")
async def get_monitoring_summary(
    context: AppContext, owner: OwnerIdentity, station_id: StationFilter = None
) -> MonitoringSummary | None:
    return await summary.get_summary(context, owner.user_id, station_id)
