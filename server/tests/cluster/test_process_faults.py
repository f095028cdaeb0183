"""A killed gunicorn worker and a doubled scheduler lose nothing and duplicate nothing."""

import os
import re
import signal
from collections import Counter

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.access_request import AccessRequestState
from serata.models.experience import Experience
from serata.models.matching import MatchingTask
from serata.models.notification import Notification, NotificationKind
from serata.models.outgoing_email import OutgoingEmail
from tests.support.access_requests import get_creator, post_decision
from tests.support.factories import (
    create_creator,
    create_experience,
    create_partner,
    create_request,
)
from tests.support.matching import create_due_experience, list_invited_creator_ids
from tests.support.processes import wait_until
from tests.support.write_load import send_writes_through_fault

pytestmark = pytest.mark.cluster


def kill_worker(api):
    worker_pids = re.findall(r"Booting worker with pid: (\d+)", api.process.log_path.read_text())
    os.kill(int(worker_pids[-1]), signal.SIGKILL)


def count_notifications(kind):
    return Counter(db.session.scalars(select(Notification.user_id).filter_by(kind=kind)))


def has_rows(*statements):
    """Return whether any of `statements` finds a row, in one snapshot."""
    return any(db.session.execute(select(*(item.exists() for item in statements))).one())


@pytest.fixture
def schedulers(cluster):
    processes = [cluster.start_scheduler(), cluster.start_scheduler()]
    yield
    for process in processes:
        process.kill()


def test_worker_killed_during_confirms_keeps_each_answer_and_the_capacity(cluster, client):
    partner = create_partner()
    experience = create_experience(partner, capacity=50)
    access_requests = [create_request(experience) for _ in range(80)]
    token = client.sign_in(partner).token
    writes = [(f"/requests/{request.id}/confirm", token, None) for request in access_requests]
    api = cluster.start_api()

    responses, failure_count = send_writes_through_fault(api, writes, lambda: kill_worker(api))

    confirmed = [item for item in access_requests if item.state is AccessRequestState.CONFIRMED]
    assert failure_count > 0
    assert [response.status_code for response in responses] == [
        200 if request in confirmed else 409 for request in access_requests
    ]
    assert len(confirmed) == experience.confirmed_count == 50
    assert count_notifications(NotificationKind.REQUEST_CONFIRMED) == {
        request.creator_id: 1 for request in confirmed
    }


@pytest.mark.usefixtures("schedulers")
def test_two_schedulers_send_each_invitation_once_within_the_cap():
    creator_ids = [create_creator().user_id for _ in range(20)]
    partner = create_partner()
    for _ in range(16):
        create_due_experience(partner)
    due_experiences = select(Experience).where(Experience.matching_due_at.is_not(None))

    wait_until(lambda: not has_rows(due_experiences, select(MatchingTask)))

    expected_counts = dict.fromkeys(creator_ids, 5)
    assert Counter(list_invited_creator_ids()) == expected_counts
    assert count_notifications(NotificationKind.INVITATION_RECEIVED) == expected_counts


@pytest.mark.usefixtures("schedulers")
def test_two_schedulers_send_each_email_once(cluster, client):
    experience = create_experience(title="Late jazz", capacity=20)
    access_requests = [create_request(experience) for _ in range(20)]
    for request in access_requests:
        post_decision(client, request, "confirm")
    due_notifications = select(Notification).where(
        Notification.kind == NotificationKind.REQUEST_CONFIRMED,
        Notification.email_due_at.is_not(None),
    )

    wait_until(lambda: not has_rows(due_notifications, select(OutgoingEmail)))

    for request in access_requests:
        subjects = cluster.smtp.list_subjects(get_creator(request).email)
        assert subjects == ["You're confirmed · Late jazz"]
