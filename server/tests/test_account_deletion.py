"""Tables are discovered from the database, so a new table needs a row in `populate_account`."""

from datetime import timedelta
from uuid import UUID, uuid4

import psycopg
import pytest
from psycopg import sql

from dev.controls import set_founders_sold
from sunpatch.recordings.models import ClipRow, RecordingRow
from tests.support.events import create_event_fields, seed_station
from tests.support.pets import create_pet
from tests.support.plans import FOUNDERS, Store, get_account
from tests.support.server import EMAIL, get_error
from tests.support.socket import create_id

# These hold nothing that identifies an account.
GLOBAL_TABLES = {"alembic_version", "founders_counter", "founders_sales"}


def count_rows_by_table(server):
    with psycopg.connect(server.context.settings.database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        query = sql.SQL("SELECT count(*) FROM {}")
        return {
            name: connection.execute(query.format(sql.Identifier(name))).fetchone()[0]
            for (name,) in tables.fetchall()
            if name not in GLOBAL_TABLES
        }


def list_files(directory):
    return sorted(path for path in directory.rglob("*") if path.is_file())


async def add_videos(server, station):
    """Store a recording and a clip, each with its file."""
    now = server.context.clock.now()
    rows = [RecordingRow(clock_offset=timedelta()), ClipRow(created_at=now, thumbnail=b"jpeg")]
    async with server.context.database.begin() as database:
        for row in rows:
            row.station_id, row.id = UUID(station.id), uuid4()
            row.start_at, row.end_at, row.size_bytes = now, now, 3
            row.storage_path = f"{station.id}/{row.__tablename__}/{row.id}.mp4"
            path = server.context.settings.storage_directory / row.storage_path
            path.parent.mkdir(parents=True)
            path.write_bytes(b"mp4")
            database.add(row)


async def add_preferences(server, owner, station):
    schedule = {"days": [1], "start": "09:00", "end": "17:00", "enabled": False}
    for method, path, body in [
        ("POST", "/schedules", schedule | {"stationId": station.id}),
        ("PATCH", "/alert-settings", {"eventType": "motion", "enabled": True}),
        ("PUT", "/device-token", {"token": uuid4().hex, "platform": "ios"}),
    ]:
        response = await server.http.request(method, path, json=body, headers=owner.headers)
        response.raise_for_status()


async def populate_account(server, email):
    """Give a new account a row in every table, and return its owner's device."""
    owner = await server.sign_in(email)
    await set_founders_sold(server.context, 0)
    await Store(server).buy_product(owner, FOUNDERS)
    station = await server.pair_station(owner)
    station_socket = await server.connect(station)
    await station_socket.send_heartbeat()
    await station_socket.request("talkback_usage", usageId=create_id(), usedSec=1, ageSec=0)
    await (await server.connect(owner)).start_session(station.id)
    await seed_station(server, station, events=[("bark", 600)], intervals=[(3600, 1800)])
    await station_socket.request("event", **create_event_fields(eventType="meow"))
    await add_videos(server, station)
    await add_preferences(server, owner, station)
    await create_pet(server, owner)
    await server.create_pairing_code(owner)
    await server.advance_clock(30)
    await server.obtain_code(email)
    return owner


async def delete_account(server, owner):
    assert (await server.http.delete("/account", headers=owner.headers)).status_code == 204


async def test_deletion_empties_every_table(server):
    owner = await populate_account(server, EMAIL)
    unpopulated_tables = [name for name, count in count_rows_by_table(server).items() if not count]
    assert unpopulated_tables == []
    await delete_account(server, owner)
    assert [name for name, count in count_rows_by_table(server).items() if count] == []


async def test_deletion_removes_every_file(server, storage_directory):
    owner = await populate_account(server, EMAIL)
    assert len(list_files(storage_directory)) == 2
    await delete_account(server, owner)
    assert list_files(storage_directory) == []


async def test_deletion_keeps_data_of_other_account(server, storage_directory):
    await populate_account(server, "other@example.com")
    expected_counts, expected_files = count_rows_by_table(server), list_files(storage_directory)
    await delete_account(server, await populate_account(server, EMAIL))
    assert count_rows_by_table(server) == expected_counts
    assert list_files(storage_directory) == expected_files


async def test_deletion_closes_every_socket(server, owner, viewer_socket, station_socket):
    await delete_account(server, owner)
    assert (await viewer_socket.receive("account_deleted"))["accountId"] == owner.user_id
    assert await viewer_socket.receive_close_code() == 4401
    assert await station_socket.receive_close_code() == 4401


async def test_station_that_was_offline_is_refused(server, owner, station):
    await delete_account(server, owner)
    station_socket = await server.open_socket(station.token)
    assert await station_socket.receive_close_code() == 4401


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_token_of_deleted_account_is_refused(server, owner, method):
    await delete_account(server, owner)
    response = await server.http.request(method, "/account", headers=owner.headers)
    assert get_error(response) == (401, "unauthorized")


async def test_same_email_starts_new_free_account(server, owner):
    await server.set_plan("premium")
    await delete_account(server, owner)
    account = await get_account(server, await server.sign_in())
    assert account["id"] != owner.user_id
    assert account["plan"] == "free"
