from serata.models.user import UserRole, UserStatus
from serata.schemas.base import ResponseModel
from serata.schemas.fields import RecordId
from serata.schemas.images import Image


class MemberSummary(ResponseModel):
    """An account as moderators see it."""

    id: RecordId
    role: UserRole
    status: UserStatus
    # The creator's display name or the partner's name; None before an application.
    name: str | None
    email: str
    photo: Image | None
