"""Storing schedules. Stations evaluate them, and receive them in `station_status`."""

from uuid import UUID

from sunpatch.accounts.transaction import AccountTransaction, lock_account
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.schedules.models import ScheduleRow
from sunpatch.schedules.schemas import (
    MAX_SCHEDULES_PER_STATION,
    Schedule,
    ScheduleCreation,
    ScheduleRequest,
)
from sunpatch.schedules.serialization import serialize_schedule
from sunpatch.stations.changes import publish_station_changes


async def create_schedule(context: Context, user_id: UUID, request: ScheduleCreation) -> Schedule:
    async with lock_account(context, user_id) as transaction, publish_station_changes(transaction):
        if await transaction.database.get(ScheduleRow, request.id):
            # Raises not_found for a schedule of another account.
            schedule = detach_schedule(transaction, request.id)
        else:
            schedule = ScheduleRow(id=request.id)
        attach_schedule(transaction, schedule, request)
    return serialize_schedule(schedule)


async def replace_schedule(
    context: Context, user_id: UUID, schedule_id: UUID, request: ScheduleRequest
) -> Schedule:
    async with lock_account(context, user_id) as transaction, publish_station_changes(transaction):
        schedule = detach_schedule(transaction, schedule_id)
        attach_schedule(transaction, schedule, request)
    return serialize_schedule(schedule)


async def delete_schedule(context: Context, user_id: UUID, schedule_id: UUID) -> None:
    async with lock_account(context, user_id) as transaction, publish_station_changes(transaction):
        detach_schedule(transaction, schedule_id)


def attach_schedule(
    transaction: AccountTransaction, schedule: ScheduleRow, request: ScheduleRequest
) -> None:
    station = transaction.get_station(request.station_id)
    if len(station.schedules) >= MAX_SCHEDULES_PER_STATION:
        raise ApiError(
            ErrorCode.SCHEDULE_LIMIT_REACHED,
            f"Station {station.id} already has {MAX_SCHEDULES_PER_STATION} schedules",
        )
    for name, value in request.model_dump(by_alias=False).items():
        setattr(schedule, name, value)
    station.schedules.append(schedule)
    station.monitoring_toggled_at = None


def detach_schedule(transaction: AccountTransaction, schedule_id: UUID) -> ScheduleRow:
    """Remove a schedule from its Station. The flush deletes it unless it is attached again."""
    for station in transaction.stations:
        for schedule in station.schedules:
            if schedule.id == schedule_id:
                station.schedules.remove(schedule)
                station.monitoring_toggled_at = None
                return schedule
    raise ApiError(ErrorCode.NOT_FOUND, f"Schedule {schedule_id} not found")
