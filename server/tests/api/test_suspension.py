from datetime import timedelta
from functools import partial

import pytest

from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState
from serata.models.partner import MemberRole
from serata.models.user import UserRole, UserStatus
from serata.services.experiences import publish_experience
from serata.services.suspension import OwnerSuspendedError
from tests.support.client import get_error, get_user_id
from tests.support.community_factories import list_moderator_actions, list_notifications
from tests.support.concurrency import run_in_parallel
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_moderator,
    create_partner,
    create_partner_member,
    create_request,
    create_user,
)

DECISION = {"reason": "Repeated no-shows."}


def change_status(client, account, action):
    path = f"/moderation/members/{get_user_id(account)}/{action}"
    return client.sign_in(create_moderator()).post(path, DECISION)


def test_a_suspension_applies_at_once_and_gives_its_reason(client):
    creator = create_creator()
    caller = client.sign_in(creator)

    change_status(client, creator, "suspend")

    me = caller.get("/me").json
    assert (me["status"], me["statusReason"]) == ("suspended", DECISION["reason"])
    assert caller.get("/community/posts").status_code == 403
    assert list_notifications(creator) == [("account_suspended", DECISION)]


def test_suspending_a_creator_withdraws_only_upcoming_requests(client):
    creator = create_creator()
    upcoming, past = (
        create_experience(start_at=NOW + timedelta(hours=hours)) for hours in (2, -30)
    )
    requests = [
        create_request(experience, creator, state=AccessRequestState.CONFIRMED)
        for experience in (upcoming, past)
    ]

    change_status(client, creator, "suspend")

    assert [request.state for request in requests] == ["withdrawn", "confirmed"]
    assert upcoming.confirmed_count == 0


def test_suspending_an_owner_cancels_upcoming_experiences(client):
    partner = create_partner()
    experience = create_experience(partner)

    change_status(client, partner, "suspend")

    assert experience.state is ExperienceState.CANCELLED


def test_nothing_is_published_while_the_owner_is_suspended(client):
    partner = create_partner()
    draft = create_experience(partner, state=ExperienceState.DRAFT)
    change_status(client, partner, "suspend")

    with pytest.raises(OwnerSuspendedError):
        publish_experience(draft)


def test_suspending_a_manager_leaves_the_experiences(client):
    partner = create_partner()
    experience, manager = (
        create_experience(partner),
        create_partner_member(partner, MemberRole.MANAGER),
    )

    change_status(client, manager, "suspend")

    assert (manager.status, experience.state) == ("suspended", "published")


@pytest.mark.parametrize(
    ("role", "status"),
    [("moderator", "verified"), ("creator", "pending"), ("partner", "rejected")],
)
def test_only_a_verified_creator_or_partner_can_be_suspended(client, role, status):
    response = change_status(client, create_user(UserRole(role), UserStatus(status)), "suspend")

    assert get_error(response) == (422, "member_not_suspendable")


def test_reinstating_restores_access_and_clears_the_reason(client):
    creator = create_creator()
    change_status(client, creator, "suspend")

    change_status(client, creator, "reinstate")

    me = client.sign_in(creator).get("/me").json
    assert (me["status"], me["statusReason"]) == ("verified", None)
    assert list_notifications(creator)[-1] == ("account_reinstated", DECISION)


def test_reinstated_staff_without_a_partner_are_pending(client):
    former_staff = create_user(UserRole.PARTNER, UserStatus.SUSPENDED)

    change_status(client, former_staff, "reinstate")

    assert former_staff.status is UserStatus.PENDING


@pytest.mark.parametrize(
    ("action", "status"), [("suspend", UserStatus.VERIFIED), ("reinstate", UserStatus.SUSPENDED)]
)
def test_parallel_decisions_have_one_outcome(client, action, status):
    creator = create_creator(status=status)
    create_request(create_experience(), creator)
    path = f"/moderation/members/{creator.user_id}/{action}"
    actions = [partial(client.sign_in(create_moderator()).post, path, DECISION) for _ in range(5)]

    responses = run_in_parallel(actions)

    refusals = [get_error(response) for response in responses if response.status_code != 204]
    assert refusals == [(422, "already_handled")] * 4
    assert len(list_moderator_actions()) == 1
