"""Development defaults. The environment and `server/.env` override them."""

from typing import Literal

from pydantic import SecretStr

from canoplan.config import Settings


class DevSettings(Settings):
    api_port: int = 8000

    secret_key: SecretStr = SecretStr("development-secret-key-of-no-value")
    smtp_host: str = "127.0.0.1"
    smtp_security: Literal["starttls", "tls", "none"] = "none"
    mail_sender: str = "Canoplan <sign-in@example.com>"

    # End-to-end tests sign in hundreds of times from one address.
    sign_in_codes_per_email_per_hour: int = 100_000
    sign_in_requests_per_address_per_hour: int = 100_000
