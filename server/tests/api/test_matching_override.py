from decimal import Decimal

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState
from serata.models.invitation import Invitation
from serata.models.moderator_action import ModeratorAction
from serata.models.user import UserStatus
from serata.services import matching_override
from serata.services.matching import send_due_invitations
from tests.support.access_requests import post_request
from tests.support.client import get_error, run_job
from tests.support.concurrency import Breakpoint
from tests.support.factories import (
    create_creator,
    create_experience,
    create_invitation,
    create_moderator,
    create_request,
    list_notification_kinds,
)
from tests.support.matching import list_feed_ids, list_invited_pairs, run_daily_matching
from tests.support.statements import count_statements


@pytest.fixture
def moderator(client):
    return client.sign_in(create_moderator())


def post_override(moderator, resource, experience, creator):
    body = {"creatorId": str(creator.user_id), "reason": "Asked by the venue"}
    return moderator.post(f"/moderation/matching/{experience.id}/{resource}", body)


def list_creators(moderator, experience, **query):
    return moderator.get(f"/moderation/matching/{experience.id}/creators", **query).json["items"]


def list_logged_actions():
    return db.session.execute(select(ModeratorAction.kind, ModeratorAction.reason)).all()


def test_list_has_open_experiences_of_the_city_with_their_counts(moderator):
    experience = create_experience()
    create_invitation(experience, create_creator())
    create_experience(city_slug="iasi")
    create_experience(state=ExperienceState.DRAFT)

    (item,) = moderator.get("/moderation/matching", city="bucuresti").json["items"]

    assert (item["id"], item["invitationCount"], item["requestCount"]) == (str(experience.id), 1, 0)


def test_creator_list_has_matched_and_invited_creators_by_score(moderator):
    experience = create_experience()
    create_creator(display_name="Matched")
    create_creator(interests={"spa"})
    create_creator(status=UserStatus.PENDING)
    invited = create_creator(display_name="Invited", interests={"spa"}, score=Decimal("4.5"))
    create_invitation(experience, invited)

    items = list_creators(moderator, experience)

    assert [(item["displayName"], item["isMatch"], item["canInvite"]) for item in items] == [
        ("Invited", False, False),
        ("Matched", True, True),
    ]


@pytest.mark.parametrize(
    ("search", "expected_count"), [("stef", 1), ("Ştef", 1), (" ȘTEFANA ", 1), ("%", 0), ("_", 0)]
)
def test_search_finds_unmatched_creators_by_name(moderator, search, expected_count):
    create_creator(display_name="Ștefana", interests={"spa"})

    assert len(list_creators(moderator, create_experience(), search=search)) == expected_count


@pytest.mark.parametrize("suffix", ["", "/{id}", "/{id}/creators"])
def test_read_runs_one_statement_after_authentication(moderator, suffix):
    for _ in range(3):
        experience = create_experience()
        create_creator()
    path = "/moderation/matching" + suffix.format(id=experience.id)

    assert moderator.get(path).status_code == 200
    assert count_statements(lambda: moderator.get(path)) == 2


def test_invite_ignores_the_rule_and_the_cap_and_is_logged_once(client, moderator):
    creator = create_creator()
    for _ in range(5):
        create_experience()
    run_daily_matching()
    experience = create_experience(city_slug="iasi")

    for _ in range(2):
        post_override(moderator, "invitations", experience, creator)

    assert len(list_invited_pairs()) == 6
    assert experience.id in list_feed_ids(client.sign_in(creator))
    assert list_logged_actions() == [("invite_creator", "Asked by the venue")]


@pytest.mark.parametrize(
    ("resource", "expected_state"), [("invitations", "sent"), ("exclusions", "expired")]
)
def test_override_applies_to_an_invitation_inserted_before_its_lock(
    moderator, monkeypatch, resource, expected_state
):
    experience, creator = create_experience(), create_creator()
    before_lock = Breakpoint(monkeypatch, matching_override, "lock_experience_and_request")
    path = f"/moderation/matching/{experience.id}"
    body = {"creatorId": str(creator.user_id), "reason": "Asked by the venue"}

    response, _ = before_lock.interleave_calls(
        lambda: moderator.post(f"{path}/{resource}", body),
        lambda: moderator.post(f"{path}/invitations", body),
    )

    assert response.status_code == 204
    assert db.session.scalars(select(Invitation.state)).all() == [expected_state]


def test_invite_refuses_an_unverified_creator(moderator):
    creator = create_creator(status=UserStatus.PENDING)

    response = post_override(moderator, "invitations", create_experience(), creator)

    assert get_error(response) == (422, "creator_unavailable")


def test_invite_refuses_a_creator_who_has_requested(moderator):
    experience, creator = create_experience(), create_creator()
    create_request(experience, creator)

    response = post_override(moderator, "invitations", experience, creator)

    assert get_error(response) == (422, "already_requested")


def test_excluded_creator_is_told_and_gets_no_card_invitation_or_request(client, moderator):
    experience, creator = create_experience(), create_creator()

    post_override(moderator, "exclusions", experience, creator)
    run_daily_matching()

    assert list_feed_ids(client.sign_in(creator)) == []
    assert post_request(client, experience, creator).status_code == 404
    assert list_notification_kinds(creator) == ["excluded_from_experience"]


def test_exclusion_ends_the_invitation_and_frees_capacity(moderator):
    experience, creator = create_experience(), create_creator()
    invitation = create_invitation(experience, creator)
    request = create_request(experience, creator, state=AccessRequestState.CONFIRMED)

    post_override(moderator, "exclusions", experience, creator)

    assert (invitation.state, request.decline_cause) == ("expired", "excluded")
    assert experience.confirmed_count == 0


def test_invite_lifts_an_exclusion(client, moderator):
    experience, creator = create_experience(), create_creator()
    create_request(experience, creator)
    post_override(moderator, "exclusions", experience, creator)

    post_override(moderator, "invitations", experience, creator)

    assert list_feed_ids(client.sign_in(creator)) == [experience.id]
    assert post_request(client, experience, creator).json["state"] == "requested"


def test_run_now_invites_creators_who_joined_since_the_last_run(moderator):
    experience, creator = create_experience(), create_creator()
    path = f"/moderation/matching/{experience.id}"

    moderator.post(f"{path}/run")
    was_pending = moderator.get(path).json["isMatchingPending"]
    run_job(send_due_invitations)

    assert (was_pending, moderator.get(path).json["isMatchingPending"]) == (True, False)
    assert list_invited_pairs() == [(experience.id, creator.user_id)]
    assert list_logged_actions() == [("run_matching", None)]


@pytest.mark.parametrize("resource", ["invitations", "exclusions"])
def test_override_is_refused_for_a_draft(moderator, resource):
    draft = create_experience(state=ExperienceState.DRAFT)

    response = post_override(moderator, resource, draft, create_creator())

    assert get_error(response) == (422, "experience_closed")
