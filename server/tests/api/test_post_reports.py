from functools import partial

import pytest

from serata.models.community import PostState
from tests.support.client import get_error, get_field_errors
from tests.support.community_factories import (
    create_post,
    list_moderator_actions,
    list_notifications,
)
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_creator, create_moderator, list_notification_kinds
from tests.support.statements import count_statements

QUEUE_PATH = "/moderation/reported-posts"
DECISION = {"reason": "Checked against the guidelines."}


def report_post(caller, post_id, reason="spam", note=""):
    return caller.post(f"/community/posts/{post_id}/reports", {"reason": reason, "note": note})


def list_posts(caller):
    return caller.get("/community/posts").json["items"]


def test_two_reports_leave_a_post_visible(client):
    post = create_post(report_count=1)
    caller = client.sign_in(create_creator())

    report_post(caller, post.id)

    (item,) = list_posts(caller)
    assert (item["isReported"], item["canReport"]) == (True, False)


def test_the_third_report_hides_the_post_and_notifies_its_author(client):
    author = create_creator()
    post = create_post(author, report_count=2)

    report_post(client.sign_in(create_creator()), post.id)

    assert list_posts(client.sign_in(create_creator())) == []
    assert list_notification_kinds(author) == ["post_hidden"]


def test_a_members_repeated_reports_count_once(client):
    post = create_post()
    send_report = partial(report_post, client.sign_in(create_creator()), post.id)

    responses = run_in_parallel([send_report] * 4)

    assert [response.status_code for response in responses] == [204] * 4
    assert (post.state, post.report_count) == (PostState.VISIBLE, 1)


def test_parallel_reports_all_count_and_notify_once(client):
    author = create_creator()
    post = create_post(author)
    callers = [client.sign_in(create_creator()) for _ in range(10)]

    run_in_parallel([partial(report_post, caller, post.id) for caller in callers])

    assert (post.state, post.report_count) == (PostState.HIDDEN, 10)
    assert list_notification_kinds(author) == ["post_hidden"]


def test_an_author_cannot_report_their_own_post(client):
    author = create_creator()

    response = report_post(client.sign_in(author), create_post(author).id)

    assert get_error(response) == (422, "own_post_report")


def test_reporting_a_deleted_post_returns_404(client):
    post = create_post(state=PostState.DELETED)

    assert report_post(client.sign_in(create_creator()), post.id).status_code == 404


def test_the_queue_summarizes_reports_most_reported_first(client):
    create_post(text="unreported")
    hidden_post = create_post(text="hidden", report_count=2)
    create_post(text="visible", report_count=1)
    report_post(client.sign_in(create_creator()), hidden_post.id, "other", "Copied from me")

    items = client.sign_in(create_moderator()).get(QUEUE_PATH).json["items"]

    assert [(item["text"], item["isHidden"]) for item in items] == [
        ("hidden", True),
        ("visible", False),
    ]
    assert items[0]["reports"] == {
        "count": 3,
        "firstReportedAt": "2027-01-11T10:00:00Z",
        "reasons": [{"reason": "spam", "count": 2}, {"reason": "other", "count": 1}],
        "notes": ["Copied from me"],
    }


def test_restoring_shows_the_post_and_notifies_its_author(client):
    author, moderator = create_creator(), create_moderator()
    post = create_post(author, state=PostState.HIDDEN, report_count=3)
    caller = client.sign_in(moderator)

    caller.post(f"{QUEUE_PATH}/{post.id}/restore", DECISION)

    assert len(list_posts(caller)) == 1
    assert caller.get(QUEUE_PATH).json["items"] == []
    assert list_notifications(author) == [("post_restored", DECISION)]
    assert list_moderator_actions() == [(moderator.id, "restore_post", DECISION["reason"])]


def test_reports_made_before_a_restore_no_longer_count(client):
    post = create_post(report_count=2)
    earlier_reporter = client.sign_in(create_creator())
    report_post(earlier_reporter, post.id)
    client.sign_in(create_moderator()).post(f"{QUEUE_PATH}/{post.id}/restore", DECISION)

    for caller in (earlier_reporter, *(client.sign_in(create_creator()) for _ in range(2))):
        report_post(caller, post.id)
    assert post.state is PostState.VISIBLE

    report_post(client.sign_in(create_creator()), post.id)
    assert post.state is PostState.HIDDEN


def test_removing_deletes_the_post_and_tells_its_author_the_reason(client):
    author, moderator = create_creator(), create_moderator()
    post = create_post(author, report_count=1)
    caller = client.sign_in(moderator)

    caller.post(f"{QUEUE_PATH}/{post.id}/remove", DECISION)

    assert list_posts(caller) == []
    assert list_notifications(author) == [("post_removed", DECISION)]
    assert list_moderator_actions() == [(moderator.id, "remove_post", DECISION["reason"])]


@pytest.mark.parametrize("decision", ["restore", "remove"])
def test_a_decision_requires_a_reason(client, decision):
    path = f"{QUEUE_PATH}/{create_post(report_count=1).id}/{decision}"

    response = client.sign_in(create_moderator()).post(path, {"reason": " "})

    assert get_field_errors(response) == {"reason": "required"}


def test_parallel_decisions_have_one_outcome(client):
    post = create_post(state=PostState.HIDDEN, report_count=3)
    actions = [
        partial(client.sign_in(create_moderator()).post, f"{QUEUE_PATH}/{post.id}/{name}", DECISION)
        for name in ["restore", "remove"] * 3
    ]

    responses = run_in_parallel(actions)

    refusals = [get_error(response) for response in responses if response.status_code != 204]
    assert refusals == [(422, "already_handled")] * 5
    assert len(list_moderator_actions()) == 1


def test_statement_count_does_not_grow_with_the_queue(client):
    for _ in range(4):
        create_post(report_count=2)
    caller = client.sign_in(create_moderator())

    assert count_statements(lambda: caller.get(QUEUE_PATH)) == 3
