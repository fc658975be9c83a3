"""The size and rate limits that no feature's own tests reach."""

import asyncio

import pytest

from sunpatch.rate_limits import RateLimits
from sunpatch.realtime.messages.client import MAX_HELLO_SESSION_IDS, MAX_TALKBACK_PRESS_SEC
from sunpatch.recordings import uploads
from sunpatch.recordings.schemas import MAX_SEGMENT_BYTES
from sunpatch.recordings.video import normalize
from sunpatch.schemas import MAX_DEVICE_NAME_LENGTH
from tests.support.recordings import list_files, save_clip, store_clip, upload_segment
from tests.support.server import get_error
from tests.support.socket import TIMEOUT_SEC, create_id


@pytest.fixture(autouse=True)
async def grant_premium(server, owner):
    await server.set_plan("premium")


async def test_pairing_codes_are_rate_limited(server, owner):
    server.context.rate_limits = RateLimits(pairing_codes_per_account="1/hour")
    await server.create_pairing_code(owner)
    response = await server.http.post("/pairing-codes", headers=owner.headers)
    assert get_error(response) == (429, "rate_limited")


async def test_uploads_are_rate_limited(server, station):
    server.context.rate_limits = RateLimits(segments_per_station="1/minute")
    (await upload_segment(server, station)).raise_for_status()
    assert get_error(await upload_segment(server, station)) == (429, "rate_limited")


async def test_clips_are_rate_limited(server, owner, station):
    server.context.rate_limits = RateLimits(clips_per_account="1/hour")
    clip = await store_clip(server, owner, station)
    response = await save_clip(server, owner, station, clip["startMs"], clip["endMs"])
    assert get_error(response) == (429, "rate_limited")


async def test_oversized_upload_is_refused_before_its_body(server, station):
    url = server.http.base_url
    reader, writer = await asyncio.open_connection(url.host, url.port)
    request_lines = [
        f"PUT /stations/{station.id}/recordings/{create_id()}?startedAtMs=0&sentAtMs=0 HTTP/1.1",
        f"Host: {url.host}",
        f"Authorization: Bearer {station.token}",
        f"Content-Length: {MAX_SEGMENT_BYTES + 1}",
    ]
    writer.write(("\r\n".join(request_lines) + "\r\n\r\n").encode())
    status_line = await asyncio.wait_for(reader.readline(), TIMEOUT_SEC)
    writer.close()
    assert status_line.startswith(b"HTTP/1.1 413")


async def test_slow_upload_is_refused_and_leaves_no_file(server, station, monkeypatch):
    monkeypatch.setattr(uploads, "UPLOAD_TIMEOUT_SEC", 0.05)

    async def generate_chunks():
        yield b"first"
        await asyncio.sleep(1)

    response = await upload_segment(server, station, generate_chunks())
    assert get_error(response) == (400, "upload_interrupted")
    assert list_files(server) == []


@pytest.mark.parametrize("limit_name", ["MAX_FRAME_COUNT", "MAX_AUDIO_PACKET_COUNT"])
async def test_video_with_too_many_packets_is_refused(server, station, monkeypatch, limit_name):
    monkeypatch.setattr(normalize, limit_name, 10)
    assert get_error(await upload_segment(server, station)) == (400, "video_too_long")


@pytest.mark.parametrize(("excess", "expected_status"), [(0, 200), (1, 400)])
async def test_device_name_length(server, owner, excess, expected_status):
    code = (await server.create_pairing_code(owner))["code"]
    response = await server.redeem_code(code, deviceName="é" * (MAX_DEVICE_NAME_LENGTH + excess))
    assert response.status_code == expected_status


async def test_hello_with_too_many_sessions_is_refused(viewer_socket):
    session_ids = [create_id() for _ in range(MAX_HELLO_SESSION_IDS + 1)]
    [error] = await viewer_socket.request("hello", sessionIds=session_ids)
    assert error["code"] == "invalid_message"


async def test_overlong_press_is_refused(station_socket):
    fields = {"usageId": create_id(), "usedSec": MAX_TALKBACK_PRESS_SEC + 1, "ageSec": 0}
    [error] = await station_socket.request("talkback_usage", **fields)
    assert error["code"] == "invalid_message"
