import pytest

from tests.support.factories import PASSWORD

LISBON = {
    "--name": "Lisboa",
    "--country-code": "pt",
    "--time-zone": "Europe/Lisbon",
    "--disclosure-hashtag": "pub",
}


def run_command(app, *arguments, stdin=None):
    return app.test_cli_runner().invoke(args=list(arguments), input=stdin)


def create_moderator(app, email, password=PASSWORD):
    return run_command(app, "create-moderator", email, stdin=f"{password}\n{password}\n")


def add_city(app, slug="lisboa", overrides=None):
    options = [f"{name}={value}" for name, value in (LISBON | (overrides or {})).items()]
    return run_command(app, "add-city", slug, *options)


def test_created_moderator_signs_in_verified(app, client):
    create_moderator(app, "Mod@Example.com")

    session = client.post("/auth/login", {"email": "mod@example.com", "password": PASSWORD}).json
    assert (session["user"]["role"], session["user"]["status"]) == ("moderator", "verified")


def test_create_moderator_refuses_a_short_password(app):
    result = create_moderator(app, "mod@example.com", "short")

    assert "password: String should have at least 10 characters" in result.output


def test_migrations_add_the_launch_cities(client):
    assert [city["name"] for city in client.get("/cities").json["items"]] == [
        "Brașov",
        "București",
        "Cluj-Napoca",
        "Constanța",
        "Iași",
        "Timișoara",
    ]


def test_added_city_is_listed(app, client):
    add_city(app)

    assert {
        "slug": "lisboa",
        "name": "Lisboa",
        "countryCode": "PT",
        "timeZone": "Europe/Lisbon",
        "disclosureHashtag": "#pub",
    } in client.get("/cities").json["items"]


@pytest.mark.parametrize(
    ("option", "value", "expected_message"),
    [
        ("--time-zone", "Europe/Atlantis", "time_zone: invalid timezone"),
        ("--country-code", "Portugal", "'Portugal' is not an ISO 3166-1 alpha-2 code"),
        ("--disclosure-hashtag", "#two words", "disclosure_hashtag"),
    ],
)
def test_add_city_names_the_refused_value(app, option, value, expected_message):
    result = add_city(app, overrides={option: value})

    assert result.exit_code == 1
    assert expected_message in result.output


def test_add_city_refuses_an_existing_slug(app):
    assert "slug='iasi' already exists" in add_city(app, "iasi").output


def test_run_job_lists_the_jobs_for_an_unknown_name(app):
    assert "delete_unreferenced_uploads" in run_command(app, "run-job", "unknown").output
