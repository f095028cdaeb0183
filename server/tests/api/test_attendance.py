from datetime import UTC, datetime, timedelta

import pytest

from serata.database import db
from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState
from serata.models.partner import MemberRole
from serata.models.user import User, UserStatus
from serata.services.attendance import complete_overdue_experiences
from serata.services.deliverable_review import settle_due_deliverables
from tests.support.attendees import MICROSECOND, AttendeeDriver, create_ended_attendee
from tests.support.client import get_error, run_job
from tests.support.factories import (
    NOW,
    create_experience,
    create_partner,
    create_partner_member,
    create_request,
)


def get_attendee_list(attendee):
    return attendee.as_partner.get(f"{attendee.experience_path}/attendees").json


def get_sheet_item(attendee):
    return attendee.as_partner.get(f"{attendee.experience_path}/attendance").json["items"][0]


def sign_in_door_staff(client, attendee):
    return client.sign_in(create_partner_member(attendee.partner, MemberRole.DOOR_STAFF))


@pytest.mark.parametrize(("check_in_minutes", "expected"), [(5, "on_time"), (16, "late")])
def test_present_derives_attendance_from_the_check_in(client, clock, check_in_minutes, expected):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at + timedelta(minutes=check_in_minutes))
    attendee.check_in()
    clock.advance_time(timedelta(hours=1))

    assert attendee.mark_present().json["attendance"] == expected
    assert attendee.request.state is AccessRequestState.ATTENDED


@pytest.mark.parametrize(("minutes", "expected"), [(15, "on_time"), (16, "late"), (121, "on_time")])
def test_present_without_check_in_uses_the_current_time_until_the_end(
    client, clock, minutes, expected
):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at + timedelta(minutes=minutes))

    assert attendee.mark_present().json["attendance"] == expected


@pytest.mark.parametrize(("offset", "expected_status"), [(-MICROSECOND, 422), (timedelta(), 200)])
def test_presence_opens_with_check_in(client, clock, offset, expected_status):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at - timedelta(minutes=60) + offset)

    assert attendee.mark_present().status_code == expected_status


def test_undo_returns_the_request_to_confirmed(client, clock):
    attendee = create_ended_attendee(client, clock)
    attendee.mark_present()

    response = attendee.as_partner.delete(f"{attendee.path}/presence")

    assert response.json["attendance"] is None
    assert attendee.request.state is AccessRequestState.CONFIRMED


def test_undo_is_refused_after_completion(client, clock):
    attendee = create_ended_attendee(client, clock)
    attendee.mark_present()
    attendee.submit_attendance()

    response = attendee.as_partner.delete(f"{attendee.path}/presence")

    assert get_error(response) == (422, "attendance_final")


@pytest.mark.parametrize(
    ("offset", "expected_code"),
    [
        (-MICROSECOND, "attendance_not_open"),
        (timedelta(), None),
        (timedelta(days=7, hours=2) - MICROSECOND, None),
        (timedelta(days=7, hours=2), "attendance_final"),
    ],
)
def test_attendance_can_be_set_from_the_start_until_7_days_after_the_end(
    client, clock, offset, expected_code
):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at + offset)

    assert get_sheet_item(attendee)["canSetAttendance"] is (expected_code is None)
    assert attendee.set_attendance("no_show").json.get("code") == expected_code


def test_attendance_can_be_corrected_after_completion(client, clock):
    attendee = create_ended_attendee(client, clock)
    attendee.set_attendance("no_show")
    attendee.submit_attendance()
    assert attendee.get_score() == 0.4

    attendee.set_attendance("late")

    assert attendee.get_score() is None


def test_submission_completes_the_experience_and_derives_unmarked_attendance(client, clock):
    attendee = AttendeeDriver(client)
    unanswered = create_request(attendee.experience)
    clock.set_time(attendee.start_at)
    attendee.check_in()

    statuses = [attendee.submit_attendance().status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert attendee.experience.state is ExperienceState.COMPLETED
    assert attendee.request.attendance == "on_time"
    assert unanswered.state is AccessRequestState.DECLINED


def test_submission_is_refused_before_the_start(client, clock):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at - MICROSECOND)

    assert get_error(attendee.submit_attendance()) == (422, "attendance_not_open")


def test_submission_needs_attendance_for_those_without_check_in(client, clock):
    response = create_ended_attendee(client, clock).submit_attendance()

    assert (response.json["code"], response.json["params"]) == (
        "attendance_incomplete",
        {"count": 1},
    )


def test_attendee_who_cannot_attend_may_stay_unmarked(client, clock):
    attendee = create_ended_attendee(client, clock)
    attendee.send_notice("cannot_attend")

    assert attendee.submit_attendance().status_code == 204
    assert attendee.get_score() is None


def test_deleted_account_leaves_the_list_and_blocks_nothing(client, clock):
    attendee = create_ended_attendee(client, clock)
    db.session.get(User, attendee.profile.user_id).status = UserStatus.DELETED

    assert get_attendee_list(attendee)["items"] == []
    assert attendee.submit_attendance().status_code == 204


@pytest.mark.parametrize(("offset", "is_completed"), [(-MICROSECOND, False), (timedelta(), True)])
def test_experience_completes_7_days_after_the_end(client, clock, offset, is_completed):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.end_at + timedelta(days=7) + offset)

    run_job(complete_overdue_experiences)

    assert (attendee.experience.state is ExperienceState.COMPLETED) is is_completed


def test_silent_partner_leaves_those_without_check_in_unrated(client, clock):
    arrived = AttendeeDriver(client)
    unknown = AttendeeDriver(client, arrived.experience)
    clock.set_time(arrived.start_at)
    arrived.check_in()
    clock.advance_time(timedelta(days=30))

    for job in (settle_due_deliverables, complete_overdue_experiences) * 2:
        run_job(job)

    assert (arrived.request.attendance, arrived.get_score()) == ("on_time", 3.4)
    assert (unknown.request.attendance, unknown.get_score()) == (None, None)
    assert unknown.profile.settled_deliverable_count == 0


def test_attendee_list_counts_check_ins_and_marks_as_arrivals(client, clock):
    checked_in = create_ended_attendee(client, clock)
    marked, _ = (AttendeeDriver(client, checked_in.experience) for _ in range(2))
    create_request(checked_in.experience)
    checked_in.check_in()
    marked.mark_present()

    attendee_list = get_attendee_list(checked_in)

    assert (attendee_list["arrivedCount"], len(attendee_list["items"])) == (2, 3)


def test_only_managers_are_offered_the_release_of_one_who_cannot_attend(client):
    attendee = AttendeeDriver(client, start_at=NOW + timedelta(hours=5))
    attendee.send_notice("cannot_attend")
    door_list = sign_in_door_staff(client, attendee).get(f"{attendee.experience_path}/attendees")

    assert get_attendee_list(attendee)["items"][0]["canRelease"]
    assert not door_list.json["items"][0]["canRelease"]


def test_partner_sees_no_handle_and_no_story_before_the_submission(client, clock):
    attendee = create_ended_attendee(client, clock)
    attendee.save_complete_deliverable()

    for path in ("attendees", "attendance"):
        text = attendee.as_partner.get(f"{attendee.experience_path}/{path}").text
        assert attendee.profile.display_name in text
        assert not any(part in text for part in ("handle.", "ana.pop", "@example.com", "goo.gl"))

    attendee.submit_deliverable()
    assert len(get_sheet_item(attendee)["content"]["stories"]) == 3


# The experience runs from 23:00 on 15 January to 02:00 in București, which is UTC+2.
@pytest.mark.parametrize(
    ("now", "is_visible"),
    [
        (datetime(2027, 1, 14, 22, tzinfo=UTC) - MICROSECOND, False),
        (datetime(2027, 1, 14, 22, tzinfo=UTC), True),
        (datetime(2027, 1, 16, tzinfo=UTC), True),
        (datetime(2027, 1, 16, tzinfo=UTC) + MICROSECOND, False),
    ],
)
def test_door_staff_see_an_attendee_list_on_its_local_day_and_until_its_end(
    client, clock, now, is_visible
):
    start_at = datetime(2027, 1, 15, 21, tzinfo=UTC)
    attendee = AttendeeDriver(client, start_at=start_at, end_at=start_at + timedelta(hours=3))
    door_staff = sign_in_door_staff(client, attendee)
    clock.set_time(now)

    assert len(door_staff.get("/partner/door").json["items"]) == is_visible
    response = door_staff.get(f"{attendee.experience_path}/attendees")
    assert response.status_code == (200 if is_visible else 404)


@pytest.mark.parametrize(("days", "expected_status"), [(0, 200), (1, 404)])
def test_door_staff_mark_presence_only_on_the_day(client, clock, days, expected_status):
    attendee = create_ended_attendee(client, clock)
    clock.advance_time(timedelta(days=days))

    response = sign_in_door_staff(client, attendee).put(f"{attendee.path}/presence")

    assert response.status_code == expected_status


def test_door_list_omits_drafts_cancellations_and_other_partners(client):
    partner, start_at = create_partner(), NOW + timedelta(hours=5)
    for state in (ExperienceState.DRAFT, ExperienceState.CANCELLED):
        create_experience(partner, start_at=start_at, state=state)
    create_experience(start_at=start_at)

    assert client.sign_in(partner).get("/partner/door").json["items"] == []
