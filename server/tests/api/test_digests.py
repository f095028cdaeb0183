from datetime import UTC, datetime, timedelta

from sqlalchemy import select

from dev.server.fakes import get_text_body
from serata import job_runner
from serata.database import db
from serata.jobs.notifications import queue_moderation_summaries
from serata.models.experience import ExperienceState
from serata.models.invitation import InvitationState
from serata.models.notification import NotificationKind as Kind
from serata.models.ticket import Ticket
from serata.models.user import User
from serata.services.digests import queue_invitation_digests, queue_request_digests
from serata.services.notification_policy import DIGEST_DELAY
from serata.services.notifications import notify_partner, notify_users
from tests.support.client import run_job
from tests.support.concurrency import run_in_parallel
from tests.support.factories import (
    create_creator,
    create_experience,
    create_invitation,
    create_moderator,
    create_partner,
)
from tests.support.mail import deliver_emails

# The day after `NOW`, 09:30 in București.
NEXT_DIGEST_TIME = datetime(2027, 1, 12, 7, 30, tzinfo=UTC)


def invite_creator(creator, title, **invitation_columns):
    experience = create_experience(title=title)
    create_invitation(experience, creator, **invitation_columns)
    notify_users([creator.user_id], Kind.INVITATION_RECEIVED, experience_id=experience.id)
    return experience


def deliver_digests(job):
    run_job(job)
    return [get_text_body(message) for message in deliver_emails()]


def open_ticket(client):
    body = {"idempotencyKey": "0" * 36, "subject": "My score", "body": "How is it computed?"}
    client.sign_in(create_creator()).post("/tickets", body)
    return db.session.scalars(select(Ticket)).one()


def test_invitations_of_one_run_share_one_email(clock):
    creator = create_creator()
    invite_creator(creator, "Late jazz")
    clock.advance_time(timedelta(minutes=1))
    invite_creator(creator, "Sound bath")
    clock.advance_time(DIGEST_DELAY - timedelta(minutes=1))

    (text,) = deliver_digests(queue_invitation_digests)

    assert "Late jazz" in text
    assert "Sound bath" in text


def test_later_invitation_waits_for_the_next_morning(clock):
    creator = create_creator()
    invite_creator(creator, "Late jazz")
    clock.advance_time(DIGEST_DELAY)
    deliver_digests(queue_invitation_digests)
    invite_creator(creator, "Sound bath")

    clock.set_time(NEXT_DIGEST_TIME - timedelta(seconds=1))
    early_texts = deliver_digests(queue_invitation_digests)
    clock.set_time(NEXT_DIGEST_TIME)
    (text,) = deliver_digests(queue_invitation_digests)

    assert early_texts == []
    assert ("Sound bath" in text, "Late jazz" in text) == (True, False)


def test_answered_and_cancelled_invitations_send_no_digest(clock):
    creator = create_creator()
    invite_creator(creator, "Late jazz", state=InvitationState.DISMISSED)
    invite_creator(creator, "Sound bath").state = ExperienceState.CANCELLED
    clock.advance_time(DIGEST_DELAY)

    assert deliver_digests(queue_invitation_digests) == []


def test_toggle_stops_the_invitation_digest(clock):
    creator = create_creator()
    invite_creator(creator, "Late jazz")
    db.session.get(User, creator.user_id).notify_invites = False
    clock.advance_time(DIGEST_DELAY)

    assert deliver_digests(queue_invitation_digests) == []


def test_parallel_schedulers_send_one_digest(app, clock):
    invite_creator(create_creator(), "Late jazz")
    clock.advance_time(DIGEST_DELAY)
    job = job_runner.load_jobs()[queue_invitation_digests.__name__]

    run_in_parallel([lambda: job_runner.run_job(app, job)] * 4)

    assert len(deliver_emails()) == 1


def test_partner_digest_counts_requests_and_withdrawals(clock):
    partner = create_partner()
    experience = create_experience(partner)
    for kind in (Kind.REQUEST_RECEIVED, Kind.REQUEST_RECEIVED, Kind.REQUEST_WITHDRAWN):
        notify_partner(partner.id, kind, experience_id=experience.id)
    clock.advance_time(DIGEST_DELAY)

    (text,) = deliver_digests(queue_request_digests)

    assert "New requests: 2 · Withdrawals: 1" in text


def test_partner_digests_are_an_hour_apart(clock):
    partner = create_partner()
    experience = create_experience(partner)
    email_counts = []

    for _ in range(7):
        notify_partner(partner.id, Kind.REQUEST_RECEIVED, experience_id=experience.id)
        clock.advance_time(timedelta(minutes=10))
        email_counts.append(len(deliver_digests(queue_request_digests)))

    assert email_counts == [1, 0, 0, 0, 0, 0, 1]


def test_moderator_gets_one_summary_a_day(client, clock):
    create_moderator()
    open_ticket(client)
    texts_by_run = []

    for _ in range(3):
        texts_by_run.append(deliver_digests(queue_moderation_summaries))
        clock.advance_time(timedelta(hours=12))

    assert [len(texts) for texts in texts_by_run] == [1, 0, 1]
    assert "Tickets: 1" in texts_by_run[0][0]


def test_empty_queues_send_no_summary(app):
    create_moderator()

    assert deliver_digests(queue_moderation_summaries) == []
