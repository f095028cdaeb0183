from serata.http import rate_limits
from serata.http.access import COMMUNITY_MEMBER, CREATOR, MODERATOR
from serata.http.router import Router
from serata.queries.reports import fetch_reported_experiences, fetch_reported_posts
from serata.schemas.pagination import PageQuery
from serata.schemas.reports import (
    ReportBody,
    ReportDecisionBody,
    ReportedExperiencePage,
    ReportedPostPage,
)
from serata.services import experience_reports, post_reports
from serata.services.sessions import CurrentUser

router = Router("reports")


@router.post("/community/posts/<id:post_id>/reports", COMMUNITY_MEMBER)
@rate_limits.limit_reports
def report_post(user: CurrentUser, post_id: int, json: ReportBody) -> None:
    """Report a post. The third member's report hides it."""
    post_reports.report_post(user.id, post_id, json)


@router.get("/moderation/reported-posts", MODERATOR)
def list_reported_posts(query: PageQuery) -> ReportedPostPage:
    """List the posts with unresolved reports, most reported first."""
    return fetch_reported_posts(query)


@router.post("/moderation/reported-posts/<id:post_id>/restore", MODERATOR)
def restore_post(user: CurrentUser, post_id: int, json: ReportDecisionBody) -> None:
    """Dismiss a post's reports and make it visible."""
    post_reports.restore_post(user.id, post_id, json.reason)


@router.post("/moderation/reported-posts/<id:post_id>/remove", MODERATOR)
def remove_post(user: CurrentUser, post_id: int, json: ReportDecisionBody) -> None:
    """Delete a reported post."""
    post_reports.remove_post(user.id, post_id, json.reason)


@router.post("/experiences/<id:experience_id>/reports", CREATOR)
@rate_limits.limit_reports
def report_experience(user: CurrentUser, experience_id: int, json: ReportBody) -> None:
    """Report an experience to the moderators."""
    experience_reports.report_experience(user.id, experience_id, json)


@router.get("/moderation/reported-experiences", MODERATOR)
def list_reported_experiences(query: PageQuery) -> ReportedExperiencePage:
    """List the experiences with unresolved reports, soonest first."""
    return fetch_reported_experiences(query)


@router.post("/moderation/reported-experiences/<id:experience_id>/restore", MODERATOR)
def restore_experience(user: CurrentUser, experience_id: int, json: ReportDecisionBody) -> None:
    """Dismiss an experience's reports."""
    experience_reports.restore_experience(user.id, experience_id, json.reason)


@router.post("/moderation/reported-experiences/<id:experience_id>/remove", MODERATOR)
def remove_experience(user: CurrentUser, experience_id: int, json: ReportDecisionBody) -> None:
    """Cancel a reported experience."""
    experience_reports.remove_experience(user.id, experience_id, json.reason)
