"""Bearer tokens, each backed by an `AuthSession` row so that it can be revoked."""

from dataclasses import dataclass
from datetime import timedelta

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, delete, select, update

from serata.database import db, execute_statement
from serata.errors import ForbiddenError, UnauthenticatedError
from serata.models.partner import MemberRole, PartnerMember
from serata.models.user import AuthSession, User, UserRole, UserStatus
from serata.runtime import get_now
from serata.services.live_updates import disconnect_user
from serata.services.push_tokens import set_push_token

SESSION_LIFETIME = timedelta(days=30)
CLEANUP_BATCH_SIZE = 1000


@dataclass(frozen=True, slots=True)
class CurrentUser:
    """The caller, as the database describes them at the start of the request."""

    id: int
    session_id: int
    role: UserRole
    status: UserStatus
    member_role: MemberRole | None
    member_partner_id: int | None

    @property
    def partner_id(self) -> int:
        if self.member_partner_id is None:
            raise ForbiddenError(f"user {self.id} is not a member of a partner")
        return self.member_partner_id


_CURRENT_USER = (
    select(
        User.id,
        AuthSession.id,
        User.role,
        User.status,
        PartnerMember.role,
        PartnerMember.partner_id,
    )
    .join_from(AuthSession, User)
    .outerjoin(PartnerMember, PartnerMember.user_id == User.id)
    .where(
        AuthSession.id == bindparam("session_id"),
        AuthSession.user_id == bindparam("user_id"),
        AuthSession.expires_at > bindparam("now"),
        User.status != UserStatus.DELETED,
    )
)
_DELETE_OTHER_SESSIONS = delete(AuthSession).where(
    AuthSession.user_id == bindparam("user_id"),
    AuthSession.id.is_distinct_from(bindparam("kept_session_id")),
)


def authenticate_token(token: str) -> CurrentUser:
    """Return the owner of `token`. Raises `UnauthenticatedError` unless it is valid."""
    try:
        claims = decode_token(token)
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthenticatedError("token is malformed or expired") from error
    parameters = {"session_id": claims["sid"], "user_id": int(claims["sub"]), "now": get_now()}
    row = execute_statement(_CURRENT_USER, parameters).first()
    if row is None:
        raise UnauthenticatedError("token is revoked or expired")
    return CurrentUser(*row)


def start_session(user_id: int) -> str:
    """Create a session for `user_id` and return its token."""
    session = AuthSession(user_id=user_id, expires_at=get_now() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.flush()
    return _create_token(user_id, session.id)


def renew_session(user: CurrentUser) -> str:
    """Extend the caller's session and return a new token for it."""
    execute_statement(
        update(AuthSession)
        .where(AuthSession.id == user.session_id)
        .values(expires_at=get_now() + SESSION_LIFETIME)
    )
    return _create_token(user.id, user.session_id)


def revoke_session(user: CurrentUser) -> None:
    set_push_token(user.id, None)
    execute_statement(delete(AuthSession).where(AuthSession.id == user.session_id))
    disconnect_user(user.id)


def revoke_user_sessions(user_id: int, *, except_session_id: int | None = None) -> None:
    disconnect_user(user_id)
    parameters = {"user_id": user_id, "kept_session_id": except_session_id}
    execute_statement(_DELETE_OTHER_SESSIONS, parameters)


def delete_expired_sessions() -> bool:
    """Delete one batch of expired sessions, and return whether more may remain."""
    statement = (
        delete(AuthSession)
        .where(AuthSession.expires_at <= get_now())
        .with_dialect_options(mysql_limit=CLEANUP_BATCH_SIZE)
    )
    return execute_statement(statement).rowcount == CLEANUP_BATCH_SIZE


def _create_token(user_id: int, session_id: int) -> str:
    token: str = create_access_token(
        str(user_id), additional_claims={"sid": session_id}, expires_delta=SESSION_LIFETIME
    )
    return token
