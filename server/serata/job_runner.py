"""Runs the jobs that the modules in `serata.jobs` list in their `JOBS`."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, timedelta

from apscheduler.schedulers.base import BaseScheduler
from flask import Flask

from serata import jobs
from serata.database import db
from serata.modules import import_submodules


@dataclass(frozen=True)
class Job:
    """An idempotent query for due work, so that a missed or doubled run is harmless.

    `run_batch` does one short transaction's work and returns whether more may remain.
    """

    run_batch: Callable[[], bool]
    interval: timedelta


def load_jobs() -> dict[str, Job]:
    """Return every job by the name of its function."""
    modules = import_submodules(jobs)
    return {job.run_batch.__name__: job for module in modules for job in module.JOBS}


def run_job(app: Flask, job: Job) -> None:
    """Run batches of `job` until none remains, committing each."""
    has_more = True
    while has_more:
        with app.app_context():
            has_more = job.run_batch()
            db.session.commit()


def schedule_jobs(app: Flask, scheduler: BaseScheduler) -> None:
    scheduler.configure(timezone=UTC, job_defaults={"coalesce": True, "misfire_grace_time": None})
    for name, job in load_jobs().items():
        seconds = job.interval.total_seconds()
        scheduler.add_job(run_job, "interval", [app, job], name=name, seconds=seconds)
