from base64 import b64decode
from io import BytesIO

import av
import pytest

from tests.support.recordings import (
    create_clip_url,
    create_video,
    download,
    get_clip_path,
    list_files,
    read_codecs,
    read_duration_sec,
    read_levels,
    save_clip,
    store_clip,
    store_segments,
)
from tests.support.server import get_error


@pytest.fixture(autouse=True)
async def premium_plan(server, owner):
    await server.set_plan("premium")


@pytest.fixture
def cut(server, owner, station):
    """Return a function that stores segments, and downloads a clip at offsets from the first."""

    async def download_clip(videos_by_offset_ms, start_offset_ms, end_offset_ms):
        start_ms = await store_segments(server, owner, station, videos_by_offset_ms)
        response = await save_clip(
            server, owner, station, start_ms + start_offset_ms, start_ms + end_offset_ms
        )
        clip = response.raise_for_status().json()
        return await download(server, await create_clip_url(server, owner, clip))

    return download_clip


async def list_clips(server, owner):
    return (await server.http.get("/clips", headers=owner.headers)).json()


async def test_clip_starts_between_key_frames(cut):
    content = await cut({0: create_video()}, 1000, 3000)
    assert read_levels(content) == [20] * 10 + [40] * 10


@pytest.mark.parametrize(
    "second_options",
    [{}, {"size": (80, 60)}, {"b_frame_count": 2}, {"container": "webm", "codec": "vp8"}],
    ids=["same_format", "other_size", "b_frames", "other_codec"],
)
async def test_clip_crosses_segment_boundary(cut, second_options):
    second = create_video(first_level=100, **second_options)
    content = await cut({0: create_video(), 4000: second}, 3000, 6000)
    assert read_levels(content) == [60] * 10 + [100] * 10 + [120] * 10
    assert read_duration_sec(content) == pytest.approx(3, abs=0.1)
    assert read_codecs(content) == ["h264", "aac"]


async def test_overlap_is_shown_once(cut):
    content = await cut({0: create_video(), 3500: create_video(first_level=100)}, 3000, 4500)
    assert read_levels(content) == [60] * 5 + [100] * 10


async def test_short_gap_keeps_its_duration(cut):
    content = await cut({0: create_video(), 5000: create_video(first_level=100)}, 3000, 6000)
    assert read_levels(content) == [60] * 10 + [100] * 10
    assert read_duration_sec(content) == pytest.approx(3, abs=0.1)


@pytest.mark.parametrize("b_frame_count", [0, 2], ids=["copied", "encoded"])
async def test_range_within_camera_stall_is_refused(server, owner, station, b_frame_count):
    video = create_video(6, dropped_indexes=range(10, 50), b_frame_count=b_frame_count)
    start_ms = await store_segments(server, owner, station, {0: video})
    response = await save_clip(server, owner, station, start_ms + 2000, start_ms + 4000)
    assert get_error(response) == (409, "recording_unavailable")


async def test_silent_segment_joins_one_with_sound(cut):
    content = await cut({0: create_video(has_audio=False), 4000: create_video()}, 3000, 6000)
    assert read_codecs(content) == ["h264", "aac"]


async def test_turned_camera_is_letterboxed_upright(cut):
    content = await cut({0: create_video(rotation=90), 4000: create_video()}, 3000, 5000)
    with av.open(BytesIO(content), "r") as container:
        frames = list(container.decode(video=0))
    assert {(frame.width, frame.height, frame.rotation) for frame in frames} == {(48, 64, 0)}


@pytest.mark.parametrize(
    ("start_offset_ms", "end_offset_ms"),
    [(3000, 11_000), (-5000, 1000), (11_000, 19_000), (5000, 7000), (3900, 5000)],
    ids=["gap", "before", "after", "inside_gap", "too_few_frames"],
)
async def test_unrecorded_range_is_refused(server, owner, station, start_offset_ms, end_offset_ms):
    videos = {0: create_video(), 10_000: create_video()}
    start_ms = await store_segments(server, owner, station, videos)
    response = await save_clip(
        server, owner, station, start_ms + start_offset_ms, start_ms + end_offset_ms
    )
    assert get_error(response) == (409, "recording_unavailable")


@pytest.mark.parametrize("duration_ms", [-1000, 999, 60_001])
async def test_duration_is_1_to_60_seconds(server, owner, station, duration_ms):
    response = await save_clip(server, owner, station, 10_000, 10_000 + duration_ms)
    assert get_error(response) == (400, "invalid_request")


async def test_repeated_request_saves_one_clip(server, owner, station):
    clip = await store_clip(server, owner, station)
    await save_clip(server, owner, station, clip["startMs"], clip["endMs"], clip["id"])
    assert await list_clips(server, owner) == [clip]
    assert len(list_files(server)) == 2


async def test_clip_past_limit_is_refused(server, owner, station, monkeypatch):
    monkeypatch.setattr("sunpatch.recordings.clips.MAX_CLIP_COUNT", 1)
    clip = await store_clip(server, owner, station)
    response = await save_clip(server, owner, station, clip["startMs"], clip["endMs"])
    assert get_error(response) == (409, "clip_limit_reached")
    assert len(list_files(server)) == 2


async def test_clip_past_quota_is_refused(server, owner, station):
    start_ms = await store_segments(server, owner, station, {0: create_video()})
    [file] = list_files(server)
    server.context.settings.storage_quota_gb = (file.stat().st_size + 1) / 10**9
    response = await save_clip(server, owner, station, start_ms, start_ms + 2000)
    assert get_error(response) == (409, "quota_exceeded")
    assert list_files(server) == [file]


async def test_thumbnail_is_jpeg(server, owner, station):
    prefix, _, data = (await store_clip(server, owner, station))["thumbnailUri"].partition(",")
    assert prefix == "data:image/jpeg;base64"
    assert read_codecs(b64decode(data)) == ["mjpeg"]


async def test_clip_is_listed_played_and_deleted_after_downgrade(server, owner, station):
    clip = await store_clip(server, owner, station)
    await server.set_plan("free")
    assert await list_clips(server, owner) == [clip]
    url = await create_clip_url(server, owner, clip)
    assert read_duration_sec(await download(server, url)) == pytest.approx(2, abs=0.1)

    await server.http.delete(get_clip_path(clip), headers=owner.headers)
    assert await list_clips(server, owner) == []
    assert get_error(await server.http.get(url)) == (404, "not_found")
    assert len(list_files(server)) == 1
