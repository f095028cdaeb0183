"""Builds the OpenAPI document from the routes."""

import copy
import json
from collections.abc import Iterator
from typing import Any, get_args

from flask import Flask

from serata.errors import ApiError, ConstraintCode
from serata.http.validation import api
from serata.schemas.fields import RECORD_ID_PATTERN


def render_openapi_document(app: Flask) -> str:
    with app.app_context():
        document: dict[str, Any] = copy.deepcopy(api.spec)
    for path_item in document["paths"].values():
        for operation in path_item.values():
            _complete_operation(operation)
    _add_error_codes(document["components"]["schemas"])
    document["tags"].sort(key=lambda tag: tag["name"])
    return json.dumps(document, indent=2, sort_keys=True, ensure_ascii=False) + "\n"


def _complete_operation(operation: dict[str, Any]) -> None:
    # Every refusal has the same body, whatever its status.
    error_response = operation["responses"].pop("422")
    operation["responses"]["default"] = {**error_response, "description": "Refusal"}
    for parameter in operation["parameters"]:
        # SpecTree has no schema for RecordIdConverter.
        if parameter["schema"] is None:
            parameter["schema"] = {"type": "string", "pattern": f"^{RECORD_ID_PATTERN}$"}


def _add_error_codes(schemas: dict[str, Any]) -> None:
    codes = {*get_args(ConstraintCode), *_collect_error_codes(ApiError)}
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(codes)}
    for name in ("ErrorResponse", "FieldError"):
        schemas[name]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}


def _collect_error_codes(error_class: type[ApiError]) -> Iterator[str]:
    for subclass in error_class.__subclasses__():
        yield subclass.code
        yield from _collect_error_codes(subclass)
