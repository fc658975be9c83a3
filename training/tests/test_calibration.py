import numpy as np
import pytest
from scipy.special import expit

from sound_classifier.calibration import (
    FALSE_POSITIVE_RATES,
    OPERATING_POINT,
    fit_offsets_to_f1,
    fit_offsets_to_negatives,
)


def test_fit_offsets_to_negatives_passes_the_false_positive_rate_of_each_label() -> None:
    logits = np.random.default_rng(0).normal((-6, 0, 3), 2, (10_000, 3)).astype(np.float32)

    offsets = fit_offsets_to_negatives(logits, np.zeros(logits.shape, dtype=bool))

    pass_rates = (expit(logits + offsets) >= OPERATING_POINT).mean(axis=0)
    assert pass_rates == pytest.approx(FALSE_POSITIVE_RATES)


def test_fit_offsets_to_negatives_ignores_positives() -> None:
    logits = np.array([[-2, -2, -2], [9, 9, 9]], dtype=np.float32)

    offsets = fit_offsets_to_negatives(logits, logits > 0)

    assert expit(-2 + offsets) == pytest.approx([OPERATING_POINT] * 3)


def test_fit_offsets_to_f1_puts_the_operating_point_between_the_classes() -> None:
    logits = np.array([[-6, 1], [-2, 3]], dtype=np.float32)

    offsets = fit_offsets_to_f1(logits, np.array([[False, False], [True, True]]))

    assert expit(np.array([-4, 2]) + offsets) == pytest.approx([OPERATING_POINT] * 2, abs=0.01)
