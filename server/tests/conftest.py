from uuid import uuid4

import hypothesis
import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import create_engine

from canoplan.billing.schemas import Store
from canoplan.config import Settings
from canoplan.database import Base
from canoplan.main import Clients, create_app
from dev.database import drop_database, prepare_dev_database
from dev.fake_model import FakeModelClient
from dev.fake_purchases import FakePurchaseVerifier
from dev.fake_weather import FakeWeatherProvider
from dev.inbox import Inbox
from tests.support.accounts import sign_in
from tests.support.billing import subscribe

TIMEOUT_SECONDS = 300

hypothesis.settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(hypothesis.HealthCheck)
)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(scope="session")
def database_url():
    try:
        url = prepare_dev_database(f"canoplan_test_{uuid4().hex}")
    except SystemExit as error:
        pytest.exit(str(error), returncode=1)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def database_engine(database_url):
    engine = create_engine(database_url, isolation_level="AUTOCOMMIT", pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture(autouse=True)
def extend_timeouts(monkeypatch):
    """No production timeout may elapse merely because the test machine is slow."""
    monkeypatch.setattr("canoplan.ai.chat.websocket.FIRST_FRAME_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    monkeypatch.setattr("canoplan.auth.mail.SMTP_TIMEOUT_SECONDS", TIMEOUT_SECONDS)
    monkeypatch.setattr("canoplan.database.CONNECT_ARGUMENTS", {"connect_timeout": TIMEOUT_SECONDS})
    monkeypatch.setattr("canoplan.database.POOL_TIMEOUT_SECONDS", TIMEOUT_SECONDS)


@pytest.fixture
def database(database_engine):
    """A connection to the emptied test database, for arranging and inspecting rows."""
    with database_engine.connect() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
        yield connection


@pytest.fixture
async def inbox():
    inbox = Inbox()
    async with inbox.serve_smtp():
        yield inbox


@pytest.fixture
def settings(database_url, database, inbox, tmp_path_factory):
    return Settings(
        _env_file=None,
        database_url=database_url,
        secret_key="test-secret-key-with-32-characters",
        photo_directory=tmp_path_factory.mktemp("photos"),
        ai_timeout_seconds=TIMEOUT_SECONDS,
        **inbox.build_mail_settings(),
    )


@pytest.fixture
def weather_provider():
    return FakeWeatherProvider()


@pytest.fixture
def purchase_verifiers():
    return dict.fromkeys(Store, FakePurchaseVerifier())


@pytest.fixture
def model_client():
    return FakeModelClient(delta_interval_seconds=0)


@pytest.fixture
async def app(settings, weather_provider, purchase_verifiers, model_client):
    app = create_app(settings, Clients(weather_provider, purchase_verifiers, model_client))
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield client


@pytest.fixture
async def session(client, inbox):
    """Signs `client` in as ana@example.com and returns the `SessionResponse` body."""
    return await sign_in(client, inbox)


@pytest.fixture
async def premium_session(client, session):
    (await subscribe(client)).raise_for_status()
    return session
