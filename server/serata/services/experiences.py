"""Saving and publishing what a partner wrote in the editor."""

from serata.database import db, get_record
from serata.errors import ApiError
from serata.models.experience import Experience, ExperienceState
from serata.models.partner import Partner
from serata.runtime import get_now
from serata.schemas.partner_experiences import ExperienceBody, NewExperienceBody
from serata.services.experience_changes import apply_published_edit
from serata.services.experience_content import (
    parse_experience,
    require_address,
    require_publishable,
)
from serata.services.experience_drafts import insert_draft
from serata.services.live_updates import Topic, publish_partner_change
from serata.services.sessions import CurrentUser
from serata.services.suspension import check_owner_is_active
from serata.services.uploads import require_own_uploads


class ExperienceNotEditableError(ApiError):
    """The experience has started or is cancelled."""

    code = "experience_not_editable"


def create_experience(user: CurrentUser, body: NewExperienceBody) -> Experience:
    """Store `body` as a draft, and publish it if `body.publish`.

    A repeated `idempotency_key` updates the first experience, so that edits made after a lost
    response are kept.
    """
    content = parse_experience(body)
    _require_own_cover(user, content, current_cover_name=None)
    experience = insert_draft(user.partner_id, body.idempotency_key, content)
    _save_content(experience, content, publish=body.publish)
    return experience


def update_experience(user: CurrentUser, experience: Experience, body: ExperienceBody) -> None:
    """Replace the content of `experience`, and publish a draft if `body.publish`.

    Requires a row lock on `experience`.
    """
    content = parse_experience(body)
    _require_own_cover(user, content, current_cover_name=experience.cover_name)
    _save_content(experience, content, publish=body.publish)


def publish_experience(experience: Experience) -> None:
    """Open a draft to requests and mark it as due for matching. Requires its row lock."""
    with db.session.no_autoflush:
        check_owner_is_active(experience.partner_id)
        require_publishable(experience)
        require_address(experience, get_record(Partner, experience.partner_id))
    experience.state = ExperienceState.PUBLISHED
    experience.published_at = experience.matching_due_at = get_now()


def _save_content(experience: Experience, content: Experience, *, publish: bool) -> None:
    if experience.state is ExperienceState.DRAFT:
        experience.copy_content(content)
        if publish:
            publish_experience(experience)
    elif experience.is_open(get_now()):
        apply_published_edit(experience, content)
    else:
        raise ExperienceNotEditableError(
            f"experience {experience.id} has state={experience.state} "
            f"and start_at={experience.start_at}"
        )
    publish_partner_change(experience.partner_id, Topic.EXPERIENCES)


def _require_own_cover(
    user: CurrentUser, content: Experience, *, current_cover_name: str | None
) -> None:
    if content.cover_name:
        require_own_uploads(
            user.id, [content.cover_name], field="coverId", current_names=[current_cover_name]
        )
