from datetime import UTC, datetime, timedelta

import pytest

from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState
from tests.support.attendees import AttendeeDriver, create_ended_attendee
from tests.support.client import get_field_errors
from tests.support.factories import NOW, create_creator, create_experience, create_request
from tests.support.statements import count_statements


def list_ids(calendar):
    return [int(item["id"]) for item in calendar["items"]]


def test_calendar_holds_the_whole_brief(client):
    attendee = AttendeeDriver(client)

    assert attendee.as_creator.get("/calendar").json["items"] == [attendee.get_brief()]


def test_brief_puts_the_disclosure_hashtag_first(client):
    assert AttendeeDriver(client).get_brief()["hashtags"] == ["#publicitate", "#casalumen"]


@pytest.mark.parametrize(
    ("address_text", "expected"), [(None, "Str. Icoanei 18"), ("Piața Unirii 1", "Piața Unirii 1")]
)
def test_brief_falls_back_to_the_partner_address(client, address_text, expected):
    assert AttendeeDriver(client, address_text=address_text).get_brief()["addressText"] == expected


def test_local_date_is_the_day_in_the_city(client):
    attendee = AttendeeDriver(client, start_at=datetime(2027, 6, 11, 21, 30, tzinfo=UTC))

    assert attendee.get_brief()["localDate"] == "2027-06-12"


@pytest.mark.parametrize("state", ["requested", "waitlisted", "declined", "withdrawn"])
def test_unconfirmed_request_has_no_brief(client, state):
    creator = create_creator()
    request = create_request(create_experience(), creator, state=AccessRequestState(state))
    caller = client.sign_in(creator)

    assert caller.get("/calendar").json["items"] == []
    assert caller.get(f"/requests/{request.id}/brief").status_code == 404


def test_calendar_omits_a_cancelled_experience(client):
    attendee = AttendeeDriver(client)
    attendee.experience.state = ExperienceState.CANCELLED

    assert attendee.as_creator.get("/calendar").json["items"] == []


def test_calendar_serves_older_months_on_request(client):
    old = AttendeeDriver(client, start_at=datetime(2026, 11, 30, 18, tzinfo=UTC))
    recent = AttendeeDriver(client, creator=old.profile, start_at=NOW - timedelta(days=20))
    distant = AttendeeDriver(client, creator=old.profile, start_at=NOW + timedelta(days=200))

    calendar = old.as_creator.get("/calendar").json

    assert calendar["firstMonth"] == "2026-12"
    assert list_ids(calendar) == [recent.request.id, distant.request.id]
    assert list_ids(old.as_creator.get("/calendar", month="2026-11").json) == [old.request.id]


def test_calendar_refuses_a_malformed_month(client):
    response = client.sign_in(create_creator()).get("/calendar", month="2027-13")

    assert get_field_errors(response) == {"month": "invalid"}


def test_next_step_follows_the_attendees_progress(client, clock):
    attendee = AttendeeDriver(client)
    steps = [attendee.get_brief()["nextStep"]]
    clock.set_time(attendee.start_at)
    for action in (attendee.check_in, attendee.submit_deliverable, attendee.reject_deliverable):
        steps.append(attendee.get_brief()["nextStep"])
        action()
    steps.append(attendee.get_brief()["nextStep"])

    assert steps == ["attend", "check_in", "submit_deliverable", None, "fix_deliverable"]


def test_next_request_prefers_a_check_in_to_an_earlier_deliverable(client, clock):
    ended = create_ended_attendee(client, clock)
    ended.check_in()
    start_at = ended.end_at + timedelta(minutes=30)
    imminent = AttendeeDriver(client, creator=ended.profile, start_at=start_at)

    assert ended.as_creator.get("/calendar").json["nextRequestId"] == str(imminent.request.id)


def test_refresh_falls_just_after_check_in_opens(client):
    attendee = AttendeeDriver(client, start_at=NOW + timedelta(minutes=61))

    assert attendee.as_creator.get("/calendar").json["refreshInSeconds"] == 61


def test_calendar_runs_one_statement_after_authentication(client):
    first = AttendeeDriver(client)
    AttendeeDriver(client, creator=first.profile, start_at=NOW + timedelta(days=5))

    assert count_statements(lambda: first.as_creator.get("/calendar")) == 2
