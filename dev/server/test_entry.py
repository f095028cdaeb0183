"""The server of the acceptance and browser tests: loopback only, with control routes.

No scheduler runs. A test runs the jobs that it needs, by name.
"""

import logging
import signal
import sys
from contextvars import Context
from datetime import datetime
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from flask import Flask, request
from flask_cors import CORS
from werkzeug.serving import make_server

from dev.server import databases
from dev.server.dev_app import create_dev_app
from dev.server.fakes import FakeClock, FakeMailer, get_text_body
from dev.server.seed import seed_database
from serata.database import db
from serata.job_runner import load_jobs, run_job
from serata.models.user import Language, UserRole
from serata.services.registration import register_user

NO_CONTENT = ("", HTTPStatus.NO_CONTENT)


def register_control_routes(app: Flask, clock: FakeClock, mailer: FakeMailer) -> None:
    @app.post("/test/reset")
    def reset_state() -> tuple[str, int]:
        databases.delete_all_records(app)
        clock.set_time(None)
        mailer.messages.clear()
        return NO_CONTENT

    @app.post("/test/seed")
    def seed_demo_data() -> tuple[str, int]:
        # In an empty context, each of the seed's requests gets a session of its own.
        Context().run(seed_database, app, clock, mailer)
        return NO_CONTENT

    @app.put("/test/clock")
    def set_clock() -> tuple[str, int]:
        clock.set_time(datetime.fromisoformat(request.get_json()["now"]))
        return NO_CONTENT

    @app.post("/test/moderators")
    def create_moderator() -> tuple[str, int]:
        body = request.get_json()
        register_user(body["email"], body["password"], UserRole.MODERATOR, Language.EN)
        db.session.commit()
        return NO_CONTENT

    @app.post("/test/jobs/<name>")
    def run_named_job(name: str) -> tuple[str, int]:
        run_job(app, load_jobs()[name])
        return NO_CONTENT

    @app.get("/test/mailbox")
    def list_messages() -> list[dict[str, str]]:
        return [
            {"to": message["To"], "subject": message["Subject"], "text": get_text_body(message)}
            for message in mailer.messages
        ]


@click.command()
@click.option("--port", required=True, type=int)
@click.option("--database", required=True, help="Dropped and rebuilt; must end in _test.")
def start_test_server(port: int, database: str) -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    # SystemExit unwinds the `with` below, which removes the uploads.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    database_url = databases.get_database_url(database)
    databases.drop_database(database_url)
    databases.create_database(database_url)
    clock, mailer = FakeClock(), FakeMailer()
    with TemporaryDirectory() as upload_directory:
        app = create_dev_app(
            database_url,
            clock=clock,
            mailer=mailer,
            upload_directory=Path(upload_directory),
            public_url=f"http://127.0.0.1:{port}",
        )
        CORS(app)
        register_control_routes(app, clock, mailer)
        databases.migrate_database(app)
        make_server("127.0.0.1", port, app, threaded=True).serve_forever()


if __name__ == "__main__":
    start_test_server()
