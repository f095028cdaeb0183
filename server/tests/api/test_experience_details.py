"""Experience Detail, the partner's trust figures and the creator's own requests."""

from datetime import timedelta

import pytest

from serata.models.access_request import AccessRequestState as State
from serata.models.experience import ExperienceState, ExperienceType
from serata.services.closing import close_started_experiences
from serata.services.trust_figures import MAX_AGE, refresh_trust_figures
from tests.support.access_requests import post_decision
from tests.support.client import get_error, run_job
from tests.support.factories import (
    NOW,
    create_experience,
    create_partner,
    create_request,
)


@pytest.fixture
def caller(client, creator):
    return client.sign_in(creator)


def get_detail(caller, experience):
    return caller.get(f"/experiences/{experience.id}").json


@pytest.mark.parametrize(
    ("state", "hours_until_start", "expected_can_request", "expected_can_withdraw"),
    [
        (None, 72, True, False),
        (State.WITHDRAWN, 72, True, False),
        (State.WITHDRAWN, 0, False, False),
        (State.REQUESTED, 1, False, True),
        (State.WAITLISTED, 1, False, True),
        (State.CONFIRMED, 24, False, True),
        (State.CONFIRMED, 10, False, False),
        (State.DECLINED, 72, False, False),
    ],
)
def test_detail_says_what_the_creator_may_do(
    caller, creator, state, hours_until_start, expected_can_request, expected_can_withdraw
):
    experience = create_experience(start_at=NOW + timedelta(hours=hours_until_start))
    if state:
        create_request(experience, creator, state=state)

    detail = get_detail(caller, experience)

    assert detail["canRequest"] is expected_can_request
    assert detail["canWithdraw"] is expected_can_withdraw


@pytest.mark.parametrize(
    ("hours_until_start", "expected_is_final", "expected_seconds"),
    [(25, False, 3601), (2, True, 7201)],
)
def test_detail_says_when_a_confirmation_is_final(
    caller, hours_until_start, expected_is_final, expected_seconds
):
    experience = create_experience(start_at=NOW + timedelta(hours=hours_until_start))

    detail = get_detail(caller, experience)

    assert detail["isConfirmationFinal"] is expected_is_final
    assert detail["refreshInSeconds"] == expected_seconds


@pytest.mark.parametrize(
    ("state", "expected_address"), [(State.REQUESTED, None), (State.CONFIRMED, "Str. Icoanei 18")]
)
def test_address_is_for_confirmed_creators(caller, creator, state, expected_address):
    experience = create_experience()
    create_request(experience, creator, state=state)

    assert get_detail(caller, experience)["addressText"] == expected_address


def test_unanswered_request_reads_as_expired_without_the_closing_job(caller, creator):
    experience = create_experience(start_at=NOW)
    request = create_request(experience, creator, state=State.WAITLISTED)

    detail = get_detail(caller, experience)

    assert detail["state"] == "closed"
    assert detail["request"] == {
        "id": str(request.id),
        "state": "declined",
        "waitlistPos": None,
        "declineCause": "expired",
    }


def test_detail_outside_the_feed_needs_the_callers_own_request(caller, creator):
    experience = create_experience(type=ExperienceType.SPA)
    create_request(experience)
    assert get_error(caller.get(f"/experiences/{experience.id}")) == (404, "not_found")

    create_request(experience, creator)

    assert get_detail(caller, experience)["id"] == str(experience.id)


def test_feed_details_equal_the_single_detail_and_omit_hidden_experiences(caller):
    visible, draft = create_experience(), create_experience(state=ExperienceState.DRAFT)

    response = caller.get("/feed/details", ids=f"{visible.id},{draft.id}")

    assert response.json["items"] == [get_detail(caller, visible)]


@pytest.mark.parametrize("ids", ["", "1,,2", "one", ",".join(["1"] * 51)])
def test_feed_details_refuses_malformed_ids(caller, ids):
    assert get_error(caller.get("/feed/details", ids=ids)) == (422, "validation_failed")


@pytest.mark.parametrize(("hosted_count", "expected_count"), [(2, None), (3, 3)])
def test_hosted_count_needs_three_experiences_with_attendees(caller, hosted_count, expected_count):
    partner = create_partner()
    create_experience(partner, state=ExperienceState.COMPLETED)
    create_experience(partner, state=ExperienceState.CANCELLED, confirmed_count=1)
    for _ in range(hosted_count):
        create_experience(partner, state=ExperienceState.COMPLETED, confirmed_count=1)

    run_job(refresh_trust_figures)

    assert get_detail(caller, create_experience(partner))["host"]["hostedCount"] == expected_count


@pytest.mark.parametrize(
    ("answer_minutes", "expected_median"), [([1, 2, 3, 4], None), ([5, 10, 30, 60, 2000], 30)]
)
def test_answer_time_is_the_median_of_five_or_more(client, caller, answer_minutes, expected_median):
    experience = create_experience()
    for minutes in answer_minutes:
        request = create_request(experience, created_at=NOW - timedelta(minutes=minutes))
        post_decision(client, request, "decline")

    run_job(refresh_trust_figures)

    assert get_detail(caller, experience)["host"]["medianAnswerMinutes"] == expected_median


def test_ignored_requests_count_towards_the_answer_time(caller, clock):
    partner = create_partner()
    ignored = create_experience(partner, start_at=NOW + MAX_AGE)
    for _ in range(5):
        create_request(ignored)
    run_job(refresh_trust_figures)
    clock.advance_time(MAX_AGE)

    run_job(close_started_experiences)
    run_job(refresh_trust_figures)

    assert get_detail(caller, create_experience(partner))["host"]["medianAnswerMinutes"] == 360


def test_own_requests_are_split_by_period_and_exclude_other_creators(caller, creator):
    experiences = [create_experience(start_at=NOW + timedelta(days=day)) for day in (-2, -1, 1, 2)]
    ids = [str(create_request(experience, creator).id) for experience in experiences]
    create_request(experiences[2])

    upcoming, past = (caller.get("/me/requests", period=name).json for name in ("upcoming", "past"))

    assert [item["id"] for item in upcoming["items"]] == [ids[2], ids[3]]
    assert [item["id"] for item in past["items"]] == [ids[1], ids[0]]
