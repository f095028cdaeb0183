"""Emails that collect many notifications: a creator's invitations, and a partner's requests."""

from collections import Counter, defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta
from typing import Any

from sqlalchemy import Select, and_, select

from serata.database import execute_statement
from serata.models.creator import CreatorProfile
from serata.models.invitation import Invitation, InvitationState
from serata.models.notification import DigestKind, Notification, NotificationKind
from serata.models.user import User, UserStatus
from serata.runtime import get_now
from serata.schemas.email import EmailContent, LocalizedText
from serata.services.cities import get_city
from serata.services.digest_schedules import lock_digest_schedules, save_digest_schedules
from serata.services.mail import queue_email
from serata.services.match_rule import IS_OPEN
from serata.services.notification_policy import (
    CATEGORY_BY_KIND,
    INVITATION_DIGEST_KINDS,
    REQUEST_DIGEST_KINDS,
)
from serata.services.pending_emails import (
    PENDING_EMAILS,
    PendingEmail,
    build_experience_card,
    set_email_due_at,
)
from serata.services.unsubscribe import build_unsubscribe_url

BATCH_SIZE = 100
# After the daily matching run, so that the digest includes it.
INVITATION_DIGEST_TIME = time(9, 30)
REQUEST_DIGEST_INTERVAL = timedelta(hours=1)

_ONE_INVITATION_SUBJECT = LocalizedText(en="{partner} invites you", ro="{partner} te invită")
_INVITATIONS_SUBJECT = LocalizedText(en="You have new invitations", ro="Ai invitații noi")
_INVITATIONS_TEXT = LocalizedText(
    en="Spots are limited. Open Invitations in the app to request access.",
    ro="Locurile sunt limitate. Deschide Invitații în aplicație ca să ceri acces.",
)
_REQUESTS_SUBJECT = LocalizedText(en="Updates to your guest list", ro="Noutăți în lista de oaspeți")
_REQUESTS_TEXT = LocalizedText(
    en="Open the dashboard in the app to choose who attends.",
    ro="Deschide panoul din aplicație ca să alegi cine participă.",
)
_REQUEST_COUNT_LABELS = {
    NotificationKind.REQUEST_RECEIVED: LocalizedText(
        en="New requests: {count}", ro="Cereri noi: {count}"
    ),
    NotificationKind.REQUEST_WITHDRAWN: LocalizedText(
        en="Withdrawals: {count}", ro="Retrageri: {count}"
    ),
}


@dataclass(frozen=True)
class _Digest:
    kind: DigestKind
    notification_kinds: Sequence[NotificationKind]
    # `PENDING_EMAILS` with the column `is_relevant`.
    statement: Select[*tuple[Any, ...]]
    build_content: Callable[[Sequence[PendingEmail]], EmailContent]
    get_next_allowed_at: Callable[[PendingEmail], datetime]


def queue_invitation_digests() -> bool:
    """Queue at most one email for each creator and day in their home city."""
    return _queue_digests(_INVITATION_DIGEST)


def queue_request_digests() -> bool:
    """Queue at most one email for each owner or manager and hour."""
    return _queue_digests(_REQUEST_DIGEST)


def _queue_digests(digest: _Digest) -> bool:
    now = get_now()
    is_digest_kind = Notification.kind.in_(digest.notification_kinds)
    due = select(Notification.user_id).where(is_digest_kind, Notification.email_due_at <= now)
    user_ids = set(execute_statement(due.limit(BATCH_SIZE)).scalars())
    if not user_ids:
        return False
    allowed_times = lock_digest_schedules(user_ids, digest.kind)
    statement = digest.statement.where(
        Notification.user_id.in_(user_ids), is_digest_kind, Notification.email_due_at.is_not(None)
    )

    items_by_user_id: dict[int, list[PendingEmail]] = defaultdict(list)
    ids_by_due_time: dict[datetime | None, list[int]] = defaultdict(list)
    for pending in execute_statement(statement, {"now": now}).all():
        allowed_at = allowed_times[pending.user_id]
        is_postponed = allowed_at > get_now()
        ids_by_due_time[allowed_at if is_postponed else None].append(pending.id)
        if not is_postponed and pending.is_deliverable and pending.is_relevant:
            items_by_user_id[pending.user_id].append(pending)

    for due_at, notification_ids in ids_by_due_time.items():
        set_email_due_at(notification_ids, due_at)
    next_times = {
        user_id: _queue_digest(digest, items) for user_id, items in items_by_user_id.items()
    }
    save_digest_schedules(next_times, digest.kind)
    return True


def _queue_digest(digest: _Digest, items: list[PendingEmail]) -> datetime:
    """Queue one user's email, and return when the next is allowed."""
    first = items[0]
    content = digest.build_content(sorted(items, key=lambda item: item.start_at))
    content.unsubscribe_url = build_unsubscribe_url(first.user_id, CATEGORY_BY_KIND[first.kind])
    queue_email(first.email, first.language, content, user_id=first.user_id, is_bulk=True)
    return digest.get_next_allowed_at(first)


def _build_invitation_content(items: Sequence[PendingEmail]) -> EmailContent:
    language = items[0].language
    subject = _ONE_INVITATION_SUBJECT if len(items) == 1 else _INVITATIONS_SUBJECT
    return EmailContent(
        subject=subject.format(language, partner=items[0].partner_name),
        paragraphs=[_INVITATIONS_TEXT.format(language)],
        cards=[build_experience_card(item) for item in items],
    )


def _get_next_invitation_digest_time(pending: PendingEmail) -> datetime:
    time_zone = get_city(pending.home_city_slug).zone_info
    tomorrow = get_now().astimezone(time_zone).date() + timedelta(days=1)
    return datetime.combine(tomorrow, INVITATION_DIGEST_TIME, time_zone)


def _build_request_content(items: Sequence[PendingEmail]) -> EmailContent:
    language = items[0].language
    counts = Counter((item.experience_id, item.kind) for item in items)
    cards = []
    for experience_id, item in {item.experience_id: item for item in items}.items():
        count_lines = [
            label.format(language, count=count)
            for kind, label in _REQUEST_COUNT_LABELS.items()
            if (count := counts[experience_id, kind])
        ]
        cards.append(build_experience_card(item, " · ".join(count_lines)))
    return EmailContent(
        subject=_REQUESTS_SUBJECT.format(language),
        paragraphs=[_REQUESTS_TEXT.format(language)],
        cards=cards,
    )


_IS_CURRENT = and_(IS_OPEN, User.status == UserStatus.VERIFIED)
_INVITATION_DIGEST = _Digest(
    DigestKind.INVITATIONS,
    INVITATION_DIGEST_KINDS,
    PENDING_EMAILS.add_columns(
        CreatorProfile.home_city_slug,
        and_(_IS_CURRENT, Invitation.state == InvitationState.SENT).label("is_relevant"),
    )
    .outerjoin(CreatorProfile, CreatorProfile.user_id == Notification.user_id)
    .outerjoin(
        Invitation,
        and_(
            Invitation.experience_id == Notification.experience_id,
            Invitation.creator_id == Notification.user_id,
        ),
    ),
    _build_invitation_content,
    _get_next_invitation_digest_time,
)
_REQUEST_DIGEST = _Digest(
    DigestKind.REQUESTS,
    REQUEST_DIGEST_KINDS,
    PENDING_EMAILS.add_columns(_IS_CURRENT.label("is_relevant")),
    _build_request_content,
    lambda _pending: get_now() + REQUEST_DIGEST_INTERVAL,
)
