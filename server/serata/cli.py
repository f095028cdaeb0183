"""The operator's `flask` commands."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from flask import Flask
from flask.cli import ScriptInfo, pass_script_info, with_appcontext
from pydantic import ValidationError

from serata import job_runner
from serata.database import db
from serata.errors import ApiError
from serata.models.city import City
from serata.models.user import Language, UserRole
from serata.schemas.auth import NewCredentials
from serata.schemas.cities import NewCity
from serata.services import cities
from serata.services.account_deletion import delete_account_by_email
from serata.services.reach import reset_reach
from serata.services.registration import register_user
from serata.services.search_index import queue_all_members


def register_commands(app: Flask) -> None:
    for command in (create_moderator, delete_account, add_city, rebuild_indexes, run_job):
        app.cli.add_command(command)


@click.command("create-moderator")
@click.argument("email")
@click.password_option()
@click.option("--language", type=click.Choice([item.value for item in Language]), default="en")
@with_appcontext
def create_moderator(email: str, password: str, language: str) -> None:
    """Create a moderator's account."""
    with _commit_or_report():
        credentials = NewCredentials(email=email, password=password)
        register_user(
            credentials.email, credentials.password, UserRole.MODERATOR, Language(language)
        )
    click.echo(f"Created moderator {credentials.email}.")


@click.command("delete-account")
@click.argument("email")
@click.confirmation_option(prompt="Deletion cannot be undone. Continue?")
@with_appcontext
def delete_account(email: str) -> None:
    """Delete the account of someone who asked for that by email."""
    with _commit_or_report():
        delete_account_by_email(email.strip().lower())
    click.echo(f"Deleted {email}.")


@click.command("add-city")
@click.argument("slug")
@click.option("--name", required=True, help="The name that users see, such as Lisboa.")
@click.option("--country-code", required=True, help="An ISO 3166-1 code, such as PT.")
@click.option("--time-zone", required=True, help="An IANA name, such as Europe/Lisbon.")
@click.option("--disclosure-hashtag", required=True, help="The first hashtag of every brief.")
@with_appcontext
def add_city(**values: str) -> None:
    """Open a new city. The app offers it without a release."""
    with _commit_or_report():
        city = NewCity.model_validate(values)
        if db.session.get(City, city.slug):
            raise click.ClickException(f"a city with slug={city.slug!r} already exists")
        cities.add_city(city)
    click.echo(f"Added {city.name} ({city.time_zone}).")


@click.command("rebuild-indexes")
@with_appcontext
def rebuild_indexes() -> None:
    """Repair the reach count and the member search. Stop the API and the scheduler first."""
    with _commit_or_report():
        reset_reach()
        queue_all_members()
    click.echo("Queued every member for the reach and search indexes. Start both processes.")


@click.command("run-job")
@click.argument("name")
@pass_script_info
def run_job(script_info: ScriptInfo, name: str) -> None:
    """Run one scheduled job now."""
    jobs = job_runner.load_jobs()
    if name not in jobs:
        raise click.BadParameter(f"expected one of {', '.join(sorted(jobs))}", param_hint="NAME")
    job_runner.run_job(script_info.load_app(), jobs[name])


@contextmanager
def _commit_or_report() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        problems = (f"{item['loc'][0]}: {item['msg']}" for item in error.errors())
        raise click.ClickException("; ".join(problems)) from error
    except ApiError as error:
        raise click.ClickException(str(error)) from error
    db.session.commit()
