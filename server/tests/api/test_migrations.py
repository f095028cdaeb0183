"""Rows that were stored under revision 0002 work after the upgrade."""

import os
from datetime import datetime
from zoneinfo import ZoneInfo

import pytest
from flask_migrate import upgrade
from sqlalchemy import text

from dev.server import databases
from dev.server.fakes import FakeClock, FakeMailer
from serata.database import db
from serata.queries.member_search import fetch_members
from serata.schemas.members import MemberSearchQuery
from serata.services.reach import count_matching_creators, merge_reach_changes
from serata.services.search_index import update_search_index
from tests.support.apps import open_test_app
from tests.support.client import run_job

# Ana is always available, Radu on Sunday from 22:00 to 02:00, and Irina on Friday from 18:00 to
# 21:00. Vlad is suspended.
STORED_ROWS = (
    """INSERT INTO users (id, email, role, status, language, notify_invites, notify_confirmations,
         notify_reminders, notify_community, created_at)
       SELECT id, CONCAT(id, '@example.com'), 'creator', status, 'en', 1, 1, 1, 1, '2027-01-01'
       FROM (VALUES ROW(1, 'verified'), ROW(2, 'verified'), ROW(3, 'verified'), ROW(4, 'suspended'))
         AS accounts (id, status)""",
    """INSERT INTO creator_profiles (user_id, display_name, interests, weekday_mask,
         available_from_minute, available_to_minute, home_city_slug, social_platform, social_handle,
         follower_count, submitted_at, rated_count, delivered_count, settled_deliverable_count)
       SELECT profiles.*, 'iasi', 'instagram', 'handle', 1000, '2027-01-01', 0, 0, 0
       FROM (VALUES
         ROW(1, 'Ana', 'dining,spa', 127, 0, 1439), ROW(2, 'Radu', 'dining', 64, 1320, 120),
         ROW(3, 'Irina', 'dining', 16, 1080, 1260), ROW(4, 'Vlad', 'dining', 127, 0, 1439)
       ) AS profiles""",
    """INSERT INTO creator_cities (creator_id, city_slug)
       VALUES (1, 'iasi'), (2, 'iasi'), (3, 'iasi'), (4, 'iasi'), (3, 'brasov')""",
)


@pytest.fixture(scope="module")
def upgraded_app(tmp_path_factory):
    with open_test_app(
        databases.get_database_url(f"serata_{os.getpid()}_migration_test"),
        revision="0002",
        clock=FakeClock(),
        mailer=FakeMailer(),
        upload_directory=tmp_path_factory.mktemp("uploads"),
    ) as app:
        with app.app_context():
            for statement in STORED_ROWS:
                db.session.execute(text(statement))
            db.session.commit()
            upgrade()
        yield app


@pytest.fixture(autouse=True)
def app_context(upgraded_app):
    with upgraded_app.app_context():
        yield


def search_names(search):
    return [member.name for member in fetch_members(MemberSearchQuery(search=search)).items]


@pytest.mark.parametrize(
    ("city_slug", "experience_type", "local_start", "expected_count"),
    [
        ("iasi", "dining", "2027-01-15 17:59", 1),
        ("iasi", "dining", "2027-01-15 18:00", 2),
        ("iasi", "dining", "2027-01-15 21:00", 2),
        ("iasi", "dining", "2027-01-15 21:01", 1),
        ("iasi", "dining", "2027-01-17 01:00", 1),
        ("iasi", "dining", "2027-01-17 23:59", 2),
        ("iasi", "dining", "2027-01-18 02:00", 2),
        ("iasi", "dining", "2027-01-18 02:01", 1),
        ("iasi", "spa", "2027-01-15 19:00", 1),
        ("brasov", "dining", "2027-01-15 19:00", 1),
        ("bucuresti", "dining", "2027-01-15 19:00", 0),
    ],
)
def test_reach_counts_stored_creators(city_slug, experience_type, local_start, expected_count):
    start_at = datetime.fromisoformat(local_start).replace(tzinfo=ZoneInfo("Europe/Bucharest"))

    run_job(merge_reach_changes)

    assert count_matching_creators(city_slug, experience_type, start_at) == expected_count


def test_search_finds_stored_members_before_and_after_indexing():
    names_before_indexing = search_names("rin")

    run_job(update_search_index)

    assert names_before_indexing == search_names("rin") == ["Irina"]
