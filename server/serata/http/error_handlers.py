"""Turns every failure into the API's one error body."""

import logging
from http import HTTPStatus

from flask import Flask, Response, request
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from serata.errors import ApiError, NotFoundError, ServiceUnavailableError
from serata.schemas.errors import ErrorResponse, FieldError

logger = logging.getLogger(__name__)


class MalformedRequestError(ApiError):
    status = HTTPStatus.BAD_REQUEST
    code = "malformed_request"


class BodyTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = "body_too_large"


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = "internal_error"


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, _handle_api_error)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(OperationalError, _handle_database_failure)
    app.register_error_handler(PoolTimeoutError, _handle_database_failure)


def build_error_response(error: ApiError) -> Response:
    body = ErrorResponse(
        code=error.code,
        message=str(error),
        params=dict(error.params),
        field_errors=[
            FieldError(field=violation.field, code=violation.code, params=dict(violation.params))
            for violation in error.violations
        ],
    )
    return Response(body.model_dump_json(), error.status, mimetype="application/json")


def _handle_api_error(error: ApiError) -> Response:
    if error.status >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("%s: %s", error.code, error)
    return build_error_response(error)


def _handle_http_exception(exception: HTTPException) -> Response:
    error: ApiError
    match exception.code:
        case HTTPStatus.NOT_FOUND:
            error = NotFoundError("no resource has this path")
        case HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            error = BodyTooLargeError(f"body exceeds {request.max_content_length} bytes")
        case HTTPStatus.INTERNAL_SERVER_ERROR:
            error = InternalError("the server failed to handle the request")
        case _:
            error = MalformedRequestError(exception.description or exception.name)
    # The exception's own response has the status and headers, such as Allow.
    response = build_error_response(error)
    response.status_code = exception.code or error.status
    response.headers.update(
        (name, value) for name, value in exception.get_headers() if name != "Content-Type"
    )
    return response


def _handle_database_failure(exception: Exception) -> Response:
    logger.error("database operation failed", exc_info=exception)
    return build_error_response(ServiceUnavailableError("the database is unavailable"))
