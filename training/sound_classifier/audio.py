"""The audio format that the classifier shares with the app."""

import zlib

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float32]

SAMPLE_RATE_HZ = 16_000
WINDOW_SAMPLE_COUNT = SAMPLE_RATE_HZ
HOP_SAMPLE_COUNT = SAMPLE_RATE_HZ // 2
SEED = 1


def create_rng(stream_name: str) -> np.random.Generator:
    """Return a generator that depends only on SEED and `stream_name`, not on call order."""
    return np.random.default_rng([SEED, zlib.crc32(stream_name.encode())])


def split_windows(samples: FloatArray) -> FloatArray:
    """Return the overlapping windows that the app always scores, as [window, sample]."""
    windows = np.lib.stride_tricks.sliding_window_view(samples, WINDOW_SAMPLE_COUNT)
    return windows[::HOP_SAMPLE_COUNT]


def convert_db_to_amplitude(level_db: float) -> float:
    return float(10 ** (level_db / 20))


def normalize_peak(samples: FloatArray, peak: float = 1.0) -> FloatArray:
    """Scale `samples` to `peak`. Digital silence is returned unchanged."""
    return samples * (peak / max(float(np.abs(samples).max()), 1e-9))


def normalize_rms(samples: FloatArray, rms: float = 1.0) -> FloatArray:
    return samples * (rms / max(float(np.sqrt(np.mean(samples**2))), 1e-9))


def draw_log_uniform(rng: np.random.Generator, low: float, high: float) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))
