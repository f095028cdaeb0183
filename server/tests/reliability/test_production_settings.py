from concurrent.futures import ThreadPoolExecutor

import pytest

from serata.production import create_production_app

ENVIRONMENT = {
    "DATABASE_URL": "mysql://serata:database-password@127.0.0.1/serata",
    "SECRET_KEY": "0123456789abcdef" * 2,
    "UPLOAD_DIRECTORY": "uploads",
    "PUBLIC_URL": "https://serata.example.com",
    "REDIS_URL": "redis://127.0.0.1",
    "OPERATOR_NAME": "Serata SRL",
    "OPERATOR_EMAIL": "hello@example.com",
    "MAIL_SENDER": "hello@example.com",
    "SMTP_HOST": "127.0.0.1",
}


@pytest.mark.parametrize("missing_name", ENVIRONMENT)
def test_missing_setting_stops_the_start_and_prints_only_its_name(monkeypatch, missing_name):
    for name, value in ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    monkeypatch.delenv(missing_name)

    with pytest.raises(SystemExit) as raised:
        create_production_app(ThreadPoolExecutor)

    assert str(raised.value) == f"Invalid environment. {missing_name}: Field required"
