import uuid
from datetime import UTC, datetime, timedelta
from functools import partial

import pytest

from serata.models.notification import NotificationKind
from tests.support.attendees import (
    MICROSECOND,
    REVIEW_URL,
    AttendeeDriver,
    build_story_url,
    build_story_urls,
    create_ended_attendee,
)
from tests.support.client import get_error, get_field_errors
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_creator, create_upload, list_notification_kinds


@pytest.fixture
def attendee(client, clock):
    return create_ended_attendee(client, clock)


def list_story_urls(attendee):
    return [story["url"] for story in attendee.get_deliverable()["stories"]]


@pytest.mark.parametrize(("offset", "expected_status"), [(-MICROSECOND, 422), (timedelta(), 204)])
def test_deliverable_opens_at_the_start(client, clock, offset, expected_status):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at + offset)

    assert attendee.add_story(build_story_url(0)).status_code == expected_status


def test_deliverable_opens_at_an_earlier_check_in(client, clock):
    attendee = AttendeeDriver(client)
    clock.set_time(attendee.start_at - timedelta(minutes=30))
    attendee.check_in()

    assert attendee.add_story(build_story_url(0)).status_code == 204


def test_due_at_is_48_real_hours_after_the_end_across_the_clock_change(client):
    # 22:00 in București on 26 March, so dueAt is 23:00 there on 28 March.
    end_at = datetime(2027, 3, 26, 20, tzinfo=UTC)
    attendee = AttendeeDriver(client, start_at=end_at - timedelta(hours=2), end_at=end_at)

    assert attendee.get_deliverable()["dueAt"] == "2027-03-28T20:00:00Z"


@pytest.mark.parametrize(("offset", "expected_status"), [(-MICROSECOND, 200), (timedelta(), 422)])
def test_submission_closes_at_due_at_without_a_job(attendee, clock, offset, expected_status):
    clock.set_time(attendee.due_at + offset)

    assert attendee.submit_deliverable().status_code == expected_status


def test_screenshots_and_links_are_saved_one_by_one(attendee):
    upload_name = create_upload(attendee.profile)

    attendee.add_story(upload_name)
    attendee.add_story(f"Uite: {build_story_url(0)}?igsh=MWtq")

    screenshot, link = attendee.get_deliverable()["stories"]
    assert (screenshot["image"]["id"], link["url"]) == (upload_name, build_story_url(0))


def test_same_story_with_other_tracking_parameters_is_a_duplicate(attendee):
    attendee.add_story(build_story_url(0))

    response = attendee.add_story(f"{build_story_url(0)}/?igsh=other")

    assert get_field_errors(response) == {"story": "duplicate_story"}


def test_upload_id_and_upload_url_are_one_story(attendee):
    upload_name = create_upload(attendee.profile)
    attendee.add_story(upload_name)

    assert get_error(attendee.add_story(f"/uploads/{upload_name}.jpg")) == (422, "duplicate_story")


def test_retry_with_the_same_key_saves_one_story(attendee):
    key = str(uuid.uuid4())

    statuses = [attendee.add_story(build_story_url(0), key).status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_story_urls(attendee) == build_story_urls(1)


def test_upload_of_another_user_is_refused(attendee):
    response = attendee.add_story(create_upload(create_creator()))

    assert get_field_errors(response) == {"story": "unknown_upload"}


def test_link_outside_the_story_platforms_is_refused(attendee):
    response = attendee.add_story("https://instagram.com.example.org/stories/a/1")

    assert get_field_errors(response) == {"story": "not_story_link"}


def test_concurrent_additions_stop_at_four_stories(attendee):
    responses = run_in_parallel([partial(attendee.add_story, url) for url in build_story_urls(8)])

    assert sorted(response.status_code for response in responses) == [204] * 4 + [422] * 4
    assert len(list_story_urls(attendee)) == 4


def test_removing_a_story_twice_lowers_the_count_once(attendee):
    attendee.save_complete_deliverable()
    story_id = attendee.get_deliverable()["stories"][0]["id"]

    for _ in range(2):
        attendee.as_creator.delete(f"{attendee.path}/deliverables/stories/{story_id}")

    assert attendee.submit_deliverable(story_count=0).json["params"]["saved"] == 2


def test_story_of_another_request_cannot_be_removed(client, attendee):
    attendee.add_story(build_story_url(0))
    story_id = attendee.get_deliverable()["stories"][0]["id"]
    other = AttendeeDriver(client, attendee.experience)

    other.as_creator.delete(f"{other.path}/deliverables/stories/{story_id}")

    assert list_story_urls(attendee) == build_story_urls(1)


@pytest.mark.parametrize(
    ("text", "expected"), [("Uite: maps.app.goo.gl/AbC123.", REVIEW_URL), (" ", None)]
)
def test_review_link_is_normalized_or_removed(attendee, text, expected):
    attendee.save_review_url("https://example.com/review")

    attendee.save_review_url(text)

    assert attendee.get_deliverable()["reviewUrl"] == expected


@pytest.mark.parametrize(
    ("stories_required", "story_count", "expected_code"),
    [
        (3, 2, "too_few_stories"),
        (3, 3, None),
        (3, 4, None),
        (3, 5, "too_many_stories"),
        (4, 3, "too_few_stories"),
    ],
)
def test_submission_needs_the_required_stories_and_at_most_four(
    client, clock, stories_required, story_count, expected_code
):
    attendee = create_ended_attendee(client, clock, stories_required=stories_required)

    assert attendee.submit_deliverable(story_count).json.get("code") == expected_code


def test_submission_counts_a_repeated_story_once(attendee):
    body = {"stories": [build_story_url(0)] * 3, "reviewUrl": REVIEW_URL}

    response = attendee.as_creator.post(f"{attendee.path}/deliverables", body)

    assert response.json["params"] == {"min": 3, "max": 4, "saved": 1}


@pytest.mark.parametrize(
    ("is_required", "expected_code"), [(True, "review_required"), (False, None)]
)
def test_review_link_follows_review_required(client, clock, is_required, expected_code):
    attendee = create_ended_attendee(client, clock, review_required=is_required)

    assert attendee.submit_deliverable(review_url=None).json.get("code") == expected_code


def test_refused_submission_keeps_what_is_saved(attendee):
    attendee.save_complete_deliverable()

    attendee.submit_deliverable(story_count=5, review_url="https://example.com/other")

    assert list_story_urls(attendee) == build_story_urls(3)
    assert attendee.get_deliverable()["reviewUrl"] == REVIEW_URL


def test_repeated_submission_notifies_the_partner_once(attendee):
    attendee.save_complete_deliverable()

    responses = [attendee.as_creator.post(f"{attendee.path}/deliverables", {}) for _ in range(2)]

    assert [response.json["deliverableState"] for response in responses] == ["submitted"] * 2
    assert list_notification_kinds(attendee.partner) == [NotificationKind.DELIVERABLE_SUBMITTED]


def test_submitted_deliverable_is_locked(attendee):
    attendee.submit_deliverable()

    assert get_error(attendee.add_story(build_story_url(3))) == (422, "deliverable_locked")
    assert get_error(attendee.save_review_url("")) == (422, "deliverable_locked")


@pytest.mark.parametrize("link", ["wa.me/40712034567", "https://T.me/anapop"])
def test_messaging_link_is_refused_as_the_review(attendee, link):
    responses = [attendee.save_review_url(link), attendee.submit_deliverable(review_url=link)]

    assert list(map(get_field_errors, responses)) == [{"reviewUrl": "contact_details"}] * 2


def test_review_link_may_hold_digits_like_a_phone_number(attendee):
    assert attendee.save_review_url("https://example.com/reviews/0712034567").status_code == 204
