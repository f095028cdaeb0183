"""The moderators' verification queue."""

from sqlalchemy import bindparam, exists, func, select
from sqlalchemy.orm import aliased, outerjoin

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.creator import CreatorProfile, SocialPlatform
from serata.models.partner import MemberRole, Partner, PartnerMember
from serata.models.user import User, UserStatus
from serata.models.verification import Verification, VerificationKind, VerificationState
from serata.queries.account import PHOTO_COLUMNS, build_photos, sort_interests
from serata.queries.pagination import AnyRow, PagedStatement
from serata.schemas.images import build_optional_image
from serata.schemas.verification import (
    CreatorSubmission,
    PartnerSubmission,
    SocialAccount,
    VerificationDetail,
    VerificationPage,
    VerificationQuery,
    VerificationSummary,
)
from serata.services.cities import get_city
from serata.services.handles import SocialHandle
from serata.services.signatures import compute_bio_code

_WITH_SUBMITTER = outerjoin(
    Verification,
    PartnerMember,
    (PartnerMember.partner_id == Verification.partner_id)
    & (PartnerMember.role == MemberRole.OWNER),
).join(User, User.id == func.coalesce(Verification.creator_id, PartnerMember.user_id))
_IS_QUEUED = (Verification.state == VerificationState.PENDING) & User.status.in_(
    [UserStatus.PENDING, UserStatus.VERIFIED]
)
QUEUED_VERIFICATION_COUNT = select(func.count()).select_from(_WITH_SUBMITTER).where(_IS_QUEUED)
_COUNT_BY_KIND = QUEUED_VERIFICATION_COUNT.add_columns(Verification.kind).group_by(
    Verification.kind
)

_other_profile, _other_user = aliased(CreatorProfile), aliased(User)
_HAS_DUPLICATE_HANDLE = exists().where(
    _other_profile.social_platform == Verification.social_platform,
    _other_profile.social_handle == Verification.social_handle,
    _other_profile.user_id != Verification.creator_id,
    _other_user.id == _other_profile.user_id,
    _other_user.status != UserStatus.DELETED,
)
_SUMMARY = (
    select(
        Verification.id,
        Verification.submitted_at,
        Verification.creator_id,
        Verification.social_platform,
        Verification.social_handle,
        Verification.follower_count,
        Verification.partner_name,
        CreatorProfile.display_name,
        *PHOTO_COLUMNS,
        Partner.type,
        Partner.cover_name,
        func.coalesce(CreatorProfile.home_city_slug, Partner.city_slug).label("city_slug"),
        _HAS_DUPLICATE_HANDLE.label("has_duplicate_handle"),
    )
    .select_from(_WITH_SUBMITTER)
    .outerjoin(CreatorProfile, CreatorProfile.user_id == Verification.creator_id)
    .outerjoin(Partner, Partner.id == Verification.partner_id)
)
_QUEUE = PagedStatement(
    _SUMMARY.where(_IS_QUEUED, Verification.kind == bindparam("kind")),
    Verification.submitted_at,
    Verification.id,
)
_DETAIL = _SUMMARY.add_columns(
    Verification.kind,
    Verification.state,
    Verification.revision,
    Verification.reject_reason,
    User.email,
    User.email_confirmed_at,
    CreatorProfile.interests,
    CreatorProfile.social_platform.label("verified_platform"),
    CreatorProfile.social_handle.label("verified_handle"),
    CreatorProfile.follower_count.label("verified_follower_count"),
    Partner.name.label("verified_name"),
    Partner.address_text,
    Partner.contact_role,
    Partner.website,
    Partner.company_number,
).where(Verification.id == bindparam("verification_id"), User.status != UserStatus.DELETED)


def fetch_verification_page(query: VerificationQuery) -> VerificationPage:
    """Return the queued submissions of one kind, oldest first."""
    rows, next_cursor = _QUEUE.fetch_page(query, kind=query.kind)
    counts = {kind: count for count, kind in execute_statement(_COUNT_BY_KIND)}
    return VerificationPage(
        items=[_build_summary(row) for row in rows],
        next_cursor=next_cursor,
        application_count=counts.get(VerificationKind.APPLICATION, 0),
        profile_change_count=counts.get(VerificationKind.PROFILE_CHANGE, 0),
    )


def fetch_verification(verification_id: int) -> VerificationDetail:
    row = execute_statement(_DETAIL, {"verification_id": verification_id}).first()
    if row is None:
        raise NotFoundError(f"Verification {verification_id} does not exist")
    return VerificationDetail(
        id=row.id,
        kind=row.kind,
        state=row.state,
        revision=row.revision,
        submitted_at=row.submitted_at,
        reject_reason=row.reject_reason,
        email=row.email,
        email_confirmed=row.email_confirmed_at is not None,
        city=get_city(row.city_slug),
        creator=_build_creator(row) if row.creator_id else None,
        partner=None if row.creator_id else _build_partner(row),
    )


def _build_summary(row: AnyRow) -> VerificationSummary:
    return VerificationSummary(
        id=row.id,
        name=row.display_name or row.partner_name,
        image=build_optional_image(row.first_photo_name or row.cover_name),
        city=get_city(row.city_slug),
        account=_build_submitted_account(row) if row.creator_id else None,
        partner_type=row.type,
        has_duplicate_handle=row.has_duplicate_handle,
        submitted_at=row.submitted_at,
    )


def _build_creator(row: AnyRow) -> CreatorSubmission:
    verified_account = _build_account(
        row.verified_platform, row.verified_handle, row.verified_follower_count
    )
    return CreatorSubmission(
        display_name=row.display_name,
        photos=build_photos(row),
        interests=sort_interests(row.interests),
        account=_build_submitted_account(row),
        verified_account=verified_account if _is_unapplied_change(row) else None,
        bio_code=compute_bio_code(row.creator_id),
        has_duplicate_handle=row.has_duplicate_handle,
    )


def _build_partner(row: AnyRow) -> PartnerSubmission:
    return PartnerSubmission(
        name=row.partner_name,
        verified_name=row.verified_name if _is_unapplied_change(row) else None,
        type=row.type,
        address_text=row.address_text,
        cover=build_optional_image(row.cover_name),
        contact_role=row.contact_role,
        website=row.website,
        company_number=row.company_number,
    )


def _is_unapplied_change(row: AnyRow) -> bool:
    is_change = row.kind is VerificationKind.PROFILE_CHANGE
    return is_change and row.state is not VerificationState.APPROVED


def _build_submitted_account(row: AnyRow) -> SocialAccount:
    return _build_account(row.social_platform, row.social_handle, row.follower_count)


def _build_account(platform: SocialPlatform, handle: str, follower_count: int) -> SocialAccount:
    return SocialAccount(
        platform=platform,
        handle=handle,
        profile_url=SocialHandle(platform, handle).profile_url,
        followers=follower_count,
    )
