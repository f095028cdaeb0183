"""A Socket.IO client that records what a real server sends it."""

from queue import SimpleQueue
from threading import Event, Thread

import socketio

from tests.support.processes import TIMEOUT_SECONDS


class SocketRefusedError(Exception):
    pass


class SocketClient:
    """Raises `SocketRefusedError` with the server's code if it refuses `auth`."""

    def __init__(self, base_url, auth):
        self._changes = SimpleQueue()
        self._disconnected = Event()
        refusals = SimpleQueue()
        self._client = socketio.Client(reconnection=False, handle_sigint=False)
        self._client.on("connect", lambda: refusals.put(None))
        self._client.on("connect_error", refusals.put)
        self._client.on("change", lambda change: self._changes.put(change["topics"]))
        self._client.on("disconnect", lambda _reason: self._disconnected.set())
        self._client.connect(base_url, auth=auth, transports=["websocket"], wait=False)
        if refusal := refusals.get(timeout=TIMEOUT_SECONDS):
            self.close()
            raise SocketRefusedError(refusal["message"])

    def receive_topics(self):
        """Return the topics of the next event."""
        return self._changes.get(timeout=TIMEOUT_SECONDS)

    def wait_until_disconnected(self):
        return self._disconnected.wait(TIMEOUT_SECONDS)

    def close(self):
        # websocket-client waits 3 seconds for a closing frame that its reading thread has taken.
        Thread(target=self._client.disconnect, daemon=True).start()
