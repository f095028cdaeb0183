"""Creating accounts and checking credentials."""

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from serata.database import db, lock_record
from serata.errors import ApiError
from serata.models.user import Language, User, UserRole, UserStatus
from serata.services.passwords import hash_password, verify_password


class EmailTakenError(ApiError):
    code = "email_taken"


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"


class AccountDeletedError(ApiError):
    code = "account_deleted"


def register_user(email: str, password: str, role: UserRole, language: Language) -> User:
    """Create an account. Raises `EmailTakenError` if another has the normalized `email`."""
    status = UserStatus.VERIFIED if role is UserRole.MODERATOR else UserStatus.PENDING
    user = User(
        email=email,
        password_hash=hash_password(password),
        role=role,
        status=status,
        language=language,
    )
    save_user(user)
    return user


def save_user(user: User) -> None:
    """Write `user`. Raises `EmailTakenError` if another account has its `email`."""
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise EmailTakenError("email belongs to another account", field="email") from error


def verify_credentials(email: str, password: str) -> User:
    """Return the account. A deleted one is reported only to a caller who knows `password`."""
    user = db.session.scalar(select(User).where(User.email == email))
    password_hash = user.password_hash if user else None
    is_correct = verify_password(password, password_hash)
    if user and is_correct:
        # A reset during the slow hashing would not revoke the session that the caller starts.
        user = lock_record(User, user.id)
    if user is None or not is_correct or user.password_hash != password_hash:
        raise InvalidCredentialsError("email or password is incorrect", field="password")
    if user.status is UserStatus.DELETED:
        raise AccountDeletedError("account has status=deleted", field="email")
    return user
