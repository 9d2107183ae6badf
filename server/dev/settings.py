"""Development defaults, which the environment overrides. `.env` is for production only."""

from pathlib import Path
from typing import Annotated

from pydantic import AfterValidator, SecretStr
from pydantic_settings import SettingsConfigDict

from canoplan.config import Settings, WorkerSettings

PHOTO_DIRECTORY = Path(__file__).parent.parent / ".data" / "photos"


def create_directory(path: Path) -> Path:
    path.mkdir(parents=True, exist_ok=True)
    return path


CreatedDirectory = Annotated[Path, AfterValidator(create_directory)]


class DevWorkerSettings(WorkerSettings):
    model_config = SettingsConfigDict(env_file=None)

    photo_directory: CreatedDirectory = PHOTO_DIRECTORY
    photo_cleanup_interval_seconds: float = 2


class DevSettings(Settings):
    model_config = SettingsConfigDict(env_file=None)

    api_port: int = 8000
    database_pool_size: int = 5
    photo_directory: CreatedDirectory = PHOTO_DIRECTORY
    secret_key: SecretStr = SecretStr("development-secret-key-of-no-value")

    # End-to-end tests make hundreds of requests from one address.
    sign_in_codes_per_email_per_hour: int = 100_000
    sign_in_requests_per_address_per_hour: int = 100_000
    weather_requests_per_account_per_hour: int = 100_000
    purchase_requests_per_account_per_hour: int = 100_000
    ai_requests_per_day: int = 1_000
