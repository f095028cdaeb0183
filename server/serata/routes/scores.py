from serata.http.access import CREATOR
from serata.http.router import Router
from serata.queries import scores
from serata.schemas.pagination import PageQuery
from serata.schemas.scores import OwnScore, RatingDetail, RatingPage
from serata.services.sessions import CurrentUser

router = Router("scores")


@router.get("/me/score", CREATOR)
def get_score(user: CurrentUser) -> OwnScore:
    """Return the caller's score and sub-scores."""
    return scores.fetch_score(user.id)


@router.get("/me/ratings", CREATOR)
def list_ratings(user: CurrentUser, query: PageQuery) -> RatingPage:
    """List the caller's past experiences with their ratings, latest first."""
    return scores.fetch_ratings(user.id, query)


@router.get("/requests/<id:request_id>/rating", CREATOR)
def get_rating(user: CurrentUser, request_id: int) -> RatingDetail:
    """Return one rating, its effect on the score, and its appeal."""
    return scores.fetch_rating(user.id, request_id)
