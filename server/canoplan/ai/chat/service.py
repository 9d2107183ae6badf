from collections.abc import Awaitable, Callable
from contextlib import aclosing

from canoplan.ai.chat.schemas import MAX_REPLY_LENGTH, ChatRequest
from canoplan.ai.diagnosis.treatments import DISCOURAGED_INSTRUCTION
from canoplan.ai.errors import InvalidModelOutputError
from canoplan.ai.model import COMMON_INSTRUCTIONS, ModelClient, Prompt, build_language_instruction

INSTRUCTIONS = """\
Answer the grower's `message` about the grow that `grow` describes. Its figures are metric, with \
EC in mS/cm. Use them where they matter, and say so when they are not enough to tell.
Answer in plain text without Markdown, in at most 250 words, in {units} units.
If the message is not about cultivation, say briefly that you only help with growing.
Never say whether a treatment is legal. Advise no oil, sulphur or soap on flowers, and no spray \
near harvest.
"""


def build_chat_prompt(request: ChatRequest) -> Prompt:
    instructions = (
        COMMON_INSTRUCTIONS
        + INSTRUCTIONS.format(units=request.units or "metric")
        + DISCOURAGED_INSTRUCTION
        + build_language_instruction(request.language)
    )
    return Prompt(
        instructions=instructions,
        data={"grow": request.context, "message": request.message},
        history=[(turn.role, turn.text) for turn in request.history],
    )


async def generate_reply(
    model: ModelClient,
    request: ChatRequest,
    on_delta: Callable[[str], Awaitable[None]] | None = None,
) -> str:
    """Return the whole reply, and pass each part to `on_delta` as it arrives."""
    reply = ""
    async with aclosing(model.stream_text(build_chat_prompt(request))) as deltas:
        async for delta in deltas:
            reply += delta
            if len(reply) > MAX_REPLY_LENGTH:
                raise InvalidModelOutputError(f"the reply must be <= {MAX_REPLY_LENGTH} characters")
            if on_delta:
                await on_delta(delta)
    return reply
