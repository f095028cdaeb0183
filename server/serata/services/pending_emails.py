"""Notifications that await their email, with what single emails and digests both show of them."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from babel.dates import format_datetime
from sqlalchemy import Row, and_, select, update

from serata.database import execute_statement
from serata.models.experience import Experience
from serata.models.notification import Notification
from serata.models.partner import Partner
from serata.models.user import Language, User, UserStatus
from serata.schemas.email import EmailCard, LocalizedText
from serata.services.cities import get_city
from serata.services.notification_policy import IS_CATEGORY_ENABLED

PendingEmail = Row[*tuple[Any, ...]]

PENDING_EMAILS = (
    select(
        Notification.id,
        Notification.user_id,
        Notification.kind,
        Notification.params,
        and_(IS_CATEGORY_ENABLED, User.status != UserStatus.DELETED).label("is_deliverable"),
        User.email,
        User.language,
        Experience.id.label("experience_id"),
        Experience.title,
        Experience.city_slug,
        Experience.start_at,
        Experience.end_at,
        Partner.name.label("partner_name"),
    )
    .join_from(Notification, User)
    .outerjoin(Experience, Experience.id == Notification.experience_id)
    .outerjoin(Partner, Partner.id == Experience.partner_id)
)

_DATE_TIME_PATTERN = LocalizedText(en="EEEE d MMMM 'at' HH:mm", ro="EEEE, d MMMM, 'la' HH:mm")
_DATE_PATTERN = LocalizedText(en="EEEE d MMMM", ro="EEEE, d MMMM")


def set_email_due_at(notification_ids: Sequence[int], due_at: datetime | None) -> None:
    statement = update(Notification).where(Notification.id.in_(notification_ids))
    execute_statement(statement.values(email_due_at=due_at))


def format_local_time(time: datetime, city_slug: str, language: Language) -> str:
    """Return "Friday 15 January at 19:30" in the time zone of `city_slug`."""
    pattern = _DATE_TIME_PATTERN.format(language)
    return format_datetime(time, pattern, get_city(city_slug).zone_info, language)


def build_experience_card(pending: PendingEmail, *extra_lines: str) -> EmailCard:
    city = get_city(pending.city_slug)
    start_at = pending.start_at.astimezone(city.zone_info)
    end_at = pending.end_at.astimezone(city.zone_info)
    pattern = _DATE_PATTERN.format(pending.language)
    date = format_datetime(start_at, pattern, city.zone_info, pending.language)
    schedule = f"{date[0].upper()}{date[1:]} · {start_at:%H:%M}–{end_at:%H:%M}"
    lines = [schedule, f"{pending.partner_name} · {city.name}", *extra_lines]
    return EmailCard(title=pending.title, lines=lines)
