from serata.http import rate_limits
from serata.http.access import COMMUNITY_MEMBER, CREATOR
from serata.http.router import Router
from serata.queries.community import fetch_blocked_members, fetch_posts
from serata.schemas.community import BlockedMemberPage, PostBody, PostPage, PostReceipt
from serata.schemas.pagination import PageQuery
from serata.services import posts
from serata.services.sessions import CurrentUser

router = Router("community")


@router.get("/community/posts", COMMUNITY_MEMBER)
def list_posts(user: CurrentUser, query: PageQuery) -> PostPage:
    """List the visible posts, newest first."""
    return fetch_posts(user, query)


@router.post("/community/posts", COMMUNITY_MEMBER)
@rate_limits.limit_posts
def create_post(user: CurrentUser, json: PostBody) -> PostReceipt:
    """Publish a post."""
    return PostReceipt(id=posts.create_post(user.id, json))


@router.delete("/community/posts/<id:post_id>", COMMUNITY_MEMBER)
def delete_post(user: CurrentUser, post_id: int) -> None:
    """Delete one of the caller's posts."""
    posts.delete_own_post(user.id, post_id)


@router.get("/community/blocks", CREATOR)
def list_blocked_members(user: CurrentUser, query: PageQuery) -> BlockedMemberPage:
    """List the members whom the caller has blocked, by name."""
    return fetch_blocked_members(user.id, query)


@router.put("/community/blocks/<id:member_id>", CREATOR)
def block_member(user: CurrentUser, member_id: int) -> None:
    """Hide the posts of the caller and a member from each other."""
    posts.block_member(user.id, member_id)


@router.delete("/community/blocks/<id:member_id>", CREATOR)
def unblock_member(user: CurrentUser, member_id: int) -> None:
    """Lift the caller's block of a member."""
    posts.unblock_member(user.id, member_id)
