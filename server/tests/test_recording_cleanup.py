import os
import time

import pytest

from sunpatch.recordings.cleanup import ORPHAN_MIN_AGE_SEC, run_cleanup
from tests.support.recordings import (
    create_clip_url,
    download,
    list_files,
    list_segments,
    read_codecs,
    request_timeline,
    store_clip,
    upload_segment,
)
from tests.support.socket import create_id

DAY_SEC = 24 * 3600


@pytest.fixture(autouse=True)
async def premium_plan(server, owner):
    await server.set_plan("premium")


def make_old(path):
    modified_at = time.time() - ORPHAN_MIN_AGE_SEC - 1
    os.utime(path, (modified_at, modified_at))


def create_file(directory, name="file.mp4"):
    directory.mkdir(exist_ok=True)
    (directory / name).touch()
    return directory / name


async def test_segment_is_kept_for_14_days(server, owner, station):
    await upload_segment(server, station)
    await server.advance_clock(14 * DAY_SEC - 3600)
    await run_cleanup(server.context)
    assert len(list_files(server)) == 1

    await server.advance_clock(3600)
    await run_cleanup(server.context)
    assert list_files(server) == []
    assert (await request_timeline(server, owner, station)).json()["latestEndMs"] is None


async def test_expired_segment_is_hidden_before_cleanup(server, owner, station):
    await upload_segment(server, station)
    [segment] = await list_segments(server, owner, station)
    await server.advance_clock(14 * DAY_SEC)
    time_range = {"start_ms": segment["startMs"], "end_ms": segment["endMs"]}
    assert await list_segments(server, owner, station, **time_range) == []


async def test_clip_outlives_its_segment(server, owner, station):
    clip = await store_clip(server, owner, station)
    for path in list_files(server):
        make_old(path)
    await server.advance_clock(15 * DAY_SEC)
    await run_cleanup(server.context)
    assert len(list_files(server)) == 1
    content = await download(server, await create_clip_url(server, owner, clip))
    assert read_codecs(content) == ["h264", "aac"]


async def test_deleting_station_deletes_only_its_files(server, owner, station):
    await upload_segment(server, await server.pair_station(owner))
    sibling_files = list_files(server)
    await store_clip(server, owner, station)
    await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    assert list_files(server) == sibling_files


async def test_deleting_account_deletes_its_files(server, owner, station):
    await store_clip(server, owner, station)
    await upload_segment(server, await server.pair_station(owner))
    await server.http.delete("/account", headers=owner.headers)
    assert list_files(server) == []


async def test_cleanup_deletes_what_a_crash_leaves(server, station, storage_directory):
    await upload_segment(server, station)
    stored_files = list_files(server)
    for directory in (station.id, ".incoming", create_id()):
        create_file(storage_directory / directory)
    for path in list_files(server):
        make_old(path)
    await run_cleanup(server.context)
    assert list_files(server) == stored_files


async def test_cleanup_keeps_recent_and_foreign_files(server, station, storage_directory):
    create_file(storage_directory / station.id)
    create_file(storage_directory / ".incoming")
    make_old(create_file(storage_directory / "lost+found"))
    await run_cleanup(server.context)
    assert len(list_files(server)) == 3
