"""Cutting a clip from consecutive normalized segments."""

from collections.abc import Iterator
from contextlib import ExitStack
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import av
from av.container import InputContainer, OutputContainer

from sunpatch.errors import ApiError, ErrorCode
from sunpatch.recordings.video.containers import (
    decode_first_frame,
    get_time_base,
    get_time_sec,
    open_input,
    open_output,
)
from sunpatch.recordings.video.frames import encode_thumbnail, get_display_size
from sunpatch.recordings.video.writers import PacketCopier, StreamWriter, VideoEncoder


@dataclass(frozen=True)
class ClipSource:
    path: Path
    # The segment's start on the clip's time axis. Negative if the clip begins inside it.
    offset_sec: float


def cut_clip(sources: list[ClipSource], duration_sec: float, output_path: Path) -> bytes:
    """Write the clip and return its thumbnail. Where segments overlap, the later one is used."""
    end_times = [source.offset_sec for source in sources[1:]] + [duration_sec]
    with ExitStack() as stack:
        inputs = [stack.enter_context(open_input(source.path)) for source in sources]
        output = stack.enter_context(open_output(output_path))
        video_writer = create_video_writer(output, sources, inputs, duration_sec)
        audio_streams = [stream for container in inputs for stream in container.streams.audio]
        audio_writer = PacketCopier(output, audio_streams[0]) if audio_streams else None

        for source, container, end_sec in zip(sources, inputs, end_times, strict=True):
            for packet in read_video(container, -source.offset_sec, end_sec - source.offset_sec):
                video_writer.write(packet, source.offset_sec)
            if audio_writer and container.streams.audio:
                for packet in read_audio(
                    container, -source.offset_sec, end_sec - source.offset_sec
                ):
                    audio_writer.write(packet, source.offset_sec)
        video_writer.flush()
    return create_thumbnail(output_path)


def create_thumbnail(clip_path: Path) -> bytes:
    """Raise recording_unavailable for a clip without frames, which a camera stall can cause."""
    with open_input(clip_path) as container:
        frame = next(container.decode(video=0), None) if container.streams.video else None
    if frame is None:
        raise ApiError(ErrorCode.RECORDING_UNAVAILABLE, "The range contains no video frame")
    return encode_thumbnail(frame)


def create_video_writer(
    output: OutputContainer,
    sources: list[ClipSource],
    inputs: list[InputContainer],
    duration_sec: float,
) -> StreamWriter:
    """Copy the video unless it has B-frames or its format changes, as when the camera does."""
    streams = [container.streams.video[0] for container in inputs]
    frames = [decode_first_frame(source.path) for source in sources]
    formats = {
        (stream.cctx.extradata, str(stream.time_base), frame.rotation)
        for stream, frame in zip(streams, frames, strict=True)
    }
    if len(formats) == 1 and not any(stream.cctx.has_b_frames for stream in streams):
        return PacketCopier(output, streams[0])
    return VideoEncoder(output, get_display_size(frames[0]), duration_sec)


def read_video(
    container: InputContainer, start_sec: float, end_sec: float
) -> Iterator[av.Packet[Any]]:
    """Yield the packets from the key frame at or before `start_sec`, then an empty one."""
    container.seek(max(0, round(start_sec * av.time_base)))
    for packet in container.demux(video=0):
        if packet.dts is None or packet.dts < round(end_sec / get_time_base(packet)):
            yield packet


def read_audio(
    container: InputContainer, start_sec: float, end_sec: float
) -> Iterator[av.Packet[Any]]:
    """Yield the packets that lie wholly in the range, without the encoder's priming packet."""
    container.seek(0)
    for packet in container.demux(audio=0):
        if packet.duration:
            time_sec = get_time_sec(packet)
            packet_end_sec = time_sec + float(packet.duration * get_time_base(packet))
            if max(0, start_sec) <= time_sec and packet_end_sec <= end_sec:
                yield packet
