from datetime import datetime

from serata.models.partner import MemberRole
from serata.models.user import Language, UserRole, UserStatus
from serata.schemas.base import ResponseModel
from serata.schemas.fields import RecordId


class Me(ResponseModel):
    id: RecordId
    email: str
    role: UserRole
    status: UserStatus
    status_reason: str | None
    language: Language
    member_role: MemberRole | None
    created_at: datetime
