from dataclasses import dataclass
from datetime import timedelta
from decimal import ROUND_HALF_UP, Decimal
from functools import partial

import pytest
from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from serata.services.deliverable_review import settle_due_deliverables
from tests.support.attendees import AttendeeDriver, create_ended_attendee, create_rated_attendee
from tests.support.client import run_job
from tests.support.concurrency import run_in_parallel
from tests.support.factories import NOW, create_creator
from tests.support.statements import count_statements

EXPERIENCE_COUNT = 4


@pytest.mark.parametrize(
    ("attendance", "content_rating", "expected"),
    [
        ("on_time", 4, {"score": 4.6, "punctuality": 5, "presence": 5, "content": 4}),
        ("late", 5, {"score": 4.4, "punctuality": 3, "presence": 5, "content": 5}),
        ("no_show", 5, {"score": 0.4, "punctuality": 0, "presence": 0, "content": 1}),
    ],
)
def test_score_weights_one_rating(client, clock, attendance, content_rating, expected):
    attendee = create_rated_attendee(client, clock, attendance, content_rating)

    assert attendee.as_creator.get("/me/score").json == {"ratedCount": 1, "values": expected}


def test_attendance_without_content_is_not_rated(client, clock):
    attendee = create_ended_attendee(client, clock)
    attendee.set_attendance("on_time")

    assert attendee.as_creator.get("/me/score").json == {"ratedCount": 0, "values": None}


def test_score_of_4_85_rounds_up(client, clock):
    creator = create_creator()
    for attendance in ("on_time", "on_time", "on_time", "late"):
        create_rated_attendee(client, clock, attendance, 5, creator=creator)

    assert creator.score == Decimal("4.9")


def test_history_shows_what_each_rating_did_to_the_score(client, clock):
    first = create_rated_attendee(client, clock, "on_time", 5)
    create_ended_attendee(client, clock, creator=first.profile)
    create_rated_attendee(client, clock, "late", 3, creator=first.profile)
    AttendeeDriver(client, creator=first.profile)

    first_page = first.as_creator.get("/me/ratings", limit=2).json
    second_page = first.as_creator.get("/me/ratings", cursor=first_page["nextCursor"]).json

    assert [item["effect"] for item in first_page["items"] + second_page["items"]] == [
        {"previousScore": 5.0, "resultingScore": 4.3},
        None,
        {"previousScore": None, "resultingScore": 5.0},
    ]
    assert count_statements(lambda: first.as_creator.get("/me/ratings")) == 3


def test_concurrent_ratings_by_several_partners_all_count(client):
    creator = create_creator()
    attendees = [AttendeeDriver(client, creator=creator, start_at=NOW) for _ in range(8)]

    run_in_parallel([partial(item.set_attendance, "no_show") for item in attendees])

    assert creator.rated_count == len(attendees)


@dataclass
class ExpectedRating:
    """The rules for one request, written apart from the code under test."""

    attendance: str | None = None
    state: str = "due"
    content: int | None = None

    def apply_action(self, attendee, action, value):
        if action == "mark":
            attendee.set_attendance(value)
            self.attendance = value
        elif action == "submit":
            attendee.submit_deliverable()
            if self.state != "accepted":
                self.state, self.content = "submitted", None
        else:
            review = (
                attendee.accept_deliverable if action == "accepted" else attendee.reject_deliverable
            )
            review(value)
            if self.state == "submitted" and self.attendance != "no_show":
                self.state, self.content = action, value

    def get_points(self):
        if self.attendance == "no_show":
            return 0, 0, 1
        if self.attendance and self.content:
            return (5 if self.attendance == "on_time" else 3), 5, self.content
        return None


def compute_expected_profile(ratings):
    points = [rating.get_points() for rating in ratings if rating.get_points()]
    states = [rating.state for rating in ratings if rating.attendance in ("on_time", "late")]
    accepted_count = states.count("accepted")
    counts = (len(points), accepted_count, accepted_count + states.count("rejected"))
    if not points:
        return (None, None, None, None, *counts)
    punctuality, presence, content = (Decimal(sum(column)) for column in zip(*points, strict=True))
    score = Decimal("0.3") * punctuality + Decimal("0.3") * presence + Decimal("0.4") * content
    means = [total / len(points) for total in (score, punctuality, presence, content)]
    return (*(mean.quantize(Decimal("0.1"), ROUND_HALF_UP) for mean in means), *counts)


def get_stored_profile(profile):
    scores = (profile.score, profile.punctuality, profile.presence, profile.content)
    return (
        *scores,
        profile.rated_count,
        profile.delivered_count,
        profile.settled_deliverable_count,
    )


ACTIONS = st.one_of(
    st.tuples(st.just("mark"), st.sampled_from(["on_time", "late", "no_show"])),
    st.tuples(st.just("submit"), st.none()),
    st.tuples(st.sampled_from(["accepted", "rejected"]), st.integers(1, 5)),
)


@seed(20270111)
@settings(
    max_examples=15,
    deadline=None,
    database=None,
    # Each example has its own creator, so the examples can share the database.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(st.lists(st.tuples(st.integers(0, EXPERIENCE_COUNT - 1), ACTIONS), min_size=20, max_size=40))
def test_stored_score_equals_the_formula_over_any_history(client, clock, steps):
    creator = create_creator()
    start_at = clock.get_time() - timedelta(hours=2)
    attendees = [
        AttendeeDriver(client, creator=creator, start_at=start_at) for _ in range(EXPERIENCE_COUNT)
    ]
    ratings = [ExpectedRating() for _ in attendees]

    for index, (action, value) in steps:
        ratings[index].apply_action(attendees[index], action, value)
        assert get_stored_profile(creator) == compute_expected_profile(ratings)

    clock.advance_time(timedelta(hours=48))
    run_job(settle_due_deliverables)
    for rating in ratings:
        if rating.state == "due":
            rating.state, rating.content = "rejected", 1
    assert get_stored_profile(creator) == compute_expected_profile(ratings)
