"""The moderator's view of matching."""

from typing import Annotated

from pydantic import Field

from serata.models.access_request import AccessRequestState
from serata.models.invitation import InvitationState
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.discovery import ExperiencePreview
from serata.schemas.fields import SINGLE_LINE, CitySlug, ModeratorReason, RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page, PageQuery


class MatchingExperienceQuery(PageQuery):
    city: CitySlug | None = None


class MatchingCreatorQuery(PageQuery):
    search: Annotated[str, Field(max_length=80), SINGLE_LINE] = ""


class MatchingOverrideBody(RequestModel):
    creator_id: RecordId
    reason: ModeratorReason


class MatchingExperience(ExperiencePreview):
    id: RecordId
    invitation_count: int
    request_count: int
    is_matching_pending: bool


class MatchingExperiencePage(Page):
    items: list[MatchingExperience]


class MatchingCreator(ResponseModel):
    id: RecordId
    display_name: str
    photo: Image | None
    city_name: str
    score: float | None
    is_match: bool
    is_excluded: bool
    invitation_state: InvitationState | None
    request_state: AccessRequestState | None
    can_invite: bool


class MatchingCreatorPage(Page):
    items: list[MatchingCreator]
