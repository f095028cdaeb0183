from typing import Literal

from serata.models.user import Language, UserRole
from serata.schemas.account import EmailedCode, Me
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.fields import Email, ExistingPassword, NewPassword


class NewCredentials(RequestModel):
    email: Email
    password: NewPassword


class RegistrationBody(NewCredentials):
    role: Literal[UserRole.CREATOR, UserRole.PARTNER]
    language: Language = Language.EN


class LoginBody(RequestModel):
    email: Email
    password: ExistingPassword


class PasswordResetRequestBody(RequestModel):
    email: Email


class PasswordResetBody(RequestModel):
    email: Email
    code: EmailedCode
    new_password: NewPassword


class Session(ResponseModel):
    token: str
    user: Me
