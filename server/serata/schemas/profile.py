"""A creator's profile and a partner, as their owners edit and read them."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from serata.models.creator import MAX_PHOTO_COUNT, SocialPlatform
from serata.models.experience import ExperienceType
from serata.models.partner import PartnerStatus, PartnerType
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.cities import CityView
from serata.schemas.fields import SINGLE_LINE, CitySlug, RecordId, UploadName
from serata.schemas.images import Image

MAX_EXTRA_CITY_COUNT = 2
MAX_FOLLOWER_COUNT = 1_000_000_000

Interests = Annotated[list[ExperienceType], Field(min_length=1, max_length=len(ExperienceType))]
TimeOfDay = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
Weekday = Annotated[int, Field(ge=0, le=6)]


class ProfileBody(RequestModel):
    display_name: Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]
    city: CitySlug
    social_platform: SocialPlatform = SocialPlatform.INSTAGRAM
    social_handle: Annotated[
        str, Field(min_length=1, max_length=500, description="A handle or a link."), SINGLE_LINE
    ]
    followers: Annotated[int, Field(ge=0, le=MAX_FOLLOWER_COUNT)]
    photos: Annotated[list[UploadName], Field(max_length=MAX_PHOTO_COUNT)]


class ApplicationBody(ProfileBody):
    interests: Interests
    accepts_guidelines: Literal[True]
    is_adult: Literal[True]


class AvailabilityBody(RequestModel):
    weekdays: Annotated[list[Weekday], Field(min_length=1, max_length=7)]
    time_from: TimeOfDay
    time_to: TimeOfDay


class PreferencesBody(RequestModel):
    interests: Interests
    extra_cities: Annotated[list[CitySlug], Field(max_length=MAX_EXTRA_CITY_COUNT)]
    availability: AvailabilityBody


class PartnerBody(RequestModel):
    name: Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
    type: PartnerType
    address_text: Annotated[str, Field(min_length=1, max_length=200), SINGLE_LINE]
    cover: UploadName | None = None
    contact_role: Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
    website: Annotated[str, Field(max_length=500), SINGLE_LINE] | None = None
    company_number: Annotated[str, Field(max_length=40), SINGLE_LINE] | None = None


class OnboardingBody(PartnerBody):
    city: CitySlug


class Availability(ResponseModel):
    """Weekday 0 is Monday. The window crosses midnight if `timeFrom` is after `timeTo`."""

    weekdays: list[int]
    time_from: str
    time_to: str


class CreatorChange(ResponseModel):
    """Values that await a moderator, or that one refused with `rejectReason`."""

    social_platform: SocialPlatform
    social_handle: str
    followers: int
    reject_reason: str | None


class OwnCreatorProfile(ResponseModel):
    display_name: str
    city: CityView
    social_platform: SocialPlatform
    social_handle: str
    profile_url: str
    followers: int
    photos: list[Image]
    interests: list[ExperienceType]
    extra_cities: list[CityView]
    availability: Availability
    score: float | None
    punctuality: float | None
    presence: float | None
    content: float | None
    rated_count: int
    bio_code: str
    submitted_at: datetime
    pending_change: CreatorChange | None


class PartnerChange(ResponseModel):
    """A name that awaits a moderator, or that one refused with `rejectReason`."""

    name: str
    reject_reason: str | None


class OwnPartner(ResponseModel):
    id: RecordId
    name: str
    type: PartnerType
    city: CityView
    address_text: str
    cover: Image | None
    contact_role: str
    website: str | None
    company_number: str | None
    status: PartnerStatus
    submitted_at: datetime
    pending_change: PartnerChange | None
