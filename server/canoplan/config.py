"""Settings, read from the environment or from `.env`. A field without a default is required.

The settings of an outside service are declared beside its client.
"""

from typing import Annotated, Literal, Self

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import (
    AfterValidator,
    DirectoryPath,
    Field,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    field_validator,
    model_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url

BaseUrl = Annotated[str, Field(pattern=r"^https?://."), AfterValidator(lambda url: url.rstrip("/"))]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )


class DatabaseSettings(EnvironmentSettings):
    """The settings of migrations."""

    database_url: str

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        url = make_url(database_url).set(drivername="postgresql+psycopg")
        return url.render_as_string(hide_password=False)


class WorkerSettings(DatabaseSettings):
    """The settings of the Celery worker."""

    photo_directory: DirectoryPath
    broker_url: str | None = None
    photo_cleanup_interval_seconds: PositiveFloat = 60


class Settings(DatabaseSettings):
    """The settings of the API."""

    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: PositiveInt = 10

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = Field(pattern=r".@.")

    photo_directory: DirectoryPath
    photo_quota_bytes: PositiveInt = 2 * 1024**3

    sign_in_codes_per_email_per_hour: PositiveInt = 5
    sign_in_requests_per_address_per_hour: PositiveInt = 60
    weather_requests_per_account_per_hour: PositiveInt = 300
    purchase_requests_per_account_per_hour: PositiveInt = 120
    ai_requests_per_day: PositiveInt = 50
    # Below the app's 30 s timeout, so that the app receives the server's error.
    ai_timeout_seconds: PositiveFloat = 27

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if self.smtp_username and self.smtp_security == "none":
            raise ValueError("SMTP_USERNAME requires SMTP_SECURITY to be 'starttls' or 'tls'")
        return self


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
