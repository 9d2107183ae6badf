"""A model whose answers are fixed samples.

A keyword in the chat message, the pasted text or the diagnosed pot's label selects another result.
"""

import asyncio
import re
from collections.abc import AsyncGenerator

from canoplan.ai import errors
from canoplan.ai.diagnosis.prompt import DiagnosisOutput
from canoplan.ai.model import OutputT, Prompt
from canoplan.errors import ApiError
from dev import model_samples

DELTA_INTERVAL_SECONDS = 0.02
ERRORS_BY_KEYWORD: dict[str, type[ApiError]] = {
    "#refuse": errors.ModelRefusedError,
    "#timeout": errors.ModelTimeoutError,
    "#invalid": errors.InvalidModelOutputError,
    "#down": errors.ModelUnavailableError,
    "#nomodel": errors.ModelNotConfiguredError,
    "#quota": errors.AiQuotaExceededError,
    "#nochart": errors.NoChartFoundError,
}
DIAGNOSES_BY_KEYWORD = {
    "#healthy": model_samples.HEALTHY_DIAGNOSIS,
    "#unclear": model_samples.UNCLEAR_DIAGNOSIS,
}


def find_keyword(prompt: Prompt) -> str:
    text = " ".join(value for value in prompt.data.values() if isinstance(value, str))
    return next((item for item in (*ERRORS_BY_KEYWORD, *DIAGNOSES_BY_KEYWORD) if item in text), "")


def raise_requested_error(keyword: str) -> None:
    if keyword in ERRORS_BY_KEYWORD:
        raise ERRORS_BY_KEYWORD[keyword](f"sample error for the keyword {keyword}")


class FakeModelClient:
    def __init__(self, delta_interval_seconds: float = DELTA_INTERVAL_SECONDS) -> None:
        self._delta_interval_seconds = delta_interval_seconds

    async def generate_output(self, prompt: Prompt, output_type: type[OutputT]) -> OutputT:
        keyword = find_keyword(prompt)
        raise_requested_error(keyword)
        if output_type is DiagnosisOutput:
            diagnosis = DIAGNOSES_BY_KEYWORD.get(keyword, model_samples.PROBLEM_DIAGNOSIS)
            return output_type.model_validate(diagnosis)
        return output_type.model_validate(model_samples.CHART)

    async def stream_text(self, prompt: Prompt) -> AsyncGenerator[str, None]:
        raise_requested_error(find_keyword(prompt))
        for word in re.findall(r"\S+\s*", model_samples.CHAT_REPLY.format_map(prompt.data)):
            await asyncio.sleep(self._delta_interval_seconds)
            yield word
