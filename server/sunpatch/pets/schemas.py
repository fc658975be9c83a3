from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints

from sunpatch.schemas import ApiModel, validate_display_name

MAX_PET_NAME_LENGTH = 30
MAX_BREED_LENGTH = 60

PetName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_PET_NAME_LENGTH),
    AfterValidator(validate_display_name),
]
BreedName = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_BREED_LENGTH),
    AfterValidator(validate_display_name),
]
BreedId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]+$", max_length=MAX_BREED_LENGTH)]


class Species(StrEnum):
    DOG = "dog"
    CAT = "cat"


class PetSize(StrEnum):
    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"


class PetFields(ApiModel):
    name: PetName
    species: Species
    # The text that the owner saw when saving. An app that knows `breed_id` translates that instead.
    breed: BreedName | None
    breed_id: BreedId | None
    size: PetSize
    brachycephalic: bool
    station_id: UUID | None


class PetCreation(PetFields):
    # A request that repeats an id replaces that pet, so a retry after a timeout adds no second one.
    id: UUID = Field(default_factory=uuid4)


class Pet(PetFields):
    id: UUID
