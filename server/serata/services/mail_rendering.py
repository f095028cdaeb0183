"""Turns an outbox row into a MIME message with a text and an HTML part."""

from email import policy
from email.message import EmailMessage
from email.utils import format_datetime, parseaddr

from flask import render_template

from serata.models.outgoing_email import OutgoingEmail
from serata.runtime import get_settings
from serata.schemas.email import EmailContent, LocalizedText

# Folding would turn a long URL in a raw header into encoded words, which mail clients ignore.
_POLICY = policy.default.clone(refold_source="none")

_SENDER_NOTE = LocalizedText(
    en="Sent by {operator_name}. Questions? Write to {operator_email}.",
    ro="Trimis de {operator_name}. Ai întrebări? Scrie-ne la {operator_email}.",
)
_UNSUBSCRIBE_LABEL = LocalizedText(
    en="Unsubscribe from emails like this", ro="Dezabonează-te de la aceste e-mailuri"
)


def render_message(email: OutgoingEmail) -> EmailMessage:
    settings = get_settings()
    content = EmailContent.model_validate(email.content)
    message = EmailMessage(_POLICY)
    message["From"] = settings.mail_sender
    message["To"] = email.recipient
    message["Subject"] = " ".join(content.subject.split())
    message["Date"] = format_datetime(email.created_at)
    # The same for every attempt, so that a mailbox discards a copy sent after a crash.
    sender_domain = parseaddr(settings.mail_sender)[1].rpartition("@")[2]
    message["Message-ID"] = f"<{email.id}.{email.created_at:%Y%m%d%H%M%S%f}@{sender_domain}>"
    message["Auto-Submitted"] = "auto-generated"
    if content.unsubscribe_url:
        message.set_raw("List-Unsubscribe", f"<{content.unsubscribe_url}>")
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"

    context = {
        "content": content,
        "language": email.language,
        "sender_note": _SENDER_NOTE.format(
            email.language,
            operator_name=settings.operator_name,
            operator_email=settings.operator_email,
        ),
        "unsubscribe_label": _UNSUBSCRIBE_LABEL.format(email.language),
    }
    message.set_content(render_template("email/message.txt", **context), cte="quoted-printable")
    message.add_alternative(
        render_template("email/message.html", **context), subtype="html", cte="quoted-printable"
    )
    if content.calendar_file:
        message.add_attachment(
            content.calendar_file.encode(),
            maintype="text",
            subtype="calendar",
            filename="serata.ics",
            params={"charset": "utf-8", "method": "PUBLISH"},
        )
    return message
