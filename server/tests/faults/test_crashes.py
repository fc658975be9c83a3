"""SIGKILL of the server or PostgreSQL in the middle of a write, followed by the client's retry."""

import asyncio
from contextlib import AsyncExitStack
from tempfile import TemporaryDirectory

import httpx
import pytest

from sunpatch.context import Context
from sunpatch.settings import Settings
from tests.support.crashes import RECOVERY_TIMEOUT_SEC, PostgresProcess, ServerProcess
from tests.support.events import create_event_fields, list_events
from tests.support.plans import FOUNDERS, Store, get_catalog, get_plan, redeem_receipt
from tests.support.recordings import (
    create_signed_url,
    create_video,
    download,
    list_segments,
    read_levels,
    upload_segment,
)
from tests.support.server import RecordingMailSender, find_free_port, get_error
from tests.support.socket import create_id


@pytest.fixture(scope="module")
async def postgres():
    # Not pytest's temporary directory, which the user `postgres` cannot enter.
    with TemporaryDirectory(prefix="sunpatch-postgres-") as data_directory:
        postgres = PostgresProcess(data_directory)
        try:
            await postgres.start()
            yield postgres
        finally:
            await postgres.stop()


@pytest.fixture
async def server(postgres, tmp_path):
    await postgres.start()
    settings = Settings(database_url=postgres.url, token_secret="0123456789abcdef" * 2)
    base_url = f"http://127.0.0.1:{find_free_port()}/api"
    async with AsyncExitStack() as exit_stack:
        http = httpx.AsyncClient(base_url=base_url, trust_env=False, timeout=RECOVERY_TIMEOUT_SEC)
        await exit_stack.enter_async_context(http)
        context = Context(settings, RecordingMailSender())
        server = ServerProcess(context, http, exit_stack, tmp_path / "server.log")
        exit_stack.push_async_callback(server.kill)
        await server.start()
        await postgres.fetch_column("DELETE FROM users RETURNING id")
        yield server


@pytest.fixture(params=["server", "postgres"])
def target(request, server, postgres):
    """The process that the test kills."""
    return {"server": server, "postgres": postgres}[request.param]


@pytest.fixture
def interrupt_request(postgres, target):
    async def kill_during_write(request, table):
        """Kill `target` while `request` writes to `table`, and start it again."""
        async with postgres.block_writes(table):
            response = asyncio.create_task(request)
            await postgres.wait_for_blocked_write()
            await target.kill()
        if target is postgres:
            assert get_error(await response) == (503, "database_unavailable")
        else:
            with pytest.raises(httpx.TransportError):
                await response
        await target.start()

    return kill_during_write


async def list_segment_ids(server, owner, station):
    return [segment["id"] for segment in await list_segments(server, owner, station)]


async def test_interrupted_upload_is_stored_once(server, owner, station, interrupt_request):
    await server.set_plan("premium")
    acknowledged_id, interrupted_id = create_id(), create_id()
    age_ms_by_id = {acknowledged_id: 120_000, interrupted_id: 60_000}

    def upload(segment_id):
        return upload_segment(server, station, None, age_ms_by_id[segment_id], segment_id)

    (await upload(acknowledged_id)).raise_for_status()

    await interrupt_request(upload(interrupted_id), "recordings")

    assert await list_segment_ids(server, owner, station) == [acknowledged_id]
    for segment_id in age_ms_by_id:
        assert (await upload(segment_id)).status_code == 204
    assert await list_segment_ids(server, owner, station) == [acknowledged_id, interrupted_id]
    scope_path = f"/stations/{station.id}/recordings"
    for segment_id in age_ms_by_id:
        url = await create_signed_url(server, owner, scope_path, f"{scope_path}/{segment_id}")
        assert read_levels(await download(server, url)) == read_levels(create_video())


async def test_interrupted_purchase_is_counted_once(server, owner, interrupt_request):
    other_buyer = await server.sign_in("other@example.com")
    store = Store(server)
    acknowledged = (other_buyer, store.create_receipt(FOUNDERS))
    interrupted = (owner, store.create_receipt(FOUNDERS))
    initial_count = (await get_catalog(server, owner))["foundersRemaining"]
    (await redeem_receipt(server, *acknowledged)).raise_for_status()

    # The counter is written after the entitlement and the sale.
    await interrupt_request(redeem_receipt(server, *interrupted), "founders_counter")

    assert await get_plan(server, other_buyer) == "founders"
    assert await get_plan(server, owner) == "free"
    for purchase in (acknowledged, interrupted):
        assert (await redeem_receipt(server, *purchase)).json()["plan"] == "founders"
    assert (await get_catalog(server, owner))["foundersRemaining"] == initial_count - 2


async def test_interrupted_event_is_stored_once(
    server, postgres, target, owner, station, station_socket
):
    acknowledged, interrupted = create_event_fields(), create_event_fields(eventType="meow")
    await station_socket.send("event", **acknowledged)
    await station_socket.receive("report_ack")

    async with postgres.block_writes("events"):
        await station_socket.send("event", **interrupted)
        await postgres.wait_for_blocked_write()
        await target.kill()
    await target.start()

    assert [event["id"] for event in await list_events(server, owner)] == [acknowledged["id"]]
    station_socket = await server.connect(station)
    for report in (acknowledged, interrupted):
        await station_socket.send("event", **report)
        assert (await station_socket.receive("report_ack"))["id"] == report["id"]
    event_ids = [event["id"] for event in await list_events(server, owner)]
    assert event_ids == [interrupted["id"], acknowledged["id"]]


async def test_database_crash_acknowledges_no_report(postgres, station_socket):
    await postgres.kill()
    replies = await station_socket.request("event", **create_event_fields())
    assert [reply.get("code") for reply in replies] == ["internal_error"]


async def test_database_crash_does_not_revoke_station(server, postgres, station):
    await postgres.kill()
    assert await (await server.open_socket(station.token)).receive_close_code() == 1011


async def test_database_outage_sends_no_offline_alert(
    server, postgres, owner, viewer_socket, station_socket
):
    await station_socket.send_heartbeat()
    await viewer_socket.drain()
    await postgres.kill()
    # The clock advances, and the sweep that the route then runs fails.
    assert (await server.http.post("/dev/clock", json={"advanceSec": 600})).status_code == 503
    await server.wait_for_log("run_sweep failed")

    await postgres.start()

    assert (await viewer_socket.receive("station_status"))["station"]["status"] == "offline"
    await station_socket.send_heartbeat()
    assert await server.get_status(owner) == "online"
    assert await list_events(server, owner) == []
