from serata.http.access import CREATOR
from serata.http.router import Router
from serata.queries.experience_details import fetch_experience_detail, fetch_experience_details
from serata.queries.feed import fetch_feed, fetch_feed_summary
from serata.queries.own_requests import fetch_own_requests
from serata.schemas.discovery import (
    ExperienceDetail,
    ExperienceDetailList,
    FeedDetailsQuery,
    FeedFilter,
    FeedPage,
    FeedQuery,
    FeedSummary,
    OwnRequestPage,
    OwnRequestQuery,
)
from serata.services.sessions import CurrentUser

router = Router("discovery")


@router.get("/feed", CREATOR)
def get_feed(user: CurrentUser, query: FeedQuery) -> FeedPage:
    """List the open experiences that match or have invited the caller, soonest first."""
    return fetch_feed(user.id, query)


@router.get("/feed/summary", CREATOR)
def get_feed_summary(user: CurrentUser, query: FeedFilter) -> FeedSummary:
    """Return the caller's cities and the length of the filtered feed."""
    return fetch_feed_summary(user.id, query)


@router.get("/feed/details", CREATOR)
def list_feed_details(user: CurrentUser, query: FeedDetailsQuery) -> ExperienceDetailList:
    """Return the details behind a page of cards, for the app's offline cache."""
    experience_ids = [int(value) for value in query.ids.split(",")]
    return ExperienceDetailList(items=fetch_experience_details(user.id, experience_ids))


@router.get("/experiences/<id:experience_id>", CREATOR)
def get_experience_detail(user: CurrentUser, experience_id: int) -> ExperienceDetail:
    """Return an experience that is in the caller's feed or that they have requested."""
    return fetch_experience_detail(user.id, experience_id)


@router.get("/me/requests", CREATOR)
def list_own_requests(user: CurrentUser, query: OwnRequestQuery) -> OwnRequestPage:
    """List the caller's requests: upcoming ones soonest first, past ones latest first."""
    return fetch_own_requests(user.id, query)
