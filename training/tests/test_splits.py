from pathlib import Path

import numpy as np
import pytest

from sound_classifier.batches import BatchSampler
from sound_classifier.datasets import read_clips
from sound_classifier.examples import EXAMPLE_DTYPE, get_examples_path
from sound_classifier.splits import (
    FINAL_SPLIT,
    FOLDS,
    TEST_MUSIC,
    TEST_SPEECH,
    TEST_SPLITS,
    TRAINING_GROUPS,
    VALIDATION_SPLIT,
)


@pytest.mark.parametrize("fold", FOLDS)
def test_test_split_excludes_only_its_fold(fold: str) -> None:
    assert set(TRAINING_GROUPS) - set(TEST_SPLITS[fold].training_groups) == {fold}


def test_final_split_excludes_test_speech_and_music() -> None:
    assert set(FINAL_SPLIT.training_groups).isdisjoint(TEST_SPEECH + TEST_MUSIC)


def test_validation_split_trains_on_the_first_two_folds() -> None:
    assert set(VALIDATION_SPLIT.training_groups) & set(FOLDS) == {"fold-1", "fold-2"}


def test_batch_sampler_uses_no_audio_of_the_test_fold(tmp_path: Path) -> None:
    for group in TRAINING_GROUPS:
        examples = np.zeros(4, dtype=EXAMPLE_DTYPE)
        examples["category"] = "rain"
        # NaN propagates to the features, also from a background.
        amplitude = np.nan if group == "fold-2" else 1
        examples["direct_amplitude"] = examples["reverberant_amplitude"] = amplitude
        path = get_examples_path(tmp_path, group)
        path.parent.mkdir(exist_ok=True)
        np.save(path, examples)

    batch = BatchSampler(np.random.default_rng(0), tmp_path, TEST_SPLITS["fold-2"]).draw_batch()

    assert np.isfinite(batch.features).all()


def test_read_clips_skips_the_reserved_fold(tmp_path: Path) -> None:
    (tmp_path / "clips.csv").write_text(
        "filename,fold,category,licence,author,url\n4.opus,4,dog,CC0,a,\n5.opus,5,dog,CC0,b,\n"
    )

    assert [clip.path.name for clip in read_clips(tmp_path)] == ["4.opus"]
