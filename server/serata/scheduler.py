"""The production entry of the scheduled jobs: `python -m serata.scheduler`."""

from concurrent.futures import ThreadPoolExecutor

from apscheduler.schedulers.blocking import BlockingScheduler

from serata.job_runner import schedule_jobs
from serata.production import create_production_app

if __name__ == "__main__":
    scheduler = BlockingScheduler()
    schedule_jobs(create_production_app(ThreadPoolExecutor), scheduler)
    scheduler.start()
