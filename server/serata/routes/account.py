from serata.http.access import ANY_USER
from serata.http.router import Router
from serata.queries.account import fetch_me
from serata.schemas.account import Me
from serata.services.sessions import CurrentUser

router = Router("account")


@router.get("/me", ANY_USER)
def get_me(user: CurrentUser) -> Me:
    """Return the caller's account."""
    return fetch_me(user.id)
