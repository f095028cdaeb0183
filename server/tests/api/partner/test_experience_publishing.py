import uuid
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select

from serata.database import db
from serata.models.experience import Experience, ExperienceState
from serata.models.partner import MemberRole
from tests.support.client import get_error, get_field_errors
from tests.support.concurrency import run_in_parallel
from tests.support.experiences import get_saved_experience, post_experience, put_experience
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_partner_member,
    create_upload,
)
from tests.support.statements import count_statements


def count_experiences():
    return db.session.scalar(select(func.count(Experience.id)))


def test_draft_may_have_empty_text_and_a_past_date(owner):
    response = post_experience(
        owner, title="", description="", date="2027-01-01", brief={"included": ""}
    )

    draft = get_saved_experience(response)
    assert (draft.state, draft.matching_due_at) == (ExperienceState.DRAFT, None)


def test_publishing_marks_the_experience_as_due_for_matching(owner):
    experience = get_saved_experience(post_experience(owner, publish=True))

    assert experience.state is ExperienceState.PUBLISHED
    assert (experience.published_at, experience.matching_due_at) == (NOW, NOW)


def test_saved_draft_is_published_with_its_last_edits(owner, partner):
    draft = create_experience(partner, state=ExperienceState.DRAFT)

    put_experience(owner, draft, title="Garden brunch", publish=True)

    assert (draft.state, draft.title) == (ExperienceState.PUBLISHED, "Garden brunch")


def test_publishing_names_every_empty_required_field_and_stores_nothing(owner):
    response = post_experience(
        owner, publish=True, title="  ", description="", brief={"included": ""}
    )

    assert get_field_errors(response) == dict.fromkeys(
        ["title", "description", "brief.included"], "required"
    )
    assert count_experiences() == 0


@pytest.mark.parametrize(("start_time", "expected_status"), [("12:00", 422), ("12:01", 200)])
def test_publishing_requires_a_future_start(owner, start_time, expected_status):
    response = post_experience(owner, publish=True, date="2027-01-11", startTime=start_time)

    assert response.status_code == expected_status


def test_publishing_outside_the_partners_city_requires_an_address(owner):
    refused = post_experience(owner, publish=True, city="brasov")
    accepted = post_experience(owner, publish=True, city="brasov", addressText="Piața Sfatului 1")

    assert get_field_errors(refused) == {"addressText": "address_required"}
    assert accepted.json["state"] == "published"


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [
        ({"capacity": 0}, {"capacity": "too_small"}),
        ({"capacity": 51}, {"capacity": "too_large"}),
        ({"title": "x" * 81}, {"title": "too_long"}),
        ({"city": "atlantis"}, {"city": "unknown_city"}),
        ({"date": "9999-12-31"}, {"date": "too_large"}),
        ({"startTime": "24:00"}, {"startTime": "invalid"}),
        ({"endTime": "12:00"}, {"endTime": "end_equals_start"}),
        ({"date": "2027-03-28", "startTime": "03:30"}, {"startTime": "skipped_local_time"}),
        ({"brief": {"storiesRequired": 5}}, {"brief.storiesRequired": "too_large"}),
        ({"brief": {"hashtags": "#casa-lumen"}}, {"brief.hashtags": "invalid_hashtag"}),
        ({"title": "We pay €50 per post"}, {"title": "payment_offer"}),
        ({"description": "Plătim 200 lei pe story"}, {"description": "payment_offer"}),
        ({"addressText": "Sună la 0712 034 567"}, {"addressText": "contact_details"}),
        ({"brief": {"included": "onorariu 50 €"}}, {"brief.included": "payment_offer"}),
        ({"brief": {"rules": "wa.me/40712034567"}}, {"brief.rules": "contact_details"}),
    ],
)
def test_invalid_field_is_refused_in_a_draft_too(owner, fields, expected_errors):
    assert get_field_errors(post_experience(owner, **fields)) == expected_errors


@pytest.mark.parametrize(
    ("date", "start_time", "end_time", "expected_start", "expected_hours"),
    [
        ("2027-01-15", "19:30", "22:30", datetime(2027, 1, 15, 17, 30, tzinfo=UTC), 3),
        ("2027-06-11", "19:30", "22:30", datetime(2027, 6, 11, 16, 30, tzinfo=UTC), 3),
        ("2027-01-15", "22:00", "04:00", datetime(2027, 1, 15, 20, 0, tzinfo=UTC), 6),
        ("2027-03-27", "22:00", "04:00", datetime(2027, 3, 27, 20, 0, tzinfo=UTC), 5),
        ("2027-10-30", "22:00", "04:00", datetime(2027, 10, 30, 19, 0, tzinfo=UTC), 7),
    ],
)
def test_times_are_wall_clock_times_of_the_city(
    owner, date, start_time, end_time, expected_start, expected_hours
):
    response = post_experience(owner, date=date, startTime=start_time, endTime=end_time)

    experience = get_saved_experience(response)
    assert experience.start_at == expected_start
    assert experience.end_at - experience.start_at == timedelta(hours=expected_hours)


def test_hashtags_are_stored_once_and_without_the_disclosure_hashtag(owner):
    hashtags = "#CasaLumen, meniudeiarnă  #casalumen #Publicitate"

    experience = get_saved_experience(post_experience(owner, brief={"hashtags": hashtags}))

    assert experience.hashtags == ["#CasaLumen", "#meniudeiarnă"]


def test_cover_must_be_the_callers_upload(owner):
    response = post_experience(owner, coverId=create_upload(create_creator()))

    assert get_field_errors(response) == {"coverId": "unknown_upload"}


def test_manager_may_keep_a_cover_that_the_owner_uploaded(client, partner):
    experience = create_experience(partner, cover_name=create_upload(partner))
    manager = client.sign_in(create_partner_member(partner, MemberRole.MANAGER))

    assert put_experience(manager, experience, coverId=experience.cover_name).status_code == 200


def test_repeated_idempotency_key_updates_the_first_experience(owner):
    key = str(uuid.uuid4())
    draft = get_saved_experience(post_experience(owner, idempotencyKey=key))

    post_experience(owner, idempotencyKey=key, title="Garden brunch", publish=True)

    assert count_experiences() == 1
    assert (draft.title, draft.state) == ("Garden brunch", ExperienceState.PUBLISHED)


def test_parallel_creates_with_one_idempotency_key_store_one_experience(owner):
    key = str(uuid.uuid4())

    responses = run_in_parallel(
        [lambda: post_experience(owner, idempotencyKey=key, publish=True)] * 8
    )

    assert [response.status_code for response in responses] == [200] * 8
    assert count_experiences() == 1


def test_publishing_runs_seven_statements(owner):
    assert count_statements(lambda: post_experience(owner, publish=True)) == 7


def test_draft_can_be_deleted(owner, partner):
    draft = create_experience(partner, state=ExperienceState.DRAFT)

    assert owner.delete(f"/partner/experiences/{draft.id}").status_code == 204
    assert count_experiences() == 0


def test_published_experience_cannot_be_deleted(owner, partner):
    response = owner.delete(f"/partner/experiences/{create_experience(partner).id}")

    assert get_error(response) == (422, "experience_not_draft")
