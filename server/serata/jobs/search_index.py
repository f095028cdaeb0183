from datetime import timedelta

from serata.job_runner import Job
from serata.services.search_index import update_search_index

JOBS = [Job(update_search_index, interval=timedelta(seconds=30))]
