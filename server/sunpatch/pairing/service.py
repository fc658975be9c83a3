from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from sunpatch.accounts.transaction import AccountTransaction, lock_account
from sunpatch.auth.identity import Role
from sunpatch.auth.models import DeviceRow
from sunpatch.auth.tokens import encode_token
from sunpatch.codes import generate_code, normalize_code
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.pairing.models import PairingCodeRow
from sunpatch.pairing.schemas import PairingCode, RedeemRequest, RedeemResponse
from sunpatch.stations.changes import publish_station_changes, serialize_station
from sunpatch.stations.models import StationRow

PAIRING_CODE_LIFETIME_SEC = 600


async def create_pairing_code(context: Context, user_id: UUID) -> PairingCode:
    async with lock_account(context, user_id) as transaction:
        check_station_limit(transaction)
        database = transaction.database
        await database.execute(delete(PairingCodeRow).where(PairingCodeRow.user_id == user_id))
        expires_at = transaction.now + timedelta(seconds=PAIRING_CODE_LIFETIME_SEC)
        row = None
        while row is None:
            row = await database.scalar(
                insert(PairingCodeRow)
                .values(user_id=user_id, code=generate_code(), expires_at=expires_at)
                .on_conflict_do_nothing(index_elements=[PairingCodeRow.code])
                .returning(PairingCodeRow)
            )
    return PairingCode(
        id=row.id,
        code=row.code,
        created_at=transaction.now,
        expires_in_sec=PAIRING_CODE_LIFETIME_SEC,
    )


async def cancel_pairing_code(context: Context, user_id: UUID, pairing_code_id: UUID) -> None:
    async with context.database.begin() as database:
        await database.execute(
            delete(PairingCodeRow).where(
                PairingCodeRow.id == pairing_code_id, PairingCodeRow.user_id == user_id
            )
        )


async def redeem_pairing_code(context: Context, request: RedeemRequest) -> RedeemResponse:
    refusal = ApiError(ErrorCode.INVALID_PAIRING_CODE, "code is wrong, expired or used")
    async with context.database() as database:
        row = await database.scalar(
            select(PairingCodeRow).where(
                PairingCodeRow.code == normalize_code(request.code),
                PairingCodeRow.expires_at > context.clock.now(),
            )
        )
    if row is None:
        raise refusal

    async with (
        lock_account(context, row.user_id) as transaction,
        publish_station_changes(transaction),
    ):
        # Of concurrent redemptions, only the one that deletes the row proceeds.
        deleted_id = await transaction.database.scalar(
            delete(PairingCodeRow).where(PairingCodeRow.id == row.id).returning(PairingCodeRow.id)
        )
        if deleted_id is None:
            raise refusal
        check_station_limit(transaction)
        station = add_station(transaction, request)
    return RedeemResponse(
        token=encode_token(context.settings, station.device),
        station=serialize_station(transaction, station),
    )


def check_station_limit(transaction: AccountTransaction) -> None:
    station_limit = transaction.user.station_limit
    if len(transaction.stations) >= station_limit:
        raise ApiError(ErrorCode.STATION_LIMIT_REACHED, f"The plan allows {station_limit} Stations")


def add_station(transaction: AccountTransaction, request: RedeemRequest) -> StationRow:
    device = DeviceRow(
        id=uuid4(),
        user_id=transaction.user.id,
        role=Role.STATION,
        name=request.device_name,
        platform=request.platform,
        created_at=transaction.now,
        disconnected_at=transaction.now,
    )
    station = StationRow(
        device=device, name=request.name, battery_pct=None, last_heartbeat=None, schedules=[]
    )
    transaction.database.add(station)
    transaction.stations.append(station)
    return station
