import pytest

from serata.models.access_request import AccessRequestState
from serata.models.partner import MemberRole
from tests.support.accounts import PARTNER_BODY, PROFILE_BODY, decide_submission
from tests.support.client import get_field_errors
from tests.support.factories import (
    create_creator,
    create_experience,
    create_moderator,
    create_partner,
    create_partner_member,
    create_request,
    create_upload,
    list_notification_kinds,
)
from tests.support.statements import count_statements

AVAILABILITY = {"weekdays": [4, 5], "timeFrom": "22:00", "timeTo": "02:00"}


def update_profile(client, **overrides):
    return client.put("/me/profile", PROFILE_BODY | overrides)


def update_preferences(client, **overrides):
    body = {"interests": ["spa", "dining"], "extraCities": [], "availability": AVAILABILITY}
    return client.put("/me/preferences", body | overrides)


def update_partner(client, **overrides):
    return client.put("/me/partner", PARTNER_BODY | overrides)


def list_city_slugs(response):
    profile = response.json["creator"]
    return [city["slug"] for city in (profile["city"], *profile["extraCities"])]


@pytest.fixture
def creator(client):
    return client.sign_in(create_creator(social_handle="ana.pop"))


@pytest.fixture
def moderator(client):
    return client.sign_in(create_moderator())


def test_get_me_runs_three_statements(creator):
    assert count_statements(lambda: creator.get("/me")) == 3


def test_display_name_changes_without_a_moderator(creator):
    profile = update_profile(creator, displayName="Ana Maria").json["creator"]

    assert (profile["displayName"], profile["pendingChange"]) == ("Ana Maria", None)


@pytest.mark.parametrize(
    "change", [{"socialHandle": "ana.nou"}, {"followers": 20_000}, {"socialPlatform": "tiktok"}]
)
def test_changed_social_account_is_used_only_after_approval(creator, moderator, change):
    waiting = update_profile(creator, **change).json["creator"]
    decide_submission(moderator)
    approved = creator.get("/me").json["creator"]

    assert change.items() <= waiting["pendingChange"].items()
    assert not change.items() <= waiting.items()
    assert change.items() <= approved.items()
    assert approved["pendingChange"] is None


def test_rejected_change_keeps_the_verified_values_and_shows_the_reason(creator, moderator):
    update_profile(creator, followers=900_000)
    decide_submission(moderator, reason="The profile shows 12,600.")

    me = creator.get("/me").json

    assert (me["status"], me["creator"]["followers"]) == ("verified", 12_500)
    assert me["creator"]["pendingChange"]["rejectReason"] == "The profile shows 12,600."


def test_new_change_does_not_show_the_earlier_rejection(creator, moderator):
    update_profile(creator, followers=900_000)
    decide_submission(moderator, reason="The profile shows 12,600.")

    response = update_profile(creator, followers=12_600)

    assert response.json["creator"]["pendingChange"]["rejectReason"] is None


def test_sending_the_verified_values_cancels_a_change(creator, moderator):
    update_profile(creator, socialHandle="ana.nou")

    assert update_profile(creator).json["creator"]["pendingChange"] is None
    assert moderator.get("/moderation/verifications").json["profileChangeCount"] == 0


def test_display_name_may_not_contain_the_handle_that_is_still_in_use(creator):
    response = update_profile(creator, displayName="ana.pop", socialHandle="ana.nou")

    assert get_field_errors(response) == {"displayName": "handle_in_display_name"}


def test_preferences_are_stored(creator):
    profile = update_preferences(creator).json["creator"]

    assert (profile["interests"], profile["availability"]) == (["dining", "spa"], AVAILABILITY)


def test_extra_cities_replace_the_earlier_ones(creator):
    update_preferences(creator, extraCities=["iasi", "brasov"])

    response = update_preferences(creator, extraCities=["bucuresti", "iasi"])

    assert list_city_slugs(response) == ["bucuresti", "iasi"]


@pytest.mark.parametrize(
    ("city", "expected_slugs"),
    [("constanta", ["constanta", "brasov", "iasi"]), ("iasi", ["iasi", "brasov"])],
)
def test_new_home_city_replaces_the_old_one(creator, city, expected_slugs):
    update_preferences(creator, extraCities=["iasi", "brasov"])

    assert list_city_slugs(update_profile(creator, city=city)) == expected_slugs


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"extraCities": ["iasi", "brasov", "constanta"]}, {"extraCities": "too_many"}),
        ({"extraCities": ["atlantis"]}, {"extraCities": "unknown_city"}),
        ({"availability": AVAILABILITY | {"weekdays": []}}, {"availability.weekdays": "too_few"}),
        (
            {"availability": AVAILABILITY | {"weekdays": [7]}},
            {"availability.weekdays": "too_large"},
        ),
        ({"availability": AVAILABILITY | {"timeTo": "24:00"}}, {"availability.timeTo": "invalid"}),
    ],
)
def test_preferences_name_the_refused_field(creator, overrides, expected_errors):
    assert get_field_errors(update_preferences(creator, **overrides)) == expected_errors


def test_changed_venue_name_is_used_only_after_approval(client, moderator):
    owner = client.sign_in(create_partner(name="Casa Lumen"))

    waiting = update_partner(owner, name="Lumen Bistro").json["partner"]
    decide_submission(moderator)

    assert (waiting["name"], waiting["pendingChange"]["name"]) == ("Casa Lumen", "Lumen Bistro")
    assert owner.get("/me").json["partner"]["name"] == "Lumen Bistro"


def test_manager_may_keep_a_cover_that_the_owner_uploaded(client):
    partner = create_partner()
    partner.cover_name = create_upload(partner)
    manager = client.sign_in(create_partner_member(partner, MemberRole.MANAGER))

    assert update_partner(manager, cover=partner.cover_name).status_code == 200


@pytest.mark.parametrize(
    ("own_address", "new_address", "expected_kinds"),
    [
        (None, "Str. Nouă 1", ["experience_relocated"]),
        (None, "Str. Icoanei 18", []),
        ("Terasa din parc", "Str. Nouă 1", []),
    ],
)
def test_new_venue_address_notifies_the_creators_whose_experience_moves(
    client, own_address, new_address, expected_kinds
):
    partner, attendee = create_partner(), create_creator()
    experience = create_experience(partner, address_text=own_address)
    create_request(experience, attendee, state=AccessRequestState.CONFIRMED)

    update_partner(client.sign_in(partner), addressText=new_address)

    assert list_notification_kinds(attendee) == expected_kinds


def test_language_is_stored(creator):
    creator.put("/me/language", {"language": "ro"})

    assert creator.get("/me").json["language"] == "ro"


@pytest.mark.parametrize("category", ["invites", "confirmations", "reminders", "community"])
def test_each_notification_toggle_is_stored(creator, category):
    prefs = creator.get("/me").json["notifPrefs"] | {category: False}

    assert creator.put("/me/notif-prefs", prefs).json["notifPrefs"] == prefs
