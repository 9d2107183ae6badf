import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


class EventDrivenServer(uvicorn.Server):
    """Signals its start and awaits its stop through events, where Uvicorn would poll."""

    def __init__(self, app):
        super().__init__(uvicorn.Config(app, lifespan="off", log_config=None, access_log=False))
        self.start_event = asyncio.Event()
        self.stop_event = asyncio.Event()

    async def main_loop(self):
        self.start_event.set()
        await self.stop_event.wait()


@asynccontextmanager
async def serve_on_loopback(app):
    """Serve an ASGI app on a free port and yield `host:port`. Requests finish before the exit."""
    server = EventDrivenServer(app)
    listener = socket.create_server(("127.0.0.1", 0))
    task = asyncio.create_task(server.serve([listener]))
    await server.start_event.wait()
    try:
        yield f"127.0.0.1:{listener.getsockname()[1]}"
    finally:
        server.stop_event.set()
        await task
