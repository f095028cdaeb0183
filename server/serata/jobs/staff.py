from datetime import timedelta

from serata.job_runner import Job
from serata.services.staff_invitations import delete_expired_staff_invitations

JOBS = [Job(delete_expired_staff_invitations, interval=timedelta(hours=1))]
