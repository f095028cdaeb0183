from datetime import UTC, datetime, timedelta

import pytest
from icalendar import Calendar

from dev.server.fakes import get_text_body
from serata.database import db
from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState
from serata.models.notification import NotificationKind as Kind
from serata.models.user import Language, User, UserStatus
from serata.services.notification_emails import queue_notification_emails
from serata.services.notification_policy import INDIVIDUAL_EMAIL_KINDS
from serata.services.notifications import erase_notification_data, notify_users
from tests.support.client import run_job
from tests.support.factories import (
    create_experience,
    create_partner,
    create_request,
    create_user,
    list_notification_kinds,
)
from tests.support.mail import deliver_emails, get_html_body

# 12 June, 00:30 in București.
START_AT = datetime(2027, 6, 11, 21, 30, tzinfo=UTC)


@pytest.fixture
def experience(app):
    partner = create_partner(name="Casa Lumen")
    return create_experience(partner, title="Jazz; {late} & <loud>", start_at=START_AT)


@pytest.fixture
def attendee(experience):
    return create_request(experience, state=AccessRequestState.CONFIRMED)


def notify_creator(request, kind, **options):
    notify_users([request.creator_id], kind, experience_id=request.experience_id, **options)


def get_user(request):
    return db.session.get(User, request.creator_id)


def get_calendar_event(message):
    (attachment,) = message.iter_attachments()
    return Calendar.from_ical(attachment.get_content()).events[0]


@pytest.mark.parametrize("language", Language)
def test_every_emailed_kind_has_its_own_subject(attendee, language):
    get_user(attendee).language = language
    for kind in INDIVIDUAL_EMAIL_KINDS:
        notify_creator(attendee, kind)

    subjects = {message["Subject"] for message in deliver_emails()}

    assert len(subjects) == len(INDIVIDUAL_EMAIL_KINDS)


@pytest.mark.parametrize(
    ("language", "expected_schedule"),
    [(Language.EN, "Saturday 12 June · 00:30–02:30"), (Language.RO, "Sâmbătă, 12 iunie · 00:30")],
)
def test_confirmation_has_the_local_time_and_the_address(attendee, language, expected_schedule):
    get_user(attendee).language = language
    notify_creator(attendee, Kind.REQUEST_CONFIRMED)

    (message,) = deliver_emails()

    assert expected_schedule in get_text_body(message)
    assert "Str. Icoanei 18" in get_text_body(message)
    assert "Jazz; {late} &amp; &lt;loud&gt;" in get_html_body(message)


def test_new_time_replaces_the_calendar_event_of_the_confirmation(experience, attendee, clock):
    notify_creator(attendee, Kind.REQUEST_CONFIRMED)
    first_event = get_calendar_event(*deliver_emails())
    clock.advance_time(timedelta(minutes=1))
    experience.start_at += timedelta(hours=1)
    notify_creator(attendee, Kind.EXPERIENCE_RESCHEDULED)

    event = get_calendar_event(*deliver_emails())

    assert (first_event.start, event.start) == (START_AT, START_AT + timedelta(hours=1))
    assert (event["uid"], event["summary"]) == (first_event["uid"], experience.title)
    assert event["sequence"] > first_event["sequence"]


def test_unconfirmed_creator_is_not_sent_the_address(experience):
    notify_creator(create_request(experience), Kind.EXPERIENCE_RELOCATED)

    (message,) = deliver_emails()

    assert "Icoanei" not in get_text_body(message) + get_html_body(message)
    assert list(message.iter_attachments()) == []


def test_rejection_quotes_the_reason_and_cannot_be_unsubscribed(app):
    user = create_user(status=UserStatus.REJECTED)
    notify_users([user.id], Kind.APPLICATION_REJECTED, params={"reason": "The bio has no code."})

    (message,) = deliver_emails()

    assert "> The bio has no code." in get_text_body(message)
    assert message["List-Unsubscribe"] is None


def test_notification_is_emailed_once(attendee):
    notify_creator(attendee, Kind.REQUEST_CONFIRMED)

    assert [len(deliver_emails()) for _ in range(2)] == [1, 0]


def test_toggle_stops_a_confirmation_but_not_a_cancellation(attendee):
    get_user(attendee).notify_confirmations = False
    notify_creator(attendee, Kind.REQUEST_CONFIRMED)
    notify_creator(attendee, Kind.EXPERIENCE_CANCELLED)

    (message,) = deliver_emails()

    assert message["Subject"] == "Experience cancelled · Jazz; {late} & <loud>"


def test_deleted_user_is_not_emailed(app):
    notify_users([create_user(status=UserStatus.DELETED).id], Kind.TICKET_ANSWERED)

    assert deliver_emails() == []


def test_queued_reminder_is_dropped_after_a_withdrawal(attendee):
    notify_creator(attendee, Kind.START_REMINDER)
    run_job(queue_notification_emails)
    attendee.state = AccessRequestState.WITHDRAWN

    assert deliver_emails() == []


def test_queued_reminder_is_dropped_after_a_cancellation(experience, attendee):
    notify_creator(attendee, Kind.START_REMINDER)
    run_job(queue_notification_emails)
    experience.state = ExperienceState.CANCELLED

    assert deliver_emails() == []


@pytest.mark.parametrize(
    ("kind", "expected_deadline"),
    [
        (Kind.WITHDRAWAL_REMINDER, "by Friday 11 June at 00:30"),
        (Kind.DELIVERABLE_REMINDER, "by Monday 14 June at 02:30"),
    ],
)
def test_reminder_names_its_deadline(attendee, kind, expected_deadline):
    notify_creator(attendee, kind)

    assert expected_deadline in get_text_body(*deliver_emails())


def test_erasure_deletes_notifications_and_queued_mail(attendee):
    notify_creator(attendee, Kind.REQUEST_CONFIRMED)
    run_job(queue_notification_emails)

    erase_notification_data(attendee.creator_id)

    assert (deliver_emails(), list_notification_kinds(get_user(attendee))) == ([], [])
