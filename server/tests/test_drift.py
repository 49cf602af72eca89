import flask_migrate
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.export_openapi import OPENAPI_PATH, render_openapi_document
from heirwell.database import Base


def test_openapi_file_matches_the_routes(app):
    is_current = OPENAPI_PATH.read_text() == render_openapi_document(app)

    assert is_current, "openapi.json is stale: run `npm run api:generate`"


def test_migrations_match_the_models(database):
    assert compare_metadata(MigrationContext.configure(database), Base.metadata) == []


def test_migrations_downgrade_to_an_empty_schema(app, database):
    with app.app_context():
        flask_migrate.downgrade(revision="base")
        table_names = inspect(database).get_table_names()
        flask_migrate.upgrade()

    assert table_names == ["alembic_version"]
