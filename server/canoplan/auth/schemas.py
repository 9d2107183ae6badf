from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from canoplan.schemas import ApiSchema, Language


def normalize_email(email: str) -> str:
    # The mail library decodes an RFC 2047 encoded word, and would deliver to another mailbox.
    if "=?" in email:
        raise ValueError("email must not contain '=?'")
    return email.lower()


NormalizedEmail = Annotated[EmailStr, AfterValidator(normalize_email)]


class SignInCodeRequest(ApiSchema):
    email: NormalizedEmail
    language: Language


class SignInCodeResponse(ApiSchema):
    resend_after_seconds: int


class VerifyCodeRequest(ApiSchema):
    email: NormalizedEmail
    code: str = Field(pattern=r"^[0-9]{6}$")


class RefreshTokenRequest(ApiSchema):
    refresh_token: str = Field(max_length=200)


class AccountResponse(ApiSchema):
    id: UUID
    email: str


class SessionResponse(ApiSchema):
    access_token: str
    refresh_token: str
    account: AccountResponse
