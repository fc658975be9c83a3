import numpy as np

from sound_classifier.audio import WINDOW_SAMPLE_COUNT, split_windows
from sound_classifier.features import compress_mel_power, compute_mel_power


def test_features_do_not_depend_on_gain() -> None:
    window = np.random.default_rng(0).uniform(-1, 1, WINDOW_SAMPLE_COUNT).astype(np.float32)

    loud, quiet = compress_mel_power(compute_mel_power(np.stack([window, window / 1_000])))

    np.testing.assert_allclose(quiet, loud, atol=1e-4)


def test_features_of_digital_silence_are_zero() -> None:
    silence = np.zeros(WINDOW_SAMPLE_COUNT, dtype=np.float32)

    np.testing.assert_allclose(compress_mel_power(compute_mel_power(silence)), 0, atol=1e-6)


def test_split_windows_overlaps_by_half_a_window() -> None:
    windows = split_windows(np.arange(2 * WINDOW_SAMPLE_COUNT, dtype=np.float32))

    assert windows[:, 0].tolist() == [0, 8_000, 16_000]
