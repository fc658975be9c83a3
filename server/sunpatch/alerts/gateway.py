"""The PushSender that posts to a gorush server."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

import httpx
from pydantic import BaseModel, ValidationError
from sqlalchemy import delete, select

from sunpatch.alerts.models import DeviceTokenRow
from sunpatch.alerts.schemas import Alert, AlertMode, PushPlatform
from sunpatch.context import Context
from sunpatch.events.schemas import STATUS_TYPES, EventType

REQUEST_TIMEOUT_SEC = 10
RETRY_DELAYS_SEC = (1, 4)
# How long APNs and FCM keep a push for a phone that is unreachable.
DETECTION_TTL = timedelta(hours=1)
STATUS_TTL = timedelta(hours=24)

GORUSH_PLATFORM_IOS = 1
GORUSH_PLATFORM_ANDROID = 2
# The app creates these in services/push.native.ts.
AUDIBLE_CHANNEL_ID = "alerts"
SILENT_CHANNEL_ID = "alert-updates"

# gorush passes on only the text of an error: APNs's reason, or FCM's message.
INVALID_TOKEN_ERRORS = (
    "BadDeviceToken",
    "ExpiredToken",
    "Unregistered",
    "NotRegistered",
    "Requested entity was not found",
    "not a valid FCM registration token",
)

logger = logging.getLogger(__name__)


class GatewayLog(BaseModel):
    error: str


class GatewayResponse(BaseModel):
    counts: int
    # The failed pushes. gorush reports those of APNs and FCM only with `core.sync: true`.
    logs: list[GatewayLog] | None = None


class GatewayPushSender:
    def __init__(
        self, context: Context, url: str, retry_delays_sec: Sequence[float] = RETRY_DELAYS_SEC
    ) -> None:
        self._context = context
        self._retry_delays_sec = retry_delays_sec
        gateway_url = httpx.URL(url)
        # httpx logs each URL, so the credentials are passed separately.
        self._url = gateway_url.copy_with(username=None, password=None)
        self._client = httpx.AsyncClient(
            auth=(gateway_url.username, gateway_url.password) if gateway_url.userinfo else None,
            timeout=REQUEST_TIMEOUT_SEC,
            trust_env=False,
        )

    async def send(self, user_id: UUID, kind: EventType, payload: Alert) -> None:
        async with self._context.database() as database:
            device_tokens = list(
                await database.scalars(
                    select(DeviceTokenRow).where(DeviceTokenRow.user_id == user_id)
                )
            )
        ttl = STATUS_TTL if kind in STATUS_TYPES else DETECTION_TTL
        # gorush masks the tokens in its reply, so only one request per token shows which
        # device failed. A retry then cannot notify the other devices again.
        await asyncio.gather(*(self._send_to_device(row, payload, ttl) for row in device_tokens))

    async def _send_to_device(self, row: DeviceTokenRow, alert: Alert, ttl: timedelta) -> None:
        notification = self._create_notification(row, alert, ttl)
        for delay_sec in (0, *self._retry_delays_sec):
            await asyncio.sleep(delay_sec)
            error = await self._post_notification(notification)
            if error is None:
                return
            if any(text in error for text in INVALID_TOKEN_ERRORS):
                await self._delete_token(row)
                return
        logger.warning("Dropped a push to device %s: %s", row.device_id, error)

    def _create_notification(
        self, row: DeviceTokenRow, alert: Alert, ttl: timedelta
    ) -> dict[str, Any]:
        if row.platform is PushPlatform.IOS:
            topic = self._context.settings.push_ios_topic
            fields = create_ios_fields(alert, topic, self._context.clock.now() + ttl)
        else:
            fields = create_android_fields(alert, ttl)
        priority = "high" if alert.mode is AlertMode.AUDIBLE else "normal"
        return {"tokens": [row.token], "priority": priority} | fields

    async def _post_notification(self, notification: dict[str, Any]) -> str | None:
        """Return the reason for a failure, or None if the gateway accepted the push."""
        try:
            response = await self._client.post(self._url, json={"notifications": [notification]})
            result = GatewayResponse.model_validate_json(response.raise_for_status().content)
        except httpx.HTTPStatusError as error:
            return f"the gateway returned status {error.response.status_code}"
        except httpx.HTTPError as error:
            return f"the request raised {type(error).__name__}"
        except ValidationError:
            return "the response is not in gorush's format"
        if result.logs:
            return result.logs[0].error
        return None if result.counts else "the platform is disabled on the gateway"

    async def _delete_token(self, row: DeviceTokenRow) -> None:
        async with self._context.database.begin() as database:
            await database.execute(
                delete(DeviceTokenRow).where(
                    DeviceTokenRow.token == row.token, DeviceTokenRow.device_id == row.device_id
                )
            )
        logger.info("Removed the invalid DeviceToken of device %s", row.device_id)


def create_push_sender(context: Context) -> GatewayPushSender | None:
    url = context.settings.push_gateway_url
    return GatewayPushSender(context, str(url)) if url else None


def create_ios_fields(alert: Alert, topic: str, expires_at: datetime) -> dict[str, Any]:
    fields = {
        "platform": GORUSH_PLATFORM_IOS,
        "topic": topic,
        "push_type": "alert",
        "title": alert.title,
        "message": alert.body,
        "collapse_id": alert.tag,
        "thread-id": str(alert.station_id),
        "expiration": int(expires_at.timestamp()),
        # Wakes the app, which refreshes its widgets.
        "content_available": True,
        # expo-notifications exposes only the key `body` as a notification's data.
        "data": {"body": alert.model_dump(mode="json")},
    }
    if alert.mode is AlertMode.AUDIBLE:
        return fields | {"sound": "default"}
    return fields | {"interruption_level": "passive"}


def create_android_fields(alert: Alert, ttl: timedelta) -> dict[str, Any]:
    """Build a data-only message, which expo-notifications both presents and passes to the app.

    With a top-level `title`, FCM would present it without waking the app. With `topic`, gorush
    would broadcast it to the FCM topic of that name.
    """
    is_audible = alert.mode is AlertMode.AUDIBLE
    return {
        "platform": GORUSH_PLATFORM_ANDROID,
        "android": {"ttl": f"{ttl.total_seconds():.0f}s"},
        "data": {
            "title": alert.title,
            "message": alert.body,
            "tag": alert.tag,
            "channelId": AUDIBLE_CHANNEL_ID if is_audible else SILENT_CHANNEL_ID,
            "body": alert.model_dump_json(),
        },
    }
