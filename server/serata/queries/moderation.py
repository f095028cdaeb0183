"""The moderators' queue counts and log of actions."""

from sqlalchemy import bindparam, func, select

from serata.database import execute_statement
from serata.models.community import CommunityPost
from serata.models.experience import Experience
from serata.models.moderator_action import ModeratorAction
from serata.models.report import ExperienceReport
from serata.models.ticket import Ticket, TicketState
from serata.models.user import User, UserStatus
from serata.queries.appeals import OPEN_APPEALS
from serata.queries.members import fetch_member_summaries
from serata.queries.pagination import PagedStatement
from serata.queries.verification import QUEUED_VERIFICATION_COUNT
from serata.schemas.moderation import ActionLogEntry, ActionLogPage, ActionLogQuery, QueueCounts

_COUNTS_BY_QUEUE = {
    "verifications": QUEUED_VERIFICATION_COUNT,
    "posts": select(func.count()).where(CommunityPost.report_count > 0),
    "experiences": select(func.count(ExperienceReport.experience_id.distinct())).where(
        ExperienceReport.resolved_at.is_(None)
    ),
    "appeals": OPEN_APPEALS.with_only_columns(func.count(), maintain_column_froms=True),
    "tickets": select(func.count())
    .join_from(Ticket, User)
    .where(Ticket.state == TicketState.OPEN, User.status != UserStatus.DELETED),
}
_QUEUE_COUNTS = select(*(count.label(queue) for queue, count in _COUNTS_BY_QUEUE.items()))

_ACTIONS = (
    select(
        ModeratorAction.id,
        ModeratorAction.kind,
        ModeratorAction.affected_user_id,
        ModeratorAction.reason,
        ModeratorAction.created_at,
        User.email,
        Experience.title,
    )
    .join(User, User.id == ModeratorAction.moderator_id)
    .outerjoin(Experience, Experience.id == ModeratorAction.experience_id)
)
_ALL_ACTIONS = PagedStatement(_ACTIONS, ModeratorAction.id, descending=True)
_MEMBER_ACTIONS = PagedStatement(
    _ACTIONS.where(ModeratorAction.affected_user_id == bindparam("member_id")),
    ModeratorAction.id,
    descending=True,
)


def fetch_queue_counts() -> QueueCounts:
    return QueueCounts.model_validate(execute_statement(_QUEUE_COUNTS).one()._asdict())


def fetch_action_log(query: ActionLogQuery) -> ActionLogPage:
    statement = _MEMBER_ACTIONS if query.member_id else _ALL_ACTIONS
    rows, next_cursor = statement.fetch_page(query, member_id=query.member_id)
    members = fetch_member_summaries([row.affected_user_id for row in rows])
    items = [
        ActionLogEntry(
            id=row.id,
            kind=row.kind,
            moderator_email=row.email,
            member=members.get(row.affected_user_id),
            experience_title=row.title,
            reason=row.reason,
            created_at=row.created_at,
        )
        for row in rows
    ]
    return ActionLogPage(items=items, next_cursor=next_cursor)
