"""Random sequences of requests, decisions, edits, deletions and clock changes."""

from datetime import timedelta

from hypothesis import HealthCheck, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from dev.server import databases
from serata.database import db
from serata.models.access_request import AccessRequest, AccessRequestState
from serata.models.experience import Experience
from serata.services.attendance import complete_overdue_experiences
from serata.services.closing import close_started_experiences
from serata.services.deliverable_review import (
    accept_unreviewed_deliverables,
    settle_due_deliverables,
)
from tests.support import invariants
from tests.support.attendees import REVIEW_URL, AttendeeDriver, build_story_urls
from tests.support.client import run_job
from tests.support.experiences import post_experience, put_experience
from tests.support.factories import (
    NOW,
    create_creator,
    create_experience,
    create_partner,
    create_request,
)
from tests.support.invariants import ATTENDEE_STATES, OPEN_STATES, TIME_ZONE, fetch_rows
from tests.support.matching import run_daily_matching

# Record ids differ between examples, so a rule draws a list index instead.
INDEXES = st.integers(0, 59)
CAPACITIES = st.integers(1, 3)
START_HOURS = st.sampled_from([1, 2, 23, 25, 26, 72])


def select_item(items, index):
    return items[index % len(items)]


class ExperienceStateMachine(RuleBasedStateMachine):
    def __init__(self, app, client, clock):
        super().__init__()
        self.app, self.clock = app, clock
        clock.set_time(NOW)
        partner = create_partner()
        creators = [create_creator() for _ in range(6)]
        self._create_experiences(client, partner, creators)
        self.as_partner = client.sign_in(partner)
        self.as_creator = {creator.user_id: client.sign_in(creator) for creator in creators}
        self.deleted_at = {}
        self._reload_records()
        self.previous_waitlists = invariants.build_waitlists(self.experiences, self.requests)

    def teardown(self):
        db.session.close()
        databases.delete_all_records(self.app)

    @rule(creator_index=INDEXES, index=INDEXES)
    def request_access(self, creator_index, index):
        caller = select_item(list(self.as_creator.values()), creator_index)
        self._check_status(
            caller.post(f"/experiences/{self._select_experience(index).id}/requests")
        )

    @rule(index=INDEXES)
    def withdraw_request(self, index):
        request = self._select_request(index, *OPEN_STATES)
        self._post_as_creator(request, "withdraw")

    @rule(index=INDEXES)
    def confirm_request(self, index):
        self._post_as_partner(self._select_request(index, "requested"), "confirm")

    @rule(index=INDEXES)
    def promote_request(self, index):
        request = self._select_request(index, "waitlisted")
        response = self._post_as_partner(request, "promote")
        if request.state == "waitlisted" and request.waitlist_position > 1:
            assert response.status_code == 422

    @rule(index=INDEXES, action=st.sampled_from(["decline", "release", "reopen"]))
    def change_decision(self, index, action):
        state = {"decline": "waitlisted", "release": "confirmed", "reopen": "declined"}[action]
        self._post_as_partner(self._select_request(index, state), action)

    @rule(capacity=CAPACITIES, start_hours=START_HOURS, count=st.integers(1, 3))
    def publish_experiences(self, capacity, start_hours, count):
        fields = self._build_schedule(start_hours) | {"capacity": capacity, "publish": True}
        for _ in range(count):
            assert post_experience(self.as_partner, **fields).status_code == 200
        run_daily_matching()

    @rule(index=INDEXES, capacity=CAPACITIES, start_hours=START_HOURS)
    def edit_experience(self, index, capacity, start_hours):
        fields = self._build_schedule(start_hours) | {"capacity": capacity}
        experience = self._select_experience(index)
        self._check_status(put_experience(self.as_partner, experience, **fields))

    @rule(index=INDEXES)
    def cancel_experience(self, index):
        path = f"/partner/experiences/{self._select_experience(index).id}/cancel"
        self._check_status(self.as_partner.post(path))

    @precondition(lambda self: len(self.deleted_at) < 2)
    @rule(index=INDEXES)
    def delete_account(self, index):
        creator_id = select_item([*self.as_creator], index)
        self._check_status(self.as_creator[creator_id].delete("/me"))
        self.deleted_at.setdefault(creator_id, self.clock.get_time())

    @rule(index=INDEXES)
    def check_in_and_submit(self, index):
        request = self._select_request(index, *ATTENDEE_STATES)
        self._post_as_creator(request, "check-in")
        body = {"stories": build_story_urls(3), "reviewUrl": REVIEW_URL}
        self._post_as_creator(request, "deliverables", body)

    @rule(index=INDEXES, attendance=st.sampled_from(["on_time", "late", "no_show"]))
    def set_attendance(self, index, attendance):
        path = f"/requests/{self._select_request(index, *ATTENDEE_STATES).id}/attendance"
        self._check_status(self.as_partner.put(path, {"attendance": attendance}))

    @rule(index=INDEXES, content_rating=st.integers(1, 5), is_accepted=st.booleans())
    def review_deliverable(self, index, content_rating, is_accepted):
        request = self._select_request(index, *ATTENDEE_STATES)
        body = {"contentRating": content_rating}
        if is_accepted:
            self._post_as_partner(request, "deliverables/accept", body)
        else:
            self._post_as_partner(request, "deliverables/reject", body | {"reason": "wrong_venue"})

    @rule(hours=st.sampled_from([1, 2, 12, 24, 50, 170]), runs_jobs=st.booleans())
    def advance_clock(self, hours, runs_jobs):
        self.clock.advance_time(timedelta(hours=hours))
        if runs_jobs:
            run_daily_matching()
            run_job(close_started_experiences)
            run_job(settle_due_deliverables)
            run_job(accept_unreviewed_deliverables)
            run_job(complete_overdue_experiences)

    @invariant()
    def check_stored_records(self):
        self._reload_records()
        waitlists = invariants.build_waitlists(self.experiences, self.requests)
        invariants.check_counts(self.experiences, self.requests)
        invariants.check_waitlist_order(waitlists, self.previous_waitlists)
        invariants.check_invitation_cap()
        invariants.check_scores(self.requests)
        invariants.check_deleted_accounts(self.experiences, self.requests, self.deleted_at)
        self.previous_waitlists = waitlists

    def _check_status(self, response):
        assert response.status_code in (200, 204, 401, 404, 409, 422)
        assert (response.status_code == 409) == (b'"experience_full"' in response.data)
        return response

    def _create_experiences(self, client, partner, creators):
        """Start with submitted deliverables, a waitlist and unanswered requests."""
        running = create_experience(partner, start_at=NOW, capacity=3)
        full = create_experience(partner, start_at=NOW + timedelta(hours=26), capacity=1)
        upcoming = create_experience(partner, start_at=NOW + timedelta(hours=72), capacity=2)
        create_request(full, creators[0], state=AccessRequestState.CONFIRMED)
        for creator in creators[:3]:
            attendee = AttendeeDriver(client, running, creator)
            attendee.check_in()
            attendee.submit_deliverable()
        for creator in creators[1:5]:
            create_request(full, creator, state=AccessRequestState.WAITLISTED)
            create_request(upcoming, creator)

    def _reload_records(self):
        self.experiences = {row.id: row for row in fetch_rows(Experience)}
        self.requests = fetch_rows(AccessRequest)

    def _select_experience(self, index):
        experiences = list(self.experiences.values())
        upcoming = [row for row in experiences if row.start_at > self.clock.get_time()]
        return select_item(upcoming or experiences, index)

    def _select_request(self, index, *states):
        """Return a request in one of `states`, or any request if there is none."""
        return select_item(
            [row for row in self.requests if row.state in states] or self.requests, index
        )

    def _build_schedule(self, start_hours):
        start_at = (self.clock.get_time() + timedelta(hours=start_hours)).astimezone(TIME_ZONE)
        return {
            "date": start_at.date().isoformat(),
            "startTime": f"{start_at:%H:%M}",
            "endTime": f"{start_at + timedelta(hours=2):%H:%M}",
        }

    def _post_as_creator(self, request, action, body=None):
        caller = self.as_creator[request.creator_id]
        return self._check_status(caller.post(f"/requests/{request.id}/{action}", body))

    def _post_as_partner(self, request, action, body=None):
        return self._check_status(self.as_partner.post(f"/requests/{request.id}/{action}", body))


def test_invariants_hold_after_every_step(app, client, clock):
    run_state_machine_as_test(
        seed(1)(lambda: ExperienceStateMachine(app, client, clock)),
        settings=settings(
            max_examples=15,
            stateful_step_count=50,
            deadline=None,
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
