from datetime import datetime
from typing import Annotated

from pydantic import Field

from serata.models.report import MAX_REPORT_NOTE_LENGTH, ReportReason
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.community import PostContent
from serata.schemas.fields import MULTI_LINE, ModeratorReason, RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page


class ReportBody(RequestModel):
    reason: ReportReason
    note: Annotated[str, Field(max_length=MAX_REPORT_NOTE_LENGTH), MULTI_LINE] = ""


class ReportDecisionBody(RequestModel):
    reason: ModeratorReason


class ReportReasonCount(ResponseModel):
    reason: ReportReason
    count: int


class ReportSummary(ResponseModel):
    """The unresolved reports of one item, without their reporters."""

    count: int
    first_reported_at: datetime
    reasons: list[ReportReasonCount]
    notes: list[str]


class ReportedPost(PostContent):
    is_hidden: bool
    reports: ReportSummary


class ReportedPostPage(Page):
    items: list[ReportedPost]


class ReportedExperience(ResponseModel):
    id: RecordId
    title: str
    partner_name: str
    cover: Image | None
    description: str
    included: str
    rules: str
    hashtags: list[str]
    start_at: datetime
    time_zone: str
    confirmed_count: int
    can_remove: bool
    reports: ReportSummary


class ReportedExperiencePage(Page):
    items: list[ReportedExperience]
