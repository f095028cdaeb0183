"""A Socket.IO client that records what a real server sends it."""

import queue
import threading

import socketio

TIMEOUT_SECONDS = 30


class SocketClient:
    """Raises `socketio.exceptions.ConnectionError` if the server refuses `auth`."""

    def __init__(self, base_url, auth):
        self._changes = queue.SimpleQueue()
        self._disconnected = threading.Event()
        self._client = socketio.Client(reconnection=False, handle_sigint=False)
        self._client.on("change", lambda change: self._changes.put(change["topics"]))
        self._client.on("disconnect", lambda _reason: self._disconnected.set())
        self._client.connect(
            base_url, auth=auth, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def receive_topics(self):
        """Return the topics of the next event."""
        return self._changes.get(timeout=TIMEOUT_SECONDS)

    def wait_until_disconnected(self):
        return self._disconnected.wait(TIMEOUT_SECONDS)

    def close(self):
        self._client.disconnect()
