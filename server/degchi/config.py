"""Typed settings, read from environment variables. docs/deployment.md describes each one."""

from pathlib import Path
from typing import Literal

from pydantic import BaseModel, FilePath, NameEmail, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "secret", "password")


class AppleSettings(BaseModel):
    issuer_id: str
    key_id: str
    private_key_file: FilePath
    root_certificate_file: FilePath


class GoogleSettings(BaseModel):
    service_account_file: FilePath


class Settings(BaseSettings):
    model_config = SettingsConfigDict(
        env_ignore_empty=True, env_nested_delimiter="__", hide_input_in_errors=True
    )

    database_url: SecretStr
    database_pool_size: PositiveInt = 10
    celery_broker_url: SecretStr | None = None
    secret_key: SecretStr
    user_files_directory: Path = Path("var/user-files")

    operator_name: str
    support_email: str

    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: NameEmail

    application_id: str = "app.degchi"
    plus_product_id: str = "plus"
    apple: AppleSettings | None = None
    google: GoogleSettings | None = None

    access_token_lifetime_seconds: PositiveInt = 15 * 60
    session_lifetime_days: PositiveInt = 180

    code_requests_per_email_per_hour: PositiveInt = 5
    code_requests_per_address_per_hour: PositiveInt = 60
    code_attempts_per_email_per_day: PositiveInt = 30
    code_attempts_per_address_per_hour: PositiveInt = 120
    purchase_checks_per_user_per_hour: PositiveInt = 60

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, database_url: SecretStr) -> SecretStr:
        schemes = ("postgresql://", "postgres://", "postgresql+psycopg://")
        if not database_url.get_secret_value().startswith(schemes):
            raise ValueError("DATABASE_URL must have the form postgresql://user@host:port/name")
        return database_url

    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_LENGTH
            or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS
            or any(marker in value.lower() for marker in PLACEHOLDER_MARKERS)
        ):
            raise ValueError(
                f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key
