import numpy as np
import pytest

from sound_classifier.averaging import label_hops

STEP_SAMPLE_COUNT = 1_000
# Each sample's value is its index, so a window's first sample is its start.
SAMPLES = np.arange(48_000, dtype=np.float32)


def create_scorer(step_scores, first_step):
    score_by_step = dict(enumerate(step_scores, first_step))
    return lambda window: np.array([0, score_by_step.get(window[0] / STEP_SAMPLE_COUNT, 0), 0])


@pytest.mark.parametrize("first_step", range(8, 16))
def test_sound_is_labelled_at_every_offset(first_step):
    scorer = create_scorer([0.85, 0.8, 0.95, 0.85, 0.8, 0.7, 0.7, 0.6, 0.6], first_step)

    assert label_hops(scorer, SAMPLES).any(axis=0).tolist() == [False, True, False]


def test_one_high_score_is_not_labelled():
    scorer = create_scorer([0.6, 0.6, 0.99, 0.6, 0.6], 14)

    assert not label_hops(scorer, SAMPLES).any()
