import uuid
from datetime import UTC, datetime, timedelta

import pytest

from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState
from tests.support.client import get_error
from tests.support.experiences import build_experience_body, get_saved_experience, post_experience
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_invitation,
    create_request,
    create_upload,
)
from tests.support.statements import count_statements


def fetch_experience(client, experience):
    return client.get(f"/partner/experiences/{experience.id}").json


def repeat_experience(client, experience, key=None):
    body = {"idempotencyKey": key or str(uuid.uuid4())}
    return client.post(f"/partner/experiences/{experience.id}/repeat", body)


def test_view_returns_the_wall_clock_times_that_were_saved(owner):
    times = {"date": "2027-06-12", "startTime": "00:30", "endTime": "00:15"}

    view = fetch_experience(owner, get_saved_experience(post_experience(owner, **times)))

    assert {field: view[field] for field in times} == times


def test_view_falls_back_to_the_partners_address_and_cover(owner, partner):
    partner.cover_name = create_upload(partner)

    view = fetch_experience(owner, create_experience(partner))

    assert (view["addressText"], view["hasOwnAddress"]) == ("Str. Icoanei 18", False)
    assert (view["cover"]["id"], view["hasOwnCover"]) == (partner.cover_name, False)


def test_view_counts_invitations_and_declined_requests(owner, partner):
    experience = create_experience(partner)
    create_invitation(experience, create_creator())
    create_invitation(create_experience(partner), create_creator())
    for _ in range(2):
        owner.post(f"/requests/{create_request(experience).id}/decline")

    view = fetch_experience(owner, experience)

    assert (view["invitedCount"], view["declinedCount"]) == (1, 2)


def test_view_follows_the_clock_without_a_job(clock, owner, partner):
    experience = create_experience(partner, start_at=NOW + timedelta(minutes=1))
    fields = ("state", "canEdit", "canCancel", "hasEnded", "refreshInSeconds")

    before = fetch_experience(owner, experience)
    clock.set_time(experience.start_at)
    during = fetch_experience(owner, experience)
    clock.set_time(experience.end_at)
    after = fetch_experience(owner, experience)

    assert [before[field] for field in fields] == ["published", True, True, False, 60]
    assert [during[field] for field in fields] == ["closed", False, False, False, 7200]
    assert [after[field] for field in fields] == ["closed", False, False, True, None]


def test_view_runs_one_statement_after_authentication(owner, partner):
    path = f"/partner/experiences/{create_experience(partner).id}"

    assert count_statements(lambda: owner.get(path)) == 2


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("PUT", "", build_experience_body()),
        ("DELETE", "", None),
        ("POST", "/cancel", None),
        ("POST", "/repeat", {"idempotencyKey": "0" * 36}),
        ("GET", "/requests", None),
    ],
)
def test_another_partners_experience_is_not_found(owner, method, suffix, body):
    experience = create_experience()
    create_request(experience)

    response = owner.send_request(
        method, f"/partner/experiences/{experience.id}{suffix}", json=body
    )

    assert get_error(response) == (404, "not_found")


def test_repeat_copies_the_content_into_an_empty_draft(owner, partner):
    source = create_experience(partner, cover_name=create_upload(partner), capacity=1)
    create_request(source, state=AccessRequestState.CONFIRMED)

    draft = get_saved_experience(repeat_experience(owner, source))

    assert (draft.state, draft.confirmed_count) == (ExperienceState.DRAFT, 0)
    assert draft.get_content() == source.get_content() | {
        name: getattr(source, name) + timedelta(weeks=1)
        for name in ("start_at", "end_at", "local_start_date")
    }


@pytest.mark.parametrize(
    ("start_at", "expected_date"),
    [
        (datetime(2027, 3, 26, 17, 30, tzinfo=UTC), "2027-04-02"),
        (datetime(2027, 1, 8, 17, 30, tzinfo=UTC), "2027-01-15"),
        (datetime(2026, 10, 2, 16, 30, tzinfo=UTC), "2027-01-15"),
    ],
    ids=["across daylight saving", "from last week", "from months ago"],
)
def test_repeat_keeps_the_weekday_and_local_time(owner, partner, start_at, expected_date):
    draft = repeat_experience(owner, create_experience(partner, start_at=start_at))

    view = fetch_experience(owner, get_saved_experience(draft))

    assert (view["date"], view["startTime"], view["endTime"]) == (expected_date, "19:30", "21:30")


def test_repeat_with_the_same_idempotency_key_returns_the_same_draft(owner, partner):
    source, key = create_experience(partner), str(uuid.uuid4())

    first, second = (repeat_experience(owner, source, key).json["id"] for _ in range(2))

    assert first == second != str(source.id)


@pytest.mark.parametrize(("start_time", "expected_count"), [("19:00", 2), ("18:59", 1)])
def test_reach_is_a_count_of_matching_creators(owner, start_time, expected_count):
    create_creator()
    create_creator(available_from_minute=19 * 60)
    create_creator(interests={"spa"})
    create_creator(home_city_slug="iasi")

    response = owner.get(
        "/partner/reach", city="bucuresti", type="dining", date="2027-01-15", startTime=start_time
    )

    assert response.json == {"creatorCount": expected_count}
