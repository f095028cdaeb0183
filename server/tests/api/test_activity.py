from datetime import timedelta

import pytest

from serata.database import db
from serata.models.notification import NotificationKind as Kind
from serata.models.partner import MemberRole
from serata.models.user import User, UserStatus
from serata.services.notifications import delete_old_notifications, notify_partner, notify_users
from tests.support.client import get_field_errors, run_job
from tests.support.factories import (
    create_creator,
    create_experience,
    create_partner,
    create_partner_member,
    create_request,
    create_user,
    list_notification_kinds,
)
from tests.support.statements import count_statements

ALL_TOGGLES = ["notify_invites", "notify_confirmations", "notify_reminders", "notify_community"]


def list_items(caller):
    return caller.get("/activity").json["items"]


def notify_of_request(creator):
    partner = create_partner(name="Casa Lumen")
    experience = create_experience(partner, title="Winter menu")
    request = create_request(experience, creator)
    notify_partner(
        partner.id, Kind.REQUEST_RECEIVED, experience_id=experience.id, request_id=request.id
    )
    return partner, experience


def test_item_names_its_experience_and_creator(client):
    partner, experience = notify_of_request(create_creator(display_name="Ana"))

    (item,) = list_items(client.sign_in(partner))

    assert (item["kind"], item["creatorName"], item["isRead"]) == ("request_received", "Ana", False)
    assert item["experience"] == {
        "id": str(experience.id),
        "title": "Winter menu",
        "partnerName": "Casa Lumen",
        "cover": None,
        "startAt": "2027-01-14T10:00:00Z",
        "timeZone": "Europe/Bucharest",
        "isCancelled": False,
    }


def test_item_omits_the_name_of_a_deleted_creator(client):
    partner, _ = notify_of_request(create_creator(status=UserStatus.DELETED))

    assert list_items(client.sign_in(partner))[0]["creatorName"] is None


def test_pages_hold_only_own_items_newest_first(client):
    user = create_user()
    notify_users([user.id], Kind.APPLICATION_APPROVED)
    notify_users([create_user().id], Kind.POST_HIDDEN)
    notify_users([user.id], Kind.PASSWORD_CHANGED)
    caller = client.sign_in(user)

    first_page = caller.get("/activity", limit=1).json
    last_page = caller.get("/activity", limit=1, cursor=first_page["nextCursor"]).json

    kinds = [item["kind"] for item in first_page["items"] + last_page["items"]]
    assert (kinds, last_page["nextCursor"]) == (["password_changed", "application_approved"], None)


@pytest.mark.parametrize("path", ["/activity", "/activity/unread", "/activity/alert"])
def test_read_runs_one_statement_after_authentication(client, path):
    partner, _ = notify_of_request(create_creator())
    caller = client.sign_in(partner)

    assert count_statements(lambda: caller.get(path)) == 2


def test_notifying_many_users_runs_one_statement(app):
    user_ids = [create_user().id for _ in range(3)]

    assert count_statements(lambda: notify_users(user_ids, Kind.INVITATION_RECEIVED)) == 1


def test_partner_notification_skips_door_staff(app):
    partner = create_partner()
    manager = create_partner_member(partner, MemberRole.MANAGER)
    door_staff = create_partner_member(partner, MemberRole.DOOR_STAFF)

    notify_partner(partner.id, Kind.STAFF_JOINED)

    counts = [len(list_notification_kinds(user)) for user in (partner, manager, door_staff)]
    assert counts == [1, 1, 0]


def test_marking_read_leaves_later_items_and_other_users_unread(client):
    user, other_user = create_user(), create_user()
    notify_users([other_user.id, user.id], Kind.POST_HIDDEN)
    caller = client.sign_in(user)
    last_id = list_items(caller)[0]["id"]
    notify_users([user.id], Kind.POST_RESTORED)

    caller.post("/activity/read", {"lastId": last_id})

    assert [item["isRead"] for item in list_items(caller)] == [False, True]
    assert caller.get("/activity/unread").json["count"] == 1
    assert list_items(client.sign_in(other_user))[0]["isRead"] is False


def test_unread_count_stops_at_100(client):
    user = create_user()
    notify_users([user.id] * 101, Kind.POST_HIDDEN)

    assert client.sign_in(user).get("/activity/unread").json["count"] == 100


@pytest.mark.parametrize(
    ("toggle", "kind"),
    [
        ("notify_invites", Kind.INVITATION_RECEIVED),
        ("notify_confirmations", Kind.REQUEST_CONFIRMED),
        ("notify_reminders", Kind.START_REMINDER),
        ("notify_community", Kind.POST_HIDDEN),
    ],
)
def test_toggle_stops_the_alert_and_keeps_the_item(client, toggle, kind):
    muted_user, user = create_user(**{toggle: False}), create_user()
    notify_users([muted_user.id, user.id], kind)
    muted_caller = client.sign_in(muted_user)

    assert client.sign_in(user).get("/activity/alert").json["item"]["kind"] == kind
    assert muted_caller.get("/activity/alert").json["item"] is None
    assert list_items(muted_caller)[0]["kind"] == kind


@pytest.mark.parametrize(
    "kind", [Kind.PASSWORD_CHANGED, Kind.EXPERIENCE_CANCELLED, Kind.REQUEST_RELEASED]
)
def test_security_and_cancellation_alerts_ignore_the_toggles(client, kind):
    user = create_user(**dict.fromkeys(ALL_TOGGLES, False))
    notify_users([user.id], kind)

    assert client.sign_in(user).get("/activity/alert").json["item"]["kind"] == kind


def test_alert_omits_an_item_older_than_a_minute(client, clock):
    user = create_user()
    notify_users([user.id], Kind.POST_HIDDEN)
    clock.advance_time(timedelta(minutes=1))

    assert client.sign_in(user).get("/activity/alert").json["item"] is None


def test_notifications_are_deleted_after_90_days(app, clock):
    user = create_user()
    notify_users([user.id], Kind.POST_HIDDEN)
    clock.advance_time(timedelta(days=1))
    notify_users([user.id], Kind.POST_RESTORED)
    clock.advance_time(timedelta(days=89))

    run_job(delete_old_notifications)

    assert list_notification_kinds(user) == [Kind.POST_RESTORED]


def test_push_token_is_saved_until_sign_out(client):
    user = create_user()
    caller = client.sign_in(user)

    caller.put("/me/push-token", {"pushToken": "device:abc"})
    saved_token = db.session.get(User, user.id).push_token
    caller.post("/auth/logout")

    assert (saved_token, user.push_token) == ("device:abc", None)


def test_oversized_push_token_is_refused(client):
    response = client.sign_in(create_user()).put("/me/push-token", {"pushToken": "a" * 513})

    assert get_field_errors(response) == {"pushToken": "invalid"}
