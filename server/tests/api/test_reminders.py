from datetime import timedelta

import pytest
from sqlalchemy import select

from serata import job_runner
from serata.database import db
from serata.models.access_request import AccessRequestState as RequestState
from serata.models.access_request import AttendeeNotice
from serata.models.deliverable import Deliverable, DeliverableState
from serata.models.experience import ExperienceState
from serata.models.notification import Notification, SentReminder
from serata.models.notification import NotificationKind as Kind
from serata.services.reminders import (
    delete_old_reminders,
    send_creator_reminders,
    send_partner_reminders,
)
from tests.support.client import get_user_id, run_job
from tests.support.concurrency import run_in_parallel
from tests.support.factories import (
    NOW,
    create_experience,
    create_request,
    save_record,
)

HOUR = timedelta(hours=1)
SECOND = timedelta(seconds=1)
START_AT = NOW + timedelta(days=10)
END_AT = START_AT + 2 * HOUR


@pytest.fixture
def experience(partner):
    return create_experience(partner, start_at=START_AT, end_at=END_AT)


@pytest.fixture
def attendee(experience):
    return create_request(experience, state=RequestState.CONFIRMED)


@pytest.fixture
def count_reminders(clock):
    """Run the jobs at each of `times`, and return the running totals of `kind`."""

    def run_and_count(kind, *times):
        totals = []
        for time in times:
            clock.set_time(time)
            run_reminder_jobs()
            totals.append(len(list_recipient_ids(kind)))
        return totals

    return run_and_count


def run_reminder_jobs():
    run_job(send_creator_reminders)
    run_job(send_partner_reminders)


def list_recipient_ids(kind):
    return db.session.scalars(select(Notification.user_id).filter_by(kind=kind)).all()


def submit_deliverable(request, submitted_at):
    state = DeliverableState.SUBMITTED
    save_record(Deliverable(request_id=request.id, state=state, submitted_at=submitted_at))


@pytest.mark.parametrize(
    ("kind", "experience_state", "due_at"),
    [
        (Kind.WITHDRAWAL_REMINDER, ExperienceState.PUBLISHED, START_AT - 30 * HOUR),
        (Kind.START_REMINDER, ExperienceState.FULL, START_AT - 2 * HOUR),
        (Kind.DELIVERABLE_REMINDER, ExperienceState.CLOSED, END_AT + 36 * HOUR),
    ],
)
class TestCreatorReminder:
    def test_is_sent_once_when_due(
        self, experience, attendee, count_reminders, kind, experience_state, due_at
    ):
        experience.state = experience_state

        assert count_reminders(kind, due_at - SECOND, due_at, due_at + HOUR) == [0, 1, 1]
        assert list_recipient_ids(kind) == [attendee.creator_id]

    def test_is_not_sent_after_a_withdrawal(
        self, experience, attendee, count_reminders, kind, experience_state, due_at
    ):
        experience.state = experience_state
        attendee.state = RequestState.WITHDRAWN

        assert count_reminders(kind, due_at) == [0]

    def test_is_not_sent_after_its_deadline(
        self, experience, attendee, count_reminders, kind, experience_state, due_at
    ):
        experience.state = experience_state

        assert count_reminders(kind, due_at + 12 * HOUR) == [0]


def test_cancelled_experience_sends_no_reminder(experience, attendee, clock):
    create_request(experience)
    experience.state = ExperienceState.CANCELLED

    for time in (START_AT - 30 * HOUR, START_AT - 2 * HOUR, END_AT + 36 * HOUR):
        clock.set_time(time)
        run_reminder_jobs()

    assert db.session.scalars(select(Notification.kind)).all() == []


def test_new_start_time_gets_a_new_reminder(experience, attendee, count_reminders):
    count_reminders(Kind.START_REMINDER, START_AT - HOUR)
    experience.start_at += 24 * HOUR
    experience.end_at += 24 * HOUR

    assert count_reminders(Kind.START_REMINDER, START_AT, START_AT + 22 * HOUR) == [1, 2]


def test_withdrawal_reminder_skips_a_creator_without_a_cutoff(
    experience, attendee, count_reminders
):
    experience.rescheduled_at = NOW + HOUR

    assert count_reminders(Kind.WITHDRAWAL_REMINDER, START_AT - 30 * HOUR) == [0]


@pytest.mark.parametrize(
    "columns", [{"notice": AttendeeNotice.CANNOT_ATTEND}, {"check_in_at": START_AT - HOUR}]
)
def test_start_reminder_skips_a_creator_who_declined_or_arrived(
    experience, count_reminders, columns
):
    create_request(experience, state=RequestState.CONFIRMED, **columns)

    assert count_reminders(Kind.START_REMINDER, START_AT - HOUR) == [0]


def test_deliverable_reminder_skips_a_submitted_deliverable(experience, attendee, count_reminders):
    experience.state = ExperienceState.CLOSED
    submit_deliverable(attendee, END_AT)

    assert count_reminders(Kind.DELIVERABLE_REMINDER, END_AT + 36 * HOUR) == [0]


def test_partner_is_reminded_once_of_requests_older_than_48_hours(
    partner, experience, count_reminders
):
    create_request(experience)
    create_request(experience)
    kind, due_at = Kind.UNANSWERED_REQUESTS_REMINDER, NOW + 48 * HOUR

    assert count_reminders(kind, due_at - SECOND, due_at, due_at + 48 * HOUR) == [0, 1, 1]
    assert list_recipient_ids(kind) == [get_user_id(partner)]


def test_later_unanswered_request_is_reminded_a_day_later(experience, count_reminders):
    create_request(experience)
    create_request(experience, created_at=NOW + HOUR)
    times = [NOW + hour_count * HOUR for hour_count in (48, 71, 72)]

    assert count_reminders(Kind.UNANSWERED_REQUESTS_REMINDER, *times) == [1, 1, 2]


def test_partner_is_reminded_once_of_unmarked_attendance(experience, attendee, count_reminders):
    experience.state = ExperienceState.CLOSED
    due_at = END_AT + 12 * HOUR
    times = (due_at - SECOND, due_at, due_at + 48 * HOUR)

    assert count_reminders(Kind.ATTENDANCE_REMINDER, *times) == [0, 1, 1]


def test_marked_attendance_needs_no_reminder(experience, attendee, count_reminders):
    experience.state = ExperienceState.CLOSED
    attendee.state = RequestState.ATTENDED

    assert count_reminders(Kind.ATTENDANCE_REMINDER, END_AT + 12 * HOUR) == [0]


def test_partner_is_reminded_once_of_an_unrated_deliverable(attendee, count_reminders):
    submit_deliverable(attendee, END_AT)
    due_at = END_AT + 48 * HOUR
    times = (due_at - SECOND, due_at, due_at + 48 * HOUR)

    assert count_reminders(Kind.RATING_REMINDER, *times) == [0, 1, 1]


def test_parallel_schedulers_send_one_reminder(app, attendee, clock):
    clock.set_time(START_AT - HOUR)
    job = job_runner.load_jobs()[send_creator_reminders.__name__]

    run_in_parallel([lambda: job_runner.run_job(app, job)] * 4)

    assert list_recipient_ids(Kind.START_REMINDER) == [attendee.creator_id]


def test_record_of_a_reminder_is_deleted_after_90_days(attendee, clock, count_reminders):
    count_reminders(Kind.START_REMINDER, START_AT - HOUR)
    record_counts = []

    for day_count in (89, 1):
        clock.advance_time(timedelta(days=day_count))
        run_job(delete_old_reminders)
        record_counts.append(len(db.session.scalars(select(SentReminder)).all()))

    assert record_counts == [1, 0]
