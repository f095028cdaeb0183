"""The SpecTree instance, which validates bodies and describes them for the OpenAPI file."""

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from spectree import SecurityScheme, SpecTree
from spectree.models import SecureType, SecuritySchemeData

from serata.errors import ConstraintCode, FieldViolation, ValidationFailedError
from serata.schemas.errors import ErrorResponse

# Pydantic's error type -> the API's code, its parameter, and that parameter's key in `ctx`.
_LIMIT_ERRORS: dict[str, tuple[ConstraintCode, str, str]] = {
    "string_too_short": ("too_short", "min", "min_length"),
    "string_too_long": ("too_long", "max", "max_length"),
    "too_short": ("too_few", "min", "min_length"),
    "too_long": ("too_many", "max", "max_length"),
    "greater_than_equal": ("too_small", "min", "ge"),
    "less_than_equal": ("too_large", "max", "le"),
}


def _build_violation(details: ErrorDetails) -> FieldViolation:
    # An item's index is dropped, because a form shows one error for a whole list.
    field = ".".join(part for part in details["loc"] if isinstance(part, str))
    is_empty = details["type"] == "string_too_short" and details["ctx"]["min_length"] == 1
    if details["type"] == "missing" or is_empty or details["input"] is None:
        return FieldViolation(field, "required", {})
    if details["type"] in _LIMIT_ERRORS:
        code, parameter, context_key = _LIMIT_ERRORS[details["type"]]
        limit = details["ctx"][context_key]
        return FieldViolation(
            field, code, {parameter: limit if isinstance(limit, int) else str(limit)}
        )
    return FieldViolation(field, "invalid", {})


def _raise_request_error(
    _request: object, _response: object, error: Exception | None, *_context: object
) -> None:
    if isinstance(error, ValidationError):
        raise ValidationFailedError([_build_violation(details) for details in error.errors()])


def _raise_response_error(
    _request: object, _response: object, error: Exception | None, *_context: object
) -> None:
    # SpecTree's own answer to an invalid response would contain that response's values.
    if error:
        raise error


api = SpecTree(
    "flask",
    title="Serata API",
    version="1",
    mode="strict",
    before=_raise_request_error,
    after=_raise_response_error,
    validation_error_model=ErrorResponse,
    naming_strategy=lambda model: model.__name__,
    nested_naming_strategy=lambda _parent, child: child,
    security_schemes=[
        SecurityScheme(
            name="bearer", data=SecuritySchemeData(type=SecureType.HTTP, scheme="bearer")
        )
    ],
)
