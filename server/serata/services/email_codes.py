"""Six-digit codes that prove access to a user's mailbox. Callers hold the user's lock."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import update

from serata.database import db, execute_statement
from serata.errors import ApiError
from serata.models.email_code import EmailCode, EmailCodePurpose
from serata.models.user import User
from serata.runtime import get_now
from serata.services.code_emails import build_code_email
from serata.services.mail import queue_email
from serata.services.signatures import compute_signature

CODE_LIFETIME = timedelta(minutes=15)
RESEND_INTERVAL = timedelta(seconds=30)
GUESS_WINDOW = timedelta(days=1)
MAX_WRONG_GUESS_COUNT = 10


class InvalidCodeError(ApiError):
    """One answer for every cause, so that it does not reveal whether an account exists."""

    code = "invalid_code"

    def __init__(self) -> None:
        super().__init__("code is wrong, expired or blocked by wrong guesses", field="code")


def send_code(user: User, purpose: EmailCodePurpose) -> None:
    """Email a code that replaces the previous one, unless that was sent a moment ago."""
    now = get_now()
    record = db.session.get(EmailCode, (user.id, purpose)) or EmailCode(
        user_id=user.id, purpose=purpose, wrong_guess_count=0
    )
    if user.email is None or (record.code_hash and now < record.sent_at + RESEND_INTERVAL):
        return
    code = f"{secrets.randbelow(10**6):06}"
    record.code_hash = _hash_code(record, code)
    record.sent_at = now
    db.session.add(record)
    content = build_code_email(purpose, user.language, code, CODE_LIFETIME // timedelta(minutes=1))
    queue_email(user.email, user.language, content, user_id=user.id, expires_at=now + CODE_LIFETIME)


def redeem_code(user: User, purpose: EmailCodePurpose, code: str) -> None:
    """Use up `code`. Raises `InvalidCodeError`, after committing the count of a wrong guess."""
    now = get_now()
    record = db.session.get(EmailCode, (user.id, purpose))
    if record is None or record.code_hash is None or now >= record.sent_at + CODE_LIFETIME:
        raise InvalidCodeError
    if record.first_wrong_guess_at and now >= record.first_wrong_guess_at + GUESS_WINDOW:
        record.wrong_guess_count = 0
        record.first_wrong_guess_at = None
    if record.wrong_guess_count >= MAX_WRONG_GUESS_COUNT:
        raise InvalidCodeError
    if not hmac.compare_digest(record.code_hash, _hash_code(record, code)):
        record.wrong_guess_count += 1
        record.first_wrong_guess_at = record.first_wrong_guess_at or now
        # The refusal would otherwise roll the count back.
        db.session.commit()
        raise InvalidCodeError
    record.code_hash = None


def revoke_codes(user_id: int) -> None:
    execute_statement(update(EmailCode).filter_by(user_id=user_id).values(code_hash=None))


def _hash_code(record: EmailCode, code: str) -> str:
    return compute_signature(record.purpose, record.user_id, code).hex()
