from datetime import date, datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from serata.models.access_request import Attendance, AttendeeNotice
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.deliverables import DeliverableStatus
from serata.schemas.fields import RecordId
from serata.schemas.images import Image


class BriefStep(StrEnum):
    """What the creator does next, most urgent first."""

    CHECK_IN = auto()
    FIX_DELIVERABLE = auto()
    SUBMIT_DELIVERABLE = auto()
    ATTEND = auto()


class CalendarQuery(RequestModel):
    month: Annotated[str, Field(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$")] | None = None


class NoticeBody(RequestModel):
    notice: AttendeeNotice


class AttendeeBrief(ResponseModel):
    """All that the Brief shows, so that the calendar's response serves it offline."""

    id: RecordId
    experience_id: RecordId
    title: str
    cover: Image | None
    partner_name: str
    address_text: str
    city_name: str
    time_zone: str
    display_name: str

    local_date: date
    start_at: datetime
    end_at: datetime
    arrival_ends_at: datetime
    check_in_opens_at: datetime

    included: str
    rules: str
    companion_allowed: bool
    stories_required: int
    max_story_count: int
    review_required: bool
    hashtags: list[str]

    next_step: BriefStep | None
    notice: AttendeeNotice | None
    can_send_notice: bool
    can_check_in: bool
    check_in_at: datetime | None
    check_in_result: Attendance | None
    attendance: Attendance | None
    # None until the deliverable opens.
    deliverable: DeliverableStatus | None
    due_at: datetime
    edit_deadline: datetime
    is_rated: bool
    refresh_in_seconds: int | None


class BriefCalendar(ResponseModel):
    items: list[AttendeeBrief]
    # The first month that `items` covers. Without the `month` parameter, all later ones follow.
    first_month: str
    # The request whose `nextStep` is the most urgent.
    next_request_id: RecordId | None
    refresh_in_seconds: int | None
