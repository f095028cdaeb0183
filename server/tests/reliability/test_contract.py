"""Schemathesis sends valid and invalid input to every operation, as each role, on the seed."""

from collections import deque
from contextvars import Context
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance
from sqlalchemy import insert, select

from dev.server import databases
from dev.server.seed import seed_database
from dev.server.seed.context import LOGINS
from serata.database import db
from serata.http import access
from serata.models.city import City
from serata.models.user import User
from serata.services.sessions import authenticate_token
from tests.support.contract_records import create_field_values, list_path_values
from tests.support.factories import NOW

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
SETTINGS = settings(
    max_examples=4,
    phases=[Phase.generate],
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
METHOD_ORDER = ["get", "put", "post", "delete"]
# Each of these ends a record or an access that other operations need.
FINAL_OPERATION_IDS = ["removeStaff", "transferOwnership", "logOut", "deleteAccount"]
# The refusals that precede an operation's own rules.
ROUTER_ERROR_CODES = {
    "unauthenticated",
    "forbidden",
    "malformed_request",
    "validation_failed",
    "not_found",
}


class OperationFuzzer:
    """Sends generated cases, in which `field_values` replace the generated references."""

    def __init__(self, app, field_values):
        self._app = app
        self._field_values = field_values
        self.unreached_operations = []

    def fuzz_operation(self, operation, headers, path_values):
        candidates, error_codes = deque(path_values), set()

        def send_case(case):
            error_codes.add(self._send_case(case, headers, candidates))

        has_input = operation.query or operation.body
        db.session.commit()
        for mode in GenerationMode if has_input else [GenerationMode.POSITIVE]:
            test = given(operation.as_strategy(generation_mode=mode))(lambda case: send_case(case))
            # In an empty context each request has a session of its own.
            Context().run(seed(1)(SETTINGS(test)))
        if error_codes <= ROUTER_ERROR_CODES:
            self.unreached_operations.append(operation.label)

    def _send_case(self, case, headers, candidates):
        """Try the next `candidates` in the path until one is found. Return the error code."""
        for fields in (case.query, case.body):
            if isinstance(fields, dict):
                fields |= {
                    name: value for name, value in self._field_values.items() if name in fields
                }
        for _ in range(len(candidates)):
            candidates.rotate()
            case.path_parameters = candidates[0]
            response = case.call(app=self._app, headers=headers)
            case.validate_response(response, checks=CHECKS)
            if response.status_code != 404:
                return response.json()["code"] if response.status_code >= 400 else None
        return "not_found"


def get_access(operation):
    security = operation.definition.raw.get("security")
    return getattr(access, security[0]["bearer"][0].upper()) if security else access.PUBLIC


def get_run_order(operation):
    operation_id = operation.definition.raw["operationId"]
    if operation_id in FINAL_OPERATION_IDS:
        return len(METHOD_ORDER) + FINAL_OPERATION_IDS.index(operation_id)
    return METHOD_ORDER.index(operation.method)


def list_operations(is_included):
    operations = (result.ok() for result in SCHEMA.get_all_operations())
    return sorted((item for item in operations if is_included(get_access(item))), key=get_run_order)


def fetch_rows(table):
    stored_columns = [column for column in table.columns if not column.computed]
    return db.session.execute(select(*stored_columns)).mappings().all()


@pytest.fixture(scope="module")
def seeded_rows(session_app, session_clock, session_mailer):
    """The seed's rows by table, which load faster than the seed runs."""
    session_clock.set_time(NOW)
    seed_database(session_app, session_clock, session_mailer)
    with session_app.app_context():
        tables = [table for table in db.metadata.sorted_tables if table is not City.__table__]
        rows_by_table = {table: rows for table in tables if (rows := fetch_rows(table))}
    databases.delete_all_records(session_app)
    return rows_by_table


@pytest.fixture(autouse=True)
def _load_seed(seeded_rows, app):
    for table, rows in seeded_rows.items():
        db.session.execute(insert(table), rows)


@pytest.mark.parametrize(
    "login", ["creator", "partner", "doorStaff", "moderator", "applicant", "pendingPartner"]
)
def test_each_operation_of_a_role_answers_within_its_schema(app, client, login):
    account = db.session.scalars(select(User).filter_by(email=LOGINS[login]["email"])).one()
    user = authenticate_token(client.sign_in(account).token)
    fuzzer = OperationFuzzer(app, create_field_values(user))

    for operation in list_operations(lambda level: level.admits_user(user)):
        headers = {"Authorization": f"Bearer {client.sign_in(account).token}"}
        fuzzer.fuzz_operation(operation, headers, list_path_values(operation.path, user))

    assert fuzzer.unreached_operations == []


def test_each_public_operation_answers_within_its_schema(app):
    fuzzer = OperationFuzzer(app, field_values={})

    for operation in list_operations(lambda level: level is access.PUBLIC):
        fuzzer.fuzz_operation(operation, headers={}, path_values=[{}])

    assert fuzzer.unreached_operations == []
