from datetime import datetime
from typing import Annotated

from pydantic import Field

from serata.models.deliverable import DeliverableState, RejectReason
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.fields import MULTI_LINE, SINGLE_LINE, IdempotencyKey, RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page, PageQuery, PageSize

ContentRating = Annotated[int, Field(ge=1, le=5)]
# Pasted share text, which may hold more than the link.
LinkText = Annotated[str, Field(max_length=4000), SINGLE_LINE]
# A link, or the `id` or `url` of an upload.
StoryText = Annotated[str, Field(min_length=1, max_length=4000), SINGLE_LINE]


class StoryBody(RequestModel):
    idempotency_key: IdempotencyKey
    story: StoryText


class ReviewUrlBody(RequestModel):
    review_url: LinkText


class SubmissionBody(RequestModel):
    """Items to add to those already saved."""

    stories: list[StoryText] = Field(default=[], max_length=20)
    review_url: LinkText | None = None


class AcceptanceBody(RequestModel):
    content_rating: ContentRating


class RejectionBody(AcceptanceBody):
    reason: RejectReason
    note: Annotated[str, Field(max_length=500), MULTI_LINE] = ""


class StoryView(ResponseModel):
    """Has either `image` or `url`."""

    id: RecordId
    image: Image | None
    url: str | None


class DeliverableStatus(ResponseModel):
    state: DeliverableState
    # Rejected because it was incomplete at dueAt.
    is_missed: bool
    due_at: datetime
    content_rating: int | None
    reject_reason: RejectReason | None
    reject_note: str | None


class DeliverableContent(ResponseModel):
    stories: list[StoryView]
    review_url: str | None


class OwnDeliverable(DeliverableStatus, DeliverableContent):
    title: str
    stories_required: int
    max_story_count: int
    review_required: bool
    can_edit: bool
    edit_deadline: datetime
    is_rated: bool
    refresh_in_seconds: int | None


class AcceptedDeliverable(DeliverableContent):
    id: RecordId
    display_name: str
    photo: Image | None
    follower_count: int


class ExperienceDeliverables(ResponseModel):
    id: RecordId
    title: str
    start_at: datetime
    time_zone: str
    deliverables: list[AcceptedDeliverable]


class ExperienceDeliverablesQuery(PageQuery):
    # An item holds every accepted Story of one experience, and fills a screen.
    limit: PageSize = 5


class ExperienceDeliverablesPage(Page):
    items: list[ExperienceDeliverables]


class DeliverableTotals(ResponseModel):
    """Over the partner's accepted deliverables. Each creator counts once."""

    creator_count: int
    follower_count: int
    story_count: int
    review_count: int
