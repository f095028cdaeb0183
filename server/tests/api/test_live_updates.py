"""Real sockets against the threaded server that the dev and test entries use."""

from contextlib import ExitStack, closing
from threading import Thread

import pytest
from werkzeug.serving import make_server

from serata.database import db
from serata.http import sockets
from serata.models.access_request import AccessRequestState
from serata.models.notification import NotificationKind
from serata.models.partner import MemberRole
from serata.models.user import UserStatus
from serata.services.live_updates import Topic, publish_change, publish_moderation_change
from serata.services.notifications import notify_partner, notify_users
from tests.support.factories import (
    PASSWORD,
    create_creator,
    create_experience,
    create_moderator,
    create_partner,
    create_partner_member,
    create_request,
    create_user,
)
from tests.support.sockets import SocketClient, SocketRefusedError


@pytest.fixture(scope="module")
def base_url(session_app):
    server = make_server("127.0.0.1", 0, session_app, threaded=True)
    Thread(target=server.serve_forever).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(app, base_url):
    with ExitStack() as stack:
        yield lambda caller: stack.enter_context(
            closing(SocketClient(base_url, {"token": caller.token}))
        )


def commit_change(user, topic):
    publish_change([user.id], topic)
    db.session.commit()


def test_notification_names_activity_and_the_topic_of_its_record(client, connect_socket):
    user = create_user()
    socket = connect_socket(client.sign_in(user))

    notify_users([user.id], NotificationKind.REQUEST_CONFIRMED, experience_id=1)
    db.session.commit()

    assert socket.receive_topics() == ["activity", "experiences"]


def test_change_reaches_only_its_own_user(client, connect_socket):
    user, other_user = create_user(), create_user()
    socket = connect_socket(client.sign_in(user))

    commit_change(other_user, Topic.TICKETS)
    commit_change(user, Topic.ACCOUNT)

    assert socket.receive_topics() == ["account"]


def test_change_reaches_every_device_of_its_user(client, connect_socket):
    user = create_user()
    devices = [connect_socket(client.sign_in(user)) for _ in range(2)]

    commit_change(user, Topic.ACCOUNT)

    assert [socket.receive_topics() for socket in devices] == [["account"], ["account"]]


def test_rolled_back_change_is_not_sent(client, connect_socket):
    user = create_user()
    socket = connect_socket(client.sign_in(user))

    notify_users([user.id], NotificationKind.TICKET_ANSWERED)
    with db.session.begin_nested():
        publish_change([user.id], Topic.INVITATIONS)
    db.session.rollback()
    commit_change(user, Topic.ACCOUNT)

    assert socket.receive_topics() == ["account"]


def test_door_staff_get_the_change_without_the_notification(client, connect_socket):
    partner = create_partner()
    socket = connect_socket(client.sign_in(create_partner_member(partner, MemberRole.DOOR_STAFF)))

    notify_partner(partner.id, NotificationKind.REQUEST_WITHDRAWN, experience_id=1)
    db.session.commit()

    assert socket.receive_topics() == ["experiences"]


@pytest.mark.parametrize("state", [AccessRequestState.REQUESTED, AccessRequestState.WAITLISTED])
def test_creators_deletion_reaches_the_partner_of_an_open_request(client, connect_socket, state):
    partner, creator = create_partner(), create_creator()
    create_request(create_experience(partner), creator, state=state)
    socket = connect_socket(client.sign_in(partner))

    client.sign_in(creator).delete("/me")

    assert "experiences" in socket.receive_topics()


def test_moderation_change_skips_a_creator(client, connect_socket):
    creator = create_creator()
    socket = connect_socket(client.sign_in(creator))

    publish_moderation_change()
    db.session.commit()
    publish_change([creator.user_id], Topic.TICKETS)
    db.session.commit()

    assert socket.receive_topics() == ["tickets"]


def test_moderation_change_reaches_a_moderator(client, connect_socket):
    socket = connect_socket(client.sign_in(create_moderator()))

    publish_moderation_change()
    db.session.commit()

    assert socket.receive_topics() == ["moderation"]


@pytest.mark.parametrize("auth", [None, "token", {"token": 7}, {"token": "not.a.token"}])
def test_connection_without_a_valid_token_is_refused(app, base_url, auth):
    with pytest.raises(SocketRefusedError, match="unauthenticated"):
        SocketClient(base_url, auth)


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [(UserStatus.SUSPENDED, "forbidden"), (UserStatus.DELETED, "unauthenticated")],
)
def test_connection_of_an_inactive_user_is_refused(client, connect_socket, status, expected_code):
    caller = client.sign_in(create_user(status=status))

    with pytest.raises(SocketRefusedError, match=expected_code):
        connect_socket(caller)


def test_sign_out_closes_the_socket_and_its_token_cannot_reconnect(client, connect_socket):
    caller = client.sign_in(create_user())
    socket = connect_socket(caller)

    caller.post("/auth/logout")

    assert socket.wait_until_disconnected()
    with pytest.raises(SocketRefusedError, match="unauthenticated"):
        connect_socket(caller)


def test_suspension_is_announced_and_closes_the_socket(client, connect_socket):
    creator = create_creator()
    socket = connect_socket(client.sign_in(creator))

    client.sign_in(create_moderator()).post(
        f"/moderation/members/{creator.user_id}/suspend", {"reason": "Fake followers."}
    )

    assert "account" in socket.receive_topics()
    assert socket.wait_until_disconnected()


def test_deletion_closes_the_socket_of_another_device(client, connect_socket):
    creator = create_creator()
    socket = connect_socket(client.sign_in(creator))

    client.sign_in(creator).delete("/me")

    assert socket.wait_until_disconnected()


def test_password_change_closes_the_socket_of_another_device(client, connect_socket):
    user = create_user()
    socket = connect_socket(client.sign_in(user))

    client.sign_in(user).put(
        "/me/password", {"currentPassword": PASSWORD, "newPassword": "another long password"}
    )

    assert socket.wait_until_disconnected()


def test_connection_is_refused_when_authentication_fails_unexpectedly(
    client, connect_socket, monkeypatch
):
    def raise_error(_token):
        raise TimeoutError

    monkeypatch.setattr(sockets, "authenticate_token", raise_error)

    with pytest.raises(SocketRefusedError, match="service_unavailable"):
        connect_socket(client.sign_in(create_user()))
