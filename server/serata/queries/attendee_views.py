"""The parts that the creator's, the partner's and the moderator's responses share."""

from collections import defaultdict
from collections.abc import Collection

from sqlalchemy import Executable, bindparam, select

from serata.database import execute_statement
from serata.errors import NotFoundError
from serata.models.deliverable import Story
from serata.queries.pagination import AnyRow
from serata.schemas.attendees import AttendeeReceipt
from serata.schemas.deliverables import DeliverableStatus, StoryView
from serata.schemas.images import build_optional_image
from serata.schemas.scores import ScoreValues
from serata.services.attendee import Attendee
from serata.services.score_formula import Points

_STORIES = (
    select(Story.request_id, Story.id, Story.upload_name, Story.url)
    .where(Story.request_id.in_(bindparam("request_ids", expanding=True)))
    .order_by(Story.id)
)


def fetch_attendee_row(statement: Executable, **parameters: int) -> AnyRow:
    """Return the one row of `statement`. Raises `NotFoundError` if there is none."""
    row = execute_statement(statement, parameters).first()
    if row is None:
        raise NotFoundError(f"no confirmed request matches {parameters}")
    return row


def fetch_stories(request_ids: Collection[int]) -> defaultdict[int, list[StoryView]]:
    """Return the Stories of each of `request_ids`, in the order in which they were added."""
    stories: defaultdict[int, list[StoryView]] = defaultdict(list)
    if request_ids:
        for row in execute_statement(_STORIES, {"request_ids": list(request_ids)}):
            image = build_optional_image(row.upload_name)
            stories[row.request_id].append(StoryView(id=row.id, image=image, url=row.url))
    return stories


def build_attendee_receipt(attendee: Attendee) -> AttendeeReceipt:
    return AttendeeReceipt(
        id=attendee.request_id,
        notice=attendee.notice,
        check_in_at=attendee.check_in_at,
        check_in_result=attendee.check_in_result,
        attendance=attendee.attendance,
        deliverable_state=attendee.deliverable.state,
    )


def build_deliverable_status(attendee: Attendee) -> DeliverableStatus:
    deliverable = attendee.deliverable
    return DeliverableStatus(
        state=deliverable.state,
        is_missed=deliverable.is_missed,
        due_at=attendee.due_at,
        content_rating=deliverable.content_rating,
        reject_reason=deliverable.reject_reason,
        reject_note=deliverable.reject_note,
    )


def build_score_values(points: Points) -> ScoreValues | None:
    if points.rated_count == 0:
        return None
    return ScoreValues.model_validate(points.compute_scores())
