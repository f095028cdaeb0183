from datetime import timedelta

from serata.job_runner import Job
from serata.services.trust_figures import refresh_trust_figures

JOBS = [Job(refresh_trust_figures, interval=timedelta(minutes=10))]
