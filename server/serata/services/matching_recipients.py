"""Finding the next creators to invite, in descending (ranking_score, id) order."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, Select, and_, bindparam, exists, or_, select, true
from sqlalchemy.orm import InstrumentedAttribute

from serata.database import execute_statement
from serata.models.access_request import AccessRequest
from serata.models.creator import CreatorProfile
from serata.models.experience import Experience
from serata.models.invitation import Invitation
from serata.models.matching import MatchingCandidate, MatchingTask
from serata.models.user import User, UserStatus
from serata.runtime import get_now
from serata.services.invitation_quotas import IS_BELOW_CAP, SENT_COUNT, Recipient
from serata.services.match_rule import IS_EXCLUDED, IS_MATCH

BATCH_SIZE = 100
# Bounds a transaction in which few creators are eligible, as when most have reached the cap.
SCAN_LIMIT = 2500

Cursor = tuple[Decimal, int]
AnySelect = Select[*tuple[Any, ...]]


@dataclass(frozen=True)
class _Scan:
    # The last creator that one batch may read; no row if fewer than `SCAN_LIMIT` remain.
    end: AnySelect
    recipients: AnySelect


def _build_scan(
    source: AnySelect,
    score: InstrumentedAttribute[Decimal],
    creator_id: InstrumentedAttribute[int],
    source_predicate: ColumnElement[bool],
) -> _Scan:
    """Build the statements over `source`, whose `score` and `creator_id` form an index."""

    def build_after_predicate(name: str) -> ColumnElement[bool]:
        is_tie = and_(score == bindparam(f"{name}_score"), creator_id < bindparam(f"{name}_id"))
        return or_(score < bindparam(f"{name}_score"), is_tie)

    is_remaining = and_(source_predicate, build_after_predicate("cursor"))
    ordering = (score.desc(), creator_id.desc())
    end = select(score, creator_id).where(is_remaining).order_by(*ordering)
    recipients = (
        source.add_columns(creator_id, CreatorProfile.home_city_slug, SENT_COUNT, score)
        .join(User, User.id == CreatorProfile.user_id)
        .where(
            Experience.id == bindparam("experience_id"),
            is_remaining,
            ~build_after_predicate("end"),
            IS_MATCH,
            IS_BELOW_CAP,
            User.status == UserStatus.VERIFIED,
            ~IS_EXCLUDED,
            # Tied to the last table of the join, these run only for the creators who match.
            ~exists().where(
                Invitation.experience_id == Experience.id, Invitation.creator_id == User.id
            ),
            ~exists().where(
                AccessRequest.experience_id == Experience.id, AccessRequest.creator_id == User.id
            ),
        )
        .order_by(*ordering)
        # Reading in index order stops at the limit; another join order would sort every match.
        .prefix_with("STRAIGHT_JOIN")
    )
    return _Scan(
        end=end.limit(1).offset(bindparam("scan_offset")),
        recipients=recipients.limit(bindparam("batch_size")),
    )


# A publish reads the profiles, which are current. The daily run reads its shrinking candidates.
_PROFILE_SCAN = _build_scan(
    select().select_from(Experience).join(CreatorProfile, true()),
    CreatorProfile.ranking_score,
    CreatorProfile.user_id,
    true(),
)
_CANDIDATE_SCAN = _build_scan(
    select()
    .select_from(Experience)
    .join(MatchingCandidate, true())
    .join(CreatorProfile, CreatorProfile.user_id == MatchingCandidate.creator_id),
    MatchingCandidate.ranking_score,
    MatchingCandidate.creator_id,
    MatchingCandidate.city_slug == bindparam("city_slug"),
)


def find_recipients(
    experience: Experience, task: MatchingTask
) -> tuple[list[Recipient], Cursor | None]:
    """Return the next batch of `task` and the cursor after it, which is None at the end."""
    scan = _CANDIDATE_SCAN if task.is_daily else _PROFILE_SCAN
    parameters = {
        "experience_id": experience.id,
        "city_slug": experience.city_slug,
        "cursor_score": task.cursor_score,
        "cursor_id": task.cursor_creator_id,
        "scan_offset": SCAN_LIMIT - 1,
        "batch_size": BATCH_SIZE,
        "now": get_now(),
    }
    end_row = execute_statement(scan.end, parameters).first()
    end_score, end_id = end_row or (Decimal(0), 0)
    parameters |= {"end_score": end_score, "end_id": end_id}
    rows = execute_statement(scan.recipients, parameters).all()
    recipients = [Recipient(creator_id, city, count) for creator_id, city, count, _ in rows]
    if len(rows) == BATCH_SIZE:
        return recipients, (rows[-1].ranking_score, recipients[-1].creator_id)
    return recipients, (end_score, end_id) if end_row else None
