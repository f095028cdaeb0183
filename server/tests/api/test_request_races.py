"""Concurrent writes, each on a connection of its own."""

from collections import Counter
from functools import partial

from serata import job_runner
from serata.models.access_request import AccessRequestState
from tests.support.access_requests import create_full_experience, get_partner, list_requests
from tests.support.concurrency import run_in_parallel
from tests.support.factories import (
    create_creator,
    create_experience,
    create_partner,
    create_request,
)
from tests.support.matching import create_due_experience, list_invited_creator_ids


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


def test_8_parallel_matching_runs_leave_nobody_above_5(app):
    creator_ids = [create_creator().user_id for _ in range(20)]
    partner = create_partner()
    for _ in range(16):
        create_due_experience(partner)
    job = job_runner.load_jobs()["send_due_invitations"]

    run_in_parallel([partial(job_runner.run_job, app, job)] * 8)

    assert Counter(list_invited_creator_ids()) == dict.fromkeys(creator_ids, 5)


def test_parallel_partners_confirm_one_creator_once_for_overlapping_times(client):
    creator = create_creator()
    requests = [create_request(create_experience(), creator) for _ in range(8)]

    responses = run_in_parallel([build_confirm_call(client, request) for request in requests])

    assert count_statuses(responses) == {200: 1, 422: 7}
