from datetime import timedelta
from functools import partial

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.creator import SocialPlatform
from serata.models.moderator_action import ModeratorAction
from serata.models.user import UserRole, UserStatus
from tests.support.accounts import (
    PROFILE_BODY,
    create_applicant,
    decide_submission,
    get_verification_path,
    submit_application,
    submit_onboarding,
)
from tests.support.client import get_error, get_field_errors
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_creator, create_moderator, list_notification_kinds
from tests.support.statements import count_statements

QUEUE_PATH = "/moderation/verifications"


@pytest.fixture
def moderator(client):
    return client.sign_in(create_moderator())


@pytest.fixture
def applicant(client):
    user = create_applicant()
    submit_application(client.sign_in(user))
    return user


def list_queued_names(moderator, **query):
    return [item["name"] for item in moderator.get(QUEUE_PATH, **query).json["items"]]


def test_queue_lists_applications_oldest_first_and_counts_each_kind(client, clock, moderator):
    submit_onboarding(client.sign_in(create_applicant(UserRole.PARTNER)))
    clock.advance_time(timedelta(hours=1))
    submit_application(client.sign_in(create_applicant()))
    client.sign_in(create_creator()).put("/me/profile", PROFILE_BODY | {"displayName": "Ioana"})

    page = moderator.get(QUEUE_PATH).json

    assert (page["applicationCount"], page["profileChangeCount"]) == (2, 1)
    assert list_queued_names(moderator) == ["Casa Lumen", "Ana Pop"]
    assert list_queued_names(moderator, kind="profile_change") == ["Ioana"]


def test_editing_an_application_keeps_its_position(client, clock, moderator, applicant):
    clock.advance_time(timedelta(hours=1))
    submit_application(client.sign_in(create_applicant()), displayName="Ioana")
    clock.advance_time(timedelta(hours=1))

    submit_application(client.sign_in(applicant), displayName="Ana Maria")

    assert list_queued_names(moderator) == ["Ana Maria", "Ioana"]


def test_queue_pages_with_a_constant_statement_count(client, moderator):
    for name in ("Ana", "Bianca", "Corina"):
        submit_application(client.sign_in(create_applicant()), displayName=name)

    cursor = moderator.get(QUEUE_PATH, limit=2).json["nextCursor"]

    assert list_queued_names(moderator, cursor=cursor) == ["Corina"]
    assert count_statements(lambda: moderator.get(QUEUE_PATH)) == 3


def test_suspended_applicant_is_neither_listed_nor_verifiable(moderator, applicant):
    applicant.status = UserStatus.SUSPENDED

    assert list_queued_names(moderator) == []
    assert get_error(decide_submission(moderator)) == (422, "already_handled")


def test_review_shows_the_applicants_bio_code_and_profile_link(client, moderator, applicant):
    review = moderator.get(get_verification_path()).json
    own_profile = client.sign_in(applicant).get("/me").json["creator"]

    assert review["creator"]["bioCode"] == own_profile["bioCode"]
    assert review["creator"]["account"]["profileUrl"] == "https://www.instagram.com/ana.pop"
    assert (review["email"], review["emailConfirmed"]) == (applicant.email, False)


def test_bio_codes_differ_between_creators(client):
    profiles = [client.sign_in(create_creator()).get("/me").json["creator"] for _ in range(2)]

    assert profiles[0]["bioCode"] != profiles[1]["bioCode"]


@pytest.mark.parametrize(
    ("columns", "expected_flag"),
    [
        ({}, True),
        ({"status": UserStatus.PENDING}, True),
        ({"status": UserStatus.DELETED}, False),
        ({"social_platform": SocialPlatform.TIKTOK}, False),
    ],
)
def test_review_flags_a_handle_of_another_active_account(
    moderator, applicant, columns, expected_flag
):
    create_creator(social_handle="ana.pop", **columns)

    review = moderator.get(get_verification_path()).json

    assert review["creator"]["hasDuplicateHandle"] is expected_flag


def test_review_of_a_change_shows_both_accounts(client, moderator):
    client.sign_in(create_creator(social_handle="ana.vechi")).put("/me/profile", PROFILE_BODY)

    review = moderator.get(get_verification_path()).json["creator"]

    assert review["verifiedAccount"]["handle"] == "ana.vechi"
    assert review["account"]["handle"] == "ana.pop"


def test_approval_verifies_and_notifies_the_creator(moderator, applicant):
    decide_submission(moderator)

    assert applicant.status is UserStatus.VERIFIED
    assert list_notification_kinds(applicant) == ["application_approved"]
    assert list_queued_names(moderator) == []


@pytest.mark.parametrize(("reason", "expected_status"), [(None, "verified"), ("No.", "rejected")])
def test_decision_sets_the_status_of_the_partner_and_its_owner(
    client, moderator, reason, expected_status
):
    owner = client.sign_in(create_applicant(UserRole.PARTNER))
    submit_onboarding(owner)

    decide_submission(moderator, reason=reason)

    me = owner.get("/me").json
    assert (me["status"], me["partner"]["status"]) == (expected_status, expected_status)


def test_rejection_is_logged_and_tells_the_applicant_the_reason(client, moderator, applicant):
    decide_submission(moderator, reason="The code is not in the bio.")

    action = db.session.scalars(select(ModeratorAction)).one()
    assert (action.affected_user_id, action.reason) == (applicant.id, "The code is not in the bio.")
    assert client.sign_in(applicant).get("/me").json["statusReason"] == action.reason


def test_rejection_needs_a_reason(moderator, applicant):
    assert get_field_errors(decide_submission(moderator, reason=" ")) == {"reason": "required"}


def test_repeated_approval_changes_nothing(moderator, applicant):
    decide_submission(moderator)

    assert decide_submission(moderator).status_code == 204
    assert list_notification_kinds(applicant) == ["application_approved"]


@pytest.mark.parametrize("edit", [{"socialHandle": "someone.else"}, {"displayName": "Ioana"}])
def test_approval_is_refused_after_an_edit_that_the_moderator_has_not_seen(
    client, moderator, applicant, edit
):
    submit_application(client.sign_in(applicant), **edit)

    response = moderator.post(f"{get_verification_path()}/approve", {"revision": 1})

    assert get_error(response) == (422, "submission_changed")
    assert applicant.status is UserStatus.PENDING


def test_parallel_decisions_have_one_outcome(client, applicant):
    path = f"{get_verification_path()}/reject"
    moderators = [client.sign_in(create_moderator()) for _ in range(8)]

    responses = run_in_parallel(
        [
            partial(moderator.post, path, {"revision": 1, "reason": f"Reason {index}"})
            for index, moderator in enumerate(moderators)
        ]
    )

    refusals = [response.json["code"] for response in responses if response.status_code != 204]
    assert refusals == ["already_handled"] * 7
    assert list_notification_kinds(applicant) == ["application_rejected"]


def test_edit_in_parallel_with_approval_never_verifies_an_unreviewed_handle(client, moderator):
    for _ in range(10):
        creator = client.sign_in(create_applicant())
        submit_application(creator)
        approve = partial(moderator.post, f"{get_verification_path()}/approve", {"revision": 1})

        run_in_parallel([approve, partial(submit_application, creator, socialHandle="other")])

        me = creator.get("/me").json
        outcome = (me["status"], me["creator"]["socialHandle"])
        assert outcome in {("verified", "ana.pop"), ("pending", "other")}
