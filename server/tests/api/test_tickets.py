import uuid
from functools import partial

import pytest

from serata.models.ticket import TicketState
from serata.models.user import UserRole, UserStatus
from tests.support.client import get_error, get_field_errors
from tests.support.community_factories import (
    create_ticket,
    list_moderator_actions,
    list_notifications,
)
from tests.support.concurrency import run_in_parallel
from tests.support.factories import create_creator, create_moderator, create_partner, create_user
from tests.support.statements import count_statements

QUEUE_PATH = "/moderation/tickets"


def build_body(**fields):
    return {"idempotencyKey": str(uuid.uuid4()), "subject": "Orașul", "body": "Ajutor 🙏", **fields}


def list_subjects(caller, path, **query):
    return [ticket["subject"] for ticket in caller.get(path, **query).json["items"]]


@pytest.mark.parametrize("role", [UserRole.CREATOR, UserRole.PARTNER])
@pytest.mark.parametrize("status", ["pending", "verified", "rejected", "suspended"])
def test_a_member_in_any_status_opens_a_ticket(client, role, status):
    caller = client.sign_in(create_user(role, UserStatus(status)))

    ticket = caller.post("/tickets", build_body()).json

    assert (ticket["state"], ticket["body"], ticket["answer"]) == ("open", "Ajutor 🙏", None)
    assert caller.get("/tickets").json["items"] == [ticket]


def test_parallel_retries_create_one_ticket(client):
    caller = client.sign_in(create_creator())

    responses = run_in_parallel([partial(caller.post, "/tickets", build_body())] * 6)

    assert [response.json for response in responses] == caller.get("/tickets").json["items"] * 6


def test_the_content_policy_does_not_filter_tickets(client):
    text = "They wrote: we pay €50 per post, call 0712 034 567"

    response = client.sign_in(create_creator()).post("/tickets", build_body(body=text))

    assert response.json["body"] == text


def test_refuses_a_blank_subject_and_an_overlong_body(client):
    body = build_body(subject=" ", body="a" * 2001)

    response = client.sign_in(create_creator()).post("/tickets", body)

    assert get_field_errors(response) == {"subject": "required", "body": "too_long"}


def test_another_members_ticket_is_not_visible(client):
    ticket = create_ticket()
    caller = client.sign_in(create_creator())

    assert list_subjects(caller, "/tickets") == []
    assert get_error(caller.get(f"/tickets/{ticket.id}")) == (404, "not_found")


def test_the_queue_lists_open_tickets_oldest_first_and_others_newest_first(client):
    for state in (TicketState.OPEN, TicketState.CLOSED):
        for index in (1, 2):
            create_ticket(state=state, subject=f"{state} {index}")
    create_ticket(create_creator(status=UserStatus.DELETED))
    caller = client.sign_in(create_moderator())

    assert list_subjects(caller, QUEUE_PATH) == ["open 1", "open 2"]
    assert list_subjects(caller, QUEUE_PATH, state="closed") == ["closed 2", "closed 1"]


def test_a_queued_ticket_names_its_author(client):
    ticket = create_ticket(create_partner(name="Casa Lumen"))

    author = client.sign_in(create_moderator()).get(f"{QUEUE_PATH}/{ticket.id}").json["author"]

    assert (author["name"], author["role"]) == ("Casa Lumen", "partner")


def test_an_answer_reaches_the_author_once_when_it_is_retried(client):
    author, moderator = create_creator(), create_moderator()
    ticket = create_ticket(author, subject="My city")
    send_answer = partial(client.sign_in(moderator).post, f"{QUEUE_PATH}/{ticket.id}/answer")

    statuses = [send_answer({"answer": "Edit it in Profile."}).status_code for _ in range(2)]

    view = client.sign_in(author).get(f"/tickets/{ticket.id}").json
    assert statuses == [204, 204]
    assert (view["state"], view["answer"]) == ("answered", "Edit it in Profile.")
    assert list_notifications(author) == [("ticket_answered", {"subject": "My city"})]
    assert list_moderator_actions() == [(moderator.id, "answer_ticket", None)]


def test_closing_an_answered_ticket_keeps_its_answer(client):
    ticket = create_ticket(state=TicketState.ANSWERED, answer="Done.")

    client.sign_in(create_moderator()).post(f"{QUEUE_PATH}/{ticket.id}/close", {})

    assert (ticket.state, ticket.answer) == (TicketState.CLOSED, "Done.")


def test_closing_an_open_ticket_requires_a_reason_that_becomes_its_answer(client):
    ticket = create_ticket()
    close = partial(client.sign_in(create_moderator()).post, f"{QUEUE_PATH}/{ticket.id}/close")

    assert get_field_errors(close({})) == {"reason": "required"}

    close({"reason": "A duplicate."})
    assert (ticket.state, ticket.answer) == (TicketState.CLOSED, "A duplicate.")


def test_parallel_answers_and_closures_have_one_outcome(client):
    author = create_creator()
    path = f"{QUEUE_PATH}/{create_ticket(author).id}"
    actions = [
        partial(
            client.sign_in(create_moderator()).post, f"{path}/{name}", {field: f"{name}{index}"}
        )
        for index, (name, field) in enumerate([("answer", "answer"), ("close", "reason")] * 3)
    ]

    responses = run_in_parallel(actions)

    refusals = [get_error(response) for response in responses if response.status_code != 204]
    assert refusals == [(422, "already_handled")] * 5
    assert len(list_notifications(author)) == 1


@pytest.mark.parametrize("path", ["/tickets", QUEUE_PATH])
def test_statement_count_does_not_grow_with_the_list(client, path):
    moderator = create_moderator()
    for _ in range(4):
        create_ticket()
        create_ticket(moderator)
    caller = client.sign_in(moderator)

    assert count_statements(lambda: caller.get(path)) == 2
