from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from serata.models.access_request import Attendance, AttendeeNotice
from serata.models.appeal import AppealState
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.deliverables import ContentRating, DeliverableContent, DeliverableStatus
from serata.schemas.fields import MULTI_LINE, ModeratorReason, RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page
from serata.schemas.scores import ScoreValues


class AppealBody(RequestModel):
    message: Annotated[str, Field(min_length=1, max_length=1000), MULTI_LINE]


class RatingCorrection(RequestModel):
    """The parts of a rating to change."""

    attendance: Attendance | None = None
    content_rating: ContentRating | None = None
    accepts_deliverable: bool = False


class AppealDecisionBody(RequestModel):
    outcome: Literal[AppealState.UPHELD, AppealState.CORRECTED, AppealState.REMOVED]
    reason: ModeratorReason
    correction: RatingCorrection = Field(default_factory=RatingCorrection)


class AppealSummary(ResponseModel):
    id: RecordId
    display_name: str
    photo: Image | None
    title: str
    partner_name: str
    message: str
    created_at: datetime
    # None if the partner's own correction left the experience unrated.
    values: ScoreValues | None


class AppealPage(Page):
    items: list[AppealSummary]


class AppealCase(AppealSummary):
    """The evidence that a moderator decides on."""

    state: AppealState
    decision_reason: str | None
    time_zone: str
    start_at: datetime
    arrival_ends_at: datetime
    stories_required: int
    review_required: bool
    hashtags: list[str]
    notice: AttendeeNotice | None
    check_in_at: datetime | None
    attendance: Attendance | None
    deliverable: DeliverableStatus
    content: DeliverableContent
