"""Changing an account's password and email address, and confirming that address."""

from sqlalchemy import select

from serata.database import db, get_record, lock_record
from serata.errors import ApiError
from serata.models.email_code import EmailCodePurpose
from serata.models.notification import NotificationKind
from serata.models.user import User, UserStatus
from serata.runtime import get_now
from serata.services.email_codes import InvalidCodeError, redeem_code, revoke_codes, send_code
from serata.services.notifications import notify_users
from serata.services.passwords import hash_password, verify_password
from serata.services.registration import save_user
from serata.services.sessions import CurrentUser, revoke_user_sessions


class WrongPasswordError(ApiError):
    """A 422, because a 401 would sign the user out."""

    code = "wrong_password"


def change_password(caller: CurrentUser, current_password: str, new_password: str) -> None:
    """Set the password and revoke the other sessions. Raises `WrongPasswordError`."""
    user = _lock_user_with_password(caller.id, current_password, field="currentPassword")
    _set_password(user, new_password, except_session_id=caller.session_id)


def request_password_reset(email: str) -> None:
    if user := _lock_user_by_email(email):
        send_code(user, EmailCodePurpose.PASSWORD_RESET)


def reset_password(email: str, code: str, new_password: str) -> User:
    """Set the password and revoke every session.

    Raises `InvalidCodeError` for a wrong `code` and an unknown `email` alike.
    """
    user = _lock_user_by_email(email)
    if user is None:
        raise InvalidCodeError
    redeem_code(user, EmailCodePurpose.PASSWORD_RESET, code)
    user.email_confirmed_at = user.email_confirmed_at or get_now()
    _set_password(user, new_password)
    return user


def send_confirmation_code(user_id: int) -> None:
    user = lock_record(User, user_id)
    if user.email_confirmed_at is None:
        send_code(user, EmailCodePurpose.EMAIL_CONFIRMATION)


def confirm_email(user_id: int, code: str) -> None:
    """Mark the address as confirmed. Raises `InvalidCodeError`."""
    user = lock_record(User, user_id)
    if user.email_confirmed_at is None:
        redeem_code(user, EmailCodePurpose.EMAIL_CONFIRMATION, code)
        user.email_confirmed_at = get_now()


def change_email(user_id: int, email: str, password: str) -> None:
    """Set the address and send it a code. Raises `WrongPasswordError` or `EmailTakenError`."""
    user = _lock_user_with_password(user_id, password, field="password")
    if user.email != email:
        user.email = email
        user.email_confirmed_at = None
        save_user(user)
        revoke_codes(user.id)
    send_confirmation_code(user_id)


def _lock_user_with_password(user_id: int, password: str, *, field: str) -> User:
    # Hashing is slow, so it runs before the lock.
    password_hash = get_record(User, user_id).password_hash
    if verify_password(password, password_hash):
        user = lock_record(User, user_id)
        if user.password_hash == password_hash:
            return user
    raise WrongPasswordError(f"{field} is not the account's password", field=field)


def _lock_user_by_email(email: str) -> User | None:
    statement = select(User).where(User.email == email, User.status != UserStatus.DELETED)
    return db.session.scalar(statement.with_for_update())


def _set_password(user: User, password: str, *, except_session_id: int | None = None) -> None:
    user.password_hash = hash_password(password)
    revoke_user_sessions(user.id, except_session_id=except_session_id)
    notify_users([user.id], NotificationKind.PASSWORD_CHANGED)
