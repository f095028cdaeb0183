"""The moderators' daily email about their queues."""

from datetime import timedelta

from sqlalchemy import select

from serata.database import execute_statement
from serata.models.notification import DigestKind
from serata.models.user import Language, User, UserRole, UserStatus
from serata.runtime import get_now
from serata.schemas.email import EmailCard, EmailContent, LocalizedText
from serata.schemas.moderation import QueueCounts
from serata.services.digest_schedules import lock_digest_schedules, save_digest_schedules
from serata.services.mail import queue_email
from serata.services.notification_policy import NotificationCategory
from serata.services.unsubscribe import build_unsubscribe_url

SUMMARY_INTERVAL = timedelta(days=1)

_SUBJECT = LocalizedText(en="Today's moderation queues", ro="Ce ai de moderat azi")
_TEXT = LocalizedText(
    en="Members are waiting for a decision. Open the app to review these items.",
    ro="Membrii așteaptă o decizie. Deschide aplicația ca să vezi cazurile.",
)
_CARD_TITLE = LocalizedText(en="Waiting: {count}", ro="În așteptare: {count}")
_QUEUE_LABELS = {
    "verifications": LocalizedText(en="Verifications", ro="Verificări"),
    "posts": LocalizedText(en="Reported posts", ro="Postări raportate"),
    "experiences": LocalizedText(en="Reported experiences", ro="Experiențe raportate"),
    "appeals": LocalizedText(en="Appeals", ro="Contestații"),
    "tickets": LocalizedText(en="Tickets", ro="Solicitări"),
}
_RECIPIENTS = select(User.id, User.email, User.language).where(
    User.role == UserRole.MODERATOR, User.status == UserStatus.VERIFIED, User.notify_reminders
)


def queue_summaries(queue_counts: QueueCounts) -> None:
    """Email each moderator who had no summary in the last day, unless every queue is empty."""
    counts = {queue: count for queue, count in queue_counts if count}
    if not counts:
        return
    moderators = execute_statement(_RECIPIENTS).all()
    allowed_times = lock_digest_schedules([row.id for row in moderators], DigestKind.MODERATION)
    now = get_now()
    recipients = [row for row in moderators if allowed_times[row.id] <= now]
    for row in recipients:
        content = _build_content(counts, row.language)
        content.unsubscribe_url = build_unsubscribe_url(row.id, NotificationCategory.REMINDERS)
        queue_email(row.email, row.language, content, user_id=row.id, is_bulk=True)
    next_times = {row.id: now + SUMMARY_INTERVAL for row in recipients}
    save_digest_schedules(next_times, DigestKind.MODERATION)


def _build_content(counts: dict[str, int], language: Language) -> EmailContent:
    card = EmailCard(
        title=_CARD_TITLE.format(language, count=sum(counts.values())),
        lines=[
            f"{_QUEUE_LABELS[name].format(language)}: {count}" for name, count in counts.items()
        ],
    )
    return EmailContent(
        subject=_SUBJECT.format(language), paragraphs=[_TEXT.format(language)], cards=[card]
    )
