from functools import partial

import pytest

from serata.models.user import UserRole
from tests.support.accounts import (
    create_applicant,
    decide_submission,
    get_verification_path,
    submit_application,
    submit_onboarding,
)
from tests.support.client import get_field_errors
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_moderator, create_upload, create_user

EACH_ROLE = pytest.mark.parametrize(
    ("role", "submit"),
    [(UserRole.CREATOR, submit_application), (UserRole.PARTNER, submit_onboarding)],
)


@pytest.fixture
def creator(client):
    return client.sign_in(create_applicant())


@pytest.fixture
def partner(client):
    return client.sign_in(create_applicant(UserRole.PARTNER))


@pytest.fixture
def moderator(client):
    return client.sign_in(create_moderator())


def test_new_account_has_no_profile(creator):
    me = creator.get("/me").json

    assert (me["creator"], me["partner"]) == (None, None)


def test_application_is_pending_and_available_every_day_all_day(creator):
    me = submit_application(creator).json

    assert me["status"] == "pending"
    assert me["creator"]["score"] is None
    assert me["creator"]["availability"] == {
        "weekdays": [0, 1, 2, 3, 4, 5, 6],
        "timeFrom": "00:00",
        "timeTo": "23:59",
    }


def test_application_reads_the_platform_and_handle_from_a_profile_link(creator):
    response = submit_application(creator, socialHandle="https://www.tiktok.com/@Ana.Pop?_r=1")

    assert response.json["creator"]["profileUrl"] == "https://www.tiktok.com/@ana.pop"


def test_application_keeps_photos_in_order_and_each_once(client):
    user = create_applicant()
    first, second = create_upload(user), create_upload(user)

    response = submit_application(client.sign_in(user), photos=[second, first, second])

    assert [photo["id"] for photo in response.json["creator"]["photos"]] == [second, first]


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"displayName": "  "}, {"displayName": "required"}),
        ({"displayName": "Ana 0712 034 567"}, {"displayName": "contact_details"}),
        ({"displayName": "Ana (ANA.POP)"}, {"displayName": "handle_in_display_name"}),
        ({"displayName": "Ana @another"}, {"displayName": "handle_in_display_name"}),
        ({"city": "atlantis"}, {"city": "unknown_city"}),
        ({"socialHandle": "instagram.com/p/C1x/"}, {"socialHandle": "not_profile_link"}),
        ({"followers": -3}, {"followers": "too_small"}),
        ({"followers": 10**10}, {"followers": "too_large"}),
        ({"photos": [f"{'a' * 32}-1a3c34"] * 4}, {"photos": "too_many"}),
        ({"interests": []}, {"interests": "too_few"}),
        ({"acceptsGuidelines": False}, {"acceptsGuidelines": "invalid"}),
        ({"isAdult": False}, {"isAdult": "invalid"}),
    ],
)
def test_application_names_the_refused_field(creator, overrides, expected_errors):
    assert get_field_errors(submit_application(creator, **overrides)) == expected_errors
    assert creator.get("/me").json["creator"] is None


def test_display_name_may_contain_the_handle_inside_a_longer_word(creator):
    assert submit_application(creator, displayName="Mariana", socialHandle="ana").status_code == 200


def test_application_refuses_another_users_upload(creator):
    response = submit_application(creator, photos=[create_upload(create_user())])

    assert get_field_errors(response) == {"photos": "unknown_upload"}


def test_onboarding_makes_the_user_the_owner_of_a_pending_partner(partner):
    me = submit_onboarding(partner).json

    assert (me["memberRole"], me["partner"]["status"]) == ("owner", "pending")


@pytest.mark.parametrize(
    ("website", "expected_website"),
    [
        ("CasaLumen.ro", "https://casalumen.ro/"),
        ("https://casalumen.ro/meniu?utm_source=x", "https://casalumen.ro/meniu"),
        (" ", None),
    ],
)
def test_onboarding_normalizes_the_website(partner, website, expected_website):
    response = submit_onboarding(partner, website=website)

    assert response.json["partner"]["website"] == expected_website


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"name": "Plătim 200 lei pe story"}, {"name": "payment_offer"}),
        ({"addressText": "Icoanei 18, 0712 034 567"}, {"addressText": "contact_details"}),
        ({"website": "javascript:alert(1)"}, {"website": "invalid_link"}),
        ({"companyNumber": "1" * 41}, {"companyNumber": "too_long"}),
        ({"cover": f"{'a' * 32}-1a3c34"}, {"cover": "unknown_upload"}),
    ],
)
def test_onboarding_names_the_refused_field(partner, overrides, expected_errors):
    assert get_field_errors(submit_onboarding(partner, **overrides)) == expected_errors
    assert partner.get("/me").json["partner"] is None


def test_onboarding_does_not_filter_text_that_only_moderators_read(partner):
    assert submit_onboarding(partner, contactRole="Manager, 0712 034 567").status_code == 200


@EACH_ROLE
def test_resubmission_after_a_rejection_is_pending_again(client, moderator, role, submit):
    applicant = client.sign_in(create_applicant(role))
    submit(applicant)
    decide_submission(moderator, reason="The photos are unclear.")

    me = submit(applicant).json

    assert (me["status"], me["statusReason"]) == ("pending", None)
    assert moderator.get("/moderation/verifications").json["applicationCount"] == 1


@EACH_ROLE
def test_parallel_submissions_queue_one_revision(client, moderator, role, submit):
    applicant = client.sign_in(create_applicant(role))

    responses = run_in_parallel([partial(submit, applicant)] * 8)

    assert {response.status_code for response in responses} == {200}
    assert moderator.get("/moderation/verifications").json["applicationCount"] == 1
    assert moderator.get(get_verification_path()).json["revision"] == 1
