import asyncio

import pytest

from sunpatch.pets.service import MAX_PET_COUNT
from tests.support.pets import create_pet, create_pet_fields, post_pet
from tests.support.server import get_error
from tests.support.socket import create_id


async def list_pets(server, owner):
    return (await server.http.get("/pets", headers=owner.headers)).json()


async def test_list_returns_pets_oldest_first(server, owner, station):
    first = await create_pet(server, owner, name=" Ziggy ", stationId=station.id)
    second = await create_pet(server, owner, species="cat", breed=None, breedId=None)
    assert first == create_pet_fields(id=first["id"], name="Ziggy", stationId=station.id)
    assert await list_pets(server, owner) == [first, second]


async def test_repeated_create_stores_one_pet(server, owner):
    pet_id = create_id()
    await create_pet(server, owner, id=pet_id)
    await create_pet(server, owner, id=pet_id, name="Bo")
    assert await list_pets(server, owner) == [create_pet_fields(id=pet_id, name="Bo")]


async def test_create_rejects_id_of_other_account(server, owner):
    pet = await create_pet(server, owner)
    other_owner = await server.sign_in("other@example.com")
    response = await post_pet(server, other_owner, id=pet["id"], name="Bo")
    assert get_error(response) == (404, "not_found")
    assert await list_pets(server, owner) == [pet]


async def test_replace_changes_every_field(server, owner, station):
    pet = await create_pet(server, owner, stationId=station.id)
    fields = create_pet_fields(
        name="Bo", species="cat", breed="Mix", breedId=None, size="small", brachycephalic=True
    )
    await server.http.put(f"/pets/{pet['id']}", json=fields, headers=owner.headers)
    assert await list_pets(server, owner) == [fields | {"id": pet["id"]}]


async def test_delete_removes_pet(server, owner):
    pet = await create_pet(server, owner)
    await server.http.delete(f"/pets/{pet['id']}", headers=owner.headers)
    assert await list_pets(server, owner) == []


async def test_deleting_station_keeps_its_pets(server, owner, station):
    pet = await create_pet(server, owner, stationId=station.id)
    await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    assert await list_pets(server, owner) == [pet | {"stationId": None}]


@pytest.mark.parametrize(
    "overrides",
    [
        {"name": " "},
        {"name": "a" * 31},
        {"name": "a\x00"},
        {"breed": "a" * 61},
        {"breedId": "not an id"},
        {"species": "parrot"},
        {"size": None},
    ],
)
async def test_create_rejects_field(server, owner, overrides):
    assert get_error(await post_pet(server, owner, **overrides)) == (400, "invalid_request")


async def test_create_rejects_station_of_other_account(server, station):
    other_owner = await server.sign_in("other@example.com")
    response = await post_pet(server, other_owner, stationId=station.id)
    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize(
    ("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("GET", "/outdoor-safety")]
)
async def test_other_account_cannot_use_pet(server, owner, method, suffix):
    pet = await create_pet(server, owner)
    other_owner = await server.sign_in("other@example.com")
    response = await server.http.request(
        method, f"/pets/{pet['id']}{suffix}", json=create_pet_fields(), headers=other_owner.headers
    )
    assert get_error(response) == (404, "not_found")
    assert await list_pets(server, other_owner) == []


async def test_concurrent_requests_cannot_exceed_pet_limit(server, owner):
    responses = await asyncio.gather(*(post_pet(server, owner) for _ in range(MAX_PET_COUNT + 1)))
    errors = [get_error(response) for response in responses if response.is_error]
    assert errors == [(409, "pet_limit_reached")]
