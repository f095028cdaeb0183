"""The dev entry: the API and the scheduled jobs in one process, on a seeded database.

Phones on the local network can reach it, so it has no debugger and no control routes.
"""

import logging

import click
from apscheduler.schedulers.background import BackgroundScheduler
from flask_cors import CORS
from werkzeug.serving import make_server

from dev.server import databases
from dev.server.dev_app import DATA_DIRECTORY, create_dev_app
from dev.server.fakes import FakeClock, FakeMailer
from dev.server.seed import seed_database
from dev.server.seed.context import LOGINS
from serata.job_runner import schedule_jobs


@click.command()
@click.option("--port", default=8000)
def start_dev_server(port: int) -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    database_url = databases.get_database_url()
    databases.create_database(database_url)
    clock, mailer = FakeClock(), FakeMailer()
    app = create_dev_app(
        database_url,
        clock=clock,
        mailer=mailer,
        upload_directory=DATA_DIRECTORY / "uploads" / str(database_url.database),
        public_url=f"http://localhost:{port}",
    )
    CORS(app)
    databases.migrate_database(app)
    if databases.is_disposable(database_url):
        if not databases.has_users(app):
            click.echo("Seeding the empty database…")
            seed_database(app, clock, mailer)
        _print_logins()
    mailer.prints_messages = True

    scheduler = BackgroundScheduler()
    schedule_jobs(app, scheduler)
    scheduler.start()
    server = make_server("0.0.0.0", port, app, threaded=True)
    click.echo(f"The API is listening on port {port}.")
    server.serve_forever()


def _print_logins() -> None:
    click.echo("Test logins:")
    for key, login in LOGINS.items():
        click.echo(f"  {key:<18} {login['email']:<28} {login['password']}")


if __name__ == "__main__":
    start_dev_server()
