"""The feed, its filters and its summary."""

from datetime import UTC, datetime, timedelta

import pytest

from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState, ExperienceType
from serata.queries import feed
from tests.support.access_requests import create_full_experience
from tests.support.client import get_field_errors
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_invitation,
    create_partner,
    create_request,
    create_upload,
)
from tests.support.matching import list_feed_ids
from tests.support.statements import count_statements


@pytest.fixture
def creator(app):
    return create_creator(extra_cities=["iasi"], interests={"dining", "spa"})


@pytest.fixture
def caller(client, creator):
    return client.sign_in(creator)


def test_card_has_the_partners_cover_and_the_callers_state(caller, creator):
    partner = create_partner(name="Casa Lumen")
    partner.cover_name = create_upload(partner)
    experience = create_experience(partner, title="Winter menu")
    create_request(experience, state=AccessRequestState.CONFIRMED)
    create_invitation(experience, creator)

    (card,) = caller.get("/feed").json["items"]

    assert card.pop("cover")["id"] == partner.cover_name
    assert card == {
        "id": str(experience.id),
        "title": "Winter menu",
        "type": "dining",
        "partnerName": "Casa Lumen",
        "cityName": "București",
        "timeZone": "Europe/Bucharest",
        "startAt": "2027-01-14T10:00:00Z",
        "spotsLeft": 4,
        "isWaitlistOnly": False,
        "isInvited": True,
        "requestState": None,
    }


def test_feed_lists_open_experiences_soonest_first(caller):
    published = create_experience(start_at=NOW + timedelta(days=2))
    full, _, _ = create_full_experience(start_at=NOW + timedelta(days=1))
    create_experience(start_at=NOW)
    for state in (ExperienceState.DRAFT, ExperienceState.CANCELLED):
        create_experience(state=state)

    assert list_feed_ids(caller) == [full.id, published.id]


def test_feed_includes_only_the_callers_invitations_outside_the_rule(caller, creator):
    invited, other = (create_experience(city_slug="brasov") for _ in range(2))
    create_invitation(invited, creator)
    create_invitation(other, create_creator())

    assert list_feed_ids(caller) == [invited.id]


def test_feed_follows_a_change_of_interests_at_once(caller, creator):
    experience = create_experience(type=ExperienceType.FASHION)
    assert list_feed_ids(caller) == []

    creator.interests = {"fashion"}

    assert list_feed_ids(caller) == [experience.id]


def test_feed_filters_by_city_and_type(caller):
    in_iasi = create_experience(city_slug="iasi")
    spa = create_experience(type=ExperienceType.SPA)

    assert list_feed_ids(caller, city="iasi") == [in_iasi.id]
    assert list_feed_ids(caller, type="spa") == [spa.id]
    assert list_feed_ids(caller, city="iasi", type="spa") == []


def test_date_filter_covers_the_whole_day_in_the_experiences_city(caller):
    local_midnight = datetime(2027, 1, 14, 22, tzinfo=UTC)
    ids = [
        create_experience(start_at=local_midnight + timedelta(minutes=minutes)).id
        for minutes in (-1, 0, 24 * 60 - 1, 24 * 60)
    ]

    assert list_feed_ids(caller, **{"from": "2027-01-15", "to": "2027-01-15"}) == ids[1:3]


@pytest.mark.parametrize(
    ("query", "expected_errors"),
    [
        ({"city": "atlantis"}, {"city": "unknown_city"}),
        ({"type": "karaoke"}, {"type": "invalid"}),
        ({"from": "15.01.2027"}, {"from": "invalid"}),
        ({"from": "0001-01-01"}, {"from": "invalid"}),
        ({"from": "2027-01-16", "to": "2027-01-15"}, {"to": "invalid"}),
    ],
)
def test_bad_filter_names_its_field(caller, query, expected_errors):
    assert get_field_errors(caller.get("/feed", **query)) == expected_errors


def test_pages_split_experiences_with_equal_starts(caller):
    ids = [create_experience().id for _ in range(3)]

    cursor = caller.get("/feed", limit=2).json["nextCursor"]

    assert list_feed_ids(caller, cursor=cursor) == ids[2:]


def test_summary_lists_the_home_city_first_and_counts_the_filtered_feed(client):
    creator = create_creator(home_city_slug="iasi", extra_cities=["brasov"])
    for city_slug in ("iasi", "iasi", "brasov", "bucuresti"):
        create_experience(city_slug=city_slug)

    summary = client.sign_in(creator).get("/feed/summary", city="iasi").json

    assert [city["slug"] for city in summary["cities"]] == ["iasi", "brasov"]
    assert (summary["experienceCount"], summary["hasMore"]) == (2, False)


def test_summary_stops_counting_at_its_limit(caller):
    partner = create_partner()
    for _ in range(feed.MAX_COUNTED_EXPERIENCES + 2):
        create_experience(partner)

    summary = caller.get("/feed/summary").json

    assert (summary["experienceCount"], summary["hasMore"]) == (50, True)


@pytest.mark.parametrize(
    "path",
    [
        "/feed",
        "/feed/summary",
        "/feed/details?ids={ids}",
        "/experiences/{id}",
        "/invitations",
        "/invitations/count",
        "/me/requests",
    ],
)
def test_read_runs_one_statement_after_authentication(caller, creator, path):
    experiences = [create_experience() for _ in range(4)]
    for experience in experiences[:2]:
        create_invitation(experience, creator)
    for experience in experiences[2:]:
        create_request(experience, creator)
    url = path.format(id=experiences[0].id, ids=",".join(str(item.id) for item in experiences))

    assert caller.get(url).status_code == 200
    assert count_statements(lambda: caller.get(url)) == 2
