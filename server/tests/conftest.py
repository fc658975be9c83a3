import os
from uuid import uuid4

import psycopg
import pytest

from dev.clock import AdjustableClock
from dev.database import DEFAULT_DATABASE_URL, connect_to_cluster, prepare_database
from sunpatch.context import Context
from sunpatch.database import parse_database_url
from sunpatch.settings import Settings
from tests.support.server import RecordingMailSender, run_server

CLUSTER_URL = os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


@pytest.fixture(scope="session")
def create_database_url():
    """Return a factory of URLs for databases that do not exist yet and are dropped at the end."""
    names = []

    def create_url():
        names.append(f"sunpatch_test_{uuid4().hex}")
        url = parse_database_url(CLUSTER_URL).set(drivername="postgresql", database=names[-1])
        return url.render_as_string(hide_password=False)

    yield create_url
    with connect_to_cluster(CLUSTER_URL) as connection:
        for name in names:
            connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def database_url(create_database_url):
    url = create_database_url()
    prepare_database(url)
    return url


@pytest.fixture(autouse=True)
def storage_directory(tmp_path, monkeypatch):
    """In the environment, so that a server in a subprocess uses it too."""
    directory = tmp_path / "storage"
    monkeypatch.setenv("STORAGE_DIRECTORY", str(directory))
    return directory


@pytest.fixture
def settings(database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute("DELETE FROM users; DELETE FROM sign_in_codes")
    return Settings(
        database_url=database_url,
        token_secret="0123456789abcdef" * 2,
        stun_urls=[],
        turn_urls=[],
    )


@pytest.fixture
def context(settings):
    return Context(settings, RecordingMailSender(), AdjustableClock())


@pytest.fixture
async def server(context):
    async with run_server(context) as client:
        yield client


@pytest.fixture
async def owner(server):
    return await server.sign_in()


@pytest.fixture
async def station(server, owner):
    return await server.pair_station(owner)


@pytest.fixture
async def viewer_socket(server, owner, station):
    return await server.connect(owner)


@pytest.fixture
async def station_socket(server, station):
    return await server.connect(station)
