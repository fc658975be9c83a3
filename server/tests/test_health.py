from sunpatch.database import create_database_engine
from tests.support.server import find_free_port, get_error


def disconnect_database(context):
    url = f"postgresql://127.0.0.1:{find_free_port()}/sunpatch"
    context.database.configure(bind=create_database_engine(url))


async def test_ready_succeeds_with_database(server):
    assert (await server.http.get("/ready")).status_code == 200


async def test_ready_fails_without_database(server):
    disconnect_database(server.context)
    assert get_error(await server.http.get("/ready")) == (503, "database_unavailable")


async def test_health_succeeds_without_database(server):
    disconnect_database(server.context)
    assert (await server.http.get("/health")).status_code == 200
