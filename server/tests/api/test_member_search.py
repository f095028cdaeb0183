import pytest
from sqlalchemy import func, select

from serata.database import db
from serata.models.partner import MemberRole
from serata.models.search_index import SearchIndexTask, SearchSuffix
from serata.models.user import UserRole, UserStatus
from serata.queries import member_search
from serata.services import search_index
from serata.services.search_index import update_search_index
from tests.support.accounts import (
    PARTNER_BODY,
    PROFILE_BODY,
    create_applicant,
    decide_submission,
    submit_application,
    submit_onboarding,
)
from tests.support.client import run_job
from tests.support.factories import (
    PASSWORD,
    create_creator,
    create_moderator,
    create_partner,
    create_partner_member,
    create_user,
)
from tests.support.staff import receive_code, redeem_code


@pytest.fixture
def moderator(client):
    return client.sign_in(create_moderator())


@pytest.fixture(params=["before_indexing", "after_indexing", "common_term"])
def configure_search_strategy(request, monkeypatch):
    """Return the step, run after the members exist, that decides how a term is looked up."""

    def configure_strategy():
        if request.param != "before_indexing":
            run_job(update_search_index)
        if request.param == "common_term":
            monkeypatch.setattr(member_search, "COMMON_TERM_CANDIDATE_COUNT", 1)

    return configure_strategy


def search_names(moderator, **query):
    members = moderator.get("/moderation/members", **query).json["items"]
    return [member["name"] or member["email"] for member in members]


def index_and_sign_in(client, account):
    run_job(update_search_index)
    return client.sign_in(account)


def search_indexed_names(moderator, search):
    run_job(update_search_index)
    return search_names(moderator, search=search)


def count_rows(model, *predicates):
    return db.session.scalar(select(func.count()).select_from(model).where(*predicates))


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("Timișoara", ["Bistro Timișoara Veche 🍷"]),
        ("Timişoara", ["Bistro Timișoara Veche 🍷"]),
        (" timisoara ", ["Bistro Timișoara Veche 🍷"]),
        ("bistro timisoara veche", ["Bistro Timișoara Veche 🍷"]),
        ("bistro timisoara noua", []),
        ("🍷", ["Bistro Timișoara Veche 🍷"]),
        ("pop", ["Ana Pop"]),
        ("na P", ["Ana Pop"]),
        ("eats", ["Ana Pop"]),
        ("@Ana_Eats", ["Ana Pop"]),
        ("@eats", []),
        ("İstanbul", ["İstanbul Kebap"]),
        ("ISTANBUL", ["İstanbul Kebap"]),
        ("W.MEMB", ["new.member@example.com"]),
        ("w.memb", ["new.member@example.com"]),
        ("NEW.member@", ["new.member@example.com"]),
        ("_", ["Ana Pop"]),
        ("%", []),
        ("/", []),
        ("Removed", []),
    ],
)
def test_searches_names_handles_and_emails(moderator, configure_search_strategy, search, expected):
    create_partner(name="Bistro Timișoara Veche 🍷")
    create_creator(display_name="Ana Pop", social_handle="ana_eats")
    create_partner(name="İstanbul Kebap")
    create_creator(display_name="Removed", status=UserStatus.DELETED)
    create_user(email="new.member@example.com")
    configure_search_strategy()

    assert search_names(moderator, search=search) == expected


@pytest.mark.parametrize("search", ["", "lu"])
@pytest.mark.parametrize(
    ("member_filter", "expected"),
    [("creators", ["Lulu", "Luca"]), ("partners", ["Lumen"]), ("suspended", ["Lulu"])],
)
def test_filters_members_newest_first(
    moderator, configure_search_strategy, search, member_filter, expected
):
    create_creator(display_name="Luca")
    create_partner(name="Lumen")
    create_creator(display_name="Lulu", status=UserStatus.SUSPENDED)
    configure_search_strategy()

    assert search_names(moderator, filter=member_filter, search=search) == expected


@pytest.mark.parametrize("search", ["", "lu"])
def test_pages_the_members(moderator, configure_search_strategy, search):
    for name in ("Luca", "Lulu"):
        create_creator(display_name=name)
    configure_search_strategy()

    cursor = moderator.get("/moderation/members", search=search, limit=1).json["nextCursor"]

    assert search_names(moderator, search=search, limit=1, cursor=cursor) == ["Luca"]


@pytest.mark.parametrize("search", ["weiß", "weiss"])
def test_index_keeps_suffixes_that_its_collation_equates(moderator, search):
    create_creator(display_name="Weiß", social_handle="weiss")

    assert search_indexed_names(moderator, search) == ["Weiß"]


def test_finds_a_changed_email(client, moderator):
    user = index_and_sign_in(client, create_user())

    user.put("/me/email", {"email": "zamfir@example.com", "password": PASSWORD})

    assert search_indexed_names(moderator, "zamfir") == ["zamfir@example.com"]


def test_finds_a_creators_application(client, moderator):
    submit_application(index_and_sign_in(client, create_applicant()), displayName="Zamfir")

    assert search_indexed_names(moderator, "zamfir") == ["Zamfir"]


def test_finds_a_changed_display_name(client, moderator):
    creator = index_and_sign_in(client, create_creator())

    creator.put("/me/profile", PROFILE_BODY | {"displayName": "Zamfir"})

    assert search_indexed_names(moderator, "zamfir") == ["Zamfir"]


def test_finds_an_approved_handle(client, moderator):
    client.sign_in(create_creator()).put("/me/profile", PROFILE_BODY | {"socialHandle": "zamfir"})
    run_job(update_search_index)

    decide_submission(moderator)

    assert search_indexed_names(moderator, "zamfir") == ["Ana Pop"]


def test_finds_a_partners_onboarding(client, moderator):
    submit_onboarding(index_and_sign_in(client, create_applicant(UserRole.PARTNER)), name="Zamfir")

    assert search_indexed_names(moderator, "zamfir") == ["Zamfir"]


def test_finds_every_member_of_a_renamed_partner(client, moderator):
    partner = create_partner()
    create_partner_member(partner, MemberRole.MANAGER)
    index_and_sign_in(client, partner).put("/me/partner", PARTNER_BODY | {"name": "Zamfir"})

    decide_submission(moderator)

    assert search_indexed_names(moderator, "zamfir") == ["Zamfir", "Zamfir"]


def test_finds_a_colleague_by_the_partner_that_they_joined(client, moderator):
    code = receive_code(client.sign_in(create_partner(name="Zamfir")))

    redeem_code(index_and_sign_in(client, create_applicant(UserRole.PARTNER)), code)

    assert search_indexed_names(moderator, "zamfir") == ["Zamfir", "Zamfir"]


def test_index_drops_the_partners_name_from_a_removed_colleague(client):
    partner = create_partner(name="Zamfir")
    colleague = create_partner_member(partner, MemberRole.MANAGER)

    index_and_sign_in(client, partner).delete(f"/partner/staff/{colleague.id}")
    run_job(update_search_index)

    assert count_rows(SearchSuffix, SearchSuffix.suffix == "Zamfir") == 1


def test_write_that_changes_no_searched_text_adds_no_task(client):
    creator = create_creator()

    index_and_sign_in(client, create_moderator()).post(
        f"/moderation/members/{creator.user_id}/suspend", {"reason": "Spam"}
    )

    assert count_rows(SearchIndexTask) == 0


def test_job_completes_more_tasks_than_one_batch_holds(app, monkeypatch):
    monkeypatch.setattr(search_index, "INDEX_BATCH_SIZE", 2)
    for _ in range(3):
        create_user()

    run_job(update_search_index)

    assert count_rows(SearchSuffix, SearchSuffix.position == 0) == 3
