"""Turning an uploaded segment into a seekable H.264 and AAC MP4 file."""

from dataclasses import dataclass
from pathlib import Path

import av

from sunpatch.errors import ApiError, ErrorCode
from sunpatch.recordings.schemas import MAX_SEGMENT_DURATION_SEC
from sunpatch.recordings.video.containers import (
    DECODER_OPTIONS,
    get_time_sec,
    is_supported_stream,
    open_input,
    open_output,
)
from sunpatch.recordings.video.frames import get_display_size
from sunpatch.recordings.video.writers import (
    NOMINAL_FRAME_RATE,
    AudioEncoder,
    PacketCopier,
    StreamWriter,
    VideoEncoder,
)
from sunpatch.storage.disk import is_storage_full

# These bound the work per upload: 60 video frames and 100 audio packets a second.
MAX_FRAME_COUNT = MAX_SEGMENT_DURATION_SEC * 60
MAX_AUDIO_PACKET_COUNT = MAX_SEGMENT_DURATION_SEC * 100
# Every phone and browser decodes these.
COPYABLE_PIXEL_FORMATS = ("yuv420p", "yuvj420p")


@dataclass(frozen=True)
class SegmentInfo:
    start_sec: float
    duration_sec: float
    frame_duration_sec: float
    display_size: tuple[int, int]
    is_copyable: bool
    has_audio: bool


def normalize_segment(input_path: Path, output_path: Path) -> int:
    """Write `output_path` and return its duration in milliseconds."""
    try:
        info = inspect_segment(input_path)
        write_segment(input_path, output_path, info)
    except (av.FFmpegError, ValueError) as error:
        if is_storage_full(error):
            raise
        raise create_decode_error() from error
    return round(info.duration_sec * 1000)


def create_decode_error() -> ApiError:
    return ApiError(ErrorCode.INVALID_VIDEO, "The file has no decodable H.264, VP8 or VP9 video")


def inspect_segment(path: Path) -> SegmentInfo:
    """Check the limits from the timestamps, then that the key frames decode."""
    video_times, audio_times = read_packet_times(path)
    start_sec = min(video_times)
    span_sec = max(video_times) - start_sec
    if any(abs(time - start_sec) > MAX_SEGMENT_DURATION_SEC for time in video_times + audio_times):
        raise create_too_long_error()
    frame_duration_sec = span_sec / (len(video_times) - 1) if span_sec else 1 / NOMINAL_FRAME_RATE
    codec_name, frame = decode_key_frames(path)
    return SegmentInfo(
        start_sec=start_sec,
        duration_sec=span_sec + frame_duration_sec,
        frame_duration_sec=frame_duration_sec,
        display_size=get_display_size(frame),
        is_copyable=codec_name == "h264" and frame.format.name in COPYABLE_PIXEL_FORMATS,
        has_audio=bool(audio_times),
    )


def create_too_long_error() -> ApiError:
    return ApiError(
        ErrorCode.VIDEO_TOO_LONG,
        f"The video exceeds {MAX_SEGMENT_DURATION_SEC} s or {MAX_FRAME_COUNT} frames",
    )


def read_packet_times(path: Path) -> tuple[list[float], list[float]]:
    """Return the times of the video packets and of the audio packets."""
    video_times: list[float] = []
    audio_times: list[float] = []
    with open_input(path) as container:
        streams = [*container.streams.video[:1], *container.streams.audio[:1]]
        if not container.streams.video or not all(map(is_supported_stream, streams)):
            raise create_decode_error()
        video = container.streams.video[0]
        for packet in container.demux(*streams):
            if packet.is_corrupt:
                raise create_decode_error()
            if packet.size:
                times = video_times if packet.stream_index == video.index else audio_times
                times.append(get_time_sec(packet))
            if len(video_times) > MAX_FRAME_COUNT or len(audio_times) > MAX_AUDIO_PACKET_COUNT:
                raise create_too_long_error()
    if not video_times:
        raise create_decode_error()
    return video_times, audio_times


def decode_key_frames(path: Path) -> tuple[str, av.VideoFrame]:
    """Return the codec's name and the first frame. The other frames would cost 10 times more."""
    first_frame = None
    with open_input(path) as container:
        stream = container.streams.video[0]
        stream.cctx.options = {**DECODER_OPTIONS, "err_detect": "explode"}
        for packet in container.demux(stream):
            if packet.is_keyframe or not packet.size:
                for frame in packet.decode():
                    first_frame = first_frame or frame
        if first_frame is None:
            raise create_decode_error()
        return stream.cctx.name, first_frame


def write_segment(input_path: Path, output_path: Path, info: SegmentInfo) -> None:
    with open_input(input_path) as source, open_output(output_path) as output:
        video = source.streams.video[0]
        video.cctx.options = {**DECODER_OPTIONS}
        writers: dict[int, StreamWriter] = {
            video.index: PacketCopier(output, video, info.frame_duration_sec)
            if info.is_copyable
            else VideoEncoder(output, info.display_size, info.duration_sec)
        }
        if info.has_audio:
            writers[source.streams.audio[0].index] = AudioEncoder(output)
        for packet in source.demux(*(source.streams[index] for index in writers)):
            writers[packet.stream_index].write(packet, -info.start_sec)
        for writer in writers.values():
            writer.flush()
