"""A write that is in flight while its account is deleted or suspended leaves nothing open."""

import uuid
from functools import partial

import pytest
from sqlalchemy import select

from serata.database import db
from serata.http import router
from serata.models.access_request import (
    OPEN_REQUEST_STATES,
    AccessRequest,
    AccessRequestState,
    DeclineCause,
)
from serata.models.community import CommunityPost
from serata.models.experience import OPEN_EXPERIENCE_STATES, Experience
from serata.models.user import User
from serata.services import account_deletion, suspension
from tests.support.access_requests import get_partner
from tests.support.client import get_user_id
from tests.support.concurrency import Breakpoint
from tests.support.experiences import post_experience
from tests.support.factories import (
    create_creator,
    create_experience,
    create_moderator,
    create_partner,
    create_request,
)
from tests.support.moderation import post_suspension


@pytest.fixture(params=["delete", "suspend"])
def build_closing_call(request, client):
    def build_call(account):
        if request.param == "delete":
            return partial(client.sign_in(account).delete, "/me")
        return build_suspension_call(client, account)

    return build_call


@pytest.fixture
def after_authorization(monkeypatch):
    return Breakpoint(monkeypatch, router, "_check_body")


@pytest.fixture
def before_suspension_lock(monkeypatch):
    return Breakpoint(monkeypatch, suspension, "lock_record", lambda model, _id: model is User)


@pytest.fixture
def before_deletion_lock(monkeypatch):
    return Breakpoint(monkeypatch, account_deletion, "_close_profile")


def build_request_call(client, creator):
    return partial(client.sign_in(creator).post, f"/experiences/{create_experience().id}/requests")


def build_publish_call(client, partner):
    return partial(post_experience, client.sign_in(partner), publish=True)


def build_post_call(client, creator):
    body = {"text": "Hello", "idempotencyKey": str(uuid.uuid4())}
    return partial(client.sign_in(creator).post, "/community/posts", body)


def build_suspension_call(client, account):
    return partial(post_suspension, client.sign_in(create_moderator()), get_user_id(account))


def list_open_request_ids():
    is_open = AccessRequest.state.in_(OPEN_REQUEST_STATES)
    return db.session.scalars(select(AccessRequest.id).where(is_open)).all()


def list_open_experience_ids():
    is_open = Experience.state.in_(OPEN_EXPERIENCE_STATES)
    return db.session.scalars(select(Experience.id).where(is_open)).all()


def list_signed_post_ids():
    return db.session.scalars(select(CommunityPost.id).where(CommunityPost.author_id > 0)).all()


REQUEST = pytest.param(create_creator, build_request_call, list_open_request_ids, id="request")
PUBLISH = pytest.param(create_partner, build_publish_call, list_open_experience_ids, id="publish")
POST = pytest.param(create_creator, build_post_call, list_signed_post_ids, id="post")
WRITE_PARAMETERS = ("create_account", "build_write_call", "list_open_ids")


@pytest.mark.parametrize(WRITE_PARAMETERS, [REQUEST, PUBLISH, POST])
def test_write_authorized_before_the_closing_is_refused_after_it(
    client, after_authorization, build_closing_call, create_account, build_write_call, list_open_ids
):
    account = create_account()

    write, closing = after_authorization.interleave_calls(
        build_write_call(client, account), build_closing_call(account)
    )

    assert closing.status_code == 204
    assert write.status_code in (403, 404, 422)
    assert list_open_ids() == []


@pytest.mark.parametrize(WRITE_PARAMETERS, [REQUEST, PUBLISH])
def test_write_stored_during_a_suspension_is_ended_by_it(
    client, before_suspension_lock, create_account, build_write_call, list_open_ids
):
    account = create_account()

    closing, write = before_suspension_lock.interleave_calls(
        build_suspension_call(client, account), build_write_call(client, account)
    )

    assert (closing.status_code, write.status_code) == (204, 200)
    assert list_open_ids() == []


@pytest.mark.parametrize(WRITE_PARAMETERS, [REQUEST, PUBLISH, POST])
def test_write_stored_during_a_deletion_is_ended_by_it(
    client, before_deletion_lock, create_account, build_write_call, list_open_ids
):
    account = create_account()

    closing, write = before_deletion_lock.interleave_calls(
        partial(client.sign_in(account).delete, "/me"), build_write_call(client, account)
    )

    assert (closing.status_code, write.status_code) == (204, 200)
    assert list_open_ids() == []


@pytest.mark.parametrize(
    ("action", "columns"),
    [
        ("confirm", {}),
        ("reopen", {"state": AccessRequestState.DECLINED, "decline_cause": DeclineCause.PARTNER}),
    ],
)
def test_decision_authorized_before_the_creators_closing_is_refused_after_it(
    client, after_authorization, build_closing_call, action, columns
):
    creator = create_creator()
    request = create_request(create_experience(), creator, **columns)
    decide = partial(client.sign_in(get_partner(request)).post, f"/requests/{request.id}/{action}")

    decision, _ = after_authorization.interleave_calls(decide, build_closing_call(creator))

    assert decision.status_code == 422
    assert list_open_request_ids() == []
