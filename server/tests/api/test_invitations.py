import pytest

from serata.models.experience import ExperienceState
from serata.models.invitation import InvitationState
from serata.services.invitations import expire_invitations
from tests.support.client import get_error, run_job
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_invitation,
    create_request,
)
from tests.support.matching import list_feed_ids

ENDED_EXPERIENCES = [{"start_at": NOW}, {"state": ExperienceState.CANCELLED}]


@pytest.fixture
def creator(app):
    return create_creator(interests={"spa"})


@pytest.fixture
def caller(client, creator):
    return client.sign_in(creator)


def test_list_and_count_hold_the_callers_unanswered_invitations_newest_first(caller, creator):
    older, newer = (create_invitation(create_experience(), creator) for _ in range(2))
    create_invitation(create_experience(), create_creator())
    create_invitation(create_experience(), creator, state=InvitationState.DISMISSED)
    for columns in ENDED_EXPERIENCES:
        create_invitation(create_experience(**columns), creator)
    requested = create_experience()
    create_request(requested, creator)
    create_invitation(requested, creator)

    items = caller.get("/invitations").json["items"]

    assert [item["id"] for item in items] == [str(newer.id), str(older.id)]
    assert caller.get("/invitations/count").json == {"count": 2}


def test_repeated_accept_creates_one_request(caller, creator):
    invitation = create_invitation(create_experience(), creator)

    first, second = (caller.post(f"/invitations/{invitation.id}/accept").json for _ in range(2))

    assert (first["state"], invitation.state) == ("requested", InvitationState.ACCEPTED)
    assert second == first


def test_dismissed_invitation_keeps_its_experience_in_the_feed(caller, creator):
    invitation = create_invitation(create_experience(), creator)

    caller.post(f"/invitations/{invitation.id}/dismiss")

    assert invitation.state is InvitationState.DISMISSED
    assert list_feed_ids(caller) == [invitation.experience_id]


def test_dismiss_leaves_an_accepted_invitation(caller, creator):
    invitation = create_invitation(create_experience(), creator, state=InvitationState.ACCEPTED)

    assert caller.post(f"/invitations/{invitation.id}/dismiss").status_code == 204
    assert invitation.state is InvitationState.ACCEPTED


@pytest.mark.parametrize("columns", ENDED_EXPERIENCES)
def test_accept_is_refused_without_the_expiry_job(caller, creator, columns):
    invitation = create_invitation(create_experience(**columns), creator)

    response = caller.post(f"/invitations/{invitation.id}/accept")

    assert get_error(response) == (422, "invitation_expired")


def test_expiry_job_stores_the_state_of_ended_invitations_only(creator):
    invitations = [
        create_invitation(create_experience(**columns), creator)
        for columns in [*ENDED_EXPERIENCES, {}]
    ]

    run_job(expire_invitations)

    assert [invitation.state for invitation in invitations] == ["expired", "expired", "sent"]


@pytest.mark.parametrize("action", ["accept", "dismiss"])
def test_another_creators_invitation_returns_404(caller, action):
    invitation = create_invitation(create_experience(), create_creator())

    assert get_error(caller.post(f"/invitations/{invitation.id}/{action}")) == (404, "not_found")
