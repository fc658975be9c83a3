from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunpatch.database import Base
from sunpatch.pets.schemas import PetSize, Species


class PetRow(Base):
    __tablename__ = "pets"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    station_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("stations.id", ondelete="SET NULL"), index=True
    )
    name: Mapped[str]
    species: Mapped[Species]
    breed: Mapped[str | None]
    breed_id: Mapped[str | None]
    size: Mapped[PetSize]
    brachycephalic: Mapped[bool]
    created_at: Mapped[datetime]
