import logging

import pytest

from dev.controls import grant_plan
from sunpatch.accounts.schemas import Plan
from sunpatch.recordings.playback import TOKEN_LIFETIME_SEC
from tests.support.recordings import (
    create_clip_url,
    create_segment_url,
    download,
    get_clip_path,
    list_files,
    request_timeline,
    save_clip,
    store_clip,
    upload_segment,
)
from tests.support.server import get_error


@pytest.fixture(autouse=True)
async def premium_plan(server, owner):
    await server.set_plan("premium")


@pytest.fixture
async def url(server, owner, station):
    await upload_segment(server, station)
    return await create_segment_url(server, owner, station)


def replace_token(url, token):
    return f"{url.partition('?')[0]}?token={token}"


def get_token(url):
    return url.partition("token=")[2]


async def test_range_request_returns_part_of_file(server, url):
    response = await server.http.get(url, headers={"Range": "bytes=100-199"})
    assert (response.status_code, response.headers["Content-Type"]) == (206, "video/mp4")
    assert response.content == (await download(server, url))[100:200]


async def test_url_expires(server, url):
    await server.advance_clock(TOKEN_LIFETIME_SEC)
    assert get_error(await server.http.get(url)) == (403, "forbidden")


async def test_sign_out_revokes_url(server, owner, url):
    await server.http.post("/auth/sign-out", headers=owner.headers)
    assert get_error(await server.http.get(url)) == (403, "forbidden")


async def test_other_tokens_do_not_open_video(server, owner, station, url):
    for token in ("", "text", owner.token, station.token):
        assert get_error(await server.http.get(replace_token(url, token))) == (403, "forbidden")


async def test_playback_token_is_not_bearer_token(server, url):
    headers = {"Authorization": f"Bearer {get_token(url)}"}
    assert get_error(await server.http.get("/stations", headers=headers)) == (401, "unauthorized")


async def test_clip_token_does_not_open_segments(server, owner, station, url):
    clip_url = await create_clip_url(server, owner, await store_clip(server, owner, station))
    response = await server.http.get(replace_token(url, get_token(clip_url)))
    assert get_error(response) == (403, "forbidden")


async def test_url_is_not_logged(server, url, caplog):
    with caplog.at_level(logging.INFO):
        await download(server, url)
    server_records = [record for record in caplog.records if not record.name.startswith("httpx")]
    assert not any(get_token(url) in record.getMessage() for record in server_records)


async def test_missing_file_is_not_found(server, url):
    list_files(server)[0].unlink()
    assert get_error(await server.http.get(url)) == (404, "not_found")


async def test_downgrade_closes_recordings(server, owner, station):
    await server.set_plan("free")
    token_url = f"/stations/{station.id}/recordings/playback-token"
    for response in (
        await request_timeline(server, owner, station),
        await server.http.post(token_url, headers=owner.headers),
        await save_clip(server, owner, station, 1000, 2000),
    ):
        assert get_error(response) == (403, "premium_required")


async def test_other_premium_account_reaches_nothing(server, owner, station, url):
    clip = await store_clip(server, owner, station)
    other_owner = await server.sign_in("other@example.com")
    await grant_plan(server.context, "other@example.com", Plan.PREMIUM)
    headers = other_owner.headers
    for response in (
        await request_timeline(server, other_owner, station),
        await save_clip(server, other_owner, station, clip["startMs"], clip["endMs"], clip["id"]),
        await server.http.post(
            f"/stations/{station.id}/recordings/playback-token", headers=headers
        ),
        await server.http.post(f"{get_clip_path(clip)}/playback-token", headers=headers),
        await server.http.delete(get_clip_path(clip), headers=headers),
    ):
        assert get_error(response) == (404, "not_found")
    assert (await server.http.get("/clips", headers=headers)).json() == []


async def test_token_of_another_station_does_not_open_segment(server, owner, url):
    sibling = await server.pair_station(owner)
    await upload_segment(server, sibling)
    sibling_token = get_token(await create_segment_url(server, owner, sibling))
    assert get_error(await server.http.get(replace_token(url, sibling_token))) == (403, "forbidden")
