"""How many creators reached each stage, from invitation to accepted deliverable."""

from datetime import timedelta

from sqlalchemy import bindparam, func, select

from serata.database import execute_statement
from serata.errors import ApiError
from serata.models.access_request import AccessRequest, AccessRequestState
from serata.models.deliverable import Deliverable, DeliverableState
from serata.models.experience import Experience, ExperienceState
from serata.queries.dashboard import build_request_count
from serata.queries.managed_experience import INVITED_COUNT
from serata.schemas.results import ExperienceResult, Funnel, Results, ResultsQuery

MAX_PERIOD = timedelta(days=366)


class InvalidPeriodError(ApiError):
    code = "invalid_period"


_IS_ATTENDED = AccessRequest.state == AccessRequestState.ATTENDED

_EXPERIENCE_RESULTS = select(
    Experience.title,
    Experience.local_start_date.label("date"),
    INVITED_COUNT,
    build_request_count().label("requested_count"),
    Experience.confirmed_count,
    build_request_count(_IS_ATTENDED).label("attended_count"),
    build_request_count(
        _IS_ATTENDED,
        Deliverable.request_id == AccessRequest.id,
        Deliverable.state == DeliverableState.ACCEPTED,
    ).label("delivered_count"),
).where(
    Experience.partner_id == bindparam("partner_id"),
    Experience.state.not_in([ExperienceState.DRAFT, ExperienceState.CANCELLED]),
    Experience.local_start_date.between(bindparam("from_date"), bindparam("to_date")),
)
_ORDERED_RESULTS = _EXPERIENCE_RESULTS.order_by(Experience.start_at, Experience.id)

_ROWS = _EXPERIENCE_RESULTS.add_columns(
    build_request_count(AccessRequest.state == AccessRequestState.NO_SHOW).label("no_show_count")
).subquery()
_SUMMED_COLUMN_NAMES = (*Funnel.model_fields, "no_show_count")
_TOTALS = select(
    func.count().label("experience_count"),
    *(func.coalesce(func.sum(_ROWS.c[name]), 0).label(name) for name in _SUMMED_COLUMN_NAMES),
)


def fetch_results(partner_id: int, query: ResultsQuery) -> Results:
    row = execute_statement(_TOTALS, _build_parameters(partner_id, query)).one()
    return Results.model_validate(row._asdict())


def fetch_experience_results(partner_id: int, query: ResultsQuery) -> list[ExperienceResult]:
    rows = execute_statement(_ORDERED_RESULTS, _build_parameters(partner_id, query))
    return [ExperienceResult.model_validate(row._asdict()) for row in rows]


def _build_parameters(partner_id: int, query: ResultsQuery) -> dict[str, object]:
    if not timedelta() <= query.to_date - query.from_date < MAX_PERIOD:
        raise InvalidPeriodError(
            f"from={query.from_date} and to={query.to_date} must span 1 to {MAX_PERIOD.days} days",
            field="to",
        )
    return {"partner_id": partner_id, "from_date": query.from_date, "to_date": query.to_date}
