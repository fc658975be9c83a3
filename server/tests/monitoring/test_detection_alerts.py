import asyncio
from unittest.mock import AsyncMock

import pytest

from sunpatch.alerts import text
from sunpatch.events.schemas import EventType
from sunpatch.i18n import Locale, load_catalogs
from tests.support.alerts import list_push_texts, list_pushes, set_toggle
from tests.support.events import list_events, report_event
from tests.support.socket import get_types

FIRST_BARK = ("Heard barking", "audible")
LATE_BARK = ("Heard barking earlier, while offline", "silent")


async def report_barks(context, station_socket, count, interval_sec=60):
    for _ in range(count):
        await report_event(station_socket)
        context.clock.advance(interval_sec)


async def test_alert_reaches_viewers_and_push_sender(
    context, owner, station, station_socket, viewer_socket
):
    report = await report_event(station_socket)
    expected = {
        "id": report["id"],
        "stationId": station.id,
        "type": "bark",
        "title": "Kitchen",
        "body": "Heard barking",
        "tag": f"{station.id}:bark",
        "mode": "audible",
    }
    assert (await viewer_socket.receive("alert"))["alert"] == expected
    [(user_id, kind, payload)] = context.push.sender.pushes
    assert (str(user_id), kind, payload.model_dump(mode="json")) == (
        owner.user_id,
        "bark",
        expected,
    )


async def test_alert_reaches_no_station_and_no_other_account(server, owner, station_socket):
    sibling_socket = await server.connect(await server.pair_station(owner))
    other_socket = await server.connect(await server.sign_in("other@example.com"))
    await report_event(station_socket)
    assert await sibling_socket.drain() == await other_socket.drain() == []


async def test_alert_reaches_viewers_without_push_sender(context, station_socket, viewer_socket):
    context.push.sender = None
    await report_event(station_socket)
    assert "alert" in get_types(await viewer_socket.drain())


async def test_repeated_and_debounced_reports_send_no_alert(context, station_socket):
    report = await report_event(station_socket)
    await report_event(station_socket, **report | {"durationSec": 9})
    await report_event(station_socket)
    assert await list_push_texts(context) == [FIRST_BARK]


async def test_motion_and_generic_sound_are_off_by_default(context, station_socket):
    for event_type in ("motion", "bark", "meow", "crash", "sound"):
        await report_event(station_socket, eventType=event_type)
    assert [alert.type for alert in await list_pushes(context)] == ["bark", "meow", "crash"]


async def test_toggles_select_alerts_but_not_events(server, context, owner, station_socket):
    await set_toggle(server, owner, "bark", False)
    await set_toggle(server, owner, "motion", True)
    await report_event(station_socket)
    await report_event(station_socket, eventType="motion")
    assert [alert.type for alert in await list_pushes(context)] == ["motion"]
    assert len(await list_events(server, owner)) == 2


async def test_continued_barking_replaces_its_alert_silently(context, station_socket):
    await report_barks(context, station_socket, 3)
    assert await list_push_texts(context) == [
        FIRST_BARK,
        ("Barking for 1 minute", "update"),
        ("Barking for 2 minutes", "update"),
    ]
    assert len({alert.tag for alert in await list_pushes(context)}) == 1


async def test_long_episode_rings_only_at_reminders(context, station_socket):
    await report_barks(context, station_socket, 62, interval_sec=120)
    assert [body for body, mode in await list_push_texts(context) if mode == "audible"] == [
        "Heard barking",
        "Barking for 10 minutes",
        "Barking for 30 minutes",
        "Barking for 1 hour",
        "Barking for 2 hours",
    ]


async def test_long_episode_updates_every_five_minutes(context, station_socket):
    await report_barks(context, station_socket, 17)
    assert (await list_push_texts(context))[-2:] == [
        ("Barking for 10 minutes", "audible"),
        ("Barking for 15 minutes", "update"),
    ]


async def test_barking_after_pause_rings_again(context, station_socket):
    await report_barks(context, station_socket, 2, interval_sec=181)
    assert await list_push_texts(context) == [FIRST_BARK, FIRST_BARK]


async def test_backlog_sends_one_silent_alert(context, station_socket):
    for age_sec in (7200, 7140, 3600, 600, 121):
        await report_event(station_socket, ageSec=age_sec)
    assert await list_push_texts(context) == [LATE_BARK]


async def test_current_bark_after_backlog_rings_under_another_tag(context, station_socket):
    await report_event(station_socket, ageSec=150)
    await report_event(station_socket)
    assert await list_push_texts(context) == [LATE_BARK, FIRST_BARK]
    assert len({alert.tag for alert in await list_pushes(context)}) == 2


async def test_stalled_push_blocks_neither_socket_nor_account(
    server, context, owner, station_socket
):
    release = asyncio.Event()

    async def wait_for_release(*_):
        await release.wait()

    context.push.sender = AsyncMock(**{"send.side_effect": wait_for_release})
    await report_event(station_socket)
    await report_event(station_socket, eventType="meow")
    assert (await server.list_stations(owner))[0]["lastEvent"]["type"] == "meow"
    assert context.push.sender.send.await_count == 2
    release.set()


async def test_event_is_kept_when_push_sender_raises(
    server, context, owner, station_socket, caplog
):
    context.push.sender = AsyncMock(**{"send.side_effect": OSError})
    await report_event(station_socket)
    await context.push.drain()
    assert len(await list_events(server, owner)) == 1
    assert "Sending the push" in caplog.text


async def test_text_is_in_language_of_account(server, context, owner, station_socket, monkeypatch):
    monkeypatch.setitem(load_catalogs()[Locale.DE], "alertBarkContinued", "Bellt seit {duration}")
    await server.http.patch("/account", headers=owner.headers, json={"locale": "de"})
    await report_barks(context, station_socket, 3)
    assert (await list_pushes(context))[-1].body == "Bellt seit 2 Minuten"


def test_missing_translation_falls_back_to_english(monkeypatch):
    monkeypatch.delitem(load_catalogs()[Locale.DE], "alertBark", raising=False)
    assert text.describe_detection(Locale.DE, EventType.BARK) == "Heard barking"


@pytest.mark.parametrize("locale", Locale)
def test_every_locale_formats_numbers(locale):
    assert "25" in text.describe_episode(locale, EventType.BARK, 85)
    assert "15" in text.describe_low_battery(locale, 15)
