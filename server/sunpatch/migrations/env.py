from alembic import context
from sqlalchemy import NullPool, create_engine

import sunpatch.app  # noqa: F401 (registers every model on Base.metadata)
from sunpatch.database import Base, parse_database_url
from sunpatch.settings import DatabaseSettings, load_settings

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)

with create_engine(parse_database_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
