"""Limits sign-in requests per client network address."""

from ipaddress import IPv6Address, IPv6Network

from fastapi import Request

from canoplan.config import SettingsDependency
from canoplan.database import SessionDependency
from canoplan.rate_limits.service import RateLimit, build_rate_limit_key, consume_rate_limit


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
        key=build_rate_limit_key(settings.secret_key, "sign-in-address", network),
        max_requests=settings.sign_in_requests_per_address_per_hour,
    )
    await consume_rate_limit(session, limit)
