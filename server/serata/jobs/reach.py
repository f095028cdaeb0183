from datetime import timedelta

from serata.job_runner import Job
from serata.services.reach import merge_reach_changes

JOBS = [Job(merge_reach_changes, interval=timedelta(seconds=30))]
