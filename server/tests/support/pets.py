LOCATION = {"latitude": 52.52, "longitude": 13.4}


def create_pet_fields(**overrides):
    fields = {"name": "Mochi", "species": "dog", "breed": "Beagle", "breedId": "beagle"}
    return fields | {"size": "medium", "brachycephalic": False, "stationId": None} | overrides


async def post_pet(server, owner, **overrides):
    body = create_pet_fields(**overrides)
    return await server.http.post("/pets", json=body, headers=owner.headers)


async def create_pet(server, owner, **overrides):
    return (await post_pet(server, owner, **overrides)).raise_for_status().json()
