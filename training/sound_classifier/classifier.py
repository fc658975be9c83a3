"""Runs an exported model."""

import numpy as np
from ai_edge_litert.interpreter import Interpreter
from numpy.typing import NDArray

from sound_classifier.audio import FloatArray
from sound_classifier.calibration import OPERATING_POINT


class Classifier:
    def __init__(self, model: bytes) -> None:
        self._interpreter = Interpreter(model_content=model, num_threads=1)
        self._interpreter.allocate_tensors()
        self._input_index = self._interpreter.get_input_details()[0]["index"]
        self._output_index = self._interpreter.get_output_details()[0]["index"]

    def score_window(self, window: FloatArray) -> FloatArray:
        self._interpreter.set_tensor(self._input_index, window[None])
        self._interpreter.invoke()
        scores: FloatArray = self._interpreter.get_tensor(self._output_index)[0]
        return scores

    def label_windows(self, windows: FloatArray) -> NDArray[np.bool_]:
        """Return [window, label]."""
        return np.stack([self.score_window(window) for window in windows]) >= OPERATING_POINT
