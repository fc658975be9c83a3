"""The acoustic conditions under which clips are calibrated and scored."""

from functools import cache
from typing import Literal

import numpy as np

from sound_classifier.audio import FloatArray, convert_db_to_amplitude, create_rng, normalize_rms
from sound_classifier.datasets import Clip, load_clip
from sound_classifier.reverberation import apply_impulse_response, generate_impulse_response
from sound_classifier.rooms import simulate_room
from sound_classifier.synthesis import synthesize_colored_noise

# "distant" is for the test only. "reverberant" is its counterpart for calibration and
# validation, made with the reverberation generator of training.
Condition = Literal["clean", "reverberant", "distant"]
CALIBRATION_CONDITIONS: tuple[Condition, ...] = ("clean", "reverberant")
TEST_CONDITIONS: tuple[Condition, ...] = ("clean", "distant")

DISTANT_GAIN_DB = -20
NOISE_LEVEL_DBFS = -55
ROOM_COUNT = 24


@cache
def get_room_response(room_index: int) -> FloatArray:
    return simulate_room(create_rng(f"room/{room_index}"))


def render_clip(clip: Clip, condition: Condition) -> FloatArray:
    """Return the same samples for the same arguments, so that all models get equal input."""
    samples = load_clip(clip)
    if condition == "clean":
        return samples
    rng = create_rng(f"{condition}/{clip.path.stem}")
    if condition == "distant":
        impulse_response = get_room_response(int(rng.integers(ROOM_COUNT)))
    else:
        impulse_response = generate_impulse_response(rng)
    target_rms = float(np.sqrt(np.mean(samples**2))) * convert_db_to_amplitude(DISTANT_GAIN_DB)
    attenuated = normalize_rms(apply_impulse_response(samples, impulse_response), target_rms)
    pink_noise = synthesize_colored_noise(rng, 1, len(samples))
    return attenuated + pink_noise * convert_db_to_amplitude(NOISE_LEVEL_DBFS)
