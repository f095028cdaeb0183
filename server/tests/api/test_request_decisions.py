"""A partner's side of a request, and closing at the start."""

from datetime import timedelta

import pytest

from serata.models.access_request import AccessRequestState as State
from serata.models.access_request import DeclineCause
from serata.models.experience import ExperienceState
from serata.models.user import UserStatus
from serata.services.closing import close_started_experiences
from serata.services.overlaps import list_requester_overlaps
from tests.support.access_requests import (
    create_full_experience,
    get_creator,
    post_decision,
    post_withdrawal,
)
from tests.support.client import get_error, run_job
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_partner,
    create_request,
    list_notification_kinds,
)

SOURCE_STATE_BY_ACTION = {
    "confirm": {"state": State.REQUESTED},
    "promote": {"state": State.WAITLISTED},
    "decline": {"state": State.REQUESTED},
    "release": {"state": State.CONFIRMED},
    "reopen": {"state": State.DECLINED, "decline_cause": DeclineCause.PARTNER},
}
START = NOW + timedelta(days=3)


@pytest.mark.parametrize(
    ("action", "expected_state", "expected_count", "expected_kind"),
    [
        ("confirm", "confirmed", 1, "request_confirmed"),
        ("promote", "confirmed", 1, "request_promoted"),
        ("decline", "declined", 0, "request_declined"),
        ("release", "declined", 0, "request_released"),
        ("reopen", "requested", 0, "request_reopened"),
    ],
)
def test_repeated_decision_applies_and_notifies_once(
    client, action, expected_state, expected_count, expected_kind
):
    experience = create_experience()
    request = create_request(experience, **SOURCE_STATE_BY_ACTION[action])

    states = [post_decision(client, request, action).json["state"] for _ in range(2)]

    assert states == [expected_state, expected_state]
    assert experience.confirmed_count == expected_count
    assert list_notification_kinds(get_creator(request)) == [expected_kind]


@pytest.mark.parametrize("action", SOURCE_STATE_BY_ACTION)
def test_decision_is_refused_from_the_start_without_the_closing_job(client, action):
    request = create_request(create_experience(start_at=NOW), **SOURCE_STATE_BY_ACTION[action])

    assert get_error(post_decision(client, request, action)) == (422, "experience_closed")


@pytest.mark.parametrize("action", SOURCE_STATE_BY_ACTION)
def test_decision_on_a_withdrawn_request_is_refused(client, action):
    request = create_request(create_experience(), state=State.WITHDRAWN)

    assert get_error(post_decision(client, request, action)) == (422, "request_state_changed")


@pytest.mark.parametrize("action", SOURCE_STATE_BY_ACTION)
def test_decision_on_another_partners_request_returns_404(client, action):
    request = create_request(create_experience(), **SOURCE_STATE_BY_ACTION[action])

    response = client.sign_in(create_partner()).post(f"/requests/{request.id}/{action}")

    assert get_error(response) == (404, "not_found")


def test_last_confirm_fills_the_experience_and_earlier_requests_stay_requested(client):
    experience = create_experience(capacity=1)
    first, second = create_request(experience), create_request(experience)

    post_decision(client, first, "confirm")

    assert get_error(post_decision(client, second, "confirm")) == (409, "experience_full")
    assert (experience.state, second.state) == (ExperienceState.FULL, State.REQUESTED)


def test_promote_returns_409_when_experience_is_full(client):
    _, _, (head,) = create_full_experience(waitlist_count=1)

    assert get_error(post_decision(client, head, "promote")) == (409, "experience_full")


def test_only_the_waitlist_head_is_promoted(client):
    _, confirmed, (head, second) = create_full_experience(waitlist_count=2)
    post_withdrawal(client, confirmed)

    assert get_error(post_decision(client, second, "promote")) == (422, "not_waitlist_head")
    assert get_error(post_decision(client, second, "confirm")) == (422, "request_state_changed")
    assert post_decision(client, head, "promote").json["state"] == "confirmed"
    assert second.waitlist_position == 1


def test_undone_decline_joins_the_end_of_the_waitlist(client):
    _, _, waitlist = create_full_experience(waitlist_count=3)

    post_decision(client, waitlist[1], "decline")
    post_decision(client, waitlist[1], "reopen")

    assert [request.waitlist_position for request in waitlist] == [1, 3, 2]


def test_moderators_exclusion_cannot_be_undone(client):
    request = create_request(
        create_experience(), state=State.DECLINED, decline_cause=DeclineCause.EXCLUDED
    )

    assert get_error(post_decision(client, request, "reopen")) == (422, "request_state_changed")


def test_release_is_refused_after_check_in(client):
    request = create_request(create_experience(), state=State.CONFIRMED, check_in_at=NOW)

    assert get_error(post_decision(client, request, "release")) == (422, "already_checked_in")


@pytest.mark.parametrize("action", ["confirm", "reopen"])
def test_suspended_creator_is_unavailable(client, action):
    creator = create_creator(status=UserStatus.SUSPENDED)
    request = create_request(create_experience(), creator, **SOURCE_STATE_BY_ACTION[action])

    assert get_error(post_decision(client, request, action)) == (422, "creator_unavailable")


@pytest.mark.parametrize(
    ("other_columns", "expected_status"),
    [
        ({"start_at": START + timedelta(minutes=119)}, 422),
        ({"start_at": START - timedelta(minutes=119)}, 422),
        ({"start_at": START + timedelta(hours=2)}, 200),
        ({"start_at": START - timedelta(hours=2)}, 200),
        ({"start_at": START, "state": ExperienceState.CANCELLED}, 200),
    ],
)
def test_confirm_checks_for_an_overlapping_confirmation(client, other_columns, expected_status):
    creator = create_creator()
    create_request(create_experience(**other_columns), creator, state=State.CONFIRMED)
    request = create_request(create_experience(start_at=START), creator)

    assert post_decision(client, request, "confirm").status_code == expected_status


def test_double_booked_creators_are_listed(app):
    experience, creator = create_experience(start_at=START), create_creator()
    create_request(experience, state=State.CONFIRMED)
    create_request(experience, creator, state=State.CONFIRMED)
    create_request(create_experience(start_at=START), creator, state=State.CONFIRMED)

    assert [row.creator_id for row in list_requester_overlaps(experience) if row.has_overlap] == [
        creator.user_id
    ]


def test_closing_declines_unanswered_requests_once(clock):
    experience, confirmed, (waitlisted,) = create_full_experience(waitlist_count=1, start_at=START)
    requested = create_request(experience)
    later_experience = create_experience(start_at=START + timedelta(seconds=1))
    clock.set_time(START)

    run_job(close_started_experiences)
    run_job(close_started_experiences)

    assert (experience.state, experience.waitlist_count) == (ExperienceState.CLOSED, 0)
    assert (confirmed.state, later_experience.state) == (State.CONFIRMED, "published")
    for request in (requested, waitlisted):
        assert (request.state, request.decline_cause) == (State.DECLINED, DeclineCause.EXPIRED)
        assert list_notification_kinds(get_creator(request)) == ["request_expired"]
