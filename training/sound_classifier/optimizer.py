"""Muon (Jordan et al., 2024) for convolution kernels, which keras.optimizers.Muon skips."""

import keras
import tensorflow as tf

MOMENTUM = 0.9
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4


def orthogonalize_kernel(kernel: tf.Tensor) -> tf.Tensor:
    """Move the singular values of `kernel`, as an [input, output] matrix, towards 1."""
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = tf.reshape(kernel, (-1, kernel.shape[-1]))
    matrix /= tf.norm(matrix) + 1e-9
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = tf.matmul(matrix, matrix, transpose_a=True)
        matrix = linear * matrix + matrix @ (cubic * gram + quintic * gram @ gram)
    return tf.reshape(matrix, kernel.shape)


class KernelMuon:
    def __init__(self, kernels: list[keras.Variable], weight_decay: float) -> None:
        self._kernels = kernels
        self._velocities = [tf.Variable(tf.zeros(kernel.shape)) for kernel in kernels]
        self._weight_decay = weight_decay

    def apply_gradients(self, gradients: list[tf.Tensor], learning_rate: tf.Tensor) -> None:
        for kernel, velocity, gradient in zip(
            self._kernels, self._velocities, gradients, strict=True
        ):
            direction = gradient + MOMENTUM * velocity.assign(MOMENTUM * velocity + gradient)
            update = orthogonalize_kernel(direction) + self._weight_decay * kernel
            kernel.assign_sub(learning_rate * update)
