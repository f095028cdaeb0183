from datetime import UTC, datetime, timedelta

import pytest

from serata.models.access_request import AccessRequestState
from serata.models.notification import NotificationKind
from serata.services.check_in import reset_arrivals
from tests.support.attendees import MICROSECOND, AttendeeDriver
from tests.support.client import get_error, get_field_errors
from tests.support.concurrency import run_in_parallel
from tests.support.factories import NOW, list_notification_kinds


@pytest.mark.parametrize(
    ("offset", "expected_code"),
    [
        (-timedelta(minutes=60) - MICROSECOND, "check_in_not_open"),
        (-timedelta(minutes=60), None),
        (timedelta(hours=2), None),
        (timedelta(hours=2) + MICROSECOND, "check_in_closed"),
    ],
)
def test_check_in_is_open_from_60_minutes_before_start_until_end(
    client, clock, offset, expected_code
):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at + offset)

    assert attendee.get_brief()["canCheckIn"] is (expected_code is None)
    assert attendee.check_in().json.get("code") == expected_code


@pytest.mark.parametrize(
    ("offset", "expected"),
    [(timedelta(minutes=15), "on_time"), (timedelta(minutes=15) + MICROSECOND, "late")],
)
def test_check_in_is_on_time_until_the_arrival_window_ends(client, clock, offset, expected):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at + offset)

    assert attendee.check_in().json["checkInResult"] == expected


def test_check_in_opens_60_real_minutes_before_a_start_after_the_clock_change(client):
    # 04:30 in București, where 03:00 became 04:00.
    attendee = AttendeeDriver(client, start_at=datetime(2027, 3, 28, 1, 30, tzinfo=UTC))

    assert attendee.get_brief()["checkInOpensAt"] == "2027-03-28T00:30:00Z"


def test_repeated_check_in_keeps_the_first_time(client, clock):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at)
    first = attendee.check_in().json
    clock.advance_time(timedelta(hours=5))

    assert attendee.check_in().json == first


def test_check_in_racing_the_door_keeps_the_attendance(client):
    attendees = [AttendeeDriver(client, start_at=NOW) for _ in range(10)]

    for attendee in attendees:
        run_in_parallel([attendee.check_in, attendee.mark_present])

    assert {attendee.request.attendance for attendee in attendees} == {"on_time"}


def test_notice_reaches_the_attendee_list_and_notifies_once(client):
    attendee = AttendeeDriver(client)

    attendee.send_notice("running_late")
    attendee.send_notice("running_late")

    (listed,) = attendee.as_partner.get(f"{attendee.experience_path}/attendees").json["items"]
    assert listed["notice"] == "running_late"
    assert list_notification_kinds(attendee.partner) == [NotificationKind.ATTENDEE_NOTICE_RECEIVED]


def test_cannot_attend_is_not_a_withdrawal(client):
    attendee = AttendeeDriver(client)

    attendee.send_notice("cannot_attend")

    assert attendee.request.state is AccessRequestState.CONFIRMED
    assert attendee.experience.confirmed_count == 1


def test_notice_takes_no_free_text(client):
    assert get_field_errors(AttendeeDriver(client).send_notice("Call me")) == {"notice": "invalid"}


@pytest.mark.parametrize(("offset", "expected_status"), [(timedelta(), 200), (MICROSECOND, 422)])
def test_notices_close_after_the_end(client, clock, offset, expected_status):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.end_at + offset)

    assert attendee.send_notice("running_late").status_code == expected_status


def test_notices_close_at_check_in(client, clock):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at)
    attendee.check_in()

    assert get_error(attendee.send_notice("cannot_attend")) == (422, "notice_closed")


def test_reset_arrivals_clears_what_was_recorded_for_the_previous_start(client, clock):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at - timedelta(minutes=30))
    attendee.send_notice("attending")
    attendee.check_in()
    attendee.mark_present()

    reset_arrivals(attendee.experience.id)

    brief = attendee.get_brief()
    assert (brief["notice"], brief["checkInAt"], brief["attendance"]) == (None, None, None)
    assert attendee.request.state is AccessRequestState.CONFIRMED
