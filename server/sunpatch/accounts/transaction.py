"""The unit of work for every change to an account's devices, Stations and Sessions."""

from asyncio import Lock
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager, joinedload

from sunpatch.accounts.models import UserRow
from sunpatch.auth.identity import Role
from sunpatch.auth.models import DeviceRow
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.realtime.connection import CloseCode
from sunpatch.realtime.hub import Hub
from sunpatch.realtime.schemas import AnyServerMessage
from sunpatch.stations.models import StationRow


@dataclass
class AccountTransaction:
    """An account's locked rows. Socket effects are deferred until the commit succeeds."""

    database: AsyncSession
    hub: Hub
    now: datetime
    user: UserRow
    # Oldest first.
    stations: list[StationRow]
    commit_callbacks: list[Callable[[], None]] = field(default_factory=list)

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
        self.call_after_commit(partial(self.hub.send_to_device, self.user.id, device_id, message))

    def send_to_role(self, role: Role, message: AnyServerMessage) -> None:
        self.call_after_commit(partial(self.hub.send_to_role, self.user.id, role, message))

    def send_to_account(self, message: AnyServerMessage, excluded_device_id: UUID | None) -> None:
        self.call_after_commit(
            partial(self.hub.send_to_account, self.user.id, message, excluded_device_id)
        )

    def set_socket_locked(self, station_id: UUID, locked: bool) -> None:
        self.call_after_commit(partial(self.hub.set_locked, self.user.id, station_id, locked))

    def close_revoked_socket(self, device_id: UUID) -> None:
        self.call_after_commit(
            partial(self.hub.close_connection, self.user.id, device_id, CloseCode.UNAUTHORIZED)
        )


@asynccontextmanager
async def lock_account(context: Context, user_id: UUID) -> AsyncIterator[AccountTransaction]:
    """Run one transaction with exclusive access to an account. It is not reentrant.

    The row lock enforces the limits. The process lock also covers the commit callbacks, so
    devices receive messages in commit order, and a waiting caller holds no pool connection.
    """
    async with context.account_locks.setdefault(user_id, Lock()), context.database() as database:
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
            database, context.hub, context.clock.now(), user, list(stations.unique())
        )
        yield transaction
        await database.commit()
        for callback in transaction.commit_callbacks:
            callback()
