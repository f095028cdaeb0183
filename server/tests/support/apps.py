from contextlib import contextmanager

from dev.server import databases
from dev.server.dev_app import create_dev_app
from serata.database import db


@contextmanager
def open_test_app(database_url, revision="head", **options):
    """Yield an app on a new database at `revision`, and drop that database afterwards."""
    databases.drop_database(database_url)
    databases.create_database(database_url)
    app = create_dev_app(database_url, public_url="https://serata.example.com", **options)
    app.testing = True
    databases.migrate_database(app, revision)
    yield app
    with app.app_context():
        db.engine.dispose()
    databases.drop_database(database_url)
