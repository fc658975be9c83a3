import pytest
from sqlalchemy import select

from sunpatch.alerts.models import DeviceTokenRow
from tests.support.alerts import register_token, set_toggle
from tests.support.server import get_error

DEFAULT_TYPES = ["bark", "meow", "crash", "offline", "battery_low"]


async def get_enabled_types(server, owner):
    return (await server.http.get("/alert-settings", headers=owner.headers)).json()["enabledTypes"]


async def list_tokens(context):
    async with context.database() as database:
        rows = await database.scalars(select(DeviceTokenRow))
    return [(row.token, str(row.user_id), str(row.device_id)) for row in rows]


async def test_new_account_has_default_toggles(server, owner):
    assert await get_enabled_types(server, owner) == DEFAULT_TYPES


async def test_toggle_changes_only_its_type(server, owner):
    for enabled in (False, True):
        await set_toggle(server, owner, "motion", enabled)
    assert await get_enabled_types(server, owner) == ["motion", *DEFAULT_TYPES]


async def test_toggle_is_sent_to_viewers(server, owner, viewer_socket):
    response = await set_toggle(server, owner, "bark", False)
    assert response.json() == {"enabledTypes": DEFAULT_TYPES[1:]}
    assert (await viewer_socket.receive("alert_settings"))["settings"] == response.json()


async def test_toggle_does_not_affect_another_account(server, owner):
    await set_toggle(server, await server.sign_in("other@example.com"), "bark", False)
    assert await get_enabled_types(server, owner) == DEFAULT_TYPES


async def test_toggle_of_unknown_type_is_refused(server, owner):
    assert get_error(await set_toggle(server, owner, "howl", True)) == (400, "invalid_request")


async def test_registration_replaces_token_of_device(server, context, owner):
    for token in ("first", "second", "second"):
        (await register_token(server, owner, token)).raise_for_status()
    assert await list_tokens(context) == [("second", owner.user_id, owner.id)]


async def test_registration_tells_whether_push_is_on(server, context, owner):
    assert (await register_token(server, owner, "a1")).json() == {"pushEnabled": True}
    context.push.sender = None
    assert (await register_token(server, owner, "a1")).json() == {"pushEnabled": False}


async def test_token_moves_to_account_that_registered_it_last(server, context, owner):
    other_owner = await server.sign_in("other@example.com")
    await register_token(server, owner, "a1")
    await register_token(server, other_owner, "a1")
    assert await list_tokens(context) == [("a1", other_owner.user_id, other_owner.id)]


@pytest.mark.parametrize(
    ("method", "path"),
    [("DELETE", "/device-token"), ("POST", "/auth/sign-out"), ("DELETE", "/account")],
)
async def test_token_is_removed(server, context, owner, method, path):
    other_owner = await server.sign_in("other@example.com")
    await register_token(server, owner, "a1")
    await register_token(server, other_owner, "b2")
    await server.http.request(method, path, headers=owner.headers)
    assert await list_tokens(context) == [("b2", other_owner.user_id, other_owner.id)]


@pytest.mark.parametrize(
    ("token", "platform"), [("", "ios"), ("a" * 1025, "ios"), ("a/b", "ios"), ("a1", "web")]
)
async def test_invalid_token_is_refused(server, owner, token, platform):
    response = await register_token(server, owner, token, platform)
    assert get_error(response) == (400, "invalid_request")
