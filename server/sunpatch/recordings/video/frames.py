"""Rotating and scaling decoded frames."""

from fractions import Fraction

import av
from av.filter import Graph

THUMBNAIL_WIDTH = 192
THUMBNAIL_HEIGHT = 128
# By counterclockwise degrees.
ROTATION_FILTERS: dict[int, list[tuple[str, str | None]]] = {
    90: [("transpose", "cclock")],
    180: [("hflip", None), ("vflip", None)],
    270: [("transpose", "clock")],
}


def get_display_size(frame: av.VideoFrame) -> tuple[int, int]:
    """Return the upright width and height, rounded down to the even values that H.264 needs."""
    width, height = frame.width // 2 * 2, frame.height // 2 * 2
    return (height, width) if frame.rotation % 180 else (width, height)


def apply_filters(frame: av.VideoFrame, filters: list[tuple[str, str | None]]) -> av.VideoFrame:
    """Return `frame` upright and filtered."""
    graph = Graph()
    source = graph.add_buffer(
        width=frame.width, height=frame.height, format=frame.format, time_base=Fraction(1, 1000)
    )
    all_filters = [*ROTATION_FILTERS.get(frame.rotation % 360, []), *filters]
    nodes = [graph.add(name, arguments) for name, arguments in all_filters]
    graph.link_nodes(source, *nodes, graph.add("buffersink")).configure()
    graph.vpush(frame)
    return graph.vpull()


def fit_frame(frame: av.VideoFrame, width: int, height: int) -> av.VideoFrame:
    """Return `frame` upright and letterboxed to `width` by `height`."""
    if (frame.width, frame.height, frame.rotation) == (width, height, 0):
        return frame
    scale = f"{width}:{height}:force_original_aspect_ratio=decrease:force_divisible_by=2"
    return apply_filters(frame, [("scale", scale), ("pad", f"{width}:{height}:-1:-1")])


def encode_thumbnail(frame: av.VideoFrame) -> bytes:
    """Return a JPEG of the frame's centre."""
    size = f"{THUMBNAIL_WIDTH}:{THUMBNAIL_HEIGHT}"
    thumbnail = apply_filters(
        frame, [("scale", f"{size}:force_original_aspect_ratio=increase"), ("crop", size)]
    )
    encoder = av.CodecContext.create("mjpeg", "w")
    encoder.width, encoder.height = THUMBNAIL_WIDTH, THUMBNAIL_HEIGHT
    encoder.pix_fmt = "yuvj420p"
    encoder.time_base = Fraction(1, 1000)
    encoder.options = {"qmin": "6", "qmax": "6"}
    return b"".join(bytes(packet) for packet in [*encoder.encode(thumbnail), *encoder.encode()])
