import pytest

from serata.models.ticket import TicketState
from serata.models.user import UserStatus
from tests.support.client import get_error
from tests.support.community_factories import create_experience_report, create_post, create_ticket
from tests.support.factories import (
    create_creator,
    create_experience,
    create_moderator,
    create_user,
)
from tests.support.moderation import post_suspension
from tests.support.statements import count_statements


@pytest.fixture
def moderator_client(client):
    return client.sign_in(create_moderator())


def test_counts_the_items_that_await_a_decision(moderator_client):
    for report_count in (0, 1, 3):
        create_post(report_count=report_count)
    experience = create_experience()
    for _ in range(2):
        create_experience_report(experience)
    create_ticket()
    create_ticket(state=TicketState.ANSWERED)
    create_ticket(create_creator(status=UserStatus.DELETED))

    counts = moderator_client.get("/moderation/counts").json

    assert counts == {"verifications": 0, "posts": 2, "experiences": 1, "appeals": 0, "tickets": 1}


def test_a_members_detail_says_which_action_applies(moderator_client):
    creator = create_creator(social_handle="ana.pop")

    member = moderator_client.get(f"/moderation/members/{creator.user_id}").json

    assert member["profileUrl"] == "https://www.instagram.com/ana.pop"
    assert (member["canSuspend"], member["canReinstate"]) == (True, False)


def test_a_deleted_member_returns_404(moderator_client):
    user = create_user(status=UserStatus.DELETED)

    assert get_error(moderator_client.get(f"/moderation/members/{user.id}")) == (404, "not_found")


def test_the_log_names_the_actor_the_member_and_the_reason(client):
    moderator = create_moderator()
    caller = client.sign_in(moderator)
    for name in ("Ana", "Radu"):
        post_suspension(caller, create_creator(display_name=name).user_id, f"About {name}")

    entries = caller.get("/moderation/actions").json["items"]

    assert [
        (entry["moderatorEmail"], entry["member"]["name"], entry["reason"]) for entry in entries
    ] == [
        (moderator.email, "Radu", "About Radu"),
        (moderator.email, "Ana", "About Ana"),
    ]


def test_the_log_filters_by_member(moderator_client):
    creator = create_creator()
    post_suspension(moderator_client, creator.user_id, "Expected")
    post_suspension(moderator_client, create_creator().user_id, "Other")

    entries = moderator_client.get("/moderation/actions", memberId=creator.user_id).json["items"]

    assert [entry["reason"] for entry in entries] == ["Expected"]


@pytest.mark.parametrize(("name", "expected"), [("members", 2), ("actions", 3), ("counts", 2)])
def test_statement_count_does_not_grow_with_the_list(moderator_client, name, expected):
    for _ in range(4):
        post_suspension(moderator_client, create_creator().user_id, "Spam")

    assert count_statements(lambda: moderator_client.get(f"/moderation/{name}")) == expected
