"""Keeps the suffixes of each member's searchable texts current.

A flush that changes such a text adds a task, and a job rewrites the suffixes. Until then the
search treats the member as a candidate for every term, so its results never wait for the job.
"""

from collections.abc import Iterable, Iterator

from sqlalchemy import Connection, bindparam, delete, event, insert, inspect, select
from sqlalchemy.orm import Mapper

from serata.database import db, execute_statement
from serata.models.base import Base
from serata.models.creator import CreatorProfile
from serata.models.partner import Partner, PartnerMember
from serata.models.search_index import MAX_SUFFIX_LENGTH, SearchIndexTask, SearchSuffix
from serata.models.user import User, UserStatus

INDEX_BATCH_SIZE = 100

SEARCHED_COLUMNS = (
    CreatorProfile.display_name,
    CreatorProfile.social_handle,
    Partner.name,
    User.email,
)
# Every account that is not deleted, with the tables of `SEARCHED_COLUMNS`.
MEMBERS = (
    select()
    .select_from(User)
    .outerjoin(CreatorProfile, CreatorProfile.user_id == User.id)
    .outerjoin(PartnerMember, PartnerMember.user_id == User.id)
    .outerjoin(Partner, Partner.id == PartnerMember.partner_id)
    .where(User.status != UserStatus.DELETED)
)

_TEXTS = MEMBERS.add_columns(User.id, *SEARCHED_COLUMNS).where(User.id.in_(bindparam("user_ids")))
_LOCK_TASKS = (
    select(SearchIndexTask)
    .order_by(SearchIndexTask.id)
    .limit(bindparam("batch_size"))
    .with_for_update()
)
_INSERT_TASK = insert(SearchIndexTask)
_INSERT_PARTNER_TASKS = insert(SearchIndexTask).from_select(
    [SearchIndexTask.user_id],
    select(PartnerMember.user_id).where(PartnerMember.partner_id == bindparam("partner_id")),
)


def update_search_index() -> bool:
    """Rewrite the suffixes of one batch of tasks, and return whether more may remain."""
    tasks = execute_statement(_LOCK_TASKS, {"batch_size": INDEX_BATCH_SIZE}).all()
    if not tasks:
        return False
    user_ids = [task.user_id for task in tasks]
    rows = [
        {"user_id": user_id, "position": position, "suffix": suffix}
        for user_id, *texts in execute_statement(_TEXTS, {"user_ids": user_ids})
        for position, suffix in enumerate(_generate_suffixes(texts))
    ]
    execute_statement(delete(SearchSuffix).where(SearchSuffix.user_id.in_(user_ids)))
    if rows:
        db.session.connection().execute(insert(SearchSuffix), rows)
    task_ids = [task.id for task in tasks]
    execute_statement(delete(SearchIndexTask).where(SearchIndexTask.id.in_(task_ids)))
    return len(tasks) == INDEX_BATCH_SIZE


def queue_all_members() -> None:
    """Add a task for every user, so that the job rewrites the whole index."""
    execute_statement(
        insert(SearchIndexTask).from_select([SearchIndexTask.user_id], select(User.id))
    )


def _generate_suffixes(texts: Iterable[str | None]) -> Iterator[str]:
    for text in filter(None, texts):
        for index in range(len(text)):
            yield text[index : index + MAX_SUFFIX_LENGTH]


@event.listens_for(User, "after_insert")
@event.listens_for(User, "after_update")
def _queue_user(_mapper: Mapper[User], connection: Connection, user: User) -> None:
    if _has_changed_text(user):
        connection.execute(_INSERT_TASK, {"user_id": user.id})


@event.listens_for(CreatorProfile, "after_insert")
@event.listens_for(CreatorProfile, "after_update")
def _queue_creator(
    _mapper: Mapper[CreatorProfile], connection: Connection, profile: CreatorProfile
) -> None:
    if _has_changed_text(profile):
        connection.execute(_INSERT_TASK, {"user_id": profile.user_id})


@event.listens_for(Partner, "after_update")
def _queue_partner(_mapper: Mapper[Partner], connection: Connection, partner: Partner) -> None:
    if _has_changed_text(partner):
        connection.execute(_INSERT_PARTNER_TASKS, {"partner_id": partner.id})


@event.listens_for(PartnerMember, "after_insert")
@event.listens_for(PartnerMember, "after_delete")
def _queue_partner_member(
    _mapper: Mapper[PartnerMember], connection: Connection, membership: PartnerMember
) -> None:
    connection.execute(_INSERT_TASK, {"user_id": membership.user_id})


def _has_changed_text(record: Base) -> bool:
    return any(
        inspect(record).attrs[column.key].history.has_changes()
        for column in SEARCHED_COLUMNS
        if column.class_ is type(record)
    )
