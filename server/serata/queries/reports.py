"""The moderators' queues of reported posts and experiences."""

from collections import Counter, defaultdict
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from serata.database import execute_statement
from serata.models.community import CommunityPost, PostState
from serata.models.effective_columns import COVER_NAME
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience, get_current_state
from serata.models.partner import Partner
from serata.models.report import ExperienceReport, PostReport, Report
from serata.queries.community import POST_CONTENT, build_post_fields
from serata.queries.pagination import AnyRow, PagedStatement
from serata.runtime import get_now
from serata.schemas.images import build_optional_image
from serata.schemas.pagination import PageQuery
from serata.schemas.reports import (
    ReportedExperience,
    ReportedExperiencePage,
    ReportedPost,
    ReportedPostPage,
    ReportReasonCount,
    ReportSummary,
)
from serata.services.cities import get_city

MAX_NOTE_COUNT = 5

_REPORTED_POSTS = PagedStatement(
    POST_CONTENT.add_columns(CommunityPost.state, CommunityPost.report_count).where(
        CommunityPost.report_count > 0
    ),
    CommunityPost.report_count,
    CommunityPost.id,
    descending=True,
)

_REPORTED_EXPERIENCES = PagedStatement(
    select(
        Experience.id,
        Experience.state,
        Experience.title,
        Experience.description,
        Experience.included,
        Experience.rules,
        Experience.hashtags,
        Experience.start_at,
        Experience.city_slug,
        Experience.confirmed_count,
        Partner.name.label("partner_name"),
        COVER_NAME,
    )
    .join_from(Experience, Partner)
    .where(
        Experience.id.in_(
            select(ExperienceReport.experience_id).where(ExperienceReport.resolved_at.is_(None))
        )
    ),
    Experience.start_at,
    Experience.id,
)


def fetch_reported_posts(query: PageQuery) -> ReportedPostPage:
    rows, next_cursor = _REPORTED_POSTS.fetch_page(query)
    summaries = _fetch_summaries(PostReport, PostReport.post_id, rows)
    items = [
        ReportedPost(
            **build_post_fields(row),
            is_hidden=row.state is PostState.HIDDEN,
            reports=summaries[row.id],
        )
        for row in rows
        if row.id in summaries
    ]
    return ReportedPostPage(items=items, next_cursor=next_cursor)


def fetch_reported_experiences(query: PageQuery) -> ReportedExperiencePage:
    rows, next_cursor = _REPORTED_EXPERIENCES.fetch_page(query)
    summaries = _fetch_summaries(ExperienceReport, ExperienceReport.experience_id, rows)
    items = [_build_experience(row, summaries[row.id]) for row in rows if row.id in summaries]
    return ReportedExperiencePage(items=items, next_cursor=next_cursor)


def _fetch_summaries(
    model: type[Report], item_id: InstrumentedAttribute[int], items: Sequence[AnyRow]
) -> dict[int, ReportSummary]:
    """Summarize the unresolved reports by item id, omitting items resolved since they were read."""
    statement = (
        select(item_id.label("item_id"), model.reason, model.note, model.created_at)
        .where(item_id.in_([item.id for item in items]), model.resolved_at.is_(None))
        .order_by(model.created_at, model.reporter_id)
    )
    reports_by_item_id = defaultdict(list)
    for report in execute_statement(statement):
        reports_by_item_id[report.item_id].append(report)
    return {key: _build_summary(reports) for key, reports in reports_by_item_id.items()}


def _build_summary(reports: Sequence[AnyRow]) -> ReportSummary:
    reason_counts = Counter(report.reason for report in reports).most_common()
    return ReportSummary(
        count=len(reports),
        first_reported_at=reports[0].created_at,
        reasons=[ReportReasonCount(reason=reason, count=count) for reason, count in reason_counts],
        notes=[report.note for report in reports if report.note][:MAX_NOTE_COUNT],
    )


def _build_experience(row: AnyRow, reports: ReportSummary) -> ReportedExperience:
    return ReportedExperience(
        id=row.id,
        title=row.title,
        partner_name=row.partner_name,
        cover=build_optional_image(row.cover_name),
        description=row.description,
        included=row.included,
        rules=row.rules,
        hashtags=row.hashtags,
        start_at=row.start_at,
        time_zone=get_city(row.city_slug).time_zone,
        confirmed_count=row.confirmed_count,
        can_remove=get_current_state(row.state, row.start_at, get_now()) in OPEN_EXPERIENCE_STATES,
        reports=reports,
    )
