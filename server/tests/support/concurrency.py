from concurrent.futures import ThreadPoolExecutor
from threading import Barrier, Event

from serata.database import db
from tests.support.processes import TIMEOUT_SECONDS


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


class Breakpoint:
    """Pauses the first call of `module.name` whose arguments satisfy `is_target`."""

    def __init__(self, monkeypatch, module, name, is_target=lambda *_arguments: True):
        self._reached, self._resumed = Event(), Event()
        function = getattr(module, name)

        def pause_then_call(*arguments):
            if is_target(*arguments) and not self._reached.is_set():
                self._reached.set()
                self._resumed.wait(TIMEOUT_SECONDS)
            return function(*arguments)

        monkeypatch.setattr(module, name, pause_then_call)

    def interleave_calls(self, paused_call, other_call):
        """Run all of `other_call` while `paused_call` is paused, and return both responses."""
        db.session.commit()
        with ThreadPoolExecutor(1) as executor:
            future = executor.submit(paused_call)
            assert self._reached.wait(TIMEOUT_SECONDS)
            other_response = other_call()
            self._resumed.set()
            return future.result(), other_response
