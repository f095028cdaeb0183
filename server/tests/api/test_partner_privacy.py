"""Everything that a partner can receive, searched for the contact details of creators.

The operations come from the OpenAPI file, so a new one is covered without an edit here.
"""

import itertools
import json
import re
import uuid
from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.server.fakes import get_text_body
from serata.database import db
from serata.models.access_request import AccessRequest, AccessRequestState
from serata.models.creator import CreatorProfile
from serata.models.experience import Experience
from serata.models.partner import MemberRole, Partner
from serata.models.ticket import Ticket
from serata.models.user import User
from serata.openapi import OPENAPI_PATH
from serata.runtime import get_now
from tests.support.client import ApiClient
from tests.support.factories import (
    create_creator,
    create_experience,
    create_partner_member,
    create_request,
)
from tests.support.filled_accounts import fill_accounts, run_jobs
from tests.support.mail import deliver_emails, get_html_body

DOCUMENT = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
SCHEMAS = DOCUMENT["components"]["schemas"]
CLOSED_ACCESS_NAMES = {"creator", "creator_applicant", "moderator", "community_member"}
# Reads come first, because the writes change the records.
OPERATIONS = [
    (method, path, path_item[method])
    for method in ("get", "put", "post", "delete")
    for path, path_item in DOCUMENT["paths"].items()
    if method in path_item
    and "200" in path_item[method]["responses"]
    and not any(
        CLOSED_ACCESS_NAMES.intersection(item["bearer"])
        for item in path_item[method].get("security", [])
    )
]
QUERY_VALUES = {"city": "bucuresti", "date": "2027-01-20", "startTime": "19:00"}
QUERY_VALUES |= {"from": "2027-01-01", "to": "2027-01-31"}
BODY_VALUES = {"attendance": "late", "contentRating": 4, "reason": "missing_story"}
BODY_VALUES |= {"idempotencyKey": str(uuid.uuid4())}
CONTACT_PROPERTY = re.compile(r"email|handle|profileUrl|pushToken|availability", re.IGNORECASE)
# These describe the caller and their colleagues.
OWN_SCHEMAS = {"Me", "StaffList"}
SUBMITTED_LINK = re.compile(r"https://instagram\.com/stories/zqcreator_handle/\d")


@pytest.fixture
def callers(app, client, clock):
    """Clients of the filled partner, which also has a request in every state."""
    accounts = fill_accounts(app, clock)
    partner = db.session.scalars(select(Partner).filter_by(name="zqowner_venue")).one()
    for start_offset in (timedelta(minutes=-10), timedelta(days=3)):
        experience = create_experience(partner, start_at=get_now() + start_offset)
        for state in ("requested", "waitlisted", "confirmed", "declined", "withdrawn"):
            create_request(experience, state=AccessRequestState(state))
    client.sign_in(create_creator()).post(f"/experiences/{create_experience(partner).id}/requests")
    run_jobs()
    door_staff = create_partner_member(partner, MemberRole.DOOR_STAFF)
    clients = {name: ApiClient(app, accounts[name].client.token) for name in ("owner", "manager")}
    return clients | {"door_staff": client.sign_in(door_staff)}


def list_contact_details():
    statement = select(User.email, CreatorProfile.social_handle, User.push_token).join(
        CreatorProfile
    )
    return [value for row in db.session.execute(statement) for value in row if value]


def resolve_schema(schema):
    return SCHEMAS[schema["$ref"].rpartition("/")[2]] if "$ref" in schema else schema


def list_parameter_values(parameter):
    models = {"experience_id": Experience, "request_id": AccessRequest, "ticket_id": Ticket}
    if parameter["in"] == "path":
        return db.session.scalars(select(models[parameter["name"]].id)).all()
    default_values = [QUERY_VALUES.get(parameter["name"])]
    return resolve_schema(parameter["schema"]).get("enum", default_values)


def build_body(operation):
    content = operation.get("requestBody", {}).get("content", {}).get("application/json")
    properties = resolve_schema(content["schema"])["properties"] if content else []
    return {name: BODY_VALUES[name] for name in properties if name in BODY_VALUES}


def send_every_variant(caller, method, path, operation):
    """Return the responses for every record and every value of the enumerated parameters."""
    names = [parameter["name"] for parameter in operation["parameters"]]
    responses = []
    for values in itertools.product(*map(list_parameter_values, operation["parameters"])):
        arguments = dict(zip(names, values, strict=True))
        query = {name: value for name, value in arguments.items() if f"{{{name}}}" not in path}
        responses.append(
            caller.send_request(
                method, path.format(**arguments), query_string=query, json=build_body(operation)
            )
        )
    return responses


def collect_properties(schema):
    """Return the name of every property in `schema` and in the schemas that it refers to."""
    names = set(re.findall(r'"#/components/schemas/(\w+)"', json.dumps(schema))) - OWN_SCHEMAS
    nested = (collect_properties(SCHEMAS[name]) for name in names)
    return set(schema.get("properties", [])).union(*nested)


@pytest.mark.parametrize("role", ["owner", "manager", "door_staff"])
def test_no_response_to_a_partner_has_contact_details_outside_submitted_deliverable(callers, role):
    contact_details = list_contact_details()

    leaks = {
        (operation["operationId"], value)
        for method, path, operation in OPERATIONS
        for response in send_every_variant(callers[role], method, path, operation)
        for value in contact_details
        if value in SUBMITTED_LINK.sub("", response.text)
    }

    assert leaks == set()


def test_every_read_succeeds_for_the_owner(callers):
    """Keeps the search above from passing on refusals alone."""
    refused_paths = [
        path
        for method, path, operation in OPERATIONS
        if method == "get"
        and all(
            response.status_code != 200
            for response in send_every_variant(callers["owner"], method, path, operation)
        )
    ]

    assert refused_paths == []


def test_submitted_deliverable_shows_the_handle(callers):
    assert SUBMITTED_LINK.search(callers["owner"].get("/partner/deliverables").text)


def test_no_schema_that_a_partner_receives_has_a_contact_property():
    properties = collect_properties({"oneOf": [item["responses"] for _, _, item in OPERATIONS]})

    assert "displayName" in properties
    assert [name for name in properties if CONTACT_PROPERTY.search(name)] == []


def test_no_email_to_a_partner_has_contact_details(callers, clock):
    clock.advance_time(timedelta(hours=2))
    run_jobs()
    messages = [item for item in deliver_emails() if item["To"] == "zqowner@example.com"]
    texts = [get_text_body(message) + get_html_body(message) for message in messages]

    assert any("Tasting menu" in text for text in texts)
    assert [value for value in list_contact_details() if value in "".join(texts)] == []
