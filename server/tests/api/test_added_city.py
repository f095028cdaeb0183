"""The whole loop in a city that `flask add-city` added, seven hours behind București."""

from datetime import datetime, timedelta

import pytest

from serata.models.user import UserRole
from serata.services.matching import send_due_invitations
from tests.support.accounts import (
    create_applicant,
    decide_submission,
    submit_application,
    submit_onboarding,
)
from tests.support.attendees import build_story_urls
from tests.support.client import run_job
from tests.support.experiences import post_experience
from tests.support.factories import create_moderator
from tests.support.matching import list_feed_ids

CITY = "new-york"
# Thursday 19:30 in New York is Friday in both UTC and București.
SCHEDULE = {"date": "2027-01-14", "startTime": "19:30", "endTime": "22:00"}
START_AT = datetime.fromisoformat("2027-01-15T00:30Z")
THURSDAY_EVENING = {"weekdays": [3], "timeFrom": "18:00", "timeTo": "21:00"}


@pytest.fixture
def moderator(app, client):
    options = ["--country-code=US", "--time-zone=America/New_York", "--disclosure-hashtag=ad"]
    app.test_cli_runner().invoke(args=["add-city", CITY, "--name=New York", *options])
    return client.sign_in(create_moderator())


@pytest.fixture
def creator(client, moderator):
    creator = client.sign_in(create_applicant())
    submit_application(creator, city=CITY)
    decide_submission(moderator)
    preferences = {"interests": ["dining"], "extraCities": [], "availability": THURSDAY_EVENING}
    assert creator.put("/me/preferences", preferences).status_code == 200
    return creator


@pytest.fixture
def partner(client, moderator):
    partner = client.sign_in(create_applicant(UserRole.PARTNER))
    submit_onboarding(partner, city=CITY)
    decide_submission(moderator)
    return partner


@pytest.fixture
def experience_id(creator, partner):
    response = post_experience(partner, publish=True, city=CITY, **SCHEDULE)
    run_job(send_due_invitations)
    return response.json["id"]


@pytest.fixture
def request_path(creator, partner, experience_id):
    [invitation] = creator.get("/invitations").json["items"]
    request_id = creator.post(f"/invitations/{invitation['id']}/accept").json["id"]
    partner.post(f"/requests/{request_id}/confirm")
    return f"/requests/{request_id}"


@pytest.mark.parametrize(("day", "is_listed"), [("2027-01-14", True), ("2027-01-15", False)])
def test_feed_filters_by_the_local_day(creator, experience_id, day, is_listed):
    feed_ids = list_feed_ids(creator, **{"from": day, "to": day})

    assert (int(experience_id) in feed_ids) is is_listed


def test_brief_has_the_time_zone_and_disclosure_hashtag_of_the_city(creator, request_path):
    brief = creator.get(f"{request_path}/brief").json

    assert datetime.fromisoformat(brief["startAt"]) == START_AT
    assert (brief["timeZone"], brief["hashtags"][0]) == ("America/New_York", "#ad")


def test_invitation_leads_to_a_score(creator, partner, request_path, clock):
    clock.set_time(START_AT + timedelta(minutes=5))
    creator.post(f"{request_path}/check-in")
    clock.advance_time(timedelta(hours=3))
    partner.put(f"{request_path}/presence")
    submission = {"stories": build_story_urls(3), "reviewUrl": "https://example.com/review"}
    creator.post(f"{request_path}/deliverables", submission)
    partner.post(f"{request_path}/deliverables/accept", {"contentRating": 4})

    assert creator.get("/me/score").json["values"]["score"] == 4.6
