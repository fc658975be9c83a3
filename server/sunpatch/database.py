from collections.abc import Iterable
from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    literal,
    make_url,
)
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

CONNECT_TIMEOUT_SEC = 5


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_name)s",
        }
    )
    # Enums are stored as their values in a varchar, so a new member needs no migration.
    type_annotation_map = {  # noqa: RUF012
        str: Text,
        datetime: DateTime(timezone=True),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


def match_any_id(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Unlike IN, this is one statement for any number of `ids`, so it is parsed only once."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def parse_database_url(database_url: str) -> URL:
    """Select psycopg for both `postgres://` and `postgresql://`."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        parse_database_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SEC},
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=10,
        pool_timeout=CONNECT_TIMEOUT_SEC,
    )
