import uuid
from datetime import timedelta

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.notification import NotificationKind
from serata.models.partner import MemberRole, Partner
from serata.models.staff_invitation import StaffInvitation
from serata.models.user import UserRole, UserStatus
from serata.services import staff_invitations
from serata.services.staff import get_owner
from serata.services.trust_figures import refresh_trust_figures
from tests.support.accounts import create_applicant, submit_onboarding
from tests.support.client import get_error, get_field_errors, run_job
from tests.support.concurrency import run_in_parallel
from tests.support.factories import (
    create_partner,
    create_partner_member,
    create_user,
    list_notification_kinds,
)
from tests.support.mail import deliver_emails
from tests.support.staff import receive_code, redeem_code, send_invitation

INVALID_CODE = {"code": "invalid_staff_code"}


@pytest.fixture
def colleague(client):
    return sign_in_applicant(client)


def sign_in_applicant(client):
    return client.sign_in(create_user(UserRole.PARTNER, UserStatus.PENDING))


@pytest.mark.parametrize("role", ["manager", "door_staff"])
def test_code_makes_a_verified_member_with_the_invited_role(owner, colleague, role):
    redeem_code(colleague, receive_code(owner, role=role))

    account = colleague.get("/me").json
    assert (account["status"], account["memberRole"]) == ("verified", role)


def test_code_is_accepted_in_lower_case_with_spaces(owner, colleague):
    typed_code = f" {receive_code(owner).lower().replace('-', ' ')} "

    assert redeem_code(colleague, typed_code).status_code == 204


def test_joining_notifies_the_owner(partner, owner, colleague):
    redeem_code(colleague, receive_code(owner))

    assert list_notification_kinds(partner) == [NotificationKind.STAFF_JOINED]


def test_parallel_uses_of_one_code_admit_one_account(client, owner):
    code = receive_code(owner)
    applicants = [sign_in_applicant(client) for _ in range(5)]

    responses = run_in_parallel([lambda item=item: redeem_code(item, code) for item in applicants])

    assert sorted(response.status_code for response in responses) == [204, 422, 422, 422, 422]


@pytest.mark.parametrize(
    ("age", "expected_status"), [(timedelta(days=7, seconds=-1), 204), (timedelta(days=7), 422)]
)
def test_code_lasts_7_days(owner, colleague, clock, age, expected_status):
    code = receive_code(owner)
    clock.advance_time(age)

    assert redeem_code(colleague, code).status_code == expected_status


def test_new_invitation_replaces_the_earlier_code(owner, colleague):
    first_code = receive_code(owner)
    send_invitation(owner)

    assert get_field_errors(redeem_code(colleague, first_code)) == INVALID_CODE


def test_retried_invitation_sends_one_email(owner):
    idempotency_key = str(uuid.uuid4())

    send_invitation(owner, idempotencyKey=idempotency_key)
    send_invitation(owner, idempotencyKey=idempotency_key)

    assert len(deliver_emails()) == 1


def test_revoked_code_is_refused(owner, colleague):
    code = receive_code(owner)
    (invitation,) = owner.get("/partner/staff").json["invitations"]

    owner.delete(f"/partner/staff/invitations/{invitation['id']}")

    assert get_field_errors(redeem_code(colleague, code)) == INVALID_CODE


def test_another_owner_cannot_revoke_an_invitation(client, owner):
    send_invitation(owner)
    (invitation,) = owner.get("/partner/staff").json["invitations"]

    client.sign_in(create_partner()).delete(f"/partner/staff/invitations/{invitation['id']}")

    assert owner.get("/partner/staff").json["invitations"] == [invitation]


def test_code_of_a_suspended_owner_is_refused(partner, owner, colleague):
    code = receive_code(owner)
    get_owner(partner.id).status = UserStatus.SUSPENDED

    assert get_field_errors(redeem_code(colleague, code)) == INVALID_CODE


def test_joining_replaces_an_unverified_onboarding(client, partner, owner):
    applicant = client.sign_in(create_applicant(UserRole.PARTNER))
    submit_onboarding(applicant)
    run_job(refresh_trust_figures)

    redeem_code(applicant, receive_code(owner))

    assert db.session.scalars(select(Partner.id)).all() == [partner.id]


def test_inviting_a_member_is_refused(partner, owner):
    member = create_partner_member(partner, MemberRole.MANAGER)

    assert get_field_errors(send_invitation(owner, email=member.email)) == {
        "email": "already_staff"
    }


def test_inviting_as_owner_is_refused(owner):
    assert get_field_errors(send_invitation(owner, role="owner")) == {"role": "invalid"}


def test_open_invitations_count_towards_the_team_size(partner, owner):
    for _ in range(28):
        create_partner_member(partner, MemberRole.DOOR_STAFF)
    assert send_invitation(owner, email="thirtieth@example.com").status_code == 204

    assert get_error(send_invitation(owner)) == (422, "team_full")


def test_job_deletes_only_expired_invitations(owner, clock):
    send_invitation(owner, email="expired@example.com")
    clock.advance_time(timedelta(days=7))
    send_invitation(owner, email="current@example.com")

    run_job(staff_invitations.delete_expired_staff_invitations)

    assert db.session.scalars(select(StaffInvitation.email)).all() == ["current@example.com"]
