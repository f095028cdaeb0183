"""Removes the personal data of deleted accounts, with one function per category of data.

The user's row stays, without any personal value, so that the history of other members and the
counts of past experiences still add up.
"""

from datetime import timedelta

from sqlalchemy import Select, delete, or_, select, update

from serata.database import db, execute_statement, lock_record
from serata.models.access_request import AccessRequest
from serata.models.appeal import Appeal
from serata.models.community import MemberBlock
from serata.models.creator import CreatorCity, CreatorProfile
from serata.models.deliverable import Deliverable, Story
from serata.models.email_code import EmailCode
from serata.models.experience import Experience, ExperienceState
from serata.models.matching import InvitationQuota, MatchingCandidate, MatchingExclusion
from serata.models.moderator_action import ModeratorAction
from serata.models.notification import Notification, NotificationKind
from serata.models.outgoing_email import OutgoingEmail
from serata.models.partner import MemberRole, Partner, PartnerMember
from serata.models.report import ExperienceReport, PostReport
from serata.models.staff_invitation import StaffInvitation
from serata.models.ticket import Ticket
from serata.models.upload import Upload
from serata.models.user import AuthSession, User
from serata.models.verification import Verification
from serata.runtime import get_now
from serata.services.notifications import erase_notification_data
from serata.services.posts import anonymize_posts
from serata.services.uploads import build_reference_predicate, delete_uploads

# Long enough for past experiences to settle, and short enough of the promised 30 days that an
# outage of the scheduler does not break the promise.
ERASURE_DELAY = timedelta(days=21)
ERASED_PARTNER_NAME = "—"


def erase_deleted_accounts() -> bool:
    """Erase one account that is due, and return whether more may remain."""
    user = db.session.scalar(
        select(User)
        .where(User.deleted_at <= get_now() - ERASURE_DELAY, User.email.is_not(None))
        .limit(1)
    )
    if user is None:
        return False
    _erase_partner(user.id)
    _erase_creator_profile(user.id)
    _erase_deliverables(user.id)
    _erase_appeals(user.id)
    _erase_matching_data(user.id)
    _erase_community_data(user.id)
    _erase_moderation_data(user.id)
    _erase_messages(user)
    _erase_uploads(user.id)
    _erase_credentials(user.id)
    return True


def _erase_partner(owner_id: int) -> None:
    partner_id = db.session.scalar(
        select(PartnerMember.partner_id).filter_by(user_id=owner_id, role=MemberRole.OWNER)
    )
    if partner_id is None:
        return
    execute_statement(
        delete(Experience).filter_by(partner_id=partner_id, state=ExperienceState.DRAFT)
    )
    execute_statement(
        update(Experience)
        .filter_by(partner_id=partner_id)
        .values(
            description="", included="", rules="", hashtags=[], address_text=None, cover_name=None
        )
    )
    execute_statement(
        update(Partner)
        .filter_by(id=partner_id)
        .values(
            name=ERASED_PARTNER_NAME,
            address_text="",
            cover_name=None,
            contact_role="",
            website=None,
            company_number=None,
        )
    )
    execute_statement(delete(Verification).filter_by(partner_id=partner_id))


def _erase_creator_profile(creator_id: int) -> None:
    execute_statement(delete(CreatorProfile).filter_by(user_id=creator_id))
    for model in (CreatorCity, Verification):
        execute_statement(delete(model).filter_by(creator_id=creator_id))


def _erase_deliverables(creator_id: int) -> None:
    request_ids = _select_request_ids(creator_id)
    execute_statement(delete(Story).where(Story.request_id.in_(request_ids)))
    execute_statement(
        update(Deliverable)
        .where(Deliverable.request_id.in_(request_ids))
        .values(review_url=None, reject_note=None)
    )


def _erase_appeals(creator_id: int) -> None:
    request_ids = _select_request_ids(creator_id)
    execute_statement(delete(Appeal).where(Appeal.request_id.in_(request_ids)))
    # The partner's notification repeats the moderator's reason.
    execute_statement(
        delete(Notification).where(
            Notification.kind == NotificationKind.APPEAL_DECIDED,
            Notification.request_id.in_(request_ids),
        )
    )


def _erase_matching_data(creator_id: int) -> None:
    for model in (InvitationQuota, MatchingCandidate, MatchingExclusion):
        execute_statement(delete(model).filter_by(creator_id=creator_id))


def _erase_community_data(user_id: int) -> None:
    anonymize_posts(user_id)
    execute_statement(
        delete(MemberBlock).where(
            or_(MemberBlock.blocker_id == user_id, MemberBlock.blocked_id == user_id)
        )
    )
    # The reports stay, because a hidden post's count and its queue entry depend on them.
    for model in (PostReport, ExperienceReport):
        execute_statement(update(model).filter_by(reporter_id=user_id).values(note=""))


def _erase_moderation_data(user_id: int) -> None:
    execute_statement(delete(Ticket).filter_by(user_id=user_id))
    execute_statement(
        update(ModeratorAction).filter_by(affected_user_id=user_id).values(reason=None)
    )


def _erase_messages(user: User) -> None:
    erase_notification_data(user.id)
    # Another member may have invited this address to their staff.
    execute_statement(delete(StaffInvitation).filter_by(email=user.email))
    execute_statement(delete(OutgoingEmail).filter_by(recipient=user.email))


def _erase_uploads(owner_id: int) -> None:
    # A former staff member's upload stays while a partner uses it as a cover.
    names = select(Upload.name).where(Upload.owner_id == owner_id, ~build_reference_predicate())
    delete_uploads(db.session.scalars(names).all())


def _erase_credentials(user_id: int) -> None:
    user = lock_record(User, user_id)
    # This also queues the removal of the user's search suffixes.
    user.email = None
    user.email_confirmed_at = None
    user.password_hash = None
    user.push_token = None
    user.status_reason = None
    for model in (AuthSession, EmailCode):
        execute_statement(delete(model).filter_by(user_id=user_id))


def _select_request_ids(creator_id: int) -> Select[int]:
    return select(AccessRequest.id).filter_by(creator_id=creator_id)
