import asyncio
import json

import pytest
from websockets.asyncio.client import connect

from dev.app import DevSettings
from dev.relay import start_relay
from sunpatch.settings import ProductionSettings, load_settings
from tests.support.processes import (
    PROCESS_TIMEOUT_SEC,
    PRODUCTION_ENVIRONMENT,
    run_process,
    start_process,
)
from tests.support.server import find_free_port
from tests.support.socket import Socket


def run_dev_server(database_url, *options):
    port = find_free_port()
    arguments = ["dev", "--host", "127.0.0.1", "--port", str(port), *options]
    return run_process(arguments, {"DATABASE_URL": database_url}, port)


async def sign_in(process, http, email):
    await http.post("/api/auth/code", json={"email": email, "locale": "en"})
    line = await asyncio.wait_for(process.stdout.readline(), PROCESS_TIMEOUT_SEC)
    code = line.decode().removeprefix(f"Sign-in code for {email}: ")
    body = {
        "email": email,
        "code": code,
        "locale": "en",
        "deviceName": "Mac",
        "platform": "browser",
    }
    token = (await http.post("/api/auth/verify", json=body)).raise_for_status().json()["token"]
    return {"Authorization": f"Bearer {token}"}


def connect_socket(http, headers):
    url = str(http.base_url.copy_with(scheme="ws", path="/api/socket"))
    return connect(url, additional_headers=headers, proxy=None)


@pytest.fixture(scope="module")
async def dev_server(create_database_url, tmp_path_factory):
    web_root = tmp_path_factory.mktemp("web")
    (web_root / "index.html").write_text("<p>app</p>")
    options = ["--test-controls", "--web-root", str(web_root)]
    async with run_dev_server(create_database_url(), *options) as process_and_http:
        yield process_and_http


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    ("name", "value", "expected_name"),
    [
        ("TOKEN_SECRET", "", "TOKEN_SECRET"),
        ("TOKEN_SECRET", "0123456789abcdef", "TOKEN_SECRET"),
        ("TOKEN_SECRET", DevSettings.model_construct().token_secret.get_secret_value(), "TOKEN"),
        ("SMTP_HOST", "", "SMTP_HOST"),
        ("MAIL_FROM", "", "MAIL_FROM"),
        ("SMTP_USERNAME", "mailer", "SMTP_PASSWORD"),
        ("SMTP_PASSWORD", "hunter2", "SMTP_USERNAME"),
        ("TURN_URLS", "turn:turn.example.com", "TURN_SECRET"),
        ("TURN_SECRET", "changeme", "TURN_SECRET"),
        ("STUN_URLS", "turn.example.com", "STUN_URLS"),
    ],
)
def test_production_refuses_setting(
    production_environment, monkeypatch, name, value, expected_name
):
    monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit, match=expected_name) as raised:
        load_settings(ProductionSettings)
    assert not value or value not in str(raised.value)


def test_urls_are_comma_separated(production_environment, monkeypatch):
    monkeypatch.setenv("STUN_URLS", "stun:a.example.com:3478, stun:b.example.com")
    expected = ["stun:a.example.com:3478", "stun:b.example.com"]
    assert load_settings(ProductionSettings).stun_urls == expected


async def test_production_entry_serves_api(database_url):
    port = find_free_port()
    environment = PRODUCTION_ENVIRONMENT | {"DATABASE_URL": database_url, "PORT": str(port)}
    async with run_process(["sunpatch.main"], environment, port) as (_, http):
        assert (await http.get("/health")).json() == {"status": "ok"}


async def test_production_log_omits_sockets(database_url):
    port = find_free_port()
    environment = PRODUCTION_ENVIRONMENT | {"DATABASE_URL": database_url, "PORT": str(port)}
    async with run_process(["sunpatch.main"], environment, port) as (process, _):
        async with connect(f"ws://127.0.0.1:{port}/socket", proxy=None) as websocket:
            await websocket.wait_closed()
        process.terminate()
        _, log = await process.communicate()
    assert json.loads(log.splitlines()[0])["message"] == "Shutting down"


async def test_dev_entry_seeds_premium_account(dev_server):
    process, http = dev_server
    headers = await sign_in(process, http, "premium@example.com")
    assert (await http.get("/api/account", headers=headers)).json()["plan"] == "premium"


async def test_plan_control_changes_plan(dev_server):
    process, http = dev_server
    headers = await sign_in(process, http, "new@example.com")
    await http.post("/api/dev/plan", json={"email": "new@example.com", "plan": "founders"})
    assert (await http.get("/api/account", headers=headers)).json()["plan"] == "founders"


async def test_talkback_control_sets_and_broadcasts_allowance(dev_server):
    process, http = dev_server
    async with connect_socket(http, await sign_in(process, http, "talk@example.com")) as websocket:
        socket = Socket(websocket)
        await socket.drain()
        await http.post("/api/dev/talkback", json={"email": "talk@example.com", "remainingSec": 5})
        assert (await socket.receive())["allowance"]["remainingSec"] == 5


async def test_clock_control_expires_token(dev_server):
    process, http = dev_server
    headers = await sign_in(process, http, "free@example.com")
    await http.post("/api/dev/clock", json={"advanceSec": 90 * 24 * 3600})
    assert (await http.get("/api/account", headers=headers)).status_code == 401


async def test_web_root_falls_back_to_index(dev_server):
    _, http = dev_server
    assert (await http.get("/live/42", headers={"Accept": "text/html"})).text == "<p>app</p>"


@pytest.mark.parametrize(
    ("origin", "expected_status"),
    [
        ("http://localhost:8081", 200),
        ("http://192.168.1.20:8081", 200),
        ("https://example.com", 400),
    ],
)
async def test_dev_entry_allows_only_local_origins(dev_server, origin, expected_status):
    _, http = dev_server
    headers = {"Origin": origin, "Access-Control-Request-Method": "PATCH"}
    assert (await http.options("/api/account", headers=headers)).status_code == expected_status


async def test_dev_entry_exits_on_sigterm_with_open_socket(database_url):
    async with run_dev_server(database_url) as (process, http):
        headers = await sign_in(process, http, "a@example.com")
        async with connect_socket(http, headers) as websocket:
            await Socket(websocket).drain()
            process.terminate()
            await asyncio.wait_for(process.wait(), 5)
            assert await Socket(websocket).receive_close_code() == 1012


async def test_dev_token_outlives_restart(database_url):
    async with run_dev_server(database_url) as (process, http):
        headers = await sign_in(process, http, "b@example.com")
    async with run_dev_server(database_url) as (_, http):
        assert (await http.get("/api/account", headers=headers)).status_code == 200


async def test_dev_entry_explains_unreachable_database():
    database_url = f"postgresql://127.0.0.1:{find_free_port()}/sunpatch_dev"
    process = await start_process(["dev"], {"DATABASE_URL": database_url})
    _, error_output = await asyncio.wait_for(process.communicate(), PROCESS_TIMEOUT_SEC)
    assert process.returncode == 1
    assert b"Start PostgreSQL" in error_output
    assert b"Traceback" not in error_output


async def test_bare_relay_exchanges_offer_and_answer():
    async with await start_relay("127.0.0.1", 0) as relay:
        url = f"ws://127.0.0.1:{relay.sockets[0].getsockname()[1]}"
        async with (
            connect(f"{url}/station", proxy=None) as station_websocket,
            connect(f"{url}/viewer", proxy=None) as viewer_websocket,
        ):
            station, viewer = Socket(station_websocket), Socket(viewer_websocket)
            await viewer.send("offer", peerId="station", sdp="o")
            assert await station.receive() == {"type": "offer", "peerId": "viewer", "sdp": "o"}
            await station.send("answer", peerId="viewer", sdp="a")
            assert await viewer.receive() == {"type": "answer", "peerId": "station", "sdp": "a"}
