import asyncio
import errno
import shutil
from io import BytesIO
from random import Random

import av
import pytest

from sunpatch.recordings.schemas import MAX_SEGMENT_BYTES
from sunpatch.storage import disk
from tests.support.events import seed_station
from tests.support.recordings import (
    create_segment_url,
    create_video,
    download,
    get_now_ms,
    list_files,
    list_segments,
    read_codecs,
    read_duration_sec,
    read_levels,
    request_timeline,
    store_segments,
    upload_segment,
)
from tests.support.server import get_error, wait_until
from tests.support.socket import create_id

DAY_MS = 24 * 3600 * 1000


@pytest.fixture(autouse=True)
async def premium_plan(server, owner):
    await server.set_plan("premium")


async def get_fault(server, owner):
    return (await server.list_stations(owner))[0]["recordingFault"]


async def set_recording(server, device, station, recording):
    url = f"/stations/{station.id}"
    return await server.http.patch(url, json={"recording": recording}, headers=device.headers)


async def test_recording_is_off_until_owner_switches_it_on(server, owner, station):
    assert (await server.list_stations(owner))[0]["recording"] is False
    assert (await set_recording(server, owner, station, True)).json()["recording"] is True


async def test_station_cannot_switch_recording_on(server, station):
    assert get_error(await set_recording(server, station, station, True)) == (403, "forbidden")


async def test_free_owner_can_only_switch_recording_off(server, owner, station):
    await server.set_plan("free")
    assert get_error(await set_recording(server, owner, station, True)) == (403, "premium_required")
    assert (await set_recording(server, owner, station, False)).status_code == 200


@pytest.mark.parametrize(
    ("container", "codec"), [("mp4", "h264"), ("matroska", "h264"), ("webm", "vp8")]
)
async def test_segment_becomes_seekable_h264_and_aac(server, owner, station, container, codec):
    await upload_segment(server, station, create_video(container=container, codec=codec))
    content = await download(server, await create_segment_url(server, owner, station))
    assert read_codecs(content) == ["h264", "aac"]
    assert content.index(b"moov") < content.index(b"mdat")
    assert read_duration_sec(content) == pytest.approx(4, abs=0.1)
    assert read_levels(content) == [0] * 10 + [20] * 10 + [40] * 10 + [60] * 10


async def test_h264_is_copied(server, owner, station):
    def read_packets(content):
        with av.open(BytesIO(content), "r") as container:
            return [bytes(packet) for packet in container.demux(video=0)]

    await upload_segment(server, station)
    content = await download(server, await create_segment_url(server, owner, station))
    assert read_packets(content) == read_packets(create_video())


@pytest.mark.parametrize("duration_sec", [0.1, 4])
async def test_silent_segment_is_stored(server, owner, station, duration_sec):
    await upload_segment(server, station, create_video(duration_sec, has_audio=False))
    content = await download(server, await create_segment_url(server, owner, station))
    assert read_codecs(content) == ["h264"]


async def test_stored_segment_is_sent_to_viewers(server, owner, station, viewer_socket):
    await upload_segment(server, station)
    [segment] = await list_segments(server, owner, station)
    assert await viewer_socket.drain() == [
        {"type": "segment", "stationId": station.id, "segment": segment}
    ]


async def test_repeated_and_concurrent_uploads_are_stored_once(server, owner, station):
    segment_id = create_id()
    uploads = [upload_segment(server, station, segment_id=segment_id) for _ in range(3)]
    responses = await asyncio.gather(*uploads)
    responses.append(await upload_segment(server, station, segment_id=segment_id))
    assert [response.status_code for response in responses] == [204] * 4
    assert len(await list_segments(server, owner, station)) == 1
    await wait_until(lambda: len(list_files(server)) == 1)


async def test_wrong_station_clock_does_not_move_segment(server, owner, station):
    await upload_segment(server, station, startedAtMs=1_000_000, sentAtMs=1_090_000)
    [segment] = await list_segments(server, owner, station)
    assert segment["startMs"] == pytest.approx(get_now_ms(server) - 90_000, abs=10_000)


async def test_request_latency_does_not_separate_segments(server, owner, station):
    started_at_ms = get_now_ms(server) - 60_000
    await upload_segment(server, station, startedAtMs=started_at_ms)
    sent_at_ms = get_now_ms(server) - 500
    await upload_segment(server, station, startedAtMs=started_at_ms + 4000, sentAtMs=sent_at_ms)
    first, second = await list_segments(server, owner, station)
    assert second["startMs"] == first["endMs"]


async def test_corrected_station_clock_is_followed(server, owner, station):
    await upload_segment(server, station, startedAtMs=1_000_000, sentAtMs=1_090_000)
    await upload_segment(server, station, age_ms=30_000)
    first, second = await list_segments(server, owner, station)
    assert second["startMs"] - first["startMs"] == pytest.approx(60_000, abs=10_000)


async def test_segment_is_never_placed_in_future(server, owner, station):
    await upload_segment(server, station, age_ms=-DAY_MS)
    [segment] = await list_segments(server, owner, station)
    assert segment["startMs"] < get_now_ms(server)


async def test_expired_segment_is_acknowledged_and_discarded(server, station):
    assert (await upload_segment(server, station, age_ms=15 * DAY_MS)).status_code == 204
    assert list_files(server) == []


async def test_free_account_cannot_upload(server, station):
    await server.set_plan("free")
    assert get_error(await upload_segment(server, station)) == (403, "premium_required")
    assert list_files(server) == []


def damage_frames(content):
    start, end = content.index(b"mdat") + 4, content.index(b"moov") - 4
    return content[:start] + Random(1).randbytes(end - start) + content[end:]


INVALID_CONTENT = {
    "empty": lambda: b"",
    "text": lambda: b"not a video",
    "other_container": lambda: create_video(container="mpegts"),
    "other_codec": lambda: create_video(codec="mpeg4"),
    "truncated": lambda: create_video()[:1500],
    "damaged_frames": lambda: damage_frames(create_video()),
    "signature_only": lambda: b"\x1a\x45\xdf\xa3" + bytes(100),
    "too_many_pixels": lambda: create_video(0.1, size=(2560, 1920)),
}


@pytest.mark.parametrize("name", INVALID_CONTENT)
async def test_invalid_video_is_refused_and_reported(server, owner, station, name):
    response = await upload_segment(server, station, INVALID_CONTENT[name]())
    assert get_error(response) == (400, "invalid_video")
    assert await get_fault(server, owner) == "invalid_video"
    assert list_files(server) == []


async def test_overlong_video_is_refused_and_reported(server, owner, station):
    response = await upload_segment(server, station, create_video(92, has_audio=False))
    assert get_error(response) == (400, "video_too_long")
    assert await get_fault(server, owner) == "too_long"


@pytest.mark.parametrize("is_chunked", [False, True])
async def test_oversized_body_is_refused_and_reported(server, owner, station, is_chunked):
    content = bytes(MAX_SEGMENT_BYTES + 1)

    async def generate_chunks():
        yield content

    response = await upload_segment(server, station, generate_chunks() if is_chunked else content)
    assert get_error(response) == (413, "payload_too_large")
    assert await get_fault(server, owner) == "too_large"
    assert list_files(server) == []


async def test_quota_counts_every_station_of_account(server, owner, station):
    await upload_segment(server, await server.pair_station(owner))
    [file] = list_files(server)
    server.context.settings.storage_quota_gb = (file.stat().st_size + 1) / 10**9
    assert get_error(await upload_segment(server, station)) == (409, "quota_exceeded")
    assert await get_fault(server, owner) == "quota_exceeded"
    assert list_files(server) == [file]


async def test_quota_fault_refuses_next_upload_before_decoding(server, station):
    server.context.settings.storage_quota_gb = 1 / 10**9
    await upload_segment(server, station)
    assert get_error(await upload_segment(server, station, b"no video")) == (409, "quota_exceeded")


async def test_next_stored_segment_clears_fault(server, owner, station):
    await upload_segment(server, station, b"")
    await upload_segment(server, station)
    assert await get_fault(server, owner) is None


async def test_nearly_full_disk_refuses_upload(server, owner, station, monkeypatch):
    free_bytes = shutil.disk_usage(server.context.settings.storage_directory).free
    monkeypatch.setattr(disk, "RESERVED_BYTES", 2 * free_bytes)
    assert get_error(await upload_segment(server, station)) == (507, "server_storage_full")
    assert await get_fault(server, owner) == "server_storage_full"


async def test_disk_that_fills_during_write_leaves_nothing(server, owner, station, monkeypatch):
    def fail_flush(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(disk, "flush_to_disk", fail_flush)
    assert get_error(await upload_segment(server, station)) == (507, "server_storage_full")
    assert await list_segments(server, owner, station) == list_files(server) == []


async def start_partial_upload(server, station, segment_id):
    """Send half of a body, and return the request's task and the event that sends the rest."""
    content, resume_event = create_video(), asyncio.Event()

    async def generate_chunks():
        yield content[:1000]
        await resume_event.wait()
        yield content[1000:]

    upload = upload_segment(server, station, generate_chunks(), segment_id=segment_id)
    task = asyncio.create_task(upload)
    await wait_until(lambda: list_files(server))
    return task, resume_event


async def test_interrupted_upload_leaves_nothing_and_can_be_repeated(server, owner, station):
    segment_id = create_id()
    task, _ = await start_partial_upload(server, station, segment_id)
    task.cancel()
    await wait_until(lambda: not list_files(server))
    assert await list_segments(server, owner, station) == []
    assert await get_fault(server, owner) is None

    await upload_segment(server, station, segment_id=segment_id)
    assert [segment["id"] for segment in await list_segments(server, owner, station)] == [
        segment_id
    ]


async def test_station_deleted_during_upload_leaves_no_file(server, owner, station):
    task, resume_event = await start_partial_upload(server, station, create_id())
    await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    resume_event.set()
    assert get_error(await task) == (404, "not_found")
    assert list_files(server) == []


async def test_timeline_lists_segments_that_overlap_range(server, owner, station):
    videos = {offset_ms: create_video() for offset_ms in (0, 4000, 8000, 12_000)}
    start_ms = await store_segments(server, owner, station, videos)
    response = await request_timeline(server, owner, station, start_ms + 5000, start_ms + 9000)
    timeline = response.json()
    assert [segment["startMs"] - start_ms for segment in timeline["segments"]] == [4000, 8000]
    assert timeline["latestEndMs"] == start_ms + 16_000


async def test_timeline_marks_only_sound_and_motion_in_range(server, owner, station):
    events = [("bark", 60), ("motion", 120), ("offline", 90), ("meow", 7200)]
    await seed_station(server, station, events=events)
    timeline = (await request_timeline(server, owner, station)).json()
    assert [event["type"] for event in timeline["events"]] == ["motion", "bark"]


@pytest.mark.parametrize(("hour_count", "expected_status"), [(25, 200), (27, 400), (-1, 400)])
async def test_timeline_range_is_one_day(server, owner, station, hour_count, expected_status):
    start_ms = get_now_ms(server)
    end_ms = start_ms + hour_count * 3_600_000
    response = await request_timeline(server, owner, station, start_ms, end_ms)
    assert response.status_code == expected_status
