from contextvars import Context
from datetime import datetime

from sqlalchemy import select

from dev.server.seed import seed_database
from serata.database import db
from serata.models.access_request import AccessRequest
from serata.models.deliverable import Deliverable
from serata.models.experience import Experience
from serata.models.invitation import Invitation
from serata.models.matching import MatchingTask
from serata.models.partner import Partner
from serata.models.ticket import Ticket
from serata.models.user import User

STATE_COLUMNS = [
    User.status,
    Partner.status,
    Experience.state,
    Invitation.state,
    AccessRequest.state,
    Deliverable.state,
    Ticket.state,
]


def test_seed_reaches_every_state_of_every_record(app, clock, mailer):
    clock.set_time(datetime.fromisoformat("2027-01-11T00:05+02:00"))

    Context().run(seed_database, app, clock, mailer)

    missing_states = [
        state
        for column in STATE_COLUMNS
        for state in set(column.type.enum_class) - set(db.session.scalars(select(column)))
    ]
    assert missing_states == []


def test_seed_completes_the_daily_matching_run(app, clock, mailer):
    clock.set_time(datetime.fromisoformat("2027-01-11T09:05+02:00"))

    Context().run(seed_database, app, clock, mailer)

    assert db.session.scalars(select(MatchingTask)).all() == []
