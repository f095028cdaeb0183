"""Reading the mail that the server sends."""

from flask import current_app

from serata.services.mail import send_queued_emails
from serata.services.notification_emails import queue_notification_emails
from tests.support.client import run_job


def deliver_emails():
    """Send the outbox, with the emails of due notifications, and return the messages."""
    messages = current_app.extensions["runtime"].mailer.messages
    earlier_count = len(messages)
    run_job(queue_notification_emails)
    run_job(send_queued_emails)
    return messages[earlier_count:]


def get_html_body(message):
    return message.get_body(preferencelist=["html"]).get_content()
