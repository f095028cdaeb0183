"""Members' reports of posts, and the moderators' decisions on them."""

from serata.database import db, lock_record
from serata.errors import ApiError, NotFoundError
from serata.models.community import CommunityPost, PostState
from serata.models.moderator_action import ModeratorActionKind
from serata.models.notification import NotificationKind
from serata.models.report import PostReport
from serata.schemas.reports import ReportBody
from serata.services.live_updates import publish_moderation_change
from serata.services.moderator_log import AlreadyHandledError, record_moderator_action
from serata.services.notifications import notify_users
from serata.services.posts import delete_post_content, resolve_post_reports

HIDING_REPORT_COUNT = 3


class OwnPostReportError(ApiError):
    code = "own_post_report"


def report_post(reporter_id: int, post_id: int, body: ReportBody) -> None:
    """Count one report per member, and hide the post at `HIDING_REPORT_COUNT`."""
    post = lock_record(CommunityPost, post_id)
    if post.state is PostState.DELETED:
        raise NotFoundError(f"post {post_id} is deleted")
    if post.author_id == reporter_id:
        raise OwnPostReportError(f"user {reporter_id} is the author of post {post_id}")
    primary_key = {"post_id": post_id, "reporter_id": reporter_id}
    if db.session.get(PostReport, primary_key):
        return

    db.session.add(PostReport(**primary_key, reason=body.reason, note=body.note))
    post.report_count += 1
    if post.state is PostState.VISIBLE and post.report_count >= HIDING_REPORT_COUNT:
        post.state = PostState.HIDDEN
        _notify_author(post, NotificationKind.POST_HIDDEN)
    publish_moderation_change()


def restore_post(moderator_id: int, post_id: int, reason: str) -> None:
    """Keep the post visible and dismiss its reports. Raises `AlreadyHandledError`."""
    post = _lock_reported_post(post_id)
    if post.state is PostState.HIDDEN:
        _notify_author(post, NotificationKind.POST_RESTORED, {"reason": reason})
    post.state = PostState.VISIBLE
    resolve_post_reports(post)
    record_moderator_action(
        moderator_id,
        ModeratorActionKind.RESTORE_POST,
        affected_user_id=post.author_id,
        reason=reason,
    )


def remove_post(moderator_id: int, post_id: int, reason: str) -> None:
    """Delete a reported post and tell its author `reason`. Raises `AlreadyHandledError`."""
    post = _lock_reported_post(post_id)
    delete_post_content(post)
    _notify_author(post, NotificationKind.POST_REMOVED, {"reason": reason})
    record_moderator_action(
        moderator_id,
        ModeratorActionKind.REMOVE_POST,
        affected_user_id=post.author_id,
        reason=reason,
    )


def _lock_reported_post(post_id: int) -> CommunityPost:
    post = lock_record(CommunityPost, post_id)
    if post.report_count == 0:
        raise AlreadyHandledError(f"post {post_id} has report_count=0")
    return post


def _notify_author(
    post: CommunityPost, kind: NotificationKind, params: dict[str, str] | None = None
) -> None:
    if post.author_id is not None:
        notify_users([post.author_id], kind, params=params)
