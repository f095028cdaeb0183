"""Fixtures of the tests that run the production entries. Mark their modules with `cluster`."""

import pytest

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
