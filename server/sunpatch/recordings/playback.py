"""Signed URLs. A video element cannot send a header, so a short-lived token is in the query."""

from pathlib import Path
from uuid import UUID

import jwt

from sunpatch.auth.identity import Identity
from sunpatch.auth.models import DeviceRow
from sunpatch.auth.tokens import ALGORITHM, load_signing_key
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.recordings.models import ClipRow, RecordingRow
from sunpatch.recordings.schemas import RETENTION, PlaybackToken
from sunpatch.stations.queries import require_station

TOKEN_LIFETIME_SEC = 600


def get_audience(station_id: UUID, clip_id: UUID | None) -> str:
    """A token opens one clip, or all of a Station's segments, so a scrub needs no new token."""
    return f"{station_id}/clips/{clip_id}" if clip_id else f"{station_id}/recordings"


async def issue_token(
    context: Context, owner: Identity, station_id: UUID, clip_id: UUID | None = None
) -> PlaybackToken:
    async with context.database() as database:
        await require_station(database, owner.user_id, station_id)
    claims = {
        "sub": str(owner.device_id),
        "aud": get_audience(station_id, clip_id),
        "exp": int(context.clock.now().timestamp()) + TOKEN_LIFETIME_SEC,
    }
    token = jwt.encode(claims, load_signing_key(context.settings.token_secret), ALGORITHM)
    return PlaybackToken(token=token, expires_in_sec=TOKEN_LIFETIME_SEC)


async def verify_token(context: Context, token: str, audience: str) -> None:
    """Also refuse the token of a device that has since signed out."""
    refusal = ApiError(ErrorCode.FORBIDDEN, "The playback token is invalid, expired or revoked")
    try:
        claims = jwt.decode(
            token,
            load_signing_key(context.settings.token_secret),
            [ALGORITHM],
            audience=audience,
            # The injected clock decides the expiry.
            options={"verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise refusal from error
    if claims["exp"] <= context.clock.now().timestamp():
        raise refusal
    async with context.database() as database:
        if await database.get(DeviceRow, UUID(claims["sub"])) is None:
            raise refusal


async def get_segment_path(
    context: Context, token: str, station_id: UUID, segment_id: UUID
) -> Path:
    await verify_token(context, token, get_audience(station_id, None))
    async with context.database() as database:
        row = await database.get(RecordingRow, {"station_id": station_id, "id": segment_id})
    is_expired = row is not None and row.end_at <= context.clock.now() - RETENTION
    return await get_video_path(context, None if is_expired else row)


async def get_clip_path(context: Context, token: str, station_id: UUID, clip_id: UUID) -> Path:
    await verify_token(context, token, get_audience(station_id, clip_id))
    async with context.database() as database:
        row = await database.get(ClipRow, {"station_id": station_id, "id": clip_id})
    return await get_video_path(context, row)


async def get_video_path(context: Context, row: RecordingRow | ClipRow | None) -> Path:
    path = await context.blob_store.find_path(row.storage_path) if row else None
    if path is None:
        raise ApiError(ErrorCode.NOT_FOUND, "The video does not exist")
    return path
