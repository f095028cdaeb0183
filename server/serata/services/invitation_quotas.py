"""The daily cap on a creator's invitations, and the lock that makes it hold across runs."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.mysql import insert

from serata.database import db, execute_statement
from serata.models.creator import CreatorProfile
from serata.models.matching import (
    MAX_DAILY_INVITATIONS,
    InvitationQuota,
    MatchingCandidate,
    MatchingLock,
)
from serata.runtime import get_now
from serata.services.cities import get_city


@dataclass(frozen=True, slots=True)
class Recipient:
    creator_id: int
    home_city_slug: str
    sent_count: int


_CURRENT_QUOTA = (
    select(InvitationQuota.sent_count)
    .where(
        InvitationQuota.creator_id == CreatorProfile.user_id,
        InvitationQuota.resets_at > bindparam("now"),
    )
    .correlate_except(InvitationQuota)
)
# Today's invitations of the enclosing statement's `CreatorProfile`.
SENT_COUNT = func.coalesce(_CURRENT_QUOTA.scalar_subquery(), 0)
IS_BELOW_CAP = SENT_COUNT < MAX_DAILY_INVITATIONS

_LOCK_MATCHING = insert(MatchingLock).values(id=1).on_duplicate_key_update(id=1)
_INSERT_QUOTA = insert(InvitationQuota)
_STORE_QUOTA = _INSERT_QUOTA.on_duplicate_key_update(
    sent_count=_INSERT_QUOTA.inserted.sent_count, resets_at=_INSERT_QUOTA.inserted.resets_at
)


def lock_matching() -> None:
    """Wait for the matching lock, which is held until the commit."""
    execute_statement(_LOCK_MATCHING)


def consume_quotas(recipients: Sequence[Recipient]) -> None:
    """Count one more invitation for each of `recipients`. Requires the matching lock."""
    city_slugs = {recipient.home_city_slug for recipient in recipients}
    reset_times = {city_slug: _get_next_midnight(city_slug) for city_slug in city_slugs}
    rows = [
        {
            "creator_id": recipient.creator_id,
            "sent_count": recipient.sent_count + 1,
            "resets_at": reset_times[recipient.home_city_slug],
        }
        for recipient in recipients
    ]
    db.session.connection().execute(_STORE_QUOTA, rows)
    capped_ids = [
        recipient.creator_id
        for recipient in recipients
        if recipient.sent_count + 1 == MAX_DAILY_INVITATIONS
    ]
    if capped_ids:
        execute_statement(
            delete(MatchingCandidate).where(MatchingCandidate.creator_id.in_(capped_ids))
        )


def _get_next_midnight(city_slug: str) -> datetime:
    time_zone = get_city(city_slug).zone_info
    tomorrow = get_now().astimezone(time_zone).date() + timedelta(days=1)
    return datetime.combine(tomorrow, time.min, time_zone)
