from concurrent.futures import ThreadPoolExecutor, wait
from datetime import timedelta

import pytest

from serata import job_runner
from serata.database import db
from serata.models.deliverable import Deliverable
from serata.models.experience import ExperienceState
from serata.models.notification import NotificationKind
from serata.services import deliverables
from serata.services.deliverable_review import (
    accept_unreviewed_deliverables,
    settle_due_deliverables,
)
from tests.support.attendees import MICROSECOND, AttendeeDriver, create_ended_attendee
from tests.support.client import get_error, get_field_errors, run_job
from tests.support.factories import list_notification_kinds


@pytest.fixture
def attendee(client, clock):
    attendee = create_ended_attendee(client, clock)
    attendee.set_attendance("on_time")
    return attendee


def get_stored_state(attendee):
    deliverable = db.session.get(Deliverable, attendee.request.id)
    return deliverable.state if deliverable else "due"


@pytest.mark.parametrize(("content_rating", "expected_code"), [(0, "too_small"), (6, "too_large")])
def test_content_rating_is_between_1_and_5(attendee, content_rating, expected_code):
    attendee.submit_deliverable()

    response = attendee.accept_deliverable(content_rating)

    assert get_field_errors(response) == {"contentRating": expected_code}


def test_unsubmitted_deliverable_cannot_be_reviewed(attendee):
    attendee.save_complete_deliverable()

    assert get_error(attendee.accept_deliverable()) == (422, "deliverable_not_reviewable")


def test_review_can_be_repeated_but_not_changed(attendee):
    attendee.submit_deliverable()

    statuses = [attendee.accept_deliverable(rating).status_code for rating in (4, 4, 5)]

    assert statuses == [200, 200, 422]
    assert list_notification_kinds(attendee.profile) == [NotificationKind.DELIVERABLE_ACCEPTED]


def test_review_takes_a_missing_attendance_from_the_check_in(client, clock):
    attendee = create_ended_attendee(client, clock)
    attendee.check_in()
    attendee.submit_deliverable()

    assert attendee.accept_deliverable().json["attendance"] == "late"


def test_rejection_gives_the_creator_its_reason_and_note(attendee):
    attendee.submit_deliverable()

    attendee.reject_deliverable(note="The second Story has no tag.")

    deliverable = attendee.get_deliverable()
    assert (deliverable["state"], deliverable["isMissed"]) == ("rejected", False)
    assert deliverable["rejectReason"] == "missing_hashtag"
    assert deliverable["rejectNote"] == "The second Story has no tag."


def test_rejection_note_may_not_hold_contact_details(attendee):
    attendee.submit_deliverable()

    response = attendee.reject_deliverable(note="Sună la 0712 034 567")

    assert get_field_errors(response) == {"note": "contact_details"}


def test_resubmission_clears_the_rating(attendee):
    attendee.submit_deliverable()
    attendee.reject_deliverable(content_rating=2)
    assert attendee.get_score() == 3.8

    attendee.submit_deliverable()

    assert attendee.get_score() is None
    assert attendee.get_deliverable()["rejectReason"] is None


@pytest.mark.parametrize(("offset", "expected_status"), [(-MICROSECOND, 200), (timedelta(), 422)])
@pytest.mark.parametrize(("rejection_hours", "deadline_hours"), [(1, 48), (47, 71), (100, 124)])
def test_resubmission_closes_at_due_at_or_24_hours_after_the_rejection(
    attendee, clock, rejection_hours, deadline_hours, offset, expected_status
):
    attendee.submit_deliverable()
    clock.set_time(attendee.end_at + timedelta(hours=rejection_hours))
    attendee.reject_deliverable()
    clock.set_time(attendee.end_at + timedelta(hours=deadline_hours) + offset)

    assert attendee.submit_deliverable().status_code == expected_status


def test_resubmission_after_due_at_is_allowed_once(attendee, clock):
    attendee.submit_deliverable()
    clock.set_time(attendee.due_at)
    attendee.reject_deliverable()
    assert attendee.submit_deliverable().status_code == 200
    attendee.reject_deliverable()

    assert get_error(attendee.submit_deliverable()) == (422, "deliverable_locked")


@pytest.mark.parametrize(("offset", "expected"), [(-MICROSECOND, "due"), (timedelta(), "rejected")])
def test_incomplete_deliverable_is_rejected_at_due_at(attendee, clock, offset, expected):
    clock.set_time(attendee.due_at + offset)
    state_before_job = attendee.get_deliverable()["state"]

    run_job(settle_due_deliverables)

    assert (state_before_job, get_stored_state(attendee)) == (expected, expected)


def test_missed_deliverable_scores_content_1_and_notifies_once(attendee, clock):
    clock.set_time(attendee.due_at + timedelta(days=3))

    run_job(settle_due_deliverables)
    run_job(settle_due_deliverables)

    assert attendee.get_deliverable()["isMissed"]
    assert attendee.get_score() == 3.4
    assert list_notification_kinds(attendee.profile) == [NotificationKind.DELIVERABLE_MISSED]


def test_complete_saved_deliverable_is_submitted_at_due_at(attendee, clock):
    attendee.save_complete_deliverable()
    clock.set_time(attendee.due_at)

    run_job(settle_due_deliverables)

    assert get_stored_state(attendee) == "submitted"
    assert list_notification_kinds(attendee.partner) == [NotificationKind.DELIVERABLE_SUBMITTED]


def test_no_show_is_not_told_of_a_missed_deliverable(attendee, clock):
    attendee.set_attendance("no_show")
    clock.set_time(attendee.due_at)

    run_job(settle_due_deliverables)

    assert list_notification_kinds(attendee.profile) == [NotificationKind.MARKED_NO_SHOW]


def test_cancelled_experience_owes_no_deliverable(client, clock):
    attendee = AttendeeDriver(client)
    attendee.experience.state = ExperienceState.CANCELLED
    clock.set_time(attendee.due_at)

    run_job(settle_due_deliverables)

    assert get_stored_state(attendee) == "due"


def test_jobs_wait_for_a_submission_that_began_before_due_at(app, attendee, clock, monkeypatch):
    clock.set_time(attendee.due_at - MICROSECOND)
    job = job_runner.load_jobs()[settle_due_deliverables.__name__]
    job_runs = []

    def start_jobs_then_parse(text):
        clock.set_time(attendee.due_at)
        job_runs.extend(executor.submit(job_runner.run_job, app, job) for _ in range(2))
        # Blocked jobs let this time out. Unblocked ones would reject the deliverable meanwhile.
        wait(job_runs, timeout=1)
        return text

    attendee.save_complete_deliverable()
    attendee.save_review_url("")
    monkeypatch.setattr(deliverables, "normalize_review_url", start_jobs_then_parse)
    with ThreadPoolExecutor(2) as executor:
        response = attendee.submit_deliverable(story_count=0)

    assert [run.exception() for run in job_runs] == [None, None]
    assert (response.status_code, get_stored_state(attendee)) == (200, "submitted")
    assert list_notification_kinds(attendee.profile) == []


@pytest.mark.parametrize(
    ("offset", "expected"), [(-MICROSECOND, "submitted"), (timedelta(), "accepted")]
)
def test_unreviewed_deliverable_is_accepted_after_7_days(attendee, clock, offset, expected):
    attendee.submit_deliverable()
    clock.advance_time(timedelta(days=7) + offset)
    state_before_job = attendee.get_deliverable()["state"]

    run_job(accept_unreviewed_deliverables)

    assert (state_before_job, get_stored_state(attendee)) == (expected, expected)


def test_unreviewed_deliverable_counts_as_delivered_but_stays_unrated(attendee, clock):
    attendee.submit_deliverable()
    attendee.submit_attendance()
    clock.advance_time(timedelta(days=8))

    run_job(accept_unreviewed_deliverables)
    run_job(accept_unreviewed_deliverables)

    profile = attendee.profile
    assert (profile.score, profile.delivered_count, profile.settled_deliverable_count) == (
        None,
        1,
        1,
    )
    assert list_notification_kinds(profile) == [NotificationKind.DELIVERABLE_ACCEPTED]
