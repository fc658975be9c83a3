"""The unit of work for every change to an account's devices, Stations and Sessions."""

import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from redis.exceptions import RedisError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from sunpatch.accounts.models import UserRow
from sunpatch.auth.identity import Role
from sunpatch.auth.models import DeviceRow
from sunpatch.cluster.bus import BROADCAST_CHANNEL, MessageBus
from sunpatch.context import Context
from sunpatch.database import match_any_id
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.realtime.channels import get_account_channel
from sunpatch.realtime.commands import (
    Broadcast,
    BusMessage,
    Command,
    CommandBatch,
    CommitNotice,
    RegisterCommand,
    RevokeCommand,
    SendCommand,
    SetLockedCommand,
)
from sunpatch.realtime.messages.server import AnyServerMessage
from sunpatch.stations.models import StationRow

# An unchanged heartbeat updates its Station outside the account's lock, so lock those rows too.
LOCK_STATIONS = (
    select(StationRow)
    .join(StationRow.device)
    .options(contains_eager(StationRow.device), joinedload(StationRow.schedules))
    .order_by(DeviceRow.created_at, DeviceRow.id)
    .with_for_update(of=StationRow)
)

logger = logging.getLogger(__name__)


@dataclass
class AccountTransaction:
    """An account's locked rows. Socket effects are deferred until the commit succeeds."""

    database: AsyncSession
    now: datetime
    user: UserRow
    # Oldest first.
    stations: list[StationRow]
    commit_callbacks: list[Callable[[], None]] = field(default_factory=list)
    commands: list[Command] = field(default_factory=list)
    broadcasts: list[Broadcast] = field(default_factory=list)

    def get_station(self, station_id: UUID) -> StationRow:
        for station in self.stations:
            if station.id == station_id:
                return station
        raise ApiError(ErrorCode.NOT_FOUND, f"Station {station_id} not found")

    def is_locked(self, station: StationRow) -> bool:
        return self.stations.index(station) >= self.user.station_limit

    def call_after_commit(self, callback: Callable[[], None]) -> None:
        self.commit_callbacks.append(callback)

    def send_to_device(self, device_id: UUID, message: AnyServerMessage) -> None:
        self.commands.append(SendCommand(message.model_dump_json(), device_id=device_id))

    def send_to_role(self, role: Role, message: AnyServerMessage) -> None:
        self.commands.append(SendCommand(message.model_dump_json(), role=role))

    def send_to_account(self, message: AnyServerMessage, excluded_device_id: UUID | None) -> None:
        self.commands.append(
            SendCommand(message.model_dump_json(), excluded_device_id=excluded_device_id)
        )

    def broadcast(self, role: Role, message: AnyServerMessage) -> None:
        """Send `message`, which must hold no account's data, to `role` in every account."""
        self.broadcasts.append(Broadcast(SendCommand(message.model_dump_json(), role=role)))

    def register_socket(self, device_id: UUID, connection_id: UUID) -> None:
        self.commands.append(RegisterCommand(device_id, connection_id))

    def set_socket_locked(self, station_id: UUID, locked: bool) -> None:
        self.commands.append(SetLockedCommand(station_id, locked))

    def close_revoked_socket(self, device_id: UUID) -> None:
        self.commands.append(RevokeCommand(device_id))


@asynccontextmanager
async def lock_account(context: Context, user_id: UUID) -> AsyncIterator[AccountTransaction]:
    """Run one transaction with exclusive access to an account. It is not reentrant.

    The row lock enforces the limits. The named lock also covers the publishing, so devices
    receive messages in commit order, and a waiting caller holds no pool connection.
    """
    async with context.locks.hold(get_lock_name(user_id)), context.database() as database:
        transactions = await load_accounts(context, database, [user_id], skip_locked=False)
        if not transactions:
            raise ApiError(ErrorCode.UNAUTHORIZED, "The account does not exist")
        yield transactions[user_id]
        await commit_transactions(context.bus, database, [transactions[user_id]])


def get_lock_name(user_id: UUID) -> str:
    return f"account:{user_id}"


async def load_accounts(
    context: Context, database: AsyncSession, user_ids: list[UUID], skip_locked: bool
) -> dict[UUID, AccountTransaction]:
    """Lock the rows of the accounts that exist. The caller must hold their named locks."""
    users = await database.scalars(
        select(UserRow)
        .where(match_any_id(UserRow.id, user_ids))
        .with_for_update(skip_locked=skip_locked)
    )
    now = context.clock.now()
    transactions = {user.id: AccountTransaction(database, now, user, []) for user in users}
    stations = await database.scalars(
        LOCK_STATIONS.where(match_any_id(DeviceRow.user_id, transactions))
    )
    for station in stations.unique():
        transactions[station.device.user_id].stations.append(station)
    return transactions


async def commit_transactions(
    bus: MessageBus, database: AsyncSession, transactions: list[AccountTransaction]
) -> None:
    batches = [
        CommandBatch(transaction.user.id, transaction.commands)
        for transaction in transactions
        if transaction.commands
    ]
    messages: list[tuple[str, BusMessage]] = [
        *((get_account_channel(batch.user_id), batch) for batch in batches),
        *(
            (BROADCAST_CHANNEL, broadcast)
            for transaction in transactions
            for broadcast in transaction.broadcasts
        ),
    ]
    notices = [
        (get_account_channel(batch.user_id), CommitNotice(batch.user_id, batch.id))
        for batch in batches
    ]
    await database.flush()
    if notices:
        await bus.publish(*notices)
    await database.commit()
    for transaction in transactions:
        for callback in transaction.commit_callbacks:
            callback()
    try:
        if messages:
            await bus.publish(*messages)
    except RedisError as error:
        # The change is stored, and the unanswered CommitNotice makes the devices reconnect.
        logger.error("Publishing committed changes failed: %s", error)
