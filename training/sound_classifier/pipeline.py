"""Builds one calibrated TensorFlow Lite model for a split."""

import logging
from functools import cache
from pathlib import Path

import keras
import numpy as np

from sound_classifier.audio import FloatArray, split_windows
from sound_classifier.calibration import fit_offsets_to_negatives
from sound_classifier.conditions import CALIBRATION_CONDITIONS, Condition, render_clip
from sound_classifier.datasets import Clip, encode_clip_labels
from sound_classifier.export import export_model
from sound_classifier.features import compress_mel_power, compute_mel_power
from sound_classifier.splits import Split
from sound_classifier.training import train_network

logger = logging.getLogger(__name__)


@cache
def get_clip_features(clip: Clip, condition: Condition) -> FloatArray:
    return compress_mel_power(compute_mel_power(split_windows(render_clip(clip, condition))))


def calibrate_network(network: keras.Model, clips: list[Clip]) -> FloatArray:
    features = np.stack(
        [
            get_clip_features(clip, condition)
            for condition in CALIBRATION_CONDITIONS
            for clip in clips
        ]
    )
    window_logits = network.predict(np.concatenate(features), batch_size=64, verbose=0)
    clip_logits = window_logits.reshape(*features.shape[:2], -1).max(axis=1)
    labels = encode_clip_labels(clips * len(CALIBRATION_CONDITIONS))
    return fit_offsets_to_negatives(clip_logits, labels)


def build_model(clips: list[Clip], cache_directory: Path, split: Split, step_count: int) -> bytes:
    """Train and calibrate on `split.training_groups` only."""
    network = train_network(cache_directory, split, step_count)
    training_clips = [clip for clip in clips if clip.fold in split.training_groups]
    logit_offsets = calibrate_network(network, training_clips)
    logger.info("%s: logit offsets %s", split.name, logit_offsets)
    return export_model(network, logit_offsets)
