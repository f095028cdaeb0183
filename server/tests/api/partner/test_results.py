import csv
import io
from datetime import UTC, datetime

import pytest

from serata.models.access_request import AccessRequestState
from serata.models.deliverable import Deliverable, DeliverableState
from serata.models.experience import ExperienceState
from tests.support.client import get_field_errors
from tests.support.factories import (
    create_creator,
    create_experience,
    create_invitation,
    create_partner,
    create_request,
    save_record,
)
from tests.support.statements import count_statements

JANUARY = {"from": "2027-01-01", "to": "2027-01-31"}


def create_funnel(partner, **columns):
    """Store an experience with 5 invited, 4 requested, 3 confirmed, 2 attended and 1 delivered."""
    experience = create_experience(partner, **columns)
    creators = [create_creator() for _ in range(5)]
    for creator in creators:
        create_invitation(experience, creator)
    requests = [
        create_request(experience, creator, state=AccessRequestState(state))
        for creator, state in zip(
            creators[:4], ["attended", "attended", "no_show", "withdrawn"], strict=True
        )
    ]
    save_record(Deliverable(request_id=requests[0].id, state=DeliverableState.ACCEPTED))
    save_record(Deliverable(request_id=requests[1].id, state=DeliverableState.REJECTED))


def export_results(client, language="en"):
    return client.get("/partner/results/export", **JANUARY, language=language).json["content"]


def test_results_total_the_partners_own_funnels(owner, partner):
    for funnel_partner in (partner, partner, create_partner()):
        create_funnel(funnel_partner)

    assert owner.get("/partner/results", **JANUARY).json == {
        "experienceCount": 2,
        "invitedCount": 10,
        "requestedCount": 8,
        "confirmedCount": 6,
        "attendedCount": 4,
        "deliveredCount": 2,
        "noShowCount": 2,
    }


def test_results_leave_out_drafts_and_cancelled_experiences(owner, partner):
    create_experience(partner, state=ExperienceState.DRAFT)
    create_funnel(partner, state=ExperienceState.CANCELLED)

    assert set(owner.get("/partner/results", **JANUARY).json.values()) == {0}


@pytest.mark.parametrize(
    ("start_at", "expected_count"),
    [
        (datetime(2026, 12, 31, 21, 59, tzinfo=UTC), 0),
        (datetime(2026, 12, 31, 22, 0, tzinfo=UTC), 1),
        (datetime(2027, 1, 31, 21, 59, tzinfo=UTC), 1),
        (datetime(2027, 1, 31, 22, 0, tzinfo=UTC), 0),
    ],
)
def test_period_covers_whole_days_in_the_city(owner, partner, start_at, expected_count):
    create_experience(partner, start_at=start_at)

    assert owner.get("/partner/results", **JANUARY).json["experienceCount"] == expected_count


@pytest.mark.parametrize("to_date", ["2026-12-31", "2028-01-02"])
def test_reversed_or_overlong_period_is_refused(owner, to_date):
    response = owner.get("/partner/results", **JANUARY | {"to": to_date})

    assert get_field_errors(response) == {"to": "invalid_period"}


def test_romanian_export_has_a_byte_order_mark_and_semicolons(owner, partner):
    create_funnel(partner, title="Cină în grădină")
    create_experience()

    assert export_results(owner, "ro") == (
        "\ufeffData;Experiență;Invitații;Cereri;Confirmați;Prezenți;Au livrat\r\n"
        "2027-01-14;Cină în grădină;5;4;3;2;1\r\n"
    )


@pytest.mark.parametrize(
    ("title", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+1 welcome", "'+1 welcome"),
        ("-50% brunch", "'-50% brunch"),
        ("@casalumen", "'@casalumen"),
        ("Brunch;=1+1", "Brunch;'=1+1"),
        ('Wine, "jazz" + tapas', 'Wine, "jazz" + tapas'),
    ],
)
def test_export_has_no_cell_that_is_read_as_a_formula(owner, partner, title, expected_cell):
    create_experience(partner, title=title)

    _header, row = csv.reader(io.StringIO(export_results(owner)))

    assert row[1] == expected_cell


def test_results_and_export_run_one_statement_after_authentication(owner, partner):
    for _ in range(3):
        create_funnel(partner)

    assert count_statements(lambda: owner.get("/partner/results", **JANUARY)) == 2
    assert count_statements(lambda: export_results(owner)) == 2
