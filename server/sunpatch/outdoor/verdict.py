"""The rules that turn an hour's weather into a verdict."""

from datetime import datetime

from sunpatch.outdoor.forecast import HourlyWeather
from sunpatch.outdoor.schemas import SafetyHour, Verdict, VerdictReason
from sunpatch.pets.schemas import PetSize

PAVEMENT_WARMING_C_PER_W_M2 = 0.6 / 40
PAVEMENT_TOO_HOT_C = 52
PAVEMENT_CAUTION_C = 45
AIR_TOO_HOT_C = 35
SENSITIVE_PET_OFFSET_C = 5


def get_threshold_offset_c(size: PetSize, brachycephalic: bool) -> int:
    """The offset applies once, also to a pet that is both small and brachycephalic."""
    return SENSITIVE_PET_OFFSET_C if size is PetSize.SMALL or brachycephalic else 0


def estimate_pavement_temperature_c(weather: HourlyWeather) -> float:
    warming_c = PAVEMENT_WARMING_C_PER_W_M2 * weather.solar_radiation_w_m2
    # Without rounding, floating-point error could put an exact threshold value below it.
    return round(weather.air_temperature_c + warming_c, 6)


def decide_verdict(
    air_c: float, pavement_c: float, threshold_offset_c: int
) -> tuple[Verdict, VerdictReason | None]:
    # Air comes first: unlike hot pavement, it cannot be avoided by walking on grass.
    if air_c >= AIR_TOO_HOT_C - threshold_offset_c:
        return Verdict.TOO_HOT, VerdictReason.AIR
    if pavement_c >= PAVEMENT_TOO_HOT_C - threshold_offset_c:
        return Verdict.TOO_HOT, VerdictReason.PAVEMENT
    if pavement_c >= PAVEMENT_CAUTION_C - threshold_offset_c:
        return Verdict.CAUTION, VerdictReason.PAVEMENT
    return Verdict.SAFE, None


def assess_hour(starts_at: datetime, weather: HourlyWeather, threshold_offset_c: int) -> SafetyHour:
    pavement_c = estimate_pavement_temperature_c(weather)
    verdict, reason = decide_verdict(weather.air_temperature_c, pavement_c, threshold_offset_c)
    return SafetyHour(
        starts_at=starts_at,
        air_temperature_c=weather.air_temperature_c,
        pavement_temperature_c=pavement_c,
        verdict=verdict,
        reason=reason,
    )
