"""Request bodies of the experience editor."""

import uuid

from serata.database import db
from serata.models.experience import Experience

BRIEF_FIELDS = {
    "included": "Dinner and wine pairing",
    "rules": "Smart dress.",
    "companionAllowed": False,
    "storiesRequired": 3,
    "reviewRequired": True,
    "hashtags": "#casalumen",
    "arrivalWindowMin": 15,
}


def build_experience_body(*, brief=None, **fields):
    """Return a publishable dinner with the schedule of `create_experience` at `NOW`."""
    return {
        "title": "Winter tasting menu",
        "type": "dining",
        "description": "Seven courses at the chef's table.",
        "city": "bucuresti",
        "date": "2027-01-14",
        "startTime": "12:00",
        "endTime": "14:00",
        "capacity": 5,
        "brief": BRIEF_FIELDS | (brief or {}),
    } | fields


def post_experience(client, **fields):
    body = build_experience_body(**{"idempotencyKey": str(uuid.uuid4())} | fields)
    return client.post("/partner/experiences", body)


def put_experience(client, experience, **fields):
    return client.put(f"/partner/experiences/{experience.id}", build_experience_body(**fields))


def get_saved_experience(response):
    return db.session.get_one(Experience, int(response.json["id"]))
