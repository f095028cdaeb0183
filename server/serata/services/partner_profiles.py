"""A partner's onboarding and profile."""

from sqlalchemy import bindparam, select

from serata.database import db, lock_record
from serata.models.partner import MemberRole, Partner, PartnerMember, PartnerStatus
from serata.models.verification import VerificationKind
from serata.runtime import get_now
from serata.schemas.profile import OnboardingBody, PartnerBody
from serata.services.cities import get_city
from serata.services.content_policy import enforce_content_policy
from serata.services.experience_access import lock_upcoming_experiences
from serata.services.experience_relocation import announce_partner_relocation
from serata.services.links import normalize_review_url
from serata.services.live_updates import Topic, publish_partner_change
from serata.services.sessions import CurrentUser
from serata.services.submissions import (
    load_verification,
    mark_user_pending,
    submit_verification,
    withdraw_verification,
)
from serata.services.uploads import require_own_uploads

_LOCK_OWNED_PARTNER = (
    select(Partner)
    .join(PartnerMember)
    .filter_by(user_id=bindparam("user_id"), role=MemberRole.OWNER)
    .with_for_update(of=Partner)
)


def submit_onboarding(user_id: int, body: OnboardingBody) -> None:
    """Store the partner that the user owns and queue it. It replaces a pending or rejected one."""
    city = get_city(body.city)
    stored_partner = _lock_owned_partner(user_id)
    mark_user_pending(user_id)
    # A parallel first submission may have created the partner before the user was locked.
    partner = stored_partner or _lock_owned_partner(user_id) or Partner()

    partner.name = body.name
    partner.city_slug = city.slug
    partner.status = PartnerStatus.PENDING
    _apply_unverified_fields(partner, user_id, body)
    has_edits = db.session.is_modified(partner)
    if partner not in db.session:
        _add_partner(partner, owner_id=user_id)

    verification = load_verification(partner_id=partner.id)
    verification.partner_name = body.name
    submit_verification(verification, VerificationKind.APPLICATION, has_other_edits=has_edits)
    partner.submitted_at = verification.submitted_at


def update_partner(user: CurrentUser, body: PartnerBody) -> None:
    """Edit a verified partner. A changed name awaits a moderator."""
    upcoming_experiences = lock_upcoming_experiences(user.partner_id)
    partner = lock_record(Partner, user.partner_id)
    verification = load_verification(partner_id=partner.id)

    if body.address_text != partner.address_text:
        announce_partner_relocation(upcoming_experiences)
    _apply_unverified_fields(partner, user.id, body)
    if body.name == partner.name:
        withdraw_verification(verification)
    else:
        verification.partner_name = body.name
        submit_verification(verification, VerificationKind.PROFILE_CHANGE)
    publish_partner_change(partner.id, Topic.ACCOUNT)


def _lock_owned_partner(user_id: int) -> Partner | None:
    return db.session.scalar(_LOCK_OWNED_PARTNER, {"user_id": user_id})


def _add_partner(partner: Partner, *, owner_id: int) -> None:
    partner.submitted_at = get_now()
    db.session.add(partner)
    db.session.flush()
    db.session.add(PartnerMember(user_id=owner_id, partner_id=partner.id, role=MemberRole.OWNER))


def _apply_unverified_fields(partner: Partner, editor_id: int, body: PartnerBody) -> None:
    enforce_content_policy(
        {"name": body.name, "addressText": body.address_text},
        country_code=get_city(partner.city_slug).country_code,
    )
    if body.cover:
        require_own_uploads(
            editor_id, [body.cover], field="cover", current_names=[partner.cover_name]
        )
    partner.type = body.type
    partner.address_text = body.address_text
    partner.cover_name = body.cover
    partner.contact_role = body.contact_role
    partner.website = _normalize_website(body.website) if body.website else None
    partner.company_number = body.company_number or None


def _normalize_website(text: str) -> str:
    # Without the slash, a bare domain such as "casalumen.ro" would not be read as a link.
    return normalize_review_url(text if "/" in text else f"{text}/", field="website")
