"""Builds the parts of a Chat Completions request."""

from base64 import b64encode

from openai.types.chat import ChatCompletionContentPartParam, ChatCompletionMessageParam

from canoplan.ai.model import ModelOutput, Prompt


def build_messages(prompt: Prompt) -> list[ChatCompletionMessageParam]:
    messages: list[ChatCompletionMessageParam] = [
        {"role": "system", "content": prompt.instructions}
    ]
    for role, text in prompt.history:
        if role == "user":
            messages.append({"role": "user", "content": text})
        else:
            messages.append({"role": "assistant", "content": text})
    parts: list[ChatCompletionContentPartParam] = [
        {"type": "text", "text": prompt.serialize_data()}
    ]
    for image in prompt.jpeg_images:
        url = f"data:image/jpeg;base64,{b64encode(image).decode()}"
        parts.append({"type": "image_url", "image_url": {"url": url}})
    return [*messages, {"role": "user", "content": parts}]


def build_inlined_schema(output_type: type[ModelOutput]) -> dict[str, object]:
    """Return the JSON schema without `$ref`, which not every server resolves."""
    schema = output_type.model_json_schema()
    definitions = schema.pop("$defs", {})

    def inline_references(node: object) -> object:
        if isinstance(node, list):
            return [inline_references(item) for item in node]
        if not isinstance(node, dict):
            return node
        if "$ref" in node:
            return inline_references(definitions[node["$ref"].removeprefix("#/$defs/")])
        return {key: inline_references(value) for key, value in node.items()}

    return {key: inline_references(value) for key, value in schema.items()}
