"""Factories of posts, reports and tickets."""

import uuid

from sqlalchemy import select

from serata.database import db
from serata.models.community import CommunityPost
from serata.models.moderator_action import ModeratorAction
from serata.models.notification import Notification
from serata.models.report import ExperienceReport, PostReport, ReportReason
from serata.models.ticket import Ticket
from tests.support.client import get_user_id
from tests.support.factories import create_creator, save_record


def create_post(author=None, *, report_count=0, **columns):
    """Store a post, with `report_count` reports by new creators."""
    defaults = {"idempotency_key": str(uuid.uuid4()), "text": "Light is best before sunset."}
    author_id = get_user_id(author or create_creator())
    post = CommunityPost(author_id=author_id, report_count=report_count, **defaults | columns)
    save_record(post)
    for _ in range(report_count):
        save_record(PostReport(post_id=post.id, **_build_report_columns()))
    return post


def create_experience_report(experience):
    return save_record(ExperienceReport(experience_id=experience.id, **_build_report_columns()))


def create_ticket(author=None, **columns):
    defaults = {"idempotency_key": str(uuid.uuid4()), "subject": "My city", "body": "I moved."}
    user_id = get_user_id(author or create_creator())
    return save_record(Ticket(user_id=user_id, **defaults | columns))


def list_moderator_actions():
    """Return `(moderator_id, kind, reason)` of each logged action, oldest first."""
    statement = select(ModeratorAction.moderator_id, ModeratorAction.kind, ModeratorAction.reason)
    return [tuple(row) for row in db.session.execute(statement.order_by(ModeratorAction.id))]


def list_notifications(account):
    """Return `(kind, params)` of each notification of `account`, oldest first."""
    statement = select(Notification.kind, Notification.params).filter_by(
        user_id=get_user_id(account)
    )
    return [tuple(row) for row in db.session.execute(statement.order_by(Notification.id))]


def _build_report_columns():
    return {"reporter_id": create_creator().user_id, "reason": ReportReason.SPAM, "note": ""}
