"""Reads the ESC-50 clips and Asterisk's speech and music from the data directory."""

import csv
import subprocess
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import soundfile
from numpy.typing import NDArray

from sound_classifier.audio import SAMPLE_RATE_HZ, FloatArray
from sound_classifier.splits import FOLDS

LABELS = ("bark", "meow", "crash")
# The ESC-50 category of each entry of LABELS. Every other category is negative.
LABEL_CATEGORIES = ("dog", "cat", "glass_breaking")
CLIP_SAMPLE_COUNT = 5 * SAMPLE_RATE_HZ
ASTERISK_PATH = Path("asterisk/usr/share/asterisk")
NON_SPEECH_PROMPT_PATTERNS = ("silence/*", "beep*", "*-2tone.*", "tt-monkeys.*")


@dataclass(frozen=True)
class Clip:
    path: Path
    fold: str
    category: str
    author: str
    licence: str
    url: str


def read_clips(data_directory: Path) -> list[Clip]:
    """Return the clips of folds 1 to 4. Fold 5 is reserved for independent evaluation."""
    with (data_directory / "clips.csv").open(encoding="utf-8", newline="") as file:
        clips = [
            Clip(
                path=data_directory / "clips" / row["filename"],
                fold=f"fold-{row['fold']}",
                category=row["category"],
                author=row["author"],
                licence=row["licence"],
                url=row["url"],
            )
            for row in csv.DictReader(file)
        ]
    return [clip for clip in clips if clip.fold in FOLDS]


def encode_labels(category: str) -> list[bool]:
    return [category == label_category for label_category in LABEL_CATEGORIES]


def encode_clip_labels(clips: list[Clip]) -> NDArray[np.bool_]:
    """Return [clip, label]."""
    return np.array([encode_labels(clip.category) for clip in clips])


def load_clip(clip: Clip) -> FloatArray:
    """Return exactly CLIP_SAMPLE_COUNT samples."""
    samples, sample_rate_hz = soundfile.read(clip.path, CLIP_SAMPLE_COUNT, dtype="float32")
    if sample_rate_hz != SAMPLE_RATE_HZ or samples.ndim != 1:
        raise ValueError(f"{clip.path} must be mono at {SAMPLE_RATE_HZ} Hz")
    return np.pad(samples, (0, CLIP_SAMPLE_COUNT - len(samples)))


def load_speech(data_directory: Path, speaker: str) -> FloatArray:
    """Return all spoken prompts of `speaker`, concatenated."""
    speaker_directory = data_directory / ASTERISK_PATH / "sounds" / speaker
    paths = [
        path
        for path in sorted(speaker_directory.rglob("*.g722"))
        if not any(path.match(pattern) for pattern in NON_SPEECH_PROMPT_PATTERNS)
    ]
    if not paths:
        raise FileNotFoundError(f"No .g722 files in {speaker_directory}")
    return decode_g722(b"".join(path.read_bytes() for path in paths))


def load_music(data_directory: Path, track: str) -> FloatArray:
    return decode_g722((data_directory / ASTERISK_PATH / "moh" / f"{track}.g722").read_bytes())


def decode_g722(encoded: bytes) -> FloatArray:
    command = ["ffmpeg", "-loglevel", "error", "-f", "g722", "-i", "-", "-f", "f32le", "-"]
    process = subprocess.run(command, input=encoded, stdout=subprocess.PIPE, check=True)
    return np.frombuffer(process.stdout, dtype=np.float32)
