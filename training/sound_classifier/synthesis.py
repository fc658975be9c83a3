"""Synthetic negatives: the silence, noise, hum and beeps of an empty home."""

from collections.abc import Callable

import numpy as np
import scipy.fft

from sound_classifier.audio import (
    SAMPLE_RATE_HZ,
    WINDOW_SAMPLE_COUNT,
    FloatArray,
    convert_db_to_amplitude,
    draw_log_uniform,
    normalize_peak,
    normalize_rms,
)

TIMES_SEC = np.arange(WINDOW_SAMPLE_COUNT, dtype=np.float32) / SAMPLE_RATE_HZ
PCM16_STEP = 1 / 32_768


def synthesize_colored_noise(
    rng: np.random.Generator, exponent: float, sample_count: int = WINDOW_SAMPLE_COUNT
) -> FloatArray:
    """Return unit-RMS noise with power 1/f^`exponent` above 20 Hz: 0 white, 1 pink, 2 brown."""
    frequencies_hz = np.fft.rfftfreq(sample_count, 1 / SAMPLE_RATE_HZ)
    gains = (frequencies_hz >= 20) * np.maximum(frequencies_hz, 20) ** (-exponent / 2)
    spectrum = scipy.fft.rfft(rng.standard_normal(sample_count, dtype=np.float32))
    return normalize_rms(scipy.fft.irfft(spectrum * gains.astype(np.float32), sample_count))


def synthesize_harmonics(rng: np.random.Generator, frequency_hz: float) -> FloatArray:
    """Return a sine, or a tone with all or only odd harmonics, at unit RMS."""
    harmonics = np.arange(1, rng.choice([2, 5, 24]), rng.choice([1, 2]), dtype=np.float32)
    harmonics = harmonics[harmonics * frequency_hz < SAMPLE_RATE_HZ / 2]
    amplitudes = harmonics ** -rng.uniform(0.5, 2) * rng.uniform(0.4, 1, len(harmonics))
    partials = np.sin(2 * np.pi * frequency_hz * harmonics[:, None] * TIMES_SEC)
    return normalize_rms(amplitudes.astype(np.float32) @ partials)


def synthesize_gate(rng: np.random.Generator) -> FloatArray:
    """Return an on-off envelope of one pulse or a pulse train."""
    duration_sec = draw_log_uniform(rng, 0.02, 0.9)
    period_sec = duration_sec * rng.uniform(1.3, 4) if rng.random() < 0.5 else 2.0
    elapsed_sec = (TIMES_SEC - rng.uniform(-duration_sec / 2, 0.98)) % period_sec
    ramp_sec = draw_log_uniform(rng, 0.0005, 0.02)
    envelope: FloatArray = np.clip(
        np.minimum(elapsed_sec, duration_sec - elapsed_sec) / ramp_sec, 0, 1
    )
    return envelope


def synthesize_near_silence(rng: np.random.Generator) -> FloatArray:
    """Return the lowest bits of a 16-bit converter, down to digital silence."""
    noise = synthesize_noise(rng) * draw_log_uniform(rng, 0.1, 4)
    return np.asarray(np.round(noise) * PCM16_STEP, dtype=np.float32)


def synthesize_noise(rng: np.random.Generator) -> FloatArray:
    return synthesize_colored_noise(rng, rng.uniform(-0.5, 2.5))


def synthesize_hum(rng: np.random.Generator) -> FloatArray:
    hum = synthesize_harmonics(rng, float(rng.choice([50, 60, 100, 120])))
    return hum + synthesize_noise(rng) * draw_log_uniform(rng, 0.001, 0.5)


def synthesize_fan(rng: np.random.Generator) -> FloatArray:
    modulation = 1 + rng.uniform(0, 0.5) * np.sin(2 * np.pi * rng.uniform(2, 40) * TIMES_SEC)
    motor = synthesize_harmonics(rng, draw_log_uniform(rng, 60, 600)) * rng.uniform(0, 0.7)
    fan: FloatArray = synthesize_noise(rng) * modulation + motor
    return fan


def synthesize_noise_burst(rng: np.random.Generator) -> FloatArray:
    return synthesize_noise(rng) * synthesize_gate(rng)


def synthesize_tone(rng: np.random.Generator) -> FloatArray:
    return synthesize_harmonics(rng, draw_log_uniform(rng, 100, 7_000))


def synthesize_beep(rng: np.random.Generator) -> FloatArray:
    return synthesize_tone(rng) * synthesize_gate(rng)


def synthesize_chime(rng: np.random.Generator) -> FloatArray:
    """Return a few decaying notes, like a doorbell or a notification."""
    chime: FloatArray = np.zeros_like(TIMES_SEC)
    decay_sec = draw_log_uniform(rng, 0.05, 0.8)
    for onset_sec in rng.uniform(-0.2, 0.9, rng.integers(1, 6)).tolist():
        envelope = (onset_sec <= TIMES_SEC) * np.exp(-np.abs(TIMES_SEC - onset_sec) / decay_sec)
        chime += synthesize_harmonics(rng, draw_log_uniform(rng, 150, 2_500)) * envelope
    return chime


Synthesizer = Callable[[np.random.Generator], FloatArray]

STATIONARY_SYNTHESIZERS: tuple[Synthesizer, ...] = (
    synthesize_noise,
    synthesize_noise,
    synthesize_fan,
    synthesize_hum,
)
SYNTHESIZERS: dict[str, Synthesizer] = {
    "near_silence": synthesize_near_silence,
    "noise": synthesize_noise,
    "hum": synthesize_hum,
    "fan": synthesize_fan,
    "noise_burst": synthesize_noise_burst,
    "tone": synthesize_tone,
    "beep": synthesize_beep,
    "chime": synthesize_chime,
}


def synthesize_negative(rng: np.random.Generator, kind: str) -> FloatArray:
    """Return one window of the SYNTHESIZERS entry `kind`, at a random level."""
    window = SYNTHESIZERS[kind](rng)
    if kind == "near_silence":
        return window
    return normalize_peak(window, convert_db_to_amplitude(rng.uniform(-60, 0)))
