"""MySQL crashes and recovers under load, while the API and the scheduler keep running."""

import uuid

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.access_request import AccessRequest
from serata.models.community import CommunityPost
from serata.models.experience import Experience
from serata.models.ticket import Ticket
from tests.support.apps import open_test_app
from tests.support.experiences import build_experience_body
from tests.support.factories import create_creator, create_experience, create_partner
from tests.support.matching import create_due_experience, list_invited_pairs
from tests.support.mysql import run_mysql
from tests.support.processes import wait_until
from tests.support.write_load import send_writes_through_fault

pytestmark = pytest.mark.cluster

CREATOR_COUNT = 40


@pytest.fixture(scope="module")
def mysql(tmp_path_factory):
    with run_mysql(tmp_path_factory.mktemp("mysql")) as server:
        yield server


@pytest.fixture(scope="module")
def session_app(mysql, session_clock, session_mailer, tmp_path_factory):
    """Puts the other fixtures of this module on its own MySQL."""
    _, database_url = mysql
    with open_test_app(
        database_url,
        clock=session_clock,
        mailer=session_mailer,
        upload_directory=tmp_path_factory.mktemp("uploads"),
    ) as app:
        yield app


@pytest.fixture
def restart_mysql(mysql):
    def kill_and_start():
        process, _ = mysql
        process.kill()
        process.start()

    return kill_and_start


def add_idempotency_key(body):
    return body | {"idempotencyKey": str(uuid.uuid4())}


def test_each_answered_write_is_stored_once(cluster, client, restart_mysql):
    experience = create_experience()
    partner_token = client.sign_in(create_partner()).token
    models, writes = [], []
    for _ in range(CREATOR_COUNT):
        token = client.sign_in(create_creator()).token
        models += [AccessRequest, CommunityPost, Ticket, Experience]
        writes += [
            (f"/experiences/{experience.id}/requests", token, None),
            ("/community/posts", token, add_idempotency_key({"text": "Hello"})),
            ("/tickets", token, add_idempotency_key({"subject": "Help", "body": "Please"})),
            ("/partner/experiences", partner_token, add_idempotency_key(build_experience_body())),
        ]

    responses, failure_count = send_writes_through_fault(
        cluster.start_api(worker_count=2), writes, restart_mysql
    )

    assert failure_count > 0
    assert {response.status_code for response in responses} == {200}
    answered = {
        (model, int(item.json()["id"])) for model, item in zip(models, responses, strict=True)
    }
    stored = {(model, key) for model in set(models) for key in db.session.scalars(select(model.id))}
    assert stored - {(Experience, experience.id)} == answered
    assert len(answered) == len(writes)


def test_scheduler_resumes_without_a_restart(cluster, restart_mysql):
    create_creator()
    create_due_experience()
    scheduler = cluster.start_scheduler()
    wait_until(list_invited_pairs)
    db.session.commit()

    restart_mysql()
    create_due_experience()

    assert wait_until(lambda: len(list_invited_pairs()) == 2)
    scheduler.kill()
