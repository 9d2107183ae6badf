from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from canoplan.auth.device_sessions import authenticate_access_token
from canoplan.auth.errors import InvalidAccessTokenError
from canoplan.auth.tokens import compute_keyed_hash
from canoplan.config import SettingsDependency
from canoplan.database import SessionDependency
from canoplan.rate_limits.service import RateLimit, consume_rate_limit

bearer_scheme = HTTPBearer(auto_error=False)


async def get_current_account_id(
    request: Request,
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
) -> UUID:
    if credentials is None:
        raise InvalidAccessTokenError("the Authorization header must hold a bearer token")
    state = request.app.state
    return await authenticate_access_token(
        state.engine, state.settings.secret_key, credentials.credentials
    )


CurrentAccountId = Annotated[UUID, Depends(get_current_account_id)]


def get_client_network(host: str) -> str:
    """Return the /64 of an IPv6 `host`, since one subscriber holds all of it; else `host`."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def limit_client_address(
    request: Request, session: SessionDependency, settings: SettingsDependency
) -> None:
    network = get_client_network(request.client.host if request.client else "")
    limit = RateLimit(
        key=f"sign-in-address:{compute_keyed_hash(settings.secret_key, 'address', network)}",
        max_requests=settings.sign_in_requests_per_address_per_hour,
        window=timedelta(hours=1),
    )
    await consume_rate_limit(session, limit)
