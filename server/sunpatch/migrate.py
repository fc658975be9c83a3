"""The operator's command: `python -m sunpatch.migrate`. It needs only DATABASE_URL."""

from alembic import command
from alembic.config import Config

from sunpatch.logs import configure_logging
from sunpatch.settings import DatabaseSettings, load_settings


def create_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "sunpatch:migrations")
    return config


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


if __name__ == "__main__":
    configure_logging()
    migrate_database(load_settings(DatabaseSettings).database_url)
