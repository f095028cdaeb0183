"""The state of matching, kept in tables so that each batch is short and a restart resumes."""

from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import BigInteger, CheckConstraint, Index, Numeric, SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, CityReference, ExperienceReference, UserReference

MAX_DAILY_INVITATIONS = 5


class MatchingLock(Base):
    """One row. Its lock serializes the matching jobs, so that the daily cap holds."""

    __tablename__ = "matching_lock"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)


class MatchingExclusion(Base):
    """A moderator's decision to keep an experience from a creator."""

    __tablename__ = "matching_exclusions"

    experience_id: Mapped[ExperienceReference] = mapped_column(primary_key=True)
    creator_id: Mapped[UserReference] = mapped_column(primary_key=True)


class InvitationQuota(Base):
    """The invitations that matching sent to a creator on their latest local day."""

    __tablename__ = "invitation_quotas"
    __table_args__ = (CheckConstraint(f"sent_count <= {MAX_DAILY_INVITATIONS}", name="sent_count"),)

    creator_id: Mapped[UserReference] = mapped_column(primary_key=True)
    sent_count: Mapped[int] = mapped_column(SmallInteger)
    # The next midnight in the creator's home city.
    resets_at: Mapped[datetime]


class MatchingTask(Base):
    """An experience whose matching creators are being invited, a batch at a time."""

    __tablename__ = "matching_tasks"
    __table_args__ = (Index(None, "is_daily", "batch_count", "invitation_count"),)

    # No foreign key: queueing a city's experiences would take a shared lock on each.
    experience_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    is_daily: Mapped[bool]
    batch_count: Mapped[int] = mapped_column(server_default="0")
    invitation_count: Mapped[int]
    # The last creator that the previous batch read, in descending (ranking_score, id) order.
    cursor_score: Mapped[Decimal] = mapped_column(Numeric(2, 1), server_default="9.9")
    cursor_creator_id: Mapped[int] = mapped_column(BigInteger, server_default="0")


class DailyMatchingRun(Base):
    """A city's latest daily run."""

    __tablename__ = "daily_matching_runs"

    city_slug: Mapped[CityReference] = mapped_column(primary_key=True)
    local_date: Mapped[date]
    # The first creator id that has yet to be copied to the candidates; NULL once all are.
    next_creator_id: Mapped[int | None] = mapped_column(BigInteger)


class MatchingCandidate(Base):
    """A creator whom a city's daily run may still invite.

    A creator is deleted on reaching the cap, so that later experiences do not scan them again.
    """

    __tablename__ = "matching_candidates"
    __table_args__ = (Index(None, "city_slug", "ranking_score", "creator_id"),)

    creator_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    city_slug: Mapped[str] = mapped_column(String(40), primary_key=True)
    ranking_score: Mapped[Decimal] = mapped_column(Numeric(2, 1))
