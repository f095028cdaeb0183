"""What a creator sees of experiences, invitations and their own requests."""

from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, ValidationInfo, field_validator

from serata.models.access_request import AccessRequestState, DeclineCause
from serata.models.experience import ExperienceState, ExperienceType
from serata.models.partner import PartnerType
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.cities import CityView
from serata.schemas.fields import RECORD_ID_PATTERN, CitySlug, RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page, PageQuery

MIN_FILTER_DATE = date(2000, 1, 1)
MAX_FILTER_DATE = date(2999, 12, 31)
MAX_DETAIL_COUNT = 50


class FeedFilter(RequestModel):
    """`from` and `to` are inclusive days in each experience's city."""

    city: CitySlug | None = None
    type: ExperienceType | None = None
    from_date: date | None = Field(default=None, alias="from")
    to_date: date | None = Field(default=None, alias="to")

    @field_validator("from_date", "to_date")
    @classmethod
    def check_date_range(cls, value: date | None, info: ValidationInfo) -> date | None:
        earliest_date = info.data.get("from_date") or MIN_FILTER_DATE
        if value and not earliest_date <= value <= MAX_FILTER_DATE:
            raise ValueError(f"{value} is outside {earliest_date}..{MAX_FILTER_DATE}")
        return value


class FeedQuery(FeedFilter, PageQuery):
    pass


class FeedDetailsQuery(RequestModel):
    ids: Annotated[
        str,
        Field(
            pattern=f"^{RECORD_ID_PATTERN}(,{RECORD_ID_PATTERN}){{0,{MAX_DETAIL_COUNT - 1}}}$",
            description="Comma-separated experience ids.",
        ),
    ]


class RequestPeriod(StrEnum):
    UPCOMING = auto()
    PAST = auto()


class OwnRequestQuery(PageQuery):
    period: RequestPeriod = RequestPeriod.UPCOMING


class ExperiencePreview(ResponseModel):
    """The fields that every card shows."""

    title: str
    type: ExperienceType
    cover: Image | None
    partner_name: str
    city_name: str
    time_zone: str
    start_at: datetime
    spots_left: int
    is_waitlist_only: bool = Field(description="A new request would join the waitlist.")


class FeedCard(ExperiencePreview):
    id: RecordId
    is_invited: bool
    request_state: AccessRequestState | None


class FeedPage(Page):
    items: list[FeedCard]


class FeedSummary(ResponseModel):
    cities: list[CityView] = Field(description="The creator's cities, the home city first.")
    experience_count: int
    has_more: bool = Field(description="The feed is longer than `experienceCount`.")


class InvitationCard(ExperiencePreview):
    id: RecordId
    experience_id: RecordId


class InvitationPage(Page):
    items: list[InvitationCard]


class InvitationCount(ResponseModel):
    count: int


class OwnRequest(ResponseModel):
    id: RecordId
    state: AccessRequestState
    waitlist_pos: int | None
    decline_cause: DeclineCause | None


class OwnRequestCard(ExperiencePreview, OwnRequest):
    experience_id: RecordId
    experience_state: ExperienceState


class OwnRequestPage(Page):
    items: list[OwnRequestCard]


class ExperienceHost(ResponseModel):
    type: PartnerType
    cover: Image | None
    hosted_count: int | None
    median_answer_minutes: int | None


class ExperienceDetail(ExperiencePreview):
    id: RecordId
    state: ExperienceState
    description: str
    end_at: datetime
    capacity: int
    confirmed_count: int
    host: ExperienceHost
    address_text: str | None = Field(description="Only for a confirmed creator.")
    included: str
    rules: str
    companion_allowed: bool
    stories_required: int
    max_story_count: int
    review_required: bool
    request: OwnRequest | None
    can_request: bool
    can_withdraw: bool
    withdrawal_deadline: datetime
    is_confirmation_final: bool = Field(description="`withdrawalDeadline` has passed.")
    refresh_in_seconds: int | None


class ExperienceDetailList(ResponseModel):
    items: list[ExperienceDetail]
