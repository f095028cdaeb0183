from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from serata.models.partner import MemberRole
from serata.schemas.base import RequestModel, ResponseModel
from serata.schemas.fields import SINGLE_LINE, Email, IdempotencyKey, RecordId

StaffRole = Literal[MemberRole.MANAGER, MemberRole.DOOR_STAFF]


class StaffInvitationBody(RequestModel):
    idempotency_key: IdempotencyKey
    email: Email
    role: StaffRole


class StaffRoleBody(RequestModel):
    role: StaffRole


class StaffCodeBody(RequestModel):
    code: Annotated[str, Field(min_length=1, max_length=40), SINGLE_LINE]


class StaffMember(ResponseModel):
    user_id: RecordId
    email: str
    role: MemberRole
    joined_at: datetime


class PendingStaffInvitation(ResponseModel):
    id: RecordId
    email: str
    role: MemberRole
    expires_at: datetime


class StaffList(ResponseModel):
    members: list[StaffMember]
    invitations: list[PendingStaffInvitation]
