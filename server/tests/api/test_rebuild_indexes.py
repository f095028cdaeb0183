"""`flask rebuild-indexes` repairs what an edit in SQL bypassed."""

import pytest
from sqlalchemy import update

from serata.database import db
from serata.models.creator import CreatorProfile
from serata.services.reach import count_matching_creators, merge_reach_changes
from serata.services.search_index import update_search_index
from tests.support.client import run_job
from tests.support.factories import NOW, create_creator, create_moderator


@pytest.fixture(autouse=True)
def rebuild_after_sql_edit(app):
    create_creator()
    run_job(merge_reach_changes)
    run_job(update_search_index)
    create_creator()
    db.session.execute(update(CreatorProfile).values(display_name="Zamfir", interests={"spa"}))
    db.session.commit()

    app.test_cli_runner().invoke(args=["rebuild-indexes"])


@pytest.mark.parametrize(("experience_type", "expected_count"), [("dining", 0), ("spa", 2)])
def test_repairs_the_reach_count(experience_type, expected_count):
    assert count_matching_creators("bucuresti", experience_type, NOW) == expected_count


def test_repairs_the_member_search(client):
    response = client.sign_in(create_moderator()).get("/moderation/members", search="zamfir")

    assert len(response.json["items"]) == 2
