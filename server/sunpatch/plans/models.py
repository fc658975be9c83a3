from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunpatch.database import Base


class EntitlementSource(StrEnum):
    SUBSCRIPTION = "subscription"
    FOUNDERS = "founders"


class EntitlementRow(Base):
    """A store purchase or an operator's grant. An account's active rows determine its plan."""

    __tablename__ = "entitlements"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    source: Mapped[EntitlementSource]
    active: Mapped[bool]
    # Both are null for a grant.
    purchase_hash: Mapped[str | None] = mapped_column(unique=True)
    receipt: Mapped[str | None]
    # Null if it never expires.
    expires_at: Mapped[datetime | None]
    renews: Mapped[bool] = mapped_column(default=False)
    # When `check_due_entitlements` evaluates the row again. Null if it can no longer change.
    check_at: Mapped[datetime | None] = mapped_column(index=True)
    updated_at: Mapped[datetime]


class FoundersCounterRow(Base):
    """The table's only row, which the migration inserts."""

    __tablename__ = "founders_counter"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    sold: Mapped[int]
    cap: Mapped[int]


class FoundersSaleRow(Base):
    """A purchase that `sold` includes. It names no account, so it outlives account deletion."""

    __tablename__ = "founders_sales"

    purchase_hash: Mapped[str] = mapped_column(primary_key=True)
