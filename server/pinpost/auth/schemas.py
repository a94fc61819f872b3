from typing import Annotated
from uuid import UUID

from pydantic import Field

from pinpost.schemas import RequestSchema, Schema
from pinpost.users.fields import Phone

SixDigitCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class SignInCodeRequest(RequestSchema):
    phone: Phone


class SignInRequest(RequestSchema):
    phone: Phone
    code: SixDigitCode


class SignInResult(Schema):
    token: str
    user_id: UUID
    is_new_user: bool = Field(description="True until the user has a display name.")
