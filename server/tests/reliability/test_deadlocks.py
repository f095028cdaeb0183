"""A request that MySQL rolls back to resolve a deadlock runs again."""

from functools import partial
from threading import Barrier
from unittest.mock import Mock

import pytest
from pymysql.constants import CR, ER
from pymysql.err import OperationalError as DriverError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from serata.database import db, lock_record
from serata.models.moderator_action import ModeratorAction
from serata.models.user import User
from serata.services import suspension
from tests.support.client import get_error
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_creator, create_moderator
from tests.support.processes import TIMEOUT_SECONDS


@pytest.fixture
def suspend_user(client):
    moderator = client.sign_in(create_moderator())
    return lambda user_id: moderator.post(
        f"/moderation/members/{user_id}/suspend", {"reason": "Abuse"}
    )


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


def inject_driver_error(monkeypatch, error_number):
    failing_step = Mock(side_effect=OperationalError(None, None, DriverError(error_number, "")))
    monkeypatch.setattr(suspension, "record_moderator_action", failing_step)
    return failing_step


def test_both_requests_of_a_deadlock_are_stored_once(monkeypatch, suspend_user):
    user_ids = [create_creator().user_id, create_creator().user_id]
    inject_deadlock(monkeypatch, *user_ids)

    responses = run_in_parallel([partial(suspend_user, user_id) for user_id in user_ids])

    assert [response.status_code for response in responses] == [204, 204]
    assert sorted(db.session.scalars(select(ModeratorAction.affected_user_id))) == user_ids


def test_second_deadlock_returns_503(monkeypatch, suspend_user):
    failing_step = inject_driver_error(monkeypatch, ER.LOCK_DEADLOCK)

    response = suspend_user(create_creator().user_id)

    assert get_error(response) == (503, "service_unavailable")
    assert failing_step.call_count == 2


def test_request_that_loses_its_connection_does_not_run_again(monkeypatch, suspend_user):
    failing_step = inject_driver_error(monkeypatch, CR.CR_SERVER_LOST)

    response = suspend_user(create_creator().user_id)

    assert get_error(response) == (503, "service_unavailable")
    assert failing_step.call_count == 1
