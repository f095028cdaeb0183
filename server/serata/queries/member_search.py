"""A moderator's search for members, newest first."""

from typing import Any

from sqlalchemy import (
    Select,
    SQLColumnExpression,
    String,
    and_,
    bindparam,
    func,
    or_,
    select,
    text,
    true,
    union,
)

from serata.database import execute_statement
from serata.models.creator import CreatorProfile, SocialPlatform
from serata.models.search_index import MAX_SUFFIX_LENGTH, SearchIndexTask, SearchSuffix
from serata.models.user import User, UserRole, UserStatus
from serata.queries.members import MEMBER_SUMMARY, build_member_summary
from serata.queries.pagination import PagedStatement
from serata.queries.search import LIKE_ESCAPE, escape_like_pattern
from serata.schemas.members import MemberFilter, MemberPage, MemberSearchQuery
from serata.services.search_index import SEARCHED_COLUMNS

# With this many candidates, a scan of the members fills a page sooner than a sort of these.
COMMON_TERM_CANDIDATE_COUNT = 8000

# Emails are stored in lower case. Python's `lower` would turn "İ" into two characters.
_TERM = func.lower(bindparam("term", type_=String), type_=String)
# The collations of these columns ignore diacritics, except the email's.
_CONTAINS_TERM = or_(*(column.contains(_TERM, escape=LIKE_ESCAPE) for column in SEARCHED_COLUMNS))
_IS_HANDLE_PREFIX = and_(
    CreatorProfile.social_platform.in_(SocialPlatform),
    CreatorProfile.social_handle.startswith(_TERM, escape=LIKE_ESCAPE),
)
_IS_EMAIL_PREFIX = User.email.startswith(_TERM, escape=LIKE_ESCAPE)

# A superset of the members for whom `_CONTAINS_TERM` holds.
_CANDIDATES = union(
    select(SearchSuffix.user_id).where(
        SearchSuffix.suffix.startswith(bindparam("prefix", type_=String), escape=LIKE_ESCAPE)
    ),
    select(SearchIndexTask.user_id),
).subquery("candidates")
# The optimizer's estimate takes the same time for any term. A count would read every candidate.
_EXPLAIN_CANDIDATES = text(
    "EXPLAIN FORMAT=TRADITIONAL "
    f"SELECT 1 FROM search_suffixes WHERE suffix LIKE CONCAT(:prefix, '%') ESCAPE '{LIKE_ESCAPE}' "
    "UNION ALL SELECT 1 FROM search_index_tasks"
)

_FILTER_PREDICATES = {
    MemberFilter.ALL: true(),
    MemberFilter.CREATORS: User.role == UserRole.CREATOR,
    MemberFilter.PARTNERS: User.role == UserRole.PARTNER,
    MemberFilter.SUSPENDED: User.status == UserStatus.SUSPENDED,
}


def _build_searches(
    members: Select[*tuple[Any, ...]], user_id: SQLColumnExpression[int] = User.id
) -> dict[MemberFilter, PagedStatement]:
    statement = members.add_columns(user_id)
    return {
        member_filter: PagedStatement(statement.where(predicate), user_id, descending=True)
        for member_filter, predicate in _FILTER_PREDICATES.items()
    }


_SEARCHES_WITHOUT_TERM = _build_searches(MEMBER_SUMMARY)
_HANDLE_SEARCHES = _build_searches(MEMBER_SUMMARY.where(_IS_HANDLE_PREFIX))
_EMAIL_SEARCHES = _build_searches(MEMBER_SUMMARY.where(_IS_EMAIL_PREFIX))
_COMMON_TERM_SEARCHES = _build_searches(MEMBER_SUMMARY.where(_CONTAINS_TERM))
# The candidates are sorted first, so that the join stops at the end of the page.
_RARE_TERM_SEARCHES = _build_searches(
    MEMBER_SUMMARY.where(_CONTAINS_TERM)
    .join(_CANDIDATES, _CANDIDATES.c.user_id == User.id)
    .prefix_with("/*+ JOIN_PREFIX(candidates) */"),
    _CANDIDATES.c.user_id,
)


def fetch_members(query: MemberSearchQuery) -> MemberPage:
    term = query.search.removeprefix("@")
    prefix = escape_like_pattern(term[:MAX_SUFFIX_LENGTH])
    statement = _choose_searches(query.search, prefix)[query.filter]
    rows, next_cursor = statement.fetch_page(query, term=escape_like_pattern(term), prefix=prefix)
    return MemberPage(items=[build_member_summary(row) for row in rows], next_cursor=next_cursor)


def _choose_searches(search: str, prefix: str) -> dict[MemberFilter, PagedStatement]:
    """Return the statements for `search`. For a plain term, this asks MySQL how common it is."""
    if not search:
        return _SEARCHES_WITHOUT_TERM
    if "@" in search:
        return _HANDLE_SEARCHES if search.startswith("@") else _EMAIL_SEARCHES
    plan = execute_statement(_EXPLAIN_CANDIDATES, {"prefix": prefix})
    is_common = sum(step.rows or 0 for step in plan) >= COMMON_TERM_CANDIDATE_COUNT
    return _COMMON_TERM_SEARCHES if is_common else _RARE_TERM_SEARCHES
