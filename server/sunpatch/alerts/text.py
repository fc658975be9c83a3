"""The body of each alert, in the owner's language. The title is the Station's name."""

import babel
from babel.lists import format_list
from babel.numbers import format_percent
from babel.units import format_unit

from sunpatch.events.schemas import EventType
from sunpatch.i18n import Locale, translate


def describe_detection(locale: Locale, event_type: EventType) -> str:
    return {
        EventType.BARK: translate(locale, "alertBark"),
        EventType.MEOW: translate(locale, "alertMeow"),
        EventType.CRASH: translate(locale, "alertCrash"),
        EventType.SOUND: translate(locale, "alertSound"),
        EventType.MOTION: translate(locale, "alertMotion"),
    }[event_type]


def describe_episode(locale: Locale, event_type: EventType, minutes: int) -> str:
    duration = format_duration(locale, minutes)
    return {
        EventType.BARK: translate(locale, "alertBarkContinued", duration=duration),
        EventType.MEOW: translate(locale, "alertMeowContinued", duration=duration),
        EventType.CRASH: translate(locale, "alertCrashContinued", duration=duration),
        EventType.SOUND: translate(locale, "alertSoundContinued", duration=duration),
        EventType.MOTION: translate(locale, "alertMotionContinued", duration=duration),
    }[event_type]


def describe_late_detection(locale: Locale, event_type: EventType) -> str:
    return {
        EventType.BARK: translate(locale, "alertBarkLate"),
        EventType.MEOW: translate(locale, "alertMeowLate"),
        EventType.CRASH: translate(locale, "alertCrashLate"),
        EventType.SOUND: translate(locale, "alertSoundLate"),
        EventType.MOTION: translate(locale, "alertMotionLate"),
    }[event_type]


def describe_offline(locale: Locale) -> str:
    return translate(locale, "alertOffline")


def describe_low_battery(locale: Locale, battery_pct: int) -> str:
    percent = format_percent(battery_pct / 100, locale=get_babel_locale(locale))
    return translate(locale, "alertBatteryLow", percent=percent)


def format_duration(locale: Locale, total_minutes: int) -> str:
    babel_locale = get_babel_locale(locale)
    hours, minutes = divmod(total_minutes, 60)
    parts = [
        format_unit(value, unit, locale=babel_locale)
        for value, unit in ((hours, "duration-hour"), (minutes, "duration-minute"))
        if value
    ]
    return format_list(parts, locale=babel_locale)


def get_babel_locale(locale: Locale) -> babel.Locale:
    return babel.Locale.parse(locale.value, sep="-")
