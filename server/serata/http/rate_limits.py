"""Rate limits. Put one of these decorators under a route's own.

A signed-in caller is counted by account, so that guests on one Wi-Fi do not share a limit. A
limit on an email is also keyed by the caller's network, so that nobody can use up another's.
"""

import time
from http import HTTPStatus
from ipaddress import IPv6Address, ip_address, ip_network
from math import ceil

from flask import Flask, Response, g, request
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address
from pydantic import TypeAdapter

from serata.config import Settings
from serata.errors import ApiError
from serata.http.error_handlers import build_error_response
from serata.http.retries import is_retry
from serata.schemas.fields import Email
from serata.services.signatures import compute_signature

STORAGE_TIMEOUT_SECONDS = 0.5
# A subscriber controls every address under this prefix.
IPV6_PREFIX_LENGTH = 64

_EMAIL_ADAPTER = TypeAdapter(Email)


class RateLimitedError(ApiError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


def _get_user_key() -> str:
    return f"user:{g.user.id}"


def _get_network_key() -> str:
    try:
        address = ip_address(get_remote_address())
    except ValueError:
        # A Unix socket has no address, and a proxy may forward one with a port.
        return get_remote_address()
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or ip_network((address, IPV6_PREFIX_LENGTH), strict=False))
    return str(address)


def _get_network_and_email_key() -> str:
    email = _EMAIL_ADAPTER.validate_python(request.get_json()["email"])
    return compute_signature("rate_limit", _get_network_key(), email).hex()


def _is_refusal(response: Response) -> bool:
    return response.status_code == HTTPStatus.UNPROCESSABLE_ENTITY


limiter = Limiter(_get_user_key, in_memory_fallback_enabled=True, swallow_errors=True)
# The first attempt has already counted the request.
limiter.request_filter(is_retry)

limit_registrations = limiter.limit("200/hour", key_func=_get_network_key)
limit_failures_per_network = limiter.limit(
    "200/15 minutes", key_func=_get_network_key, deduct_when=_is_refusal
)
limit_failures_per_email = limiter.limit(
    "10/15 minutes", key_func=_get_network_and_email_key, deduct_when=_is_refusal
)
limit_reset_emails_per_network = limiter.limit("100/hour", key_func=_get_network_key)
limit_reset_emails_per_email = limiter.limit("5/hour", key_func=_get_network_and_email_key)

limit_failures_per_user = limiter.limit("10/15 minutes", deduct_when=_is_refusal)
limit_confirmation_emails = limiter.limit("10/hour")
limit_staff_invitations = limiter.limit("30/hour")
limit_uploads = limiter.limit("120/hour")
limit_posts = limiter.limit("30/hour")
limit_reports = limiter.limit("30/hour")
limit_tickets = limiter.limit("10/hour")
limit_exports = limiter.limit("10/hour")


def register_rate_limits(app: Flask, settings: Settings) -> None:
    redis_url = settings.redis_url
    app.config.update(
        RATELIMIT_STORAGE_URI=redis_url.get_secret_value() if redis_url else "memory://",
        RATELIMIT_STORAGE_OPTIONS={
            "socket_connect_timeout": STORAGE_TIMEOUT_SECONDS,
            "socket_timeout": STORAGE_TIMEOUT_SECONDS,
        },
    )
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit_exceeded)


def _handle_rate_limit_exceeded(exception: RateLimitExceeded) -> Response:
    # The limiter keeps its windows by the system clock.
    reset_at = limiter.current_limit.reset_at if limiter.current_limit else 0
    seconds = max(1, int(reset_at - time.time()))
    error = RateLimitedError(
        f"limit of {exception.description} exceeded", params={"count": ceil(seconds / 60)}
    )
    response = build_error_response(error)
    response.headers["Retry-After"] = str(seconds)
    return response
