"""Confirmed requests, and calls of their routes made as the creator or as the partner."""

import uuid
from datetime import timedelta

from serata.database import db
from serata.models.access_request import AccessRequestState
from serata.models.creator import CreatorProfile
from serata.models.experience import Experience
from serata.models.partner import Partner
from tests.support.factories import create_creator, create_experience, create_request

MICROSECOND = timedelta(microseconds=1)
REVIEW_URL = "https://maps.app.goo.gl/AbC123"


def build_story_url(index):
    return f"https://www.instagram.com/stories/ana.pop/{4182571510642245630 + index}"


def build_story_urls(story_count):
    return [build_story_url(index) for index in range(story_count)]


class AttendeeDriver:
    """Stores a confirmed request. `columns` are those of a new experience."""

    def __init__(self, client, experience=None, creator=None, **columns):
        self.experience: Experience = experience or create_experience(**columns)
        self.profile: CreatorProfile = creator or create_creator()
        self.partner = db.session.get(Partner, self.experience.partner_id)
        self.request = create_request(
            self.experience, self.profile, state=AccessRequestState.CONFIRMED
        )
        self.as_creator = client.sign_in(self.profile)
        self.as_partner = client.sign_in(self.partner)
        self.path = f"/requests/{self.request.id}"
        self.experience_path = f"/partner/experiences/{self.experience.id}"
        self.start_at = self.experience.start_at
        self.end_at = self.experience.end_at
        self.due_at = self.end_at + timedelta(hours=48)

    def get_brief(self):
        return self.as_creator.get(f"{self.path}/brief").json

    def get_deliverable(self):
        return self.as_creator.get(f"{self.path}/deliverables").json

    def get_rating(self):
        return self.as_creator.get(f"{self.path}/rating").json

    def get_score(self):
        values = self.as_creator.get("/me/score").json["values"]
        return values and values["score"]

    def check_in(self):
        return self.as_creator.post(f"{self.path}/check-in")

    def send_notice(self, notice):
        return self.as_creator.put(f"{self.path}/notice", {"notice": notice})

    def add_story(self, story, idempotency_key=None):
        body = {"story": story, "idempotencyKey": idempotency_key or str(uuid.uuid4())}
        return self.as_creator.post(f"{self.path}/deliverables/stories", body)

    def save_review_url(self, review_url=REVIEW_URL):
        body = {"reviewUrl": review_url}
        return self.as_creator.put(f"{self.path}/deliverables/review-url", body)

    def save_complete_deliverable(self):
        for url in build_story_urls(3):
            self.add_story(url)
        self.save_review_url()

    def submit_deliverable(self, story_count=3, review_url=REVIEW_URL):
        body = {"stories": build_story_urls(story_count), "reviewUrl": review_url}
        return self.as_creator.post(f"{self.path}/deliverables", body)

    def file_appeal(self, message="I arrived on time."):
        return self.as_creator.post(f"{self.path}/appeal", {"message": message})

    def mark_present(self):
        return self.as_partner.put(f"{self.path}/presence")

    def set_attendance(self, attendance):
        return self.as_partner.put(f"{self.path}/attendance", {"attendance": attendance})

    def submit_attendance(self):
        return self.as_partner.post(f"{self.experience_path}/attendance")

    def accept_deliverable(self, content_rating=4):
        body = {"contentRating": content_rating}
        return self.as_partner.post(f"{self.path}/deliverables/accept", body)

    def reject_deliverable(self, content_rating=2, **fields):
        body = {"contentRating": content_rating, "reason": "missing_hashtag", **fields}
        return self.as_partner.post(f"{self.path}/deliverables/reject", body)


def create_ended_attendee(client, clock, **options):
    """Return an `AttendeeDriver` after moving `clock` to the end of its experience."""
    attendee = AttendeeDriver(client, **options)
    clock.set_time(attendee.end_at)
    return attendee


def create_rated_attendee(client, clock, attendance="on_time", content_rating=4, **options):
    attendee = create_ended_attendee(client, clock, **options)
    attendee.set_attendance(attendance)
    attendee.submit_deliverable()
    attendee.accept_deliverable(content_rating)
    return attendee
