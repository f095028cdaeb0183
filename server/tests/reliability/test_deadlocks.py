"""A request that MySQL rolls back to resolve a deadlock runs again."""

from functools import partial
from itertools import chain, repeat
from threading import Barrier
from unittest.mock import DEFAULT, Mock

import pytest
from pymysql.constants import CR, ER
from pymysql.err import OperationalError as DriverError
from sqlalchemy import delete, select
from sqlalchemy.exc import OperationalError

from serata.database import db, lock_record
from serata.models.moderator_action import ModeratorAction
from serata.models.user import AuthSession, User
from serata.services import credentials, suspension, tickets
from tests.support.client import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.factories import PASSWORD, create_creator, create_moderator
from tests.support.moderation import post_suspension, post_ticket
from tests.support.processes import TIMEOUT_SECONDS


@pytest.fixture
def caller(client):
    return client.sign_in(create_creator())


def inject_deadlock(monkeypatch, first_id, second_id):
    """Make the first suspension of each user, once it is written, wait for the other's lock."""
    other_id_by_id = {first_id: second_id, second_id: first_id}
    barrier = Barrier(2, timeout=TIMEOUT_SECONDS)
    record_action = suspension.record_moderator_action

    def record_then_lock(*arguments, affected_user_id, **options):
        record_action(*arguments, affected_user_id=affected_user_id, **options)
        if other_id := other_id_by_id.pop(affected_user_id, None):
            db.session.flush()
            barrier.wait()
            lock_record(User, other_id)

    monkeypatch.setattr(suspension, "record_moderator_action", record_then_lock)


def build_driver_error(error_number):
    return OperationalError(None, None, DriverError(error_number, ""))


def inject_errors(monkeypatch, module, name, error_numbers):
    """Make `module.name` raise each of `error_numbers` in turn, and then run normally."""
    side_effects = chain(map(build_driver_error, error_numbers), repeat(DEFAULT))
    monkeypatch.setattr(module, name, Mock(wraps=getattr(module, name), side_effect=side_effects))


def test_both_requests_of_a_deadlock_are_stored_once(monkeypatch, client):
    moderator = client.sign_in(create_moderator())
    user_ids = [create_creator().user_id, create_creator().user_id]
    inject_deadlock(monkeypatch, *user_ids)

    responses = run_in_parallel(
        [partial(post_suspension, moderator, user_id) for user_id in user_ids]
    )

    assert [response.status_code for response in responses] == [204, 204]
    assert sorted(db.session.scalars(select(ModeratorAction.affected_user_id))) == user_ids


def test_second_deadlock_returns_503(monkeypatch, caller):
    inject_errors(monkeypatch, tickets, "create_ticket", [ER.LOCK_DEADLOCK] * 2)

    assert get_error(post_ticket(caller)) == (503, "service_unavailable")


@pytest.mark.parametrize("error_number", [CR.CR_SERVER_LOST, ER.LOCK_WAIT_TIMEOUT])
def test_other_database_error_is_not_retried(monkeypatch, caller, error_number):
    inject_errors(monkeypatch, tickets, "create_ticket", [error_number])

    assert get_error(post_ticket(caller)) == (503, "service_unavailable")


def test_retry_refuses_a_caller_whose_session_has_ended(monkeypatch, caller):
    def end_session_then_deadlock(*_arguments):
        with db.engine.begin() as connection:
            connection.execute(delete(AuthSession))
        raise build_driver_error(ER.LOCK_DEADLOCK)

    monkeypatch.setattr(tickets, "create_ticket", end_session_then_deadlock)

    assert get_error(post_ticket(caller)) == (401, "unauthenticated")


def test_retried_request_counts_once_against_its_rate_limit(monkeypatch, caller):
    inject_errors(monkeypatch, tickets, "create_ticket", [ER.LOCK_DEADLOCK])

    statuses = [post_ticket(caller).status_code for _ in range(11)]

    assert statuses == [200] * 10 + [429]


def test_retried_refusal_counts_once_against_a_failure_limit(monkeypatch, caller):
    inject_errors(monkeypatch, credentials, "change_password", [ER.LOCK_DEADLOCK])
    body = {"currentPassword": "wrong", "newPassword": PASSWORD}

    statuses = [caller.put("/me/password", body).status_code for _ in range(11)]

    assert statuses == [422] * 10 + [429]
