from datetime import timedelta

from serata.job_runner import Job
from serata.services.notifications import delete_old_notifications

JOBS = [Job(delete_old_notifications, interval=timedelta(hours=1))]
