"""Emailed single-use codes with which colleagues join a partner."""

import re
import secrets
from datetime import timedelta

from sqlalchemy import delete, func, select

from serata.database import db, execute_statement, find_record, lock_record
from serata.errors import ApiError
from serata.models.notification import NotificationKind
from serata.models.partner import MemberRole, Partner, PartnerMember, PartnerStatus
from serata.models.staff_invitation import StaffInvitation
from serata.models.user import Language, User, UserStatus
from serata.runtime import get_now
from serata.schemas.email import EmailContent, LocalizedText
from serata.schemas.staff import StaffInvitationBody
from serata.services.live_updates import Topic, publish_moderation_change, publish_partner_change
from serata.services.mail import queue_email
from serata.services.notifications import notify_users
from serata.services.sessions import CurrentUser
from serata.services.signatures import compute_signature
from serata.services.staff import get_owner, lock_owned_partner

MAX_TEAM_SIZE = 30
CODE_LIFETIME = timedelta(days=7)
# 30^10 codes, without the characters that people confuse: 0, O, 1, I, L and U.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 10

_SUBJECT = LocalizedText(en="Join {name} on Serata", ro="Alătură-te echipei {name} pe Serata")
_INTRODUCTIONS = {
    MemberRole.MANAGER: LocalizedText(
        en="{name} invites you to manage its experiences and guests.",
        ro="{name} te invită să îi administrezi experiențele și lista de oaspeți.",
    ),
    MemberRole.DOOR_STAFF: LocalizedText(
        en="{name} invites you to welcome its guests at the door.",
        ro="{name} te invită să îi întâmpini oaspeții la intrare.",
    ),
}
_INSTRUCTIONS = LocalizedText(
    en="In the Serata app, create an account as a venue or brand, tap “I have a team code” "
    "and enter this code.",
    ro="În aplicația Serata, creează-ți un cont de locație sau brand, apasă „Am un cod de echipă” "
    "și introdu acest cod.",
)
_FOOTNOTE = LocalizedText(
    en="The code works once, for 7 days. If you weren't expecting it, ignore this email.",
    ro="Codul este de unică folosință și e valabil 7 zile. Dacă nu îl așteptai, ignoră acest "
    "e-mail.",
)


class AlreadyStaffError(ApiError):
    code = "already_staff"


class TeamFullError(ApiError):
    code = "team_full"


class InvalidStaffCodeError(ApiError):
    code = "invalid_staff_code"


def invite_staff(owner: CurrentUser, body: StaffInvitationBody) -> None:
    """Email a new code to `body.email`, replacing any earlier code of that address."""
    partner = lock_owned_partner(owner)
    previous = find_record(StaffInvitation, {"partner_id": partner.id, "email": body.email})
    if previous and previous.idempotency_key == body.idempotency_key:
        return
    if previous:
        db.session.delete(previous)
    _check_team_has_room_for(partner.id, body.email)

    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    expires_at = get_now() + CODE_LIFETIME
    db.session.add(
        StaffInvitation(
            partner_id=partner.id,
            idempotency_key=body.idempotency_key,
            email=body.email,
            role=body.role,
            code_hash=hash_staff_code(code),
            expires_at=expires_at,
        )
    )
    language = db.session.scalars(select(User.language).filter_by(id=owner.id)).one()
    content = _build_email(partner.name, body.role, code, language)
    queue_email(body.email, language, content, user_id=owner.id, expires_at=expires_at)


def revoke_staff_invitation(partner_id: int, invitation_id: int) -> None:
    execute_statement(delete(StaffInvitation).filter_by(id=invitation_id, partner_id=partner_id))


def redeem_staff_code(user_id: int, typed_code: str) -> None:
    """Make `user_id` a verified member, in place of any onboarding that they began.

    Raises `InvalidStaffCodeError` unless `typed_code` is current and its owner is verified.
    """
    invitation = _lock_invitation(typed_code)
    owner = get_owner(invitation.partner_id)
    if owner.status is not UserStatus.VERIFIED:
        raise InvalidStaffCodeError(f"partner's owner has status={owner.status}", field="code")
    _delete_unverified_partner(user_id)
    user = lock_record(User, user_id)
    if user.status not in (UserStatus.PENDING, UserStatus.REJECTED):
        raise InvalidStaffCodeError(f"user has status={user.status}", field="code")

    user.status, user.status_reason = UserStatus.VERIFIED, None
    db.session.add(
        PartnerMember(user_id=user_id, partner_id=invitation.partner_id, role=invitation.role)
    )
    db.session.delete(invitation)
    db.session.flush()
    notify_users([owner.id], NotificationKind.STAFF_JOINED)
    publish_partner_change(invitation.partner_id, Topic.ACCOUNT)


def delete_expired_staff_invitations() -> bool:
    execute_statement(delete(StaffInvitation).where(StaffInvitation.expires_at <= get_now()))
    return False


def _check_team_has_room_for(partner_id: int, email: str) -> None:
    member_emails = db.session.scalars(
        select(User.email).join(PartnerMember).where(PartnerMember.partner_id == partner_id)
    ).all()
    if email in member_emails:
        raise AlreadyStaffError(f"email is a member of partner {partner_id}", field="email")
    invitation_count = db.session.scalars(
        select(func.count()).where(
            StaffInvitation.partner_id == partner_id, StaffInvitation.expires_at > get_now()
        )
    ).one()
    if len(member_emails) + invitation_count >= MAX_TEAM_SIZE:
        raise TeamFullError(
            f"members and invitations have reached {MAX_TEAM_SIZE}", params={"max": MAX_TEAM_SIZE}
        )


def _lock_invitation(typed_code: str) -> StaffInvitation:
    code = re.sub(r"[\W_]", "", typed_code).upper()
    key = {"code_hash": hash_staff_code(code)}
    if unlocked_invitation := find_record(StaffInvitation, key):
        lock_record(Partner, unlocked_invitation.partner_id)
    invitation = find_record(StaffInvitation, key, lock=True)
    if invitation is None or invitation.expires_at <= get_now():
        raise InvalidStaffCodeError("code is unknown, used or expired", field="code")
    return invitation


def _delete_unverified_partner(user_id: int) -> None:
    membership = find_record(PartnerMember, {"user_id": user_id})
    if membership is None:
        return
    partner = lock_record(Partner, membership.partner_id)
    if partner.status is PartnerStatus.VERIFIED:
        raise InvalidStaffCodeError(f"user {user_id} belongs to a verified partner", field="code")
    db.session.delete(membership)
    db.session.flush()
    db.session.delete(partner)
    publish_moderation_change()


def hash_staff_code(code: str) -> str:
    return compute_signature("staff_code", code).hex()


def _build_email(name: str, role: MemberRole, code: str, language: Language) -> EmailContent:
    half_length = CODE_LENGTH // 2
    return EmailContent(
        subject=_SUBJECT.format(language, name=name),
        paragraphs=[
            _INTRODUCTIONS[role].format(language, name=name),
            _INSTRUCTIONS.format(language),
        ],
        code=f"{code[:half_length]}-{code[half_length:]}",
        footnote=_FOOTNOTE.format(language),
    )
