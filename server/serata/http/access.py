"""Who may call a route. Every route names one of these."""

from collections.abc import Collection
from dataclasses import dataclass

from serata.models.partner import MemberRole
from serata.models.user import UserRole, UserStatus
from serata.services.sessions import CurrentUser

_ACTIVE_STATUSES = (UserStatus.PENDING, UserStatus.VERIFIED, UserStatus.REJECTED)
_APPLICANT_STATUSES = (UserStatus.PENDING, UserStatus.REJECTED)


@dataclass(frozen=True)
class Access:
    name: str
    roles: Collection[UserRole]
    statuses: Collection[UserStatus] = (UserStatus.VERIFIED,)
    # None admits a user with any membership, or without one.
    member_roles: Collection[MemberRole] | None = None

    def admits_user(self, user: CurrentUser) -> bool:
        return (
            user.role in self.roles
            and user.status in self.statuses
            and (self.member_roles is None or user.member_role in self.member_roles)
        )


PUBLIC = Access("public", roles=(), statuses=())
ANY_USER = Access("any_user", tuple(UserRole), (*_ACTIVE_STATUSES, UserStatus.SUSPENDED))
ACTIVE_USER = Access("active_user", tuple(UserRole), _ACTIVE_STATUSES)
CREATOR_APPLICANT = Access("creator_applicant", [UserRole.CREATOR], _APPLICANT_STATUSES)
PARTNER_APPLICANT = Access("partner_applicant", [UserRole.PARTNER], _APPLICANT_STATUSES)
CREATOR = Access("creator", [UserRole.CREATOR])
MODERATOR = Access("moderator", [UserRole.MODERATOR])
COMMUNITY_MEMBER = Access("community_member", [UserRole.CREATOR, UserRole.MODERATOR])
PARTNER_STAFF = Access("partner_staff", [UserRole.PARTNER], member_roles=tuple(MemberRole))
PARTNER_MANAGER = Access(
    "partner_manager", [UserRole.PARTNER], member_roles=[MemberRole.OWNER, MemberRole.MANAGER]
)
PARTNER_OWNER = Access("partner_owner", [UserRole.PARTNER], member_roles=[MemberRole.OWNER])
