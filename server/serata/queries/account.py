from sqlalchemy import bindparam, select

from serata.database import execute_statement
from serata.models.partner import PartnerMember
from serata.models.user import User
from serata.schemas.account import Me

_ME = (
    select(
        User.id,
        User.email,
        User.role,
        User.status,
        User.status_reason,
        User.language,
        User.created_at,
        PartnerMember.role.label("member_role"),
    )
    .outerjoin(PartnerMember, PartnerMember.user_id == User.id)
    .where(User.id == bindparam("user_id"))
)


def fetch_me(user_id: int) -> Me:
    return Me.model_validate(execute_statement(_ME, {"user_id": user_id}).one()._asdict())
