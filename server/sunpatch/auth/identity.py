from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sunpatch.errors import ApiError, ErrorCode


class Role(StrEnum):
    VIEWER = "viewer"
    STATION = "station"


@dataclass(frozen=True)
class Identity:
    """The device that a token names. A Station's `device_id` is also its Station id."""

    user_id: UUID
    device_id: UUID
    role: Role

    def require_role(self, role: Role) -> None:
        if self.role is not role:
            raise ApiError(ErrorCode.FORBIDDEN, f"Requires a {role} token")
