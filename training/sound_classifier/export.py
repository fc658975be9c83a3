"""Converts a network, with its log-mel stage and thresholds, to TensorFlow Lite."""

import keras
import numpy as np
import tensorflow as tf

from sound_classifier.audio import WINDOW_SAMPLE_COUNT, FloatArray
from sound_classifier.features import (
    BAND_COUNT,
    FRAME_COUNT,
    FRAME_HOP_SAMPLE_COUNT,
    FRAME_SAMPLE_COUNT,
    HANN_WINDOW,
    LOG_RANGE,
    MEL_MATRIX,
    MIN_PEAK_POWER,
)


def build_feature_graph(waveform: tf.Tensor) -> tf.Tensor:
    """Mirror features.py with built-in operators: the DFT is a strided convolution."""
    bin_indices = np.flatnonzero(MEL_MATRIX.any(axis=1))
    basis = np.fft.rfft(np.diag(HANN_WINDOW))[:, bin_indices]
    dft_kernel = np.concatenate([basis.real, basis.imag], axis=1).astype(np.float32)
    spectra = tf.nn.conv2d(
        tf.reshape(waveform, (1, 1, WINDOW_SAMPLE_COUNT, 1)),
        dft_kernel.reshape(1, FRAME_SAMPLE_COUNT, 1, -1),
        strides=(1, FRAME_HOP_SAMPLE_COUNT),
        padding="VALID",
    )
    squares = tf.reshape(tf.square(spectra), (FRAME_COUNT, -1))
    mel_power = squares @ np.tile(MEL_MATRIX[bin_indices], (2, 1))
    peak_power = tf.maximum(tf.reduce_max(mel_power, keepdims=True), MIN_PEAK_POWER)
    relative_power = tf.maximum(mel_power / peak_power, float(np.exp(-LOG_RANGE)))
    return tf.expand_dims(tf.math.log(relative_power) / LOG_RANGE + 1, 0)


def export_model(network: keras.Model, logit_offsets: FloatArray) -> bytes:
    """Return a model from float32 [1, 16000] samples to float32 [1, label] scores."""
    waveform = keras.Input(batch_shape=(1, WINDOW_SAMPLE_COUNT), name="waveform")
    features = keras.layers.Lambda(build_feature_graph, (FRAME_COUNT, BAND_COUNT))(waveform)
    scores = keras.ops.sigmoid(network(features) + logit_offsets)
    converter = tf.lite.TFLiteConverter.from_keras_model(keras.Model(waveform, scores))
    converter.target_spec.supported_ops = [tf.lite.OpsSet.TFLITE_BUILTINS]
    return bytes(converter.convert())
