from datetime import timedelta

from serata.job_runner import Job
from serata.services.erasure import erase_deleted_accounts
from serata.services.sessions import delete_expired_sessions

JOBS = [
    Job(delete_expired_sessions, interval=timedelta(hours=1)),
    Job(erase_deleted_accounts, interval=timedelta(minutes=10)),
]
