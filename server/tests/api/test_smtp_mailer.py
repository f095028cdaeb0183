"""The production mailer against a real SMTP server."""

import ssl
from datetime import UTC, datetime, timedelta
from ipaddress import ip_address
from smtplib import SMTPAuthenticationError, SMTPNotSupportedError

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import SecretStr

from dev.server.fakes import get_text_body
from serata.models.user import Language
from serata.runtime import get_settings
from serata.schemas.email import EmailContent
from serata.services.mail import queue_email
from serata.smtp_mailer import SmtpMailer
from tests.support.mail import deliver_emails
from tests.support.processes import HOST
from tests.support.smtp import SmtpServer

SUBJECT = "Locul tău e confirmat: o seară de jazz târziu, în primul rând, la Brașov 🎷"
UNSUBSCRIBE_URL = f"https://serata.example.com/unsubscribe/1/confirmations/{'0' * 32}"


@pytest.fixture
def message(app):
    content = EmailContent(
        subject=SUBJECT, paragraphs=["Te așteptăm!"], unsubscribe_url=UNSUBSCRIBE_URL
    )
    queue_email("ana@example.com", Language.RO, content, user_id=None)
    return deliver_emails()[0]


@pytest.fixture
def certificate_path(tmp_path):
    """A self-signed certificate for `HOST`, followed by its key."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=test")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now, now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address(HOST))]), False)
        .sign(key, hashes.SHA256())
    )
    pem = serialization.Encoding.PEM
    key_format, encryption = serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    path = tmp_path / "certificate.pem"
    path.write_bytes(certificate.public_bytes(pem) + key.private_bytes(pem, key_format, encryption))
    return path


@pytest.fixture
def server_context(certificate_path, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", str(certificate_path))
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    context.load_cert_chain(certificate_path)
    return context


def create_mailer(server, security, **settings):
    address = {"smtp_host": HOST, "smtp_port": server.port, "smtp_security": security}
    return SmtpMailer(get_settings().model_copy(update=address | settings))


def check_password(_server, _session, _envelope, _mechanism, credentials):
    return AuthResult(success=credentials == (b"serata", b"secret"), handled=False)


def test_text_and_headers_survive_the_transfer(message):
    with SmtpServer() as server:
        create_mailer(server, "none").send_message(message)

    (received,) = server.messages
    assert received["Subject"] == SUBJECT
    assert "Te așteptăm!" in get_text_body(received)
    assert dict(received.raw_items())["List-Unsubscribe"] == f"<{UNSUBSCRIBE_URL}>"


@pytest.mark.parametrize(
    ("security", "option_name"), [("starttls", "tls_context"), ("tls", "ssl_context")]
)
def test_message_is_sent_over_tls(message, server_context, security, option_name):
    with SmtpServer(**{option_name: server_context}, require_starttls=True) as server:
        create_mailer(server, security).send_message(message)

    assert len(server.messages) == 1


def test_starttls_does_not_fall_back_to_plain_text(message):
    with SmtpServer() as server, pytest.raises(SMTPNotSupportedError):
        create_mailer(server, "starttls").send_message(message)


def test_configured_password_is_presented(message, server_context):
    with SmtpServer(tls_context=server_context, authenticator=check_password) as server:
        mailer = create_mailer(
            server, "starttls", smtp_username="serata", smtp_password=SecretStr("wrong")
        )

        with pytest.raises(SMTPAuthenticationError):
            mailer.send_message(message)
