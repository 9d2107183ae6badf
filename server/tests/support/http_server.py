import asyncio
from contextlib import asynccontextmanager

import uvicorn


class EventDrivenServer(uvicorn.Server):
    """Signals its start and awaits its stop through events, where Uvicorn would poll."""

    def __init__(self, app):
        super().__init__(
            uvicorn.Config(app, host="127.0.0.1", port=0, lifespan="off", log_config=None)
        )
        self.start_event = asyncio.Event()
        self.stop_event = asyncio.Event()

    async def main_loop(self):
        self.start_event.set()
        await self.stop_event.wait()


@asynccontextmanager
async def serve_on_loopback(app):
    """Serve an ASGI app on a free port and yield `host:port`. Requests finish before the exit."""
    server = EventDrivenServer(app)
    task = asyncio.create_task(server.serve())
    await server.start_event.wait()
    try:
        yield f"127.0.0.1:{server.servers[0].sockets[0].getsockname()[1]}"
    finally:
        server.stop_event.set()
        await task
