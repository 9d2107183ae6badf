from uuid import uuid4

import pytest
from httpx import ASGITransport, AsyncClient

from canoplan.config import Settings
from canoplan.main import create_app
from dev.database import drop_database, get_database_url, prepare_database


@pytest.fixture(scope="session")
def database_url():
    url = get_database_url(f"canoplan_test_{uuid4().hex}")
    prepare_database(url)
    yield url
    drop_database(url)


@pytest.fixture
async def client(database_url):
    app = create_app(Settings(database_url=database_url, _env_file=None))
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield client
    await app.state.engine.dispose()
