from decimal import Decimal

import pytest

from serata.models.access_request import AccessRequestState, DeclineCause
from serata.models.experience import ExperienceState
from serata.models.user import UserStatus
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_request,
    create_upload,
)
from tests.support.statements import count_statements

WAITLISTED = AccessRequestState.WAITLISTED


@pytest.fixture
def experience(partner):
    return create_experience(partner, capacity=2)


def fetch_page(client, experience, **query):
    return client.get(f"/partner/experiences/{experience.id}/requests", **query).json


def list_values(client, experience, field, group="requested"):
    return [item[field] for item in fetch_page(client, experience, group=group)["items"]]


def create_rated_creator(display_name, score):
    scores = dict.fromkeys(["score", "punctuality", "presence", "content"], Decimal(score))
    return create_creator(display_name=display_name, rated_count=1, **scores)


def test_pages_follow_descending_score_with_unrated_as_4_and_ties_by_age(owner, experience):
    for name, score in [("E", "3.9"), ("B", "4.1"), ("A", "4.9"), ("C", "4.1")]:
        create_request(experience, create_rated_creator(name, score))
    create_request(experience, create_creator(display_name="D"))

    first = fetch_page(owner, experience, limit=2)
    second = fetch_page(owner, experience, cursor=first["nextCursor"])

    assert [item["displayName"] for item in first["items"] + second["items"]] == list("ABCDE")


def test_waitlist_is_listed_by_position(owner, experience):
    create_request(experience, create_rated_creator("First", "2.0"), state=WAITLISTED)
    create_request(experience, create_rated_creator("Second", "5.0"), state=WAITLISTED)

    assert list_values(owner, experience, "displayName", "waitlisted") == ["First", "Second"]


def test_request_has_the_creators_record_and_no_contact_details(owner, experience):
    creator = create_creator(
        display_name="Mara D.",
        interests={"fashion", "dining"},
        score=Decimal("4.6"),
        punctuality=Decimal("4.3"),
        presence=Decimal("5.0"),
        content=Decimal("4.5"),
        rated_count=6,
        delivered_count=5,
        settled_deliverable_count=6,
    )
    creator.photo_names = [create_upload(creator)]
    request = create_request(experience, creator)

    (item,) = fetch_page(owner, experience)["items"]

    assert [photo["id"] for photo in item.pop("photos")] == creator.photo_names
    assert item == {
        "id": str(request.id),
        "state": "requested",
        "waitlistPosition": None,
        "declineCause": None,
        "displayName": "Mara D.",
        "followerCount": 12_500,
        "interests": ["dining", "fashion"],
        "rating": {
            "score": 4.6,
            "punctuality": 4.3,
            "presence": 5,
            "content": 4.5,
            "ratedCount": 6,
        },
        "deliveredCount": 5,
        "settledDeliverableCount": 6,
        "allowedActions": ["confirm", "decline"],
    }


def test_only_the_waitlist_head_can_be_promoted(owner, experience):
    for _ in range(2):
        create_request(experience, state=WAITLISTED)

    actions = list_values(owner, experience, "allowedActions", "waitlisted")

    assert actions == [["promote", "decline"], ["decline"]]


def test_full_experience_allows_no_confirm_or_promote(owner, experience):
    for state in ("requested", "confirmed", "confirmed", "waitlisted"):
        create_request(experience, state=AccessRequestState(state))

    assert list_values(owner, experience, "allowedActions") == [["decline"]]
    assert list_values(owner, experience, "allowedActions", "waitlisted") == [["decline"]]
    assert list_values(owner, experience, "allowedActions", "confirmed") == [["release"]] * 2


@pytest.mark.parametrize(
    ("cause", "expected_actions"),
    [("partner", ["reopen"]), ("released", ["reopen"]), ("excluded", [])],
)
def test_only_the_partners_own_decline_can_be_undone(owner, experience, cause, expected_actions):
    create_request(experience, state=AccessRequestState.DECLINED, decline_cause=DeclineCause(cause))

    assert list_values(owner, experience, "allowedActions", "declined") == [expected_actions]


def test_no_action_is_allowed_from_the_start(clock, owner, experience):
    create_request(experience, state=AccessRequestState.CONFIRMED)
    clock.set_time(experience.start_at)

    assert list_values(owner, experience, "allowedActions", "confirmed") == [[]]


def test_no_action_is_allowed_after_cancellation(owner, experience):
    create_request(experience)
    experience.state = ExperienceState.CANCELLED

    assert list_values(owner, experience, "allowedActions") == [[]]


def test_deleted_creator_is_not_listed(owner, experience):
    creator = create_creator(status=UserStatus.DELETED)
    create_request(experience, creator, state=AccessRequestState.ATTENDED)

    assert fetch_page(owner, experience, group="confirmed")["items"] == []


def test_list_runs_one_statement_after_authentication(owner, experience):
    for _ in range(5):
        create_request(experience)
    path = f"/partner/experiences/{experience.id}/requests"

    assert count_statements(lambda: owner.get(path)) == 2


def test_release_is_not_offered_after_the_check_in(owner, experience):
    create_request(experience, state=AccessRequestState.CONFIRMED, check_in_at=NOW)

    assert list_values(owner, experience, "allowedActions", group="confirmed") == [[]]
