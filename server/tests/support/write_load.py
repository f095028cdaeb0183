"""Concurrent writes through a fault, each retried as a user would until it is answered."""

from concurrent.futures import ThreadPoolExecutor
from http import HTTPStatus
from threading import Event

import requests

from serata.database import db
from tests.support.processes import TIMEOUT_SECONDS, wait_until

CLIENT_COUNT = 8


def send_writes_through_fault(api, writes, inject_fault):
    """POST each `(path, token, body)`, and call `inject_fault` once a quarter are answered.

    An answered write is never sent again, so one that the server then loses stays missing.
    Returns the responses in the order of `writes`, and the number of failed attempts.
    """
    db.session.commit()
    responses, failures = {}, []
    is_fault_due = Event()

    def attempt_write(index):
        try:
            response = api.send_request("POST", *writes[index])
        except requests.RequestException as error:
            failures.append(error)
            return False
        if response.status_code == HTTPStatus.SERVICE_UNAVAILABLE:
            failures.append(response)
            return False
        responses[index] = response
        if len(responses) >= len(writes) // 4:
            is_fault_due.set()
        return True

    def send_write(index):
        wait_until(lambda: attempt_write(index))

    with ThreadPoolExecutor(CLIENT_COUNT) as executor:
        results = executor.map(send_write, range(len(writes)))
        assert is_fault_due.wait(TIMEOUT_SECONDS)
        inject_fault()
        list(results)
    db.session.expire_all()
    return [responses[index] for index in range(len(writes))], len(failures)
