"""Opening media files. Every function of this package blocks, so call it in a worker thread."""

from fractions import Fraction
from pathlib import Path
from typing import Any

import av
from av.container import InputContainer, OutputContainer
from av.stream import Stream

from sunpatch.errors import ApiError, ErrorCode

MAX_PIXEL_COUNT = 1920 * 1920
CODEC_NAMES = ("h264", "vp8", "vp9", "aac", "opus", "libopus", "vorbis")
DECODER_OPTIONS = {"max_pixels": str(MAX_PIXEL_COUNT)}
INPUT_OPTIONS = {
    **DECODER_OPTIONS,
    "codec_whitelist": ",".join(CODEC_NAMES),
    "protocol_whitelist": "file",
}
EBML_SIGNATURE = b"\x1a\x45\xdf\xa3"


def detect_format(path: Path) -> str:
    """Choose the demuxer from the signature, so that FFmpeg never probes for a playlist."""
    with path.open("rb") as file:
        header = file.read(8)
    if header.startswith(EBML_SIGNATURE):
        return "webm"
    if header[4:] == b"ftyp":
        return "mp4"
    raise ApiError(ErrorCode.INVALID_VIDEO, "The file is neither MP4 nor WebM")


def open_input(path: Path) -> InputContainer:
    return av.open(path, "r", format=detect_format(path), options=INPUT_OPTIONS)


def is_supported_stream(stream: Stream) -> bool:
    """`codec_whitelist` restricts only the decoders that opening a file uses."""
    return stream.cctx is not None and stream.cctx.name in CODEC_NAMES


def open_output(path: Path) -> OutputContainer:
    """`faststart` puts the index first, so that a player can seek after one request."""
    return av.open(path, "w", format="mp4", container_options={"movflags": "faststart"})


def get_time_base(item: av.Packet[Any] | av.VideoFrame | av.AudioFrame) -> Fraction:
    return Fraction(item.time_base.numerator, item.time_base.denominator)


def get_time_sec(item: av.Packet[Any] | av.VideoFrame | av.AudioFrame) -> float:
    """Return the presentation time."""
    if item.pts is None:
        raise ApiError(ErrorCode.INVALID_VIDEO, "A frame has no timestamp")
    return float(item.pts * get_time_base(item))


def decode_first_frame(path: Path) -> av.VideoFrame:
    with open_input(path) as container:
        return next(container.decode(video=0))
