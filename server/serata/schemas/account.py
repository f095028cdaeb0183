from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, Field

from serata.models.partner import MemberRole
from serata.models.user import Language, UserRole, UserStatus
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.fields import Email, ExistingPassword, NewPassword, RecordId
from serata.schemas.profile import OwnCreatorProfile, OwnPartner


def _remove_separators(value: object) -> object:
    return "".join(value.replace("-", " ").split()) if isinstance(value, str) else value


EmailedCode = Annotated[str, Field(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_separators)]


class LanguageBody(RequestModel):
    language: Language


class NotifPrefsBody(RequestModel):
    invites: bool
    confirmations: bool
    reminders: bool
    community: bool


class PasswordChangeBody(RequestModel):
    current_password: ExistingPassword
    new_password: NewPassword


class EmailChangeBody(RequestModel):
    email: Email
    password: ExistingPassword


class EmailConfirmationBody(RequestModel):
    code: EmailedCode


class NotifPrefs(ResponseModel):
    invites: bool
    confirmations: bool
    reminders: bool
    community: bool


class Me(ResponseModel):
    """The caller's account. `creator` and `partner` are null until the first submission."""

    id: RecordId
    email: str
    email_confirmed: bool
    role: UserRole
    status: UserStatus
    status_reason: str | None
    language: Language
    notif_prefs: NotifPrefs
    member_role: MemberRole | None
    created_at: datetime
    creator: OwnCreatorProfile | None
    partner: OwnPartner | None


class AccountExport(ResponseModel):
    """`records` maps a category of data, such as `tickets`, to its rows."""

    exported_at: datetime
    account: Me
    records: dict[str, list[dict[str, object]]]
