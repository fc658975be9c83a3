"""GatewayPushSender against a stand-in with the request and response format of gorush."""

import asyncio
import json
import logging
import socket
from uuid import UUID, uuid4

import pytest
from fastapi import FastAPI, Request, Response

from sunpatch.alerts.gateway import GatewayPushSender, create_push_sender
from sunpatch.alerts.schemas import Alert, AlertMode
from sunpatch.server import create_server
from tests.support.alerts import register_token
from tests.support.events import list_events, report_event
from tests.support.server import wait_until

STATION_ID = uuid4()
ALERT = Alert(
    id=uuid4(),
    station_id=STATION_ID,
    type="bark",
    title="Kitchen",
    body="Heard barking",
    tag=f"{STATION_ID}:bark",
    mode="audible",
)
SUCCESS = {"success": "ok", "counts": 1, "logs": []}


def create_failure(error):
    return SUCCESS | {"logs": [{"type": "failed-push", "token": "****", "error": error}]}


class Gateway:
    def __init__(self):
        self.url = None
        self.notifications = []
        self.authorization = None
        # Each request for a token takes its next reply, and succeeds once there is none.
        self.replies_by_token = {}

    async def handle_push(self, request: Request):
        [notification] = (await request.json())["notifications"]
        self.notifications.append(notification)
        self.authorization = request.headers.get("Authorization")
        replies = self.replies_by_token.get(notification["tokens"][0])
        return replies.pop(0) if replies else SUCCESS

    def count_requests(self, token):
        return sum(notification["tokens"] == [token] for notification in self.notifications)


@pytest.fixture
async def gateway():
    gateway, app = Gateway(), FastAPI()
    app.post("/api/push")(gateway.handle_push)
    server = create_server(app, "127.0.0.1", 0)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    gateway.url = f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}/api/push"
    yield gateway
    server.should_exit = True
    await task


@pytest.fixture
async def send_alert(server, context, owner, gateway):
    """Register the iOS token "a1", and return a function that sends ALERT to its account."""
    await register_token(server, owner, "a1")

    async def send(url=gateway.url, **overrides):
        alert = ALERT.model_copy(update=overrides)
        sender = GatewayPushSender(context, url, retry_delays_sec=(0, 0))
        await sender.send(UUID(owner.user_id), alert.type, alert)

    return send


async def test_ios_notification(context, gateway, send_alert):
    await send_alert()
    assert gateway.notifications == [
        {
            "tokens": ["a1"],
            "platform": 1,
            "topic": "app.sunpatch",
            "push_type": "alert",
            "priority": "high",
            "title": "Kitchen",
            "message": "Heard barking",
            "sound": "default",
            "collapse_id": ALERT.tag,
            "thread-id": str(STATION_ID),
            "expiration": int(context.clock.now().timestamp()) + 3600,
            "content_available": True,
            "data": {"body": ALERT.model_dump(mode="json")},
        }
    ]


async def test_android_notification_is_data_only(server, owner, gateway, send_alert):
    await register_token(server, owner, "fcm:a1", "android")
    await send_alert()
    [notification] = gateway.notifications
    assert json.loads(notification["data"].pop("body")) == ALERT.model_dump(mode="json")
    assert notification == {
        "tokens": ["fcm:a1"],
        "platform": 2,
        "priority": "high",
        "android": {"ttl": "3600s"},
        "data": {
            "title": "Kitchen",
            "message": "Heard barking",
            "tag": ALERT.tag,
            "channelId": "alerts",
        },
    }


async def test_update_is_silent_on_ios(gateway, send_alert):
    await send_alert(mode=AlertMode.UPDATE)
    [notification] = gateway.notifications
    assert "sound" not in notification
    assert notification["interruption_level"] == "passive"


async def test_update_is_silent_on_android(server, owner, gateway, send_alert):
    await register_token(server, owner, "fcm:a1", "android")
    await send_alert(mode=AlertMode.UPDATE)
    assert gateway.notifications[0]["data"]["channelId"] == "alert-updates"


async def test_push_skips_other_accounts(server, gateway, send_alert):
    await register_token(server, await server.sign_in("other@example.com"), "b2")
    await send_alert()
    assert gateway.count_requests("b2") == 0


@pytest.mark.parametrize(
    "reply",
    [
        Response(status_code=503),
        Response("<html>"),
        create_failure("ServiceUnavailable"),
        SUCCESS | {"counts": 0},
    ],
    ids=["status", "not gorush", "provider error", "disabled platform"],
)
async def test_failed_push_is_retried_twice_then_dropped(gateway, send_alert, reply, caplog):
    gateway.replies_by_token["a1"] = [reply] * 5
    await send_alert()
    assert gateway.count_requests("a1") == 3
    assert "Dropped a push" in caplog.text


async def test_retry_repeats_only_failed_device(server, context, gateway, send_alert):
    context.clock.advance(60)
    await register_token(server, await server.sign_in(), "b2")
    gateway.replies_by_token["a1"] = [create_failure("InternalServerError")]
    await send_alert()
    assert (gateway.count_requests("a1"), gateway.count_requests("b2")) == (2, 1)


@pytest.mark.parametrize(
    "error", ["Unregistered", "BadDeviceToken", "Requested entity was not found."]
)
async def test_invalid_token_is_removed_without_retry(gateway, send_alert, error):
    gateway.replies_by_token["a1"] = [create_failure(error)]
    await send_alert()
    await send_alert()
    assert gateway.count_requests("a1") == 1


async def test_credentials_in_url_are_sent_and_not_logged(gateway, send_alert, caplog):
    caplog.set_level(logging.INFO)
    await send_alert(gateway.url.replace("://", "://sunpatch:secret@"))
    assert gateway.authorization == "Basic c3VucGF0Y2g6c2VjcmV0"
    assert "secret" not in caplog.text


async def test_event_appears_when_gateway_is_down(server, context, owner, station_socket, caplog):
    await register_token(server, owner, "a1")
    # Bound but not listening, so connections are refused.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        url = f"http://127.0.0.1:{closed_socket.getsockname()[1]}/api/push"
        context.push.sender = GatewayPushSender(context, url, retry_delays_sec=(0, 0))
        await report_event(station_socket)
        await wait_until(lambda: "raised ConnectError" in caplog.text)
    assert len(await list_events(server, owner)) == 1


def test_push_is_off_without_gateway_url(context):
    context.settings.push_gateway_url = None
    assert create_push_sender(context) is None
