"""Every route against every kind of caller that its declared access must refuse."""

import itertools

import pytest
from flask import url_for

from serata.app import load_routers
from serata.http.access import PUBLIC
from serata.models.partner import MemberRole
from serata.models.user import UserRole, UserStatus
from tests.support.factories import create_partner, create_partner_member, create_user

ACCESS_BY_ENDPOINT = {
    endpoint: access
    for router in load_routers()
    for endpoint, access in router.access_by_endpoint.items()
}
STATUSES = ["pending", "verified", "rejected", "suspended"]
KINDS = ["creator", "moderator", "partner", "owner", "manager", "door_staff"]
PARTNER_KINDS = KINDS[2:]

# The callers that each access admits, written out apart from the code under test.
EXPECTED_CALLERS = {
    "any_user": (KINDS, STATUSES),
    "active_user": (KINDS, ["pending", "verified", "rejected"]),
    "creator_applicant": (["creator"], ["pending", "rejected"]),
    "partner_applicant": (PARTNER_KINDS, ["pending", "rejected"]),
    "creator": (["creator"], ["verified"]),
    "moderator": (["moderator"], ["verified"]),
    "community_member": (["creator", "moderator"], ["verified"]),
    "partner_staff": (["owner", "manager", "door_staff"], ["verified"]),
    "partner_manager": (["owner", "manager"], ["verified"]),
    "partner_owner": (["owner"], ["verified"]),
}


def create_caller(kind, status):
    if kind in list(UserRole):
        return create_user(UserRole(kind), UserStatus(status))
    return create_partner_member(create_partner(), MemberRole(kind), UserStatus(status))


def list_protected_routes(app):
    for rule in app.url_map.iter_rules():
        access = ACCESS_BY_ENDPOINT[rule.endpoint]
        if access is not PUBLIC:
            (method,) = rule.methods - {"HEAD", "OPTIONS"}
            with app.test_request_context():
                path = url_for(rule.endpoint, **dict.fromkeys(rule.arguments, 1))
            yield method, path, access


def collect_statuses(client, routes):
    return {
        (method, path): client.send_request(method, path).status_code for method, path in routes
    }


def test_every_route_declares_its_access(app):
    assert {rule.endpoint for rule in app.url_map.iter_rules()} == set(ACCESS_BY_ENDPOINT)


def test_protected_routes_return_401_without_a_token(app, client):
    routes = [(method, path) for method, path, _ in list_protected_routes(app)]

    assert collect_statuses(client, routes) == dict.fromkeys(routes, 401)


@pytest.mark.parametrize("kind", KINDS)
def test_protected_routes_return_401_for_a_deleted_user(app, client, kind):
    routes = [(method, path) for method, path, _ in list_protected_routes(app)]
    caller = client.sign_in(create_caller(kind, "deleted"))

    assert collect_statuses(caller, routes) == dict.fromkeys(routes, 401)


@pytest.mark.parametrize(("kind", "status"), list(itertools.product(KINDS, STATUSES)))
def test_routes_return_403_outside_their_access(app, client, kind, status):
    routes = [
        (method, path)
        for method, path, access in list_protected_routes(app)
        if (kind, status) not in itertools.product(*EXPECTED_CALLERS[access.name])
    ]
    caller = client.sign_in(create_caller(kind, status))

    assert collect_statuses(caller, routes) == dict.fromkeys(routes, 403)
