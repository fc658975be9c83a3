"""Running the frequent changes of many accounts in one database transaction."""

import logging
from collections import defaultdict
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from typing import Any, TypeVar
from uuid import UUID

from sunpatch.accounts.transaction import (
    AccountTransaction,
    commit_transactions,
    get_lock_name,
    load_accounts,
    lock_account,
)
from sunpatch.context import Context
from sunpatch.errors import ApiError

ItemT = TypeVar("ItemT")

# The transactions share one session, so an operation can load what all items need at once.
# It must be safe to repeat.
Operation = Callable[[Context, Sequence[tuple[AccountTransaction, ItemT]]], Awaitable[None]]

logger = logging.getLogger(__name__)


@dataclass
class Change:
    user_id: UUID
    operation: Operation[Any]
    item: Any


async def apply_change(
    context: Context, user_id: UUID, operation: Operation[ItemT], item: ItemT
) -> None:
    """Has the effects and errors of running `operation` for `item` within `lock_account`."""
    if not await context.batcher.submit(try_changes, Change(user_id, operation, item)):
        async with lock_account(context, user_id) as transaction:
            await operation(context, [(transaction, item)])


async def try_changes(context: Context, changes: Sequence[Change]) -> list[bool]:
    try:
        applied_user_ids = await apply_changes(context, changes)
    except Exception as error:
        # Each change is repeated alone, so only the one that caused the error raises it.
        applied_user_ids = set()
        if not isinstance(error, ApiError):
            logger.warning("A batch of %d changes failed: %r", len(changes), error)
    return [change.user_id in applied_user_ids for change in changes]


async def apply_changes(context: Context, changes: Sequence[Change]) -> set[UUID]:
    """Skip the accounts that are locked, so that none delays the rest. Return the others' ids."""
    id_by_name = {get_lock_name(change.user_id): change.user_id for change in changes}
    async with (
        context.locks.hold_available(id_by_name.keys()) as held_names,
        context.database() as database,
    ):
        user_ids = [id_by_name[name] for name in held_names]
        transactions = await load_accounts(context, database, user_ids, skip_locked=True)
        entries_by_operation = defaultdict(list)
        for change in changes:
            if transaction := transactions.get(change.user_id):
                entries_by_operation[change.operation].append((transaction, change.item))
        for operation, entries in entries_by_operation.items():
            await operation(context, entries)
            # A flush sorts rows by key, and only neighbours with the same changed columns share
            # a round trip.
            await database.flush()
        await commit_transactions(context.bus, database, list(transactions.values()))
    return set(transactions)
