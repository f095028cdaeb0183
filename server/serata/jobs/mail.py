from datetime import timedelta

from serata.job_runner import Job
from serata.services.mail import send_queued_emails

JOBS = [Job(send_queued_emails, interval=timedelta(seconds=2))]
