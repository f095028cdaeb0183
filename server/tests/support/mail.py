"""Reading the mail that the server sends."""

from flask import current_app

from serata.services.mail import send_queued_emails
from tests.support.client import run_job


def deliver_emails():
    """Send the outbox, and return the messages that this sent."""
    messages = current_app.extensions["runtime"].mailer.messages
    earlier_count = len(messages)
    run_job(send_queued_emails)
    return messages[earlier_count:]


def get_html_body(message):
    return message.get_body(preferencelist=["html"]).get_content()
