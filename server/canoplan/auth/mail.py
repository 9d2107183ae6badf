"""The sign-in mail and its delivery by SMTP."""

import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import NamedTuple

import aiosmtplib

from canoplan.auth.errors import MailUnavailableError
from canoplan.config import Settings
from canoplan.redaction import summarize_failure
from canoplan.schemas import Language

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 10


class MailTemplate(NamedTuple):
    subject: str
    body: str


TEMPLATES = {
    Language.ENGLISH: MailTemplate(
        "{code} is your Canoplan code",
        "Enter this code in Canoplan to sign in:\n\n{code}\n\n"
        "It is valid for {minutes} minutes. If you didn't ask for it, you can ignore this email.",
    ),
    Language.SPANISH: MailTemplate(
        "{code} es tu código de Canoplan",
        "Introduce este código en Canoplan para iniciar sesión:\n\n{code}\n\n"
        "Es válido durante {minutes} minutos. Si no lo has pedido, puedes ignorar este correo.",
    ),
    Language.GERMAN: MailTemplate(
        "{code} ist dein Canoplan-Code",
        "Gib diesen Code in Canoplan ein, um dich anzumelden:\n\n{code}\n\n"
        "Er gilt {minutes} Minuten. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.",
    ),
    Language.DUTCH: MailTemplate(
        "{code} is je Canoplan-code",
        "Vul deze code in Canoplan in om in te loggen:\n\n{code}\n\n"
        "De code is {minutes} minuten geldig. Niet aangevraagd? Dan kun je deze e-mail negeren.",
    ),
}


def build_sign_in_mail(
    *, sender: str, recipient: str, language: Language, code: str, lifetime_minutes: int
) -> EmailMessage:
    template = TEMPLATES[language]
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = template.subject.format(code=code)
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(template.body.format(code=code, minutes=lifetime_minutes))
    return message


async def send_mail(settings: Settings, message: EmailMessage) -> None:
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        logger.warning("SMTP delivery failed: %s", summarize_failure(error))
        raise MailUnavailableError("the SMTP server did not accept the message") from error
