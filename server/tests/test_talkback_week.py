import random
from dataclasses import replace
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from sunpatch.talkback.week import WEEK, TalkbackWeek, advance_week, apply_time_zone, charge_week
from sunpatch.time_zones import TIME_ZONES

EPOCH = datetime(1970, 1, 5, tzinfo=UTC)
INITIAL_WEEK = TalkbackWeek(date(1970, 1, 5), EPOCH, EPOCH + WEEK, 0, 0)
EAST, WEST = "Pacific/Kiritimati", "Etc/GMT+12"
MAX_OFFSET_DIFFERENCE = timedelta(hours=26)
WEDNESDAY = datetime(2027, 3, 10, tzinfo=UTC)
SEEDS = range(20)


def create_week(time_zone, now=WEDNESDAY, used_sec=0):
    return replace(advance_week(INITIAL_WEEK, now, time_zone), used_sec=used_sec)


def generate_weeks(seed):
    """Yield the week before and after each random clock advance and time zone change."""
    generator = random.Random(seed)
    time_zones = [EAST, WEST, *generator.sample(sorted(TIME_ZONES), 3)]
    now, time_zone = WEDNESDAY, "UTC"
    week = create_week(time_zone)
    for _ in range(1000):
        near_reset = week.resets_at + timedelta(minutes=generator.choice([-600, -1, 0, 1]))
        later = now + timedelta(hours=generator.expovariate(1 / 48))
        now = max(now, generator.choice([near_reset, later]))
        previous_week = week
        week = advance_week(week, now, time_zone)
        time_zone = generator.choice(time_zones)
        week = advance_week(apply_time_zone(week, time_zone), now, time_zone)
        yield now, previous_week, week


@pytest.mark.parametrize("seed", SEEDS)
def test_time_zone_change_never_moves_reset_earlier(seed):
    for now, previous_week, week in generate_weeks(seed):
        assert week.resets_at >= previous_week.resets_at
        assert (week.monday != previous_week.monday) == (now >= previous_week.resets_at)


@pytest.mark.parametrize("seed", SEEDS)
def test_time_zone_changes_keep_resets_about_a_week_apart(seed):
    for now, _, week in generate_weeks(seed):
        assert week.started_at <= now < week.resets_at
        assert abs(week.resets_at - week.started_at - WEEK) <= MAX_OFFSET_DIFFERENCE


@pytest.mark.parametrize("seed", SEEDS)
def test_time_zone_changes_gain_no_week(seed):
    mondays = set()
    for now, _, week in generate_weeks(seed):
        mondays.add(week.monday)
        assert len(mondays) <= (now - WEDNESDAY) // WEEK + 2


@pytest.mark.parametrize("seed", SEEDS)
def test_week_resets_on_local_monday_midnight_all_year(seed):
    time_zone = random.Random(seed).choice(sorted(TIME_ZONES))
    for name in (time_zone, "Australia/Lord_Howe", "America/Santiago"):
        week = create_week(name)
        for _ in range(53):
            local_reset = week.resets_at.astimezone(ZoneInfo(name))
            assert (local_reset.weekday(), local_reset.time()) == (0, time.min)
            week = advance_week(week, week.resets_at, name)


@pytest.mark.parametrize(
    ("now", "expected_hours"), [(WEDNESDAY, 167), (datetime(2027, 11, 3, tzinfo=UTC), 169)]
)
def test_week_length_follows_daylight_saving(now, expected_hours):
    week = create_week("America/New_York", now)
    assert week.resets_at - week.started_at == timedelta(hours=expected_hours)


def test_moving_west_just_after_reset_gives_no_second_reset():
    week = create_week(EAST)
    now = week.resets_at
    week, _ = charge_week(advance_week(week, now, EAST), now, 300)
    week = apply_time_zone(week, WEST)
    assert advance_week(week, now + WEEK, WEST).used_sec == 300


def test_skipped_week_leaves_no_previous_usage():
    week = create_week("UTC", used_sec=300)
    assert advance_week(week, WEDNESDAY + 2 * WEEK, "UTC").previous_used_sec == 0
