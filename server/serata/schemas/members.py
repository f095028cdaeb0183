from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from serata.models.partner import MemberRole
from serata.models.user import UserRole, UserStatus
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.fields import SINGLE_LINE, ModeratorReason, RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page, PageQuery


class MemberFilter(StrEnum):
    ALL = auto()
    CREATORS = auto()
    PARTNERS = auto()
    SUSPENDED = auto()


class MemberSearchQuery(PageQuery):
    search: Annotated[str, Field(max_length=254), SINGLE_LINE] = ""
    filter: MemberFilter = MemberFilter.ALL


class StatusChangeBody(RequestModel):
    reason: ModeratorReason


class MemberSummary(ResponseModel):
    """An account as moderators see it."""

    id: RecordId
    role: UserRole
    status: UserStatus
    # The creator's display name or the partner's name; None before an application.
    name: str | None
    email: str
    photo: Image | None


class MemberPage(Page):
    items: list[MemberSummary]


class MemberDetail(MemberSummary):
    status_reason: str | None
    member_role: MemberRole | None
    city_name: str | None
    social_handle: str | None
    profile_url: str | None
    score: float | None
    created_at: datetime
    can_suspend: bool
    can_reinstate: bool
