"""Saving and submitting a deliverable. Each public function requires the experience's lock."""

import re
from collections.abc import Sequence
from dataclasses import asdict, dataclass, replace

from sqlalchemy import bindparam, delete, insert, select

from serata.database import db, execute_statement
from serata.errors import ApiError
from serata.models.deliverable import MAX_STORY_COUNT, DeliverableState, Story
from serata.models.notification import NotificationKind
from serata.services.attendee import Attendee, DeliverableValues
from serata.services.attendee_events import notify_attendee_partner
from serata.services.attendee_store import save_deliverable
from serata.services.content_policy import refuse_messaging_link
from serata.services.links import compute_story_key, normalize_review_url, normalize_story_url
from serata.services.scoring import update_scores
from serata.services.uploads import require_own_uploads

# The `id` or the `url` that POST /uploads returns.
_UPLOAD_REFERENCE = re.compile(r"(?:\S*/uploads/)?([0-9a-f]{32}-[0-9a-f]{6})(?:\.jpg)?")
_STORY_KEYS = select(Story.content_key, Story.idempotency_key).where(
    Story.request_id == bindparam("request_id")
)
_DELETE_STORY = delete(Story).where(
    Story.request_id == bindparam("request_id"), Story.id == bindparam("story_id")
)


class DeliverableNotOpenError(ApiError):
    code = "deliverable_not_open"


class DeliverableLockedError(ApiError):
    """The deliverable is submitted, accepted or appealed, or its deadline has passed."""

    code = "deliverable_locked"


class DuplicateStoryError(ApiError):
    code = "duplicate_story"


class TooFewStoriesError(ApiError):
    code = "too_few_stories"


class TooManyStoriesError(ApiError):
    code = "too_many_stories"


class ReviewRequiredError(ApiError):
    code = "review_required"


@dataclass(frozen=True)
class _NewStory:
    content_key: str
    upload_name: str | None = None
    url: str | None = None
    idempotency_key: str | None = None


def add_story(attendee: Attendee, text: str, idempotency_key: str) -> None:
    """Save the upload or link in `text`.

    Raises `DuplicateStoryError` if it was saved with another `idempotency_key`.
    """
    story = replace(_parse_story(text, "story"), idempotency_key=idempotency_key)
    saved_keys = _fetch_story_keys(attendee)
    if saved_keys.get(story.content_key) == idempotency_key:
        return
    _require_editable(attendee)
    if story.content_key in saved_keys:
        raise DuplicateStoryError("story is already part of this deliverable", field="story")
    _insert_stories(attendee, [story], "story")


def remove_story(attendee: Attendee, story_id: int) -> None:
    _require_editable(attendee)
    parameters = {"request_id": attendee.request_id, "story_id": story_id}
    if execute_statement(_DELETE_STORY, parameters).rowcount:
        story_count = attendee.deliverable.story_count - 1
        save_deliverable(attendee, replace(attendee.deliverable, story_count=story_count))


def save_review_url(attendee: Attendee, text: str) -> None:
    """Save the link in `text`. An empty `text` removes the saved one."""
    review_url = _parse_review_url(text) if text else None
    if review_url != attendee.deliverable.review_url:
        _require_editable(attendee)
        save_deliverable(attendee, replace(attendee.deliverable, review_url=review_url))


def submit_deliverable(
    attendee: Attendee, story_texts: Sequence[str], review_text: str | None
) -> None:
    """Add `story_texts` and `review_text` to what is saved, and submit it all.

    A resubmission clears the partner's rating. Raises `TooFewStoriesError`,
    `TooManyStoriesError` or `ReviewRequiredError` unless the result meets the brief.
    """
    if attendee.deliverable.state in (DeliverableState.SUBMITTED, DeliverableState.ACCEPTED):
        return
    _require_editable(attendee)
    if story_texts:
        _merge_stories(attendee, story_texts)
    if review_text:
        review_url = _parse_review_url(review_text)
        attendee.deliverable = replace(attendee.deliverable, review_url=review_url)
    _require_complete(attendee)

    previous = attendee.deliverable
    submission = DeliverableValues(
        state=DeliverableState.SUBMITTED,
        story_count=previous.story_count,
        review_url=previous.review_url,
        submitted_at=attendee.now,
        has_late_resubmission=attendee.now >= attendee.due_at,
    )
    save_deliverable(attendee, submission)
    if previous.is_decided:
        update_scores([attendee.creator_id])
    notify_attendee_partner(attendee, NotificationKind.DELIVERABLE_SUBMITTED)


def _parse_story(text: str, field: str) -> _NewStory:
    if match := _UPLOAD_REFERENCE.fullmatch(text):
        return _NewStory(content_key=match[1], upload_name=match[1])
    url = normalize_story_url(text, field=field)
    return _NewStory(content_key=compute_story_key(url), url=url)


def _parse_review_url(text: str) -> str:
    url = normalize_review_url(text)
    refuse_messaging_link(url, field="reviewUrl")
    return url


def _fetch_story_keys(attendee: Attendee) -> dict[str, str | None]:
    rows = execute_statement(_STORY_KEYS, {"request_id": attendee.request_id})
    return {row.content_key: row.idempotency_key for row in rows}


def _merge_stories(attendee: Attendee, texts: Sequence[str]) -> None:
    saved_keys = _fetch_story_keys(attendee)
    stories = [_parse_story(text, "stories") for text in texts]
    new_stories = {
        story.content_key: story for story in stories if story.content_key not in saved_keys
    }
    if new_stories:
        _insert_stories(attendee, list(new_stories.values()), "stories")


def _insert_stories(attendee: Attendee, stories: Sequence[_NewStory], field: str) -> None:
    story_count = attendee.deliverable.story_count + len(stories)
    if story_count > MAX_STORY_COUNT:
        raise TooManyStoriesError(
            f"story_count={story_count} exceeds {MAX_STORY_COUNT}",
            field=field,
            params={"max": MAX_STORY_COUNT},
        )
    upload_names = [story.upload_name for story in stories if story.upload_name]
    require_own_uploads(attendee.creator_id, upload_names, field=field)
    save_deliverable(attendee, replace(attendee.deliverable, story_count=story_count))
    rows = [{"request_id": attendee.request_id, **asdict(story)} for story in stories]
    db.session.connection().execute(insert(Story), rows)


def _require_editable(attendee: Attendee) -> None:
    if not attendee.is_deliverable_open:
        raise DeliverableNotOpenError("the deliverable opens at check-in or at start_at")
    if not attendee.can_edit_deliverable:
        raise DeliverableLockedError(
            f"the deliverable has state={attendee.deliverable.state} and "
            f"edit_deadline={attendee.edit_deadline.isoformat()}"
        )


def _require_complete(attendee: Attendee) -> None:
    story_count, required_count = attendee.deliverable.story_count, attendee.stories_required
    if story_count < required_count:
        raise TooFewStoriesError(
            f"story_count={story_count} is less than stories_required={required_count}",
            field="stories",
            params={"min": required_count, "max": MAX_STORY_COUNT, "saved": story_count},
        )
    if not attendee.is_deliverable_complete:
        raise ReviewRequiredError("the brief has review_required=true", field="reviewUrl")
