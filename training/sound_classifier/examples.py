"""Precomputes training examples: waveform augmentation, mel spectra and teacher outputs."""

from collections.abc import Iterator
from pathlib import Path

import numpy as np
import scipy.fft
import scipy.signal
from numpy.typing import NDArray

from sound_classifier import yamnet
from sound_classifier.audio import (
    WINDOW_SAMPLE_COUNT,
    FloatArray,
    create_rng,
    draw_log_uniform,
    normalize_peak,
)
from sound_classifier.datasets import (
    LABEL_CATEGORIES,
    load_clip,
    load_music,
    load_speech,
    read_clips,
)
from sound_classifier.features import BAND_COUNT, FRAME_COUNT, compute_mel_power
from sound_classifier.imitations import synthesize_imitation
from sound_classifier.reverberation import (
    TAIL_SAMPLE_COUNT,
    apply_impulse_response,
    generate_reverberation_tail,
)
from sound_classifier.splits import FOLDS, IMITATIONS, TRAINING_MUSIC, TRAINING_SPEECH
from sound_classifier.synthesis import SYNTHESIZERS, synthesize_negative

# Spectra are stored as amplitudes, because their powers exceed the range of float16.
EXAMPLE_DTYPE = np.dtype(
    [
        ("category", "S20"),
        ("direct_amplitude", np.float16, (FRAME_COUNT, BAND_COUNT)),
        ("reverberant_amplitude", np.float16, (FRAME_COUNT, BAND_COUNT)),
        ("teacher_embedding", np.float16, yamnet.EMBEDDING_SIZE),
        ("teacher_logits", np.float16, yamnet.CLASS_COUNT),
    ]
)
Examples = NDArray[np.void]

# A segment is a window preceded by the audio whose reverberation reaches into it.
SEGMENT_SAMPLE_COUNT = TAIL_SAMPLE_COUNT + WINDOW_SAMPLE_COUNT
ENERGY_BLOCK_SAMPLE_COUNT = 400

# Voices and impacts, which resemble a label more than the other negatives do.
CONFUSABLE_CATEGORIES = frozenset(
    {
        "can_opening",
        "chirping_birds",
        "clock_alarm",
        "coughing",
        "cow",
        "crow",
        "crying_baby",
        "door_wood_creaks",
        "door_wood_knock",
        "frog",
        "hen",
        "laughing",
        "pig",
        "rooster",
        "sheep",
        "siren",
        "sneezing",
        "water_drops",
    }
)
EXAMPLES_PER_POSITIVE_CLIP = 300
EXAMPLES_PER_CONFUSABLE_CLIP = 100
EXAMPLES_PER_OTHER_CLIP = 40
EXAMPLES_PER_IMITATION = 2
IMITATIONS_PER_GROUP = 3_500
EXAMPLES_PER_SPEAKER = 4_000
EXAMPLES_PER_TRACK = 1_500
EXAMPLES_PER_SYNTHESIZER = 1_000


def get_examples_path(cache_directory: Path, group: str) -> Path:
    return cache_directory / "examples" / f"{group}.npy"


def write_examples(
    group: str, data_directory: Path, yamnet_path: Path, cache_directory: Path
) -> None:
    rng = create_rng(f"examples/{group}")
    teacher = yamnet.Yamnet(yamnet_path)
    examples = np.fromiter(
        (
            build_example(rng, teacher, category, segment)
            for category, segment in generate_segments(rng, data_directory, group)
        ),
        dtype=EXAMPLE_DTYPE,
    )
    path = get_examples_path(cache_directory, group)
    path.parent.mkdir(parents=True, exist_ok=True)
    np.save(path, examples)


def build_example(
    rng: np.random.Generator, teacher: yamnet.Yamnet, category: str, segment: FloatArray
) -> tuple[str, FloatArray, FloatArray, FloatArray, FloatArray]:
    """The teacher gets the direct sound, so that the student learns to ignore the room."""
    reverberant = apply_impulse_response(segment, generate_reverberation_tail(rng))
    windows = normalize_peak(np.stack([segment, reverberant])[:, -WINDOW_SAMPLE_COUNT:])
    direct_amplitude, reverberant_amplitude = np.sqrt(compute_mel_power(windows))
    embedding, logits = teacher.analyze_window(normalize_peak(windows[0], rng.uniform(0.2, 0.9)))
    return category, direct_amplitude, reverberant_amplitude, embedding, logits


def generate_segments(
    rng: np.random.Generator, data_directory: Path, group: str
) -> Iterator[tuple[str, FloatArray]]:
    """Yield (category, segment) pairs that use only the audio of `group`."""
    if group in FOLDS:
        for clip in read_clips(data_directory):
            if clip.fold == group:
                yield from generate_clip_segments(rng, clip.category, load_clip(clip))
    elif group in IMITATIONS:
        for _ in range(IMITATIONS_PER_GROUP):
            yield from generate_clip_segments(rng, group, synthesize_imitation(rng, group))
    elif group in TRAINING_SPEECH:
        samples = load_speech(data_directory, group)
        for anchor_index in rng.integers(len(samples), size=EXAMPLES_PER_SPEAKER):
            # The speed range turns three adult voices into deep voices and children's.
            yield "speech", crop_segment(rng, samples, anchor_index, (0.65, 1.7))
    elif group in TRAINING_MUSIC:
        samples = load_music(data_directory, group)
        for anchor_index in rng.integers(len(samples), size=EXAMPLES_PER_TRACK):
            yield "music", crop_segment(rng, samples, anchor_index, (0.6, 2.2))
    else:
        for kind in list(SYNTHESIZERS) * EXAMPLES_PER_SYNTHESIZER:
            window = synthesize_negative(rng, kind)
            yield "synthetic", np.pad(window, (TAIL_SAMPLE_COUNT, 0))


def get_example_count(category: str) -> int:
    if category in LABEL_CATEGORIES:
        return EXAMPLES_PER_POSITIVE_CLIP
    if category in IMITATIONS:
        return EXAMPLES_PER_IMITATION
    if category in CONFUSABLE_CATEGORIES:
        return EXAMPLES_PER_CONFUSABLE_CLIP
    return EXAMPLES_PER_OTHER_CLIP


def generate_clip_segments(
    rng: np.random.Generator, category: str, samples: FloatArray
) -> Iterator[tuple[str, FloatArray]]:
    """Clips are labelled as a whole, so a positive is cropped around its loud parts only."""
    amplitudes = np.linalg.norm(samples.reshape(-1, ENERGY_BLOCK_SAMPLE_COUNT), axis=1)
    if category in LABEL_CATEGORIES or category in IMITATIONS:
        weights = amplitudes * (amplitudes > 0.2 * amplitudes.max())
        speed_range, edge_margin = (0.75, 1.3), 0.12
    else:
        weights = amplitudes**0.7
        speed_range, edge_margin = (0.7, 1.4), 0.0
    example_count = get_example_count(category)
    for block_index in rng.choice(len(weights), example_count, p=weights / weights.sum()):
        anchor_index = int((block_index + 0.5) * ENERGY_BLOCK_SAMPLE_COUNT)
        yield category, crop_segment(rng, samples, anchor_index, speed_range, edge_margin)


def crop_segment(
    rng: np.random.Generator,
    samples: FloatArray,
    anchor_index: int,
    speed_range: tuple[float, float],
    edge_margin: float = 0.0,
) -> FloatArray:
    """Return a resampled segment whose window contains `samples[anchor_index]`.

    The anchor stays at least `edge_margin` (a fraction of the window) from both edges.
    """
    source_count = scipy.fft.next_fast_len(
        round(SEGMENT_SAMPLE_COUNT * draw_log_uniform(rng, *speed_range))
    )
    window_fraction = rng.uniform(edge_margin, 1 - edge_margin)
    anchor_offset = TAIL_SAMPLE_COUNT + int(window_fraction * WINDOW_SAMPLE_COUNT)
    start_index = anchor_index - anchor_offset * source_count // SEGMENT_SAMPLE_COUNT
    source = samples[max(start_index, 0) : start_index + source_count]
    leading_count = max(-start_index, 0)
    source = np.pad(source, (leading_count, source_count - leading_count - len(source)))
    segment: FloatArray = scipy.signal.resample(source, SEGMENT_SAMPLE_COUNT)

    # Digital silence around the sound and clipping must not indicate a class.
    if rng.random() < 0.15:
        segment[: max(anchor_offset - rng.integers(1_600, 6_400), 0)] = 0
    if rng.random() < 0.15:
        segment[anchor_offset + rng.integers(3_200, 8_000) :] = 0
    if rng.random() < 0.1:
        segment = np.clip(normalize_peak(segment, rng.uniform(1, 5)), -1, 1)
    return segment
