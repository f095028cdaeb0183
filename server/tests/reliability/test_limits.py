"""The limits on input that docs/deployment.md states. Body sizes are tested with their routes."""

import json
from pathlib import Path

import pytest

from tests.support.client import get_field_errors
from tests.support.factories import create_creator
from tests.support.images import create_png_header, upload_file

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = [operation for item in DOCUMENT["paths"].values() for operation in item.values()]
# The keywords of which an input of each type needs one.
BOUNDING_KEYWORDS = {
    "array": {"maxItems"},
    "string": {"maxLength", "pattern", "enum", "const", "format"},
}


def list_schemas(node):
    """Return `node` and every object below it, following references."""
    if isinstance(node, list):
        return [schema for child in node for schema in list_schemas(child)]
    if not isinstance(node, dict):
        return []
    if "$ref" in node:
        return list_schemas(DOCUMENT["components"]["schemas"][node["$ref"].rpartition("/")[2]])
    return [node, *list_schemas(list(node.values()))]


@pytest.mark.parametrize(("type_name", "keywords"), BOUNDING_KEYWORDS.items())
def test_every_input_of_variable_length_has_a_limit(type_name, keywords):
    inputs = [[operation["parameters"], operation.get("requestBody")] for operation in OPERATIONS]
    schemas = [schema for schema in list_schemas(inputs) if schema.get("type") == type_name]

    assert schemas
    assert [schema for schema in schemas if keywords.isdisjoint(schema)] == []


def test_every_page_size_is_at_most_50():
    maximums = {
        parameter["schema"]["maximum"]
        for operation in OPERATIONS
        for parameter in operation["parameters"]
        if parameter["name"] == "limit"
    }

    assert maximums == {50}


@pytest.mark.parametrize(("limit", "expected_code"), [(0, "too_small"), (51, "too_large")])
def test_page_size_outside_the_limits_is_refused(client, limit, expected_code):
    response = client.sign_in(create_creator()).get("/feed", limit=limit)

    assert get_field_errors(response) == {"limit": expected_code}


def test_overlong_list_is_refused_with_one_error(client):
    body = {
        "interests": ["not an interest"] * 3000,
        "extraCities": [],
        "availability": {"weekdays": [0], "timeFrom": "00:00", "timeTo": "23:59"},
    }

    response = client.sign_in(create_creator()).put("/me/preferences", body)

    assert response.json["fieldErrors"] == [
        {"field": "interests", "code": "too_many", "params": {"max": 6}}
    ]


def test_image_over_50_megapixels_is_refused_from_its_header(client):
    response = upload_file(client.sign_in(create_creator()), create_png_header(10_000, 5001))

    assert get_field_errors(response) == {"file": "too_many_pixels"}
