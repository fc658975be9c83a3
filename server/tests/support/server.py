import asyncio
import socket
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from uuid import UUID

import httpx
from sqlalchemy import select
from websockets.asyncio.client import connect

from dev.controls import grant_plan
from dev.mail import extract_code
from sunpatch.accounts.schemas import Plan
from sunpatch.accounts.transaction import lock_account
from sunpatch.app import create_app
from sunpatch.auth.models import DeviceRow
from sunpatch.auth.tokens import decode_token
from sunpatch.server import create_server
from sunpatch.sweep import run_sweep
from tests.support.socket import TIMEOUT_SEC, Socket

EMAIL = "owner@example.com"


class RecordingMailSender:
    def __init__(self):
        self.mails = []

    async def send(self, mail):
        self.mails.append(mail)


@dataclass
class Device:
    id: str
    user_id: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


class ServerClient:
    """Drives a running server through its HTTP API and sockets."""

    def __init__(self, context, http, exit_stack):
        self.context = context
        self.http = http
        self.socket_url = str(http.base_url.copy_with(scheme="ws", path="/socket"))
        self._exit_stack = exit_stack

    async def request_code(self, email=EMAIL, locale="en", address=None):
        body = {"email": email, "locale": locale}
        return await self.http.post("/auth/code", json=body, headers=create_proxy_headers(address))

    async def obtain_code(self, email=EMAIL):
        (await self.request_code(email)).raise_for_status()
        return extract_code(self.context.mail_sender.mails[-1])

    async def verify_code(self, code, email=EMAIL, address=None, **overrides):
        body = {"locale": "en", "deviceName": "Pixel 9", "platform": "phone"}
        return await self.http.post(
            "/auth/verify",
            json=body | {"email": email, "code": code} | overrides,
            headers=create_proxy_headers(address),
        )

    async def sign_in(self, email=EMAIL):
        return self._parse_device(await self.verify_code(await self.obtain_code(email), email))

    async def create_pairing_code(self, owner):
        response = await self.http.post("/pairing-codes", headers=owner.headers)
        return response.raise_for_status().json()

    async def redeem_code(self, code, **overrides):
        body = {"code": code, "deviceName": "Old iPad", "platform": "tablet", "name": "Kitchen"}
        return await self.http.post("/pairing-codes/redeem", json=body | overrides)

    async def pair_station(self, owner):
        pairing_code = await self.create_pairing_code(owner)
        return self._parse_device(await self.redeem_code(pairing_code["code"]))

    async def list_stations(self, owner):
        return (await self.http.get("/stations", headers=owner.headers)).raise_for_status().json()

    async def get_status(self, owner):
        return (await self.list_stations(owner))[0]["status"]

    async def set_plan(self, plan, email=EMAIL):
        await grant_plan(self.context, email, Plan(plan))

    async def advance_clock(self, duration_sec):
        self.context.clock.advance(duration_sec)
        await run_sweep(self.context)

    async def open_socket(self, token=None, **options):
        subprotocols = ["sunpatch", f"bearer.{token}"] if token else None
        websocket = await connect(self.socket_url, subprotocols=subprotocols, proxy=None, **options)
        self._exit_stack.callback(websocket.transport.abort)
        return Socket(websocket)

    async def connect(self, device):
        """Open a socket and discard its first messages."""
        device_socket = await self.open_socket(device.token)
        await device_socket.drain()
        return device_socket

    async def disconnect(self, device, device_socket):
        """Close a socket and wait until the server has recorded that."""
        await device_socket.websocket.close()
        is_connected = select(DeviceRow.disconnected_at.is_(None)).where(
            DeviceRow.id == UUID(device.id)
        )
        async with asyncio.timeout(TIMEOUT_SEC):
            while True:
                async with lock_account(self.context, UUID(device.user_id)) as transaction:
                    if not await transaction.database.scalar(is_connected):
                        return
                await asyncio.sleep(0.005)

    def _parse_device(self, response):
        token = response.raise_for_status().json()["token"]
        identity = decode_token(self.context.settings, token)
        return Device(str(identity.device_id), str(identity.user_id), token)


def create_proxy_headers(address):
    """`address` is the client address that a proxy on the loopback interface forwards."""
    return {"X-Forwarded-For": address} if address else {}


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SEC):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(0.005)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def get_error(response):
    return response.status_code, response.json()["code"]


@asynccontextmanager
async def run_server(context):
    server = create_server(create_app(context), "127.0.0.1", 0)
    task = asyncio.create_task(server.serve())
    await wait_until(lambda: server.started)
    base_url = f"http://127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    try:
        async with AsyncExitStack() as exit_stack:
            http = httpx.AsyncClient(base_url=base_url, trust_env=False)
            yield ServerClient(context, await exit_stack.enter_async_context(http), exit_stack)
    finally:
        server.should_exit = True
        await task
