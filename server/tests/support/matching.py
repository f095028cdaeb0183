from sqlalchemy import select

from serata.database import db
from serata.models.invitation import Invitation
from serata.runtime import get_now
from serata.services.daily_matching import start_daily_matching
from serata.services.matching import send_due_invitations
from tests.support.client import run_job
from tests.support.factories import create_experience


def create_due_experience(partner=None, **columns):
    return create_experience(partner, matching_due_at=get_now(), **columns)


def run_daily_matching():
    run_job(start_daily_matching)
    run_job(send_due_invitations)


def list_invited_pairs():
    """Return `(experience_id, creator_id)` of every invitation, in the order of sending."""
    statement = select(Invitation.experience_id, Invitation.creator_id).order_by(Invitation.id)
    return [tuple(row) for row in db.session.execute(statement)]


def list_invited_creator_ids():
    return [creator_id for _, creator_id in list_invited_pairs()]


def list_feed_ids(caller, **query):
    return [int(item["id"]) for item in caller.get("/feed", **query).json["items"]]
