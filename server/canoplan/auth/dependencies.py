from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from canoplan.auth.device_sessions import authenticate_access_token
from canoplan.auth.errors import InvalidAccessTokenError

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
