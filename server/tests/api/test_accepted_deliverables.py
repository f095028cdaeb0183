from serata.database import db
from serata.models.user import User, UserStatus
from tests.support.attendees import AttendeeDriver, create_rated_attendee
from tests.support.factories import create_experience, create_partner


def list_experiences(attendee, **query):
    return attendee.as_partner.get("/partner/deliverables", **query).json


def test_list_holds_only_the_accepted_deliverables_of_the_partner(client, clock):
    accepted = create_rated_attendee(client, clock)
    submitted, rejected = (AttendeeDriver(client, accepted.experience) for _ in range(2))
    submitted.submit_deliverable()
    rejected.submit_deliverable()
    rejected.reject_deliverable()
    create_rated_attendee(client, clock)

    (experience,) = list_experiences(accepted)["items"]

    assert [(item["id"], len(item["stories"])) for item in experience["deliverables"]] == [
        (str(accepted.request.id), 3)
    ]


def test_list_is_paged_latest_first(client, clock):
    earlier = create_rated_attendee(client, clock)
    later = create_rated_attendee(client, clock, experience=create_experience(earlier.partner))

    first_page = list_experiences(earlier, limit=1)
    second_page = list_experiences(earlier, limit=1, cursor=first_page["nextCursor"])

    titles = [page["items"][0]["title"] for page in (first_page, second_page)]
    assert titles == [later.experience.title, earlier.experience.title]


def test_totals_count_the_followers_of_a_returning_creator_once(client, clock):
    first = create_rated_attendee(client, clock)
    second_experience = create_experience(first.partner)
    create_rated_attendee(client, clock, experience=second_experience, creator=first.profile)
    create_rated_attendee(client, clock, experience=second_experience)

    assert first.as_partner.get("/partner/deliverables/totals").json == {
        "creatorCount": 2,
        "followerCount": 25_000,
        "storyCount": 9,
        "reviewCount": 3,
    }


def test_totals_are_zero_without_deliverables(client):
    totals = client.sign_in(create_partner()).get("/partner/deliverables/totals").json

    assert set(totals.values()) == {0}


def test_list_omits_a_deleted_account(client, clock):
    attendee = create_rated_attendee(client, clock)
    db.session.get(User, attendee.profile.user_id).status = UserStatus.DELETED

    assert list_experiences(attendee)["items"] == []
