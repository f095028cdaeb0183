"""The Socket.IO endpoint. A client sends its token on connecting, and then only listens."""

import logging
from typing import Any

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from serata.errors import ForbiddenError, ServiceUnavailableError, UnauthenticatedError
from serata.http.access import ACTIVE_USER, MODERATOR
from serata.runtime import Runtime
from serata.services.live_updates import MODERATORS_ROOM, get_user_room
from serata.services.sessions import authenticate_token
from serata.socket_managers import LocalManager, ValkeyManager

logger = logging.getLogger(__name__)

_ENGINE_OPTIONS: dict[str, Any] = {
    # Long polling would need a proxy that keeps each client on one worker.
    "transports": ["websocket"],
    # The credential is a token, not a cookie, so another origin gains nothing.
    "cors_allowed_origins": "*",
    # A client's only message is its token.
    "max_http_buffer_size": 4096,
}


def register_sockets(app: Flask, runtime: Runtime) -> None:
    redis_url = runtime.settings.redis_url
    manager = ValkeyManager(redis_url.get_secret_value()) if redis_url else LocalManager()
    socketio = SocketIO(
        app, async_mode=runtime.socket_async_mode, client_manager=manager, **_ENGINE_OPTIONS
    )
    socketio.on_event("connect", _join_rooms)
    socketio.on_error_default(_refuse_after_failure)


def _join_rooms(auth: object) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    if not isinstance(token, str):
        raise SocketRefusedError(UnauthenticatedError.code)
    try:
        user = authenticate_token(token)
    except UnauthenticatedError as error:
        raise SocketRefusedError(error.code) from error
    if not ACTIVE_USER.admits_user(user):
        raise SocketRefusedError(ForbiddenError.code)
    join_room(get_user_room(user.id))
    if MODERATOR.admits_user(user):
        join_room(MODERATORS_ROOM)


def _refuse_after_failure(error: BaseException) -> None:
    # Without a refusal the client would wait for an answer forever, instead of retrying.
    logger.error("socket connection failed", exc_info=error)
    raise SocketRefusedError(ServiceUnavailableError.code) from error
