"""A fake Chat Completions server with scripted replies."""

import asyncio
import json
from base64 import b64decode
from io import BytesIO

from PIL import Image
from starlette.requests import Request


def build_chunk(delta=None, finish_reason=None):
    return {"choices": [{"index": 0, "delta": delta or {}, "finish_reason": finish_reason}]}


class FakeModelServer:
    """After the body, `ending` is "complete", "cut" (drop the connection) or "stall"."""

    def __init__(self):
        self.requests = []
        self.stall_event = asyncio.Event()
        self.disconnect_event = asyncio.Event()
        self.set_stream(build_chunk({"content": "Tomorrow."}), build_chunk(finish_reason="stop"))

    def set_reply(self, body, status_code=200, content_type="application/json", ending="complete"):
        self.body = body.encode()
        self.status_code = status_code
        self.content_type = content_type.encode()
        self.ending = ending

    def set_completion(self, content, finish_reason="stop", refusal=None):
        message = {"role": "assistant", "content": content, "refusal": refusal}
        self.set_reply(
            json.dumps({"choices": [{"message": message, "finish_reason": finish_reason}]})
        )

    def set_output(self, **output):
        self.set_completion(json.dumps(output))

    def set_stream(self, *chunks, ending="complete"):
        events = [*map(json.dumps, chunks), *(["[DONE]"] if ending == "complete" else [])]
        body = "".join(f"data: {event}\n\n" for event in events)
        self.set_reply(body, content_type="text/event-stream", ending=ending)

    def get_instructions(self):
        return self.requests[-1]["messages"][0]["content"]

    def get_data(self):
        return json.loads(self.requests[-1]["messages"][-1]["content"][0]["text"])

    def list_images(self):
        _, *parts = self.requests[-1]["messages"][-1]["content"]
        urls = [part["image_url"]["url"].removeprefix("data:image/jpeg;base64,") for part in parts]
        return [Image.open(BytesIO(b64decode(url)), formats=["JPEG"]) for url in urls]

    async def __call__(self, scope, receive, send):
        self.requests.append(await Request(scope, receive).json())
        headers = [(b"content-type", self.content_type)]
        await send({"type": "http.response.start", "status": self.status_code, "headers": headers})
        has_more_body = self.ending != "complete"
        await send({"type": "http.response.body", "body": self.body, "more_body": has_more_body})
        if self.ending == "stall":
            self.stall_event.set()
            await receive()
            self.disconnect_event.set()
