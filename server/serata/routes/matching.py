from serata.http.access import MODERATOR
from serata.http.router import Router
from serata.queries import matching
from serata.schemas.matching import (
    MatchingCreatorPage,
    MatchingCreatorQuery,
    MatchingExperience,
    MatchingExperiencePage,
    MatchingExperienceQuery,
    MatchingOverrideBody,
)
from serata.services import matching_override
from serata.services.sessions import CurrentUser

router = Router("matching")


@router.get("/moderation/matching", MODERATOR)
def list_matching_experiences(query: MatchingExperienceQuery) -> MatchingExperiencePage:
    """List the open experiences, soonest first."""
    return matching.fetch_matching_experiences(query)


@router.get("/moderation/matching/<id:experience_id>", MODERATOR)
def get_matching_experience(experience_id: int) -> MatchingExperience:
    """Return an open experience with its invitation and request counts."""
    return matching.fetch_matching_experience(experience_id)


@router.get("/moderation/matching/<id:experience_id>/creators", MODERATOR)
def list_matching_creators(experience_id: int, query: MatchingCreatorQuery) -> MatchingCreatorPage:
    """List the matched, invited and excluded creators, or with `search` any verified creator."""
    return matching.fetch_matching_creators(experience_id, query)


@router.post("/moderation/matching/<id:experience_id>/invitations", MODERATOR)
def invite_creator(user: CurrentUser, experience_id: int, json: MatchingOverrideBody) -> None:
    """Invite a creator outside the matching rule and the daily cap."""
    matching_override.invite_creator(user.id, experience_id, json.creator_id, json.reason)


@router.post("/moderation/matching/<id:experience_id>/exclusions", MODERATOR)
def exclude_creator(user: CurrentUser, experience_id: int, json: MatchingOverrideBody) -> None:
    """Exclude a creator from an experience."""
    matching_override.exclude_creator(user.id, experience_id, json.creator_id, json.reason)


@router.post("/moderation/matching/<id:experience_id>/run", MODERATOR)
def run_matching(user: CurrentUser, experience_id: int) -> None:
    """Run matching for an experience now."""
    matching_override.schedule_matching(user.id, experience_id)
