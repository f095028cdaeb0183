"""The scheduler is down at 09:00."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.support.factories import create_creator, create_experience
from tests.support.matching import list_invited_creator_ids, run_daily_matching

# 08:59 in București.
OUTAGE_START = datetime(2027, 1, 11, 6, 59, tzinfo=UTC)


@pytest.mark.parametrize("outage", [timedelta(minutes=2), timedelta(hours=14), timedelta(hours=50)])
def test_missed_daily_run_happens_once_when_the_scheduler_returns(clock, outage):
    clock.set_time(OUTAGE_START)
    creator = create_creator()
    for _ in range(12):
        create_experience()
    run_daily_matching()

    clock.advance_time(outage)
    run_daily_matching()
    create_creator()
    run_daily_matching()

    assert list_invited_creator_ids() == [creator.user_id] * 5
