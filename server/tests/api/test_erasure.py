from datetime import timedelta

import pytest
from sqlalchemy import select

from serata.database import db
from serata.models.partner import MemberRole
from serata.models.user import User
from serata.runtime import get_settings
from serata.services.erasure import ERASURE_DELAY, erase_deleted_accounts
from serata.services.search_index import update_search_index
from tests.support.client import run_job
from tests.support.factories import (
    PASSWORD,
    create_experience,
    create_partner,
    create_partner_member,
    create_user,
)
from tests.support.filled_accounts import fill_accounts, run_jobs
from tests.support.images import upload_file
from tests.support.mail import deliver_emails

EACH_ACCOUNT = pytest.mark.parametrize("name", ["creator", "owner", "manager", "moderator"])
# Tables that hold nothing about a user.
IMPERSONAL_TABLES = {
    "cities",
    "daily_matching_runs",
    "matching_lock",
    "matching_tasks",
    "reach_changes",
    "reach_deltas",
    "sent_reminders",
    "trust_figures",
}
# The columns that may still point to an erased user.
RETAINED_REFERENCES = {
    "creator": {
        "access_requests.creator_id",
        "experience_reports.reporter_id",
        "invitations.creator_id",
        "moderator_actions.affected_user_id",
        "post_reports.reporter_id",
    },
    "owner": {"moderator_actions.affected_user_id", "partner_members.user_id"},
    "manager": {"moderator_actions.affected_user_id"},
    "moderator": {
        "moderator_actions.affected_user_id",
        "moderator_actions.moderator_id",
        "post_reports.reporter_id",
    },
}


@pytest.fixture
def accounts(app, clock):
    return fill_accounts(app, clock)


def erase_account(client, clock):
    client.delete("/me")
    clock.advance_time(ERASURE_DELAY)
    run_job(erase_deleted_accounts)
    run_job(update_search_index)


def read_cells():
    """Return `(column, value)` for every cell of the database."""
    return [
        (column, row[column])
        for table in db.metadata.sorted_tables
        for row in db.session.execute(select(table)).mappings()
        for column in table.columns
    ]


def find_columns_containing(values):
    return {
        str(column) for column, cell in read_cells() if any(item in str(cell) for item in values)
    }


def find_columns_referring_to(user_id):
    def is_user_reference(column):
        targets = {foreign_key.target_fullname for foreign_key in column.foreign_keys}
        return "users.id" in targets or column.name.endswith(("user_id", "creator_id"))

    return {
        str(column)
        for column, cell in read_cells()
        if is_user_reference(column) and cell == user_id
    }


def find_files(upload_names):
    directory = get_settings().upload_directory
    return [path for name in upload_names for path in directory.rglob(f"{name}*")]


def test_filled_accounts_cover_every_table_with_personal_data(accounts):
    """A new table fails here until `fill_accounts` writes to it or it is declared impersonal."""
    filled_tables = {column.table.name for column, _ in read_cells()}

    assert set(db.metadata.tables) - filled_tables - IMPERSONAL_TABLES == set()


@EACH_ACCOUNT
def test_erasure_leaves_no_personal_value_in_any_table_or_file(clock, accounts, name):
    account = accounts[name]
    password_hash = db.session.get(User, account.user_id).password_hash
    personal_values = [account.marker, password_hash, *account.upload_names]
    assert len(find_files(account.upload_names)) == 2 * len(account.upload_names)

    erase_account(account.client, clock)

    assert find_columns_referring_to(account.user_id) == RETAINED_REFERENCES[name]
    assert find_columns_containing([account.email]) == set()
    # Unsent mail to other members names the venue, and has long expired.
    assert deliver_emails() == []
    assert find_columns_containing(personal_values) == set()
    assert find_files(account.upload_names) == []


@EACH_ACCOUNT
def test_erasure_leaves_the_other_accounts_texts(clock, accounts, name):
    erase_account(accounts.pop(name).client, clock)
    run_jobs()

    for account in accounts.values():
        assert [text for text in account.texts if not find_columns_containing([text])] == []


def test_creator_keeps_their_score_after_the_partners_erasure(clock, accounts):
    creator = accounts["creator"].client
    score = creator.get("/me").json["creator"]["score"]

    erase_account(accounts["owner"].client, clock)

    assert creator.get("/me").json["creator"]["score"] == score
    assert len(creator.get("/me/ratings").json["items"]) == 2


def test_partner_keeps_a_cover_that_an_erased_manager_uploaded(client, clock):
    partner = create_partner()
    manager = client.sign_in(create_partner_member(partner, MemberRole.MANAGER))
    cover = upload_file(manager).json
    partner.cover_name = cover["id"]

    erase_account(manager, clock)

    assert client.get(cover["url"]).status_code == 200


@pytest.mark.parametrize(
    ("delay", "expected_status"), [(timedelta(days=20), 422), (timedelta(days=30), 200)]
)
def test_address_can_register_again_after_erasure(client, clock, delay, expected_status):
    client.sign_in(create_user(email="ana@example.com")).delete("/me")
    clock.advance_time(delay)
    run_job(erase_deleted_accounts)

    body = {"email": "ana@example.com", "password": PASSWORD, "role": "creator"}
    assert client.post("/auth/register", body).status_code == expected_status


@EACH_ACCOUNT
def test_export_holds_every_personal_value_and_no_secret(accounts, name):
    account = accounts[name]
    password_hash = db.session.get(User, account.user_id).password_hash

    export = account.client.get("/me/export").text

    personal_values = [account.email, *account.texts, *account.upload_names]
    assert [value for value in personal_values if value not in export] == []
    assert password_hash not in export
    assert [other.email for other in accounts.values() if other.email in export] == [account.email]


def test_door_staff_export_has_no_experiences(client):
    partner = create_partner()
    create_experience(partner)
    door_staff = client.sign_in(create_partner_member(partner, MemberRole.DOOR_STAFF))

    assert door_staff.get("/me/export").json["records"]["experiences"] == []
