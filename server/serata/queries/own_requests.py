from sqlalchemy import bindparam, select

from serata.models.access_request import AccessRequest
from serata.models.experience import Experience, get_current_state
from serata.models.partner import Partner
from serata.queries.experience_previews import (
    OWN_REQUEST_COLUMNS,
    PREVIEW_COLUMNS,
    get_own_request_fields,
    get_preview_fields,
)
from serata.queries.pagination import PagedStatement
from serata.runtime import get_now
from serata.schemas.discovery import OwnRequestCard, OwnRequestPage, OwnRequestQuery, RequestPeriod

_OWN_REQUESTS = (
    select(
        AccessRequest.id,
        AccessRequest.experience_id,
        Experience.state,
        *PREVIEW_COLUMNS,
        *OWN_REQUEST_COLUMNS,
    )
    .join_from(AccessRequest, Experience)
    .join(Partner, Partner.id == Experience.partner_id)
    .where(AccessRequest.creator_id == bindparam("creator_id"))
)
_IS_UPCOMING = Experience.end_at > bindparam("now")
_STATEMENT_BY_PERIOD = {
    RequestPeriod.UPCOMING: PagedStatement(
        _OWN_REQUESTS.where(_IS_UPCOMING), Experience.start_at, AccessRequest.id
    ),
    RequestPeriod.PAST: PagedStatement(
        _OWN_REQUESTS.where(~_IS_UPCOMING), Experience.start_at, AccessRequest.id, descending=True
    ),
}


def fetch_own_requests(creator_id: int, query: OwnRequestQuery) -> OwnRequestPage:
    now = get_now()
    statement = _STATEMENT_BY_PERIOD[query.period]
    rows, next_cursor = statement.fetch_page(query, creator_id=creator_id, now=now)
    items = [
        OwnRequestCard(
            id=row.id,
            experience_id=row.experience_id,
            experience_state=get_current_state(row.state, row.start_at, now),
            **get_own_request_fields(row, now),
            **get_preview_fields(row),
        )
        for row in rows
    ]
    return OwnRequestPage(items=items, next_cursor=next_cursor)
