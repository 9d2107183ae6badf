from canoplan.main import build_api
from tests.support.responses import get_error

PUBLIC_PATHS = {"/health", "/auth/request-code", "/auth/verify", "/auth/refresh", "/auth/sign-out"}


async def collect_errors_of_protected_routes(client):
    return {
        (method, path): get_error(await client.request(method, path.format(key="leaf")))
        for path, operations in build_api().openapi()["paths"].items()
        if path not in PUBLIC_PATHS
        for method in operations
    }


async def test_every_protected_route_refuses_an_anonymous_call(client):
    errors = await collect_errors_of_protected_routes(client)

    assert set(errors.values()) == {(401, "invalid_access_token")}, errors


async def test_deleted_accounts_token_opens_no_route(client, premium_session):
    await client.delete("/account")

    errors = await collect_errors_of_protected_routes(client)

    assert set(errors.values()) == {(401, "account_deleted")}, errors
