"""What all routes on a confirmed request share: ownership, live updates and statement counts."""

import uuid
from unittest.mock import Mock

import pytest
from sqlalchemy import event

from serata.database import db
from serata.models.partner import MemberRole
from serata.services.live_updates import get_user_room
from tests.support.attendees import AttendeeDriver, build_story_url, create_ended_attendee
from tests.support.client import get_user_id
from tests.support.factories import create_creator, create_partner, create_partner_member
from tests.support.statements import count_statements

STORY_BODY = {"story": build_story_url(0), "idempotencyKey": str(uuid.uuid4())}


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("GET", "brief", None),
        ("POST", "check-in", None),
        ("PUT", "notice", {"notice": "attending"}),
        ("GET", "deliverables", None),
        ("POST", "deliverables", {}),
        ("POST", "deliverables/stories", STORY_BODY),
        ("DELETE", "deliverables/stories/1", None),
        ("PUT", "deliverables/review-url", {"reviewUrl": ""}),
        ("GET", "rating", None),
        ("POST", "appeal", {"message": "Unfair."}),
    ],
)
def test_request_of_another_creator_is_a_404(client, clock, method, path, body):
    url = f"{create_ended_attendee(client, clock).path}/{path}"

    response = client.sign_in(create_creator()).send_request(method, url, json=body)

    assert (response.status_code, "confirmed request" in response.json["message"]) == (404, True)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "{0.path}/presence", None),
        ("DELETE", "{0.path}/presence", None),
        ("PUT", "{0.path}/attendance", {"attendance": "no_show"}),
        ("POST", "{0.path}/deliverables/accept", {"contentRating": 4}),
        ("POST", "{0.path}/deliverables/reject", {"contentRating": 1, "reason": "wrong_venue"}),
        ("GET", "{0.experience_path}/attendees", None),
        ("GET", "{0.experience_path}/attendance", None),
        ("POST", "{0.experience_path}/attendance", None),
    ],
)
def test_attendee_of_another_partner_is_a_404(client, clock, method, path, body):
    attendee = create_ended_attendee(client, clock)
    attendee.check_in()
    attendee.submit_deliverable()
    url = path.format(attendee)

    response = client.sign_in(create_partner()).send_request(method, url, json=body)

    assert response.status_code == 404
    assert attendee.as_partner.send_request(method, url, json=body).status_code < 300


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("{0.experience_path}/attendees", 2),
        ("{0.experience_path}/attendance", 3),
        ("/partner/door", 2),
        ("/partner/deliverables", 4),
        ("/partner/deliverables/totals", 2),
    ],
)
def test_partner_reads_do_not_grow_with_the_attendees(client, clock, path, expected_count):
    first = create_ended_attendee(client, clock)
    for attendee in (first, AttendeeDriver(client, first.experience)):
        attendee.submit_deliverable()
        attendee.accept_deliverable()
    url = path.format(first)

    assert count_statements(lambda: first.as_partner.get(url)) == expected_count


def test_each_write_publishes_a_change_to_the_other_side(app, client, clock, monkeypatch):
    attendee = create_ended_attendee(client, clock)
    door_staff_id = create_partner_member(attendee.partner, MemberRole.DOOR_STAFF).id
    owner_id, creator_id = get_user_id(attendee.partner), attendee.profile.user_id
    emit = Mock()
    monkeypatch.setattr(app.extensions["socketio"], "emit", emit)

    for write, recipient_id in [
        (lambda: attendee.send_notice("running_late"), door_staff_id),
        (attendee.check_in, door_staff_id),
        (attendee.mark_present, creator_id),
        (attendee.submit_deliverable, owner_id),
        (attendee.accept_deliverable, creator_id),
        (attendee.submit_attendance, creator_id),
    ]:
        emit.reset_mock()
        write()
        calls = [call for call in emit.call_args_list if "experiences" in call.args[1]["topics"]]
        assert any(get_user_room(recipient_id) in call.kwargs["to"] for call in calls)


def count_statements_once(write):
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        assert write().status_code < 300
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)


def test_writes_run_a_fixed_number_of_statements(client, clock):
    attendee = create_ended_attendee(client, clock)
    attendee.save_complete_deliverable()
    writes = {
        "send_notice": lambda: attendee.send_notice("running_late"),
        "check_in": attendee.check_in,
        "mark_present": attendee.mark_present,
        "add_story": lambda: attendee.add_story(build_story_url(3)),
        "submit_deliverable": lambda: attendee.submit_deliverable(story_count=0),
        "accept_deliverable": attendee.accept_deliverable,
    }

    assert {name: count_statements_once(write) for name, write in writes.items()} == {
        "send_notice": 6,
        "check_in": 5,
        "mark_present": 5,
        "add_story": 6,
        "submit_deliverable": 6,
        # Three of these lock the profile, read the history and store the score.
        "accept_deliverable": 9,
    }
