"""Limits how often a user is sent each kind of digest."""

from collections.abc import Collection, Mapping
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from serata.database import execute_statement
from serata.models.notification import DigestKind, DigestSchedule
from serata.runtime import get_now


def lock_digest_schedules(user_ids: Collection[int], kind: DigestKind) -> dict[int, datetime]:
    """Return when each of `user_ids` may next be sent a digest. A second scheduler waits here."""
    if not user_ids:
        return {}
    rows = _build_rows(dict.fromkeys(user_ids, get_now()), kind)
    # The update changes nothing, but locks a row that exists.
    execute_statement(insert(DigestSchedule).values(rows).on_duplicate_key_update(kind=kind))
    statement = select(DigestSchedule.user_id, DigestSchedule.next_allowed_at).where(
        DigestSchedule.user_id.in_(user_ids), DigestSchedule.kind == kind
    )
    return {row.user_id: row.next_allowed_at for row in execute_statement(statement)}


def save_digest_schedules(times_by_user_id: Mapping[int, datetime], kind: DigestKind) -> None:
    if times_by_user_id:
        statement = insert(DigestSchedule).values(_build_rows(times_by_user_id, kind))
        execute_statement(
            statement.on_duplicate_key_update(next_allowed_at=statement.inserted.next_allowed_at)
        )


def _build_rows(
    times_by_user_id: Mapping[int, datetime], kind: DigestKind
) -> list[dict[str, object]]:
    return [
        {"user_id": user_id, "kind": kind, "next_allowed_at": time}
        for user_id, time in sorted(times_by_user_id.items())
    ]
