import json
from io import StringIO

from alembic import command

from dev.database import create_alembic_config, prepare_database
from sunpatch.database import parse_database_url
from sunpatch.export_openapi import OPENAPI_PATH, create_openapi_document
from sunpatch.i18n import Locale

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
    assert names == ["AccountUpdate", "StationUpdate", "VerifyRequest"]


def test_there_are_34_locales():
    assert len(Locale) == 34
