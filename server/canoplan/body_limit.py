"""Limits the size of request bodies.

Starlette's `RequestBodyLimitMiddleware` replies in plain text; this one raises inside the route, so
that the reply is an `ErrorResponse`.
"""

from dataclasses import dataclass

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_MAX_BODY_BYTES = 64 * 1024


@dataclass
class BodyLimitMiddleware:
    app: ASGIApp
    max_bytes_by_path_prefix: dict[str, int]

    def get_max_bytes(self, path: str) -> int:
        for prefix, max_bytes in self.max_bytes_by_path_prefix.items():
            if path.startswith(prefix):
                return max_bytes
        return DEFAULT_MAX_BODY_BYTES

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        max_bytes = self.get_max_bytes(scope["path"].removeprefix(scope.get("root_path", "")))
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > max_bytes:
                # FastAPI turns any other exception type into a 400 while it parses a body.
                raise HTTPException(413, f"the request body must be <= {max_bytes} bytes")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
