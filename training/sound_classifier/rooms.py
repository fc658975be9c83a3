"""Image-source room simulation for the distant test. Training never uses it."""

import numpy as np
import pyroomacoustics

from sound_classifier.audio import SAMPLE_RATE_HZ, FloatArray

RT60_RANGE_SEC = (0.3, 0.6)
MIN_DISTANCE_M = 2.0


def simulate_room(rng: np.random.Generator) -> FloatArray:
    """Return the impulse response of a random room whose measured RT60 is in RT60_RANGE_SEC."""
    while True:
        dimensions_m = rng.uniform((3.5, 3, 2.4), (7, 5.5, 3))
        source_m, microphone_m = rng.uniform(0.3, dimensions_m - (0.3, 0.3, 1), (2, 3))
        if np.linalg.norm(source_m - microphone_m) < MIN_DISTANCE_M:
            continue
        absorption, max_order = pyroomacoustics.inverse_sabine(
            rng.uniform(*RT60_RANGE_SEC), dimensions_m
        )
        room = pyroomacoustics.ShoeBox(
            dimensions_m,
            fs=SAMPLE_RATE_HZ,
            materials=pyroomacoustics.Material(absorption),
            max_order=max_order,
        )
        room.add_source(source_m).add_microphone(microphone_m).compute_rir()
        if RT60_RANGE_SEC[0] <= room.measure_rt60(decay_db=30)[0, 0] <= RT60_RANGE_SEC[1]:
            return np.asarray(room.rir[0][0], dtype=np.float32)
