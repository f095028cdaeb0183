from enum import StrEnum, auto

from sqlalchemy import CheckConstraint, Index, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import (
    Base,
    CreationTime,
    IdempotencyKeyColumn,
    PrimaryKey,
    UploadReference,
    UserReference,
)

MAX_POST_LENGTH = 1000


class PostState(StrEnum):
    VISIBLE = auto()
    HIDDEN = auto()
    # By its author or a moderator. The row keeps no text or photo.
    DELETED = auto()


class CommunityPost(Base):
    __tablename__ = "community_posts"
    __table_args__ = (UniqueConstraint("author_id", "idempotency_key"), Index(None, "state", "id"))

    id: Mapped[PrimaryKey]
    # NULL once the author's account is deleted.
    author_id: Mapped[UserReference | None]
    idempotency_key: Mapped[IdempotencyKeyColumn]
    state: Mapped[PostState] = mapped_column(default=PostState.VISIBLE)
    text: Mapped[str] = mapped_column(String(MAX_POST_LENGTH))
    photo_name: Mapped[UploadReference | None]
    # The reports that no moderator has resolved.
    report_count: Mapped[int] = mapped_column(default=0, index=True)
    created_at: Mapped[CreationTime]


class MemberBlock(Base):
    """Hides the posts of two members from each other."""

    __tablename__ = "member_blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_members"),)

    blocker_id: Mapped[UserReference] = mapped_column(primary_key=True)
    blocked_id: Mapped[UserReference] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
