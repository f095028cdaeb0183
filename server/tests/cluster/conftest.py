"""Fixtures of the tests that run the production entries. Mark their modules with `cluster`."""

from datetime import date

import pytest

from serata.database import db
from serata.models.matching import DailyMatchingRun
from serata.services.invitation_quotas import lock_matching
from tests.support.cluster import Cluster


@pytest.fixture(scope="module")
def cluster(session_app, tmp_path_factory):
    """Valkey and SMTP. The log of each process is in pytest's temporary directory."""
    settings = session_app.extensions["runtime"].settings
    with Cluster(settings, tmp_path_factory.mktemp("cluster")) as cluster:
        yield cluster


@pytest.fixture(autouse=True)
def _use_system_time(clock):
    """The production entries read the system clock, so the factories must too."""
    clock.set_time(None)


@pytest.fixture(autouse=True)
def _skip_daily_matching(app):
    """From 09:00 a scheduler would otherwise invite each test's creators at an arbitrary moment."""
    lock_matching()
    db.session.merge(
        DailyMatchingRun(city_slug="bucuresti", local_date=date.max, next_creator_id=None)
    )
    db.session.commit()
