"""YAMNet, the distillation teacher and the baseline."""

from pathlib import Path

import numpy as np
from ai_edge_litert.interpreter import Interpreter

from sound_classifier.audio import FloatArray

INPUT_SAMPLE_COUNT = 15_600
EMBEDDING_SIZE = 1_024
CLASS_COUNT = 521
EMBEDDING_TENSOR_INDEX = 115
LOGITS_TENSOR_INDEX = 118
# AudioSet class indices for bark, meow and crash: Bark, Meow and Shatter.
SINGLE_CLASS_INDICES = ([70], [78], [437])
# Dog, Bark, Yip and Bow-wow; Cat, Meow and Caterwaul; Glass, Shatter, Smash and Breaking.
GROUPED_CLASS_INDICES = ([69, 70, 71, 73], [76, 78, 80], [435, 437, 463, 464])


class Yamnet:
    def __init__(self, model_path: Path) -> None:
        self._interpreter = Interpreter(
            str(model_path), num_threads=1, experimental_preserve_all_tensors=True
        )
        self._interpreter.allocate_tensors()
        self._input_index = self._interpreter.get_input_details()[0]["index"]
        self._quantizations = {
            tensor["index"]: tensor["quantization"]
            for tensor in self._interpreter.get_tensor_details()
        }

    def analyze_window(self, window: FloatArray) -> tuple[FloatArray, FloatArray]:
        """Return the embedding and the class logits of `window`."""
        self._interpreter.set_tensor(self._input_index, window[:INPUT_SAMPLE_COUNT])
        self._interpreter.invoke()
        return self._read_tensor(EMBEDDING_TENSOR_INDEX), self._read_tensor(LOGITS_TENSOR_INDEX)

    def _read_tensor(self, index: int) -> FloatArray:
        scale, zero_point = self._quantizations[index]
        quantized = self._interpreter.get_tensor(index).ravel().astype(np.float32)
        values: FloatArray = (quantized - zero_point) * scale
        return values


def select_label_logits(logits: FloatArray, class_indices: tuple[list[int], ...]) -> FloatArray:
    """Map [..., AudioSet class] to [..., label] by the maximum over each label's classes."""
    return np.stack([logits[..., indices].max(axis=-1) for indices in class_indices], axis=-1)
