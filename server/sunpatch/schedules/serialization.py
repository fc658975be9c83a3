from sunpatch.schedules.models import ScheduleRow
from sunpatch.schedules.schemas import Schedule


def serialize_schedule(schedule: ScheduleRow) -> Schedule:
    return Schedule.model_validate(schedule, from_attributes=True)


def serialize_schedules(schedules: list[ScheduleRow]) -> list[Schedule]:
    ordered = sorted(schedules, key=lambda schedule: (schedule.start, schedule.id))
    return [serialize_schedule(schedule) for schedule in ordered]
