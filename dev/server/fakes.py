"""Stand-ins that the dev entry, the test entry and the tests hand to `create_app`."""

from datetime import UTC, datetime, timedelta
from email.message import EmailMessage


class FakeClock:
    """Follows the system clock until `set_time` freezes it."""

    def __init__(self) -> None:
        self._frozen_time: datetime | None = None

    def get_time(self) -> datetime:
        return self._frozen_time or datetime.now(UTC)

    def set_time(self, time: datetime | None) -> None:
        self._frozen_time = time and time.astimezone(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self.set_time(self.get_time() + duration)


class FakeMailer:
    """Keeps each message, or prints it once `prints_messages` is set."""

    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.prints_messages = False

    def send_message(self, message: EmailMessage) -> None:
        if self.prints_messages:
            print(f"\nEmail to {message['To']}:\n{get_text_body(message)}", flush=True)
        else:
            self.messages.append(message)


def get_text_body(message: EmailMessage) -> str:
    part = message.get_body(preferencelist=["plain"])
    return str(part.get_content()) if part else ""
