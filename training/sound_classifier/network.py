"""The convolutional network from log-mel features to one logit per label."""

import keras
import tensorflow as tf

from sound_classifier.datasets import LABELS
from sound_classifier.features import BAND_COUNT, FRAME_COUNT

EMBEDDING_LAYER_NAME = "embedding"
EMBEDDING_SIZE = 256
# (channel count, kernel size, stride)
CONVOLUTIONS = ((16, 5, 2), (32, 3, 2), (48, 3, 1), (64, 3, 2), (64, 3, 1), (96, 3, 2))


class FusedBatchNormalization(keras.layers.BatchNormalization):  # type: ignore[misc]
    """Trains with TensorFlow's fused kernel, which is much faster on a CPU than Keras 3's."""

    def call(self, inputs: tf.Tensor, training: bool = False) -> tf.Tensor:
        if not training or len(inputs.shape) != 4:
            return super().call(inputs, training=training)
        outputs, mean, variance = tf.compat.v1.nn.fused_batch_norm(
            inputs, self.gamma, self.beta, epsilon=self.epsilon
        )
        self.moving_mean.assign_add((1 - self.momentum) * (mean - self.moving_mean))
        self.moving_variance.assign_add((1 - self.momentum) * (variance - self.moving_variance))
        return outputs


def build_network() -> keras.Model:
    features = keras.Input((FRAME_COUNT, BAND_COUNT))
    hidden = keras.layers.Reshape((FRAME_COUNT, BAND_COUNT, 1))(features)
    for channel_count, kernel_size, stride in CONVOLUTIONS:
        convolution = keras.layers.Conv2D(
            channel_count, kernel_size, stride, padding="same", use_bias=False
        )
        hidden = apply_block(convolution, hidden)
    # This kernel spans all remaining bands: the result depends on pitch, but not on onset time.
    hidden = apply_block(keras.layers.Conv2D(192, (2, hidden.shape[2]), use_bias=False), hidden)
    pooled = keras.layers.Concatenate()(
        [keras.layers.GlobalAveragePooling2D()(hidden), keras.layers.GlobalMaxPooling2D()(hidden)]
    )
    embedding = apply_block(
        keras.layers.Dense(EMBEDDING_SIZE, use_bias=False), pooled, EMBEDDING_LAYER_NAME
    )
    logits = keras.layers.Dense(len(LABELS), bias_initializer=keras.initializers.Constant(-3))
    return keras.Model(features, logits(embedding))


def apply_block(
    layer: keras.Layer, inputs: keras.KerasTensor, name: str | None = None
) -> keras.KerasTensor:
    normalized = FusedBatchNormalization(momentum=0.98, epsilon=1e-5)(layer(inputs))
    return keras.layers.ReLU(name=name)(normalized)
