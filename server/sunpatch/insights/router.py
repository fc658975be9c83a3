from datetime import date
from typing import Annotated

from fastapi import APIRouter, Query

from sunpatch.dependencies import AppContext
from sunpatch.events.router import StationFilter
from sunpatch.insights import service
from sunpatch.insights.schemas import Insights
from sunpatch.plans.dependencies import PremiumOwnerIdentity
from sunpatch.time_zones import TimeZoneName

router = APIRouter(tags=["insights"])

# The bounds keep date arithmetic from overflowing.
WeekStart = Annotated[date, Query(alias="weekStart", ge=date(2000, 1, 1), lt=date(3000, 1, 1))]


@router.get("/insights")
async def get_insights(
    context: AppContext,
    owner: PremiumOwnerIdentity,
    week_start: WeekStart,
    time_zone: Annotated[TimeZoneName, Query(alias="timeZone")],
    station_id: StationFilter = None,
) -> Insights:
    return await service.get_insights(context, owner.user_id, station_id, week_start, time_zone)
