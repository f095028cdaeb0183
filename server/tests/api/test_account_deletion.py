import uuid
from datetime import timedelta

import pytest

from serata.database import db
from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState
from serata.models.partner import MemberRole
from serata.models.user import UserRole, UserStatus
from tests.support.accounts import create_applicant, submit_application, submit_onboarding
from tests.support.factories import (
    NOW,
    PASSWORD,
    create_creator,
    create_experience,
    create_moderator,
    create_partner,
    create_partner_member,
    create_request,
    create_user,
    list_notification_kinds,
)


@pytest.mark.parametrize("role", list(UserRole))
@pytest.mark.parametrize("status", ["pending", "verified", "rejected", "suspended"])
def test_deletion_revokes_every_token_and_sign_in_reports_it(client, role, status):
    user = create_user(role, UserStatus(status))
    phone, tablet = client.sign_in(user), client.sign_in(user)

    assert phone.delete("/me").status_code == 204

    login = client.post("/auth/login", {"email": user.email, "password": PASSWORD})
    assert tablet.get("/me").status_code == 401
    assert login.json["code"] == "account_deleted"


@pytest.mark.parametrize("state", ["requested", "waitlisted", "confirmed"])
def test_deletion_withdraws_an_open_request_even_after_the_deadline(client, state):
    creator = create_creator()
    experience = create_experience(start_at=NOW + timedelta(hours=2))
    request = create_request(experience, creator, state=AccessRequestState(state))

    client.sign_in(creator).delete("/me")

    assert request.state is AccessRequestState.WITHDRAWN
    assert (experience.confirmed_count, experience.waitlist_count) == (0, 0)


def test_deletion_anonymizes_posts(client):
    author = client.sign_in(create_creator())
    author.post("/community/posts", {"idempotencyKey": str(uuid.uuid4()), "text": "Hello"})

    author.delete("/me")

    (post,) = client.sign_in(create_creator()).get("/community/posts").json["items"]
    assert (post["text"], post["author"]) == ("Hello", None)


@pytest.mark.parametrize(
    ("role", "submit"),
    [(UserRole.CREATOR, submit_application), (UserRole.PARTNER, submit_onboarding)],
)
def test_deletion_removes_an_application_from_the_queue(client, role, submit):
    applicant = client.sign_in(create_applicant(role))
    submit(applicant)

    applicant.delete("/me")

    assert client.sign_in(create_moderator()).get("/moderation/verifications").json["items"] == []


def test_owners_deletion_cancels_upcoming_experiences(client):
    partner, creator = create_partner(), create_creator()
    experience = create_experience(partner)
    create_request(experience, creator, state=AccessRequestState.CONFIRMED)

    client.sign_in(partner).delete("/me")

    assert experience.state is ExperienceState.CANCELLED
    assert list_notification_kinds(creator) == ["experience_cancelled"]


def test_owners_deletion_ends_the_staffs_access(client):
    partner = create_partner()
    manager = client.sign_in(create_partner_member(partner, MemberRole.MANAGER))

    client.sign_in(partner).delete("/me")

    me = manager.get("/me").json
    assert (me["status"], me["memberRole"], me["partner"]) == ("pending", None, None)


def test_staff_members_deletion_leaves_the_partner_alone(client):
    partner = create_partner()
    experience = create_experience(partner)

    client.sign_in(create_partner_member(partner, MemberRole.MANAGER)).delete("/me")

    assert experience.state is ExperienceState.PUBLISHED
    assert len(client.sign_in(partner).get("/partner/staff").json["members"]) == 1


def test_operator_deletes_an_account_by_its_email(app):
    user = create_user(email="ana@example.com")

    app.test_cli_runner().invoke(args=["delete-account", "Ana@Example.com"], input="y\n")

    db.session.refresh(user)
    assert user.status is UserStatus.DELETED


def test_operator_is_told_about_an_unknown_email(app):
    result = app.test_cli_runner().invoke(args=["delete-account", "--yes", "ana@example.com"])

    assert "no open account has email='ana@example.com'" in result.output
