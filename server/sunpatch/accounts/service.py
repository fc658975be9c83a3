from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from sunpatch.accounts.models import UserRow
from sunpatch.accounts.schemas import Account, AccountUpdate, Plan
from sunpatch.accounts.transaction import lock_account
from sunpatch.context import Context
from sunpatch.i18n import Locale
from sunpatch.stations.changes import publish_station_changes


def serialize_account(user: UserRow) -> Account:
    return Account.model_validate(user, from_attributes=True)


async def upsert_user(context: Context, email: str, locale: Locale) -> UUID:
    """Create the account if it is missing, store `locale`, and return the account's id."""
    async with context.database.begin() as database:
        result = await database.execute(
            insert(UserRow)
            .values(email=email, locale=locale, created_at=context.clock.now())
            .on_conflict_do_update(index_elements=[UserRow.email], set_={"locale": locale})
            .returning(UserRow.id)
        )
        return result.scalar_one()


async def get_account(context: Context, user_id: UUID) -> Account:
    async with context.database() as database:
        return serialize_account(await database.get_one(UserRow, user_id))


async def update_account(context: Context, user_id: UUID, update: AccountUpdate) -> Account:
    async with lock_account(context, user_id) as transaction:
        transaction.user.locale = update.locale
    return serialize_account(transaction.user)


async def set_plan(context: Context, user_id: UUID, plan: Plan) -> None:
    """Change the plan, which locks or unlocks the Stations beyond its limit."""
    async with lock_account(context, user_id) as transaction, publish_station_changes(transaction):
        transaction.user.plan = plan
