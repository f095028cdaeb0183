import pytest

from serata.models.partner import MemberRole
from serata.models.user import UserStatus
from tests.support.client import get_error, get_user_id
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_partner, create_partner_member

MEMBER_ROUTES = [
    ("PUT", "/partner/staff/{}", {"role": "door_staff"}),
    ("DELETE", "/partner/staff/{}", None),
    ("POST", "/partner/staff/{}/ownership", None),
]


@pytest.fixture
def manager(partner):
    return create_partner_member(partner, MemberRole.MANAGER)


def list_roles(member_client):
    return [member["role"] for member in member_client.get("/partner/staff").json["members"]]


def test_staff_list_holds_only_the_partners_members(owner, manager):
    create_partner_member(create_partner(), MemberRole.DOOR_STAFF)

    assert list_roles(owner) == ["owner", "manager"]


def test_owner_changes_a_members_role(owner, manager):
    owner.put(f"/partner/staff/{manager.id}", {"role": "door_staff"})

    assert list_roles(owner) == ["owner", "door_staff"]


def test_removed_member_returns_to_onboarding_at_once(client, owner, manager):
    manager_client = client.sign_in(manager)

    owner.delete(f"/partner/staff/{manager.id}")

    account = manager_client.get("/me").json
    assert (account["status"], account["memberRole"]) == ("pending", None)


def test_removal_does_not_lift_a_suspension(partner, owner):
    member = create_partner_member(partner, MemberRole.MANAGER, UserStatus.SUSPENDED)

    owner.delete(f"/partner/staff/{member.id}")

    assert member.status is UserStatus.SUSPENDED


def test_transfer_makes_the_previous_owner_a_manager(client, owner, manager):
    owner.post(f"/partner/staff/{manager.id}/ownership")

    assert list_roles(client.sign_in(manager)) == ["manager", "owner"]


def test_transfer_to_a_suspended_member_is_refused(partner, owner):
    member = create_partner_member(partner, MemberRole.MANAGER, UserStatus.SUSPENDED)

    response = owner.post(f"/partner/staff/{member.id}/ownership")

    assert get_error(response) == (422, "member_unavailable")


def test_parallel_transfers_leave_one_owner(partner, owner):
    member_ids = [create_partner_member(partner, MemberRole.MANAGER).id for _ in range(4)]
    paths = [f"/partner/staff/{member_id}/ownership" for member_id in member_ids]

    responses = run_in_parallel([lambda path=path: owner.post(path) for path in paths])

    assert sorted(response.status_code for response in responses) == [204, 403, 403, 403]


@pytest.mark.parametrize(("method", "path", "body"), MEMBER_ROUTES)
def test_owner_cannot_change_their_own_membership(partner, owner, method, path, body):
    response = owner.send_request(method, path.format(get_user_id(partner)), json=body)

    assert get_error(response) == (422, "owner_membership")


@pytest.mark.parametrize(("method", "path", "body"), MEMBER_ROUTES)
def test_another_partners_member_is_not_found(client, manager, method, path, body):
    other_owner = client.sign_in(create_partner())

    response = other_owner.send_request(method, path.format(manager.id), json=body)

    assert get_error(response) == (404, "not_found")
