"""The production entries as separate processes, on free loopback ports."""

import os
import sys
from contextlib import ExitStack
from pathlib import Path

import requests

from tests.support.processes import (
    HOST,
    TIMEOUT_SECONDS,
    ManagedProcess,
    find_free_port,
    is_port_open,
)
from tests.support.smtp import SmtpServer

SERVER_DIRECTORY = Path(__file__).parents[2]


class Cluster(ExitStack):
    """Runs Valkey and an SMTP server, and starts gunicorn and schedulers that use them.

    The processes share the database and the secret key of `settings`, so they accept the records
    and tokens of the app that has those settings. Leaving the context ends every process.
    """

    def __init__(self, settings, log_directory):
        super().__init__()
        self._log_directory = log_directory
        valkey_port = find_free_port()
        self.valkey = ManagedProcess(
            ["valkey-server", "--bind", HOST, "--port", str(valkey_port), "--save", ""],
            log_directory / "valkey.log",
            is_ready=lambda: is_port_open(valkey_port),
        )
        self.smtp = SmtpServer()
        self.environment = {
            "PATH": os.environ["PATH"],
            "DATABASE_URL": settings.database_url.get_secret_value(),
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "UPLOAD_DIRECTORY": str(settings.upload_directory),
            "PUBLIC_URL": settings.public_url,
            "OPERATOR_NAME": settings.operator_name,
            "OPERATOR_EMAIL": settings.operator_email,
            "MAIL_SENDER": settings.mail_sender,
            "REDIS_URL": f"redis://{HOST}:{valkey_port}",
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.smtp.port),
            "SMTP_SECURITY": "none",
        }

    def __enter__(self):
        self.enter_context(self.valkey)
        self.enter_context(self.smtp)
        return self

    def start_api(self, worker_count=1, application="serata.wsgi:app"):
        port = find_free_port()
        base_url = f"http://{HOST}:{port}"
        options = [f"--bind={HOST}:{port}", f"--workers={worker_count}", "--worker-class=gevent"]
        process = self._start_module(
            ["gunicorn", *options, "--no-control-socket", application],
            f"api-{port}.log",
            is_ready=lambda: is_port_open(port) and _is_api_ready(base_url),
        )
        return ApiServer(base_url, process)

    def start_scheduler(self):
        return self._start_module(["serata.scheduler"], "scheduler.log")

    def _start_module(self, arguments, log_name, **options):
        process = ManagedProcess(
            [sys.executable, "-m", *arguments],
            self._log_directory / log_name,
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            **options,
        )
        return self.enter_context(process)


class ApiServer:
    def __init__(self, base_url, process):
        self.base_url = base_url
        self.process = process

    def send_request(self, method, path, token, json=None):
        headers = {"Authorization": f"Bearer {token}"}
        return requests.request(
            method, self.base_url + path, headers=headers, json=json, timeout=TIMEOUT_SECONDS
        )


def _is_api_ready(base_url):
    try:
        return requests.get(f"{base_url}/ready", timeout=TIMEOUT_SECONDS).ok
    except requests.ConnectionError:
        return False
