"""A local SMTP server that keeps each recipient's latest mail."""

import re
import socket
from asyncio import get_running_loop
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

from canoplan.errors import NotFoundError


class Inbox:
    def __init__(self) -> None:
        self.latest_mail_by_recipient: dict[str, EmailMessage] = {}
        self.port = 0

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
        listener = socket.create_server(("127.0.0.1", 0))
        self.port = listener.getsockname()[1]
        server = await get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), sock=listener
        )
        async with server:
            yield
