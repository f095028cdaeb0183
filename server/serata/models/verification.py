from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, PrimaryKey, UserReference
from serata.models.creator import SocialPlatform


class VerificationKind(StrEnum):
    APPLICATION = auto()
    PROFILE_CHANGE = auto()


class VerificationState(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()


class Verification(Base):
    """The latest submission of a creator or a partner to the moderators.

    Writes hold the lock on the creator's profile or on the partner.
    """

    __tablename__ = "verifications"
    __table_args__ = (
        CheckConstraint("(creator_id IS NULL) != (partner_id IS NULL)", name="one_subject"),
        Index(None, "state", "kind", "submitted_at"),
    )

    id: Mapped[PrimaryKey]
    creator_id: Mapped[UserReference | None] = mapped_column(unique=True)
    partner_id: Mapped[int | None] = mapped_column(
        BigInteger, ForeignKey("partners.id", ondelete="CASCADE"), unique=True
    )
    kind: Mapped[VerificationKind]
    state: Mapped[VerificationState]
    # Grows with each submission, so that a moderator decides only on the values that they saw.
    revision: Mapped[int]
    submitted_at: Mapped[datetime]
    reject_reason: Mapped[str | None] = mapped_column(String(500))

    # The submitted values: the first three for a creator, and the last for a partner.
    social_platform: Mapped[SocialPlatform | None]
    social_handle: Mapped[str | None] = mapped_column(String(30))
    follower_count: Mapped[int | None]
    partner_name: Mapped[str | None] = mapped_column(String(80))
