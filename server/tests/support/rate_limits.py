"""The part of the rate limit tests that runs in a process of its own."""

from concurrent.futures import ThreadPoolExecutor

from dev.server.fakes import FakeMailer
from serata.app import create_app
from serata.config import Settings
from serata.runtime import Runtime, get_system_time


def collect_login_statuses(settings, forwarded_addresses):
    """Build an app with `settings`, and fail to sign in once for each forwarded address."""
    executor = ThreadPoolExecutor(1)
    runtime = Runtime(Settings(**settings), get_system_time, FakeMailer(), executor, executor)
    client = create_app(runtime).test_client()
    body = {"email": "ana@example.com", "password": "wrong"}
    return [
        client.post("/auth/login", json=body, headers={"X-Forwarded-For": address}).status_code
        for address in forwarded_addresses
    ]
