from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from serata.database import db
from serata.http.openapi import render_openapi_document
from serata.openapi import OPENAPI_PATH


def test_openapi_file_matches_the_routes(app):
    is_current = OPENAPI_PATH.read_text(encoding="utf-8") == render_openapi_document(app)

    assert is_current, "openapi.json is out of date: run `npm run generate:api`"


def test_migrations_match_the_models(app):
    assert compare_metadata(MigrationContext.configure(db.session.connection()), db.metadata) == []
