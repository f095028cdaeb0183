"""A moderator's view of applications and profile changes."""

from datetime import datetime
from typing import Annotated

from pydantic import Field

from serata.models.creator import SocialPlatform
from serata.models.experience import ExperienceType
from serata.models.partner import PartnerType
from serata.models.verification import VerificationKind, VerificationState
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.cities import CityView
from serata.schemas.fields import ModeratorReason, RecordId
from serata.schemas.images import Image
from serata.schemas.pagination import Page, PageQuery


class VerificationQuery(PageQuery):
    kind: VerificationKind = VerificationKind.APPLICATION


class VerificationApprovalBody(RequestModel):
    revision: Annotated[int, Field(ge=1, description="The revision that the moderator reviewed.")]


class VerificationRejectionBody(VerificationApprovalBody):
    reason: ModeratorReason


class SocialAccount(ResponseModel):
    platform: SocialPlatform
    handle: str
    profile_url: str
    followers: int


class VerificationSummary(ResponseModel):
    """A row of the queue. It has `account` for a creator, and `partnerType` for a partner."""

    id: RecordId
    name: str
    image: Image | None
    city: CityView
    account: SocialAccount | None
    partner_type: PartnerType | None
    has_duplicate_handle: bool
    submitted_at: datetime


class VerificationPage(Page):
    items: list[VerificationSummary]
    application_count: int
    profile_change_count: int


class CreatorSubmission(ResponseModel):
    """`verifiedAccount` holds the values in use while a change awaits its decision."""

    display_name: str
    photos: list[Image]
    interests: list[ExperienceType]
    account: SocialAccount
    verified_account: SocialAccount | None
    bio_code: str
    has_duplicate_handle: bool


class PartnerSubmission(ResponseModel):
    """`verifiedName` is the name in use while a change awaits its decision."""

    name: str
    verified_name: str | None
    type: PartnerType
    address_text: str
    cover: Image | None
    contact_role: str
    website: str | None
    company_number: str | None


class VerificationDetail(ResponseModel):
    """`rejectReason` of a pending submission is the reason for refusing the one before it."""

    id: RecordId
    kind: VerificationKind
    state: VerificationState
    revision: int
    submitted_at: datetime
    reject_reason: str | None
    email: str
    email_confirmed: bool
    city: CityView
    creator: CreatorSubmission | None
    partner: PartnerSubmission | None
