"""The MessageBus channels. A process subscribes to both for each socket that it holds."""

from uuid import UUID

from sunpatch.auth.identity import Identity


def get_account_channel(user_id: UUID) -> str:
    return f"sunpatch:account:{user_id}"


def get_device_channel(identity: Identity) -> str:
    """It has a subscriber exactly while a device of this account, role and id has a socket."""
    return f"sunpatch:{identity.role}:{identity.user_id}:{identity.device_id}"


def list_socket_channels(identity: Identity) -> list[str]:
    return [get_account_channel(identity.user_id), get_device_channel(identity)]
