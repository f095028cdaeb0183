"""What must hold for the stored records after any sequence of API calls and jobs."""

from collections import Counter
from decimal import ROUND_HALF_UP, Decimal
from zoneinfo import ZoneInfo

from sqlalchemy import select

from serata.database import db
from serata.models.creator import CreatorProfile
from serata.models.deliverable import Deliverable
from serata.models.invitation import Invitation

TIME_ZONE = ZoneInfo("Europe/Bucharest")
ATTENDEE_STATES = ("confirmed", "attended", "no_show")
OPEN_STATES = ("requested", "waitlisted", "confirmed")


def fetch_rows(model):
    table = model.__table__
    return db.session.execute(select(table).order_by(*table.primary_key)).all()


def compute_expected_score(ratings):
    """Apply the spec's formula to `(attendance, content_rating)` pairs."""
    totals = [
        Decimal("0.4")
        if attendance == "no_show"
        else Decimal("0.3") * (10 if attendance == "on_time" else 8) + Decimal("0.4") * content
        for attendance, content in ratings
        if attendance == "no_show" or (attendance and content)
    ]
    return (sum(totals) / len(totals)).quantize(Decimal("0.1"), ROUND_HALF_UP) if totals else None


def build_waitlists(experiences, requests):
    """Return `{experience_id: {request_id: waitlist_position}}`, by position."""
    waitlists = {experience_id: {} for experience_id in experiences}
    waitlisted = [row for row in requests if row.state == "waitlisted"]
    for row in sorted(waitlisted, key=lambda row: row.waitlist_position):
        waitlists[row.experience_id][row.id] = row.waitlist_position
    return waitlists


def check_counts(experiences, requests):
    for experience in experiences.values():
        states = Counter(row.state for row in requests if row.experience_id == experience.id)
        attendee_count = sum(states[state] for state in ATTENDEE_STATES)
        assert experience.confirmed_count == attendee_count <= experience.capacity
        assert experience.waitlist_count == states["waitlisted"]
        if experience.state in ("published", "full"):
            assert (experience.state == "full") == (attendee_count == experience.capacity)
        if experience.state in ("closed", "completed"):
            assert states["requested"] == states["waitlisted"] == 0


def check_waitlist_order(waitlists, previous_waitlists):
    for experience_id, waitlist in waitlists.items():
        assert list(waitlist.values()) == list(range(1, len(waitlist) + 1))
        previous_ids = previous_waitlists.get(experience_id, {})
        remaining_ids = [request_id for request_id in previous_ids if request_id in waitlist]
        assert list(waitlist)[: len(remaining_ids)] == remaining_ids


def check_invitation_cap():
    daily_counts = Counter(
        (row.creator_id, row.sent_at.astimezone(TIME_ZONE).date()) for row in fetch_rows(Invitation)
    )
    assert max(daily_counts.values(), default=0) <= 5


def check_scores(requests):
    content_ratings = {row.request_id: row.content_rating for row in fetch_rows(Deliverable)}
    for profile in fetch_rows(CreatorProfile):
        ratings = [
            (request.attendance, content_ratings.get(request.id))
            for request in requests
            if request.creator_id == profile.user_id
        ]
        assert profile.score == compute_expected_score(ratings)


def check_deleted_accounts(experiences, requests, deleted_at_by_creator_id):
    for request in requests:
        experience = experiences[request.experience_id]
        deleted_at = deleted_at_by_creator_id.get(request.creator_id)
        if deleted_at and deleted_at < experience.start_at and experience.state != "cancelled":
            assert request.state not in OPEN_STATES
