"""Community posts, and the blocks between their authors."""

from sqlalchemy import bindparam, delete, exists, select, update
from sqlalchemy.dialects.mysql import insert

from serata.database import db, execute_statement, lock_record
from serata.errors import ForbiddenError, NotFoundError
from serata.models.community import CommunityPost, MemberBlock, PostState
from serata.models.creator import CreatorProfile
from serata.models.report import PostReport
from serata.models.user import User, UserStatus
from serata.runtime import get_now
from serata.schemas.community import PostBody
from serata.services.content_policy import refuse_payment_offer
from serata.services.live_updates import publish_moderation_change
from serata.services.uploads import require_own_uploads

_ANONYMIZE_POSTS = (
    update(CommunityPost)
    .where(CommunityPost.author_id == bindparam("user_id"))
    .values(author_id=None, photo_name=None)
)


def create_post(author_id: int, body: PostBody) -> int:
    """Publish a post and return its id, or the id of the post with the same `idempotency_key`."""
    refuse_payment_offer(body.text, field="text")
    if body.photo_id:
        require_own_uploads(author_id, [body.photo_id], field="photoId")
    unique_key = {"author_id": author_id, "idempotency_key": body.idempotency_key}
    execute_statement(
        insert(CommunityPost)
        .values(**unique_key, text=body.text, photo_name=body.photo_id)
        .on_duplicate_key_update(id=CommunityPost.id)
    )
    # The insert's foreign key has waited for any deletion or suspension of the author.
    post_id = db.session.scalar(
        select(CommunityPost.id)
        .filter_by(**unique_key)
        .join(User, User.id == CommunityPost.author_id)
        .where(User.status == UserStatus.VERIFIED)
    )
    if post_id is None:
        raise ForbiddenError(f"user {author_id} is no longer verified")
    return post_id


def delete_own_post(author_id: int, post_id: int) -> None:
    post = lock_record(CommunityPost, post_id)
    if post.author_id != author_id:
        raise NotFoundError(f"user {author_id} is not the author of post {post_id}")
    if post.report_count:
        publish_moderation_change()
    delete_post_content(post)


def delete_post_content(post: CommunityPost) -> None:
    """Clear the text and photo of `post`, and resolve its reports. Requires a lock on `post`."""
    resolve_post_reports(post)
    post.state = PostState.DELETED
    post.text = ""
    post.photo_name = None


def resolve_post_reports(post: CommunityPost) -> None:
    """Stop counting the reports that `post` has so far. Requires a lock on `post`."""
    execute_statement(
        update(PostReport)
        .where(PostReport.post_id == post.id, PostReport.resolved_at.is_(None))
        .values(resolved_at=get_now())
    )
    post.report_count = 0


def anonymize_posts(author_id: int) -> None:
    """Detach the posts of `author_id` from their account and from their photos."""
    execute_statement(_ANONYMIZE_POSTS, {"user_id": author_id})


def block_member(blocker_id: int, blocked_id: int) -> None:
    """Raises `NotFoundError` unless `blocked_id` is another creator who has posted."""
    has_posted = exists().where(
        CommunityPost.author_id == blocked_id, CreatorProfile.user_id == CommunityPost.author_id
    )
    if blocked_id == blocker_id or not db.session.scalar(select(has_posted)):
        raise NotFoundError(f"user {blocked_id} is not another creator with a post")
    execute_statement(
        insert(MemberBlock)
        .values(blocker_id=blocker_id, blocked_id=blocked_id)
        .on_duplicate_key_update(blocked_id=blocked_id)
    )


def unblock_member(blocker_id: int, blocked_id: int) -> None:
    execute_statement(delete(MemberBlock).filter_by(blocker_id=blocker_id, blocked_id=blocked_id))
