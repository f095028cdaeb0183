"""One JSON line per request. It names the route's pattern, never its values or the caller."""

import json
import logging
import time
import uuid

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def register_request_log(app: Flask) -> None:
    app.before_request(_start_timer)
    app.after_request(_log_request)


def _start_timer() -> None:
    g.start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    request_id = uuid.uuid4().hex
    response.headers["X-Request-Id"] = request_id
    entry = {
        "request_id": request_id,
        "method": request.method,
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.start_time) * 1000, 1),
    }
    logger.info(json.dumps(entry))
    return response
