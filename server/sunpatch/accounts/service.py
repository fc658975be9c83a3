from datetime import datetime
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from sunpatch.accounts.models import UserRow
from sunpatch.accounts.schemas import Account, AccountUpdate
from sunpatch.accounts.transaction import lock_account
from sunpatch.context import Context
from sunpatch.i18n import Locale
from sunpatch.talkback.service import serialize_allowance, set_time_zone
from sunpatch.time_zones import DEFAULT_TIME_ZONE


def serialize_account(user: UserRow, now: datetime) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        plan=user.plan,
        premium=user.is_premium,
        premium_until=user.premium_until,
        subscription_renews=user.subscription_renews,
        locale=user.locale,
        time_zone=user.time_zone,
        station_limit=user.station_limit,
        talkback=serialize_allowance(user, now),
    )


async def upsert_user(
    context: Context, email: str, locale: Locale, time_zone: str = DEFAULT_TIME_ZONE
) -> UUID:
    """Create the account in `time_zone` if it is missing, store `locale`, and return its id."""
    async with context.database.begin() as database:
        result = await database.execute(
            insert(UserRow)
            .values(email=email, locale=locale, time_zone=time_zone, created_at=context.clock.now())
            .on_conflict_do_update(index_elements=[UserRow.email], set_={"locale": locale})
            .returning(UserRow.id)
        )
        return result.scalar_one()


async def get_account(context: Context, user_id: UUID) -> Account:
    async with context.database() as database:
        return serialize_account(await database.get_one(UserRow, user_id), context.clock.now())


async def update_account(context: Context, user_id: UUID, update: AccountUpdate) -> Account:
    async with lock_account(context, user_id) as transaction:
        if update.locale:
            transaction.user.locale = update.locale
        if update.time_zone:
            set_time_zone(transaction, update.time_zone)
    return serialize_account(transaction.user, transaction.now)
