"""Print the OpenAPI document: `python -m canoplan.export_openapi`."""

import json
from typing import Any

from fastapi.encoders import jsonable_encoder
from pydantic.json_schema import models_json_schema

from canoplan.ai.chat.schemas import ChatClientFrame, ChatServerFrame
from canoplan.main import build_api


def build_openapi_document() -> dict[str, Any]:
    """Add the WebSocket frames, which no HTTP route references, to FastAPI's document."""
    document = build_api().openapi()
    _, frame_schemas = models_json_schema(
        [(ChatClientFrame, "validation"), (ChatServerFrame, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    for name, schema in frame_schemas["$defs"].items():
        # As FastAPI does, omit `default: null`, which makes a generated property required.
        document["components"]["schemas"].setdefault(
            name, jsonable_encoder(schema, exclude_none=True)
        )
    return document


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=2))
