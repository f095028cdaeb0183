"""Settings, read from environment variables of the same name in upper case."""

from pathlib import Path
from typing import Literal

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class Settings(BaseSettings):
    database_url: SecretStr
    secret_key: SecretStr = Field(min_length=32)
    upload_directory: Path
    public_url: str
    redis_url: SecretStr | None = None
    trusted_proxy_count: int = Field(default=0, ge=0)

    operator_name: str
    operator_email: str

    mail_sender: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")


class ProductionSettings(Settings):
    # The scheduler is another process, so its events reach no socket without it.
    redis_url: SecretStr = Field(min_length=1)
