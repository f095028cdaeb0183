"""Child processes that a test can stop, freeze and start again."""

import os
import signal
import socket
import subprocess
import time
from contextlib import suppress

HOST = "127.0.0.1"
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


def find_free_port():
    with socket.create_server((HOST, 0)) as listener:
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as connection:
        return connection.connect_ex((HOST, port)) == 0


def wait_until(get_result):
    """Return the first truthy result of `get_result`. Raises `TimeoutError` if none comes."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition not met within {TIMEOUT_SECONDS} seconds")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


class ManagedProcess:
    """A command in its own process group, whose output goes to `log_path`."""

    def __init__(self, command, log_path, *, is_ready=lambda: True, **popen_options):
        self.log_path = log_path
        self._command = command
        self._is_ready = is_ready
        self._popen_options = popen_options
        self._process = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.kill()

    @property
    def pid(self):
        return self._process.pid

    def start(self):
        """Start the command, and wait until it is ready."""
        with self.log_path.open("ab") as log:
            self._process = subprocess.Popen(
                self._command, stdout=log, stderr=log, start_new_session=True, **self._popen_options
            )
        try:
            wait_until(self._check_readiness)
        except BaseException:
            self.kill()
            raise

    def kill(self):
        """End the process and its children at once, as a crash would."""
        if self._process:
            with suppress(ProcessLookupError):
                os.killpg(self.pid, signal.SIGKILL)
            self._process.wait()
            self._process = None

    def freeze(self):
        """Keep the process's connections open without answering, as a lost host would."""
        os.killpg(self.pid, signal.SIGSTOP)

    def resume(self):
        os.killpg(self.pid, signal.SIGCONT)

    def _check_readiness(self):
        if self._process.poll() is not None:
            raise RuntimeError(f"{self._command} exited:\n{self.log_path.read_text()}")
        return self._is_ready()
