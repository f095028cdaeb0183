from datetime import timedelta

import pytest

from serata.database import db
from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState
from serata.services.experience_cancellation import cancel_upcoming_experiences
from tests.support.client import get_error, get_field_errors
from tests.support.concurrency import run_in_parallel
from tests.support.experiences import build_experience_body, put_experience
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_request,
    list_notification_kinds,
)

CONFIRMED = AccessRequestState.CONFIRMED
OPEN_STATES = ("requested", "waitlisted", "confirmed")


@pytest.fixture
def experience(partner):
    return create_experience(partner)


def create_requesters(experience):
    creators = {state: create_creator() for state in (*OPEN_STATES, "withdrawn")}
    for state, creator in creators.items():
        create_request(experience, creator, state=AccessRequestState(state))
    return creators


def collect_notifications(creators):
    kinds = {state: list_notification_kinds(creator) for state, creator in creators.items()}
    return {state: state_kinds for state, state_kinds in kinds.items() if state_kinds}


def cancel_experience(client, experience):
    return client.post(f"/partner/experiences/{experience.id}/cancel")


def test_capacity_cannot_fall_below_confirmed_count(owner, experience):
    create_request(experience, state=CONFIRMED)
    create_request(experience, state=CONFIRMED)

    response = put_experience(owner, experience, capacity=1)

    assert get_field_errors(response) == {"capacity": "capacity_below_confirmed"}
    assert response.json["params"] == {"count": 2}


def test_state_follows_capacity(owner, experience):
    create_request(experience, state=CONFIRMED)

    assert put_experience(owner, experience, capacity=1).json["state"] == "full"
    assert put_experience(owner, experience, capacity=2).json["state"] == "published"


def test_lowering_capacity_during_confirms_never_exceeds_it(owner, experience):
    confirm_paths = [f"/requests/{create_request(experience).id}/confirm" for _ in range(5)]
    edit_path, body = f"/partner/experiences/{experience.id}", build_experience_body(capacity=2)

    responses = run_in_parallel(
        [lambda: owner.put(edit_path, body)]
        + [lambda path=path: owner.post(path) for path in confirm_paths]
    )

    confirmed_count = sum(response.status_code == 200 for response in responses[1:])
    expected_count = 2 if responses[0].status_code == 200 else 5
    assert confirmed_count == experience.confirmed_count == expected_count


@pytest.mark.parametrize("brief", [{"storiesRequired": 4}, {"reviewRequired": True}])
def test_deliverables_can_grow_only_until_someone_is_confirmed(owner, partner, brief):
    unconfirmed, confirmed = (create_experience(partner, review_required=False) for _ in range(2))
    create_request(confirmed, state=CONFIRMED)
    edit = {"reviewRequired": False} | brief

    assert put_experience(owner, unconfirmed, brief=edit).status_code == 200
    assert get_field_errors(put_experience(owner, confirmed, brief=edit)) == {
        f"brief.{field}": "deliverables_increased" for field in brief
    }


def test_deliverables_can_shrink_after_a_confirmation(owner, partner):
    experience = create_experience(partner, stories_required=4)
    create_request(experience, state=CONFIRMED)

    put_experience(owner, experience, brief={"storiesRequired": 3, "reviewRequired": False})

    assert (experience.stories_required, experience.review_required) == (3, False)


def test_published_experience_must_stay_complete(owner, experience):
    assert get_field_errors(put_experience(owner, experience, title="")) == {"title": "required"}


@pytest.mark.parametrize(
    ("fields", "expected_kind"),
    [
        ({"startTime": "13:00"}, "experience_rescheduled"),
        ({"endTime": "15:00"}, "experience_rescheduled"),
        ({"addressText": "Calea Victoriei 1"}, "experience_relocated"),
    ],
)
def test_new_time_or_address_notifies_open_requests_once(owner, experience, fields, expected_kind):
    creators = create_requesters(experience)

    put_experience(owner, experience, **fields)
    put_experience(owner, experience, **fields)

    assert collect_notifications(creators) == {state: [expected_kind] for state in OPEN_STATES}


@pytest.mark.parametrize("fields", [{"title": "Supper"}, {"addressText": "Str. Icoanei 18"}])
def test_edit_that_keeps_time_and_location_notifies_nobody(owner, experience, fields):
    creators = create_requesters(experience)

    put_experience(owner, experience, **fields)

    assert (collect_notifications(creators), experience.rescheduled_at) == ({}, None)


@pytest.mark.parametrize("fields", [{"startTime": "13:00"}, {"addressText": "Calea Victoriei 1"}])
def test_new_time_or_address_reopens_withdrawal(client, clock, owner, experience, fields):
    creator = create_creator()
    path = f"/requests/{create_request(experience, creator, state=CONFIRMED).id}/withdraw"
    clock.set_time(experience.start_at - timedelta(hours=10))
    assert client.sign_in(creator).post(path).status_code == 422

    put_experience(owner, experience, **fields)

    assert client.sign_in(creator).post(path).status_code == 200


def test_new_time_tells_only_the_attendee_whom_it_double_books(owner, experience):
    double_booked, available = create_creator(), create_creator()
    create_request(experience, double_booked, state=CONFIRMED)
    create_request(experience, available, state=CONFIRMED)
    create_request(create_experience(start_at=experience.end_at), double_booked, state=CONFIRMED)

    put_experience(owner, experience, endTime="15:00")

    assert list_notification_kinds(double_booked) == ["experience_rescheduled", "schedule_conflict"]
    assert list_notification_kinds(available) == ["experience_rescheduled"]


def test_new_start_clears_early_check_ins(clock, owner, experience):
    clock.set_time(experience.start_at - timedelta(minutes=30))
    request = create_request(experience, state=CONFIRMED, check_in_at=clock.get_time())

    put_experience(owner, experience, date="2027-01-21")

    assert request.check_in_at is None


@pytest.mark.parametrize(
    ("fields", "is_due"),
    [
        ({"type": "spa"}, True),
        ({"city": "iasi", "addressText": "Piața Unirii 1"}, True),
        ({"date": "2027-01-15"}, True),
        ({"capacity": 6}, True),
        ({"capacity": 4}, False),
        ({"title": "Supper"}, False),
    ],
)
def test_edit_that_may_reach_more_creators_is_due_for_matching(owner, experience, fields, is_due):
    put_experience(owner, experience, **fields)

    assert experience.matching_due_at == (NOW if is_due else None)


def test_started_experience_cannot_be_edited_or_cancelled(clock, owner, experience):
    clock.set_time(experience.start_at)

    edit = put_experience(owner, experience, date="2027-01-21")

    assert get_error(edit) == (422, "experience_not_editable")
    assert get_error(cancel_experience(owner, experience)) == (422, "experience_not_cancellable")


def test_cancelled_experience_cannot_be_published_again(owner, experience):
    cancel_experience(owner, experience)

    response = put_experience(owner, experience, publish=True)

    assert get_error(response) == (422, "experience_not_editable")


def test_cancelling_twice_notifies_open_requests_once(owner, experience):
    creators = create_requesters(experience)

    states = [cancel_experience(owner, experience).json["state"] for _ in range(2)]

    assert states == ["cancelled", "cancelled"]
    assert collect_notifications(creators) == {
        state: ["experience_cancelled"] for state in OPEN_STATES
    }


def test_cancel_upcoming_experiences_leaves_drafts_started_and_foreign_ones(partner, experience):
    draft = create_experience(partner, state=ExperienceState.DRAFT)
    started = create_experience(partner, start_at=NOW)
    foreign = create_experience()

    cancel_upcoming_experiences(partner.id)
    db.session.commit()

    states = [record.state for record in (experience, draft, started, foreign)]
    assert states == ["cancelled", "draft", "published", "published"]


def test_attendee_marked_present_before_the_start_is_told_of_a_new_time(owner, partner):
    experience = create_experience(partner, start_at=NOW + timedelta(minutes=30))
    creator = create_creator()
    owner.put(f"/requests/{create_request(experience, creator, state=CONFIRMED).id}/presence")

    put_experience(owner, experience)

    assert list_notification_kinds(creator) == ["experience_rescheduled"]
