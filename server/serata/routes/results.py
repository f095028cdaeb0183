from serata.http.access import PARTNER_MANAGER
from serata.http.router import Router
from serata.queries.results import fetch_experience_results, fetch_results
from serata.schemas.results import Results, ResultsExportQuery, ResultsFile, ResultsQuery
from serata.services.results_csv import render_results_csv
from serata.services.sessions import CurrentUser

router = Router("results")


@router.get("/partner/results", PARTNER_MANAGER)
def get_results(user: CurrentUser, query: ResultsQuery) -> Results:
    """Total the funnel over a period."""
    return fetch_results(user.partner_id, query)


@router.get("/partner/results/export", PARTNER_MANAGER)
def export_results(user: CurrentUser, query: ResultsExportQuery) -> ResultsFile:
    """Render a period as CSV, with one row for each experience."""
    results = fetch_experience_results(user.partner_id, query)
    return ResultsFile(
        name=f"serata-{query.from_date}-{query.to_date}.csv",
        mime_type="text/csv",
        content=render_results_csv(results, query.language),
    )
