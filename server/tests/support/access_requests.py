"""Calls of the request routes, each made as the owner of the record."""

from sqlalchemy import select

from serata.database import db
from serata.models.access_request import AccessRequest, AccessRequestState
from serata.models.experience import Experience
from serata.models.partner import Partner
from serata.models.user import User
from tests.support.factories import create_experience, create_request


def post_request(client, experience, creator):
    return client.sign_in(creator).post(f"/experiences/{experience.id}/requests")


def post_withdrawal(client, request):
    return client.sign_in(get_creator(request)).post(f"/requests/{request.id}/withdraw")


def post_decision(client, request, action):
    return client.sign_in(get_partner(request)).post(f"/requests/{request.id}/{action}")


def get_creator(request):
    return db.session.get(User, request.creator_id)


def get_partner(request):
    experience = db.session.get(Experience, request.experience_id)
    return db.session.get(Partner, experience.partner_id)


def create_full_experience(waitlist_count=0, **columns):
    """Return an experience of capacity 1, its confirmed request and its waitlisted requests."""
    experience = create_experience(capacity=1, **columns)
    confirmed = create_request(experience, state=AccessRequestState.CONFIRMED)
    waitlist = [
        create_request(experience, state=AccessRequestState.WAITLISTED)
        for _ in range(waitlist_count)
    ]
    return experience, confirmed, waitlist


def list_requests(experience):
    statement = select(AccessRequest).filter_by(experience_id=experience.id)
    return list(db.session.scalars(statement.order_by(AccessRequest.id)))
