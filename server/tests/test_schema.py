import json
from io import StringIO
from uuid import uuid4

import psycopg
from alembic import command

from dev.database import create_database_if_missing, prepare_database
from sunpatch.accounts.service import get_account
from sunpatch.context import Context
from sunpatch.database import parse_database_url
from sunpatch.export_openapi import OPENAPI_PATH, create_openapi_document
from sunpatch.i18n import Locale
from sunpatch.migrate import create_alembic_config
from tests.support.server import RecordingMailSender

SCHEMAS = create_openapi_document()["components"]["schemas"]


def test_migrations_match_models_after_downgrade_and_upgrade(create_database_url):
    database_url = create_database_url()
    prepare_database(database_url)
    config = create_alembic_config(database_url)
    config.stdout = StringIO()
    command.downgrade(config, "base")
    command.upgrade(config, "head")
    command.check(config)
    assert "No new upgrade operations" in config.stdout.getvalue()


async def test_talkback_migration_keeps_existing_account(create_database_url, settings):
    database_url, user_id = create_database_url(), uuid4()
    create_database_if_missing(database_url)
    command.upgrade(create_alembic_config(database_url), "0001")
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "INSERT INTO users VALUES (%s, 'old@example.com', 'free', 'de', now())", [user_id]
        )
    prepare_database(database_url)
    settings.database_url = database_url
    context = Context(settings, RecordingMailSender())
    account = await get_account(context, user_id)
    await context.engine.dispose()
    assert (account.email, account.locale, account.time_zone) == ("old@example.com", "de", "UTC")
    assert account.talkback.remaining_sec == 300


def test_every_foreign_key_has_an_index(database_url):
    """Without one, each cascading delete scans the whole table."""
    with psycopg.connect(database_url) as connection:
        unindexed_keys = connection.execute("""
            SELECT conname FROM pg_constraint WHERE contype = 'f' AND NOT EXISTS (
                SELECT FROM pg_index
                WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
            )
        """)
        assert unindexed_keys.fetchall() == []


def test_postgres_scheme_selects_psycopg():
    assert parse_database_url("postgres://localhost/sunpatch").drivername == "postgresql+psycopg"


def test_openapi_file_is_current():
    assert json.loads(OPENAPI_PATH.read_text()) == create_openapi_document()


def test_only_listed_requests_have_optional_fields():
    names = [
        name
        for name, schema in SCHEMAS.items()
        if set(schema.get("properties", [])) != set(schema.get("required", []))
    ]
    assert names == [
        "AccountUpdate",
        "PetCreation",
        "ScheduleCreation",
        "StationUpdate",
        "VerifyRequest",
    ]


def test_there_are_34_locales():
    assert len(Locale) == 34
