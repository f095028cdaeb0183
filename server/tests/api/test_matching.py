"""Matching on publish and in the daily run."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from functools import partial

import pytest

from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState
from serata.models.user import UserStatus
from serata.services import daily_matching, matching_recipients
from serata.services.daily_matching import start_daily_matching
from serata.services.matching import send_due_invitations
from tests.support.access_requests import create_full_experience
from tests.support.client import run_job
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_invitation,
    create_request,
    list_notification_kinds,
)
from tests.support.matching import (
    create_due_experience,
    list_invited_creator_ids,
    list_invited_pairs,
    run_daily_matching,
)

# Midnight in București.
NEXT_MIDNIGHT = datetime(2027, 1, 11, 22, 0, tzinfo=UTC)

BOTH_RUNS = pytest.mark.parametrize(
    ("matching_due_at", "run_matching"),
    [(NOW, partial(run_job, send_due_invitations)), (None, run_daily_matching)],
    ids=["publish", "daily"],
)


@pytest.fixture
def small_batches(monkeypatch):
    monkeypatch.setattr(matching_recipients, "BATCH_SIZE", 2)
    monkeypatch.setattr(matching_recipients, "SCAN_LIMIT", 3)
    monkeypatch.setattr(daily_matching, "CREATOR_ID_RANGE_SIZE", 2)


def test_publish_invites_and_notifies_once(app):
    creator, experience = create_creator(), create_due_experience()

    run_job(send_due_invitations)
    run_daily_matching()

    assert list_invited_pairs() == [(experience.id, creator.user_id)]
    assert list_notification_kinds(creator) == ["invitation_received"]
    assert experience.matching_due_at is None


@pytest.mark.usefixtures("small_batches")
@BOTH_RUNS
def test_creators_are_invited_by_descending_score_with_unrated_as_4(
    app, matching_due_at, run_matching
):
    scores = ["3.9", "4.8", None, "4.1", "2.0"]
    ids = [create_creator(score=score and Decimal(score)).user_id for score in scores]
    create_experience(matching_due_at=matching_due_at)

    run_matching()

    assert list_invited_creator_ids() == [ids[index] for index in (1, 3, 2, 0, 4)]


@pytest.mark.usefixtures("small_batches")
def test_equal_scores_span_batches(app):
    ids = {create_creator().user_id for _ in range(5)}
    create_due_experience()

    run_job(send_due_invitations)

    assert set(list_invited_creator_ids()) == ids


@pytest.mark.usefixtures("small_batches")
@BOTH_RUNS
def test_scan_continues_past_batches_without_an_eligible_creator(
    app, matching_due_at, run_matching
):
    creators = [create_creator(interests={"spa"}) for _ in range(10)]
    for index in (0, 1):
        creators[index].interests = {"dining"}
    create_experience(matching_due_at=matching_due_at)

    run_matching()

    assert list_invited_creator_ids() == [creators[1].user_id, creators[0].user_id]


@pytest.mark.parametrize("status", sorted(set(UserStatus) - {UserStatus.VERIFIED}))
def test_unverified_creator_is_not_invited(app, status):
    create_creator(status=status)
    create_due_experience()

    run_daily_matching()

    assert list_invited_pairs() == []


def test_creator_with_a_request_is_not_invited(app):
    create_request(create_due_experience(), state=AccessRequestState.WITHDRAWN)

    run_daily_matching()

    assert list_invited_pairs() == []


def test_only_open_experiences_with_remaining_capacity_send_invitations(app):
    create_creator()
    create_full_experience(matching_due_at=NOW)
    create_due_experience(state=ExperienceState.CANCELLED)
    create_due_experience(start_at=NOW)
    create_experience(state=ExperienceState.DRAFT)

    run_daily_matching()

    assert list_invited_pairs() == []


@pytest.mark.parametrize(("seconds_after_midnight", "expected_count"), [(-1, 5), (0, 6)])
def test_cap_of_five_resets_at_midnight_in_the_home_city(
    clock, seconds_after_midnight, expected_count
):
    create_creator()
    for _ in range(6):
        create_experience()
    run_daily_matching()
    clock.set_time(NEXT_MIDNIGHT + timedelta(seconds=seconds_after_midnight))
    create_due_experience()

    run_job(send_due_invitations)

    assert len(list_invited_pairs()) == expected_count


def test_cap_spans_a_creators_cities_and_the_next_run_sends_the_rest(clock):
    create_creator(extra_cities=["iasi"])
    for city_slug in ["bucuresti", "iasi"] * 4:
        create_experience(city_slug=city_slug)

    run_daily_matching()
    first_day_count = len(list_invited_pairs())
    clock.advance_time(timedelta(days=1))
    run_daily_matching()

    assert (first_day_count, len(list_invited_pairs())) == (5, 8)


@pytest.mark.usefixtures("small_batches")
def test_daily_run_takes_experiences_in_turn_with_fewest_invitations_first(app):
    for _ in range(4):
        create_creator()
    popular, neglected = create_experience(), create_experience()
    create_invitation(popular, create_creator(interests={"spa"}))

    run_daily_matching()

    experience_ids = [experience_id for experience_id, _ in list_invited_pairs()[1:]]
    assert experience_ids == [neglected.id, neglected.id, popular.id, popular.id] * 2


def test_publish_is_served_before_a_daily_run_in_progress(app):
    creator = create_creator()
    create_experience()
    run_job(start_daily_matching)
    published = create_due_experience()

    send_due_invitations()

    assert list_invited_pairs() == [(published.id, creator.user_id)]


@pytest.mark.parametrize(
    "due_at", [datetime(2027, 3, 27, 7, tzinfo=UTC), datetime(2027, 3, 28, 6, tzinfo=UTC)]
)
def test_daily_run_starts_at_nine_local_time_across_the_clock_change(clock, due_at):
    clock.set_time(due_at - timedelta(seconds=1))
    create_creator()
    create_experience()

    run_daily_matching()
    early_count = len(list_invited_pairs())
    clock.set_time(due_at)
    run_daily_matching()

    assert (early_count, len(list_invited_pairs())) == (0, 1)


def test_daily_run_happens_once_per_local_day(clock):
    create_experience()
    run_daily_matching()
    create_creator()
    clock.advance_time(timedelta(hours=6))

    run_daily_matching()

    assert list_invited_pairs() == []
