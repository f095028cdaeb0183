"""Socket.IO client managers: one for a single process, and one for processes that share Valkey."""

import json
import logging
import time
from collections import deque
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor

from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry
from socketio import Manager, PubSubManager

logger = logging.getLogger(__name__)

Rooms = str | list[str] | None

NAMESPACE = "/"
DISCONNECT_EVENT = "disconnect_room"
RETRY_DELAY_SECONDS = 1
PUBLISH_TIMEOUT_SECONDS = 10


class LocalManager(Manager):
    """Adds what Socket.IO's server lacks: emitting `DISCONNECT_EVENT` closes a room's sockets."""

    def emit(self, event: str, *arguments: object, room: Rooms = None, **options: object) -> None:
        if event == DISCONNECT_EVENT:
            self.disconnect_local_sockets(room)
        else:
            super().emit(event, *arguments, room=room, **options)

    def disconnect_local_sockets(self, room: Rooms) -> None:
        """Close this process's sockets in `room`, or all of them if it is `None`."""
        for sid, _engine_sid in list(self.get_participants(NAMESPACE, room)):
            self.server.disconnect(sid, NAMESPACE, ignore_queue=True)


class ValkeyManager(PubSubManager, LocalManager):
    """Shares events between processes.

    Socket.IO's `RedisManager` publishes on the caller's thread, where an outage would stall a
    write, and does not report that its subscription had a gap.
    """

    name = "valkey"

    def __init__(self, url: str) -> None:
        super().__init__(channel="serata")
        self._client = Redis.from_url(url, retry=Retry(NoBackoff(), 0), socket_keepalive=True)
        self._publisher = ThreadPoolExecutor(1)
        self._backlog: deque[object] = deque()

    def _publish(self, data: object) -> None:
        self._backlog.append(data)
        self._publisher.submit(self._publish_backlog)

    def _publish_backlog(self) -> None:
        """Publish the waiting events as one message, which every process then parses once."""
        events = [self._backlog.popleft() for _ in range(len(self._backlog))]
        # The deadline bounds the backlog during an outage.
        deadline = time.monotonic() + PUBLISH_TIMEOUT_SECONDS
        while events and time.monotonic() < deadline:
            try:
                self._client.publish(self.channel, json.dumps(events))
            except RedisError as error:
                logger.warning("cannot publish to redis_url: %s", error)
                time.sleep(RETRY_DELAY_SECONDS)
            else:
                return

    def _listen(self) -> Iterator[object]:
        is_first_subscription = True
        while True:
            try:
                with self._client.pubsub() as subscription:
                    subscription.subscribe(self.channel)
                    for message in subscription.listen():
                        if message["type"] == "message":
                            yield from json.loads(message["data"])
                        elif not is_first_subscription:
                            # Changes and revocations were missed. Each app reconnects, which
                            # checks its token again, and refetches.
                            self.disconnect_local_sockets(None)
                        is_first_subscription = False
            except RedisError as error:
                logger.warning("cannot subscribe to redis_url: %s", error)
                is_first_subscription = False
                time.sleep(RETRY_DELAY_SECONDS)
