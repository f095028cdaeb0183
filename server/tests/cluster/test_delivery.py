"""Events and mail across two gunicorn workers and the scheduler, through outages too."""

from contextlib import ExitStack, closing

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.outgoing_email import OutgoingEmail
from serata.runtime import get_now
from tests.support.access_requests import get_creator, get_partner
from tests.support.factories import create_creator, create_experience, create_request
from tests.support.processes import wait_until
from tests.support.sockets import SocketClient, SocketRefusedError

pytestmark = pytest.mark.cluster


@pytest.fixture(scope="module")
def workers(cluster):
    """One worker on each port, so that a test chooses which of them handles what."""
    cluster.start_scheduler()
    return cluster.start_api(), cluster.start_api()


@pytest.fixture
def connect_socket(workers):
    """Connects to the first worker."""
    with ExitStack() as stack:
        yield lambda caller: stack.enter_context(
            closing(SocketClient(workers[0].base_url, {"token": caller.token}))
        )


@pytest.fixture
def confirm_request(client, workers):
    """Confirms on the second worker, and returns the response's status."""

    def post_confirmation(request):
        token = client.sign_in(get_partner(request)).token
        return workers[1].send_request("POST", f"/requests/{request.id}/confirm", token).status_code

    return post_confirmation


@pytest.fixture
def access_request(app):
    return create_request(create_experience(title="Late jazz"))


def wait_for_subjects(cluster, request):
    recipient = get_creator(request).email
    return wait_until(lambda: cluster.smtp.list_subjects(recipient))


def has_failed_email():
    db.session.rollback()
    return db.session.scalar(select(OutgoingEmail.id).where(OutgoingEmail.attempt_count > 0))


def test_confirmation_reaches_a_socket_on_the_other_worker_and_the_mailbox(
    cluster, client, connect_socket, confirm_request, access_request
):
    socket = connect_socket(client.sign_in(get_creator(access_request)))

    confirm_request(access_request)

    assert socket.receive_topics() == ["activity", "experiences"]
    assert wait_for_subjects(cluster, access_request) == ["You're confirmed · Late jazz"]


def test_invitation_from_the_scheduler_reaches_the_socket(client, connect_socket):
    socket = connect_socket(client.sign_in(create_creator()))

    create_experience(matching_due_at=get_now())

    assert socket.receive_topics() == ["activity", "invitations"]


def test_sign_out_closes_a_socket_on_the_other_worker(client, workers, connect_socket):
    caller = client.sign_in(create_creator())
    socket = connect_socket(caller)

    workers[1].send_request("POST", "/auth/logout", caller.token)

    assert socket.wait_until_disconnected()


def test_write_succeeds_without_smtp_and_the_mail_arrives_once_after_recovery(
    cluster, confirm_request, access_request
):
    cluster.smtp.stop()
    try:
        status = confirm_request(access_request)
        wait_until(has_failed_email)
    finally:
        cluster.smtp.start()

    assert status == 200
    assert wait_for_subjects(cluster, access_request) == ["You're confirmed · Late jazz"]


def test_write_succeeds_while_valkey_does_not_answer_and_the_event_follows(
    cluster, client, connect_socket, confirm_request, access_request
):
    socket = connect_socket(client.sign_in(get_creator(access_request)))
    cluster.valkey.freeze()
    try:
        status = confirm_request(access_request)
    finally:
        cluster.valkey.resume()

    assert status == 200
    assert socket.receive_topics() == ["activity", "experiences"]


def test_write_and_mail_succeed_without_valkey_and_sockets_restart_after_recovery(
    cluster, client, connect_socket, confirm_request, access_request
):
    caller = client.sign_in(get_creator(access_request))
    later_request = create_request(create_experience())
    socket = connect_socket(caller)
    cluster.valkey.kill()
    try:
        status = confirm_request(access_request)
        subjects = wait_for_subjects(cluster, access_request)
    finally:
        cluster.valkey.start()

    assert (status, subjects) == (200, ["You're confirmed · Late jazz"])
    # The app reconnects and refetches, which covers the events that it missed.
    assert socket.wait_until_disconnected()
    later_socket = connect_socket(client.sign_in(get_creator(later_request)))
    confirm_request(later_request)
    assert later_socket.receive_topics() == ["activity", "experiences"]


def test_session_revoked_during_a_valkey_outage_loses_its_socket_after_recovery(
    cluster, client, workers, connect_socket
):
    caller = client.sign_in(create_creator())
    socket = connect_socket(caller)
    cluster.valkey.kill()
    try:
        response = workers[1].send_request("POST", "/auth/logout", caller.token)
    finally:
        cluster.valkey.start()

    assert response.status_code == 204
    assert socket.wait_until_disconnected()
    with pytest.raises(SocketRefusedError, match="unauthenticated"):
        connect_socket(caller)
