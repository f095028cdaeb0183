from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.email_code import EmailCode
from serata.models.user import AuthSession, Language, UserStatus
from serata.services.passwords import verify_password
from serata.services.sessions import delete_expired_sessions, start_session
from tests.support.accounts import get_wrong_code, read_emailed_code
from tests.support.client import ApiClient, get_error, get_field_errors, run_job
from tests.support.concurrency import run_in_parallel
from tests.support.factories import PASSWORD, create_user, list_notification_kinds
from tests.support.mail import deliver_emails

EMAIL = "ana@example.com"
NEW_PASSWORD = "a brand new password"


@pytest.fixture
def user(app):
    return create_user(email=EMAIL)


@pytest.fixture
def phone(client, user):
    return client.sign_in(user)


def log_in(client, password, email=EMAIL):
    return client.post("/auth/login", {"email": email, "password": password})


def request_reset(client, email=EMAIL):
    return client.post("/auth/password-reset/code", {"email": email})


def request_reset_code(client):
    request_reset(client)
    return read_emailed_code()


def reset_password(client, code, email=EMAIL, address="127.0.0.1"):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.send_request(
        "POST", "/auth/password-reset", json=body, environ_base={"REMOTE_ADDR": address}
    )


def build_wrong_guesses(client, code, count):
    """Return guesses from different networks, which the rate limit does not stop."""
    return [
        partial(reset_password, client, get_wrong_code(code), address=f"203.0.113.{index}")
        for index in range(count)
    ]


def confirm_email(client, code):
    return client.post("/me/email/confirmation", {"code": code})


def test_password_change_revokes_only_the_other_sessions(client, user, phone):
    tablet = client.sign_in(user)

    phone.put("/me/password", {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD})

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (200, 401)
    assert log_in(client, NEW_PASSWORD).status_code == 200
    assert list_notification_kinds(user) == ["password_changed"]


def test_password_change_returns_422_for_a_wrong_password(phone):
    response = phone.put("/me/password", {"currentPassword": "no", "newPassword": NEW_PASSWORD})

    assert response.status_code == 422
    assert get_field_errors(response) == {"currentPassword": "wrong_password"}


def test_reset_signs_in_and_revokes_every_earlier_session(app, client, phone):
    session = reset_password(client, request_reset_code(client)).json

    assert ApiClient(app, session["token"]).get("/me").json["emailConfirmed"] is True
    assert phone.get("/me").status_code == 401
    assert log_in(client, NEW_PASSWORD).status_code == 200


def test_login_is_refused_if_the_password_is_reset_while_it_is_being_checked(
    client, user, monkeypatch
):
    code = request_reset_code(client)

    def verify_during_reset(password, password_hash):
        reset_password(client, code)
        return verify_password(password, password_hash)

    monkeypatch.setattr("serata.services.registration.verify_password", verify_during_reset)

    assert get_error(log_in(client, PASSWORD)) == (422, "invalid_credentials")


def test_reset_email_is_in_the_users_language(client, user):
    user.language = Language.RO

    request_reset(client)

    assert [message["Subject"] for message in deliver_emails()] == ["Resetează-ți parola"]


def test_reset_accepts_a_code_typed_in_groups(client, user):
    code = request_reset_code(client)

    assert reset_password(client, f" {code[:3]} {code[3:]}").status_code == 200


def test_reset_answers_alike_for_an_unknown_address(client, user):
    wrong_code = get_wrong_code(request_reset_code(client))

    assert request_reset(client, "nobody@example.com").status_code == 204
    assert deliver_emails() == []
    assert (
        reset_password(client, wrong_code, "nobody@example.com").json
        == reset_password(client, wrong_code).json
    )


def test_deleted_account_gets_no_reset_code(client, user):
    user.status = UserStatus.DELETED

    request_reset(client)

    assert deliver_emails() == []


@pytest.mark.parametrize(
    ("age", "expected_status"),
    [(timedelta(minutes=15, seconds=-1), 200), (timedelta(minutes=15), 422)],
)
def test_code_lasts_15_minutes(client, clock, user, age, expected_status):
    code = request_reset_code(client)
    clock.advance_time(age)

    assert reset_password(client, code).status_code == expected_status


def test_code_works_once_among_parallel_requests(client, user):
    code = request_reset_code(client)

    responses = run_in_parallel([partial(reset_password, client, code)] * 5)

    assert sorted(response.status_code for response in responses) == [200, 422, 422, 422, 422]


def test_repeated_request_sends_one_code(client, user):
    request_reset(client)
    request_reset(client)

    assert len(deliver_emails()) == 1


@pytest.mark.parametrize(
    ("guess_count", "delay", "expected_status"),
    [(9, timedelta(hours=23), 200), (10, timedelta(hours=23), 422), (10, timedelta(days=1), 200)],
)
def test_ten_wrong_guesses_block_new_codes_for_a_day(
    client, clock, user, guess_count, delay, expected_status
):
    for send_guess in build_wrong_guesses(client, request_reset_code(client), guess_count):
        send_guess()
    clock.advance_time(delay)

    assert reset_password(client, request_reset_code(client)).status_code == expected_status


def test_parallel_wrong_guesses_are_each_counted_up_to_the_limit(client, user):
    run_in_parallel(build_wrong_guesses(client, request_reset_code(client), 20))

    assert db.session.scalar(select(EmailCode.wrong_guess_count)) == 10


def test_emailed_code_confirms_the_address(phone):
    phone.post("/me/email/code")

    assert confirm_email(phone, read_emailed_code()).json["emailConfirmed"] is True


def test_wrong_code_does_not_confirm_the_address(phone):
    phone.post("/me/email/code")

    response = confirm_email(phone, get_wrong_code(read_emailed_code()))

    assert get_field_errors(response) == {"code": "invalid_code"}


def test_confirmation_code_does_not_reset_the_password(client, phone):
    phone.post("/me/email/code")

    assert get_error(reset_password(client, read_emailed_code())) == (422, "invalid_code")


def test_corrected_address_is_unconfirmed_and_gets_a_code(phone):
    phone.post("/me/email/code")
    confirm_email(phone, read_emailed_code())

    me = phone.put("/me/email", {"email": " Ana.Pop@example.com", "password": PASSWORD}).json

    assert (me["email"], me["emailConfirmed"]) == ("ana.pop@example.com", False)
    assert [message["To"] for message in deliver_emails()] == ["ana.pop@example.com"]


def test_correcting_the_address_revokes_codes_sent_to_the_old_one(client, phone):
    code = request_reset_code(client)

    phone.put("/me/email", {"email": "ana.pop@example.com", "password": PASSWORD})

    assert reset_password(client, code, "ana.pop@example.com").status_code == 422


@pytest.mark.parametrize(
    ("body", "expected_errors"),
    [
        ({"email": "taken@example.com", "password": PASSWORD}, {"email": "email_taken"}),
        ({"email": "free@example.com", "password": "no"}, {"password": "wrong_password"}),
    ],
)
def test_email_correction_names_the_refused_field(phone, body, expected_errors):
    create_user(email="taken@example.com")

    assert get_field_errors(phone.put("/me/email", body)) == expected_errors


def test_cleanup_deletes_only_expired_sessions(clock, user):
    start_session(user.id)
    clock.advance_time(timedelta(days=1))
    start_session(user.id)
    clock.advance_time(timedelta(days=29))

    run_job(delete_expired_sessions)

    remaining_expiry = db.session.scalars(select(AuthSession.expires_at)).one()
    assert remaining_expiry == clock.get_time() + timedelta(days=1)
