"""What the seed's scripts share: signed-in accounts, images and the calendar."""

import json
import os
import uuid
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import datetime, time, timedelta
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

from flask import Flask

from dev.server.fakes import FakeMailer
from serata.job_runner import load_jobs, run_job

# Shorter than a session's lifetime, so that each account signs in once.
HISTORY_DAYS = 28
TIME_ZONE = ZoneInfo("Europe/Bucharest")
DEV_DIRECTORY = Path(__file__).parents[2]
LOGINS: dict[str, dict[str, str]] = json.loads((DEV_DIRECTORY / "logins.json").read_text())

# A generator that yields the time at which its next step happens.
Script = Iterator[datetime]


@dataclass
class Account:
    app: Flask
    id: str
    token: str
    upload_ids: dict[Path, str] = field(default_factory=dict)

    def get(self, path: str) -> dict[str, Any]:
        return send_request(self.app, "GET", path, auth_token=self.token)

    def post(self, path: str, **body: object) -> dict[str, Any]:
        return send_request(self.app, "POST", path, auth_token=self.token, json=body)

    def put(self, path: str, **body: object) -> dict[str, Any]:
        return send_request(self.app, "PUT", path, auth_token=self.token, json=body)

    def delete(self, path: str) -> None:
        send_request(self.app, "DELETE", path, auth_token=self.token)

    def create(self, path: str, **body: object) -> dict[str, Any]:
        return self.post(path, idempotencyKey=str(uuid.uuid4()), **body)

    def upload_image(self, name: str) -> str:
        """Upload the artwork `name`, such as `covers/spa-1`, and return the upload's id."""
        path = _find_image(name)
        if path not in self.upload_ids:
            with path.open("rb") as file:
                image = send_request(
                    self.app, "POST", "/uploads", auth_token=self.token, data={"file": file}
                )
            self.upload_ids[path] = image["id"]
        return self.upload_ids[path]


@dataclass
class SeedContext:
    app: Flask
    mailer: FakeMailer
    now: datetime
    accounts: dict[str, Account] = field(default_factory=dict)

    def get_local_time(self, day_offset: int, time_of_day: str) -> datetime:
        day = self.now.astimezone(TIME_ZONE).date() + timedelta(days=day_offset)
        return datetime.combine(day, time.fromisoformat(time_of_day), TIME_ZONE)

    def open_account(self, key: str, path: str, **body: object) -> Account:
        """Register or sign in at `path`, and keep the account under `key`."""
        session = send_request(self.app, "POST", path, json=get_credentials(key) | body)
        self.accounts[key] = Account(self.app, session["user"]["id"], session["token"])
        return self.accounts[key]

    def run_jobs(self, *names: str) -> None:
        jobs = load_jobs()
        for name in names:
            run_job(self.app, jobs[name])

    def run_due_jobs(self) -> None:
        """Run every job but the `queue_` ones, which only write emails."""
        self.run_jobs(*sorted(name for name in load_jobs() if not name.startswith("queue_")))
        # From 09:00, `start_daily_matching` adds tasks after `send_due_invitations` has run.
        self.run_jobs("send_due_invitations")


def get_credentials(key: str) -> dict[str, str]:
    """Return the entry `key` of logins.json. Other demo accounts have the same password."""
    return LOGINS.get(key, LOGINS["creator"] | {"email": f"{key}@example.com"})


def send_request(
    app: Flask,
    method: str,
    path: str,
    auth_token: str | None = None,
    *,
    json: object = None,
    data: object = None,
) -> dict[str, Any]:
    headers = {"Authorization": f"Bearer {auth_token}"} if auth_token else {}
    response = app.test_client().open(path, method=method, headers=headers, json=json, data=data)
    if response.status_code >= 400:
        raise RuntimeError(f"seed request {method} {path} failed: {response.text}")
    return response.get_json(silent=True) or {}


def _find_image(name: str) -> Path:
    """Return the drawn artwork, or the photograph of the same name in SEED_PHOTO_DIRECTORY."""
    artwork_path = DEV_DIRECTORY / "artwork" / f"{name}.jpg"
    if directory := os.environ.get("SEED_PHOTO_DIRECTORY"):
        photo_path = Path(directory) / artwork_path.name
        if photo_path.exists():
            return photo_path
    return artwork_path
