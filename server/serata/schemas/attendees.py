"""A partner's view of confirmed creators, which has no contact details."""

from datetime import datetime

from serata.models.access_request import Attendance, AttendeeNotice
from serata.models.deliverable import DeliverableState
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.deliverables import DeliverableContent, DeliverableStatus
from serata.schemas.fields import RecordId
from serata.schemas.images import Image


class AttendanceBody(RequestModel):
    attendance: Attendance


class AttendeeReceipt(ResponseModel):
    """The state of a confirmed request after a write."""

    id: RecordId
    notice: AttendeeNotice | None
    check_in_at: datetime | None
    check_in_result: Attendance | None
    attendance: Attendance | None
    deliverable_state: DeliverableState


class AttendeeSummary(ResponseModel):
    id: RecordId
    display_name: str
    photo: Image | None
    notice: AttendeeNotice | None
    check_in_at: datetime | None
    check_in_result: Attendance | None
    attendance: Attendance | None


class ListedAttendee(AttendeeSummary):
    can_change_presence: bool
    can_release: bool


class AttendeeListHeader(ResponseModel):
    title: str
    time_zone: str
    start_at: datetime
    has_started: bool
    is_completed: bool
    refresh_in_seconds: int | None


class AttendeeList(AttendeeListHeader):
    check_in_opens_at: datetime
    companion_allowed: bool
    arrived_count: int
    items: list[ListedAttendee]


class RatedAttendee(AttendeeSummary):
    can_set_attendance: bool
    needs_attendance: bool
    can_review: bool
    deliverable: DeliverableStatus
    # None until the creator submits.
    content: DeliverableContent | None


class AttendanceSheet(AttendeeListHeader):
    correction_deadline: datetime
    items: list[RatedAttendee]


class DoorExperience(ResponseModel):
    id: RecordId
    title: str
    cover: Image | None
    start_at: datetime
    end_at: datetime
    time_zone: str
    confirmed_count: int


class DoorExperienceList(ResponseModel):
    items: list[DoorExperience]
