from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from serata.database import db


def run_in_parallel(actions):
    """Release `actions` together, each on its own thread, and return their results in order.

    An action has no application context, so it must not read attributes of the test's records.
    """
    db.session.commit()
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        results = list(executor.map(run_action, actions))
    db.session.expire_all()
    return results
