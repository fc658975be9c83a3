"""Synthetic calls and impacts around the three labels. YAMNet decides what each one is.

The folds hold few recordings of each label. These sounds let the student query the teacher at
many more pitches, durations and timbres.
"""

import numpy as np
import scipy.interpolate

from sound_classifier.audio import (
    SAMPLE_RATE_HZ,
    FloatArray,
    draw_log_uniform,
    normalize_peak,
)
from sound_classifier.reverberation import apply_impulse_response, generate_reverberation_tail
from sound_classifier.splits import IMITATIONS
from sound_classifier.synthesis import synthesize_colored_noise

IMITATION_SAMPLE_COUNT = 2 * SAMPLE_RATE_HZ
CONTROL_BLOCK_SAMPLE_COUNT = 32
MAX_PARTIAL_HZ = 7_800


def interpolate_knots(knots: list[float], count: int) -> FloatArray:
    """Return a smooth curve of `count` points through evenly spaced `knots`."""
    curve = scipy.interpolate.pchip_interpolate(
        np.linspace(0, 1, len(knots)), knots, np.linspace(0, 1, count)
    )
    return np.asarray(curve, dtype=np.float32)


def synthesize_call(
    rng: np.random.Generator,
    duration_sec: float,
    pitch_hz: float,
    formants_hz: list[float],
    roughness: float,
    envelope_knots: list[float],
) -> FloatArray:
    """Return a source-filter voice whose pitch and formants rise and fall as the mouth opens."""
    block_count = int(duration_sec * SAMPLE_RATE_HZ / CONTROL_BLOCK_SAMPLE_COUNT)
    pitch_knots = [rng.uniform(0.6, 1), rng.uniform(0.9, 1.1), 1, rng.uniform(0.85, 1.05)]
    pitches_hz = pitch_hz * interpolate_knots([*pitch_knots, rng.uniform(0.55, 0.95)], block_count)
    pitches_hz *= 1 + interpolate_knots(
        rng.normal(0, rng.uniform(0.002, 0.02), 2 + block_count // 15).tolist(), block_count
    )
    harmonics = np.arange(1, MAX_PARTIAL_HZ // pitch_hz + 1, dtype=np.float32)[:, None]
    partials_hz = harmonics * pitches_hz

    gains = np.full_like(partials_hz, rng.uniform(0.005, 0.05))
    opening_knots = [rng.uniform(0.5, 1), rng.uniform(0.8, 1.1), 1, rng.uniform(0.65, 1)]
    opening = interpolate_knots([*opening_knots, rng.uniform(0.45, 0.9)], block_count)
    for index, formant_hz in enumerate(formants_hz):
        centers_hz = formant_hz * opening ** rng.uniform(0, 1.2)
        bandwidth_hz = rng.uniform(80, 300)
        formant_gain = rng.uniform(0.3, 1) * 0.7**index
        gains += formant_gain / (1 + ((partials_hz - centers_hz) / bandwidth_hz) ** 2)
    gains *= harmonics ** -rng.uniform(0, 1) * (partials_hz < MAX_PARTIAL_HZ)
    gains *= interpolate_knots(envelope_knots, block_count)
    gains *= 1 + roughness * rng.standard_normal(gains.shape, dtype=np.float32)

    pitches_hz *= 1 + 0.15 * roughness * rng.standard_normal(block_count, dtype=np.float32)
    phases = np.cumsum(pitches_hz.repeat(CONTROL_BLOCK_SAMPLE_COUNT) * (2 * np.pi / SAMPLE_RATE_HZ))
    partials = np.sin(harmonics * phases) * gains.repeat(CONTROL_BLOCK_SAMPLE_COUNT, axis=1)
    return normalize_peak(partials.sum(axis=0))


def synthesize_meow(rng: np.random.Generator) -> FloatArray:
    first_formant_hz = rng.uniform(900, 1_900)
    return synthesize_call(
        rng,
        duration_sec=draw_log_uniform(rng, 0.35, 1.6),
        pitch_hz=draw_log_uniform(rng, 280, 1_100),
        formants_hz=[first_formant_hz * ratio * rng.uniform(0.85, 1.15) for ratio in (1, 2, 3, 4)],
        roughness=draw_log_uniform(rng, 0.01, 0.15),
        envelope_knots=[0, rng.uniform(0.2, 1), 1, rng.uniform(0.6, 1), rng.uniform(0.2, 0.8), 0],
    )


def synthesize_barks(rng: np.random.Generator) -> FloatArray:
    pitch_hz = draw_log_uniform(rng, 200, 1_000)
    first_formant_hz = 30 * pitch_hz**0.5 * rng.uniform(0.8, 1.5)
    formants_hz = [first_formant_hz * ratio * rng.uniform(0.85, 1.15) for ratio in (1, 1.8, 3)]
    duration_sec = rng.uniform(0.1, 0.28)
    roughness = draw_log_uniform(rng, 0.1, 0.9)
    parts = []
    for _ in range(rng.integers(1, 4)):
        envelope_knots = [0, 1, rng.uniform(0.7, 1), rng.uniform(0.3, 0.8), 0.15, 0]
        bark = synthesize_call(rng, duration_sec, pitch_hz, formants_hz, roughness, envelope_knots)
        parts.append(np.pad(bark, (0, int(rng.integers(1_000, 5_000)))))
    return np.concatenate(parts)


def synthesize_shatter(rng: np.random.Generator) -> FloatArray:
    """Return a noise burst followed by ringing fragments."""
    times_sec = np.arange(SAMPLE_RATE_HZ, dtype=np.float32) / SAMPLE_RATE_HZ
    burst = synthesize_colored_noise(rng, rng.uniform(-1.2, 0.5))
    shatter = burst * np.exp(-times_sec / draw_log_uniform(rng, 0.01, 0.15)) * rng.uniform(0.2, 1)
    ring_times_sec = times_sec[: SAMPLE_RATE_HZ // 5]
    spread_sec = rng.uniform(0.08, 0.35)
    min_frequency_hz = rng.uniform(1_200, 3_500)
    for onset_sec in rng.exponential(spread_sec, int(draw_log_uniform(rng, 5, 60))).tolist():
        frequencies_hz = rng.uniform(min_frequency_hz, MAX_PARTIAL_HZ, (4, 1)).astype(np.float32)
        ring = np.sin(2 * np.pi * frequencies_hz * ring_times_sec).sum(axis=0)
        ring *= np.exp(-ring_times_sec / draw_log_uniform(rng, 0.005, 0.05))
        ring += 2 * burst[: len(ring)] * np.exp(-ring_times_sec / 0.003)
        target = shatter[int(onset_sec * SAMPLE_RATE_HZ) :][: len(ring)]
        target += ring[: len(target)] * draw_log_uniform(rng, 0.05, 0.6) * 0.1**onset_sec
    return normalize_peak(shatter)


IMITATION_SYNTHESIZERS = dict(
    zip(IMITATIONS, (synthesize_barks, synthesize_meow, synthesize_shatter), strict=True)
)


def synthesize_imitation(rng: np.random.Generator, group: str) -> FloatArray:
    """Return a clip with the reverberation and noise floor of a close recording."""
    sound = IMITATION_SYNTHESIZERS[group](rng)
    direct = np.pad(sound, (SAMPLE_RATE_HZ // 4, IMITATION_SAMPLE_COUNT))[:IMITATION_SAMPLE_COUNT]
    reverberant = apply_impulse_response(direct, generate_reverberation_tail(rng))
    noise = synthesize_colored_noise(rng, rng.uniform(0.5, 2), IMITATION_SAMPLE_COUNT)
    mixture: FloatArray = direct + reverberant * draw_log_uniform(rng, 0.05, 0.7)
    return mixture + noise * draw_log_uniform(rng, 0.0002, 0.005)
