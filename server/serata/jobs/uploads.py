from datetime import timedelta

from serata.job_runner import Job
from serata.services.uploads import delete_unreferenced_uploads

JOBS = [Job(delete_unreferenced_uploads, interval=timedelta(minutes=10))]
