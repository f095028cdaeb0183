"""An experience as its partner edits and manages it."""

import datetime as dt
from typing import Annotated

from pydantic import Field

from serata.models.experience import ExperienceState, ExperienceType
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.fields import (
    MULTI_LINE,
    SINGLE_LINE,
    CitySlug,
    IdempotencyKey,
    RecordId,
    UploadName,
)
from serata.schemas.images import Image
from serata.schemas.profile import TimeOfDay

# The bounds keep date arithmetic and time zone conversion from overflowing.
LocalDate = Annotated[dt.date, Field(ge=dt.date(2000, 1, 1), le=dt.date(2100, 1, 1))]


class BriefBody(RequestModel):
    included: Annotated[str, Field(max_length=500), MULTI_LINE]
    rules: Annotated[str, Field(max_length=1000), MULTI_LINE]
    companion_allowed: bool
    stories_required: Annotated[int, Field(ge=3, le=4)]
    review_required: bool = True
    hashtags: Annotated[str, Field(max_length=1500), SINGLE_LINE]
    arrival_window_min: Annotated[int, Field(ge=0, le=120)]


class ReachQuery(RequestModel):
    """What matching reads. `date` and `startTime` are wall-clock values in `city`."""

    type: ExperienceType
    city: CitySlug
    date: LocalDate
    start_time: TimeOfDay


class ExperienceBody(ReachQuery):
    """An `endTime` before `startTime` is on the next day. `publish` also publishes a draft."""

    title: Annotated[str, Field(max_length=80), SINGLE_LINE]
    description: Annotated[str, Field(max_length=2000), MULTI_LINE]
    address_text: Annotated[str, Field(max_length=200), SINGLE_LINE] = ""
    cover_id: UploadName | None = None
    end_time: TimeOfDay
    capacity: Annotated[int, Field(ge=1, le=50)]
    brief: BriefBody
    publish: bool = False


class NewExperienceBody(ExperienceBody):
    idempotency_key: IdempotencyKey


class RepeatExperienceBody(RequestModel):
    idempotency_key: IdempotencyKey


class ExperienceReceipt(ResponseModel):
    id: RecordId
    state: ExperienceState


class Reach(ResponseModel):
    creator_count: int


class DashboardExperience(ResponseModel):
    """`cover` is the experience's own, or else the partner's."""

    id: RecordId
    state: ExperienceState
    title: str
    type: ExperienceType
    cover: Image | None
    start_at: dt.datetime
    end_at: dt.datetime
    has_ended: bool
    time_zone: str
    capacity: int
    confirmed_count: int
    requested_count: int
    waitlist_count: int
    pending_deliverable_count: int


class ManagedBrief(ResponseModel):
    """`hashtags` leaves out the city's disclosure hashtag."""

    included: str
    rules: str
    companion_allowed: bool
    stories_required: int
    review_required: bool
    hashtags: list[str]
    arrival_window_min: int


class ManagedExperience(DashboardExperience):
    description: str
    city: str
    city_name: str
    disclosure_hashtag: str
    date: dt.date
    start_time: str
    end_time: str
    address_text: str
    has_own_address: bool
    has_own_cover: bool
    brief: ManagedBrief
    invited_count: int
    declined_count: int
    can_edit: bool
    can_cancel: bool
    refresh_in_seconds: int | None
