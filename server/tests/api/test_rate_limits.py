import io
import socket
import uuid
from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context

import pytest

from serata.runtime import get_settings
from tests.support.client import get_error
from tests.support.factories import PASSWORD, create_creator, create_user
from tests.support.moderation import post_ticket
from tests.support.rate_limits import collect_login_statuses

GUEST_WIFI = "203.0.113.7"
OTHER_NETWORK = "198.51.100.9"


def post_from(client, address, path, body):
    return client.send_request("POST", path, json=body, environ_base={"REMOTE_ADDR": address})


def log_in(client, email, password=PASSWORD, address=GUEST_WIFI):
    return post_from(client, address, "/auth/login", {"email": email, "password": password})


def exhaust_login_attempts(client, email, address=GUEST_WIFI):
    statuses = [log_in(client, email, "wrong", address).status_code for _ in range(10)]
    assert statuses == [422] * 10


def create_post(client):
    return client.post("/community/posts", {"idempotencyKey": str(uuid.uuid4()), "text": "Hello"})


def report_post(client):
    return client.post("/community/posts/1/reports", {"reason": "spam"})


def upload_file(client):
    return client.send_request("POST", "/uploads", data={"file": (io.BytesIO(b"x"), "a.jpg")})


def change_password(client):
    return client.put("/me/password", {"currentPassword": "wrong", "newPassword": PASSWORD})


def test_login_returns_429_with_retry_after_following_ten_failures(client):
    email = create_user().email
    exhaust_login_attempts(client, email)

    response = log_in(client, f" {email.upper()}")

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60
    assert 0 < response.json["params"]["count"] <= 15


def test_successful_logins_are_not_counted(client):
    email = create_user().email

    assert {log_in(client, email).status_code for _ in range(12)} == {200}


def test_failed_logins_do_not_block_another_user_on_the_same_network(client):
    exhaust_login_attempts(client, create_user().email)

    assert log_in(client, create_user().email).status_code == 200


def test_failed_logins_do_not_block_the_account_on_another_network(client):
    email = create_user().email
    exhaust_login_attempts(client, email)

    assert log_in(client, email, address=OTHER_NETWORK).status_code == 200


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8::1", "2001:db8::2", 429),
        ("2001:db8::1", "2001:db8:0:1::1", 200),
        (f"::ffff:{GUEST_WIFI}", f"::ffff:{OTHER_NETWORK}", 200),
    ],
)
def test_ipv6_addresses_are_counted_by_network(
    client, first_address, second_address, expected_status
):
    email = create_user().email
    exhaust_login_attempts(client, email, first_address)

    assert log_in(client, email, address=second_address).status_code == expected_status


def test_reset_emails_are_limited_per_address_and_network(client):
    def request_code(address):
        body = {"email": "ana@example.com"}
        return post_from(client, address, "/auth/password-reset/code", body).status_code

    assert [request_code(GUEST_WIFI) for _ in range(6)] == [204] * 5 + [429]
    assert request_code(OTHER_NETWORK) == 204


def test_one_network_can_register_200_accounts_an_hour(client, monkeypatch):
    monkeypatch.setattr("serata.services.registration.hash_password", str)
    bodies = [
        {"email": f"guest{index}@example.com", "password": PASSWORD, "role": "creator"}
        for index in range(201)
    ]

    statuses = [client.post("/auth/register", body).status_code for body in bodies]

    assert statuses == [200] * 200 + [429]


@pytest.mark.parametrize(
    ("send_request", "limit"),
    [
        (post_ticket, 10),
        (create_post, 30),
        (report_post, 30),
        (upload_file, 120),
        (change_password, 10),
    ],
)
def test_signed_in_writes_are_limited_per_account(client, send_request, limit):
    first, second = client.sign_in(create_creator()), client.sign_in(create_creator())

    statuses = [send_request(first).status_code for _ in range(limit + 1)]

    assert statuses.index(429) == limit
    assert send_request(second).status_code != 429


def collect_statuses_in_new_process(forwarded_addresses, **overrides):
    # A process has one limiter, which a second app would take from the other tests.
    settings = get_settings().model_dump() | overrides
    with ProcessPoolExecutor(1, mp_context=get_context("spawn")) as executor:
        return executor.submit(collect_login_statuses, settings, forwarded_addresses).result()


@pytest.mark.parametrize(("trusted_proxy_count", "expected_status"), [(1, 422), (0, 429)])
def test_forwarded_address_counts_only_behind_a_trusted_proxy(
    app, trusted_proxy_count, expected_status
):
    statuses = collect_statuses_in_new_process(
        [GUEST_WIFI] * 11 + [OTHER_NETWORK], trusted_proxy_count=trusted_proxy_count
    )

    assert statuses[-2:] == [429, expected_status]


def test_limits_fall_back_to_memory_when_the_store_is_down(app):
    with socket.socket() as unused_socket:
        unused_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{unused_socket.getsockname()[1]}"

        statuses = collect_statuses_in_new_process([GUEST_WIFI] * 11, redis_url=redis_url)

    assert statuses == [422] * 10 + [429]
