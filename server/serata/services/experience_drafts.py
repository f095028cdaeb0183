"""Creating, repeating and deleting drafts."""

from datetime import UTC, timedelta

from sqlalchemy import func
from sqlalchemy.dialects.mysql import insert

from serata.database import db, execute_statement, lock_record
from serata.errors import ApiError
from serata.models.experience import Experience, ExperienceState
from serata.runtime import get_now
from serata.services.cities import get_city
from serata.services.live_updates import Topic, publish_partner_change

REPEAT_INTERVAL = timedelta(weeks=1)

# For a key that is in use, `lastrowid` is the id of the existing row.
_INSERT_DRAFT = insert(Experience).on_duplicate_key_update(id=func.last_insert_id(Experience.id))


class ExperienceNotDraftError(ApiError):
    code = "experience_not_draft"


def insert_draft(partner_id: int, idempotency_key: str, content: Experience) -> Experience:
    """Store `content` as a draft unless `idempotency_key` is in use, and return the locked row."""
    key = {"partner_id": partner_id, "idempotency_key": idempotency_key}
    result = execute_statement(_INSERT_DRAFT, key | content.get_content())
    return lock_record(Experience, result.lastrowid)


def repeat_experience(source: Experience, idempotency_key: str) -> Experience:
    """Copy `source` into a draft, on the next future date with its weekday and local time."""
    time_zone = get_city(source.city_slug).zone_info
    # Adding to a zoned datetime keeps its wall-clock time across a daylight-saving change.
    local_start = source.start_at.astimezone(time_zone)
    elapsed_weeks = (get_now().astimezone(time_zone) - local_start) // REPEAT_INTERVAL
    start_at = (local_start + REPEAT_INTERVAL * max(1, elapsed_weeks + 1)).astimezone(UTC)
    content = Experience(**source.get_content())
    content.set_schedule(start_at, start_at + (source.end_at - source.start_at), time_zone)
    publish_partner_change(source.partner_id, Topic.EXPERIENCES)
    return insert_draft(source.partner_id, idempotency_key, content)


def delete_draft(experience: Experience) -> None:
    """Requires a row lock on `experience`. Raises `ExperienceNotDraftError` once published."""
    if experience.state is not ExperienceState.DRAFT:
        raise ExperienceNotDraftError(f"experience {experience.id} has state={experience.state}")
    db.session.delete(experience)
    publish_partner_change(experience.partner_id, Topic.EXPERIENCES)
