import re
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from degchi.accounts.schemas import UserResponse
from degchi.auth.codes import CODE_LENGTH
from degchi.schemas import CamelModel

# Whitespace, and the zero-width and direction marks that pasted text can carry.
INVISIBLE_CHARACTERS = re.compile(r"[\s\u200b\u200e\u200f\u202a-\u202e\ufeff]")
MAX_TOKEN_LENGTH = 1024


def remove_invisible_characters(value: object) -> object:
    return INVISIBLE_CHARACTERS.sub("", value) if isinstance(value, str) else value


def remove_code_separators(value: object) -> object:
    return remove_invisible_characters(value.replace("-", "")) if isinstance(value, str) else value


Email = Annotated[EmailStr, BeforeValidator(remove_invisible_characters), AfterValidator(str.lower)]
Code = Annotated[
    str, Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(remove_code_separators)
]


class CodeRequest(CamelModel):
    email: Email
    """Letter case and whitespace are ignored."""


class CodeResponse(CamelModel):
    expires_in_seconds: int


class VerifyCodeRequest(CodeRequest):
    code: Code


class RefreshTokenRequest(CamelModel):
    refresh_token: str = Field(max_length=MAX_TOKEN_LENGTH)


class TokensResponse(CamelModel):
    access_token: str
    refresh_token: str


class SignInResponse(TokensResponse):
    user: UserResponse
