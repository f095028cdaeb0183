from serata.http.access import CREATOR, CREATOR_APPLICANT, PARTNER_APPLICANT, PARTNER_MANAGER
from serata.http.router import Router
from serata.queries.account import fetch_me
from serata.schemas.account import Me
from serata.schemas.profile import (
    ApplicationBody,
    OnboardingBody,
    PartnerBody,
    PreferencesBody,
    ProfileBody,
)
from serata.services import creator_profiles, partner_profiles
from serata.services.sessions import CurrentUser

router = Router("profile")


@router.put("/me/application", CREATOR_APPLICANT)
def submit_application(user: CurrentUser, json: ApplicationBody) -> Me:
    """Submit, edit or resubmit a creator's application."""
    creator_profiles.submit_application(user.id, json)
    return fetch_me(user.id)


@router.put("/me/profile", CREATOR)
def update_profile(user: CurrentUser, json: ProfileBody) -> Me:
    """Edit the profile. A changed handle or follower count awaits a moderator."""
    creator_profiles.update_profile(user.id, json)
    return fetch_me(user.id)


@router.put("/me/preferences", CREATOR)
def update_preferences(user: CurrentUser, json: PreferencesBody) -> Me:
    """Set the interests, extra cities and availability that decide what matches."""
    creator_profiles.update_preferences(user.id, json)
    return fetch_me(user.id)


@router.put("/me/onboarding", PARTNER_APPLICANT)
def submit_onboarding(user: CurrentUser, json: OnboardingBody) -> Me:
    """Submit, edit or resubmit a venue or a brand."""
    partner_profiles.submit_onboarding(user.id, json)
    return fetch_me(user.id)


@router.put("/me/partner", PARTNER_MANAGER)
def update_partner(user: CurrentUser, json: PartnerBody) -> Me:
    """Edit the venue or brand. A changed name awaits a moderator."""
    partner_profiles.update_partner(user, json)
    return fetch_me(user.id)
