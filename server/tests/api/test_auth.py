from datetime import timedelta

import pytest

from serata.models.user import UserStatus
from tests.support.client import ApiClient, get_error, get_field_errors
from tests.support.factories import PASSWORD, create_user


def register_account(client, **overrides):
    body = {"email": "ana@example.com", "password": PASSWORD, "role": "creator"}
    return client.post("/auth/register", body | overrides)


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", {"email": email, "password": password})


@pytest.fixture
def session_client(app, client):
    return ApiClient(app, log_in(client, create_user().email).json["token"])


def test_register_returns_a_token_for_a_pending_account(app, client):
    token = register_account(client).json["token"]

    assert ApiClient(app, token).get("/me").json["status"] == "pending"


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"role": "moderator"}, {"role": "invalid"}),
        ({"email": "ana@"}, {"email": "invalid"}),
        ({"email": None}, {"email": "required"}),
        ({"password": "x" * 9}, {"password": "too_short"}),
        ({"password": "x" * 129}, {"password": "too_long"}),
    ],
)
def test_register_names_the_refused_field(client, overrides, expected_errors):
    assert get_field_errors(register_account(client, **overrides)) == expected_errors


def test_register_refuses_an_email_that_differs_only_in_case(client):
    create_user(email="ana@example.com")

    response = register_account(client, email="Ana@Example.com")

    assert get_field_errors(response) == {"email": "email_taken"}


def test_register_accepts_an_email_that_differs_by_an_accent(client):
    create_user(email="stefan@example.com")

    assert register_account(client, email="ștefan@example.com").status_code == 200


def test_login_ignores_case_and_surrounding_space_in_the_email(client):
    create_user(email="ana@example.com")

    assert log_in(client, "  ANA@example.com ").status_code == 200


def test_login_accepts_a_password_in_either_unicode_form(client):
    register_account(client, password="parolă sigură")

    assert log_in(client, "ana@example.com", "parola\u0306 sigura\u0306").status_code == 200


def test_login_answers_alike_for_a_wrong_password_and_an_unknown_email(client):
    wrong_password = log_in(client, create_user().email, "another password")
    unknown_email = log_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (422, "invalid_credentials")
    assert wrong_password.json == unknown_email.json


@pytest.mark.parametrize(
    ("password", "expected_code"),
    [(PASSWORD, "account_deleted"), ("another password", "invalid_credentials")],
)
def test_login_reports_deletion_only_after_the_correct_password(client, password, expected_code):
    user = create_user(status=UserStatus.DELETED)

    assert log_in(client, user.email, password).json["code"] == expected_code


@pytest.mark.parametrize("token", ["garbage", "a.b.c", "é"])
def test_malformed_token_returns_401(app, token):
    assert get_error(ApiClient(app, token).get("/me")) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=30, seconds=-1), 200), (timedelta(days=30), 401)]
)
def test_token_lasts_30_days(session_client, clock, age, expected_status):
    clock.advance_time(age)

    assert session_client.get("/me").status_code == expected_status


def test_refresh_extends_the_session(app, session_client, clock):
    clock.advance_time(timedelta(days=29))
    token = session_client.post("/auth/refresh").json["token"]
    clock.advance_time(timedelta(days=29))

    assert ApiClient(app, token).get("/me").status_code == 200


def test_logout_revokes_the_token(session_client):
    session_client.post("/auth/logout")

    assert session_client.get("/me").status_code == 401


def test_logout_keeps_the_accounts_other_sessions(client):
    user = create_user()
    phone, tablet = client.sign_in(user), client.sign_in(user)

    phone.post("/auth/logout")

    assert tablet.get("/me").status_code == 200
