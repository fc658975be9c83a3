"""Lists the clips with their authors and licences."""

import csv
from pathlib import Path

from sound_classifier.datasets import Clip


def write_clip_credits(clips: list[Clip], path: Path) -> None:
    """Write the columns of clips.csv, so that the result also identifies the data set."""
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(("filename", "fold", "category", "licence", "author", "url"))
        for clip in clips:
            fold_number = clip.fold.removeprefix("fold-")
            writer.writerow(
                (clip.path.name, fold_number, clip.category, clip.licence, clip.author, clip.url)
            )
