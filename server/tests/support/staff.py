"""The steps by which a colleague joins a partner."""

import re
import uuid

from dev.server.fakes import get_text_body
from tests.support.mail import deliver_emails


def send_invitation(owner, **overrides):
    body = {"idempotencyKey": str(uuid.uuid4()), "email": "staff@example.com", "role": "manager"}
    return owner.post("/partner/staff/invitations", body | overrides)


def receive_code(owner, **overrides):
    send_invitation(owner, **overrides)
    return re.search(r"\b[A-Z\d]{5}-[A-Z\d]{5}\b", get_text_body(deliver_emails()[-1])).group()


def redeem_code(colleague, code):
    return colleague.post("/partner/staff/join", {"code": code})
