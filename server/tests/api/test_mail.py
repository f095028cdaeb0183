from datetime import timedelta
from smtplib import SMTPRecipientsRefused

import pytest
from sqlalchemy import select

from dev.server.fakes import get_text_body
from serata.database import db
from serata.models.outgoing_email import OutgoingEmail
from serata.models.user import Language
from serata.schemas.email import EmailContent
from serata.services.mail import queue_email
from tests.support.factories import NOW
from tests.support.mail import deliver_emails, get_html_body

RECIPIENT = "ana@example.com"


def queue_message(subject="Your code", *, language=Language.EN, content=None, **options):
    content = EmailContent(subject=subject, paragraphs=["Type it in the app."], **(content or {}))
    queue_email(RECIPIENT, language, content, user_id=None, **options)


def list_outbox():
    return db.session.scalars(select(OutgoingEmail)).all()


def fail_with(monkeypatch, mailer, error):
    def raise_error(_message):
        raise error

    monkeypatch.setattr(mailer, "send_message", raise_error)


def test_message_has_the_content_in_a_text_and_an_html_part(app):
    queue_message("Codul tău", language=Language.RO, content={"code": "482913"})

    (message,) = deliver_emails()

    assert (message["To"], message["Subject"]) == (RECIPIENT, "Codul tău")
    for body in (get_text_body(message), get_html_body(message)):
        assert "482913" in body
        assert "Trimis de Serata Demo SRL" in body


def test_sent_message_is_not_kept(app):
    queue_message()

    deliver_emails()

    assert list_outbox() == []


def test_rolled_back_message_is_not_sent(app):
    queue_message()
    db.session.flush()
    db.session.rollback()

    assert deliver_emails() == []


def test_markup_and_line_breaks_stay_text(app):
    queue_message("Hi\r\nBcc: other@example.com", content={"quote": "<b>Fish & chips</b>"})

    (message,) = deliver_emails()

    assert message["Subject"] == "Hi Bcc: other@example.com"
    assert "&lt;b&gt;Fish &amp; chips&lt;/b&gt;" in get_html_body(message)
    assert "<b>Fish & chips</b>" in get_text_body(message)


def test_bulk_mail_is_sent_last(app, clock):
    queue_message("Digest", is_bulk=True)
    clock.advance_time(timedelta(seconds=1))
    queue_message("Code")

    assert [message["Subject"] for message in deliver_emails()] == ["Code", "Digest"]


def test_retry_delay_doubles_up_to_ten_minutes(app, clock, mailer, monkeypatch):
    queue_message()
    fail_with(monkeypatch, mailer, ConnectionRefusedError())
    delays = []

    for _ in range(9):
        deliver_emails()
        (email,) = list_outbox()
        delays.append((email.next_attempt_at - clock.get_time()).seconds)
        clock.set_time(email.next_attempt_at)

    assert delays == [5, 10, 20, 40, 80, 160, 320, 600, 600]


@pytest.mark.parametrize(("reply_code", "expected_count"), [(450, 1), (550, 0)])
def test_only_a_temporary_refusal_is_retried(app, mailer, monkeypatch, reply_code, expected_count):
    queue_message()
    fail_with(monkeypatch, mailer, SMTPRecipientsRefused({RECIPIENT: (reply_code, b"No")}))

    deliver_emails()

    assert len(list_outbox()) == expected_count


def test_expired_message_is_dropped(app, clock):
    queue_message(expires_at=NOW + timedelta(minutes=15))
    clock.advance_time(timedelta(minutes=15))

    assert deliver_emails() == []
    assert list_outbox() == []
