import smtplib
import ssl
from email.message import EmailMessage

from serata.config import Settings

SMTP_TIMEOUT_SECONDS = 15


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def send_message(self, message: EmailMessage) -> None:
        """Send `message`. Raises `OSError` if the server is unreachable or refuses it."""
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)
