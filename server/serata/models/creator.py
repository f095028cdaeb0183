from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import Computed, Index, Numeric, SmallInteger, String
from sqlalchemy.dialects.mysql import SET
from sqlalchemy.orm import Mapped, mapped_column

from serata.models.base import Base, CityReference, UploadReference, UserReference
from serata.models.experience import ExperienceType

MAX_PHOTO_COUNT = 3
DAYS_PER_WEEK = 7
ALL_WEEKDAYS_MASK = 0b1111111
LAST_MINUTE_OF_DAY = 24 * 60 - 1


class SocialPlatform(StrEnum):
    INSTAGRAM = auto()
    TIKTOK = auto()


class MatchPreferences:
    """The columns that say which types and times a creator is matched on."""

    interests: Mapped[set[str]] = mapped_column(SET(*[member.value for member in ExperienceType]))
    # Bit 0 is Monday.
    weekday_mask: Mapped[int] = mapped_column(SmallInteger, default=ALL_WEEKDAYS_MASK)
    # Minutes after local midnight, both inclusive. The window crosses midnight if from > to.
    available_from_minute: Mapped[int] = mapped_column(SmallInteger, default=0)
    available_to_minute: Mapped[int] = mapped_column(SmallInteger, default=LAST_MINUTE_OF_DAY)


class CreatorProfile(MatchPreferences, Base):
    __tablename__ = "creator_profiles"
    __table_args__ = (
        Index(None, "social_platform", "social_handle"),
        # In the order of invitations, with every column that matching reads.
        Index(
            "ix_creator_profiles_matching",
            "ranking_score",
            "user_id",
            "interests",
            "weekday_mask",
            "available_from_minute",
            "available_to_minute",
            "home_city_slug",
        ),
    )

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    display_name: Mapped[str] = mapped_column(String(40), index=True)
    home_city_slug: Mapped[CityReference]
    social_platform: Mapped[SocialPlatform]
    social_handle: Mapped[str] = mapped_column(String(30))
    follower_count: Mapped[int]
    first_photo_name: Mapped[UploadReference | None]
    second_photo_name: Mapped[UploadReference | None]
    third_photo_name: Mapped[UploadReference | None]
    submitted_at: Mapped[datetime]

    # NULL while rated_count is 0.
    score: Mapped[Decimal | None] = mapped_column(Numeric(2, 1))
    punctuality: Mapped[Decimal | None] = mapped_column(Numeric(2, 1))
    presence: Mapped[Decimal | None] = mapped_column(Numeric(2, 1))
    content: Mapped[Decimal | None] = mapped_column(Numeric(2, 1))
    rated_count: Mapped[int] = mapped_column(default=0)
    # "Delivered x of y": accepted deliverables, and those accepted, rejected or missed.
    delivered_count: Mapped[int] = mapped_column(default=0)
    settled_deliverable_count: Mapped[int] = mapped_column(default=0)
    # The order of invitations and requests, in which an unrated creator ranks as 4.0.
    ranking_score: Mapped[Decimal] = mapped_column(
        Numeric(2, 1), Computed("coalesce(score, 4.0)", persisted=True)
    )

    @property
    def photo_names(self) -> list[str]:
        names = (self.first_photo_name, self.second_photo_name, self.third_photo_name)
        return [name for name in names if name]

    @photo_names.setter
    def photo_names(self, names: Sequence[str]) -> None:
        padded_names = [*names, *[None] * (MAX_PHOTO_COUNT - len(names))]
        self.first_photo_name, self.second_photo_name, self.third_photo_name = padded_names


class CreatorCity(Base):
    """A city in which a creator is matched: the home city, and at most two more."""

    __tablename__ = "creator_cities"

    creator_id: Mapped[UserReference] = mapped_column(primary_key=True)
    city_slug: Mapped[CityReference] = mapped_column(primary_key=True)
