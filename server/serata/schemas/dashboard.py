from datetime import datetime
from enum import StrEnum, auto

from serata.schemas.base import ResponseModel
from serata.schemas.fields import RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page, PageQuery
from serata.schemas.partner_experiences import DashboardExperience


class DashboardGroup(StrEnum):
    UPCOMING = auto()
    TO_RATE = auto()
    DRAFTS = auto()
    PAST = auto()


class DashboardQuery(PageQuery):
    group: DashboardGroup = DashboardGroup.UPCOMING


class DashboardPage(Page):
    items: list[DashboardExperience]


class RequesterAvatar(ResponseModel):
    request_id: RecordId
    display_name: str
    photo: Image | None


class UnansweredRequests(ResponseModel):
    """`experienceId` is that of the oldest request."""

    count: int
    oldest_created_at: datetime
    experience_id: RecordId
    avatars: list[RequesterAvatar]


class DashboardSummary(ResponseModel):
    upcoming_count: int
    to_rate_count: int
    draft_count: int
    unanswered_requests: UnansweredRequests | None
