"""The two YAMNet baselines, scored on the same audio as our models."""

import numpy as np
from numpy.typing import NDArray
from scipy.special import expit

from sound_classifier.audio import FloatArray, split_windows
from sound_classifier.calibration import OPERATING_POINT, fit_offsets_to_f1
from sound_classifier.conditions import (
    CALIBRATION_CONDITIONS,
    TEST_CONDITIONS,
    Condition,
    render_clip,
)
from sound_classifier.datasets import Clip, encode_clip_labels
from sound_classifier.splits import TEST_SPLITS
from sound_classifier.yamnet import (
    GROUPED_CLASS_INDICES,
    SINGLE_CLASS_INDICES,
    Yamnet,
    select_label_logits,
)


class YamnetBaselines:
    """Each prediction method returns [clip, label]."""

    def __init__(self, yamnet: Yamnet, clips: list[Clip]) -> None:
        self._clips = clips
        self._class_logits = {
            condition: np.stack([compute_clip_logits(yamnet, clip, condition) for clip in clips])
            for condition in {*CALIBRATION_CONDITIONS, *TEST_CONDITIONS}
        }

    def predict_uncalibrated(self, condition: Condition) -> NDArray[np.bool_]:
        logits = select_label_logits(self._class_logits[condition], SINGLE_CLASS_INDICES)
        return np.asarray(expit(logits) >= OPERATING_POINT)

    def predict_calibrated(self, condition: Condition) -> NDArray[np.bool_]:
        offsets_by_fold = {
            fold: self._fit_offsets(split.training_groups) for fold, split in TEST_SPLITS.items()
        }
        offsets = np.stack([offsets_by_fold[clip.fold] for clip in self._clips])
        return np.asarray(expit(self._get_grouped_logits(condition) + offsets) >= OPERATING_POINT)

    def _get_grouped_logits(self, condition: Condition) -> FloatArray:
        return select_label_logits(self._class_logits[condition], GROUPED_CLASS_INDICES)

    def _fit_offsets(self, training_groups: tuple[str, ...]) -> FloatArray:
        clips = self._clips * len(CALIBRATION_CONDITIONS)
        logits = np.concatenate([self._get_grouped_logits(name) for name in CALIBRATION_CONDITIONS])
        is_training = np.array([clip.fold in training_groups for clip in clips])
        return fit_offsets_to_f1(logits[is_training], encode_clip_labels(clips)[is_training])


def compute_clip_logits(yamnet: Yamnet, clip: Clip, condition: Condition) -> FloatArray:
    """Return each AudioSet class's maximum logit over the windows of `clip`."""
    windows = split_windows(render_clip(clip, condition))
    logits: FloatArray = np.max([yamnet.analyze_window(window)[1] for window in windows], axis=0)
    return logits
