from datetime import timedelta

from serata.job_runner import Job
from serata.services.daily_matching import start_daily_matching
from serata.services.invitations import expire_invitations
from serata.services.matching import send_due_invitations

JOBS = [
    Job(send_due_invitations, interval=timedelta(seconds=1)),
    Job(start_daily_matching, interval=timedelta(seconds=30)),
    Job(expire_invitations, interval=timedelta(minutes=1)),
]
