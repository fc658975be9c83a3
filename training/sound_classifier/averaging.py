"""The average that monitoring/sound/SoundLabeller.ts applies to a stream.

Unlike the app, it also scores silence, and keeps every label that passes, not only the highest.
"""

from collections.abc import Callable

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view
from numpy.typing import NDArray

from sound_classifier.audio import HOP_SAMPLE_COUNT, WINDOW_SAMPLE_COUNT, FloatArray
from sound_classifier.calibration import OPERATING_POINT

STEPS_PER_HOP = 8
AVERAGED_STEP_COUNT = 5
MIN_CANDIDATE_SCORE = 0.5


def label_hops(
    score_window: Callable[[FloatArray], FloatArray], samples: FloatArray
) -> NDArray[np.bool_]:
    """Return [hop, label] for each hop after the first window."""
    windows = sliding_window_view(samples, WINDOW_SAMPLE_COUNT)[
        :: HOP_SAMPLE_COUNT // STEPS_PER_HOP
    ]
    first_scores = score_window(windows[0])
    scores = [np.zeros_like(first_scores)] * (AVERAGED_STEP_COUNT - 2) + [first_scores]
    for index in range(STEPS_PER_HOP, len(windows), STEPS_PER_HOP):
        hop_scores = score_window(windows[index])
        is_candidate = max(scores[-1].max(), hop_scores.max()) >= MIN_CANDIDATE_SCORE
        scores += [
            score_window(window) if is_candidate else np.zeros_like(hop_scores)
            for window in windows[index - STEPS_PER_HOP + 1 : index]
        ]
        scores.append(hop_scores)
    averages = sliding_window_view(np.stack(scores), AVERAGED_STEP_COUNT, axis=0).mean(axis=2)
    hop_averages = averages.reshape(-1, STEPS_PER_HOP, len(first_scores)).max(axis=1)
    return np.asarray(hop_averages >= OPERATING_POINT)
