"""Clip-level detection metrics."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

BOOTSTRAP_SAMPLE_COUNT = 2_000


@dataclass(frozen=True)
class ConfusionCounts:
    true_positive_count: int
    false_positive_count: int
    false_negative_count: int

    @property
    def f1(self) -> float:
        error_count = self.false_positive_count + self.false_negative_count
        return 2 * self.true_positive_count / max(2 * self.true_positive_count + error_count, 1)


def count_confusions(
    predictions: NDArray[np.bool_], labels: NDArray[np.bool_]
) -> list[ConfusionCounts]:
    """Return one entry per label. Both arguments are [clip, label]."""
    return [
        ConfusionCounts(
            true_positive_count=int(np.sum(predicted & expected)),
            false_positive_count=int(np.sum(predicted & ~expected)),
            false_negative_count=int(np.sum(~predicted & expected)),
        )
        for predicted, expected in zip(predictions.T, labels.T, strict=True)
    ]


def compute_macro_f1(predictions: NDArray[np.bool_], labels: NDArray[np.bool_]) -> float:
    return float(np.mean([counts.f1 for counts in count_confusions(predictions, labels)]))


def estimate_macro_f1_interval(
    rng: np.random.Generator, predictions: NDArray[np.bool_], labels: NDArray[np.bool_]
) -> tuple[float, float]:
    """Return the 95% bootstrap interval over clips."""
    resampled_indices = rng.integers(len(labels), size=(BOOTSTRAP_SAMPLE_COUNT, len(labels)))
    scores = [compute_macro_f1(predictions[rows], labels[rows]) for rows in resampled_indices]
    low, high = np.percentile(scores, (2.5, 97.5))
    return float(low), float(high)
