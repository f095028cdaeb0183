from functools import partial

from serata.models.access_request import AccessRequestState
from serata.models.experience import ExperienceState
from tests.support.client import get_error
from tests.support.community_factories import (
    create_experience_report,
    list_moderator_actions,
    list_notifications,
)
from tests.support.concurrency import run_in_parallel
from tests.support.factories import (
    create_creator,
    create_experience,
    create_moderator,
    create_partner,
    create_request,
    list_notification_kinds,
)
from tests.support.statements import count_statements

QUEUE_PATH = "/moderation/reported-experiences"
REPORT = {"reason": "payment_offer", "note": "Cash is offered in the rules"}
DECISION = {"reason": "Checked against the guidelines."}


def create_reported_experience(partner=None):
    experience = create_experience(partner)
    create_experience_report(experience)
    return experience


def list_queue(client):
    return client.sign_in(create_moderator()).get(QUEUE_PATH).json["items"]


def test_a_repeated_report_reaches_the_queue_once(client):
    experience = create_experience(create_partner(name="Casa Lumen"))
    create_experience()
    caller = client.sign_in(create_creator())

    for _ in range(2):
        caller.post(f"/experiences/{experience.id}/reports", REPORT)

    (item,) = list_queue(client)
    assert (item["partnerName"], item["canRemove"]) == ("Casa Lumen", True)
    assert (item["reports"]["count"], item["reports"]["notes"]) == (1, [REPORT["note"]])


def test_reporting_an_experience_outside_the_feed_returns_404(client):
    caller = client.sign_in(create_creator(interests={"spa"}))

    response = caller.post(f"/experiences/{create_experience().id}/reports", REPORT)

    assert get_error(response) == (404, "not_found")


def test_an_attendee_can_report_after_the_end(client, clock):
    experience, guest = create_experience(), create_creator()
    create_request(experience, guest, state=AccessRequestState.CONFIRMED)
    clock.set_time(experience.end_at)

    client.sign_in(guest).post(f"/experiences/{experience.id}/reports", REPORT)

    assert [item["canRemove"] for item in list_queue(client)] == [False]


def test_restoring_dismisses_the_reports_without_telling_the_partner(client):
    partner, moderator = create_partner(), create_moderator()
    experience = create_reported_experience(partner)

    client.sign_in(moderator).post(f"{QUEUE_PATH}/{experience.id}/restore", DECISION)

    assert experience.state is ExperienceState.PUBLISHED
    assert list_queue(client) == list_notifications(partner) == []
    assert list_moderator_actions() == [(moderator.id, "restore_experience", DECISION["reason"])]


def test_removing_cancels_the_experience_and_tells_the_partner_the_reason(client):
    partner, guest = create_partner(), create_creator()
    experience = create_reported_experience(partner)
    create_request(experience, guest, state=AccessRequestState.CONFIRMED)

    client.sign_in(create_moderator()).post(f"{QUEUE_PATH}/{experience.id}/remove", DECISION)

    assert experience.state is ExperienceState.CANCELLED
    assert list_notifications(partner) == [("experience_removed", DECISION)]
    assert list_notification_kinds(guest) == ["experience_cancelled"]


def test_removing_after_the_start_is_refused_and_keeps_the_reports(client, clock):
    experience = create_reported_experience()
    clock.set_time(experience.start_at)

    path = f"{QUEUE_PATH}/{experience.id}/remove"
    response = client.sign_in(create_moderator()).post(path, DECISION)

    assert get_error(response) == (422, "experience_not_cancellable")
    assert len(list_queue(client)) == 1


def test_parallel_decisions_have_one_outcome(client):
    path = f"{QUEUE_PATH}/{create_reported_experience().id}"
    actions = [
        partial(client.sign_in(create_moderator()).post, f"{path}/{name}", DECISION)
        for name in ["restore", "remove"] * 3
    ]

    responses = run_in_parallel(actions)

    refusals = [get_error(response) for response in responses if response.status_code != 204]
    assert refusals == [(422, "already_handled")] * 5
    assert len(list_moderator_actions()) == 1


def test_statement_count_does_not_grow_with_the_queue(client):
    for _ in range(4):
        create_reported_experience()
    caller = client.sign_in(create_moderator())

    assert count_statements(lambda: caller.get(QUEUE_PATH)) == 3
