"""An HTTP client for the app under test."""

from contextvars import Context
from datetime import timedelta

from flask import current_app, has_app_context
from sqlalchemy import select, update

from serata import job_runner
from serata.database import db
from serata.models.creator import CreatorProfile
from serata.models.partner import MemberRole, Partner, PartnerMember
from serata.models.user import AuthSession
from serata.runtime import get_now
from serata.services.sessions import start_session


class ApiClient:
    """Sends each request in a session of its own, as production does.

    The test's changes are committed before a request, and its records are reloaded after it.
    """

    def __init__(self, app, token=None):
        self._app = app
        self.token = token

    def sign_in(self, account):
        """Return a client for a `User`, a `CreatorProfile`, or the owner of a `Partner`."""
        user_id = get_user_id(account)
        token = start_session(user_id)
        # A test may move the clock by months.
        expires_at = get_now() + timedelta(days=3650)
        db.session.execute(
            update(AuthSession).filter_by(user_id=user_id), {"expires_at": expires_at}
        )
        db.session.commit()
        return ApiClient(self._app, token)

    def get(self, path, **query):
        return self.send_request("GET", path, query_string=query or None)

    def post(self, path, json=None):
        return self.send_request("POST", path, json=json)

    def put(self, path, json=None):
        return self.send_request("PUT", path, json=json)

    def delete(self, path):
        return self.send_request("DELETE", path)

    def send_request(self, method, path, *, headers=None, **options):
        if self.token:
            headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        options = {name: value for name, value in options.items() if value is not None}
        client = self._app.test_client()
        return _run_isolated(
            lambda: client.open(path, method=method, headers=headers, buffered=True, **options)
        )


def get_user_id(account):
    if isinstance(account, CreatorProfile):
        return account.user_id
    if isinstance(account, Partner):
        owner = select(PartnerMember.user_id).filter_by(
            partner_id=account.id, role=MemberRole.OWNER
        )
        return db.session.scalars(owner).one()
    return account.id


def run_job(run_batch):
    """Run the registered job with the function `run_batch` to its end, as the scheduler does."""
    app = current_app._get_current_object()
    job = job_runner.load_jobs()[run_batch.__name__]
    _run_isolated(lambda: job_runner.run_job(app, job))


def get_error(response):
    """Return `(status, code)` of a refusal."""
    return response.status_code, response.json["code"]


def get_field_errors(response):
    """Return `{field: code}` of a refusal."""
    return {error["field"]: error["code"] for error in response.json["fieldErrors"]}


def _run_isolated(action):
    if not has_app_context():
        return action()
    db.session.commit()
    # In an empty context Flask pushes a new application context, which has its own session.
    result = Context().run(action)
    db.session.expire_all()
    return result
