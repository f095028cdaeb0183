from datetime import datetime

from serata.models.moderator_action import ModeratorActionKind
from serata.schemas.base import ResponseModel
from serata.schemas.fields import RecordId
from serata.schemas.members import MemberSummary
from serata.schemas.pagination import Page, PageQuery


class QueueCounts(ResponseModel):
    """How many items await a moderator's decision, by queue."""

    verifications: int
    posts: int
    experiences: int
    appeals: int
    tickets: int


class ActionLogQuery(PageQuery):
    member_id: RecordId | None = None


class ActionLogEntry(ResponseModel):
    id: RecordId
    kind: ModeratorActionKind
    # None once the moderator's account is erased.
    moderator_email: str | None
    # None if the action concerns no member, or a deleted one.
    member: MemberSummary | None
    experience_title: str | None
    reason: str | None
    created_at: datetime


class ActionLogPage(Page):
    items: list[ActionLogEntry]
