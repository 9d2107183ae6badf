import json
from contextlib import asynccontextmanager
from io import BytesIO

from PIL import Image
from websockets.asyncio.client import connect

from dev.request_samples import CHAT_REQUEST, GROW_CONTEXT
from tests.support.http_server import serve_on_loopback


def build_image(image_format="JPEG", size=(64, 48), mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


def build_pdf(page_count):
    extra_pages = [Image.new("RGB", (200, 10)) for _ in range(page_count - 1)]
    return build_image("PDF", (200, 10), save_all=True, append_images=extra_pages)


async def post_chat(client, **overrides):
    return await client.post("/ai/chat", json=CHAT_REQUEST | overrides)


@asynccontextmanager
async def open_chat_stream(app, client_frame):
    async with (
        serve_on_loopback(app) as address,
        connect(f"ws://{address}/ai/chat/stream", proxy=None, open_timeout=None) as websocket,
    ):
        await websocket.send(json.dumps(client_frame))
        yield websocket


async def post_diagnosis(client, photo=None, context=GROW_CONTEXT, **overrides):
    form = {"consent": True, "language": "en", "region": "UK", "context": json.dumps(context)}
    files = {"photo": ("leaf.jpg", photo or build_image())}
    return await client.post("/ai/diagnose", data=form | overrides, files=files)


async def post_recipe_text(client, text="Week 1: Grow 2 ml/L", consent=True):
    files = {"text": (None, text)}
    return await client.post("/ai/import-recipe", data={"consent": consent}, files=files)


async def post_recipe_file(client, content):
    files = {"file": ("chart", content)}
    return await client.post("/ai/import-recipe", data={"consent": True}, files=files)
