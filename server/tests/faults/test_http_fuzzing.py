"""Schemathesis against every route of openapi.json: no 5xx, and each response fits the schema."""

import json
from pathlib import Path

import pytest
import requests
import schemathesis
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.clock import AdjustableClock
from dev.controls import RAISED_RATE_LIMITS
from dev.forecast import FixedForecastSource
from sunpatch.context import Context
from tests.support.events import seed_station
from tests.support.fuzzing import check_property
from tests.support.plans import MONTHLY, Store
from tests.support.recordings import create_video, get_clip_path, list_segments, store_clip
from tests.support.server import EMAIL, RecordingMailSender

EXAMPLE_COUNT = 20
SCHEMA = schemathesis.openapi.from_path(
    Path(__file__).parents[2] / "openapi.json",
    # A generated Authorization header would end most requests at 401.
    config=schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}}),
)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
TOKEN_REVOKING_LABELS = {"POST /auth/sign-out", "DELETE /account"}
UPLOAD_LABEL = "PUT /stations/{id}/recordings/{segmentId}"
STATION_LABELS = {UPLOAD_LABEL, "PATCH /stations/{id}", "DELETE /stations/{id}"}
LABELS = sorted(
    {result.ok().label for result in SCHEMA.get_all_operations()} - TOKEN_REVOKING_LABELS
)
# Three of four generated values are replaced, so that most requests reach the route's logic.
IS_REPLACED = st.sampled_from([True, True, True, False])


@pytest.fixture
def context(settings):
    clock = AdjustableClock()
    forecast_source = FixedForecastSource(clock)
    return Context(
        settings, RecordingMailSender(), clock, RAISED_RATE_LIMITS, forecast_source=forecast_source
    )


async def create_resources(server, owner, station, path):
    """Fill a Premium account, and return valid values by the name of a parameter or field."""

    async def send_request(method, url, body=None):
        response = await server.http.request(method, url, json=body, headers=owner.headers)
        return response.raise_for_status().json()

    await server.set_plan("premium")
    await seed_station(server, station, events=[("bark", 600)], intervals=[(3600, None)])
    station_path = f"/stations/{station.id}"
    await send_request("PUT", f"{station_path}/location", {"latitude": 52.5, "longitude": 13.4})
    pet_fields = {"name": "Biscuit", "species": "dog", "breed": None, "breedId": None}
    pet_fields |= {"size": "small", "brachycephalic": False, "stationId": station.id}
    schedule_fields = {"days": [1], "start": "08:00", "end": "17:00", "enabled": True}
    pairing_code = await server.create_pairing_code(owner)
    clip = await store_clip(server, owner, station)
    [segment] = await list_segments(server, owner, station)
    token_path = get_clip_path(clip) if "{clipId}" in path else f"{station_path}/recordings"
    server.context.clock.advance(60)
    id_by_collection = {
        "stations": station.id,
        "account": (await server.sign_in()).id,
        "pairing-codes": pairing_code["id"],
        "pets": (await send_request("POST", "/pets", pet_fields))["id"],
        "schedules": (
            await send_request("POST", "/schedules", schedule_fields | {"stationId": station.id})
        )["id"],
    }
    return {
        "id": id_by_collection.get(path.split("/")[1]),
        "stationId": station.id,
        "segmentId": segment["id"],
        "clipId": clip["id"],
        "token": (await send_request("POST", f"{token_path}/playback-token"))["token"],
        "startMs": clip["startMs"],
        "endMs": clip["endMs"],
        "startedAtMs": clip["startMs"],
        "sentAtMs": clip["endMs"],
        "email": EMAIL,
        "code": pairing_code["code"],
        "timeZone": "Pacific/Kiritimati",
        "receipt": json.dumps(Store(server).create_receipt(MONTHLY)),
    }


@st.composite
def generate_case(draw, operation, valid_values):
    case = draw(st.one_of([operation.as_strategy(generation_mode=mode) for mode in GenerationMode]))
    for fields in (case.path_parameters, case.query, case.body):
        if isinstance(fields, dict):
            for name in sorted(fields.keys() & valid_values.keys()):
                if draw(IS_REPLACED):
                    fields[name] = valid_values[name]
    return case


@pytest.mark.parametrize("label", LABELS)
async def test_route_conforms_to_schema(server, owner, station, label):
    operation = SCHEMA.find_operation_by_label(label)
    valid_values = await create_resources(server, owner, station, operation.path)
    devices = [owner, station] if label in STATION_LABELS else [owner]
    upload_bodies = st.just(create_video()) | st.binary()
    statuses = set()

    def check_example(example):
        case, device, upload_body = example
        options = {"data": upload_body} if label == UPLOAD_LABEL else {}
        response = case.call(
            base_url=str(server.http.base_url), session=session, headers=device.headers, **options
        )
        statuses.add(response.status_code)
        case.validate_response(response, checks=CHECKS)

    with requests.Session() as session:
        session.trust_env = False
        examples = st.tuples(
            generate_case(operation, valid_values), st.sampled_from(devices), upload_bodies
        )
        await check_property(examples, check_example, EXAMPLE_COUNT)
    assert statuses - {401, 403, 404}, "No request passed authorization"
