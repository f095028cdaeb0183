"""The production entry of the HTTP API, for gunicorn's gevent workers and the `flask` command."""

import gc

from gevent.threadpool import ThreadPoolExecutor

from serata.production import create_production_app

app = create_production_app(ThreadPoolExecutor, socket_async_mode="gevent")
# Otherwise each full garbage collection walks every imported module, and stalls all requests.
gc.freeze()
