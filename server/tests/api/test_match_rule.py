"""The feed, invitations and the reach count agree on what matches."""

from datetime import datetime
from zoneinfo import ZoneInfo

import pytest

from serata.services.matching import send_due_invitations
from serata.services.reach import count_matching_creators, merge_reach_changes
from tests.support.client import run_job
from tests.support.factories import create_creator
from tests.support.matching import create_due_experience, list_feed_ids, list_invited_creator_ids

FRIDAY, SATURDAY, SUNDAY, MONDAY = "2027-01-15", "2027-01-16", "2027-01-17", "2027-01-18"
FRIDAY_EVENING = {
    "weekday_mask": 0b0010000,
    "available_from_minute": 18 * 60,
    "available_to_minute": 21 * 60,
}
FRIDAY_NIGHT = FRIDAY_EVENING | {"available_from_minute": 22 * 60, "available_to_minute": 2 * 60}
SUNDAY_NIGHT = FRIDAY_NIGHT | {"weekday_mask": 0b1000000}


@pytest.mark.parametrize(
    ("creator_columns", "local_start", "expected_count"),
    [
        ({}, f"{FRIDAY} 00:00", 1),
        ({}, f"{FRIDAY} 23:59", 1),
        ({"interests": {"spa", "events"}}, f"{FRIDAY} 19:00", 0),
        ({"interests": {"spa", "dining"}}, f"{FRIDAY} 19:00", 1),
        ({"home_city_slug": "iasi"}, f"{FRIDAY} 19:00", 0),
        ({"home_city_slug": "iasi", "extra_cities": ["bucuresti"]}, f"{FRIDAY} 19:00", 1),
        ({"weekday_mask": 0b0000001}, f"{MONDAY} 00:30", 1),
        (FRIDAY_EVENING, f"{FRIDAY} 17:59", 0),
        (FRIDAY_EVENING, f"{FRIDAY} 18:00", 1),
        (FRIDAY_EVENING, f"{FRIDAY} 21:00", 1),
        (FRIDAY_EVENING, f"{FRIDAY} 21:01", 0),
        (FRIDAY_EVENING, f"{SATURDAY} 19:00", 0),
        (FRIDAY_NIGHT, f"{FRIDAY} 01:00", 0),
        (FRIDAY_NIGHT, f"{FRIDAY} 22:00", 1),
        (FRIDAY_NIGHT, f"{SATURDAY} 02:00", 1),
        (FRIDAY_NIGHT, f"{SATURDAY} 02:01", 0),
        (FRIDAY_NIGHT, f"{SATURDAY} 23:00", 0),
        (SUNDAY_NIGHT, f"{MONDAY} 01:00", 1),
        (SUNDAY_NIGHT, f"{SUNDAY} 01:00", 0),
    ],
)
def test_match_rule(client, creator_columns, local_start, expected_count):
    start_at = datetime.fromisoformat(local_start).replace(tzinfo=ZoneInfo("Europe/Bucharest"))
    creator = create_creator(**creator_columns)
    experience = create_due_experience(start_at=start_at)
    unmerged_reach = count_matching_creators("bucuresti", experience.type, start_at)

    run_job(send_due_invitations)
    run_job(merge_reach_changes)

    assert len(list_invited_creator_ids()) == expected_count
    assert unmerged_reach == expected_count
    assert count_matching_creators("bucuresti", experience.type, start_at) == expected_count
    assert len(list_feed_ids(client.sign_in(creator))) == expected_count
