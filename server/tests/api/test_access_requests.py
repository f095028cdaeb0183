"""A creator's side of a request: asking, the waitlist and withdrawal."""

from datetime import timedelta

import pytest

from serata.database import db
from serata.models.access_request import AccessRequestState as State
from serata.models.experience import ExperienceState, ExperienceType
from serata.models.invitation import InvitationState
from serata.services.access_requests import withdraw_open_requests
from tests.support.access_requests import (
    create_full_experience,
    get_creator,
    get_partner,
    list_requests,
    post_request,
    post_withdrawal,
)
from tests.support.client import get_error
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_invitation,
    create_partner,
    create_request,
    list_notification_kinds,
)
from tests.support.statements import count_statements


def test_request_is_stored_and_the_partner_is_notified(client):
    partner = create_partner()
    experience = create_experience(partner)

    response = post_request(client, experience, create_creator())

    (request,) = list_requests(experience)
    assert response.json == {
        "id": str(request.id),
        "experienceId": str(experience.id),
        "state": "requested",
        "waitlistPos": None,
    }
    assert list_notification_kinds(partner) == ["request_received"]


def test_repeated_request_changes_nothing(client):
    partner, creator = create_partner(), create_creator()
    experience = create_experience(partner)

    responses = [post_request(client, experience, creator).json for _ in range(2)]

    assert responses[0] == responses[1]
    assert list_notification_kinds(partner) == ["request_received"]


def test_request_accepts_the_invitation(client):
    experience, creator = create_experience(type=ExperienceType.SPA), create_creator()
    invitation = create_invitation(experience, creator)

    assert post_request(client, experience, creator).json["state"] == "requested"
    assert invitation.state is InvitationState.ACCEPTED


@pytest.mark.parametrize(
    "columns",
    [
        {"type": ExperienceType.SPA},
        {"city_slug": "iasi"},
        {"state": ExperienceState.DRAFT},
        {"state": ExperienceState.CANCELLED},
        {"start_at": NOW},
    ],
)
def test_request_outside_the_feed_returns_404(client, columns):
    response = post_request(client, create_experience(**columns), create_creator())

    assert get_error(response) == (404, "not_found")


def test_requests_for_a_full_experience_get_consecutive_positions(client):
    experience, _, _ = create_full_experience()

    receipts = [post_request(client, experience, create_creator()).json for _ in range(2)]

    assert [(item["state"], item["waitlistPos"]) for item in receipts] == [
        ("waitlisted", 1),
        ("waitlisted", 2),
    ]


def test_request_joins_an_existing_waitlist_despite_remaining_capacity(client):
    experience, confirmed, _ = create_full_experience(waitlist_count=1)
    post_withdrawal(client, confirmed)

    assert post_request(client, experience, create_creator()).json["waitlistPos"] == 2
    assert experience.state is ExperienceState.PUBLISHED


def test_waitlist_join_runs_four_statements(client):
    experience, _, _ = create_full_experience()
    path = f"/experiences/{experience.id}/requests"
    callers = [client.sign_in(create_creator()) for _ in range(2)]

    assert count_statements(lambda: callers.pop().post(path)) == 4


def test_withdrawal_closes_the_gap_in_the_waitlist(client):
    experience, _, waitlist = create_full_experience(waitlist_count=3)

    post_withdrawal(client, waitlist[1])

    assert [request.waitlist_position for request in waitlist] == [1, None, 2]
    assert experience.waitlist_count == 2


def test_request_after_a_withdrawal_joins_the_end(client):
    experience, _, waitlist = create_full_experience(waitlist_count=2)
    post_withdrawal(client, waitlist[0])

    post_request(client, experience, get_creator(waitlist[0]))

    assert [request.waitlist_position for request in waitlist] == [2, 1]


def test_request_after_a_decline_stays_declined(client):
    experience, creator = create_experience(), create_creator()
    create_request(experience, creator, state=State.DECLINED)

    assert post_request(client, experience, creator).json["state"] == "declined"


def test_withdrawn_request_cannot_be_renewed_after_the_start(client):
    experience, creator = create_experience(start_at=NOW), create_creator()
    create_request(experience, creator, state=State.WITHDRAWN)

    assert get_error(post_request(client, experience, creator)) == (422, "experience_closed")


def test_confirmed_withdrawal_frees_capacity_once(client):
    experience, confirmed, _ = create_full_experience(start_at=NOW + timedelta(hours=24))

    states = [post_withdrawal(client, confirmed).json["state"] for _ in range(2)]

    assert states == ["withdrawn", "withdrawn"]
    assert (experience.confirmed_count, experience.state) == (0, ExperienceState.PUBLISHED)
    assert list_notification_kinds(get_partner(confirmed)) == ["request_withdrawn"]


def test_confirmed_withdrawal_is_refused_within_24_hours(client):
    _, confirmed, _ = create_full_experience(start_at=NOW + timedelta(hours=24, seconds=-1))

    assert get_error(post_withdrawal(client, confirmed)) == (422, "withdrawal_closed")


def test_unanswered_request_can_be_withdrawn_until_the_start(client):
    request = create_request(create_experience(start_at=NOW + timedelta(minutes=1)))

    assert post_withdrawal(client, request).json["state"] == "withdrawn"


@pytest.mark.parametrize(("confirmed_hours_ago", "expected_status"), [(2, 200), (0, 422)])
def test_reschedule_reopens_withdrawal_for_those_confirmed_before_it(
    client, confirmed_hours_ago, expected_status
):
    experience = create_experience(
        start_at=NOW + timedelta(hours=5), rescheduled_at=NOW - timedelta(hours=1)
    )
    confirmed_at = NOW - timedelta(hours=confirmed_hours_ago)
    request = create_request(experience, state=State.CONFIRMED, confirmed_at=confirmed_at)

    assert post_withdrawal(client, request).status_code == expected_status


def test_withdrawal_is_refused_after_check_in(client):
    experience = create_experience(start_at=NOW + timedelta(minutes=30), rescheduled_at=NOW)
    request = create_request(experience, state=State.CONFIRMED, check_in_at=NOW)

    assert get_error(post_withdrawal(client, request)) == (422, "already_checked_in")


def test_declined_request_cannot_be_withdrawn(client):
    request = create_request(create_experience(), state=State.DECLINED)

    assert get_error(post_withdrawal(client, request)) == (422, "request_state_changed")


def test_withdrawal_of_another_creators_request_returns_404(client):
    request = create_request(create_experience())

    response = client.sign_in(create_creator()).post(f"/requests/{request.id}/withdraw")

    assert get_error(response) == (404, "not_found")


def test_withdraw_open_requests_ignores_the_deadline_and_keeps_history(app):
    creator = create_creator()
    imminent = create_experience(start_at=NOW + timedelta(hours=2))
    past = create_experience(start_at=NOW - timedelta(hours=1))
    requests = [
        create_request(create_experience(), creator),
        create_request(create_experience(), creator, state=State.WAITLISTED),
        create_request(imminent, creator, state=State.CONFIRMED),
        create_request(past, creator, state=State.CONFIRMED),
    ]

    withdraw_open_requests(creator.user_id)
    db.session.commit()

    assert [request.state for request in requests] == [*["withdrawn"] * 3, "confirmed"]
    assert imminent.confirmed_count == 0
