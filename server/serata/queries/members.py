"""Accounts as moderators see them."""

from sqlalchemy import func, select

from serata.models.creator import CreatorProfile
from serata.models.partner import Partner, PartnerMember
from serata.models.user import User, UserStatus
from serata.queries.pagination import AnyRow
from serata.schemas.images import build_optional_image
from serata.schemas.members import MemberSummary

# The columns that `build_member_summary` reads, for every account that is not deleted.
MEMBER_SUMMARY = (
    select(
        User.id.label("member_id"),
        User.role,
        User.status,
        User.email,
        func.coalesce(CreatorProfile.display_name, Partner.name).label("name"),
        func.coalesce(CreatorProfile.first_photo_name, Partner.cover_name).label("photo_name"),
    )
    .select_from(User)
    .outerjoin(CreatorProfile, CreatorProfile.user_id == User.id)
    .outerjoin(PartnerMember, PartnerMember.user_id == User.id)
    .outerjoin(Partner, Partner.id == PartnerMember.partner_id)
    .where(User.status != UserStatus.DELETED)
)


def build_member_summary(row: AnyRow) -> MemberSummary:
    return MemberSummary(
        id=row.member_id,
        role=row.role,
        status=row.status,
        name=row.name,
        email=row.email,
        photo=build_optional_image(row.photo_name),
    )
