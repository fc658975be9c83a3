import numpy as np
import pytest

from sound_classifier.metrics import ConfusionCounts, compute_macro_f1, count_confusions

LABELS = np.array([[1, 0], [1, 0], [1, 0], [0, 1], [0, 0]], dtype=bool)
PREDICTIONS = np.array([[1, 0], [0, 0], [0, 0], [0, 1], [1, 0]], dtype=bool)


def test_count_confusions_counts_each_label_separately() -> None:
    assert count_confusions(PREDICTIONS, LABELS) == [
        ConfusionCounts(true_positive_count=1, false_positive_count=1, false_negative_count=2),
        ConfusionCounts(true_positive_count=1, false_positive_count=0, false_negative_count=0),
    ]


def test_compute_macro_f1_weights_labels_equally() -> None:
    assert compute_macro_f1(PREDICTIONS, LABELS) == pytest.approx((0.4 + 1) / 2)


def test_compute_macro_f1_is_zero_without_predictions() -> None:
    assert compute_macro_f1(np.zeros_like(LABELS), LABELS) == 0
