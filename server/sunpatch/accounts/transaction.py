"""The unit of work for every change to an account's devices, Stations and Sessions."""

import logging
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID, uuid4

from redis.exceptions import RedisError
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from sunpatch.accounts.models import UserRow
from sunpatch.auth.identity import Role
from sunpatch.auth.models import DeviceRow
from sunpatch.cluster.bus import BROADCAST_CHANNEL, MessageBus
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.realtime.channels import get_account_channel
from sunpatch.realtime.commands import (
    Broadcast,
    Command,
    CommandBatch,
    CommitNotice,
    RegisterCommand,
    RevokeCommand,
    SendCommand,
    SetLockedCommand,
)
from sunpatch.realtime.schemas import AnyServerMessage
from sunpatch.stations.models import StationRow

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
    async with context.locks.hold(f"account:{user_id}"), context.database() as database:
        user = await database.get(UserRow, user_id, with_for_update=True)
        if user is None:
            raise ApiError(ErrorCode.UNAUTHORIZED, "The account does not exist")
        # An unchanged heartbeat updates its Station outside this lock, so lock those rows too.
        stations = await database.scalars(
            select(StationRow)
            .join(StationRow.device)
            .options(contains_eager(StationRow.device), joinedload(StationRow.schedules))
            .where(DeviceRow.user_id == user_id)
            .order_by(DeviceRow.created_at, DeviceRow.id)
            .with_for_update(of=StationRow)
        )
        transaction = AccountTransaction(
            database, context.clock.now(), user, list(stations.unique())
        )
        yield transaction
        await commit_transaction(context.bus, transaction)


async def commit_transaction(bus: MessageBus, transaction: AccountTransaction) -> None:
    user_id, transaction_id = transaction.user.id, uuid4()
    channel = get_account_channel(user_id)
    await transaction.database.flush()
    if transaction.commands:
        await bus.publish(channel, CommitNotice(user_id, transaction_id))
    await transaction.database.commit()
    for callback in transaction.commit_callbacks:
        callback()
    try:
        if transaction.commands:
            await bus.publish(channel, CommandBatch(user_id, transaction.commands, transaction_id))
        for broadcast in transaction.broadcasts:
            await bus.publish(BROADCAST_CHANNEL, broadcast)
    except RedisError as error:
        # The change is stored, and the unanswered CommitNotice makes the devices reconnect.
        logger.error("Publishing the changes of account %s failed: %s", user_id, error)
