"""The statistical reverberation of training and calibration. The test uses rooms.py instead."""

import numpy as np
import scipy.signal

from sound_classifier.audio import SAMPLE_RATE_HZ, FloatArray, convert_db_to_amplitude

TAIL_SAMPLE_COUNT = SAMPLE_RATE_HZ // 2
CROSSOVER_FILTER = scipy.signal.butter(1, 2_000, fs=SAMPLE_RATE_HZ)


def generate_reverberation_tail(rng: np.random.Generator) -> FloatArray:
    """Return unit-energy decaying noise whose high frequencies decay faster."""
    times_sec = np.arange(TAIL_SAMPLE_COUNT) / SAMPLE_RATE_HZ
    noise = rng.standard_normal(TAIL_SAMPLE_COUNT) * (times_sec > rng.uniform(0.002, 0.015))
    low_band = scipy.signal.lfilter(*CROSSOVER_FILTER, noise)
    low_rt60_sec = rng.uniform(0.15, 0.9)
    high_rt60_sec = low_rt60_sec * rng.uniform(0.5, 1)
    tail = low_band * np.exp(-np.log(1_000) * times_sec / low_rt60_sec)
    tail += (noise - low_band) * np.exp(-np.log(1_000) * times_sec / high_rt60_sec)
    normalized_tail: FloatArray = (tail / np.linalg.norm(tail)).astype(np.float32)
    return normalized_tail


def generate_impulse_response(rng: np.random.Generator) -> FloatArray:
    """Return a direct path followed by a reverberation tail."""
    impulse_response = generate_reverberation_tail(rng)
    impulse_response[0] = convert_db_to_amplitude(rng.uniform(-12, 3))
    return impulse_response


def apply_impulse_response(samples: FloatArray, impulse_response: FloatArray) -> FloatArray:
    convolved: FloatArray = scipy.signal.fftconvolve(samples, impulse_response)
    return convolved[: len(samples)]
