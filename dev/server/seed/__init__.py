"""Demo data, made by playing the last four weeks through the real API."""

import heapq
from collections.abc import Sequence
from datetime import timedelta

from flask import Flask
from sqlalchemy import update

from dev.server.fakes import FakeClock, FakeMailer
from dev.server.seed import community, members
from dev.server.seed.context import HISTORY_DAYS, Script, SeedContext
from dev.server.seed.experience_plans import EXPERIENCE_PLANS
from dev.server.seed.experiences import play_experience
from serata.database import db
from serata.models.notification import Notification


def seed_database(app: Flask, clock: FakeClock, mailer: FakeMailer) -> None:
    context = SeedContext(app, mailer, now=clock.get_time())
    scripts = [
        members.play_launch(context),
        members.play_recent_applications(context),
        community.play_posts(context),
        community.play_tickets(context),
        *(script for plan in EXPERIENCE_PLANS for script in play_experience(context, plan)),
        _play_jobs(context),
    ]
    _run_scripts(scripts, context, clock)
    clock.set_time(context.now)
    context.run_due_jobs()
    _settle_notifications(app, context)
    mailer.messages.clear()
    clock.set_time(None)


def _settle_notifications(app: Flask, context: SeedContext) -> None:
    """Leave only the last day's notifications unread, and none waiting for an email."""
    is_old = Notification.created_at < context.now - timedelta(days=1)
    with app.app_context():
        db.session.execute(update(Notification).values(email_due_at=None))
        db.session.execute(update(Notification).where(is_old).values(read_at=context.now))
        db.session.commit()


def _run_scripts(scripts: Sequence[Script], context: SeedContext, clock: FakeClock) -> None:
    """Resume each script at the time that it yields, in order, and leave out the future."""
    queue = [(next(script), index) for index, script in enumerate(scripts)]
    heapq.heapify(queue)
    while queue and queue[0][0] <= context.now:
        time, index = heapq.heappop(queue)
        clock.set_time(time)
        if next_time := next(scripts[index], None):
            heapq.heappush(queue, (next_time, index))


def _play_jobs(context: SeedContext) -> Script:
    for day_count in range(HISTORY_DAYS - 1, 0, -1):
        yield context.now - timedelta(days=day_count)
        context.run_due_jobs()
