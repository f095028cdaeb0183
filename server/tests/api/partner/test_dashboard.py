from datetime import timedelta

import pytest

from serata.models.access_request import AccessRequestState
from serata.models.deliverable import Deliverable, DeliverableState
from serata.models.experience import ExperienceState
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_request,
    save_record,
)
from tests.support.statements import count_statements

GROUPS = ["upcoming", "to_rate", "drafts", "past"]
YESTERDAY = NOW - timedelta(days=1)


def list_items(client, group="upcoming"):
    return client.get("/partner/dashboard", group=group).json["items"]


def create_attendee(experience, state, deliverable_state=None):
    request = create_request(experience, state=AccessRequestState(state))
    if deliverable_state:
        save_record(Deliverable(request_id=request.id, state=DeliverableState(deliverable_state)))


@pytest.mark.parametrize(
    ("state", "hours_to_start", "attendee", "expected_group"),
    [
        ("draft", 24, None, "drafts"),
        ("draft", -24, None, "drafts"),
        ("published", 24, None, "upcoming"),
        ("closed", -1, ["confirmed"], "upcoming"),
        ("published", -2, ["confirmed"], "to_rate"),
        ("closed", -24, None, "past"),
        ("completed", -24, ["attended", "submitted"], "to_rate"),
        ("completed", -24, ["no_show", "submitted"], "past"),
        ("completed", -24, ["attended", "accepted"], "past"),
        ("cancelled", 24, ["confirmed"], "past"),
    ],
)
def test_experience_is_in_exactly_one_group(
    owner, partner, state, hours_to_start, attendee, expected_group
):
    start_at = NOW + timedelta(hours=hours_to_start)
    experience = create_experience(partner, state=ExperienceState(state), start_at=start_at)
    if attendee:
        create_attendee(experience, *attendee)

    assert [group for group in GROUPS if list_items(owner, group)] == [expected_group]


def test_upcoming_is_paged_soonest_first_without_foreign_experiences(owner, partner):
    for days in (3, 1, 2):
        create_experience(partner, title=f"Day {days}", start_at=NOW + timedelta(days=days))
    create_experience()

    first = owner.get("/partner/dashboard", limit=2).json
    second = owner.get("/partner/dashboard", limit=2, cursor=first["nextCursor"]).json

    titles = [item["title"] for item in first["items"] + second["items"]]
    assert titles == ["Day 1", "Day 2", "Day 3"]


def test_row_counts_requests_by_state(owner, partner):
    experience = create_experience(partner)
    for state, count in {"requested": 3, "confirmed": 2, "waitlisted": 1, "withdrawn": 1}.items():
        for _ in range(count):
            create_request(experience, state=AccessRequestState(state))

    (item,) = list_items(owner)

    fields = ("requestedCount", "confirmedCount", "waitlistCount", "pendingDeliverableCount")
    assert [item[field] for field in fields] == [3, 2, 1, 0]


def test_pending_deliverables_are_those_due_or_submitted(owner, partner):
    experience = create_experience(partner, start_at=YESTERDAY, capacity=10)
    for deliverable_state in (None, *DeliverableState):
        create_attendee(experience, "attended", deliverable_state)
    create_attendee(experience, "no_show")

    assert list_items(owner, "to_rate")[0]["pendingDeliverableCount"] == 3


def test_summary_counts_the_partners_groups(owner, partner):
    for _ in range(3):
        create_experience(partner)
    for _ in range(2):
        create_experience(partner, state=ExperienceState.DRAFT)
    create_attendee(create_experience(partner, start_at=YESTERDAY), "confirmed")
    create_request(create_experience())

    assert owner.get("/partner/dashboard/summary").json == {
        "upcomingCount": 3,
        "toRateCount": 1,
        "draftCount": 2,
        "unansweredRequests": None,
    }


def test_summary_leads_to_the_oldest_request_that_can_be_answered(owner, partner):
    recent, oldest = create_experience(partner), create_experience(partner)
    for _ in range(3):
        create_request(recent)
    create_request(oldest, create_creator(display_name="Mara"), created_at=YESTERDAY)
    create_request(create_experience(partner, state=ExperienceState.CANCELLED))
    create_request(create_experience(partner, start_at=NOW))

    unanswered = owner.get("/partner/dashboard/summary").json["unansweredRequests"]

    assert (unanswered["count"], unanswered["experienceId"]) == (4, str(oldest.id))
    assert (len(unanswered["avatars"]), unanswered["avatars"][0]["displayName"]) == (3, "Mara")


@pytest.mark.parametrize(("path", "expected_count"), [("", 2), ("/summary", 3)])
def test_statement_count_does_not_grow_with_the_list(owner, partner, path, expected_count):
    for _ in range(4):
        create_request(create_experience(partner))

    assert count_statements(lambda: owner.get(f"/partner/dashboard{path}")) == expected_count
