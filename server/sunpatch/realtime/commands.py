"""What one process asks of the sockets of every process, over the MessageBus."""

from dataclasses import dataclass, field
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from sunpatch.auth.identity import Role


@dataclass
class SendCommand:
    """Sends `payload` to the sockets that match every filter that is set."""

    payload: str
    device_id: UUID | None = None
    role: Role | None = None
    excluded_device_id: UUID | None = None
    type: Literal["send"] = "send"


@dataclass
class RegisterCommand:
    """Makes `connection_id` the device's socket, and closes its previous one."""

    device_id: UUID
    connection_id: UUID
    type: Literal["register"] = "register"


@dataclass
class RevokeCommand:
    device_id: UUID
    type: Literal["revoke"] = "revoke"


@dataclass
class SetLockedCommand:
    station_id: UUID
    locked: bool
    type: Literal["set_locked"] = "set_locked"


Command = SendCommand | RegisterCommand | RevokeCommand | SetLockedCommand


@dataclass
class CommandBatch:
    """Commands for one account's sockets, which a process applies without yielding."""

    user_id: UUID
    commands: list[Annotated[Command, Field(discriminator="type")]]
    id: UUID = field(default_factory=uuid4)
    type: Literal["batch"] = "batch"


@dataclass
class CommitNotice:
    """Precedes a commit, so that the loss of the transaction's CommandBatch can be detected."""

    user_id: UUID
    batch_id: UUID
    type: Literal["commit_notice"] = "commit_notice"


@dataclass
class Broadcast:
    """A command for the sockets of every account."""

    command: SendCommand
    type: Literal["broadcast"] = "broadcast"


BusMessage = Annotated[CommandBatch | CommitNotice | Broadcast, Field(discriminator="type")]
