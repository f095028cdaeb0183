from serata.http.access import PARTNER_MANAGER
from serata.http.router import Router
from serata.queries.dashboard import fetch_dashboard_page, fetch_dashboard_summary
from serata.schemas.dashboard import DashboardPage, DashboardQuery, DashboardSummary
from serata.services.sessions import CurrentUser

router = Router("dashboard")


@router.get("/partner/dashboard", PARTNER_MANAGER)
def list_dashboard_experiences(user: CurrentUser, query: DashboardQuery) -> DashboardPage:
    """List one group of the partner's experiences, with their counts."""
    return fetch_dashboard_page(user.partner_id, query)


@router.get("/partner/dashboard/summary", PARTNER_MANAGER)
def get_dashboard_summary(user: CurrentUser) -> DashboardSummary:
    """Count each group, and the requests that await an answer."""
    return fetch_dashboard_summary(user.partner_id)
