from pathlib import Path as FilePath
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Path, Query, Request
from fastapi.responses import FileResponse
from starlette.requests import ClientDisconnect

from sunpatch.auth.dependencies import DeviceIdentity, OwnerIdentity
from sunpatch.auth.identity import Identity, Role
from sunpatch.body_limit import disable_body_limit
from sunpatch.dependencies import AppContext
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.plans.dependencies import PremiumOwnerIdentity, require_premium
from sunpatch.recordings import clips, playback, timeline, uploads
from sunpatch.recordings.schemas import (
    Clip,
    ClipRequest,
    PlaybackToken,
    SegmentTiming,
    Timeline,
    TimelineRange,
)
from sunpatch.stations.router import StationId as AuthorizedStationId

router = APIRouter(tags=["recordings"])

StationId = Annotated[UUID, Path(alias="id")]
SegmentId = Annotated[UUID, Path(alias="segmentId")]
ClipId = Annotated[UUID, Path(alias="clipId")]


async def get_uploader_identity(
    context: AppContext, identity: DeviceIdentity, _: AuthorizedStationId
) -> Identity:
    identity.require_role(Role.STATION)
    await require_premium(context, identity)
    return identity


def create_video_response(path: FilePath) -> FileResponse:
    """FileResponse serves Range requests."""
    headers = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}
    return FileResponse(path, media_type="video/mp4", headers=headers)


@router.put("/stations/{id}/recordings/{segmentId}", status_code=204)
async def upload_segment(
    context: AppContext,
    request: Request,
    station: Annotated[Identity, Depends(get_uploader_identity)],
    segment_id: SegmentId,
    timing: Annotated[SegmentTiming, Query()],
    content_length: Annotated[int, Header(include_in_schema=False)] = 0,
) -> None:
    """The body is one MP4 or WebM file."""
    disable_body_limit(request)
    upload = uploads.Upload(
        station, segment_id, timing, context.clock.now(), content_length, request.stream()
    )
    try:
        await uploads.receive_segment(context, upload)
    except ClientDisconnect:
        raise ApiError(ErrorCode.UPLOAD_INTERRUPTED, "The connection closed") from None


@router.get("/stations/{id}/timeline")
async def get_timeline(
    context: AppContext,
    owner: PremiumOwnerIdentity,
    station_id: StationId,
    time_range: Annotated[TimelineRange, Query()],
) -> Timeline:
    return await timeline.get_timeline(context, owner.user_id, station_id, time_range)


@router.post("/stations/{id}/recordings/playback-token")
async def create_recordings_token(
    context: AppContext, owner: PremiumOwnerIdentity, station_id: StationId
) -> PlaybackToken:
    return await playback.issue_token(context, owner, station_id)


@router.get("/stations/{id}/recordings/{segmentId}/video.mp4", response_class=FileResponse)
async def get_segment_video(
    context: AppContext, station_id: StationId, segment_id: SegmentId, token: str
) -> FileResponse:
    path = await playback.get_segment_path(context, token, station_id, segment_id)
    return create_video_response(path)


@router.get("/clips")
async def list_clips(context: AppContext, owner: OwnerIdentity) -> list[Clip]:
    return await clips.list_clips(context, owner.user_id)


@router.put("/stations/{id}/clips/{clipId}")
async def save_clip(
    context: AppContext,
    owner: PremiumOwnerIdentity,
    station_id: StationId,
    clip_id: ClipId,
    body: ClipRequest,
) -> Clip:
    return await clips.save_clip(context, owner.user_id, station_id, clip_id, body)


@router.delete("/stations/{id}/clips/{clipId}", status_code=204)
async def delete_clip(
    context: AppContext, owner: OwnerIdentity, station_id: StationId, clip_id: ClipId
) -> None:
    await clips.delete_clip(context, owner.user_id, station_id, clip_id)


@router.post("/stations/{id}/clips/{clipId}/playback-token")
async def create_clip_token(
    context: AppContext, owner: OwnerIdentity, station_id: StationId, clip_id: ClipId
) -> PlaybackToken:
    return await playback.issue_token(context, owner, station_id, clip_id)


@router.get("/stations/{id}/clips/{clipId}/video.mp4", response_class=FileResponse)
async def get_clip_video(
    context: AppContext, station_id: StationId, clip_id: ClipId, token: str
) -> FileResponse:
    return create_video_response(await playback.get_clip_path(context, token, station_id, clip_id))
