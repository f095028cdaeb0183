from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, CreationTime, PrimaryKey, UserReference


class UserRole(StrEnum):
    CREATOR = auto()
    PARTNER = auto()
    MODERATOR = auto()


class UserStatus(StrEnum):
    PENDING = auto()
    VERIFIED = auto()
    REJECTED = auto()
    SUSPENDED = auto()
    DELETED = auto()


class Language(StrEnum):
    EN = auto()
    RO = auto()


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    # The spec's authSubject, in lower case; NULL after erasure. The default collation would
    # treat addresses that differ by an accent as equal.
    email: Mapped[str | None] = mapped_column(String(254, collation="utf8mb4_bin"), unique=True)
    email_confirmed_at: Mapped[datetime | None]
    password_hash: Mapped[str | None] = mapped_column(String(255))
    role: Mapped[UserRole] = mapped_column(index=True)
    status: Mapped[UserStatus] = mapped_column(default=UserStatus.PENDING, index=True)
    # The moderator's reason for the status `rejected` or `suspended`.
    status_reason: Mapped[str | None] = mapped_column(String(500))
    language: Mapped[Language] = mapped_column(default=Language.EN)
    notify_invites: Mapped[bool] = mapped_column(default=True)
    notify_confirmations: Mapped[bool] = mapped_column(default=True)
    notify_reminders: Mapped[bool] = mapped_column(default=True)
    notify_community: Mapped[bool] = mapped_column(default=True)
    push_token: Mapped[str | None] = mapped_column(String(512))
    created_at: Mapped[CreationTime]
    deleted_at: Mapped[datetime | None] = mapped_column(index=True)


class AuthSession(Base):
    """One sign-in. A token is valid only while its row exists and has not expired."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserReference]
    expires_at: Mapped[datetime] = mapped_column(index=True)
