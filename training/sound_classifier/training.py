"""Trains one network on the labels, the ESC-50 categories and YAMNet's outputs."""

import logging
from pathlib import Path

import keras
import tensorflow as tf

from sound_classifier import yamnet
from sound_classifier.audio import SEED, create_rng
from sound_classifier.batches import Batch, BatchSampler
from sound_classifier.network import EMBEDDING_LAYER_NAME, build_network
from sound_classifier.optimizer import KernelMuon
from sound_classifier.splits import Split

logger = logging.getLogger(__name__)

STEP_COUNT = 6_500
ADAM_LEARNING_RATE = 0.004
MUON_LEARNING_RATE = 0.06
WEIGHT_DECAY = 0.05
WARMUP_STEP_COUNT = 50
LOG_INTERVAL_STEPS = 500

LABEL_LOSS_WEIGHT = 1.0
CATEGORY_LOSS_WEIGHT = 0.3
EMBEDDING_LOSS_WEIGHT = 8.0
TEACHER_LOSS_WEIGHT = 1.5
TEACHER_TEMPERATURE = 2.0


def configure_tensorflow() -> None:
    """Use one thread, which fixes the order of floating-point sums."""
    tf.config.threading.set_intra_op_parallelism_threads(1)
    tf.config.threading.set_inter_op_parallelism_threads(1)


def add_auxiliary_heads(network: keras.Model, category_count: int) -> keras.Model:
    """Return a model that shares the weights of `network`. The heads are not exported."""
    embedding = network.get_layer(EMBEDDING_LAYER_NAME).output
    head_sizes = (category_count, yamnet.EMBEDDING_SIZE, yamnet.CLASS_COUNT)
    heads = [keras.layers.Dense(size)(embedding) for size in head_sizes]
    return keras.Model(network.input, [network.output, *heads])


def compute_loss(model: keras.Model, batch: Batch) -> tf.Tensor:
    label_logits, category_logits, embeddings, class_logits = model(batch.features, training=True)
    label_loss = tf.reduce_sum(
        tf.nn.sigmoid_cross_entropy_with_logits(batch.labels, label_logits), axis=1
    )
    category_loss = tf.nn.sparse_softmax_cross_entropy_with_logits(
        batch.category_indices, category_logits
    )
    embedding_loss = 1 + keras.losses.cosine_similarity(batch.teacher_embeddings, embeddings)
    teacher_loss = tf.nn.softmax_cross_entropy_with_logits(
        tf.nn.softmax(batch.teacher_logits / TEACHER_TEMPERATURE), class_logits
    )
    return tf.reduce_mean(
        LABEL_LOSS_WEIGHT * label_loss
        + CATEGORY_LOSS_WEIGHT * category_loss
        + EMBEDDING_LOSS_WEIGHT * embedding_loss
        + TEACHER_LOSS_WEIGHT * teacher_loss
    )


def train_network(cache_directory: Path, split: Split, step_count: int) -> keras.Model:
    keras.utils.set_random_seed(SEED)
    sampler = BatchSampler(create_rng(f"batches/{split.name}"), cache_directory, split)
    network = build_network()
    model = add_auxiliary_heads(network, len(sampler.categories))

    kernels = [weight for weight in model.trainable_weights if weight.ndim == 4]
    other_weights = [weight for weight in model.trainable_weights if weight.ndim != 4]
    schedule = keras.optimizers.schedules.CosineDecay(
        0.0, step_count - WARMUP_STEP_COUNT, warmup_target=1.0, warmup_steps=WARMUP_STEP_COUNT
    )
    muon = KernelMuon(kernels, WEIGHT_DECAY)
    adam = keras.optimizers.AdamW(ADAM_LEARNING_RATE, weight_decay=WEIGHT_DECAY, beta_2=0.99)
    adam.build(other_weights)

    def run_step(batch: Batch) -> tf.Tensor:
        with tf.GradientTape() as tape:
            loss = compute_loss(model, batch)
        kernel_gradients, other_gradients = tape.gradient(loss, [kernels, other_weights])
        learning_rate_factor = schedule(adam.iterations)
        muon.apply_gradients(kernel_gradients, MUON_LEARNING_RATE * learning_rate_factor)
        adam.learning_rate.assign(ADAM_LEARNING_RATE * learning_rate_factor)
        adam.apply(other_gradients, other_weights)
        return loss

    run_compiled_step = tf.function(run_step)
    for step in range(1, step_count + 1):
        loss = run_compiled_step(sampler.draw_batch())
        if step % LOG_INTERVAL_STEPS == 0:
            logger.info("%s: step %d of %d, loss %.3f", split.name, step, step_count, loss)
    return network
