"""Route declaration: access check, validation, documentation and the commit, in one place."""

from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from types import NoneType
from typing import Any, get_type_hints

import spectree
from flask import Blueprint, Response, g, request
from pydantic.alias_generators import to_camel
from pydantic_core import from_json
from werkzeug.exceptions import BadRequest, UnsupportedMediaType
from werkzeug.routing import BaseConverter

from serata.database import db
from serata.errors import ForbiddenError, UnauthenticatedError
from serata.http.access import PUBLIC, Access
from serata.http.retries import retry_on_deadlock
from serata.http.validation import api
from serata.schemas.fields import RECORD_ID_PATTERN
from serata.services.sessions import CurrentUser, authenticate_token
from serata.services.uploads import MAX_UPLOAD_BYTES

View = Callable[..., Any]
ViewDecorator = Callable[[View], View]

_BODY_MEDIA_TYPES = {"json": "application/json", "form": "multipart/form-data"}


class RecordIdConverter(BaseConverter):
    """Reads `<id:name>` in a path as an integer that fits a BIGINT."""

    regex = RECORD_ID_PATTERN

    def to_python(self, value: str) -> int:
        return int(value)


class Router:
    """The routes of one module in `serata.routes`.

    A view's annotations declare its contract. The parameters `json`, `query` and `form` receive
    validated models, and `user` receives the caller. The return type is a response model, `None`
    for 204, or Flask's `Response` for a file or page, which the OpenAPI file leaves out. The
    view's name is the operation id, and so names the app's generated hook.

    After a deadlock a view runs twice, so its effects outside the transaction must be idempotent.
    """

    def __init__(self, name: str) -> None:
        self.blueprint = Blueprint(name, __name__)
        self.access_by_endpoint: dict[str, Access] = {}

    def get(self, path: str, access: Access) -> ViewDecorator:
        return lambda view: self._add_route("GET", path, access, view)

    def post(self, path: str, access: Access) -> ViewDecorator:
        return lambda view: self._add_route("POST", path, access, view)

    def put(self, path: str, access: Access) -> ViewDecorator:
        return lambda view: self._add_route("PUT", path, access, view)

    def delete(self, path: str, access: Access) -> ViewDecorator:
        return lambda view: self._add_route("DELETE", path, access, view)

    def _add_route(self, method: str, path: str, access: Access, view: View) -> View:
        annotations = get_type_hints(view)
        validated_view = self._add_validation(view, annotations["return"], access)

        @retry_on_deadlock
        @wraps(validated_view)
        def handle_request(**arguments: object) -> Response:
            if access is not PUBLIC:
                g.user = _authorize_request(access)
            if "user" in annotations:
                arguments["user"] = g.user
            _check_body(annotations)
            response: Response = validated_view(**arguments)
            db.session.commit()
            return response

        self.blueprint.add_url_rule(path, view_func=handle_request, methods=[method])
        self.access_by_endpoint[f"{self.blueprint.name}.{view.__name__}"] = access
        return view

    def _add_validation(self, view: View, return_type: type, access: Access) -> View:
        if return_type is Response:
            return view
        if return_type is NoneType:
            view, responses = _add_empty_response(view), spectree.Response("HTTP_204")
        else:
            responses = spectree.Response(HTTP_200=return_type)
        validated_view: View = api.validate(
            resp=responses,
            tags=[self.blueprint.name],
            security=None if access is PUBLIC else {"bearer": [access.name]},
            operation_id=to_camel(view.__name__),
        )(view)
        return validated_view


def _add_empty_response(view: View) -> View:
    @wraps(view)
    def call_view(**arguments: object) -> tuple[str, int]:
        view(**arguments)
        return "", HTTPStatus.NO_CONTENT

    return call_view


def _authorize_request(access: Access) -> CurrentUser:
    credentials = request.authorization
    if credentials is None or credentials.type != "bearer" or not credentials.token:
        raise UnauthenticatedError("Authorization header has no bearer token")
    user = authenticate_token(credentials.token)
    if not access.admits_user(user):
        raise ForbiddenError(
            f"route requires access={access.name}; caller has role={user.role}, "
            f"status={user.status}, member_role={user.member_role}"
        )
    return user


def _check_body(annotations: dict[str, object]) -> None:
    # SpecTree skips validation of another media type, and reads malformed JSON as `{}`.
    for parameter, media_type in _BODY_MEDIA_TYPES.items():
        if parameter in annotations and request.mimetype != media_type:
            raise UnsupportedMediaType(f"Content-Type must be {media_type}")
    if "json" in annotations:
        try:
            # Unlike the standard parser, this one limits nesting and refuses unpaired surrogates.
            from_json(request.get_data(), allow_inf_nan=False)
        except ValueError as error:
            raise BadRequest(f"body is not valid JSON: {error}") from error
    if "form" in annotations:
        request.max_content_length = MAX_UPLOAD_BYTES
