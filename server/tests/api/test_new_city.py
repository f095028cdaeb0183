"""The whole loop over HTTP in a city that `flask add-city` adds, on the far side of UTC."""

from datetime import UTC, datetime

import pytest

from serata.services.matching import send_due_invitations
from tests.support.attendees import REVIEW_URL, build_story_urls
from tests.support.client import ApiClient, get_error, get_field_errors, run_job
from tests.support.experiences import post_experience
from tests.support.factories import PASSWORD, create_moderator
from tests.support.matching import list_feed_ids, run_daily_matching

ADD_CITY_COMMAND = (
    "add-city los-angeles --name 'Los Angeles' --country-code US"
    " --time-zone America/Los_Angeles --disclosure-hashtag ad"
)
# Friday evening in Los Angeles is Saturday morning in UTC and in București.
DINNER_FIELDS = {
    "city": "los-angeles",
    "date": "2027-01-15",
    "startTime": "19:30",
    "endTime": "22:00",
}
FRIDAY_EVENINGS = {"weekdays": [4], "timeFrom": "18:00", "timeTo": "23:00"}


@pytest.fixture
def register_member(app, client):
    """Adds the city, and returns a function that takes an account through verification."""
    assert app.test_cli_runner().invoke(args=ADD_CITY_COMMAND).exit_code == 0
    moderator = client.sign_in(create_moderator())

    def register_and_verify(role, path, fields):
        credentials = {"email": f"{role}@example.com", "password": PASSWORD, "role": role}
        caller = ApiClient(app, client.post("/auth/register", credentials).json["token"])
        caller.put(path, fields | {"city": "los-angeles"})
        (submission,) = moderator.get("/moderation/verifications").json["items"]
        moderator.post(f"/moderation/verifications/{submission['id']}/approve", {"revision": 1})
        return caller

    return register_and_verify


@pytest.fixture
def partner(register_member):
    fields = {
        "name": "Palm Court",
        "type": "venue",
        "addressText": "1 Main St",
        "contactRole": "Owner",
    }
    return register_member("partner", "/me/onboarding", fields)


@pytest.fixture
def creator(register_member):
    fields = {
        "displayName": "Maya",
        "socialHandle": "eats.west",
        "followers": 12_500,
        "photos": [],
        "interests": ["dining"],
        "acceptsGuidelines": True,
        "isAdult": True,
    }
    caller = register_member("creator", "/me/application", fields)
    preferences = {"interests": ["dining"], "extraCities": [], "availability": FRIDAY_EVENINGS}
    caller.put("/me/preferences", preferences)
    return caller


def test_creator_goes_from_application_to_score(clock, partner, creator):
    experience_id = post_experience(partner, **DINNER_FIELDS, publish=True).json["id"]
    run_job(send_due_invitations)
    assert list_feed_ids(creator, **{"from": "2027-01-15", "to": "2027-01-15"}) == [
        int(experience_id)
    ]

    (invitation,) = creator.get("/invitations").json["items"]
    path = "/requests/" + creator.post(f"/invitations/{invitation['id']}/accept").json["id"]
    assert partner.post(f"{path}/confirm").json["state"] == "confirmed"

    (brief,) = creator.get("/calendar").json["items"]
    assert (brief["localDate"], brief["startAt"]) == ("2027-01-15", "2027-01-16T03:30:00Z")
    assert (brief["timeZone"], brief["hashtags"][0]) == ("America/Los_Angeles", "#ad")

    clock.set_time(datetime(2027, 1, 16, 2, 29, tzinfo=UTC))
    assert get_error(creator.post(f"{path}/check-in")) == (422, "check_in_not_open")
    assert [item["id"] for item in partner.get("/partner/door").json["items"]] == [experience_id]

    clock.set_time(datetime(2027, 1, 16, 3, 35, tzinfo=UTC))
    creator.post(f"{path}/check-in")
    assert partner.put(f"{path}/presence").json["attendance"] == "on_time"

    creator.post(f"{path}/deliverables", {"stories": build_story_urls(3), "reviewUrl": REVIEW_URL})
    partner.post(f"{path}/deliverables/accept", {"contentRating": 4})
    assert creator.get("/me/score").json["values"]["score"] == 4.6


def test_daily_run_starts_at_nine_in_the_city(clock, partner, creator):
    post_experience(partner, **DINNER_FIELDS | {"type": "spa"}, publish=True)
    run_daily_matching()
    preferences = {"interests": ["spa"], "extraCities": [], "availability": FRIDAY_EVENINGS}
    creator.put("/me/preferences", preferences)

    counts = []
    for hour, minute in [(16, 59), (17, 0)]:
        clock.set_time(datetime(2027, 1, 11, hour, minute, tzinfo=UTC))
        run_daily_matching()
        counts.append(creator.get("/invitations/count").json["count"])

    assert counts == [0, 1]


def test_local_phone_number_is_read_by_the_citys_country(partner):
    response = post_experience(partner, **DINNER_FIELDS, description="Call (213) 555-0143")

    assert get_field_errors(response) == {"description": "contact_details"}
