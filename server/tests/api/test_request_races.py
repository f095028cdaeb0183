"""Concurrent writes, each on a connection of its own."""

import time
from collections import Counter
from contextlib import contextmanager
from datetime import timedelta
from functools import partial

from sqlalchemy import event, update

from serata import job_runner
from serata.database import db
from serata.models.access_request import AccessRequestState
from serata.models.experience import Experience
from tests.support.access_requests import create_full_experience, get_partner, list_requests
from tests.support.concurrency import run_in_parallel
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_request,
)
from tests.support.matching import list_invited_creator_ids

COMMIT_DELAY_SECONDS = 0.2


@contextmanager
def delay_commits():
    """Keep each transaction open long enough that an unguarded one would overlap another."""

    def sleep_before_commit(_session):
        time.sleep(COMMIT_DELAY_SECONDS)

    event.listen(db.session, "before_commit", sleep_before_commit)
    try:
        yield
    finally:
        event.remove(db.session, "before_commit", sleep_before_commit)


def build_confirm_call(client, request):
    return partial(client.sign_in(get_partner(request)).post, f"/requests/{request.id}/confirm")


def build_request_call(client, experience, creator):
    return partial(client.sign_in(creator).post, f"/experiences/{experience.id}/requests")


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_50_parallel_confirms_on_capacity_5_confirm_5(client):
    experience = create_experience(capacity=5)
    calls = [build_confirm_call(client, create_request(experience)) for _ in range(50)]

    responses = run_in_parallel(calls)

    states = Counter(request.state for request in list_requests(experience))
    assert count_statuses(responses) == {200: 5, 409: 45}
    assert states[AccessRequestState.CONFIRMED] == experience.confirmed_count == 5


def test_200_parallel_joins_get_positions_1_to_200(client):
    experience, _, _ = create_full_experience()
    calls = [build_request_call(client, experience, create_creator()) for _ in range(200)]

    responses = run_in_parallel(calls)

    assert sorted(response.json["waitlistPos"] for response in responses) == list(range(1, 201))
    assert experience.waitlist_count == 200


def test_parallel_repeats_of_one_join_create_one_request(client):
    experience, _, _ = create_full_experience()

    responses = run_in_parallel([build_request_call(client, experience, create_creator())] * 10)

    assert [response.json["waitlistPos"] for response in responses] == [1] * 10


def test_parallel_repeats_of_one_join_lengthen_an_existing_waitlist_by_one(client):
    experience, _, _ = create_full_experience()
    build_request_call(client, experience, create_creator())()
    calls = [build_request_call(client, experience, create_creator())] * 10

    with delay_commits():
        responses = run_in_parallel(calls)

    assert [response.json["waitlistPos"] for response in responses] == [2] * 10
    assert experience.waitlist_count == 2


def test_8_parallel_matching_runs_leave_nobody_above_5(app):
    creator_ids = [create_creator().user_id for _ in range(20)]
    experience_ids = [create_experience().id for _ in range(8)]
    job, engine = job_runner.load_jobs()["send_due_invitations"], db.engine

    def publish_and_match(index):
        # Runs on one experience would queue on its row lock, so each takes a different one.
        time.sleep(index * COMMIT_DELAY_SECONDS / 4)
        with engine.begin() as connection:
            experience = update(Experience).filter_by(id=experience_ids[index])
            connection.execute(experience.values(matching_due_at=NOW - timedelta(seconds=index)))
        job_runner.run_job(app, job)

    with delay_commits():
        run_in_parallel([partial(publish_and_match, index) for index in range(8)])

    assert Counter(list_invited_creator_ids()) == dict.fromkeys(creator_ids, 5)


def test_parallel_partners_confirm_one_creator_once_for_overlapping_times(client):
    creator = create_creator()
    requests = [create_request(create_experience(), creator) for _ in range(8)]
    calls = [build_confirm_call(client, request) for request in requests]

    with delay_commits():
        responses = run_in_parallel(calls)

    assert count_statuses(responses) == {200: 1, 422: 7}
