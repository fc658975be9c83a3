from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sunpatch.auth.identity import Role
from sunpatch.database import Base
from sunpatch.schemas import Platform


class DeviceRow(Base):
    """The subject of a token. Deleting the row revokes the token."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    role: Mapped[Role]
    name: Mapped[str]
    platform: Mapped[Platform]
    created_at: Mapped[datetime]
    # Null for a Station, whose token does not expire.
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
    # Null while the device has a socket.
    disconnected_at: Mapped[datetime | None]


class SignInCodeRow(Base):
    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    # Null until the first mail is sent.
    code_hash: Mapped[str | None]
    # A keyed hash of the client address that requested the code.
    requester_hash: Mapped[str | None]
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    resend_at: Mapped[datetime]
    expires_at: Mapped[datetime]
