"""Which recordings each model may use.

A group is the unit of separation: an ESC-50 fold, a speaker's prompts, a music track or a
kind of synthetic sound. Every training example is made from the audio of exactly one group.
"""

from dataclasses import dataclass

FOLDS = ("fold-1", "fold-2", "fold-3", "fold-4")
TRAINING_SPEECH = ("en_US_f_Allison", "es_MX_f_Allison", "it_IT_m_Carlo")
TEST_SPEECH = ("fr_CA_f_June", "ru_RU_f_IvrvoiceRU")
TRAINING_MUSIC = ("macroform-cold_day", "macroform-robot_dity", "macroform-the_simplicity")
TEST_MUSIC = ("manolo_camp-morning_coffee", "reno_project-system")
SYNTHETIC = "synthetic"
IMITATIONS = ("imitated-bark", "imitated-meow", "imitated-crash")
TRAINING_GROUPS = (*FOLDS, *TRAINING_SPEECH, *TRAINING_MUSIC, SYNTHETIC, *IMITATIONS)


@dataclass(frozen=True)
class Split:
    name: str
    excluded_groups: tuple[str, ...]

    @property
    def training_groups(self) -> tuple[str, ...]:
        return tuple(group for group in TRAINING_GROUPS if group not in self.excluded_groups)


FINAL_SPLIT = Split("final", ())
TEST_SPLITS = {fold: Split(f"without-{fold}", (fold,)) for fold in FOLDS}

VALIDATION_FOLD = "fold-3"
VALIDATION_SPEECH = "it_IT_m_Carlo"
VALIDATION_MUSIC = "macroform-robot_dity"
# For design choices. It lies inside the training data of fold 4 and never reads that fold.
VALIDATION_SPLIT = Split(
    "validation", (VALIDATION_FOLD, "fold-4", VALIDATION_SPEECH, VALIDATION_MUSIC)
)
