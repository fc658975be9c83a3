"""The operator's command: `python -m sunpatch.plans.cli`. It needs only DATABASE_URL.

It stores a grant that is due for a check, which the server then applies and sends to the devices.
"""

import asyncio
from argparse import ArgumentParser, Namespace
from datetime import UTC, timedelta

from sqlalchemy import select
from sqlalchemy.exc import ArgumentError, DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.models import UserRow
from sunpatch.accounts.schemas import Plan
from sunpatch.auth.emails import normalize_email
from sunpatch.clock import Clock
from sunpatch.database import create_database_engine
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.plans.entitlements import get_plan, get_premium_until, list_active_entitlements
from sunpatch.plans.grants import replace_grant
from sunpatch.settings import DatabaseSettings, load_settings

MAX_GRANT_DAYS = 3650


def parse_arguments() -> Namespace:
    parser = ArgumentParser(
        prog="python -m sunpatch.plans.cli", description="Grant or revoke an account's plan."
    )
    commands = parser.add_subparsers(required=True, dest="command")
    grant = commands.add_parser("grant", help="give a plan, replacing any earlier grant")
    grant.add_argument("email")
    grant.add_argument("plan", type=str.lower, choices=[Plan.PREMIUM.value, Plan.FOUNDERS.value])
    grant.add_argument("--days", type=int, help="the duration of premium (default: no expiry)")
    revoke = commands.add_parser("revoke", help="end the grant; store purchases stay")
    revoke.add_argument("email")
    revoke.set_defaults(plan=Plan.FREE, days=None)

    arguments = parser.parse_args()
    if arguments.days is not None and arguments.plan == Plan.FOUNDERS:
        parser.error("--days does not apply to founders, which never expires")
    if arguments.days is not None and not 1 <= arguments.days <= MAX_GRANT_DAYS:
        parser.error(f"--days must be from 1 to {MAX_GRANT_DAYS}, not {arguments.days}")
    return arguments


async def store_grant(database: AsyncSession, email: str, plan: Plan, day_count: int | None) -> str:
    """Return a description of the resulting plan, which includes the account's purchases."""
    user_id = await database.scalar(select(UserRow.id).filter_by(email=email).with_for_update())
    if user_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No account has email={email}; it must sign in first")
    now = Clock().now()
    expires_at = now + timedelta(days=day_count) if day_count else None
    await replace_grant(database, user_id, plan, now, expires_at)

    entitlements = await list_active_entitlements(database, user_id)
    description = f"{email} is on {get_plan(entitlements)}"
    if premium_until := get_premium_until(entitlements):
        description += f" until {premium_until.astimezone(UTC):%Y-%m-%d %H:%M} UTC"
    if any(row.receipt for row in entitlements):
        description += " and has an active store purchase"
    return description


async def run_command(database_url: str, arguments: Namespace) -> str:
    email = normalize_email(arguments.email)
    engine = create_database_engine(database_url)
    try:
        async with AsyncSession(engine) as database, database.begin():
            return await store_grant(database, email, Plan(arguments.plan), arguments.days)
    finally:
        await engine.dispose()


def main() -> None:
    arguments = parse_arguments()
    settings = load_settings(DatabaseSettings)
    try:
        print(asyncio.run(run_command(settings.database_url, arguments)))
    except ApiError as error:
        raise SystemExit(error.message) from None
    except DBAPIError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
    except ArgumentError:
        raise SystemExit("DATABASE_URL is not a URL") from None


if __name__ == "__main__":
    main()
