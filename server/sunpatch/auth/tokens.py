from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.auth.identity import Identity, Role
from sunpatch.auth.models import DeviceRow
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.settings import Settings

ALGORITHM = "HS256"
OWNER_TOKEN_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(hours=1)


@cache
def load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, device: DeviceRow) -> str:
    """The token has no `exp` claim, because the sliding expiry is on the device row."""
    claims = {"sub": str(device.id), "account": str(device.user_id), "role": device.role}
    return jwt.encode(claims, load_signing_key(settings.token_secret), ALGORITHM)


def decode_token(settings: Settings, token: str | None) -> Identity:
    """Verify the signature. The caller must also call `authenticate_device`."""
    try:
        claims = jwt.decode(token or "", load_signing_key(settings.token_secret), [ALGORITHM])
        return Identity(UUID(claims["account"]), UUID(claims["sub"]), Role(claims["role"]))
    except (jwt.InvalidTokenError, KeyError, ValueError) as error:
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is missing or invalid") from error


async def authenticate_device(
    database: AsyncSession, identity: Identity, now: datetime
) -> DeviceRow:
    """Refuse a revoked or expired device, and renew an owner's expiry."""
    device = await database.get(DeviceRow, identity.device_id)
    if device is None or (device.expires_at and device.expires_at <= now):
        raise ApiError(ErrorCode.UNAUTHORIZED, "The bearer token is revoked or expired")
    renewed_expiry = now + OWNER_TOKEN_LIFETIME
    if device.expires_at and renewed_expiry - device.expires_at >= RENEWAL_INTERVAL:
        # A statement, not an attribute write: it tolerates a concurrent sign-out.
        await database.execute(
            update(DeviceRow).where(DeviceRow.id == device.id).values(expires_at=renewed_expiry)
        )
    return device
