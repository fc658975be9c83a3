from sqlalchemy import Connection, NullPool, create_engine, text

from sunpatch.database import CONNECT_TIMEOUT_SEC, parse_database_url
from sunpatch.migrate import migrate_database

DEFAULT_DATABASE_URL = "postgresql:///sunpatch_dev"


def connect_to_cluster(database_url: str) -> Connection:
    """Connect to the maintenance database of the PostgreSQL server at `database_url`."""
    return create_engine(
        parse_database_url(database_url).set(database="postgres"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC},
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
    ).connect()


def create_database_if_missing(database_url: str) -> None:
    name = parse_database_url(database_url).database
    with connect_to_cluster(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if name and not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")


def prepare_database(database_url: str) -> None:
    create_database_if_missing(database_url)
    migrate_database(database_url)
