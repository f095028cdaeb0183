from datetime import timedelta

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.moderator_action import ModeratorAction
from serata.models.notification import NotificationKind
from tests.support.attendees import MICROSECOND, create_ended_attendee, create_rated_attendee
from tests.support.client import get_error, get_field_errors
from tests.support.factories import create_moderator, list_notification_kinds
from tests.support.statements import count_statements


@pytest.fixture
def moderator(client):
    return client.sign_in(create_moderator())


@pytest.fixture
def appellant(client, clock):
    """An attendee who appealed against `late` and a rejection with content 2: a score of 3.2."""
    attendee = create_ended_attendee(client, clock)
    attendee.check_in()
    attendee.submit_deliverable()
    attendee.reject_deliverable(content_rating=2, note="No tag.")
    attendee.file_appeal()
    return attendee


def decide_appeal(moderator, attendee, outcome, **fields):
    body = {"outcome": outcome, "reason": "We checked the Stories.", **fields}
    return moderator.post(f"/moderation/appeals/{attendee.request.id}/decision", body)


def test_unrated_request_cannot_be_appealed(client, clock):
    attendee = create_ended_attendee(client, clock)
    attendee.set_attendance("late")

    assert get_error(attendee.file_appeal()) == (422, "appeal_closed")


@pytest.mark.parametrize(("offset", "can_appeal"), [(-MICROSECOND, True), (timedelta(), False)])
def test_appeal_closes_14_days_after_the_last_change_of_the_rating(
    client, clock, offset, can_appeal
):
    attendee = create_rated_attendee(client, clock)
    clock.advance_time(timedelta(days=3))
    attendee.set_attendance("late")
    clock.advance_time(timedelta(days=14) + offset)

    assert attendee.get_rating()["canAppeal"] is can_appeal
    assert attendee.file_appeal().status_code == (204 if can_appeal else 422)


def test_second_appeal_changes_nothing(appellant, moderator):
    decide_appeal(moderator, appellant, "upheld")

    appellant.file_appeal("Please look again.")

    rating = appellant.get_rating()
    assert (rating["appealState"], rating["appealMessage"]) == ("upheld", "I arrived on time.")


def test_appeal_freezes_the_rejected_deliverable(appellant):
    assert get_error(appellant.submit_deliverable()) == (422, "deliverable_locked")


def test_case_holds_the_check_in_the_stories_and_the_partner_reason(appellant, moderator):
    case = moderator.get(f"/moderation/appeals/{appellant.request.id}").json

    assert case["checkInAt"] == "2027-01-14T12:00:00Z"
    assert len(case["content"]["stories"]) == 3
    assert case["deliverable"]["rejectNote"] == "No tag."


def test_queue_pages_open_appeals_oldest_first(client, clock, appellant, moderator):
    decided, later = (create_rated_attendee(client, clock) for _ in range(2))
    decided.file_appeal()
    later.file_appeal()
    decide_appeal(moderator, decided, "upheld")

    first_page = moderator.get("/moderation/appeals", limit=1).json
    second_page = moderator.get("/moderation/appeals", cursor=first_page["nextCursor"]).json

    ids = [int(item["id"]) for item in first_page["items"] + second_page["items"]]
    assert ids == [appellant.request.id, later.request.id]
    assert count_statements(lambda: moderator.get("/moderation/appeals")) == 2


@pytest.mark.parametrize(
    ("outcome", "correction", "expected_score", "expected_counts"),
    [
        ("upheld", {}, 3.2, (0, 1)),
        ("removed", {}, None, (0, 0)),
        ("corrected", {"attendance": "on_time"}, 3.8, (0, 1)),
        ("corrected", {"contentRating": 5, "acceptsDeliverable": True}, 4.4, (1, 1)),
    ],
)
def test_decision_updates_the_score_and_the_delivery_counts(
    appellant, moderator, outcome, correction, expected_score, expected_counts
):
    decide_appeal(moderator, appellant, outcome, correction=correction)

    profile = appellant.profile
    assert appellant.get_score() == expected_score
    assert (profile.delivered_count, profile.settled_deliverable_count) == expected_counts


def test_correction_must_change_something(appellant, moderator):
    response = decide_appeal(moderator, appellant, "corrected", correction={"attendance": "late"})

    assert get_field_errors(response) == {"correction": "empty_correction"}


def test_corrected_no_show_can_still_deliver(client, clock, moderator):
    attendee = create_ended_attendee(client, clock)
    attendee.set_attendance("no_show")
    attendee.file_appeal()
    decide_appeal(moderator, attendee, "corrected", correction={"attendance": "on_time"})

    attendee.submit_deliverable()
    attendee.accept_deliverable(4)

    assert attendee.get_score() == 4.6


def test_repeated_decision_is_logged_and_told_to_both_sides_once(appellant, moderator):
    statuses = [decide_appeal(moderator, appellant, "removed").status_code for _ in range(2)]

    assert statuses == [204, 204]
    for account in (appellant.profile, appellant.partner):
        assert list_notification_kinds(account).count(NotificationKind.APPEAL_DECIDED) == 1
    action = db.session.scalars(select(ModeratorAction)).one()
    assert (action.kind, action.reason) == ("remove_rating", "We checked the Stories.")


def test_decision_is_final_for_moderators_and_the_partner(appellant, moderator):
    decide_appeal(moderator, appellant, "upheld")

    assert get_error(decide_appeal(moderator, appellant, "removed")) == (422, "already_handled")
    assert get_error(appellant.set_attendance("no_show")) == (422, "attendance_final")


def test_request_without_an_appeal_is_a_404_for_moderators(client, clock, moderator):
    attendee = create_rated_attendee(client, clock)

    assert moderator.get(f"/moderation/appeals/{attendee.request.id}").status_code == 404
    assert decide_appeal(moderator, attendee, "removed").status_code == 404
