"""The number of matching creators at each minute of a day, stored as a difference array."""

from sqlalchemy import SmallInteger, String
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, PrimaryKey
from serata.models.creator import MatchPreferences
from serata.models.experience import ExperienceType


class ReachDelta(Base):
    """How many more creators match at `minute` than at the minute before, or at minute 0."""

    __tablename__ = "reach_deltas"

    city_slug: Mapped[str] = mapped_column(String(40), primary_key=True)
    type: Mapped[ExperienceType] = mapped_column(primary_key=True)
    # 0 is Monday.
    weekday: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    # Minutes after local midnight.
    minute: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    delta: Mapped[int]


class ReachChange(MatchPreferences, Base):
    """A creator's preferences in one city, which a job has yet to merge into `ReachDelta`.

    Most creators share the same few `ReachDelta` rows, so writes append here and lock none.
    """

    __tablename__ = "reach_changes"

    id: Mapped[PrimaryKey]
    city_slug: Mapped[str] = mapped_column(String(40))
    # 1 adds the creator, and -1 subtracts them.
    sign: Mapped[int] = mapped_column(SmallInteger)
