"""Refusals that the API reports as `{code, message, params, fieldErrors}`.

Each service declares its own subclasses beside the rule that raises them. The OpenAPI file lists
every `code`, and the app translates it.
"""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from http import HTTPStatus
from typing import ClassVar, Literal

ErrorParams = Mapping[str, str | int]
ConstraintCode = Literal[
    "required", "invalid", "too_short", "too_long", "too_few", "too_many", "too_small", "too_large"
]


@dataclass(frozen=True)
class FieldViolation:
    """One refused request field. `field` is its camelCase path, such as `brief.rules`."""

    field: str
    code: str
    params: ErrorParams


class ApiError(Exception):
    """A refusal with a stable `code`.

    `message` is for developers. `params` holds the values that the user's text interpolates, and
    `field` names the request field beside which the app shows that text.
    """

    status: ClassVar[HTTPStatus] = HTTPStatus.UNPROCESSABLE_ENTITY
    code: ClassVar[str]

    def __init__(
        self, message: str, *, field: str | None = None, params: ErrorParams | None = None
    ) -> None:
        super().__init__(message)
        self.params: ErrorParams = params or {}
        self.violations = [FieldViolation(field, self.code, self.params)] if field else []


class ValidationFailedError(ApiError):
    code = "validation_failed"

    def __init__(self, violations: Sequence[FieldViolation]) -> None:
        super().__init__(", ".join(f"{item.field}: {item.code}" for item in violations))
        self.violations = list(violations)


class UnauthenticatedError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = "forbidden"


class NotFoundError(ApiError):
    """The record does not exist, or belongs to someone else."""

    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class ServiceUnavailableError(ApiError):
    """The database or the upload directory failed. The same request may succeed later."""

    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
