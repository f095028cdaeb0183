from datetime import timedelta

from serata.job_runner import Job
from serata.services.sessions import delete_expired_sessions

JOBS = [Job(delete_expired_sessions, interval=timedelta(hours=1))]
