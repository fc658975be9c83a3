"""Measures exported models on audio that they were neither trained nor calibrated on."""

from collections import Counter
from dataclasses import asdict
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from sound_classifier.audio import (
    HOP_SAMPLE_COUNT,
    WINDOW_SAMPLE_COUNT,
    create_rng,
    split_windows,
)
from sound_classifier.averaging import label_hops
from sound_classifier.baselines import YamnetBaselines
from sound_classifier.classifier import Classifier
from sound_classifier.conditions import (
    CALIBRATION_CONDITIONS,
    TEST_CONDITIONS,
    Condition,
    render_clip,
)
from sound_classifier.datasets import (
    LABELS,
    Clip,
    encode_clip_labels,
    load_music,
    load_speech,
    read_clips,
)
from sound_classifier.metrics import compute_macro_f1, count_confusions, estimate_macro_f1_interval
from sound_classifier.splits import (
    TEST_MUSIC,
    TEST_SPEECH,
    VALIDATION_FOLD,
    VALIDATION_MUSIC,
    VALIDATION_SPEECH,
)
from sound_classifier.synthesis import SYNTHESIZERS, synthesize_negative
from sound_classifier.yamnet import Yamnet

Report = dict[str, object]

WINDOWS_PER_SYNTHESIZER = 500
REPORTED_CATEGORY_COUNT = 8


def predict_clips(
    classifiers_by_fold: dict[str, Classifier], clips: list[Clip], condition: Condition
) -> NDArray[np.bool_]:
    """Return [clip, label]. A clip takes a label if any of its windows does."""
    window_labels = [
        classifiers_by_fold[clip.fold].label_windows(split_windows(render_clip(clip, condition)))
        for clip in clips
    ]
    return np.asarray(np.any(window_labels, axis=1))


def compare_label_rules(
    classifiers_by_fold: dict[str, Classifier], clips: list[Clip], condition: Condition
) -> Report:
    """Pad each clip with silence, because the average needs windows that start before a sound."""
    single_labels, averaged_labels = [], []
    for clip in clips:
        classifier = classifiers_by_fold[clip.fold]
        samples = np.pad(render_clip(clip, condition), HOP_SAMPLE_COUNT)
        single_labels.append(classifier.label_windows(split_windows(samples)))
        averaged_labels.append(label_hops(classifier.score_window, samples))
    return {
        "single_window": summarize_predictions(np.asarray(np.any(single_labels, axis=1)), clips),
        "averaged": summarize_predictions(np.asarray(np.any(averaged_labels, axis=1)), clips),
    }


def summarize_predictions(predictions: NDArray[np.bool_], clips: list[Clip]) -> Report:
    labels = encode_clip_labels(clips)
    interval = estimate_macro_f1_interval(create_rng("bootstrap"), predictions, labels)
    false_positives = Counter(
        f"{clips[clip_index].category} as {LABELS[label_index]}"
        for clip_index, label_index in np.argwhere(predictions & ~labels)
    )
    return {
        "macro_f1": round(compute_macro_f1(predictions, labels), 3),
        "macro_f1_interval": {"low": round(interval[0], 3), "high": round(interval[1], 3)},
        "labels": {
            label: {"f1": round(counts.f1, 3), **asdict(counts)}
            for label, counts in zip(LABELS, count_confusions(predictions, labels), strict=True)
        },
        "commonest_false_positives": dict(false_positives.most_common(REPORTED_CATEGORY_COUNT)),
    }


def summarize_cross_validation(predictions: NDArray[np.bool_], clips: list[Clip]) -> Report:
    """Add the macro F1 of the folds that were not scored while the design was chosen."""
    is_unseen = np.array([clip.fold != VALIDATION_FOLD for clip in clips])
    unseen_f1 = compute_macro_f1(predictions[is_unseen], encode_clip_labels(clips)[is_unseen])
    return {
        "macro_f1_without_validation_fold": round(unseen_f1, 3),
        **summarize_predictions(predictions, clips),
    }


def count_false_labels(labels: NDArray[np.bool_]) -> Report:
    return {"window_count": len(labels), "false_label_count": int(labels.any(axis=1).sum())}


def measure_false_labels(
    classifier: Classifier,
    data_directory: Path,
    speakers: tuple[str, ...],
    tracks: tuple[str, ...],
    rng: np.random.Generator,
) -> Report:
    """Label the recordings as the app does, and the synthetic sounds by their single windows."""
    speech = np.concatenate([load_speech(data_directory, speaker) for speaker in speakers])
    music = np.concatenate([load_music(data_directory, track) for track in tracks])
    silence = np.zeros((1, WINDOW_SAMPLE_COUNT), dtype=np.float32)
    labels_by_source = {
        "speech": label_hops(classifier.score_window, speech),
        "music": label_hops(classifier.score_window, music),
        "digital_silence": classifier.label_windows(silence),
    }
    for kind in SYNTHESIZERS:
        windows = np.stack([synthesize_negative(rng, kind) for _ in range(WINDOWS_PER_SYNTHESIZER)])
        labels_by_source[kind] = classifier.label_windows(windows)
    return {source: count_false_labels(labels) for source, labels in labels_by_source.items()}


def evaluate_validation_model(classifier: Classifier, data_directory: Path) -> Report:
    clips = [clip for clip in read_clips(data_directory) if clip.fold == VALIDATION_FOLD]
    return {
        "clips": {
            condition: summarize_predictions(
                predict_clips({VALIDATION_FOLD: classifier}, clips, condition), clips
            )
            for condition in CALIBRATION_CONDITIONS
        },
        "false_labels": measure_false_labels(
            classifier,
            data_directory,
            (VALIDATION_SPEECH,),
            (VALIDATION_MUSIC,),
            create_rng("validation"),
        ),
    }


def evaluate_test_models(
    classifiers_by_fold: dict[str, Classifier],
    final_classifier: Classifier,
    yamnet: Yamnet,
    data_directory: Path,
) -> Report:
    clips = read_clips(data_directory)
    baselines = YamnetBaselines(yamnet, clips)
    cross_validation = {}
    for condition in TEST_CONDITIONS:
        predictions_by_model = {
            "sunpatch": predict_clips(classifiers_by_fold, clips, condition),
            "yamnet": baselines.predict_uncalibrated(condition),
            "yamnet_calibrated": baselines.predict_calibrated(condition),
        }
        cross_validation[condition] = {
            name: summarize_cross_validation(predictions, clips)
            for name, predictions in predictions_by_model.items()
        }
    return {
        "clip_count": len(clips),
        "cross_validation": cross_validation,
        "label_rules": {
            condition: compare_label_rules(classifiers_by_fold, clips, condition)
            for condition in TEST_CONDITIONS
        },
        "final_model_false_labels": measure_false_labels(
            final_classifier, data_directory, TEST_SPEECH, TEST_MUSIC, create_rng("test")
        ),
    }
