"""The reach count follows every write that changes who matches."""

from functools import partial

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.creator import DAYS_PER_WEEK, CreatorProfile
from serata.models.reach import ReachChange, ReachDelta
from serata.models.user import UserStatus
from serata.services import account_deletion, reach, suspension
from serata.services.reach import merge_reach_changes
from tests.support.accounts import (
    PROFILE_BODY,
    create_applicant,
    decide_submission,
    submit_application,
)
from tests.support.client import run_job
from tests.support.concurrency import Breakpoint, run_in_parallel
from tests.support.factories import create_creator, create_moderator, create_partner

REASON = {"reason": "Checked"}
FRIDAY_EVENING = {"weekdays": [4], "timeFrom": "18:00", "timeTo": "21:00"}
PREFERENCES = {"interests": ["dining"], "extraCities": [], "availability": FRIDAY_EVENING}


@pytest.fixture
def moderator(client):
    return client.sign_in(create_moderator())


@pytest.fixture
def get_reach(client):
    """Return a function that reads the reach of a Friday dinner in București."""
    owner = client.sign_in(create_partner())
    query = {"city": "bucuresti", "type": "dining", "date": "2027-01-15", "startTime": "19:00"}
    return lambda **fields: owner.get("/partner/reach", **query | fields).json["creatorCount"]


def list_unlocked_creator_ids():
    creator_ids = db.session.scalars(
        select(CreatorProfile.user_id)
        .with_hint(CreatorProfile, "FORCE INDEX (PRIMARY)")
        .with_for_update(skip_locked=True)
    ).all()
    db.session.rollback()
    return creator_ids


def test_counts_an_applicant_once_approved(client, moderator, get_reach):
    submit_application(client.sign_in(create_applicant()))
    pending_count = get_reach()

    decide_submission(moderator)

    assert (pending_count, get_reach()) == (0, 1)


def test_omits_a_rejected_applicant(client, moderator, get_reach):
    submit_application(client.sign_in(create_applicant()))

    decide_submission(moderator, reason="Too few posts")

    assert get_reach() == 0


def test_approved_profile_change_does_not_count_a_creator_twice(client, moderator, get_reach):
    client.sign_in(create_creator()).put("/me/profile", PROFILE_BODY)

    assert decide_submission(moderator).status_code == 204
    assert get_reach() == 1


def test_omits_a_suspended_creator(moderator, get_reach):
    moderator.post(f"/moderation/members/{create_creator().user_id}/suspend", REASON)

    assert get_reach() == 0


def test_counts_a_reinstated_creator(moderator, get_reach):
    creator = create_creator(status=UserStatus.SUSPENDED)

    moderator.post(f"/moderation/members/{creator.user_id}/reinstate", REASON)

    assert get_reach() == 1


@pytest.mark.parametrize("status", [UserStatus.VERIFIED, UserStatus.SUSPENDED, UserStatus.PENDING])
def test_omits_a_deleted_creator(client, get_reach, status):
    client.sign_in(create_creator(status=status)).delete("/me")

    assert get_reach() == 0


def test_follows_a_change_of_home_city(client, get_reach):
    client.sign_in(create_creator()).put("/me/profile", PROFILE_BODY | {"city": "iasi"})

    assert (get_reach(), get_reach(city="iasi")) == (0, 1)


@pytest.mark.parametrize(
    ("preferences", "query", "expected_count"),
    [
        ({}, {}, 1),
        ({}, {"startTime": "12:00"}, 0),
        ({}, {"date": "2027-01-16"}, 0),
        ({"interests": ["spa"]}, {}, 0),
        ({"interests": ["spa"]}, {"type": "spa"}, 1),
        ({"extraCities": ["iasi"]}, {"city": "iasi"}, 1),
    ],
)
def test_follows_a_change_of_preferences(client, get_reach, preferences, query, expected_count):
    client.sign_in(create_creator()).put("/me/preferences", PREFERENCES | preferences)

    assert get_reach(**query) == expected_count


def test_job_merges_more_changes_than_one_batch_holds(app, monkeypatch):
    monkeypatch.setattr(reach, "MERGE_BATCH_SIZE", 2)
    for _ in range(3):
        create_creator()

    run_job(merge_reach_changes)

    assert db.session.scalars(select(ReachChange)).all() == []
    assert db.session.scalars(select(ReachDelta.delta)).all() == [3] * DAYS_PER_WEEK


def test_count_adds_merged_and_unmerged_changes(get_reach):
    for _ in range(3):
        create_creator()

    run_job(merge_reach_changes)
    create_creator()

    assert get_reach() == 4


def test_merging_a_subtraction_lowers_the_count(client, get_reach):
    creator = client.sign_in(create_creator())
    run_job(merge_reach_changes)
    creator.put("/me/preferences", PREFERENCES)

    run_job(merge_reach_changes)

    assert (get_reach(), get_reach(startTime="12:00")) == (1, 0)


def test_two_merges_at_once_count_each_change_once(app, get_reach):
    for _ in range(20):
        create_creator()

    def run_merge():
        with app.app_context():
            run_job(merge_reach_changes)

    run_in_parallel([run_merge, run_merge])

    assert get_reach() == 20


@pytest.mark.parametrize(
    ("function_name", "status", "action"),
    [
        ("subtract_from_reach", UserStatus.VERIFIED, "suspend"),
        ("add_to_reach", UserStatus.SUSPENDED, "reinstate"),
    ],
)
def test_moderator_changes_the_count_under_the_profiles_lock(
    moderator, monkeypatch, function_name, status, action
):
    path = f"/moderation/members/{create_creator(status=status).user_id}/{action}"

    _, unlocked_ids = Breakpoint(monkeypatch, suspension, function_name).interleave_calls(
        partial(moderator.post, path, REASON), list_unlocked_creator_ids
    )

    assert unlocked_ids == []


def test_deletion_changes_the_count_under_the_profiles_lock(client, monkeypatch):
    before_subtraction = Breakpoint(monkeypatch, account_deletion, "subtract_from_reach")

    _, unlocked_ids = before_subtraction.interleave_calls(
        partial(client.sign_in(create_creator()).delete, "/me"), list_unlocked_creator_ids
    )

    assert unlocked_ids == []
