"""Writers that put a source's packets into one stream of an MP4 file.

Each takes `shift_sec`, which is added to the source's timestamps.
"""

from fractions import Fraction
from typing import Any, Protocol

import av
from av.container import OutputContainer
from av.video.frame import PictureType

from sunpatch.recordings.video.containers import get_time_base, get_time_sec
from sunpatch.recordings.video.frames import fit_frame

VIDEO_TIME_BASE = Fraction(1, 1000)
KEY_FRAME_INTERVAL_SEC = 2
VIDEO_ENCODER_OPTIONS = {
    "preset": "superfast",
    "crf": "26",
    "maxrate": "900k",
    "bufsize": "1800k",
    # Without B-frames, a clip can end after any packet.
    "bf": "0",
    "forced-idr": "1",
}
NOMINAL_FRAME_RATE = 15
AUDIO_SAMPLE_RATE = 32_000
AUDIO_BITS_PER_SEC = 48_000


class StreamWriter(Protocol):
    def write(self, packet: av.Packet[Any], shift_sec: float) -> None:
        """Write a demuxed packet. An empty one marks the end of a source."""

    def flush(self) -> None: ...


class PacketCopier:
    """Copies packets. A negative time becomes an edit list, so players decode but skip it."""

    def __init__(
        self,
        output: OutputContainer,
        template: av.VideoStream | av.AudioStream,
        default_duration_sec: float = 0,
    ) -> None:
        self._output = output
        self._stream = output.add_stream_from_template(template)
        self._default_duration_sec = default_duration_sec
        self._last_dts: int | None = None

    def write(self, packet: av.Packet[Any], shift_sec: float) -> None:
        if packet.pts is None:
            return
        time_base = get_time_base(packet)
        shift = round(shift_sec / time_base)
        dts = (packet.pts if packet.dts is None else packet.dts) + shift
        # MP4 needs strictly increasing decode times; a camera can stamp two frames alike.
        if self._last_dts is not None:
            dts = max(dts, self._last_dts + 1)
        packet.pts, packet.dts = max(packet.pts + shift, dts), dts
        packet.duration = packet.duration or round(self._default_duration_sec / time_base)
        packet.stream = self._stream
        self._last_dts = dts
        self._output.mux(packet)

    def flush(self) -> None:
        """A copy buffers nothing."""


class VideoEncoder:
    """Decodes packets, and encodes as H.264 the frames that fall from 0 to `duration_sec`."""

    def __init__(self, output: OutputContainer, size: tuple[int, int], duration_sec: float) -> None:
        self._output = output
        self._size = size
        self._duration_sec = duration_sec
        self._stream = output.add_stream("libx264", NOMINAL_FRAME_RATE, VIDEO_ENCODER_OPTIONS)
        self._stream.cctx.width, self._stream.cctx.height = size
        self._stream.cctx.pix_fmt = "yuv420p"
        self._stream.cctx.time_base = VIDEO_TIME_BASE
        self._last_pts = -1
        self._next_key_frame_sec = 0.0

    def write(self, packet: av.Packet[Any], shift_sec: float) -> None:
        for frame in packet.decode():
            self._write_frame(frame, get_time_sec(frame) + shift_sec)

    def flush(self) -> None:
        self._mux(self._stream.encode())

    def _write_frame(self, source_frame: av.VideoFrame, time_sec: float) -> None:
        pts = round(time_sec / VIDEO_TIME_BASE)
        if pts <= self._last_pts or pts >= round(self._duration_sec / VIDEO_TIME_BASE):
            return
        frame = fit_frame(source_frame, *self._size)
        frame.pts, frame.time_base = pts, VIDEO_TIME_BASE
        frame.pict_type = PictureType.NONE
        if time_sec >= self._next_key_frame_sec:
            frame.pict_type = PictureType.I
            self._next_key_frame_sec = time_sec + KEY_FRAME_INTERVAL_SEC
        self._last_pts = pts
        self._mux(self._stream.encode(frame))

    def _mux(self, packets: list[av.Packet[av.VideoStream]]) -> None:
        for packet in packets:
            packet.duration = round(1 / NOMINAL_FRAME_RATE / get_time_base(packet))
            self._output.mux(packet)


class AudioEncoder:
    """Encodes one source as AAC in a fixed format, so that a clip can join any two segments."""

    def __init__(self, output: OutputContainer) -> None:
        self._output = output
        self._stream = output.add_stream("aac", AUDIO_SAMPLE_RATE, {"aac_coder": "fast"})
        self._stream.cctx.layout = "mono"
        self._stream.cctx.bit_rate = AUDIO_BITS_PER_SEC
        # `async` pads or trims the samples to follow the timestamps, from time 0.
        self._resampler = av.AudioResampler(
            "fltp", "mono", AUDIO_SAMPLE_RATE, options={"async": "1", "first_pts": "0"}
        )

    def write(self, packet: av.Packet[Any], shift_sec: float) -> None:
        for frame in packet.decode():
            frame.pts = round((get_time_sec(frame) + shift_sec) * frame.sample_rate)
            frame.time_base = Fraction(1, frame.sample_rate)
            self._encode(frame)

    def flush(self) -> None:
        self._encode(None)
        self._output.mux(self._stream.encode())

    def _encode(self, frame: av.AudioFrame | None) -> None:
        for resampled_frame in self._resampler.resample(frame):
            self._output.mux(self._stream.encode(resampled_frame))
