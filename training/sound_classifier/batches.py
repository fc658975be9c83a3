"""Draws training batches and augments them in the mel domain, where it is cheap."""

from collections import Counter
from pathlib import Path
from typing import NamedTuple

import numpy as np
from numpy.typing import NDArray
from scipy.special import expit

from sound_classifier.audio import FloatArray
from sound_classifier.datasets import LABEL_CATEGORIES, encode_labels
from sound_classifier.examples import EXAMPLE_DTYPE, Examples, get_examples_path
from sound_classifier.features import (
    BAND_COUNT,
    FRAME_COUNT,
    compress_mel_power,
    compute_mel_power,
)
from sound_classifier.splits import IMITATIONS, Split
from sound_classifier.synthesis import STATIONARY_SYNTHESIZERS
from sound_classifier.yamnet import GROUPED_CLASS_INDICES, select_label_logits

BATCH_SIZE = 64
NOISE_SPECTRUM_COUNT = 1_000
# The fraction of each batch by category. The negative ESC-50 categories share the remainder.
CATEGORY_SHARES = {
    **dict.fromkeys(LABEL_CATEGORIES, 0.05),
    **dict(zip(IMITATIONS, (0.03, 0.06, 0.02), strict=True)),
    "speech": 0.07,
    "music": 0.03,
    "synthetic": 0.04,
}
# YAMNet gives the imitations low scores, so its logits are raised before they become labels.
TEACHER_LOGIT_OFFSET = 3.5
MAX_TIME_STRETCH = 1.4
EQUALIZER_BASIS = np.cos(np.arange(1, 9)[:, None] * np.linspace(0, np.pi, BAND_COUNT))
EQUALIZER_DEVIATIONS_DB = np.array([4, 2.5, 2, 1.5, 1, 1, 1, 1])


class Batch(NamedTuple):
    features: FloatArray
    labels: FloatArray
    category_indices: NDArray[np.intp]
    teacher_embeddings: FloatArray
    teacher_logits: FloatArray


def compute_sampling_probabilities(categories: list[str]) -> NDArray[np.float64]:
    counts = Counter(category for category in categories if category in CATEGORY_SHARES)
    other_count = len(categories) - counts.total()
    other_probability = (1 - sum(CATEGORY_SHARES.values())) / other_count
    probabilities = {name: CATEGORY_SHARES[name] / count for name, count in counts.items()}
    return np.array([probabilities.get(category, other_probability) for category in categories])


def compute_soft_labels(example: np.void) -> FloatArray:
    category = example["category"].decode()
    if category not in IMITATIONS:
        return np.array(encode_labels(category), dtype=np.float32)
    teacher_logits = select_label_logits(example["teacher_logits"], GROUPED_CLASS_INDICES)
    labels: FloatArray = expit(teacher_logits + TEACHER_LOGIT_OFFSET)
    return labels


class BatchSampler:
    """Opens only the examples of `split.training_groups`, for backgrounds too."""

    def __init__(self, rng: np.random.Generator, cache_directory: Path, split: Split) -> None:
        self._rng = rng
        shards = [
            np.asarray(np.load(get_examples_path(cache_directory, group), mmap_mode="r"))
            for group in split.training_groups
        ]
        self._examples = [example for shard in shards for example in shard]
        categories = [example["category"].decode() for example in self._examples]
        self.categories, self._category_indices = np.unique(categories, return_inverse=True)
        self._labels = np.array(
            [compute_soft_labels(example) for example in self._examples], dtype=np.float32
        )
        self._negative_indices = np.flatnonzero(~self._labels.any(axis=1))
        self._cumulative_probabilities = np.cumsum(compute_sampling_probabilities(categories))
        self._noise_powers = np.stack(
            [
                compute_mel_power(synthesize(rng))
                for synthesize in STATIONARY_SYNTHESIZERS
                for _ in range(NOISE_SPECTRUM_COUNT // len(STATIONARY_SYNTHESIZERS))
            ]
        )

    def draw_batch(self) -> Batch:
        indices = np.searchsorted(self._cumulative_probabilities[:-1], self._rng.random(BATCH_SIZE))
        examples = self._read_examples(indices)
        return Batch(
            features=compress_mel_power(self._augment_examples(examples)),
            labels=self._labels[indices],
            category_indices=self._category_indices[indices],
            teacher_embeddings=examples["teacher_embedding"].astype(np.float32),
            teacher_logits=examples["teacher_logits"].astype(np.float32),
        )

    def _read_examples(self, indices: NDArray[np.intp]) -> Examples:
        return np.array([self._examples[index] for index in indices], dtype=EXAMPLE_DTYPE)

    def _augment_examples(self, examples: Examples) -> FloatArray:
        """Return mel power with reverberation, equalization, a background, noise and masking."""
        power = examples["direct_amplitude"].astype(np.float32) ** 2
        reverberant_power = examples["reverberant_amplitude"].astype(np.float32) ** 2
        power += reverberant_power * self._draw_power_gains(0.55, -15, 15)
        power = self._stretch_time(power) * self._draw_equalizers()
        peak_levels = compute_peak_levels(power)

        backgrounds = self._read_examples(self._rng.choice(self._negative_indices, BATCH_SIZE))
        background_power = backgrounds["reverberant_amplitude"].astype(np.float32) ** 2
        background_gains = self._draw_power_gains(0.3, -30, -8)
        power += background_power * (
            background_gains * peak_levels / compute_peak_levels(background_power)
        )

        noise_power = self._rng.choice(self._noise_powers, BATCH_SIZE) * self._draw_equalizers()
        noise_gains = self._draw_power_gains(0.7, -45, -8)
        power += noise_power * (noise_gains * peak_levels / compute_peak_levels(noise_power))

        power *= self._draw_masks(FRAME_COUNT, 6)[:, :, None]
        power *= self._draw_masks(BAND_COUNT, 6)[:, None, :]
        return power

    def _stretch_time(self, power: FloatArray) -> FloatArray:
        """Change duration but not pitch. The loudest frame stays in place."""
        peak_indices = power.sum(axis=2).argmax(axis=1, keepdims=True)
        rates = MAX_TIME_STRETCH ** self._rng.triangular(-1, 0, 1, (BATCH_SIZE, 1))
        indices = np.rint(peak_indices + (np.arange(FRAME_COUNT) - peak_indices) * rates)
        last_index = FRAME_COUNT - 1
        reflected_indices = last_index - np.abs(last_index - np.abs(indices.astype(np.intp)))
        stretched: FloatArray = power[np.arange(BATCH_SIZE)[:, None], reflected_indices]
        return stretched

    def _draw_power_gains(self, probability: float, min_db: float, max_db: float) -> FloatArray:
        """Return [example, 1, 1] gains: in the given range with `probability`, otherwise 0."""
        shape = (BATCH_SIZE, 1, 1)
        gains = 10 ** (self._rng.uniform(min_db, max_db, shape) / 10)
        return (gains * (self._rng.random(shape) < probability)).astype(np.float32)

    def _draw_equalizers(self) -> FloatArray:
        """Return smooth [example, 1, band] power gains, like those of different microphones."""
        coefficients = self._rng.normal(
            0, EQUALIZER_DEVIATIONS_DB, (BATCH_SIZE, 1, len(EQUALIZER_BASIS))
        )
        gains: FloatArray = (10 ** (coefficients @ EQUALIZER_BASIS / 10)).astype(np.float32)
        return gains

    def _draw_masks(self, length: int, max_width: int) -> FloatArray:
        """Return [example, length] gains that attenuate one span by 20 dB in some examples."""
        shape = (BATCH_SIZE, 1)
        widths = self._rng.integers(1, max_width + 1, shape) * (self._rng.random(shape) < 0.3)
        offsets = np.arange(length) - self._rng.integers(length, size=shape)
        return np.where((offsets >= 0) & (offsets < widths), 0.01, 1).astype(np.float32)


def compute_peak_levels(mel_power: FloatArray) -> FloatArray:
    """Return the total power of each example's loudest frame, as [example, 1, 1]."""
    levels: FloatArray = mel_power.sum(axis=2, keepdims=True).max(axis=1, keepdims=True) + 1e-9
    return levels
