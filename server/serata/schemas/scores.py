from datetime import datetime

from serata.models.access_request import Attendance
from serata.models.appeal import AppealState
from serata.schemas.base import ResponseModel
from serata.schemas.deliverables import DeliverableStatus
from serata.schemas.fields import RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page


class ScoreValues(ResponseModel):
    score: float
    punctuality: float
    presence: float
    content: float


class OwnScore(ResponseModel):
    rated_count: int
    values: ScoreValues | None


class ScoreEffect(ResponseModel):
    """The overall score over the earlier experiences, and with this one added."""

    previous_score: float | None
    resulting_score: float


class RatingSummary(ResponseModel):
    id: RecordId
    title: str
    partner_name: str
    cover: Image | None
    start_at: datetime
    time_zone: str
    attendance: Attendance | None
    deliverable: DeliverableStatus
    appeal_state: AppealState | None
    # None until the experience is rated.
    values: ScoreValues | None
    # None also after a moderator removed the rating.
    effect: ScoreEffect | None


class RatingPage(Page):
    items: list[RatingSummary]


class RatingDetail(RatingSummary):
    check_in_at: datetime | None
    can_appeal: bool
    appeal_deadline: datetime | None
    appeal_message: str | None
    decision_reason: str | None
    refresh_in_seconds: int | None
