"""Requests as a partner sees them: without the creator's handle, email or availability."""

from enum import StrEnum, auto

from serata.models.access_request import AccessRequestState, DeclineCause
from serata.models.experience import ExperienceType
from serata.schemas.base import ResponseModel
from serata.schemas.fields import RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page, PageQuery


class RequestGroup(StrEnum):
    REQUESTED = auto()
    WAITLISTED = auto()
    CONFIRMED = auto()
    DECLINED = auto()


class RequestAction(StrEnum):
    CONFIRM = auto()
    PROMOTE = auto()
    DECLINE = auto()
    REOPEN = auto()
    RELEASE = auto()


class PartnerRequestQuery(PageQuery):
    group: RequestGroup = RequestGroup.REQUESTED


class RequesterRating(ResponseModel):
    score: float
    punctuality: float
    presence: float
    content: float
    rated_count: int


class PartnerRequest(ResponseModel):
    id: RecordId
    state: AccessRequestState
    waitlist_position: int | None
    decline_cause: DeclineCause | None
    display_name: str
    photos: list[Image]
    follower_count: int
    interests: list[ExperienceType]
    rating: RequesterRating | None
    delivered_count: int
    settled_deliverable_count: int
    allowed_actions: list[RequestAction]


class PartnerRequestPage(Page):
    items: list[PartnerRequest]
