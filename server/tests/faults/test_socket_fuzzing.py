"""Nearly valid socket messages: none fails its handler, closes a socket or leaves its account."""

import asyncio
import json
from contextlib import suppress
from typing import get_args

import pytest
from hypothesis import strategies as st

from sunpatch.errors import ApiError
from sunpatch.realtime import connection
from sunpatch.realtime.dispatch import REQUIRED_ROLE_BY_TYPE, parse_message
from sunpatch.realtime.messages.client import AnyClientMessage
from tests.support.fuzzing import check_property
from tests.support.socket import create_id

EXAMPLE_COUNT = 50
MESSAGE_TYPES = [
    get_args(model.model_fields["type"].annotation)[0] for model in get_args(AnyClientMessage)
]

EXTREME_NUMBERS = st.sampled_from([-1, -0.0, 5e-324, 2**31, 2**63, 1e18, 1e308, 10**400])
EXTREME_TEXTS = st.sampled_from(["", "\x00", "a\x00b", "\ud800", "\u202e", "é" * 5000])
JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda values: st.lists(values) | st.dictionaries(st.text(), values),
    max_leaves=5,
)
INVALID_VALUES = EXTREME_NUMBERS | EXTREME_TEXTS | JSON_VALUES


def create_field_strategies(device_ids):
    """Return the valid values of each message's fields. Few ids exist, so messages collide."""
    device_id = st.sampled_from(device_ids)
    any_id = st.sampled_from([create_id(), create_id(), *device_ids])
    elapsed_sec = st.floats(0, 600) | st.floats(min_value=0, allow_infinity=False)
    text = st.text() | EXTREME_TEXTS
    signal = {"peerId": device_id, "connectionId": any_id}
    report = {"id": any_id, "ageSec": elapsed_sec}
    candidate = {"candidate": text, "sdpMid": text, "sdpMLineIndex": EXTREME_NUMBERS}
    return {
        "hello": {"sessionIds": st.lists(any_id, max_size=20)},
        "ping": {},
        "ice_servers_request": {},
        "heartbeat": {
            "batteryPct": st.none() | st.integers(0, 100),
            "charging": st.booleans(),
            "cameraAvailable": st.booleans(),
            "microphoneAvailable": st.booleans(),
        },
        "station_stop": {},
        "session_start": {"sessionId": any_id, "stationId": device_id},
        "session_state": {
            "sessionId": any_id,
            "state": st.sampled_from(["connecting", "connected", "reconnecting", "ended"]),
        },
        "talkback_usage": {
            "usageId": any_id,
            "usedSec": st.integers(1, 86_400),
            "ageSec": elapsed_sec,
        },
        "event": report
        | {
            "eventType": st.sampled_from(["motion", "bark", "meow", "crash", "sound"]),
            "confidence": st.none() | st.floats(0, 1),
            "durationSec": st.integers(1, 60),
        },
        "monitoring_interval": report | {"durationSec": elapsed_sec, "ongoing": st.booleans()},
        "monitoring_change": report | {"monitoring": st.booleans()},
        "offer": signal | {"sdp": text, "sessionId": st.none() | any_id},
        "answer": signal | {"sdp": text},
        "ice": signal | {"candidate": st.fixed_dictionaries(candidate)},
    }


@st.composite
def generate_message(draw, message_type, field_strategies):
    """Return a valid message, or one with a single field replaced or removed."""
    fields = draw(st.fixed_dictionaries(field_strategies[message_type]))
    mutation = draw(st.sampled_from([None, None, "replace", "remove"]))
    if mutation and fields:
        name = draw(st.sampled_from(sorted(fields)))
        del fields[name]
        if mutation == "replace":
            fields[name] = draw(INVALID_VALUES)
    return {"type": message_type, **fields}


@pytest.fixture(autouse=True)
def disable_message_rate_limit(monkeypatch):
    monkeypatch.setattr(connection, "MAX_MESSAGES_PER_WINDOW", float("inf"))


@pytest.fixture
async def foreign_devices(server):
    """The Viewer and the Station of another account."""
    viewer = await server.sign_in("neighbour@example.com")
    return [viewer, await server.pair_station(viewer)]


async def test_parser_raises_only_api_error():
    def check_text(text):
        with suppress(ApiError):
            assert parse_message(text).type in MESSAGE_TYPES

    typed_objects = st.fixed_dictionaries({"type": st.sampled_from(MESSAGE_TYPES) | INVALID_VALUES})
    texts = st.text() | (INVALID_VALUES | typed_objects).map(json.dumps)
    await check_property(texts, check_text, 10 * EXAMPLE_COUNT)


@pytest.mark.parametrize("message_type", [name for name in MESSAGE_TYPES if name != "ping"])
async def test_handler_survives_message(server, owner, station, foreign_devices, message_type):
    await server.set_plan("premium")
    # Gives the ages a range that the pairing's time does not clamp.
    server.context.clock.advance(30 * 24 * 3600)
    devices = [station, owner, *foreign_devices]
    station_socket, viewer_socket, *foreign_sockets = [
        await server.connect(each) for each in devices
    ]
    # Each account has a Session with the id of its Station, which the messages can name.
    await viewer_socket.start_session(station.id, station.id)
    await foreign_sockets[0].start_session(foreign_devices[1].id, foreign_devices[1].id)
    for socket in foreign_sockets:
        await socket.drain()
    sockets_by_role = {"station": [station_socket], "viewer": [viewer_socket]}
    all_sockets = [station_socket, viewer_socket]
    senders = sockets_by_role.get(REQUIRED_ROLE_BY_TYPE.get(message_type), all_sockets)
    loop = asyncio.get_running_loop()

    async def send_message(sender, message):
        await sender.websocket.send(json.dumps(message))
        replies = await sender.drain()
        assert "internal_error" not in [reply.get("code") for reply in replies]
        for socket in all_sockets:
            await socket.drain()

    field_strategies = create_field_strategies([device.id for device in devices])
    await check_property(
        st.tuples(st.sampled_from(senders), generate_message(message_type, field_strategies)),
        lambda example: asyncio.run_coroutine_threadsafe(send_message(*example), loop).result(),
        EXAMPLE_COUNT,
    )

    assert [await socket.drain() for socket in foreign_sockets] == [[], []]
    for path in ("/account", "/stations", "/events", "/monitoring-summary"):
        assert (await server.http.get(path, headers=owner.headers)).status_code == 200, path
