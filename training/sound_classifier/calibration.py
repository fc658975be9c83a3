"""Chooses each label's threshold and moves it to the app's operating point.

Each function takes [clip, label] arrays, where a clip's logit is the maximum over its windows,
and returns the per-label offsets that turn the chosen thresholds into OPERATING_POINT.
"""

import numpy as np
from numpy.typing import NDArray
from scipy.special import expit, logit

from sound_classifier.audio import FloatArray

OPERATING_POINT = 0.8
# For bark, meow and crash, chosen on the validation split.
FALSE_POSITIVE_RATES = (0.001, 0.002, 0.001)
CANDIDATE_THRESHOLDS = np.linspace(-15, 15, 601)
# In logits. A soft decision makes F1 peak in the middle of a gap between the classes.
DECISION_SOFTNESS = 0.25


def fit_offsets_to_negatives(clip_logits: FloatArray, labels: NDArray[np.bool_]) -> FloatArray:
    """Accept the fraction of negative clips that FALSE_POSITIVE_RATES gives for each label.

    For a network that was trained on these clips: it memorizes the few positives, so their logits
    overstate those of new recordings and would put the threshold too high.
    """
    thresholds = [
        np.quantile(logits[~is_positive], 1 - rate)
        for logits, is_positive, rate in zip(
            clip_logits.T, labels.T, FALSE_POSITIVE_RATES, strict=True
        )
    ]
    return convert_to_offsets(np.array(thresholds))


def fit_offsets_to_f1(clip_logits: FloatArray, labels: NDArray[np.bool_]) -> FloatArray:
    """Maximize F1. For the baseline, which was not trained on these clips."""
    decisions = expit((clip_logits - CANDIDATE_THRESHOLDS[:, None, None]) / DECISION_SOFTNESS)
    f1_scores = 2 * (decisions * labels).sum(axis=1) / (decisions.sum(axis=1) + labels.sum(axis=0))
    return convert_to_offsets(CANDIDATE_THRESHOLDS[f1_scores.argmax(axis=0)])


def convert_to_offsets(thresholds: NDArray[np.floating]) -> FloatArray:
    return np.asarray(logit(OPERATING_POINT) - thresholds, dtype=np.float32)
