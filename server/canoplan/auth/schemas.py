from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from canoplan.schemas import ApiSchema, Language

NormalizedEmail = Annotated[EmailStr, AfterValidator(str.lower)]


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
