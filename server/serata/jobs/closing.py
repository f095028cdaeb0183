from datetime import timedelta

from serata.job_runner import Job
from serata.services.closing import close_started_experiences

JOBS = [Job(close_started_experiences, interval=timedelta(seconds=30))]
