"""Describes the failures of outside services without personal data or secrets."""

import httpx
from openai import APIStatusError


def summarize_failure(error: Exception) -> str:
    """Return the type and HTTP status only, since a message can quote a URL, address or prompt."""
    if isinstance(error, httpx.HTTPStatusError | APIStatusError):
        return f"{type(error).__name__} (status {error.response.status_code})"
    return type(error).__name__
