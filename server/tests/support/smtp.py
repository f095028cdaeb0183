"""A real SMTP server on a loopback port."""

from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.processes import HOST, TIMEOUT_SECONDS, find_free_port


class SmtpServer:
    """Keeps its port and its `messages` across a stop. `options` go to aiosmtpd's `Controller`."""

    def __init__(self, **options):
        self.port = find_free_port()
        self.messages = []
        self._options = options
        self._controller = None

    def __enter__(self):
        self.start()
        return self

    def __exit__(self, *_exception):
        self.stop()

    def start(self):
        self._controller = Controller(
            self, hostname=HOST, port=self.port, ready_timeout=TIMEOUT_SECONDS, **self._options
        )
        self._controller.start()

    def stop(self):
        if self._controller:
            self._controller.stop()
            self._controller = None

    def list_subjects(self, recipient):
        return [message["Subject"] for message in self.messages if message["To"] == recipient]

    async def handle_DATA(self, _server, _session, envelope):
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"
