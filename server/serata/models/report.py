from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import BigInteger, ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, CreationTime, ExperienceReference, UserReference

MAX_REPORT_NOTE_LENGTH = 500


class ReportReason(StrEnum):
    PAYMENT_OFFER = auto()
    CONTACT_DETAILS = auto()
    MISLEADING = auto()
    HARASSMENT = auto()
    INAPPROPRIATE = auto()
    SPAM = auto()
    OTHER = auto()


class Report(Base):
    """A member's one report of a post or an experience."""

    __abstract__ = True

    reporter_id: Mapped[UserReference] = mapped_column(primary_key=True, sort_order=1)
    reason: Mapped[ReportReason]
    note: Mapped[str] = mapped_column(String(MAX_REPORT_NOTE_LENGTH))
    created_at: Mapped[CreationTime]
    # A resolved report no longer counts, and keeps its reporter from reporting again.
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)


class PostReport(Report):
    __tablename__ = "post_reports"

    post_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("community_posts.id"), primary_key=True
    )


class ExperienceReport(Report):
    __tablename__ = "experience_reports"

    experience_id: Mapped[ExperienceReference] = mapped_column(primary_key=True)
