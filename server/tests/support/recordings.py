"""Generated videos, and the requests that store and read them."""

from fractions import Fraction
from functools import cache
from io import BytesIO

import av

from tests.support.socket import create_id

FRAME_RATE = 10
SAMPLE_RATE = 48_000
CODECS = {"h264": "libx264", "vp8": "libvpx", "mpeg4": "mpeg4"}


@cache
def create_video(
    duration_sec=4,
    container="mp4",
    codec="h264",
    has_audio=True,
    size=(64, 48),
    first_level=0,
    b_frame_count=0,
    rotation=0,
    dropped_indexes=(),
):
    """Return a video whose frames are grey: `first_level`, plus 20 for each whole second."""
    buffer = BytesIO()
    with av.open(buffer, "w", format=container) as output:
        options = {"g": str(2 * FRAME_RATE), "bf": str(b_frame_count), "sc_threshold": "0"}
        video = output.add_stream(CODECS[codec], FRAME_RATE, options if codec == "h264" else {})
        video.cctx.width, video.cctx.height = size
        video.cctx.pix_fmt = "yuv420p"
        if rotation:
            video.set_display_rotation(rotation)
        audio_codec = "libopus" if container in ("webm", "matroska") else "aac"
        audio = output.add_stream(audio_codec, SAMPLE_RATE) if has_audio else None
        for index in range(round(duration_sec * FRAME_RATE)):
            level = (first_level + index // FRAME_RATE * 20) % 256
            frame = av.VideoFrame.solid(*size, (level, level, level))
            frame.pts, frame.time_base = index, Fraction(1, FRAME_RATE)
            if index not in dropped_indexes:
                output.mux(video.encode(frame))
            if audio:
                output.mux(audio.encode(create_silence(index)))
        for stream in output.streams:
            output.mux(stream.encode())
    return buffer.getvalue()


def create_silence(frame_index):
    sample_count = SAMPLE_RATE // FRAME_RATE
    frame = av.AudioFrame("s16", "mono", sample_count)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate = SAMPLE_RATE
    frame.pts, frame.time_base = frame_index * sample_count, Fraction(1, SAMPLE_RATE)
    return frame


def read_levels(content):
    """Return the grey level at the centre of each frame that a player shows, rounded to 20."""
    with av.open(BytesIO(content), "r") as container:
        pixels = [frame.reformat(1, 1, "rgb24") for frame in container.decode(video=0)]
    return [round(bytes(pixel.planes[0])[0] / 20) * 20 for pixel in pixels]


def read_codecs(content):
    with av.open(BytesIO(content), "r") as container:
        return [stream.cctx.name for stream in container.streams]


def read_duration_sec(content):
    with av.open(BytesIO(content), "r") as container:
        return container.duration / av.time_base


def get_now_ms(server):
    return round(server.context.clock.now().timestamp() * 1000)


def list_files(server):
    return [path for path in server.context.settings.storage_directory.rglob("*") if path.is_file()]


async def upload_segment(server, station, content=None, age_ms=60_000, segment_id=None, **params):
    """`params` replaces the Station's clock readings."""
    now_ms = get_now_ms(server)
    return await server.http.put(
        f"/stations/{station.id}/recordings/{segment_id or create_id()}",
        params={"startedAtMs": now_ms - age_ms, "sentAtMs": now_ms} | params,
        content=create_video() if content is None else content,
        headers=station.headers,
    )


async def request_timeline(server, owner, station, start_ms=None, end_ms=None):
    now_ms = get_now_ms(server)
    params = {"startMs": start_ms or now_ms - 3_600_000, "endMs": end_ms or now_ms + 60_000}
    url = f"/stations/{station.id}/timeline"
    return await server.http.get(url, params=params, headers=owner.headers)


async def list_segments(server, owner, station, **time_range):
    response = await request_timeline(server, owner, station, **time_range)
    return response.raise_for_status().json()["segments"]


async def store_segments(server, owner, station, videos_by_offset_ms):
    """Upload videos that start at the given offsets, and return the first one's `startMs`."""
    first_start_ms = get_now_ms(server) - 600_000
    for offset_ms, content in videos_by_offset_ms.items():
        started_at_ms = first_start_ms + offset_ms
        response = await upload_segment(server, station, content, startedAtMs=started_at_ms)
        response.raise_for_status()
    return (await list_segments(server, owner, station))[0]["startMs"]


async def create_signed_url(server, owner, scope_path, video_path):
    response = await server.http.post(f"{scope_path}/playback-token", headers=owner.headers)
    return f"{video_path}/video.mp4?token={response.raise_for_status().json()['token']}"


async def create_segment_url(server, owner, station):
    """Return the URL of the Station's oldest segment."""
    [segment, *_] = await list_segments(server, owner, station)
    scope_path = f"/stations/{station.id}/recordings"
    return await create_signed_url(server, owner, scope_path, f"{scope_path}/{segment['id']}")


def get_clip_path(clip):
    return f"/stations/{clip['stationId']}/clips/{clip['id']}"


async def create_clip_url(server, owner, clip):
    return await create_signed_url(server, owner, get_clip_path(clip), get_clip_path(clip))


async def save_clip(server, owner, station, start_ms, end_ms, clip_id=None):
    return await server.http.put(
        f"/stations/{station.id}/clips/{clip_id or create_id()}",
        json={"startMs": start_ms, "endMs": end_ms},
        headers=owner.headers,
    )


async def store_clip(server, owner, station):
    """Store one segment and a clip of it."""
    start_ms = await store_segments(server, owner, station, {0: create_video()})
    response = await save_clip(server, owner, station, start_ms, start_ms + 2000)
    return response.raise_for_status().json()


async def download(server, url):
    return (await server.http.get(url)).raise_for_status().content
