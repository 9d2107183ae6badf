"""A local SMTP server that keeps each recipient's latest mail."""

import re
from asyncio import get_running_loop
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.smtp import SMTP, Envelope, Session

from canoplan.errors import NotFoundError


class Inbox:
    def __init__(self) -> None:
        self.latest_mail_by_recipient: dict[str, EmailMessage] = {}
        self.port = 0

    def build_mail_settings(self) -> dict[str, Any]:
        """Return the `Settings` fields that send the API's mail to this inbox."""
        return {
            "smtp_host": "127.0.0.1",
            "smtp_port": self.port,
            "smtp_security": "none",
            "smtp_username": None,
            "mail_sender": "Canoplan <sign-in@example.com>",
        }

    def get_latest_code(self, email: str) -> str:
        mail = self.latest_mail_by_recipient.get(email.strip().lower())
        match = re.search(r"\d{6}", mail["Subject"]) if mail else None
        if match is None:
            raise NotFoundError(f"no sign-in code was sent to {email!r}")
        return match.group()

    async def handle_DATA(self, _: SMTP, __: Session, envelope: Envelope) -> str:  # noqa: N802
        """The hook that aiosmtpd calls for each mail."""
        mail = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.latest_mail_by_recipient[recipient] = mail
            print(f"Sign-in code for {recipient}: {self.get_latest_code(recipient)}", flush=True)
        return "250 OK"

    @asynccontextmanager
    async def serve_smtp(self) -> AsyncIterator[None]:
        """Listen on a free loopback port, which `port` then holds."""
        server = await get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", 0
        )
        self.port = server.sockets[0].getsockname()[1]
        async with server:
            yield
