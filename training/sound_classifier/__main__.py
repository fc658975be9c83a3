"""The command line. docs/sound-model.md gives the order of the commands."""

import argparse
import json
import logging
from pathlib import Path

from sound_classifier.attribution import write_clip_credits
from sound_classifier.classifier import Classifier
from sound_classifier.datasets import read_clips
from sound_classifier.evaluation import evaluate_test_models, evaluate_validation_model
from sound_classifier.examples import write_examples
from sound_classifier.pipeline import build_model
from sound_classifier.splits import (
    FINAL_SPLIT,
    TEST_SPLITS,
    TRAINING_GROUPS,
    VALIDATION_SPLIT,
    Split,
)
from sound_classifier.training import STEP_COUNT, configure_tensorflow
from sound_classifier.yamnet import Yamnet

logger = logging.getLogger(__name__)

PROJECT_DIRECTORY = Path(__file__).resolve().parents[1]
MODEL_PATH = PROJECT_DIRECTORY.parent / "assets" / "models" / "sound-classifier.tflite"
EVALUATION_PATH = PROJECT_DIRECTORY / "evaluation.json"
CREDITS_PATH = PROJECT_DIRECTORY / "clip-credits.csv"


def get_fold_model_path(cache_directory: Path, split: Split) -> Path:
    return cache_directory / f"{split.name}.tflite"


def run_prepare(arguments: argparse.Namespace) -> None:
    """Precompute the training examples and write clip-credits.csv."""
    write_clip_credits(read_clips(arguments.data_directory), CREDITS_PATH)
    for group in TRAINING_GROUPS:
        logger.info("Preparing %s", group)
        write_examples(group, arguments.data_directory, arguments.yamnet, arguments.cache_directory)


def run_validate(arguments: argparse.Namespace) -> None:
    """Train and score on the validation split, to compare designs without running the test."""
    clips = read_clips(arguments.data_directory)
    model = build_model(clips, arguments.cache_directory, VALIDATION_SPLIT, arguments.step_count)
    report = evaluate_validation_model(Classifier(model), arguments.data_directory)
    print(json.dumps(report, indent=2))


def run_train(arguments: argparse.Namespace) -> None:
    """Train the app's model on all folds, then one model without each fold."""
    clips = read_clips(arguments.data_directory)
    paths_by_split = {FINAL_SPLIT: MODEL_PATH} | {
        split: get_fold_model_path(arguments.cache_directory, split)
        for split in TEST_SPLITS.values()
    }
    for split, path in paths_by_split.items():
        path.write_bytes(build_model(clips, arguments.cache_directory, split, arguments.step_count))


def run_evaluate(arguments: argparse.Namespace) -> None:
    """Score the trained models and the baselines on the test data and write evaluation.json."""
    classifiers_by_fold = {
        fold: Classifier(get_fold_model_path(arguments.cache_directory, split).read_bytes())
        for fold, split in TEST_SPLITS.items()
    }
    report = evaluate_test_models(
        classifiers_by_fold,
        Classifier(MODEL_PATH.read_bytes()),
        Yamnet(arguments.yamnet),
        arguments.data_directory,
    )
    EVALUATION_PATH.write_text(json.dumps(report, indent=2) + "\n")


COMMANDS = {
    "prepare": run_prepare,
    "validate": run_validate,
    "train": run_train,
    "evaluate": run_evaluate,
}


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m sound_classifier")
    subparsers = parser.add_subparsers(dest="command", required=True)
    for name, run_command in COMMANDS.items():
        subparser = subparsers.add_parser(name, help=run_command.__doc__)
        subparser.add_argument("--data-directory", type=Path, required=True)
        subparser.add_argument("--cache-directory", type=Path, default=PROJECT_DIRECTORY / ".cache")
        if name in ("prepare", "evaluate"):
            subparser.add_argument("--yamnet", type=Path, required=True, help="yamnet.tflite")
        else:
            subparser.add_argument("--step-count", type=int, default=STEP_COUNT)
    return parser.parse_args()


def main() -> None:
    arguments = parse_arguments()
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s", force=True)
    configure_tensorflow()
    COMMANDS[arguments.command](arguments)


if __name__ == "__main__":
    main()
