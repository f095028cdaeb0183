from datetime import timedelta

from serata.job_runner import Job
from serata.queries.moderation import fetch_queue_counts
from serata.services.digests import queue_invitation_digests, queue_request_digests
from serata.services.mail import send_queued_emails
from serata.services.moderation_summary import queue_summaries
from serata.services.notification_emails import queue_notification_emails
from serata.services.notifications import delete_old_notifications
from serata.services.reminders import (
    delete_old_reminders,
    send_creator_reminders,
    send_partner_reminders,
)


def queue_moderation_summaries() -> bool:
    queue_summaries(fetch_queue_counts())
    return False


JOBS = [
    Job(send_queued_emails, interval=timedelta(seconds=2)),
    Job(queue_notification_emails, interval=timedelta(seconds=2)),
    Job(queue_invitation_digests, interval=timedelta(minutes=1)),
    Job(queue_request_digests, interval=timedelta(minutes=1)),
    Job(queue_moderation_summaries, interval=timedelta(minutes=5)),
    Job(send_creator_reminders, interval=timedelta(minutes=1)),
    Job(send_partner_reminders, interval=timedelta(minutes=15)),
    Job(delete_old_notifications, interval=timedelta(hours=1)),
    Job(delete_old_reminders, interval=timedelta(hours=1)),
]
