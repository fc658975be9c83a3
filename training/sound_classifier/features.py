"""Log-mel features in NumPy. export.py builds the same computation into the model's graph."""

import numpy as np
import scipy.fft
import scipy.signal

from sound_classifier.audio import SAMPLE_RATE_HZ, WINDOW_SAMPLE_COUNT, FloatArray

FRAME_SAMPLE_COUNT = 512
FRAME_HOP_SAMPLE_COUNT = 245
FRAME_COUNT = (WINDOW_SAMPLE_COUNT - FRAME_SAMPLE_COUNT) // FRAME_HOP_SAMPLE_COUNT + 1
BAND_COUNT = 48
MIN_FREQUENCY_HZ = 100
MAX_FREQUENCY_HZ = 7_600
# Natural-log units of power kept below the window's maximum (52 dB).
LOG_RANGE = 12.0
# The power of a sine at about -90 dBFS. A quieter window is not amplified further.
MIN_PEAK_POWER = 1e-5


def build_mel_matrix() -> FloatArray:
    """Return triangular filters on the HTK mel scale, as [DFT bin, band]."""
    bin_mels = np.log1p(np.fft.rfftfreq(FRAME_SAMPLE_COUNT, 1 / SAMPLE_RATE_HZ) / 700)
    edge_mels = np.linspace(
        np.log1p(MIN_FREQUENCY_HZ / 700), np.log1p(MAX_FREQUENCY_HZ / 700), BAND_COUNT + 2
    )
    distances = np.abs(bin_mels[:, None] - edge_mels[1:-1]) / (edge_mels[1] - edge_mels[0])
    matrix: FloatArray = np.maximum(1 - distances, 0).astype(np.float32)
    return matrix


MEL_MATRIX = build_mel_matrix()
HANN_WINDOW: FloatArray = scipy.signal.get_window("hann", FRAME_SAMPLE_COUNT).astype(np.float32)


def compute_mel_power(windows: FloatArray) -> FloatArray:
    """Map [..., sample] to [..., frame, band]."""
    frames = np.lib.stride_tricks.sliding_window_view(windows, FRAME_SAMPLE_COUNT, axis=-1)
    spectra = scipy.fft.rfft(frames[..., ::FRAME_HOP_SAMPLE_COUNT, :] * HANN_WINDOW)
    mel_power: FloatArray = (spectra.real**2 + spectra.imag**2) @ MEL_MATRIX
    return mel_power


def compress_mel_power(mel_power: FloatArray) -> FloatArray:
    """Return log power relative to each window's maximum, from 0 to 1, independent of gain."""
    peak_power = np.maximum(mel_power.max(axis=(-2, -1), keepdims=True), MIN_PEAK_POWER)
    relative_power = np.maximum(mel_power / peak_power, np.float32(np.exp(-LOG_RANGE)))
    features: FloatArray = np.log(relative_power) / LOG_RANGE + 1
    return features
