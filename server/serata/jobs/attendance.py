from datetime import timedelta

from serata.job_runner import Job
from serata.services.attendance import complete_overdue_experiences
from serata.services.deliverable_review import (
    accept_unreviewed_deliverables,
    settle_due_deliverables,
)

JOBS = [
    Job(settle_due_deliverables, interval=timedelta(seconds=30)),
    Job(accept_unreviewed_deliverables, interval=timedelta(minutes=1)),
    Job(complete_overdue_experiences, interval=timedelta(minutes=1)),
]
