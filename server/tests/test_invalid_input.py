import json

import pytest

from tests.support.server import EMAIL, get_error

JSON_HEADERS = {"Content-Type": "application/json"}
DEVICE = {"deviceName": "Pixel 9", "platform": "phone"}
BODY_BY_PATH = {
    "/auth/code": {"email": EMAIL, "locale": "en"},
    "/auth/verify": {"email": EMAIL, "code": "123456", "locale": "en", **DEVICE},
    "/pairing-codes/redeem": {"code": "123456", "name": "Kitchen", **DEVICE},
}


@pytest.mark.parametrize("character", ["\x00", "\ud800"], ids=["nul", "lone_surrogate"])
@pytest.mark.parametrize("path", BODY_BY_PATH)
async def test_unstorable_character_is_refused_in_every_field(server, path, character):
    body = BODY_BY_PATH[path]
    code_error = "invalid_code" if path == "/auth/verify" else "invalid_pairing_code"
    for field, value in body.items():
        content = json.dumps(body | {field: f"{value[0]}{character}{value[1:]}"})
        response = await server.http.post(path, content=content, headers=JSON_HEADERS)
        expected = {"email": "invalid_email", "code": code_error}.get(field, "invalid_request")
        assert get_error(response) == (400, expected), field


async def test_malformed_body_is_refused(server):
    for content in (b"", b"{", b"[]", b"\xff\xfe\xfd", b"[" * 10_000):
        response = await server.http.post("/auth/code", content=content, headers=JSON_HEADERS)
        assert get_error(response) == (400, "invalid_request"), content[:10]


async def test_oversized_body_is_refused(server):
    assert get_error(await server.request_code("a" * 20_000)) == (413, "payload_too_large")


async def test_oversized_chunked_body_is_refused(server):
    async def generate_chunks():
        for _ in range(20):
            yield b" " * 1000

    response = await server.http.post("/auth/code", content=generate_chunks(), headers=JSON_HEADERS)
    assert get_error(response) == (413, "payload_too_large")


async def test_unknown_path_has_error_body(server):
    response = await server.http.get("/missing")
    assert response.json() == {"code": "not_found", "message": "Not Found", "retryAfterSec": None}


async def test_unknown_method_has_error_body(server):
    assert get_error(await server.http.put("/health")) == (405, "invalid_request")


async def test_unexpected_exception_has_error_body(server, context, monkeypatch):
    async def raise_error(_):
        raise RuntimeError("private detail")

    monkeypatch.setattr(context.mail_sender, "send", raise_error)
    response = await server.request_code()
    assert get_error(response) == (500, "internal_error")
    assert "private detail" not in response.text


@pytest.mark.parametrize(
    ("frame", "expected_code"),
    [
        pytest.param("{", "invalid_message", id="not_json"),
        pytest.param("[]", "invalid_message", id="not_object"),
        pytest.param("[" * 10_000, "invalid_message", id="deeply_nested"),
        pytest.param('{"type": "access"}', "invalid_message", id="unknown_type"),
        pytest.param('{"type": "hello"}', "invalid_message", id="missing_field"),
        pytest.param('{"type": "\\u0000"}', "invalid_message", id="nul"),
        pytest.param('{"type": "\\ud800"}', "invalid_message", id="lone_surrogate"),
        pytest.param(
            '{"type": "heartbeat", "batteryPct": 101, "charging": true, "cameraAvailable": true}',
            "invalid_message",
            id="out_of_range",
        ),
        pytest.param(b'{"type": "ping"}', "invalid_message", id="binary"),
        pytest.param("é" * 40_000, "message_too_large", id="oversized"),
    ],
)
async def test_invalid_frame_gets_error_and_keeps_socket(station_socket, frame, expected_code):
    await station_socket.websocket.send(frame)
    [error] = await station_socket.drain()
    assert error["code"] == expected_code


async def test_frame_beyond_transport_limit_closes_only_its_socket(viewer_socket, station_socket):
    await viewer_socket.websocket.send("a" * (256 * 1024 + 1))
    # The server closes with 1009, but unread bytes can reset the connection first (1006).
    assert await viewer_socket.receive_close_code() in (1009, 1006)
    assert await station_socket.drain() == []
