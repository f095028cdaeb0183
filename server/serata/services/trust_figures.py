"""How many experiences a partner has hosted, and how soon it usually answers."""

import math
import statistics
from datetime import timedelta

from sqlalchemy import bindparam, func, or_, select

from serata.database import db, execute_statement
from serata.models.access_request import AccessRequest
from serata.models.experience import Experience, ExperienceState
from serata.models.partner import Partner
from serata.models.trust_figures import TrustFigures
from serata.runtime import get_now

MIN_HOSTED_COUNT = 3
MIN_ANSWER_COUNT = 5
ANSWER_SAMPLE_SIZE = 50
MAX_AGE = timedelta(hours=6)
BATCH_SIZE = 10

_STALE_PARTNER_IDS = (
    select(Partner.id)
    .outerjoin(TrustFigures, TrustFigures.partner_id == Partner.id)
    .where(
        or_(TrustFigures.partner_id.is_(None), TrustFigures.computed_at <= bindparam("stale_at"))
    )
    .limit(BATCH_SIZE)
)
_HOSTED_COUNT = select(func.count()).where(
    Experience.partner_id == bindparam("partner_id"),
    Experience.state.in_([ExperienceState.CLOSED, ExperienceState.COMPLETED]),
    Experience.confirmed_count > 0,
)
_RECENT_ANSWERS = (
    select(AccessRequest.created_at, AccessRequest.answered_at)
    .join_from(AccessRequest, Experience)
    .where(Experience.partner_id == bindparam("partner_id"), AccessRequest.answered_at.is_not(None))
    .order_by(AccessRequest.answered_at.desc())
    .limit(ANSWER_SAMPLE_SIZE)
)


def refresh_trust_figures() -> bool:
    """Recompute the figures of a batch of partners whose figures are missing or stale."""
    now = get_now()
    partner_ids = execute_statement(_STALE_PARTNER_IDS, {"stale_at": now - MAX_AGE}).scalars().all()
    for partner_id in partner_ids:
        figures = TrustFigures(
            partner_id=partner_id,
            hosted_count=_count_hosted_experiences(partner_id),
            median_answer_minutes=_compute_median_answer_minutes(partner_id),
            computed_at=now,
        )
        db.session.merge(figures)
    return len(partner_ids) == BATCH_SIZE


def _count_hosted_experiences(partner_id: int) -> int | None:
    count: int = execute_statement(_HOSTED_COUNT, {"partner_id": partner_id}).scalar_one()
    return count if count >= MIN_HOSTED_COUNT else None


def _compute_median_answer_minutes(partner_id: int) -> int | None:
    answers = execute_statement(_RECENT_ANSWERS, {"partner_id": partner_id}).all()
    if len(answers) < MIN_ANSWER_COUNT:
        return None
    minutes = [(row.answered_at - row.created_at) / timedelta(minutes=1) for row in answers]
    median: float = statistics.median(minutes)
    return math.ceil(median)
