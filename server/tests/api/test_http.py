"""What every route shares: the error body, the limits on a body, and the request log."""

import json
import logging

import pytest

from tests.support.client import get_error, get_field_errors
from tests.support.factories import PASSWORD


def post_login(client, data, content_type="application/json"):
    return client.send_request("POST", "/auth/login", data=data, content_type=content_type)


def test_unknown_path_returns_the_error_body(client):
    assert get_error(client.get("/nowhere")) == (404, "not_found")


def test_unsupported_method_names_the_allowed_ones(client):
    response = client.delete("/cities")

    assert response.status_code == 405
    assert "GET" in response.headers["Allow"]


@pytest.mark.parametrize("data", ['{"email": ', b"\xff\xfe\xfd", "", "[" * 30_000])
def test_malformed_json_returns_400(client, data):
    assert get_error(post_login(client, data)) == (400, "malformed_request")


def test_form_sent_to_a_json_route_returns_415(client):
    response = post_login(client, "email=a", "application/x-www-form-urlencoded")

    assert get_error(response) == (415, "malformed_request")


def test_json_body_over_64_kb_returns_413(client):
    response = post_login(client, json.dumps({"email": "a" * 65_536}))

    assert get_error(response) == (413, "body_too_large")


def test_every_missing_field_is_named(client):
    assert get_field_errors(post_login(client, "{}")) == {
        "email": "required",
        "password": "required",
    }


def test_unpaired_surrogate_is_refused(client):
    response = post_login(client, '{"email": "ana@example.com", "password": "\\ud83d"}')

    assert get_error(response) == (400, "malformed_request")


def test_request_log_has_the_request_id_and_no_personal_data(client, caplog):
    with caplog.at_level(logging.INFO, "serata"):
        response = client.post(
            "/auth/login?a=b", {"email": "ana@example.com", "password": PASSWORD}
        )

    (entry,) = [json.loads(message) for message in caplog.messages]
    del entry["duration_ms"]
    assert entry == {
        "request_id": response.headers["X-Request-Id"],
        "method": "POST",
        "route": "/auth/login",
        "status": 422,
    }


@pytest.mark.parametrize("path", ["/health", "/ready"])
def test_probe_answers_without_a_token(client, path):
    assert client.get(path).status_code == 204
