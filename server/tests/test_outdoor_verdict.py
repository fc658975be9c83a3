from datetime import UTC, datetime

import pytest

from sunpatch.outdoor.forecast import HourlyWeather
from sunpatch.outdoor.verdict import (
    assess_hour,
    decide_verdict,
    estimate_pavement_temperature_c,
    get_threshold_offset_c,
)
from sunpatch.pets.schemas import PetSize

START = datetime(2026, 7, 1, 12, tzinfo=UTC)


@pytest.mark.parametrize(
    ("air_c", "radiation", "expected_c"), [(30, 800, 42), (25, 1000, 40), (-3.5, 0, -3.5)]
)
def test_pavement_temperature_follows_formula(air_c, radiation, expected_c):
    assert estimate_pavement_temperature_c(HourlyWeather(air_c, radiation)) == expected_c


def test_pavement_temperature_reaches_threshold_exactly():
    records = [HourlyWeather(round(45 - 0.3 * step, 1), 20 * step) for step in range(60)]
    assert {estimate_pavement_temperature_c(weather) for weather in records} == {45}


@pytest.mark.parametrize(
    ("air_c", "pavement_c", "offset_c", "expected"),
    [
        (29, 44.99, 0, ("safe", None)),
        (29, 45, 0, ("caution", "pavement")),
        (29, 51.99, 0, ("caution", "pavement")),
        (29, 52, 0, ("too_hot", "pavement")),
        (34.99, 35, 0, ("safe", None)),
        (35, 35, 0, ("too_hot", "air")),
        (29, 39.99, 5, ("safe", None)),
        (29, 40, 5, ("caution", "pavement")),
        (29, 46.99, 5, ("caution", "pavement")),
        (29, 47, 5, ("too_hot", "pavement")),
        (29.99, 30, 5, ("safe", None)),
        (30, 30, 5, ("too_hot", "air")),
        (40, 55, 0, ("too_hot", "air")),
    ],
)
def test_verdict_at_threshold(air_c, pavement_c, offset_c, expected):
    assert decide_verdict(air_c, pavement_c, offset_c) == expected


@pytest.mark.parametrize(
    ("size", "brachycephalic", "expected_c"),
    [
        (PetSize.LARGE, False, 0),
        (PetSize.MEDIUM, False, 0),
        (PetSize.SMALL, False, 5),
        (PetSize.LARGE, True, 5),
        (PetSize.SMALL, True, 5),
    ],
)
def test_offset_applies_once(size, brachycephalic, expected_c):
    assert get_threshold_offset_c(size, brachycephalic) == expected_c


def test_hour_is_judged_by_estimated_pavement():
    hour = assess_hour(START, HourlyWeather(33, 800), 0)
    assert (hour.pavement_temperature_c, hour.verdict) == (45, "caution")
