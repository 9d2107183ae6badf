import logging
import subprocess
import sys

import pytest
from httpx import ASGITransport, AsyncClient

from canoplan.entrypoints.api import create_production_app
from dev.database import get_database_url, prepare_dev_database
from tests.support.accounts import sign_in
from tests.support.app_store import write_private_key
from tests.support.billing import subscribe
from tests.support.certificate_chain import CertificateChain
from tests.support.play_store import write_service_account_key
from tests.support.responses import get_error

URL_LOGGER_NAMES = ["uvicorn.access", "httpx"]


@pytest.fixture
def production_environment(monkeypatch, tmp_path, settings):
    variables = {
        "DATABASE_URL": settings.database_url.replace("+psycopg", ""),
        "SECRET_KEY": "k" * 32,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": settings.smtp_port,
        "SMTP_SECURITY": "none",
        "MAIL_SENDER": "sign-in@example.com",
        "PHOTO_DIRECTORY": tmp_path,
        "WEATHER_FORECAST_BASE_URL": "http://localhost",
        "WEATHER_GEOCODING_BASE_URL": "http://localhost",
        "APP_STORE_BUNDLE_ID": "com.example.canoplan",
        "APP_STORE_ROOT_CERTIFICATE_PATH": CertificateChain().write_root(tmp_path),
        "APP_STORE_ISSUER_ID": "issuer",
        "APP_STORE_KEY_ID": "key",
        "APP_STORE_PRIVATE_KEY_PATH": write_private_key(tmp_path),
        "APP_STORE_BASE_URL": "http://localhost",
        "PLAY_STORE_PACKAGE_NAME": "com.example.canoplan",
        "PLAY_STORE_BASE_URL": "http://localhost",
        "PLAY_STORE_SERVICE_ACCOUNT_PATH": write_service_account_key(tmp_path, "http://localhost"),
    }
    monkeypatch.chdir(tmp_path)
    for logger_name in URL_LOGGER_NAMES:
        monkeypatch.setattr(logging.getLogger(logger_name), "disabled", False)
    for name, value in variables.items():
        monkeypatch.setenv(name, str(value))


async def test_production_refuses_a_fake_purchase(production_environment, inbox):
    app = create_production_app()
    async with (
        app.router.lifespan_context(app),
        AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client,
    ):
        await sign_in(client, inbox)

        assert get_error(await subscribe(client)) == (400, "invalid_purchase")


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("SECRET_KEY", "", "secret_key"),
        ("SECRET_KEY", "short", "secret_key"),
        ("SMTP_USERNAME", "canoplan", "requires SMTP_SECURITY"),
        ("MAIL_SENDER", "Canoplan", "mail_sender"),
        ("PHOTO_DIRECTORY", "missing", "photo_directory"),
        ("WEATHER_FORECAST_BASE_URL", "localhost", "forecast_base_url"),
        ("APP_STORE_BUNDLE_ID", "", "bundle_id"),
        ("MODEL_BASE_URL", "http://localhost", "requires MODEL_API_KEY and MODEL_NAME"),
    ],
)
async def test_production_refuses_incomplete_or_unsafe_settings(
    production_environment, monkeypatch, name, value, expected_message
):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValueError, match=expected_message):
        create_production_app()


@pytest.mark.parametrize("logger_name", URL_LOGGER_NAMES)
async def test_production_logs_no_urls(production_environment, caplog, logger_name):
    caplog.set_level(logging.INFO)
    create_production_app()

    logging.getLogger(logger_name).info("GET /weather?lat=52.5")

    assert "lat=" not in caplog.text


def test_dev_entry_ignores_the_production_env_file(monkeypatch, tmp_path):
    (tmp_path / ".env").write_text("DATABASE_URL=postgresql:///production")
    monkeypatch.chdir(tmp_path)
    monkeypatch.delenv("DATABASE_URL", raising=False)

    assert get_database_url().endswith("/canoplan_dev")


@pytest.mark.parametrize("module", ["dev", "dev.worker"])
def test_dev_entry_explains_missing_packages(module):
    result = subprocess.run(
        [sys.executable, "-S", "-E", "-m", module], capture_output=True, text=True
    )

    [line] = result.stderr.splitlines()
    assert line.endswith("is missing: run `poetry -C server install`")


def test_dev_entry_explains_an_unreachable_database(monkeypatch, tmp_path):
    monkeypatch.setenv("DATABASE_URL", f"postgresql:///canoplan_dev?host={tmp_path}")

    with pytest.raises(SystemExit, match=r"^Cannot use the database: start PostgreSQL.*$"):
        prepare_dev_database()
